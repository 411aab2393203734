import { MAX_LINE_COUNT } from "@/domain/checklist/checklistLine";
import { convertBodyToLines, convertLinesToBody } from "@/domain/checklist/conversion";
import { createAudioPath, getAudioExtension, MAX_BODY_LENGTH, type Note } from "@/domain/notes/note";
import { i18n } from "@/i18n";
import { checklistDisabled, checklistEnabled, noteDeleted, noteEdited, noteRestored, notesUpserted } from "@/store/actions";
import { createNoteChange } from "@/store/createNoteChange";
import { showLineLimitToast } from "@/store/lines/lineThunks";
import { toastShown } from "@/store/toast/toastSlice";
import { showFailureToast } from "@/store/toast/toastThunks";
import type { AppThunk } from "@/store/types";

import { selectLines, selectNote } from "./noteSelectors";

export function editNote(noteId: string, fields: Partial<Pick<Note, "title" | "body" | "colour">>): AppThunk {
  return (dispatch, _getState, { services }) => {
    dispatch(noteEdited({ ...createNoteChange(noteId, services), fields }));
  };
}

/** Hides the note and offers Undo. `eraseDeletedRecords` removes it once the toast has expired. */
export function deleteNote(noteId: string): AppThunk {
  return (dispatch, getState, { services }) => {
    const change = createNoteChange(noteId, services);
    const reminders = getState().reminders.filter((reminder) => reminder.noteId === noteId);
    services.haptics.playEffect("delete");
    dispatch(noteDeleted(change));
    dispatch(toastShown({ message: i18n.t("toasts.noteDeleted"), undoAction: noteRestored({ ...change, reminders }) }));
  };
}

export function enableChecklist(noteId: string): AppThunk {
  return (dispatch, getState, { services }) => {
    const note = selectNote(getState(), noteId);
    if (!note || note.isChecklist) return;
    const change = createNoteChange(noteId, services);
    const lines = convertBodyToLines(note.body, selectLines(getState(), noteId), { ...change, createId: services.createId });
    if (lines.length > MAX_LINE_COUNT) dispatch(showLineLimitToast());
    else dispatch(checklistEnabled({ ...change, lines }));
  };
}

export function disableChecklist(noteId: string): AppThunk {
  return (dispatch, getState, { services }) => {
    if (!selectNote(getState(), noteId)?.isChecklist) return;
    const body = convertLinesToBody(selectLines(getState(), noteId));
    if (body.length > MAX_BODY_LENGTH) {
      dispatch(toastShown({ message: i18n.t("toasts.checklistTooLong", { limit: MAX_BODY_LENGTH }) }));
    } else {
      dispatch(checklistDisabled({ ...createNoteChange(noteId, services), body }));
    }
  };
}

/** Copies the note, its lines and its audio file, but no reminder, which would ring twice. Resolves to the copy's id. */
export function duplicateNote(noteId: string): AppThunk<Promise<string | null>> {
  return async (dispatch, getState, { services }) => {
    const note = selectNote(getState(), noteId);
    if (!note) return null;
    const timestamp = services.clock.getNow().toISOString();
    const copy: Note = { ...note, id: services.createId(), createdAt: timestamp, updatedAt: timestamp };
    if (note.audioPath !== null) {
      copy.audioPath = createAudioPath(copy.id, getAudioExtension(note.audioPath));
      try {
        if (await services.files.hasFile(note.audioPath)) await services.files.copyFile(note.audioPath, copy.audioPath);
      } catch (error) {
        dispatch(showFailureToast(i18n.t("toasts.duplicateFailed"), error));
        await services.files.deletePath(copy.audioPath);
        return null;
      }
    }
    const lines = selectLines(getState(), noteId).map((line) => ({ ...line, id: services.createId(), noteId: copy.id }));
    dispatch(notesUpserted({ notes: [copy], lines, reminders: [] }));
    dispatch(toastShown({ message: i18n.t("toasts.noteDuplicated") }));
    return copy.id;
  };
}
