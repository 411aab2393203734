import { assertEntrySizes, MAX_AUDIO_SIZE_MB } from "@/domain/backup/archiveEntries";
import { ImportError, type ImportFailure } from "@/domain/backup/ImportError";
import { hasAdditions, type ImportOptions, type ImportSummary, planImport } from "@/domain/backup/planImport";
import { requestNotificationsOnce } from "@/store/permissions/permissionThunks";
import type { AppThunk } from "@/store/types";

import { applyImport, type ImportContext } from "./applyImport";
import { selectLocalData } from "./backupSelectors";
import { openArchive } from "./openArchive";
import { readBackup } from "./readBackup";
import { readKeepExport } from "./readKeepExport";
import { isDiskFullError, runInStagingDirectory } from "./stagingFiles";
import type { Task } from "./task";

/** What the import would do for each value of `includesArchived`. */
export interface ImportPreview {
  withArchived: ImportSummary;
  withoutArchived: ImportSummary;
}

/** Resolves to null when the user declines the import. */
export type ConfirmImport = (preview: ImportPreview) => Promise<ImportOptions | null>;

export type ImportResult =
  { status: "finished"; summary: ImportSummary } | { status: "failed"; failure: ImportFailure } | { status: "cancelled" };

function importArchive(context: ImportContext, confirmImport: ConfirmImport): AppThunk<Promise<ImportResult>> {
  return async (dispatch, getState, { services }) => {
    const { archive, task } = context;
    const source = (await readBackup(archive)) ?? (await readKeepExport(archive, getState().settings.defaultColour));
    if (!source) throw new ImportError({ reason: "unknownContent" });
    const audioEntries = source.candidates.flatMap(({ audioEntry }) => audioEntry ?? []);
    assertEntrySizes(audioEntries, MAX_AUDIO_SIZE_MB);
    task.signal.throwIfAborted();

    const getSummary = (includesArchived: boolean) =>
      planImport(source, selectLocalData(getState()), { includesArchived }, services.clock.getNow()).summary;
    const preview = { withArchived: getSummary(true), withoutArchived: getSummary(false) };
    if (!hasAdditions(preview.withArchived)) return { status: "finished", summary: preview.withArchived };

    const options = await confirmImport(preview);
    if (!options) return { status: "cancelled" };
    const summary = await dispatch(applyImport(source, options, context));
    if (summary.additionCounts.reminders > 0) void dispatch(requestNotificationsOnce());
    return { status: "finished", summary };
  };
}

/** Asks for a Stickler backup or a Google Keep export, and imports it once `confirmImport` agrees. Never rejects. */
export function importFile(task: Task, confirmImport: ConfirmImport): AppThunk<Promise<ImportResult>> {
  return async (dispatch, _getState, { services }) => {
    try {
      const pickedFile = await services.fileDialogs.pickFile();
      if (!pickedFile) return { status: "cancelled" };
      return await runInStagingDirectory(services, async (stagingDirectory) => {
        const archive = await openArchive(pickedFile, stagingDirectory, services, task);
        return dispatch(importArchive({ archive, stagingDirectory, task }, confirmImport));
      });
    } catch (error) {
      if (task.signal.aborted) return { status: "cancelled" };
      if (error instanceof ImportError) return { status: "failed", failure: error.failure };
      console.warn("Importing a file failed", error);
      return { status: "failed", failure: { reason: isDiskFullError(error) ? "diskFull" : "unreadableFile" } };
    }
  };
}
