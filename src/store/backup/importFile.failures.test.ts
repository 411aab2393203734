import { DEFAULT_SETTINGS } from "@/domain/settings/settings";
import { createBackupContents, createTakeoutContents, createZip } from "~/test/fixtures/archives";
import { createLineFixture, createNoteFixture, createReminderFixture } from "~/test/fixtures/records";
import { startBackupProcess } from "~/test/support/startBackupProcess";
import { runPendingTasks } from "~/test/support/startProcess";

const VALID_CONTENTS = {
  ...createBackupContents(
    [
      { note: createNoteFixture({ audioPath: "audio/a.m4a", updatedAt: "2027-01-12T09:00:00.000Z" }) },
      { note: createNoteFixture({ id: "new" }), reminders: [createReminderFixture({ noteId: "new" })] },
    ],
    { settings: { ...DEFAULT_SETTINGS, defaultColour: "blue" } },
  ),
  "audio/a.m4a": "imported",
};
const VALID_ZIP = createZip(VALID_CONTENTS);
const DAMAGED_PART = { reason: "damagedEntry", entryPath: "notes/1.json" };

function createBackupZip(bundles, manifestOverrides?) {
  return createZip(createBackupContents(bundles, manifestOverrides));
}

function createNoteZip(noteFields) {
  return createBackupZip([{ note: createNoteFixture(noteFields) }]);
}

async function startFilledPhone() {
  const phone = await startBackupProcess({
    notes: [createNoteFixture({ isChecklist: true, audioPath: "audio/a.m4a" })],
    lines: [createLineFixture()],
    reminders: [createReminderFixture()],
    settings: DEFAULT_SETTINGS,
  });
  phone.services.files.writeContent("audio/a.m4a", "local");
  return { ...phone, initialSnapshot: phone.takeSnapshot() };
}

afterEach(() => jest.restoreAllMocks());

it.each([
  ["an empty file", new Uint8Array(), { reason: "invalidArchive" }],
  ["a file that is not an archive", new Uint8Array(100).fill(65), { reason: "invalidArchive" }],
  ["a truncated archive", VALID_ZIP.slice(0, -30), { reason: "invalidArchive" }],
  ["an unrelated archive", createZip({ "package.json": "{}" }), { reason: "unknownContent" }],
  ["a newer format", createZip({ "stickler-backup.json": '{"formatVersion":2}' }), { reason: "newerVersion" }],
  ["two backups", createZip({ ...VALID_CONTENTS, "old/stickler-backup.json": "{}" }), { reason: "multipleBackups" }],
  [
    "a path that leaves the directory",
    createZip({ ...VALID_CONTENTS, "..\\notes.json": "" }),
    { reason: "unsafePath", entryPath: "../notes.json" },
  ],
  [
    "an oversized note",
    createZip({ ...createTakeoutContents("Keep"), "Keep/a.json": new Uint8Array(10_000_001) }),
    { reason: "entryTooLarge", entryPath: "Keep/a.json", limit: 10 },
  ],
  [
    "a damaged manifest",
    createZip({ "stickler-backup.json": "{" }),
    { reason: "damagedEntry", entryPath: "stickler-backup.json" },
  ],
  ["a missing part", createBackupZip([], { partCount: 1e15 }), { reason: "damagedEntry", entryPath: "notes/2.json" }],
  ["a truncated part", createZip({ ...VALID_CONTENTS, "notes/1.json": "[{" }), DAMAGED_PART],
  ["the note id __proto__", createNoteZip({ id: "__proto__" }), DAMAGED_PART],
  ["the note id constructor", createNoteZip({ id: "constructor" }), DAMAGED_PART],
  ["the note id ../notes.json", createNoteZip({ id: "../notes.json" }), DAMAGED_PART],
  ["an audioPath outside the audio directory", createNoteZip({ audioPath: "audio/../notes.json" }), DAMAGED_PART],
  ["a timestamp in another format", createNoteZip({ updatedAt: "May 1, 2027" }), DAMAGED_PART],
  ["a timestamp after the year 9999", createNoteZip({ updatedAt: "9999-12-31T23:00:00-05:00" }), DAMAGED_PART],
  ["a checklist with a body", createNoteZip({ isChecklist: true, body: "hidden" }), DAMAGED_PART],
  ["a duplicate note id", createBackupZip([{}, {}]), DAMAGED_PART],
  ["a duplicate line id", createBackupZip([{ lines: [createLineFixture(), createLineFixture()] }]), DAMAGED_PART],
  ["a line of another note", createBackupZip([{ lines: [createLineFixture({ noteId: "other" })] }]), DAMAGED_PART],
])("refuses %s and changes nothing", async (_description, content, expectedFailure) => {
  const { runImport, takeSnapshot, initialSnapshot } = await startFilledPhone();

  const result = await runImport(content);

  expect(result).toEqual({ status: "failed", failure: expectedFailure });
  expect(takeSnapshot()).toEqual(initialSnapshot);
});

it("refuses an audio entry over 100 MB", async () => {
  const { services, runImport } = await startFilledPhone();
  const entries = Object.keys(VALID_CONTENTS).map((path) => ({ path, byteCount: path.endsWith(".m4a") ? 100_000_001 : 1 }));
  jest.spyOn(services.archives, "listEntries").mockResolvedValue(entries);

  const { failure } = await runImport(VALID_ZIP);

  expect(failure).toEqual({ reason: "entryTooLarge", entryPath: "audio/a.m4a", limit: 100 });
});

it("changes nothing when the preview is declined", async () => {
  const { runImport, takeSnapshot, initialSnapshot } = await startFilledPhone();

  const result = await runImport(VALID_ZIP, { confirmImport: async () => null });

  expect(result).toEqual({ status: "cancelled" });
  expect(takeSnapshot()).toEqual(initialSnapshot);
});

it.each(["opening", "reading", "extractingAudio"])("changes nothing when cancelled in the stage %s", async (cancelledStage) => {
  const { runImport, takeSnapshot, initialSnapshot } = await startFilledPhone();

  const result = await runImport(VALID_ZIP, {
    onProgress: ({ stage }, controller) => stage === cancelledStage && controller.abort(),
  });

  expect(result).toEqual({ status: "cancelled" });
  expect(takeSnapshot()).toEqual(initialSnapshot);
});

it.each([
  ["opening", "diskFull"],
  ["reading", "diskFull"],
  ["extractingAudio", "diskFull"],
  ["committing", "saveFailed"],
])("changes nothing when the disk fills in the stage %s", async (failedStage, expectedReason) => {
  jest.spyOn(console, "warn").mockImplementation();
  const { services, runImport, takeSnapshot, initialSnapshot } = await startFilledPhone();
  const onProgress = ({ stage }) => services.files.state.update({ isDiskFull: stage === failedStage });

  const { failure } = await runImport(VALID_ZIP, { onProgress });
  services.files.state.update({ isDiskFull: false });
  await runPendingTasks(20_000);

  expect(failure).toEqual({ reason: expectedReason });
  expect(takeSnapshot()).toEqual(initialSnapshot);
});
