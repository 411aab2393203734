import type { UnknownAction } from "@reduxjs/toolkit";

import type { NativeEvent, ReminderEvent } from "@/domain/events/nativeEvent";
import { TEST_ALARM } from "@/domain/reminders/osAlarmIds";
import { getCompletionTimestamp, getLinesToReopen } from "@/domain/reminders/targetLines";
import { toTimestamp } from "@/domain/time/timestamp";
import { linesMarkedDone, linesReopened, reminderEventReceived } from "@/store/actions";
import { selectActiveReminders, selectReminder, selectTargetLines } from "@/store/reminders/reminderSelectors";
import { testAlarmEventReceived } from "@/store/reminders/testAlarmSlice";
import type { RootState } from "@/store/types";
import { widgetBound, widgetRemoved, widgetUndoOffered } from "@/store/widgets/widgetBindingsSlice";

type WidgetLineEvent = Extract<NativeEvent, { lineId: string }>;

/** Returns the actions that reopen the lines of each repeat that is due again at `now`. */
export function selectReopenActions(state: RootState, now: Date): UnknownAction[] {
  return selectActiveReminders(state).flatMap((reminder) => {
    const lineIds = getLinesToReopen(reminder, selectTargetLines(state, reminder), now).map((line) => line.id);
    if (lineIds.length === 0) return [];
    return linesReopened({ noteId: reminder.noteId, timestamp: now.toISOString(), lineIds, keepsPositions: true });
  });
}

function selectReminderEventActions(state: RootState, event: ReminderEvent): UnknownAction[] {
  if (event.reminderId === TEST_ALARM.reminderId) return [testAlarmEventReceived(event)];
  const reminder = selectReminder(state, event.reminderId);
  if (reminder?.revision !== event.revision) return [];
  const change = { noteId: reminder.noteId, timestamp: toTimestamp(event.timestampMs) };
  const transition = reminderEventReceived({ ...change, event });
  const lineIds = event.type === "reminderCompleted" ? selectTargetLines(state, reminder).map((line) => line.id) : [];
  const timestamp = getCompletionTimestamp(reminder, new Date(event.timestampMs));
  return lineIds.length > 0 ? [transition, linesMarkedDone({ ...change, timestamp, lineIds })] : [transition];
}

function getWidgetLineActions(event: WidgetLineEvent): UnknownAction[] {
  const { widgetId, noteId, lineId, timestampMs } = event;
  const change = { noteId, timestamp: toTimestamp(timestampMs), lineIds: [lineId] };
  if (event.type === "widgetLineChanged" && event.done) {
    return [linesMarkedDone(change), widgetUndoOffered({ widgetId, lineId, timestampMs })];
  }
  return [linesReopened({ ...change, keepsPositions: event.type === "widgetUndoRequested" })];
}

/** Translates a native event into store actions that carry the event's own timestamp. */
export function selectEventActions(state: RootState, event: NativeEvent): UnknownAction[] {
  switch (event.type) {
    case "widgetBound":
      return [widgetBound({ widgetId: event.widgetId, noteId: event.noteId })];
    case "widgetRemoved":
      return [widgetRemoved(event.widgetId)];
    case "widgetLineChanged":
    case "widgetUndoRequested":
      return getWidgetLineActions(event);
    case "localDateChanged":
      return selectReopenActions(state, new Date(event.timestampMs));
    case "reminderFired":
    case "reminderMissed":
      // There is no `localDateChanged` event when the phone was off at midnight.
      return [...selectReopenActions(state, new Date(event.timestampMs)), ...selectReminderEventActions(state, event)];
    case "reminderCompleted":
    case "reminderDismissed":
    case "reminderSnoozed":
      return selectReminderEventActions(state, event);
  }
}
