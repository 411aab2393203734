import { createSelector } from "@reduxjs/toolkit";

import type { ChecklistLine } from "@/domain/checklist/checklistLine";
import { groupByNoteId } from "@/domain/notes/groupByNoteId";
import { getNoteSummary } from "@/domain/notes/noteText";
import { getDueTimestamp, isReminderActive, type Reminder, type ReminderTarget } from "@/domain/reminders/reminder";
import { getTargetLines } from "@/domain/reminders/targetLines";
import { compareTimestamps } from "@/domain/time/timestamp";
import { i18n } from "@/i18n";
import { selectLine, selectLines, selectNote } from "@/store/notes/noteSelectors";
import type { RootState } from "@/store/types";

const NO_REMINDERS: readonly Reminder[] = [];

/** Returns the scheduled, ringing and snoozed reminders, soonest first. */
export const selectActiveReminders = createSelector([(state: RootState) => state.reminders], (reminders) =>
  reminders
    .filter(isReminderActive)
    .sort((first, second) => compareTimestamps(getDueTimestamp(first), getDueTimestamp(second))),
);

export const selectActiveRemindersByNoteId = createSelector([selectActiveReminders], (reminders) => groupByNoteId(reminders));

export const selectRingingAlarms = createSelector([selectActiveReminders], (reminders) =>
  reminders.filter(({ state, strength }) => state === "ringing" && strength === "alarm"),
);

export function selectIsAlarmRinging(state: RootState): boolean {
  return selectRingingAlarms(state).length > 0 || state.testAlarm.isRinging;
}

/** Returns the active reminders of a note and its lines, soonest first. */
export function selectNoteReminders(state: RootState, noteId: string): readonly Reminder[] {
  return selectActiveRemindersByNoteId(state).get(noteId) ?? NO_REMINDERS;
}

export function selectActiveReminder(state: RootState, { noteId, lineId }: ReminderTarget): Reminder | undefined {
  return selectNoteReminders(state, noteId).find((reminder) => reminder.lineId === lineId);
}

export function selectReminder(state: RootState, reminderId: string): Reminder | undefined {
  return state.reminders.find(({ id }) => id === reminderId);
}

export function selectTargetLines(state: RootState, reminder: Reminder): readonly ChecklistLine[] {
  const note = selectNote(state, reminder.noteId);
  return note ? getTargetLines(reminder, note, selectLines(state, note.id)) : [];
}

/** Returns the line's text or the note's summary. Can be empty. */
export function selectTargetText(state: RootState, { noteId, lineId }: ReminderTarget): string {
  const note = selectNote(state, noteId);
  if (!note) return "";
  if (lineId === null) return getNoteSummary(note, selectLines(state, noteId));
  return selectLine(state, noteId, lineId)?.text.trim() ?? "";
}

/** Returns the target's text, or "Alarm" or "Reminder" when it has none. */
export function selectReminderTitle(state: RootState, reminder: Reminder): string {
  return selectTargetText(state, reminder) || i18n.t(`reminders.untitled.${reminder.requestedStrength}`);
}
