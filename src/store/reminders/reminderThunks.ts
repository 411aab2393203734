import { getUnusedOsAlarmId } from "@/domain/reminders/osAlarmIds";
import { hasTarget, type Reminder, type ReminderDraft, type ReminderTarget } from "@/domain/reminders/reminder";
import { resolveDraft } from "@/domain/reminders/reminderDraft";
import { applyExactAccess, cancelReminder } from "@/domain/reminders/stateMachine";
import { i18n } from "@/i18n";
import { formatOccurrence } from "@/i18n/reminderLabels";
import { reminderSaved } from "@/store/actions";
import { createNoteChange } from "@/store/createNoteChange";
import { requestNotificationsOnce } from "@/store/permissions/permissionThunks";
import { toastShown } from "@/store/toast/toastSlice";
import type { AppThunk } from "@/store/types";

import { selectActiveReminder } from "./reminderSelectors";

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
