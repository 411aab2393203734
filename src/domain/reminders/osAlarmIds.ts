import type { Reminder } from "./reminder";

/** The identity of the alarm that Settings rings on request. It is scheduled like a reminder and never stored. */
export const TEST_ALARM = { reminderId: "test-alarm", osAlarmId: 1, revision: 1 };

/** Returns an `osAlarmId` above the test alarm's and every one in `reminders`. */
export function getUnusedOsAlarmId(reminders: readonly Reminder[]): number {
  return reminders.reduce((maxId, { osAlarmId }) => Math.max(maxId, osAlarmId), TEST_ALARM.osAlarmId) + 1;
}
