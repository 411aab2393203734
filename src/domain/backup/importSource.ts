import type { ChecklistLine } from "@/domain/checklist/checklistLine";
import type { Note } from "@/domain/notes/note";
import type { Reminder } from "@/domain/reminders/reminder";
import type { Settings } from "@/domain/settings/settings";

import type { ArchiveEntry } from "./archiveEntries";

/** One note with everything that belongs to it. */
export interface NoteBundle {
  note: Note;
  lines: readonly ChecklistLine[];
  reminders: readonly Reminder[];
}

/** A note read from an archive. Its `audioPath` is null until the audio is stored. */
export interface ImportCandidate extends NoteBundle {
  audioEntry?: ArchiveEntry;
  /** True when the note refers to audio that the archive lacks. */
  isAudioMissing?: boolean;
  /** Images, and audio files after the first. */
  omittedAttachmentCount?: number;
  isArchived?: boolean;
  /** True when the note holds text that did not fit into the preceding one. */
  isContinuation?: boolean;
}

/** The validated content of an archive. Note ids are unique, and every note is within the limits. */
export interface ImportSource {
  type: "backup" | "keep";
  candidates: ImportCandidate[];
  settings: Partial<Settings>;
  trashedCount: number;
  emptyCount: number;
  unreadableFileNames: string[];
}
