import { getUnusedOsAlarmId, TEST_ALARM } from "@/domain/reminders/osAlarmIds";
import { hasTarget, type Reminder, type ReminderDraft, type ReminderTarget } from "@/domain/reminders/reminder";
import { resolveDraft } from "@/domain/reminders/reminderDraft";
import { applyExactAccess, applyLineReopened, cancelReminder } from "@/domain/reminders/stateMachine";
import { SECOND_MS } from "@/domain/time/durations";
import { i18n } from "@/i18n";
import { formatOccurrence } from "@/i18n/reminderLabels";
import { reminderSaved } from "@/store/actions";
import { createNoteChange } from "@/store/createNoteChange";
import { selectLine, selectNote } from "@/store/notes/noteSelectors";
import { requestNotificationsOnce } from "@/store/permissions/permissionThunks";
import { toastShown } from "@/store/toast/toastSlice";
import { showFailureToast } from "@/store/toast/toastThunks";
import type { AppThunk } from "@/store/types";

import { selectActiveReminder, selectActiveReminders, selectTargetLines } from "./reminderSelectors";
import { createTestAlarmRequest } from "./selectScheduleRequests";
import { testAlarmScheduled } from "./testAlarmSlice";

const TEST_ALARM_DELAY_SEC = 5;

export function saveReminder(reminder: Reminder): AppThunk {
  return (dispatch, _getState, { services }) => {
    dispatch(reminderSaved({ ...createNoteChange(reminder.noteId, services), reminder }));
  };
}

/** Sets or replaces the one reminder of `target`. A one-off whose time passed while the user was deciding fires at once. */
export function setReminder(target: ReminderTarget, draft: ReminderDraft): AppThunk {
  return (dispatch, getState, { services }) => {
    const now = services.clock.getNow();
    const { rule, firstOccurrence } = resolveDraft(draft, now);
    const { reminders, permissions } = getState();
    const previousReminder = reminders.find((reminder) => hasTarget(reminder, target));
    const reminder: Reminder = {
      id: previousReminder?.id ?? services.createId(),
      ...target,
      ...rule,
      fireAt: firstOccurrence.toISOString(),
      strength: draft.strength,
      requestedStrength: draft.strength,
      exact: true,
      state: "scheduled",
      snoozeUntil: null,
      osAlarmId: previousReminder?.osAlarmId ?? getUnusedOsAlarmId(reminders),
      revision: (previousReminder?.revision ?? 0) + 1,
      hasScheduleError: false,
    };
    dispatch(saveReminder(applyExactAccess(reminder, permissions.hasExactAlarmAccess)));
    const occurrence = formatOccurrence(firstOccurrence, now, services.locale.getPreferences());
    dispatch(toastShown({ message: i18n.t("toasts.reminderSet", { occurrence }) }));
    void dispatch(requestNotificationsOnce());
  };
}

export function removeReminder(target: ReminderTarget): AppThunk {
  return (dispatch, getState, { services }) => {
    const reminder = selectActiveReminder(getState(), target);
    if (!reminder) return;
    dispatch(saveReminder(cancelReminder(reminder)));
    const undoAction = reminderSaved({ ...createNoteChange(target.noteId, services), reminder });
    dispatch(toastShown({ message: i18n.t("toasts.reminderRemoved"), undoAction }));
  };
}

/** Cancels the reminders whose note or line is gone, which a crash between two document writes can leave active. */
export function cancelOrphanedReminders(): AppThunk {
  return (dispatch, getState) => {
    const state = getState();
    for (const reminder of selectActiveReminders(state)) {
      const isLineMissing = reminder.lineId !== null && selectTargetLines(state, reminder).length === 0;
      if (isLineMissing || !selectNote(state, reminder.noteId)) dispatch(saveReminder(cancelReminder(reminder)));
    }
  };
}

/** Restores each completed future reminder whose line is open, which a crash between two document writes can leave behind. */
export function restoreRemindersOfOpenLines(): AppThunk {
  return (dispatch, getState, { services }) => {
    const state = getState();
    const now = services.clock.getNow().toISOString();
    for (const reminder of state.reminders) {
      const restoredReminder = applyLineReopened(reminder, now);
      if (restoredReminder === reminder) continue;
      if (selectLine(state, reminder.noteId, reminder.lineId)?.done === false) dispatch(saveReminder(restoredReminder));
    }
  };
}

/** Rings an alarm through the same path as a reminder, after a delay that leaves time to lock the phone. */
export function startTestAlarm(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services }) => {
    try {
      // The test alarm's `revision` is constant, so the scheduler would keep the occurrence of an earlier test.
      await services.reminderScheduler.cancel(TEST_ALARM.osAlarmId);
      const fireAtMs = services.clock.getNow().getTime() + TEST_ALARM_DELAY_SEC * SECOND_MS;
      // Scheduled here, because the test alarm has no badge on which to show a failure.
      await services.reminderScheduler.schedule(createTestAlarmRequest(fireAtMs));
      dispatch(testAlarmScheduled(fireAtMs));
      dispatch(toastShown({ message: i18n.t("toasts.testAlarmScheduled", { count: TEST_ALARM_DELAY_SEC }) }));
    } catch (error) {
      dispatch(showFailureToast(i18n.t("toasts.testAlarmFailed"), error));
    }
  };
}
