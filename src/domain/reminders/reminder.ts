import * as v from "valibot";

import { MINUTE_MS } from "@/domain/time/durations";
import { type Timestamp, timestampSchema } from "@/domain/time/timestamp";

export const SNOOZE_DURATION_MS = 10 * MINUTE_MS;

export const REPEAT_MODES = ["none", "daily", "weekdays", "weekly"] as const;
export type RepeatMode = (typeof REPEAT_MODES)[number];

export const REMINDER_STRENGTHS = ["standard", "alarm"] as const;
export type ReminderStrength = (typeof REMINDER_STRENGTHS)[number];

export const reminderSchema = v.object({
  id: v.string(),
  noteId: v.string(),
  /** Null for a reminder on the whole note. */
  lineId: v.nullable(v.string()),
  /** The pending occurrence while scheduled; otherwise the occurrence that fired last. */
  fireAt: timestampSchema,
  repeat: v.picklist(REPEAT_MODES),
  /** 0 is Sunday. Empty unless `repeat` is "weekly". */
  weekdays: v.array(v.pipe(v.number(), v.integer(), v.minValue(0), v.maxValue(6))),
  /** "HH:mm" in the phone's current time zone. Null when `repeat` is "none". */
  localTime: v.nullable(v.pipe(v.string(), v.isoTime())),
  /** The effective strength: `requestedStrength` with exact-alarm access, "standard" without it. */
  strength: v.picklist(REMINDER_STRENGTHS),
  requestedStrength: v.picklist(REMINDER_STRENGTHS),
  exact: v.boolean(),
  state: v.picklist(["scheduled", "ringing", "snoozed", "completed", "dismissed", "cancelled"]),
  snoozeUntil: v.nullable(timestampSchema),
  /** The scheduler's key and the notification id. */
  osAlarmId: v.number(),
  /** Increments when the scheduler must discard its pending, ringing or snoozed occurrence. */
  revision: v.number(),
  hasScheduleError: v.boolean(),
});
export type Reminder = v.InferOutput<typeof reminderSchema>;

/** What the user chooses. For a repeat, `fireAt` gives the earliest date. */
export interface ReminderDraft extends Pick<Reminder, "fireAt" | "repeat" | "weekdays" | "strength"> {
  /** The time of a repeat. Null means the local time of `fireAt`, which daylight saving can shift for one occurrence. */
  localTime: Reminder["localTime"];
}

export type ReminderTarget = Pick<Reminder, "noteId" | "lineId">;

export type ReminderAction = "done" | "snooze" | "dismiss";

export function isReminderActive({ state }: Reminder): boolean {
  return state === "scheduled" || state === "ringing" || state === "snoozed";
}

export function hasTarget(reminder: Reminder, { noteId, lineId }: ReminderTarget): boolean {
  return reminder.noteId === noteId && reminder.lineId === lineId;
}

/** Returns when an active reminder fires next, or when it fired if it is ringing. */
export function getDueTimestamp({ snoozeUntil, fireAt }: Reminder): Timestamp {
  return snoozeUntil ?? fireAt;
}
