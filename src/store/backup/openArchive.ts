import { type ArchiveEntry, assertJsonSizes, sumByteCounts, validateEntries } from "@/domain/backup/archiveEntries";
import { ImportError } from "@/domain/backup/ImportError";
import { splitIntoBatches } from "@/domain/backup/splitIntoBatches";
import type { DeviceServices } from "@/services/DeviceServices";
import type { PickedFile } from "@/services/FileDialogs";

import { isDiskFullError } from "./stagingFiles";
import { reportProgress, type Task, type TaskProgress } from "./task";

/** Every extraction reads the archive's whole index, and cannot be cancelled while it matches the requested paths. */
const EXTRACTION_BATCH_SIZE = 500;
const PROGRESS_INTERVAL_BYTES = 50_000;

type Stage = TaskProgress["stage"];
type EntryVisitor = (entry: ArchiveEntry, extractedPath: string) => Promise<void>;

export interface ArchiveReader {
  entries: ArchiveEntry[];
  /** Extracts `entries` and visits each in order. The extracted file is deleted afterwards. */
  visitEntries(entries: readonly ArchiveEntry[], stage: Stage, visitEntry: EntryVisitor): Promise<void>;
  parseJsonEntries<Result>(
    entries: readonly ArchiveEntry[],
    stage: Stage,
    parseJson: (json: string, entryPath: string) => Result,
  ): Promise<Result[]>;
}

function rethrowArchiveError(cause: unknown): never {
  throw new ImportError({ reason: isDiskFullError(cause) ? "diskFull" : "invalidArchive" }, { cause });
}

/** Copies `pickedFile` into `stagingDirectory`, because the ZIP library needs a file path, and validates its index. */
export async function openArchive(
  pickedFile: PickedFile,
  stagingDirectory: string,
  { archives, files }: DeviceServices,
  task: Task,
): Promise<ArchiveReader> {
  const archivePath = `${stagingDirectory}/import.zip`;
  const outputDirectory = `${stagingDirectory}/extracted`;
  await reportProgress(task, { stage: "opening" });
  await pickedFile.copyTo(archivePath);
  task.signal.throwIfAborted();

  const reader: ArchiveReader = {
    entries: validateEntries(await archives.listEntries(archivePath).catch(rethrowArchiveError)),

    async visitEntries(entries, stage, visitEntry) {
      const totalByteCount = Math.max(1, sumByteCounts(entries));
      let visitedByteCount = 0;
      let reportedByteCount = 0;

      function reportVisitedBytes(): Promise<void> {
        reportedByteCount = visitedByteCount;
        return reportProgress(task, { stage, fraction: visitedByteCount / totalByteCount });
      }

      for (const batch of splitIntoBatches(entries, EXTRACTION_BATCH_SIZE)) {
        await reportVisitedBytes();
        await archives.extractEntries(archivePath, batch, outputDirectory, task.signal).catch(rethrowArchiveError);
        for (const entry of batch) {
          await visitEntry(entry, `${outputDirectory}/${entry.path}`);
          visitedByteCount += entry.byteCount;
          if (visitedByteCount - reportedByteCount >= PROGRESS_INTERVAL_BYTES) await reportVisitedBytes();
        }
        await files.deletePath(outputDirectory);
      }
    },

    async parseJsonEntries(entries, stage, parseJson) {
      assertJsonSizes(entries);
      const results: ReturnType<typeof parseJson>[] = [];
      await reader.visitEntries(entries, stage, async ({ path }, extractedPath) => {
        results.push(parseJson((await files.readText(extractedPath)) ?? "", path));
      });
      return results;
    },
  };
  return reader;
}
