import type { LocalTime } from "@/domain/time/localTime";

import type { ReminderStrength } from "./reminder";

/** Everything that the scheduler needs to fire and repeat one reminder while JavaScript is not running. */
export interface ScheduleRequest {
  reminderId: string;
  /** The note that a tap on the notification opens. Null for the test alarm. */
  noteId: string | null;
  /** At least 1. */
  osAlarmId: number;
  revision: number;
  /** The first occurrence; with `snoozeUntilMs`, the occurrence that was snoozed. */
  fireAtMs: number;
  snoozeUntilMs: number | null;
  /** Null for a one-off. */
  localTime: LocalTime | null;
  /** Every weekday on which a repeat is due (0 is Sunday). Empty for a one-off. */
  weekdays: number[];
  /** The requested strength. Without exact-alarm access the scheduler treats "alarm" as "standard". */
  strength: ReminderStrength;
  title: string;
  /** Second row of the notification; can be empty. */
  detail: string;
  /** When the target was marked done. On the same local date, "Already ticked at …" replaces `detail`. */
  doneAtMs: number | null;
}
