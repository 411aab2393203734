import { type ArchiveEntry, exceedsSize, getDirectoryPrefix } from "@/domain/backup/archiveEntries";
import { createKeepSource, type KeepFile } from "@/domain/backup/createKeepSource";
import type { ImportSource } from "@/domain/backup/importSource";
import { parseKeepNote } from "@/domain/backup/parseKeepNote";
import type { NoteColour } from "@/domain/notes/note";

import type { ArchiveReader } from "./openArchive";

const SAMPLE_COUNT_PER_DIRECTORY = 10;
const MAX_SAMPLE_SIZE_MB = 1;

function parseKeepFile(json: string, path: string): KeepFile {
  return { path, keepNote: parseKeepNote(json) };
}

function selectSamples(jsonEntries: readonly ArchiveEntry[]): ArchiveEntry[] {
  const samplesByDirectory = new Map<string, ArchiveEntry[]>();
  for (const entry of jsonEntries) {
    if (exceedsSize(entry, MAX_SAMPLE_SIZE_MB)) continue;
    const directoryPrefix = getDirectoryPrefix(entry.path);
    const samples = samplesByDirectory.get(directoryPrefix) ?? [];
    if (samples.length < SAMPLE_COUNT_PER_DIRECTORY) samplesByDirectory.set(directoryPrefix, [...samples, entry]);
  }
  return [...samplesByDirectory.values()].flat();
}

/**
 * Reads the Keep notes of a Google Takeout archive. Resolves to null when there are none.
 * The Keep directory has a translated name, so it is found by sampling each directory's JSON files. That leaves the
 * bulk of other products' files, such as one JSON file per photo, unextracted.
 */
export async function readKeepExport(archive: ArchiveReader, defaultColour: NoteColour): Promise<ImportSource | null> {
  const jsonEntries = archive.entries.filter(({ path }) => path.toLowerCase().endsWith(".json"));
  const samples = await archive.parseJsonEntries(selectSamples(jsonEntries), "opening", parseKeepFile);
  const keepDirectories = new Set(samples.filter(({ keepNote }) => keepNote).map(({ path }) => getDirectoryPrefix(path)));
  if (keepDirectories.size === 0) return null;

  const noteEntries = jsonEntries.filter(({ path }) => keepDirectories.has(getDirectoryPrefix(path)));
  const keepFiles = await archive.parseJsonEntries(noteEntries, "reading", parseKeepFile);
  return createKeepSource(keepFiles, archive.entries, defaultColour);
}
