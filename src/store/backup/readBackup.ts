import { type ArchiveEntry, getDirectoryPrefix, getFileName } from "@/domain/backup/archiveEntries";
import { getPartPath, MANIFEST_FILE_NAME, parseManifest, parsePart } from "@/domain/backup/backupFormat";
import { ImportError } from "@/domain/backup/ImportError";
import type { ImportCandidate, ImportSource, NoteBundle } from "@/domain/backup/importSource";
import { splitOversizedNote } from "@/domain/backup/splitOversizedNote";

import type { ArchiveReader } from "./openArchive";

/** `path` is relative to the manifest's directory. */
type EntryFinder = (path: string) => ArchiveEntry | undefined;

function getPartEntries(partCount: number, findEntry: EntryFinder): ArchiveEntry[] {
  const partEntries: ArchiveEntry[] = [];
  for (let partIndex = 0; partIndex < partCount; partIndex += 1) {
    const entry = findEntry(getPartPath(partIndex));
    if (!entry) throw new ImportError({ reason: "damagedEntry", entryPath: getPartPath(partIndex) });
    partEntries.push(entry);
  }
  return partEntries;
}

function createCandidate(bundle: NoteBundle, findEntry: EntryFinder): ImportCandidate {
  if (bundle.note.audioPath === null) return bundle;
  const audioEntry = findEntry(bundle.note.audioPath);
  return { ...bundle, note: { ...bundle.note, audioPath: null }, audioEntry, isAudioMissing: !audioEntry };
}

/** Reads the Stickler backup in any directory of the archive. Resolves to null when there is none. */
export async function readBackup(archive: ArchiveReader): Promise<ImportSource | null> {
  const manifestEntries = archive.entries.filter(({ path }) => getFileName(path) === MANIFEST_FILE_NAME);
  if (manifestEntries.length > 1) throw new ImportError({ reason: "multipleBackups" });
  const [manifest] = await archive.parseJsonEntries(manifestEntries, "opening", (json, entryPath) => ({
    ...parseManifest(json),
    directoryPrefix: getDirectoryPrefix(entryPath),
  }));
  if (!manifest) return null;

  const entriesByPath = new Map(archive.entries.map((entry) => [entry.path, entry]));
  const findEntry: EntryFinder = (path) => entriesByPath.get(manifest.directoryPrefix + path);
  const noteIds = new Set<string>();

  function parseCandidates(json: string, entryPath: string): ImportCandidate[] {
    const candidates = parsePart(json, entryPath).flatMap((bundle) => splitOversizedNote(createCandidate(bundle, findEntry)));
    for (const { note } of candidates) {
      if (noteIds.has(note.id)) throw new ImportError({ reason: "damagedEntry", entryPath });
      noteIds.add(note.id);
    }
    return candidates;
  }

  const parts = await archive.parseJsonEntries(getPartEntries(manifest.partCount, findEntry), "reading", parseCandidates);
  return {
    type: "backup",
    candidates: parts.flat(),
    settings: manifest.settings,
    trashedCount: 0,
    emptyCount: 0,
    unreadableFileNames: [],
  };
}
