import type { ChecklistLine } from "@/domain/checklist/checklistLine";
import { i18n } from "@/i18n";
import { linesDeleted, linesRestored } from "@/store/actions";
import { createNoteChange } from "@/store/createNoteChange";
import { selectLine, selectLines } from "@/store/notes/noteSelectors";
import { selectActiveReminder } from "@/store/reminders/reminderSelectors";
import { toastShown } from "@/store/toast/toastSlice";
import type { AppThunk, RootState } from "@/store/types";

import type { LineReference } from "./lineThunks";

function deleteLinesWithUndo(noteId: string, lines: ChecklistLine[]): AppThunk {
  return (dispatch, getState, { services }) => {
    const change = createNoteChange(noteId, services);
    const lineIds = lines.map((line) => line.id);
    const reminders = getState().reminders.filter(({ lineId }) => lineId !== null && lineIds.includes(lineId));
    services.haptics.playEffect("delete");
    dispatch(linesDeleted({ ...change, lineIds }));
    const message = i18n.t("toasts.linesDeleted", { count: lines.length });
    dispatch(toastShown({ message, undoAction: linesRestored({ ...change, lines, reminders }) }));
  };
}

/** True when the line has neither text nor a reminder. */
function selectIsLineBlank(state: RootState, { id, noteId }: LineReference): boolean {
  return selectLine(state, noteId, id)?.text.trim() === "" && !selectActiveReminder(state, { noteId, lineId: id });
}

/** Offers Undo, unless the line is blank. */
export function deleteLine({ id, noteId }: LineReference): AppThunk {
  return (dispatch, getState, { services }) => {
    const line = selectLine(getState(), noteId, id);
    if (!line) return;
    if (selectIsLineBlank(getState(), line)) dispatch(linesDeleted({ ...createNoteChange(noteId, services), lineIds: [id] }));
    else dispatch(deleteLinesWithUndo(noteId, [line]));
  };
}

export function deleteLineIfBlank(line: LineReference): AppThunk {
  return (dispatch, getState) => {
    if (selectIsLineBlank(getState(), line)) dispatch(deleteLine(line));
  };
}

/** Keeps the done lines that have a repeating reminder, because they reopen when it is next due. */
export function deleteDoneLines(noteId: string): AppThunk {
  return (dispatch, getState) => {
    const hasRepeatingReminder = ({ id }: ChecklistLine) =>
      (selectActiveReminder(getState(), { noteId, lineId: id })?.repeat ?? "none") !== "none";
    const lines = selectLines(getState(), noteId).filter((line) => line.done && !hasRepeatingReminder(line));
    if (lines.length > 0) dispatch(deleteLinesWithUndo(noteId, lines));
    else dispatch(toastShown({ message: i18n.t("toasts.repeatingLinesKept") }));
  };
}
