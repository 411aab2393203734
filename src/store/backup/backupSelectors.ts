import type { NoteBundle } from "@/domain/backup/importSource";
import type { LocalData } from "@/domain/backup/planImport";
import { groupByNoteId } from "@/domain/notes/groupByNoteId";
import { selectLines, selectNote } from "@/store/notes/noteSelectors";
import type { RootState } from "@/store/types";

/** Returns every note that is not deleted, with its lines and the reminders that are not cancelled. */
export function selectNoteBundles(state: RootState): NoteBundle[] {
  const remindersByNoteId = groupByNoteId(state.reminders.filter((reminder) => reminder.state !== "cancelled"));
  return state.notes.byId.values
    .filter((note) => !note.deleted)
    .map((note) => ({ note, lines: selectLines(state, note.id), reminders: remindersByNoteId.get(note.id) ?? [] }));
}

export function selectLocalData(state: RootState): LocalData {
  return { findNote: (noteId) => selectNote(state, noteId), settings: state.settings };
}
