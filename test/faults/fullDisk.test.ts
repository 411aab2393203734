import { retrySave } from "@/store/lifecycleThunks";
import { deleteNote, duplicateNote, editNote } from "@/store/notes/noteThunks";
import { expireToast } from "@/store/toast/toastThunks";
import { createNoteFixture, createReminderFixture } from "~/test/fixtures/records";
import { runPendingTasks } from "~/test/support/startProcess";
import { suppressWarnings } from "~/test/support/suppressWarnings";
import { NOTE_ID, startDevice } from "~/test/support/TestDevice";

const AUDIO_PATH = "audio/note-1.m4a";

let device;
suppressWarnings();

function setDiskFull(isDiskFull) {
  device.services.files.state.update({ isDiskFull });
}

beforeEach(async () => {
  device = await startDevice({
    notes: [createNoteFixture({ title: "Saved", isChecklist: true, audioPath: AUDIO_PATH })],
    reminders: [createReminderFixture({ lineId: "eggs" })],
    widgetBindings: [{ widgetId: 1, noteId: NOTE_ID, pendingUndoLineId: null, undoExpiresAt: null }],
  });
  await device.services.files.writeText(AUDIO_PATH, "audio");
  setDiskFull(true);
  await device.dispatch(editNote(NOTE_ID, { title: "Unsaved" }));
});

it("keeps the change in memory and reports the error", () => {
  expect(device.getNote().title).toBe("Unsaved");
  expect(device.state.storage.hasWriteError).toBe(true);
});

it("opens with the last saved documents", async () => {
  await device.startApp();

  expect(device.getNote().title).toBe("Saved");
});

it.each([
  ["after ten seconds", () => runPendingTasks(10_000)],
  ["on request", () => device.dispatch(retrySave())],
  ["on resume", () => device.resumeApp()],
])("retries the write %s", async (_name, triggerRetry) => {
  setDiskFull(false);

  await triggerRetry();

  expect(device.state.storage.hasWriteError).toBe(false);
  expect(await device.services.files.readText("notes.json")).toContain("Unsaved");
});

it("still schedules a new alarm", async () => {
  await device.setReminder("milk");

  await device.advanceTo("2027-01-13T17:00");

  expect(device.scheduler.isSoundPlaying()).toBe(true);
});

it("keeps an unsaved widget event for the next process", async () => {
  device.services.widgets.tapRow(1, 0);
  await device.waitUntilIdle();

  await device.startApp();

  expect(device.getLineTexts().done).toEqual(["milk"]);
});

it("reports a missed reminder once, although its event cannot be acknowledged", async () => {
  const showMissedReminders = jest.spyOn(device.services.missedReminderNotifier, "showMissedReminders");

  await device.rebootAt("2027-01-13T20:00");
  await device.resumeApp();

  expect(showMissedReminders).toHaveBeenCalledTimes(1);
});

it("keeps the audio of a note whose deletion is not saved", async () => {
  await device.dispatch(deleteNote(NOTE_ID));

  await device.dispatch(expireToast());

  expect(device.services.files.listFiles("audio")).toEqual([AUDIO_PATH]);
});

it("refuses to duplicate a voice note and leaves no partial recording", async () => {
  const copyId = await device.dispatch(duplicateNote(NOTE_ID));

  expect(copyId).toBeNull();
  expect(device.services.files.listFiles("audio")).toEqual([AUDIO_PATH]);
});

it("does not discard the unsaved change by reloading for a new time zone", async () => {
  device.services.lifecycle.isTimeZoneChanged = true;

  await device.resumeApp();

  expect(device.services.lifecycle.reloadCount).toBe(0);
});
