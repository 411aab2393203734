import { countLines } from "@/domain/checklist/lineOrder";
import { getDueWeekdays } from "@/domain/reminders/occurrences";
import { TEST_ALARM } from "@/domain/reminders/osAlarmIds";
import type { Reminder } from "@/domain/reminders/reminder";
import type { ScheduleRequest } from "@/domain/reminders/scheduleRequest";
import { getTargetDoneAt } from "@/domain/reminders/targetLines";
import { i18n } from "@/i18n";
import { selectNote } from "@/store/notes/noteSelectors";
import type { RootState } from "@/store/types";

import { selectActiveReminders, selectReminderTitle, selectTargetLines } from "./reminderSelectors";

/** Returns the note's title for a line reminder, and for a note reminder how many lines Done marks. Can be empty. */
export function selectReminderDetail(state: RootState, reminder: Reminder): string {
  if (reminder.lineId !== null) return selectNote(state, reminder.noteId)?.title.trim() ?? "";
  const { openCount } = countLines(selectTargetLines(state, reminder));
  return openCount > 0 ? i18n.t("notifications.checklistCompletion", { count: openCount }) : "";
}

function selectScheduleRequest(state: RootState, reminder: Reminder): ScheduleRequest {
  const doneAt = getTargetDoneAt(selectTargetLines(state, reminder));
  return {
    reminderId: reminder.id,
    noteId: reminder.noteId,
    osAlarmId: reminder.osAlarmId,
    revision: reminder.revision,
    fireAtMs: Date.parse(reminder.fireAt),
    snoozeUntilMs: reminder.snoozeUntil === null ? null : Date.parse(reminder.snoozeUntil),
    localTime: reminder.localTime,
    weekdays: getDueWeekdays(reminder),
    strength: reminder.requestedStrength,
    title: selectReminderTitle(state, reminder),
    detail: selectReminderDetail(state, reminder),
    doneAtMs: doneAt === null ? null : Date.parse(doneAt),
  };
}

export function createTestAlarmRequest(fireAtMs: number): ScheduleRequest {
  return {
    ...TEST_ALARM,
    noteId: null,
    fireAtMs,
    snoozeUntilMs: null,
    localTime: null,
    weekdays: [],
    strength: "alarm",
    title: i18n.t("notifications.testAlarmTitle"),
    detail: i18n.t("notifications.testAlarmDetail"),
    doneAtMs: null,
  };
}

/** Returns everything that the scheduler should hold. */
export function selectScheduleRequests(state: RootState): ScheduleRequest[] {
  const requests = selectActiveReminders(state).map((reminder) => selectScheduleRequest(state, reminder));
  const { fireAtMs } = state.testAlarm;
  return fireAtMs === null ? requests : [...requests, createTestAlarmRequest(fireAtMs)];
}
