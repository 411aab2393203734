import type { ReminderEvent } from "@/domain/events/nativeEvent";
import { type Timestamp, toTimestamp } from "@/domain/time/timestamp";

import { getNextOccurrence } from "./occurrences";
import { getDueTimestamp, isReminderActive, type Reminder } from "./reminder";

/** Ends the current occurrence: a one-off enters `finalState`, and a repeat is scheduled for its next occurrence. */
function endOccurrence(reminder: Reminder, finalState: "completed" | "dismissed", timestampMs: number): Reminder {
  const nextOccurrence = getNextOccurrence(reminder, new Date(Math.max(timestampMs, Date.parse(reminder.fireAt))));
  if (nextOccurrence === null) return { ...reminder, state: finalState, snoozeUntil: null };
  return { ...reminder, state: "scheduled", snoozeUntil: null, fireAt: nextOccurrence.toISOString() };
}

/** Applies a transition that the scheduler reported. No event reactivates an inactive reminder. */
export function applyReminderEvent(reminder: Reminder, event: ReminderEvent): Reminder {
  if (!isReminderActive(reminder)) return reminder;
  switch (event.type) {
    case "reminderFired":
      return { ...reminder, state: "ringing", snoozeUntil: null, fireAt: toTimestamp(event.occurrenceAtMs) };
    case "reminderSnoozed":
      return { ...reminder, state: "snoozed", snoozeUntil: toTimestamp(event.snoozeUntilMs) };
    case "reminderCompleted":
      return endOccurrence(reminder, "completed", event.timestampMs);
    case "reminderDismissed":
      return endOccurrence(reminder, "dismissed", event.timestampMs);
    case "reminderMissed":
      // After an earlier missed occurrence, `reminder.fireAt` is already in the future and must not be skipped.
      return endOccurrence({ ...reminder, fireAt: toTimestamp(event.occurrenceAtMs) }, "dismissed", event.timestampMs);
  }
}

export function cancelReminder(reminder: Reminder): Reminder {
  return { ...reminder, state: "cancelled", snoozeUntil: null };
}

/** Completes an active one-off whose line was marked done. It keeps `snoozeUntil` for `applyLineReopened`. */
export function applyLineDone(reminder: Reminder): Reminder {
  return reminder.repeat === "none" && isReminderActive(reminder) ? { ...reminder, state: "completed" } : reminder;
}

/** Restores a completed reminder whose line was reopened, if its time is after `now`. */
export function applyLineReopened(reminder: Reminder, now: Timestamp): Reminder {
  if (reminder.state !== "completed" || getDueTimestamp(reminder) <= now) return reminder;
  return { ...reminder, state: reminder.snoozeUntil === null ? "scheduled" : "snoozed" };
}

/**
 * True when the reminder is ringing or snoozed and its line was marked done at `doneAt`, after it fired.
 * A `doneAt` later than `now` was recorded before the clock was set back, so it belongs to another occurrence.
 */
export function isCompletedByLine(reminder: Reminder, doneAt: Timestamp | null, now: Timestamp): boolean {
  const hasFired = reminder.state === "ringing" || reminder.state === "snoozed";
  return hasFired && doneAt !== null && doneAt >= reminder.fireAt && doneAt <= now;
}

/** Sets `exact` and the effective `strength` that follows from it. */
export function applyExactAccess(reminder: Reminder, exact: boolean): Reminder {
  return { ...reminder, exact, strength: exact ? reminder.requestedStrength : "standard" };
}
