import type { Note } from "@/domain/notes/note";
import { isReminderActive } from "@/domain/reminders/reminder";
import { DEFAULT_SETTINGS, type Settings } from "@/domain/settings/settings";

import type { ImportCandidate, ImportSource } from "./importSource";
import { restoreReminders } from "./restoreReminders";

export interface ImportOptions {
  includesArchived: boolean;
}

export interface LocalData {
  /** Returns undefined for an unknown or deleted note. */
  findNote: (noteId: string) => Note | undefined;
  settings: Settings;
}

type AdditionType = "newNotes" | "updatedNotes" | "continuations" | "reminders" | "recordings" | "settings";
type OmissionType =
  "existingNotes" | "archivedNotes" | "trashedNotes" | "emptyNotes" | "attachments" | "missingRecordings" | "pastReminders";

export interface ImportSummary {
  sourceType: ImportSource["type"];
  additionCounts: Record<AdditionType, number>;
  omissionCounts: Record<OmissionType, number>;
  unreadableFileNames: string[];
}

export interface ImportPlan {
  /** The notes to add or replace. */
  candidates: ImportCandidate[];
  settings: Partial<Settings>;
  summary: ImportSummary;
}

export function hasAdditions({ additionCounts }: ImportSummary): boolean {
  return Object.values(additionCounts).some((count) => count > 0);
}

/** The merge rule: the later `updatedAt` wins, and the local note wins a tie. */
function isNewerThanLocal({ note }: ImportCandidate, { findNote }: LocalData): boolean {
  const localNote = findNote(note.id);
  return !localNote || note.updatedAt > localNote.updatedAt;
}

/** A setting is restored only while it has its default value, so neither a choice nor an unsent draft is overwritten. */
function getRestoredSettings(importedSettings: Partial<Settings>, localSettings: Settings): Partial<Settings> {
  const names = (Object.keys(importedSettings) as (keyof Settings)[]).filter(
    (name) => localSettings[name] === DEFAULT_SETTINGS[name] && importedSettings[name] !== localSettings[name],
  );
  return Object.fromEntries(names.map((name) => [name, importedSettings[name]]));
}

function countActiveReminders(candidates: readonly ImportCandidate[]): number {
  return candidates.flatMap(({ reminders }) => reminders).filter(isReminderActive).length;
}

/** Decides what importing `source` at `now` changes, and what it leaves out. */
export function planImport(source: ImportSource, localData: LocalData, options: ImportOptions, now: Date): ImportPlan {
  const newerCandidates = source.candidates.filter((candidate) => isNewerThanLocal(candidate, localData));
  const selectedCandidates = newerCandidates.filter(({ isArchived }) => options.includesArchived || !isArchived);
  const candidates = selectedCandidates.map((candidate) => restoreReminders(candidate, now));
  const settings = getRestoredSettings(source.settings, localData.settings);
  const updatedCount = candidates.filter(({ note }) => localData.findNote(note.id)).length;
  const reminderCount = countActiveReminders(candidates);

  const summary: ImportSummary = {
    sourceType: source.type,
    additionCounts: {
      newNotes: candidates.length - updatedCount,
      updatedNotes: updatedCount,
      continuations: candidates.filter(({ isContinuation }) => isContinuation).length,
      reminders: reminderCount,
      recordings: candidates.filter(({ audioEntry }) => audioEntry).length,
      settings: Object.keys(settings).length,
    },
    omissionCounts: {
      existingNotes: source.candidates.length - newerCandidates.length,
      archivedNotes: newerCandidates.length - selectedCandidates.length,
      trashedNotes: source.trashedCount,
      emptyNotes: source.emptyCount,
      attachments: candidates.reduce((sum, { omittedAttachmentCount = 0 }) => sum + omittedAttachmentCount, 0),
      missingRecordings: candidates.filter(({ isAudioMissing }) => isAudioMissing).length,
      pastReminders: countActiveReminders(selectedCandidates) - reminderCount,
    },
    unreadableFileNames: source.unreadableFileNames,
  };
  return { candidates, settings, summary };
}
