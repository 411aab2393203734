import { deleteLine } from "@/store/lines/lineDeletionThunks";
import { editLineText } from "@/store/lines/lineThunks";
import { deleteNote } from "@/store/notes/noteThunks";
import { applyToastUndo } from "@/store/toast/toastThunks";
import { createNoteFixture, createReminderFixture } from "~/test/fixtures/records";
import { suppressWarnings } from "~/test/support/suppressWarnings";
import { getLineReference, NOTE_ID, startDevice } from "~/test/support/TestDevice";

import { removeReminder } from "./reminderThunks";

const MILK_TARGET = { noteId: NOTE_ID, lineId: "milk" };

describe("with an alarm on a line at 17:00", () => {
  let device;

  beforeEach(async () => {
    device = await startDevice();
    await device.setReminder("milk");
  });

  it("keeps one reminder per line and one per note", async () => {
    await device.setReminder(null);
    await device.setReminder("milk");
    await device.setReminder(null);

    expect(device.state.reminders.map(({ lineId }) => lineId)).toEqual(["milk", null]);
  });

  it("cancels the snooze on an edit", async () => {
    await device.advanceTo("2027-01-13T17:00");
    await device.applyReminderAction("milk", "snooze");

    await device.setReminder("milk", { fireAt: "2027-01-13T18:00:00.000Z" });
    await device.advanceTo("2027-01-13T17:59");

    expect(device.getNotificationTitles()).toEqual([]);
    expect(device.getReminder("milk")).toMatchObject({ state: "scheduled", snoozeUntil: null });
  });

  it.each([
    ["reminder", removeReminder(MILK_TARGET)],
    ["line", deleteLine(getLineReference("milk"))],
    ["note", deleteNote(NOTE_ID)],
  ])("cancels it when the %s is deleted", async (_name, deletion) => {
    await device.dispatch(deletion);
    await device.advanceTo("2027-01-13T17:00");

    expect(device.getReminder("milk").state).toBe("cancelled");
    expect(device.getNotificationTitles()).toEqual([]);
  });

  it("stays completed through a restart once its line is done", async () => {
    await device.setLineDone("milk");

    await device.startApp();

    expect(device.getReminder("milk").state).toBe("completed");
  });

  it("rings after Undo of its removal", async () => {
    await device.dispatch(removeReminder(MILK_TARGET));

    await device.dispatch(applyToastUndo());
    await device.advanceTo("2027-01-13T17:00");

    expect(device.getNotificationTitles()).toEqual(["milk"]);
  });

  it("keeps ringing with the new text when the line is edited", async () => {
    await device.advanceTo("2027-01-13T17:00");

    await device.dispatch(editLineText(getLineReference("milk"), "oat milk"));

    expect(device.getNotificationTitles()).toEqual(["oat milk"]);
  });
});

describe("notification text", () => {
  const UNTITLED_NOTE = { notes: [createNoteFixture()] };

  it.each([
    ["a line", {}, "milk", "alarm", { title: "milk", detail: "Shopping" }],
    ["a checklist", {}, null, "alarm", { title: "Shopping", detail: expect.stringMatching(/^Done ticks .*3/) }],
    ["an untitled alarm", UNTITLED_NOTE, null, "alarm", { title: "Alarm", detail: "" }],
    ["an untitled reminder", UNTITLED_NOTE, null, "standard", { title: "Reminder", detail: "" }],
  ])("describes %s", async (_name, documentData, lineId, strength, expected) => {
    const device = await startDevice(documentData);
    await device.setReminder(lineId, { strength });

    await device.advanceTo("2027-01-13T17:00");

    expect(device.scheduler.getNotifications()).toMatchObject([expected]);
  });
});

it.each([{ lineId: "absent" }, { noteId: "absent" }])("drops a stored reminder with target %j at start", async (target) => {
  const device = await startDevice({ reminders: [createReminderFixture(target)] });

  await device.advanceTo("2027-01-13T17:00");

  expect(device.getNotificationTitles()).toEqual([]);
});

it("restores at start a completed future reminder whose line is open", async () => {
  const device = await startDevice({ reminders: [createReminderFixture({ lineId: "milk", state: "completed" })] });

  await device.advanceTo("2027-01-13T17:00");

  expect(device.getNotificationTitles()).toEqual(["milk"]);
});

describe("after a scheduling error", () => {
  let device;
  suppressWarnings();

  beforeEach(async () => {
    device = await startDevice();
    device.scheduler.isScheduleFailing = true;
    await device.setReminder("milk");
    device.scheduler.isScheduleFailing = false;
  });

  it("keeps the reminder and sets hasScheduleError", () => {
    expect(device.getReminder("milk")).toMatchObject({ state: "scheduled", hasScheduleError: true });
  });

  it.each([
    ["at the next launch", () => device.startApp()],
    ["on resume", () => device.resumeApp()],
    ["after a reboot", () => device.rebootAt("2027-01-13T15:00")],
  ])("retries %s", async (_name, triggerRetry) => {
    await triggerRetry();
    await device.advanceTo("2027-01-13T17:00");

    expect(device.getReminder("milk")).toMatchObject({ state: "ringing", hasScheduleError: false });
  });

  it("reports the reminder as missed when the retry is over an hour late", async () => {
    await device.rebootAt("2027-01-13T19:00");

    expect(device.getMissedItems()).toEqual([expect.stringContaining("milk")]);
  });
});
