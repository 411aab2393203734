import type { ScheduleRequest } from "@/domain/reminders/scheduleRequest";

export interface ScheduleResult {
  reminderId: string;
  /** False when the system refused an exact alarm and an inexact one was set. */
  exact: boolean;
  /** The next occurrence that has not fired, in the current time zone. Null for a one-off that has fired. */
  pendingAtMs: number | null;
}

/** Fires reminders with or without JavaScript, and reports each transition through the `NativeEventQueue`. */
export interface ReminderScheduler {
  /**
   * Inserts or replaces the entry for `request.osAlarmId`. With an unchanged `revision` the pending, ringing, snoozed or
   * ended occurrence is kept, and only the label and strength change. A new entry that is overdue fires at once if it is
   * under one hour late, and is missed otherwise.
   */
  schedule(request: ScheduleRequest): Promise<ScheduleResult>;
  /** Removes the entry, its notification and its share of the sound. Records no event. */
  cancel(osAlarmId: number): Promise<void>;
  snooze(osAlarmId: number, until: Date): Promise<void>;
  /** Has the same effect as the notification's button. */
  applyReminderAction(osAlarmId: number, action: "done" | "dismiss"): Promise<void>;
  /** Schedules every request, removes all other entries, and applies the one-hour rule to overdue occurrences. */
  rescheduleAll(requests: ScheduleRequest[]): Promise<ScheduleResult[]>;
}
