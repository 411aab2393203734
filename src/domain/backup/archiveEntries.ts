import { ImportError } from "./ImportError";

const MEGABYTE = 1_000_000;
const MAX_ENTRY_COUNT = 100_000;
const MAX_TOTAL_JSON_SIZE_MB = 200;
const MAX_JSON_SIZE_MB = 10;
export const MAX_AUDIO_SIZE_MB = 100;

/** An absolute path, a drive letter, a ".." segment or a NUL character. */
const UNSAFE_PATH = /^\/|^[a-z]:\/|(^|\/)\.\.(\/|$)|\0/i;
/** The resource forks that macOS adds to an archive. They have the names of the real files. */
const MACOS_METADATA_PATH = /(^|\/)__MACOSX\//;

export interface ArchiveEntry {
  /** Separated by "/". */
  path: string;
  /** The uncompressed size that the archive declares. */
  byteCount: number;
  isEncrypted: boolean;
}

/** Returns `path` up to and including its last "/". Empty for a top-level entry. */
export function getDirectoryPrefix(path: string): string {
  return path.slice(0, path.lastIndexOf("/") + 1);
}

export function getFileName(path: string): string {
  return path.slice(getDirectoryPrefix(path).length);
}

export function sumByteCounts(entries: readonly ArchiveEntry[]): number {
  return entries.reduce((sum, { byteCount }) => sum + byteCount, 0);
}

export function exceedsSize({ byteCount }: ArchiveEntry, maxSizeMb: number): boolean {
  return byteCount > maxSizeMb * MEGABYTE;
}

export function assertEntrySizes(entries: readonly ArchiveEntry[], maxSizeMb: number): void {
  const oversizedEntry = entries.find((entry) => exceedsSize(entry, maxSizeMb));
  if (oversizedEntry) throw new ImportError({ reason: "entryTooLarge", entryPath: oversizedEntry.path, limit: maxSizeMb });
}

/** Throws unless each of `entries`, and all of them together, are small enough to be read into memory. */
export function assertJsonSizes(entries: readonly ArchiveEntry[]): void {
  assertEntrySizes(entries, MAX_JSON_SIZE_MB);
  if (sumByteCounts(entries) > MAX_TOTAL_JSON_SIZE_MB * MEGABYTE) {
    throw new ImportError({ reason: "tooMuchText", limit: MAX_TOTAL_JSON_SIZE_MB });
  }
}

/** Returns the entries that an importer may read. Throws an `ImportError` for an archive that must not be extracted. */
export function validateEntries(entries: readonly ArchiveEntry[]): ArchiveEntry[] {
  if (entries.length > MAX_ENTRY_COUNT) throw new ImportError({ reason: "tooManyEntries", limit: MAX_ENTRY_COUNT });
  const unsafeEntry = entries.find(({ path }) => UNSAFE_PATH.test(path));
  if (unsafeEntry) throw new ImportError({ reason: "unsafePath", entryPath: unsafeEntry.path });
  if (entries.some(({ isEncrypted }) => isEncrypted)) throw new ImportError({ reason: "encrypted" });
  return entries.filter(({ path }) => !MACOS_METADATA_PATH.test(path));
}
