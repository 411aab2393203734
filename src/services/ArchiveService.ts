import type { ArchiveEntry } from "@/domain/backup/archiveEntries";

/**
 * ZIP archives, with paths relative to the documents directory. No content enters JavaScript memory.
 * After `signal` aborts, a call settles only once it has stopped writing.
 */
export interface ArchiveService {
  /** Lists the files, without the directories. Rejects when `archivePath` is not a complete ZIP archive. */
  listEntries(archivePath: string): Promise<ArchiveEntry[]>;
  /** Writes each of `entries`, which must not be empty, to its `path` below `outputDirectory`. */
  extractEntries(
    archivePath: string,
    entries: readonly ArchiveEntry[],
    outputDirectory: string,
    signal: AbortSignal,
  ): Promise<void>;
  /** Entry paths are relative to `inputDirectory`. The parent directory of `archivePath` must exist. */
  createArchive(inputDirectory: string, archivePath: string, signal: AbortSignal): Promise<void>;
}
