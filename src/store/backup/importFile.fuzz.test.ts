import fc from "fast-check";

import { isWithinNoteLimits } from "@/domain/backup/splitOversizedNote";
import { loadDocuments } from "@/storage/loadDocuments";
import { createBackupContents, createTakeoutContents, createZip } from "~/test/fixtures/archives";
import { createLineFixtures, createNoteFixture, createReminderFixture } from "~/test/fixtures/records";
import { startBackupProcess } from "~/test/support/startBackupProcess";

import { selectNoteBundles } from "./backupSelectors";

const BACKUP_CONTENTS = {
  ...createBackupContents([
    {
      note: createNoteFixture({ isChecklist: true, audioPath: "audio/a.m4a", audioDurationSec: 5 }),
      lines: createLineFixtures(["milk", "eggs"]),
      reminders: [createReminderFixture({ lineId: "milk", repeat: "weekly", weekdays: [1], localTime: "08:00" })],
    },
    { note: createNoteFixture({ id: "note-2", body: "text" }), reminders: [createReminderFixture({ noteId: "note-2" })] },
  ]),
  "audio/a.m4a": "audio",
};

const valueArbitrary = fc.oneof(
  fc.jsonValue({ maxDepth: 2 }),
  fc.constantFrom(undefined, -1, 0.5, 1e308, "", "__proto__", "constructor", "../notes.json", "test-alarm", "note-1", "milk"),
  fc.constantFrom(
    "0000-01-01T00:00:00Z",
    "9999-12-31T23:59:59Z",
    "snoozed",
    "daily",
    "\ud83d",
    " ".repeat(600),
    "x".repeat(45_000),
  ),
);

/** Returns `contents` with one value of one JSON entry replaced. Both indexes wrap around. */
function replaceJsonValue(contents, { entryIndex, valueIndex, value }) {
  const paths = Object.keys(contents).filter((path) => path.endsWith(".json") && /[}\]]$/.test(contents[path]));
  const path = paths[entryIndex % paths.length];
  const locations = [];
  const root = JSON.parse(contents[path], function recordLocation(key, currentValue) {
    if (key !== "") locations.push([this, key]);
    return currentValue;
  });
  const [parent, key] = locations[valueIndex % locations.length];
  parent[key] = value;
  return { ...contents, [path]: JSON.stringify(root) };
}

async function expectSafeImport(content) {
  const { services, store, runImport, takeSnapshot } = await startBackupProcess({
    notes: [createNoteFixture({ id: "local" })],
  });
  const initialSnapshot = takeSnapshot();

  const result = await runImport(content);

  if (result.status === "failed") expect(takeSnapshot()).toEqual(initialSnapshot);
  // "unreadableFile" is the reason for an unexpected exception.
  expect(result.failure?.reason).not.toBe("unreadableFile");
  expect(selectNoteBundles(store.getState()).every(isWithinNoteLimits)).toBe(true);
  expect(services.files.listFiles("staging")).toEqual([]);
  await expect(loadDocuments(services.files, new Date())).resolves.toMatchObject({ recoveredNames: [] });
}

describe.each([
  ["a backup", BACKUP_CONTENTS],
  ["a Keep export", createTakeoutContents()],
])("%s", (_description, contents) => {
  it("with arbitrary JSON values is imported within the limits or refused", async () => {
    const mutationArbitrary = fc.record({ entryIndex: fc.nat(), valueIndex: fc.nat(), value: valueArbitrary });
    const property = fc.asyncProperty(fc.array(mutationArbitrary, { minLength: 1, maxLength: 2 }), (mutations) =>
      expectSafeImport(createZip(mutations.reduce(replaceJsonValue, contents))),
    );

    await fc.assert(property, { seed: 1, numRuns: 400 });
  });

  it("with arbitrary bytes changed is imported within the limits or refused", async () => {
    const property = fc.asyncProperty(
      fc.array(fc.tuple(fc.nat(), fc.nat(255)), { minLength: 1, maxLength: 4 }),
      (mutations) => {
        const content = createZip(contents);
        for (const [offset, byte] of mutations) content[offset % content.length] = byte;
        return expectSafeImport(content);
      },
    );

    await fc.assert(property, { seed: 1, numRuns: 200 });
  });
});
