import { readFileSync } from "node:fs";

import fc from "fast-check";

import { NOTE_COLOURS } from "@/domain/notes/note";
import { ALARM_SOUNDS } from "@/domain/settings/settings";
import { createLargeRecords } from "~/test/fixtures/createLargeRecords";
import { createLineFixture, createNoteFixture, createReminderFixture } from "~/test/fixtures/records";
import { startBackupProcess } from "~/test/support/startBackupProcess";
import { runPendingTasks, startProcess } from "~/test/support/startProcess";

import { selectNoteBundles } from "./backupSelectors";

const textArbitrary = fc.string({ unit: "binary", maxLength: 60 });
const timestampArbitrary = fc.integer({ min: 0, max: Date.UTC(2027, 0, 13) }).map((epochMs) => new Date(epochMs).toISOString());
const ruleArbitrary = fc.constantFrom(
  { fireAt: "2027-06-01T09:30:00.000Z", strength: "alarm" },
  { fireAt: "2027-01-02T09:30:00.000Z", state: "completed" },
  { fireAt: "2027-01-14T08:00:00.000Z", repeat: "daily", localTime: "08:00" },
  { fireAt: "2027-01-16T07:00:00.000Z", repeat: "weekly", weekdays: [0, 6], localTime: "07:00", strength: "alarm" },
);
const noteArbitrary = fc.record({
  title: textArbitrary,
  body: textArbitrary,
  isChecklist: fc.boolean(),
  colour: fc.constantFrom(...NOTE_COLOURS),
  createdAt: timestampArbitrary,
  updatedAt: timestampArbitrary,
  audio: fc.option(fc.uint8Array({ maxLength: 300, size: "max" }), { freq: 2 }),
  lines: fc.array(fc.record({ text: textArbitrary, doneAt: fc.option(timestampArbitrary) }), { maxLength: 5 }),
  rules: fc.array(ruleArbitrary, { maxLength: 3 }),
});
const settingsArbitrary = fc.record({
  defaultColour: fc.constantFrom(...NOTE_COLOURS),
  alarmSound: fc.constantFrom(...ALARM_SOUNDS),
  captureDraft: textArbitrary,
  lastPermissionPromptAt: fc.constant(null),
});

function createBundle({ audio, lines: lineFields, rules, body, ...noteFields }, noteIndex) {
  const noteId = `note-${noteIndex}`;
  const audioFields = audio && { audioPath: `audio/${noteId}.m4a`, audioDurationSec: audio.length };
  const note = createNoteFixture({ ...noteFields, ...audioFields, id: noteId, body: noteFields.isChecklist ? "" : body });
  const lines = lineFields.map((fields, position) =>
    createLineFixture({ ...fields, id: `${noteId}-${position}`, noteId, position, done: fields.doneAt !== null }),
  );
  const lineIds = [null, ...(note.isChecklist ? lines.map(({ id }) => id) : [])];
  const reminders = rules.slice(0, lineIds.length).map((rule, index) => {
    const osAlarmId = 100 + noteIndex * 10 + index;
    return createReminderFixture({ ...rule, id: `reminder-${osAlarmId}`, noteId, lineId: lineIds[index], osAlarmId });
  });
  return { note, lines, reminders, audio };
}

async function startFilledPhone(bundles, settings) {
  const phone = await startBackupProcess({
    notes: bundles.map(({ note }) => note),
    lines: bundles.flatMap(({ lines }) => lines),
    reminders: bundles.flatMap(({ reminders }) => reminders),
    settings,
  });
  for (const { note, audio } of bundles) if (audio) phone.services.files.writeContent(note.audioPath, audio);
  return phone;
}

/** Returns the user's data, with audio bytes in place of paths and without the identifiers that are local to a phone. */
function getPortableData(state, files) {
  const bundles = selectNoteBundles(state).map(({ note, lines, reminders }) => ({
    note: { ...note, audioPath: note.audioPath && [...files.readBytes(note.audioPath)] },
    lines,
    reminders: reminders.map((reminder) => ({ ...reminder, id: null, osAlarmId: null })),
  }));
  return { bundles, orderedIds: state.notes.orderedIds, settings: state.settings };
}

async function getBackupContent({ runBackup, services }) {
  const { fileName } = await runBackup();
  return services.fileDialogs.savedFiles.get(fileName);
}

it("restores everything on an empty phone, audio bytes included, and a second import adds nothing", async () => {
  const property = fc.asyncProperty(fc.array(noteArbitrary, { maxLength: 6 }), settingsArbitrary, async (notes, settings) => {
    const oldPhone = await startFilledPhone(notes.map(createBundle), settings);
    const content = await getBackupContent(oldPhone);
    const { services, runImport, takeSnapshot } = await startBackupProcess();

    await runImport(content);
    const snapshot = takeSnapshot();
    await runImport(content);

    expect(takeSnapshot()).toEqual(snapshot);
    const { store: restartedStore } = startProcess(services);
    await runPendingTasks();
    const expectedData = getPortableData(oldPhone.store.getState(), oldPhone.services.files);
    expect(getPortableData(restartedStore.getState(), services.files)).toEqual(expectedData);
  });

  await fc.assert(property, { seed: 1, numRuns: 100 });
});

it("restores a backup of several parts", async () => {
  const oldPhone = await startBackupProcess(createLargeRecords(120));
  const content = await getBackupContent(oldPhone);
  const { store, runImport } = await startBackupProcess();

  await runImport(content);

  expect(selectNoteBundles(store.getState())).toEqual(selectNoteBundles(oldPhone.store.getState()));
});

it("loads the committed backup of format version 1", async () => {
  const { services, store, runImport } = await startBackupProcess();

  await runImport(new Uint8Array(readFileSync("test/fixtures/schema-version-1/backup.zip")));

  expect(getPortableData(store.getState(), services.files)).toMatchObject({
    bundles: [
      {
        note: { id: "groceries", title: "Groceries", isChecklist: true, colour: "green" },
        lines: [
          { text: "Crème fraîche", done: false },
          { text: "Eggs", done: true },
        ],
        reminders: [
          { lineId: "line-1", repeat: "weekly", weekdays: [6], strength: "alarm", fireAt: "2027-01-16T09:00:00.000Z" },
        ],
      },
      { note: { id: "voice", body: "Hum the chorus 🎵", audioPath: [0, 127, 255], audioDurationSec: 3 } },
    ],
    settings: { defaultColour: "blue", alarmSound: "pulse", captureDraft: "call the vet" },
  });
});
