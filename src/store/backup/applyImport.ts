import type { ArchiveEntry } from "@/domain/backup/archiveEntries";
import type { ImportCandidate, ImportSource } from "@/domain/backup/importSource";
import { type ImportOptions, type ImportSummary, type LocalData, planImport } from "@/domain/backup/planImport";
import { createAudioPath, getAudioExtension } from "@/domain/notes/note";
import type { DeviceServices } from "@/services/DeviceServices";
import { selectNote } from "@/store/notes/noteSelectors";
import type { AppThunk } from "@/store/types";

import { selectLocalData } from "./backupSelectors";
import { commitImport } from "./commitImport";
import type { ArchiveReader } from "./openArchive";
import { deleteUnusedPaths } from "./stagingFiles";
import { reportProgress, type Task } from "./task";

export interface ImportContext {
  archive: ArchiveReader;
  stagingDirectory: string;
  task: Task;
}

/**
 * Extracts each candidate's audio to a new `audioPath` below `stagingDirectory`, and returns those paths by note id.
 * A new path cannot overwrite local audio, or be erased together with a deleted note.
 */
async function stageAudio(
  candidates: readonly ImportCandidate[],
  { archive, stagingDirectory }: ImportContext,
  { files, createId }: DeviceServices,
): Promise<Map<string, string>> {
  const noteIdsByEntry = new Map<ArchiveEntry, Set<string>>();
  for (const { note, audioEntry } of candidates) {
    if (audioEntry) noteIdsByEntry.set(audioEntry, (noteIdsByEntry.get(audioEntry) ?? new Set<string>()).add(note.id));
  }
  const audioPathsByNoteId = new Map<string, string>();
  await archive.visitEntries([...noteIdsByEntry.keys()], "extractingAudio", async (entry, extractedPath) => {
    for (const noteId of noteIdsByEntry.get(entry) ?? []) {
      const audioPath = createAudioPath(createId(), getAudioExtension(entry.path));
      await files.copyFile(extractedPath, `${stagingDirectory}/${audioPath}`);
      audioPathsByNoteId.set(noteId, audioPath);
    }
  });
  return audioPathsByNoteId;
}

/** Imports `source`. When it rejects, the state and the audio directory are as they were before. */
export function applyImport(
  source: ImportSource,
  options: ImportOptions,
  context: ImportContext,
): AppThunk<Promise<ImportSummary>> {
  return async (dispatch, getState, { services }) => {
    const { files, clock } = services;
    const initialData = selectLocalData(getState());
    const { candidates } = planImport(source, initialData, options, clock.getNow());
    const audioPathsByNoteId = await stageAudio(candidates, context, services);
    await reportProgress(context.task, { stage: "committing" });
    try {
      for (const audioPath of audioPathsByNoteId.values())
        await files.moveFile(`${context.stagingDirectory}/${audioPath}`, audioPath);
      // A widget or an alarm can change a note meanwhile. A note deleted meanwhile still counts, since its audio is not staged.
      const currentData: LocalData = {
        findNote: (noteId) => selectNote(getState(), noteId) ?? initialData.findNote(noteId),
        settings: getState().settings,
      };
      const plan = planImport(source, currentData, options, clock.getNow());
      await dispatch(commitImport(plan, audioPathsByNoteId));
      return plan.summary;
    } finally {
      const notesById = getState().notes.byId;
      const unusedPaths = [...audioPathsByNoteId].flatMap(([noteId, path]) =>
        notesById.get(noteId)?.audioPath === path ? [] : path,
      );
      await deleteUnusedPaths(files, unusedPaths);
    }
  };
}
