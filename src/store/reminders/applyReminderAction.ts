import type { ReminderEvent } from "@/domain/events/nativeEvent";
import { TEST_ALARM } from "@/domain/reminders/osAlarmIds";
import { type ReminderAction, SNOOZE_DURATION_MS } from "@/domain/reminders/reminder";
import type { ScheduleRequest } from "@/domain/reminders/scheduleRequest";
import { selectEventActions } from "@/store/events/selectEventActions";
import type { AppThunk } from "@/store/types";

import { selectReminder } from "./reminderSelectors";
import { saveReminder } from "./reminderThunks";
import { testAlarmCancelled } from "./testAlarmSlice";

export type SchedulerKey = Pick<ScheduleRequest, "reminderId" | "osAlarmId">;

/** Applies `action` in the store alone. The new `revision` makes the scheduler adopt the result. */
function applyActionLocally(reminderId: string, action: ReminderAction, snoozeUntil: Date): AppThunk {
  return (dispatch, getState, { services }) => {
    if (reminderId === TEST_ALARM.reminderId && getState().testAlarm.isRinging) dispatch(testAlarmCancelled());
    const reminder = selectReminder(getState(), reminderId);
    if (reminder?.state !== "ringing") return;
    const revision = reminder.revision + 1;
    dispatch(saveReminder({ ...reminder, revision }));
    const fields = { id: services.createId(), timestampMs: services.clock.getNow().getTime(), reminderId, revision };
    const eventsByAction: Record<ReminderAction, ReminderEvent> = {
      done: { ...fields, type: "reminderCompleted" },
      dismiss: { ...fields, type: "reminderDismissed" },
      snooze: { ...fields, type: "reminderSnoozed", snoozeUntilMs: snoozeUntil.getTime() },
    };
    for (const eventAction of selectEventActions(getState(), eventsByAction[action])) dispatch(eventAction);
  };
}

/** Sends an in-app Done, Snooze or Dismiss through the path of the notification's buttons. */
export function applyReminderAction({ reminderId, osAlarmId }: SchedulerKey, action: ReminderAction): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services: { clock, reminderScheduler }, effects }) => {
    const snoozeUntil = new Date(clock.getNow().getTime() + SNOOZE_DURATION_MS);
    try {
      if (action === "snooze") await reminderScheduler.snooze(osAlarmId, snoozeUntil);
      else await reminderScheduler.applyReminderAction(osAlarmId, action);
    } catch (error) {
      console.warn(`Scheduler rejected action ${action} for osAlarmId ${osAlarmId}`, error);
    }
    await effects.processEventQueue();
    // The scheduler records no event if it failed, or if reminders.json was recovered from a version in which the alarm
    // still rang. The ringing screen must close in those cases too.
    dispatch(applyActionLocally(reminderId, action, snoozeUntil));
  };
}
