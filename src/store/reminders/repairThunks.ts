import { applyLineReopened, cancelReminder } from "@/domain/reminders/stateMachine";
import { selectLine, selectNote } from "@/store/notes/noteSelectors";
import type { AppThunk } from "@/store/types";

import { selectActiveReminders, selectTargetLines } from "./reminderSelectors";
import { saveReminder } from "./reminderThunks";

/** Cancels the reminders whose note or line is deleted, which a crash between two document writes can leave active. */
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
