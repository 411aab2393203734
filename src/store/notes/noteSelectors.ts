import type { ChecklistLine } from "@/domain/checklist/checklistLine";
import type { Note } from "@/domain/notes/note";
import { foldText } from "@/domain/text/foldText";
import type { RootState } from "@/store/types";

const NO_LINES: readonly ChecklistLine[] = [];

/** Returns the ids of the notes that are not deleted, newest first. */
export function selectNoteIds(state: RootState): string[] {
  return state.notes.orderedIds;
}

/** Returns undefined for a deleted note. */
export function selectNote(state: Pick<RootState, "notes">, noteId: string): Note | undefined {
  const note = state.notes.byId.get(noteId);
  return note?.deleted ? undefined : note;
}

/** Returns the stored lines of a note, unordered. A text note can have hidden lines. */
export function selectLines(state: Pick<RootState, "lines">, noteId: string): readonly ChecklistLine[] {
  return state.lines.get(noteId) ?? NO_LINES;
}

export function selectLine(state: RootState, noteId: string, lineId: string | null): ChecklistLine | undefined {
  return selectLines(state, noteId).find((line) => line.id === lineId);
}

/** Returns the newest checklist whose title equals `title`, ignoring case and accents. */
export function selectChecklistByTitle(state: RootState, title: string): Note | undefined {
  const foldedTitle = foldText(title.trim());
  if (foldedTitle === "") return undefined;
  return selectNoteIds(state)
    .map((noteId) => state.notes.byId.get(noteId))
    .find((note) => note?.isChecklist && foldText(note.title.trim()) === foldedTitle);
}
