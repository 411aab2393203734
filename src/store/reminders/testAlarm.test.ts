import { TEST_ALARM } from "@/domain/reminders/osAlarmIds";
import { suppressWarnings } from "~/test/support/suppressWarnings";
import { startDevice } from "~/test/support/TestDevice";

import { applyReminderAction } from "./applyReminderAction";
import { startTestAlarm } from "./startTestAlarm";

let device;
suppressWarnings();

beforeEach(async () => {
  device = await startDevice();
  await device.dispatch(startTestAlarm());
});

function expectRinging(isRinging) {
  expect(device.scheduler.isSoundPlaying()).toBe(isRinging);
  expect(device.state.testAlarm.isRinging).toBe(isRinging);
}

it("rings after five seconds and stores no reminder", async () => {
  await device.advanceBy(5_000);

  expectRinging(true);
  expect(device.state.reminders).toEqual([]);
});

it.each(["done", "snooze", "dismiss"])("stops on %s and can be started again", async (action) => {
  await device.advanceBy(5_000);

  await device.dispatch(applyReminderAction(TEST_ALARM, action));
  expectRinging(false);

  await device.dispatch(startTestAlarm());
  await device.advanceBy(5_000);
  expectRinging(true);
});

it("keeps ringing in a process that starts after it fired, until it is dismissed", async () => {
  device.killApp();
  await device.advanceBy(5_000);

  await device.startApp();
  expectRinging(true);

  await device.dispatch(applyReminderAction(TEST_ALARM, "dismiss"));
  expectRinging(false);
});

it("stops when the scheduler rejects the action", async () => {
  await device.advanceBy(5_000);
  jest.spyOn(device.scheduler, "snooze").mockRejectedValue(new Error("Binder failure"));

  await device.dispatch(applyReminderAction(TEST_ALARM, "snooze"));

  expectRinging(false);
});

it("reports a scheduling error", async () => {
  device.scheduler.isScheduleFailing = true;

  await device.dispatch(startTestAlarm());

  expect(device.getToastMessage()).toBe("Couldn’t set the test alarm. Try again.");
});
