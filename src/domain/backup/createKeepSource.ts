import { createLines } from "@/domain/checklist/lineState";
import { createEmptyNote, type NoteColour } from "@/domain/notes/note";

import { type ArchiveEntry, getDirectoryPrefix, getFileName } from "./archiveEntries";
import type { ImportCandidate, ImportSource } from "./importSource";
import type { KeepNote } from "./parseKeepNote";
import { splitOversizedNote } from "./splitOversizedNote";

const AUDIO_EXTENSION = /\.(3gp|3gpp|aac|amr|awb|m4a|mp3|mp4|ogg|opus|wav)$/i;

/** A JSON entry of a Keep directory. `keepNote` is null when it is unreadable. */
export interface KeepFile {
  path: string;
  keepNote: KeepNote | null;
}

function removeExtension(path: string): string {
  return path.replace(/\.[^./]*$/, "");
}

function createCandidate(keepNote: KeepNote, audioEntry: ArchiveEntry | undefined, defaultColour: NoteColour): ImportCandidate {
  const { id, title, body, isChecklist, createdAt, updatedAt } = keepNote;
  let lineCount = 0;
  const createId = () => `${id}-${(lineCount += 1)}`;
  return {
    note: { ...createEmptyNote(id, keepNote.colour ?? defaultColour, createdAt), title, body, isChecklist, updatedAt },
    lines: createLines(keepNote.lines, { noteId: id, timestamp: updatedAt, createId }),
    reminders: [],
    audioEntry,
    isAudioMissing: keepNote.audioFileName !== null && !audioEntry,
    omittedAttachmentCount: keepNote.omittedAttachmentCount,
    isArchived: keepNote.isArchived,
  };
}

function isCandidateEmpty({ note, lines, audioEntry }: ImportCandidate): boolean {
  return note.title === "" && note.body === "" && lines.length === 0 && !audioEntry;
}

/** Converts the notes of a Takeout archive, and finds their audio among `entries`. Identical notes become one. */
export function createKeepSource(
  keepFiles: readonly KeepFile[],
  entries: readonly ArchiveEntry[],
  defaultColour: NoteColour,
): ImportSource {
  const audioEntries = entries.filter(({ path }) => AUDIO_EXTENSION.test(path));
  const audioEntriesByStem = new Map(audioEntries.map((entry) => [removeExtension(entry.path), entry]));
  const candidatesById = new Map<string, ImportCandidate>();
  for (const { path, keepNote } of keepFiles) {
    if (!keepNote || keepNote.isTrashed) continue;
    const { id, audioFileName } = keepNote;
    const audioEntry = audioFileName
      ? audioEntriesByStem.get(getDirectoryPrefix(path) + removeExtension(audioFileName))
      : undefined;
    candidatesById.set(id, createCandidate(keepNote, audioEntry, defaultColour));
  }
  const filledCandidates = [...candidatesById.values()].filter((candidate) => !isCandidateEmpty(candidate));
  return {
    type: "keep",
    candidates: filledCandidates.flatMap(splitOversizedNote),
    settings: {},
    trashedCount: keepFiles.filter(({ keepNote }) => keepNote?.isTrashed).length,
    emptyCount: candidatesById.size - filledCandidates.length,
    unreadableFileNames: keepFiles.filter(({ keepNote }) => !keepNote).map(({ path }) => getFileName(path)),
  };
}
