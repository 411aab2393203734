import { getPartPath, MANIFEST_FILE_NAME, serializeManifest, splitIntoParts } from "@/domain/backup/backupFormat";
import { isReminderActive } from "@/domain/reminders/reminder";
import type { AppThunk } from "@/store/types";

import { selectNoteBundles } from "./backupSelectors";
import { isDiskFullError, runInStagingDirectory } from "./stagingFiles";
import { reportProgress, type Task } from "./task";

export type BackupCounts = Record<"notes" | "reminders" | "recordings" | "missingRecordings", number>;

export type BackupResult =
  | { status: "finished"; fileName: string; counts: BackupCounts }
  | { status: "failed"; reason: "diskFull" | "writeFailed" }
  | { status: "cancelled" };

/** Returns "stickler-YYYY-MM-DD-HHmm.zip" in local time. */
function createFileName(now: Date): string {
  const fields = [now.getMonth() + 1, now.getDate(), now.getHours(), now.getMinutes()];
  const [month, day, hour, minute] = fields.map((value) => String(value).padStart(2, "0"));
  return `stickler-${now.getFullYear()}-${month}-${day}-${hour}${minute}.zip`;
}

/** Writes the entries of a backup of the current state to `outputDirectory`. */
function writeBackupEntries(outputDirectory: string, task: Task): AppThunk<Promise<BackupCounts>> {
  return async (_dispatch, getState, { services: { files, clock } }) => {
    const state = getState();
    const bundles = selectNoteBundles(state);
    const parts = splitIntoParts(bundles);
    const audioPaths = bundles.flatMap(({ note }) => note.audioPath ?? []);
    const fileCount = parts.length + audioPaths.length;
    let recordingCount = 0;

    for (const [index, part] of parts.entries()) {
      await reportProgress(task, { stage: "collecting", fraction: index / fileCount });
      await files.writeText(`${outputDirectory}/${getPartPath(index)}`, JSON.stringify(part));
    }
    for (const [index, audioPath] of audioPaths.entries()) {
      await reportProgress(task, { stage: "collecting", fraction: (parts.length + index) / fileCount });
      if (!(await files.hasFile(audioPath))) continue;
      await files.copyFile(audioPath, `${outputDirectory}/${audioPath}`);
      recordingCount += 1;
    }
    const manifest = serializeManifest(parts.length, state.settings, clock.getNow().toISOString());
    await files.writeText(`${outputDirectory}/${MANIFEST_FILE_NAME}`, manifest);

    return {
      notes: bundles.length,
      reminders: state.reminders.filter(isReminderActive).length,
      recordings: recordingCount,
      missingRecordings: audioPaths.length - recordingCount,
    };
  };
}

/** Asks for a directory and saves a backup there. The archive is complete before anything is written to it. Never rejects. */
export function createBackup(task: Task): AppThunk<Promise<BackupResult>> {
  return async (dispatch, _getState, { services }) => {
    try {
      const pickedDirectory = await services.fileDialogs.pickDirectory();
      if (!pickedDirectory) return { status: "cancelled" };
      return await runInStagingDirectory(services, async (stagingDirectory) => {
        const fileName = createFileName(services.clock.getNow());
        const entryDirectory = `${stagingDirectory}/entries`;
        const archivePath = `${stagingDirectory}/${fileName}`;
        const counts = await dispatch(writeBackupEntries(entryDirectory, task));
        await reportProgress(task, { stage: "compressing" });
        await services.archives.createArchive(entryDirectory, archivePath, task.signal);
        await reportProgress(task, { stage: "exporting" });
        await pickedDirectory.saveArchive(archivePath, fileName, task.signal);
        return { status: "finished", fileName, counts };
      });
    } catch (error) {
      if (task.signal.aborted) return { status: "cancelled" };
      console.warn("Creating a backup failed", error);
      return { status: "failed", reason: isDiskFullError(error) ? "diskFull" : "writeFailed" };
    }
  };
}
