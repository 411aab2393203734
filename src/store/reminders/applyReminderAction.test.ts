import { disableChecklist } from "@/store/notes/noteThunks";
import { DAILY_AT_8 } from "~/test/fixtures/drafts";
import { suppressWarnings } from "~/test/support/suppressWarnings";
import { NOTE_ID, startDevice } from "~/test/support/TestDevice";

import { selectRingingAlarms } from "./reminderSelectors";

/** Returns a device at 17:00, on which a reminder rings for each of `lineIds`. */
async function startRinging(lineIds, draft = {}) {
  const device = await startDevice();
  for (const lineId of lineIds) await device.setReminder(lineId, draft);
  await device.advanceTo("2027-01-13T17:00");
  return device;
}

describe("actions", () => {
  it.each([
    ["done", "completed", ["milk"]],
    ["dismiss", "dismissed", []],
    ["snooze", "snoozed", []],
  ])("%s stops the sound and leaves the reminder %s", async (action, expectedState, expectedDone) => {
    const device = await startRinging(["milk"]);

    await device.applyReminderAction("milk", action);

    expect(device.scheduler.isSoundPlaying()).toBe(false);
    expect(device.getReminder("milk").state).toBe(expectedState);
    expect(device.getLineTexts().done).toEqual(expectedDone);
  });

  it.each([
    ["2027-01-13T17:09:59", "snoozed"],
    ["2027-01-13T17:10", "ringing"],
  ])("a reminder snoozed at 17:00 is, at %s, %s", async (time, expectedState) => {
    const device = await startRinging(["milk"]);
    await device.applyReminderAction("milk", "snooze");

    await device.advanceTo(time);

    expect(device.getReminder("milk").state).toBe(expectedState);
  });

  it("Done on a note reminder marks every line of a checklist done", async () => {
    const device = await startRinging([null]);

    await device.applyReminderAction(null, "done");

    expect(device.getLineTexts().done).toEqual(["milk", "eggs", "bread"]);
  });

  it("Done on a text note leaves its hidden lines open", async () => {
    const device = await startRinging([null]);
    await device.dispatch(disableChecklist(NOTE_ID));

    await device.applyReminderAction(null, "done");

    expect(device.getLineTexts().done).toEqual([]);
  });

  it.each([
    ["standard", "dismissed"],
    ["alarm", "ringing"],
  ])("swiping a notification of strength %s leaves the reminder %s", async (strength, expectedState) => {
    const device = await startRinging(["milk"], { strength });

    device.scheduler.swipeNotification(device.getReminder("milk").osAlarmId);
    await device.waitUntilIdle();

    expect(device.getReminder("milk").state).toBe(expectedState);
  });
});

describe("ringing alarms", () => {
  it("still sounds, and is shown, when the app opens hours later", async () => {
    const device = await startRinging(["milk"]);
    device.killApp();

    await device.advanceTo("2027-01-13T22:00");
    await device.startApp();

    expect(device.scheduler.isSoundPlaying()).toBe(true);
    expect(selectRingingAlarms(device.state)).toMatchObject([{ lineId: "milk" }]);
  });

  it("excludes a standard reminder", async () => {
    const device = await startRinging(["milk"], { strength: "standard" });

    expect(selectRingingAlarms(device.state)).toEqual([]);
  });

  it("sounds until the last of several alarms has an action", async () => {
    const device = await startRinging(["milk", "eggs"]);

    await device.applyReminderAction("milk", "done");
    expect(device.scheduler.isSoundPlaying()).toBe(true);

    await device.applyReminderAction("eggs", "dismiss");
    expect(device.scheduler.isSoundPlaying()).toBe(false);
  });
});

describe("marking the line done", () => {
  it.each([
    ["none", { state: "completed" }],
    ["daily", { state: "scheduled", fireAt: "2027-01-14T17:00:00.000Z" }],
  ])("counts as Done for a ringing reminder with repeat %s", async (repeat, expected) => {
    const device = await startRinging(["milk"], { repeat });

    await device.setLineDone("milk");

    expect(device.scheduler.isSoundPlaying()).toBe(false);
    expect(device.getReminder("milk")).toMatchObject(expected);
  });

  it.each(["none", "daily"])("ends the snooze of a reminder with repeat %s", async (repeat) => {
    const device = await startRinging(["milk"], { repeat });
    await device.applyReminderAction("milk", "snooze");

    await device.setLineDone("milk");
    await device.advanceTo("2027-01-13T17:10");

    expect(device.getNotificationTitles()).toEqual([]);
  });

  it.each([
    ["2027-01-13T16:59", ["milk"]],
    ["2027-01-13T17:01", []],
  ])("completes a one-off early, and reopening at %s gives notifications %j", async (reopenTime, expectedTitles) => {
    const device = await startDevice();
    await device.setReminder("milk");
    await device.setLineDone("milk");

    await device.advanceTo(reopenTime);
    await device.setLineDone("milk", false);
    await device.advanceTo("2027-01-13T17:05");

    expect(device.getNotificationTitles()).toEqual(expectedTitles);
  });

  it("does not silence later occurrences when the clock was ahead at the time", async () => {
    const device = await startDevice();
    await device.advanceTo("2028-01-13T14:00");
    await device.setLineDone("milk");
    device.scheduler.changeTime(new Date("2027-01-13T14:00"));
    await device.setReminder("milk", DAILY_AT_8);

    await device.advanceTo("2027-01-14T08:00");

    expect(device.scheduler.isSoundPlaying()).toBe(true);
  });
});

describe("when the scheduler rejects the action", () => {
  suppressWarnings();

  it("applies Done in the store and cancels the alarm", async () => {
    const device = await startRinging(["milk"]);
    jest.spyOn(device.scheduler, "applyReminderAction").mockRejectedValue(new Error("Binder failure"));

    await device.applyReminderAction("milk", "done");

    expect(device.getLineTexts().done).toEqual(["milk"]);
    expect(device.scheduler.isSoundPlaying()).toBe(false);
  });
});
