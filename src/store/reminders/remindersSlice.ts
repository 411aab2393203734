import { createSlice, isAnyOf, original, type PayloadAction } from "@reduxjs/toolkit";

import type { Reminder } from "@/domain/reminders/reminder";
import {
  applyExactAccess,
  applyLineDone,
  applyLineReopened,
  applyReminderEvent,
  cancelReminder,
} from "@/domain/reminders/stateMachine";
import { toTimestamp } from "@/domain/time/timestamp";
import type { ScheduleResult } from "@/services/ReminderScheduler";
import {
  checklistDisabled,
  documentsLoaded,
  linesDeleted,
  linesMarkedDone,
  linesReopened,
  linesRestored,
  noteDeleted,
  noteRestored,
  notesErased,
  notesUpserted,
  reminderEventReceived,
  reminderSaved,
} from "@/store/actions";

type ReminderPredicate = (reminder: Reminder) => boolean;

/** The scheduler's response to one request. `result` is null when the call failed. */
export interface ScheduleOutcome {
  reminderId: string;
  revision: number;
  result: ScheduleResult | null;
}

/** Assigns field by field, so that a reminder whose values do not change keeps its identity. */
function updateReminders(state: Reminder[], isAffected: ReminderPredicate, update: (reminder: Reminder) => Reminder): void {
  original(state)?.forEach((reminder, index) => {
    if (isAffected(reminder)) Object.assign(state[index] ?? {}, update(reminder));
  });
}

function upsertReminder(state: Reminder[], reminder: Reminder): void {
  const index = state.findIndex(({ id }) => id === reminder.id);
  if (index === -1) state.push(reminder);
  else state[index] = reminder;
}

function matchLines({ noteId, lineIds }: { noteId: string; lineIds: string[] }): ReminderPredicate {
  return (reminder) => reminder.noteId === noteId && reminder.lineId !== null && lineIds.includes(reminder.lineId);
}

function applyScheduleResult(reminder: Reminder, result: ScheduleResult | null): Reminder {
  if (result === null) return { ...reminder, hasScheduleError: true };
  // The scheduler moves the pending occurrence of a repeat when the time zone changes.
  const fireAt =
    reminder.state === "scheduled" && result.pendingAtMs !== null ? toTimestamp(result.pendingAtMs) : reminder.fireAt;
  return { ...applyExactAccess(reminder, result.exact), fireAt, hasScheduleError: false };
}

export const remindersSlice = createSlice({
  name: "reminders",
  initialState: [] as Reminder[],
  reducers: {
    schedulerResponded(state, { payload: outcomes }: PayloadAction<ScheduleOutcome[]>) {
      const outcomesById = new Map(outcomes.map((outcome) => [outcome.reminderId, outcome]));
      updateReminders(
        state,
        ({ id, revision }) => outcomesById.get(id)?.revision === revision,
        (reminder) => applyScheduleResult(reminder, outcomesById.get(reminder.id)?.result ?? null),
      );
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(documentsLoaded, (_state, { payload }) => payload.documents.reminders.data)
      .addCase(notesUpserted, (state, { payload }) => {
        const noteIds = new Set(payload.notes.map((note) => note.id));
        const keptReminders = state.filter((reminder) => !noteIds.has(reminder.noteId));
        const isUnchanged = keptReminders.length === state.length && payload.reminders.length === 0;
        return isUnchanged ? state : [...keptReminders, ...payload.reminders];
      })
      .addCase(notesErased, (state, { payload: { noteIds } }) => {
        const keptReminders = state.filter((reminder) => reminder.state !== "cancelled" && !noteIds.includes(reminder.noteId));
        return keptReminders.length === state.length ? state : keptReminders;
      })
      .addCase(reminderSaved, (state, { payload }) => upsertReminder(state, payload.reminder))
      .addCase(reminderEventReceived, (state, { payload: { event } }) =>
        updateReminders(
          state,
          ({ id }) => id === event.reminderId,
          (reminder) => applyReminderEvent(reminder, event),
        ),
      )
      .addCase(noteDeleted, (state, { payload }) =>
        updateReminders(state, ({ noteId }) => noteId === payload.noteId, cancelReminder),
      )
      .addCase(checklistDisabled, (state, { payload }) =>
        updateReminders(state, ({ noteId, lineId }) => noteId === payload.noteId && lineId !== null, cancelReminder),
      )
      .addCase(linesDeleted, (state, { payload }) => updateReminders(state, matchLines(payload), cancelReminder))
      .addCase(linesMarkedDone, (state, { payload }) => updateReminders(state, matchLines(payload), applyLineDone))
      .addCase(linesReopened, (state, { payload }) =>
        updateReminders(state, matchLines(payload), (reminder) => applyLineReopened(reminder, payload.timestamp)),
      )
      .addMatcher(isAnyOf(noteRestored, linesRestored), (state, { payload }) => {
        for (const reminder of payload.reminders) upsertReminder(state, reminder);
      }),
});

export const { schedulerResponded } = remindersSlice.actions;
