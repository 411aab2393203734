import { noteRestored, notesErased } from "@/store/actions";
import type { AppThunk } from "@/store/types";

import { selectNote } from "./noteSelectors";

/** Permanently removes cancelled reminders, and each deleted note that can no longer be restored with its lines and audio. */
export function eraseDeletedRecords(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services, effects }) => {
    const { notes, toast } = getState();
    const undoAction = toast.current?.undoAction;
    const restorableNoteId = noteRestored.match(undoAction) ? undoAction.payload.noteId : null;
    const erasedNotes = notes.byId.values.filter((note) => note.deleted && note.id !== restorableNoteId);

    // `deleted` must be on disk first: otherwise a crash would restore the note without its audio.
    if (!(await effects.flushChanges())) return;
    try {
      for (const { audioPath } of erasedNotes) if (audioPath !== null) await services.files.deletePath(audioPath);
      // An import can have restored a note meanwhile.
      const noteIds = erasedNotes.map((note) => note.id).filter((noteId) => !selectNote(getState(), noteId));
      dispatch(notesErased({ noteIds }));
    } catch (error) {
      console.warn("Deleting an audio file failed; the notes stay marked as deleted until the next start", error);
    }
  };
}
