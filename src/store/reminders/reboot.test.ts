import { DAILY_AT_8 } from "~/test/fixtures/drafts";
import { startDevice } from "~/test/support/TestDevice";

let device;

beforeEach(async () => {
  device = await startDevice();
  await device.setReminder("milk");
});

function changeClock(time) {
  device.scheduler.changeTime(new Date(time));
  return device.waitUntilIdle();
}

function startWithEmptyScheduler(time) {
  device.scheduler.state.update({ entries: [] });
  return device.rebootAt(time);
}

async function rebootWhileRinging(time) {
  await device.advanceTo("2027-01-13T17:00");
  await device.rebootAt(time);
}

describe.each([
  ["a reboot", (time) => device.rebootAt(time)],
  ["a reboot while it rings", rebootWhileRinging],
  ["a clock change", changeClock],
  ["a start with an empty scheduler", startWithEmptyScheduler],
])("an alarm at 17:00 after %s", (_name, resumeAt) => {
  it("rings if it is under an hour late", async () => {
    await resumeAt("2027-01-13T17:59");

    expect(device.getReminder("milk").state).toBe("ringing");
    expect(device.scheduler.isSoundPlaying()).toBe(true);
  });

  it("is missed if it is an hour late", async () => {
    await resumeAt("2027-01-13T18:00");

    expect(device.getReminder("milk").state).toBe("dismissed");
    expect(device.getMissedItems()).toEqual([expect.stringContaining("milk")]);
  });
});

it("keeps a snooze through a reboot", async () => {
  await device.advanceTo("2027-01-13T17:00");
  await device.applyReminderAction("milk", "snooze");

  await device.rebootAt("2027-01-13T17:05");
  expect(device.scheduler.isSoundPlaying()).toBe(false);

  await device.advanceTo("2027-01-13T17:10");
  expect(device.scheduler.isSoundPlaying()).toBe(true);
});

it.each(["done", "dismiss"])("does not reactivate a reminder after %s with the app closed", async (action) => {
  const { osAlarmId } = device.getReminder("milk");
  device.killApp();
  await device.advanceTo("2027-01-13T17:00");
  await device.scheduler.applyReminderAction(osAlarmId, action);

  await device.rebootAt("2027-01-13T17:05");

  expect(device.getNotificationTitles()).toEqual([]);
});

it("lists all missed reminders in one notification, once", async () => {
  const showMissedReminders = jest.spyOn(device.services.missedReminderNotifier, "showMissedReminders");
  await device.setReminder("eggs", { fireAt: "2027-01-13T18:00:00.000Z" });

  await device.rebootAt("2027-01-13T20:00");
  await device.rebootAt("2027-01-13T21:00");

  expect(showMissedReminders).toHaveBeenCalledTimes(1);
  expect(device.getMissedItems()).toEqual([expect.stringContaining("17:00"), expect.stringContaining("18:00")]);
});

it("schedules the next occurrence of a repeat after several were missed", async () => {
  await device.setReminder("milk", DAILY_AT_8);

  await device.rebootAt("2027-01-16T12:00");

  expect(device.getMissedItems()).toHaveLength(3);
  expect(device.getReminder("milk")).toMatchObject({ state: "scheduled", fireAt: "2027-01-17T08:00:00.000Z" });
});

it("does not list a one-off whose line was marked done on the widget with the app closed", async () => {
  await device.services.widgets.requestPin("note-1");
  await device.waitUntilIdle();
  device.killApp();
  device.services.widgets.tapRow(1, 0);

  await device.rebootAt("2027-01-13T20:00");

  expect(device.getMissedItems()).toEqual([]);
});
