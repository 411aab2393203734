import type { NoteColour } from "@/domain/notes/note";

/** What every part of the editor needs. Its identity changes only with `colour`, so memoised parts can take it as a prop. */
export interface EditedNote {
  noteId: string;
  colour: NoteColour;
  /** `lineId` is null for the reminder of the whole note. */
  openReminderSheet: (lineId: string | null) => void;
}
