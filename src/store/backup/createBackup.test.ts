import { strFromU8, unzipSync } from "fflate";

import { deleteNote } from "@/store/notes/noteThunks";
import { createNoteFixture, createReminderFixture } from "~/test/fixtures/records";
import { startBackupProcess } from "~/test/support/startBackupProcess";

const FILE_NAME = "stickler-2027-01-13-1400.zip";

afterEach(() => jest.restoreAllMocks());

it("saves the manifest, the notes and the audio in one archive", async () => {
  const { services, runBackup } = await startBackupProcess({
    notes: [createNoteFixture({ audioPath: "audio/a.m4a" })],
    reminders: [createReminderFixture()],
  });
  services.files.writeContent("audio/a.m4a", new Uint8Array([7]));

  const result = await runBackup();

  expect(result).toEqual({
    status: "finished",
    fileName: FILE_NAME,
    counts: { notes: 1, reminders: 1, recordings: 1, missingRecordings: 0 },
  });
  expect(Object.keys(unzipSync(services.fileDialogs.savedFiles.get(FILE_NAME)))).toEqual([
    "notes/1.json",
    "audio/a.m4a",
    "stickler-backup.json",
  ]);
  expect(services.files.listFiles("staging")).toEqual([]);
});

it("omits deleted notes and widget bindings", async () => {
  const { services, store, runBackup } = await startBackupProcess({
    notes: [createNoteFixture(), createNoteFixture({ id: "note-2", title: "Secret" })],
    widgetBindings: [{ widgetId: 1, noteId: "note-1", pendingUndoLineId: null, undoExpiresAt: null }],
  });
  store.dispatch(deleteNote("note-2"));

  await runBackup();

  const entryTexts = Object.values(unzipSync(services.fileDialogs.savedFiles.get(FILE_NAME))).map((bytes) => strFromU8(bytes));
  expect(entryTexts.join()).not.toMatch(/Secret|widgetId/);
});

it("counts a missing audio file and still finishes", async () => {
  const { runBackup } = await startBackupProcess({ notes: [createNoteFixture({ audioPath: "audio/a.m4a" })] });

  expect(await runBackup()).toMatchObject({ status: "finished", counts: { recordings: 0, missingRecordings: 1 } });
});

it("ends when the directory picker is cancelled", async () => {
  const { services, runBackup } = await startBackupProcess();
  services.fileDialogs.cancelsDirectoryPicker = true;

  expect(await runBackup()).toEqual({ status: "cancelled" });
});

it.each(["collecting", "compressing", "exporting"])("leaves no file when cancelled while %s", async (cancelledStage) => {
  const { services, runBackup } = await startBackupProcess({ notes: [createNoteFixture()] });

  const result = await runBackup(({ stage }, controller) => stage === cancelledStage && controller.abort());

  expect(result).toEqual({ status: "cancelled" });
  expect([...services.fileDialogs.savedFiles.keys(), ...services.files.listFiles("staging")]).toEqual([]);
});

it.each(["collecting", "compressing"])("leaves no file when the disk fills while %s", async (failedStage) => {
  jest.spyOn(console, "warn").mockImplementation();
  const { services, runBackup } = await startBackupProcess({ notes: [createNoteFixture()] });

  const result = await runBackup(({ stage }) => services.files.state.update({ isDiskFull: stage === failedStage }));

  expect(result).toEqual({ status: "failed", reason: "diskFull" });
  expect([...services.fileDialogs.savedFiles.keys(), ...services.files.listFiles("staging")]).toEqual([]);
});
