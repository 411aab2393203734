import { DEFAULT_SETTINGS } from "@/domain/settings/settings";
import { deleteNote, editNote } from "@/store/notes/noteThunks";
import { expireToast } from "@/store/toast/toastThunks";
import { createBackupContents, createZip } from "~/test/fixtures/archives";
import { createLineFixtures, createNoteFixture, createReminderFixture } from "~/test/fixtures/records";
import { startBackupProcess } from "~/test/support/startBackupProcess";
import { runPendingTasks } from "~/test/support/startProcess";

const LATER = "2027-01-11T09:00:00.000Z";
const VOICE_NOTE = createNoteFixture({ audioPath: "audio/a.m4a" });
const VOICE_CONTENTS = { ...createBackupContents([{ note: { ...VOICE_NOTE, updatedAt: LATER } }]), "audio/a.m4a": "imported" };

function createBackupZip(bundle, manifestOverrides?) {
  return createZip(createBackupContents([bundle], manifestOverrides));
}

function readAudioFiles({ files }) {
  return Promise.all(files.listFiles("audio").map((path) => files.readText(path)));
}

it.each([
  ["later", LATER, "Imported"],
  ["equal", "2027-01-10T09:00:00.000Z", "Local"],
  ["earlier", "2027-01-09T09:00:00.000Z", "Local"],
  ["earlier but written with an offset", "2027-01-10T10:00:00+02:00", "Local"],
])("merges a note whose updatedAt is %s", async (_description, updatedAt, expectedTitle) => {
  const { runImport, getNotes } = await startBackupProcess({ notes: [createNoteFixture({ title: "Local" })] });

  await runImport(createBackupZip({ note: createNoteFixture({ title: "Imported", updatedAt }) }));

  expect(getNotes()).toMatchObject([{ title: expectedTitle }]);
});

it("replaces a note's lines together with the note", async () => {
  const note = createNoteFixture({ isChecklist: true });
  const { store, runImport } = await startBackupProcess({ notes: [note], lines: createLineFixtures(["milk"]) });

  await runImport(createBackupZip({ note: { ...note, updatedAt: LATER }, lines: createLineFixtures(["eggs"]) }));

  expect(store.getState().lines.get("note-1")).toMatchObject([{ text: "eggs" }]);
});

it("deletes a replaced note's audio", async () => {
  const { services, runImport } = await startBackupProcess({ notes: [VOICE_NOTE] });
  services.files.writeContent("audio/a.m4a", "local");

  await runImport(createZip(VOICE_CONTENTS));

  expect(await readAudioFiles(services)).toEqual(["imported"]);
});

it("keeps the imported audio of a note that was deleted but not yet erased", async () => {
  const { services, store, runImport, getNotes } = await startBackupProcess({ notes: [VOICE_NOTE] });
  services.files.writeContent("audio/a.m4a", "local");
  store.dispatch(deleteNote("note-1"));

  await runImport(createZip(VOICE_CONTENTS));
  await store.dispatch(expireToast());

  expect(getNotes()).toHaveLength(1);
  expect(await readAudioFiles(services)).toEqual(["imported"]);
});

it("keeps a note that is edited while the import runs", async () => {
  const { services, store, runImport, getNotes } = await startBackupProcess({ notes: [VOICE_NOTE] });
  services.files.writeContent("audio/a.m4a", "local");
  const onProgress = ({ stage }) => stage === "committing" && store.dispatch(editNote("note-1", { title: "Edited" }));

  await runImport(createZip(VOICE_CONTENTS), { onProgress });

  expect(getNotes()).toMatchObject([{ title: "Edited" }]);
  expect(await readAudioFiles(services)).toEqual(["local"]);
});

it("imports a note without its missing audio, and counts it", async () => {
  const { runImport, getNotes } = await startBackupProcess();

  const { summary } = await runImport(createBackupZip({ note: { ...VOICE_NOTE, audioDurationSec: 5 } }));

  expect(summary.omissionCounts.missingRecordings).toBe(1);
  expect(getNotes()).toMatchObject([{ audioPath: null, audioDurationSec: null }]);
});

it("restores only the settings that have their default value", async () => {
  const { store, runImport } = await startBackupProcess({
    settings: { ...DEFAULT_SETTINGS, alarmSound: "pulse", captureDraft: "unsent" },
  });

  await runImport(createBackupZip({}, { settings: { defaultColour: "blue", alarmSound: "sunrise", captureDraft: "old" } }));

  expect(store.getState().settings).toMatchObject({ defaultColour: "blue", alarmSound: "pulse", captureDraft: "unsent" });
});

it("rings both an imported reminder and a local one that had the same ids", async () => {
  const { services, store, runImport } = await startBackupProcess({
    notes: [createNoteFixture({ id: "local" })],
    reminders: [createReminderFixture({ noteId: "local" })],
  });

  await runImport(createBackupZip({ reminders: [createReminderFixture()] }));
  services.reminderScheduler.advanceTo(new Date("2027-01-13T17:00"));
  await runPendingTasks();

  expect(store.getState().reminders).toMatchObject([
    { noteId: "local", osAlarmId: 100, state: "ringing" },
    { noteId: "note-1", osAlarmId: 101, state: "ringing" },
  ]);
});

it.each(["2027-01-13T13:55:00.000Z", "2027-01-01T09:00:00.000Z"])("never schedules the past one-off %s", async (fireAt) => {
  const { services, runImport } = await startBackupProcess();
  const rescheduleAll = jest.spyOn(services.reminderScheduler, "rescheduleAll");

  const { summary } = await runImport(createBackupZip({ reminders: [createReminderFixture({ fireAt })] }));

  expect(summary.omissionCounts.pastReminders).toBe(1);
  expect(rescheduleAll.mock.calls).toEqual([[[]]]);
});

it.each([
  ["inside a directory", (path, text) => [`My backup/${path}`, text]],
  ["with backslashes", (path, text) => [`backup/${path}`.replaceAll("/", "\\"), text]],
  [
    "with a byte order mark and CRLF",
    (path, text) => [path, path.endsWith(".json") ? `\uFEFF${text.replaceAll(",", ",\r\n")}` : text],
  ],
])("reads a backup that was zipped again %s", async (_description, convertEntry) => {
  const { services, runImport } = await startBackupProcess();
  const contents = Object.fromEntries(Object.entries(VOICE_CONTENTS).map((entry) => convertEntry(...entry)));

  await runImport(createZip({ ...contents, "__MACOSX/._stickler-backup.json": "\0" }));

  expect(await readAudioFiles(services)).toEqual(["imported"]);
});
