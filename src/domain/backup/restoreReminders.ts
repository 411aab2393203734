import { reopenLineAtPosition } from "@/domain/checklist/lineState";
import { getDueTimestamp, isReminderActive, type Reminder } from "@/domain/reminders/reminder";
import { createDraftFromReminder, resolveDraft } from "@/domain/reminders/reminderDraft";
import { getLinesToReopen, getTargetLines } from "@/domain/reminders/targetLines";

import type { NoteBundle } from "./importSource";

/** Moves an active repeat to its next occurrence after `now`, and dismisses an active one-off whose time has passed. */
function advanceReminder(reminder: Reminder, now: Date): Reminder {
  const { rule, firstOccurrence, error } = resolveDraft(createDraftFromReminder(reminder), now);
  const isSnoozePending =
    reminder.repeat === "none" && reminder.state === "snoozed" && new Date(getDueTimestamp(reminder)) > now;
  if (!isReminderActive(reminder) || isSnoozePending) return { ...reminder, ...rule };
  const state = error === null ? "scheduled" : "dismissed";
  return { ...reminder, ...rule, fireAt: firstOccurrence.toISOString(), state, snoozeUntil: null };
}

/** Returns at most one reminder for the note and one for each of its visible lines. */
function getAttachedReminders({ note, lines, reminders }: NoteBundle): Reminder[] {
  const attachedReminders = reminders
    .filter(({ state }) => state !== "cancelled")
    .filter((reminder) => reminder.lineId === null || getTargetLines(reminder, note, lines).length > 0);
  return [...new Map(attachedReminders.map((reminder) => [reminder.lineId, reminder])).values()];
}

/** Applies the time that passed since the backup: nothing overdue rings, and the lines of a repeat that was due reopen. */
export function restoreReminders<Bundle extends NoteBundle>(bundle: Bundle, now: Date): Bundle {
  if (bundle.reminders.length === 0) return bundle;
  const { note, lines } = bundle;
  const reminders = getAttachedReminders(bundle);
  const linesToReopen = new Set(
    reminders
      .filter(isReminderActive)
      .flatMap((reminder) => getLinesToReopen(reminder, getTargetLines(reminder, note, lines), now)),
  );
  return {
    ...bundle,
    lines: lines.map((line) => (linesToReopen.has(line) ? reopenLineAtPosition(line) : line)),
    reminders: reminders.map((reminder) => advanceReminder(reminder, now)),
  };
}
