import type { FileStore } from "@/services/FileStore";

import { parseDocument } from "./documentFormat";
import {
  createEmptyDocument,
  type DocumentName,
  getDocumentPaths,
  type StoredDocument,
  type StoredDocuments,
} from "./documents";
import { hasRecoveryMarker } from "./recoveryMarkers";
import { StorageError } from "./StorageError";

interface DocumentVersion<Name extends DocumentName = DocumentName> {
  name: Name;
  document: StoredDocument<Name>;
  source: "targetPath" | "temporaryPath" | "previousPath" | "new";
}

export interface LoadResult {
  documents: StoredDocuments;
  /** Documents that lost a write of which the user has not been told. They can lack a target file until written again. */
  recoveredNames: DocumentName[];
}

/** Rethrows a file system error as a `StorageError` for `documentName`. */
async function wrapFileError<Result>(documentName: DocumentName, operation: Promise<Result>): Promise<Result> {
  try {
    return await operation;
  } catch (cause) {
    throw new StorageError({ reason: "unreadable", documentName }, { cause });
  }
}

async function readLatestValidVersion<Name extends DocumentName>(files: FileStore, name: Name): Promise<DocumentVersion<Name>> {
  const paths = getDocumentPaths(name);
  let wasEverWritten = false;
  for (const source of ["targetPath", "temporaryPath", "previousPath"] as const) {
    const text = await wrapFileError(name, files.readText(paths[source]));
    if (text === null) continue;
    const parsed = parseDocument(name, text);
    if (parsed.status === "valid") return { name, document: parsed.document, source };
    if (parsed.status === "newerVersion") throw new StorageError({ reason: "newerVersion", documentName: name });
    wasEverWritten ||= source !== "temporaryPath";
  }
  if (wasEverWritten) throw new StorageError({ reason: "damaged", documentName: name });
  return { name, document: createEmptyDocument(name), source: "new" };
}

async function quarantineFile(files: FileStore, path: string, now: Date): Promise<void> {
  if (await files.hasFile(path)) await files.moveFile(path, `${path}.damaged-${now.getTime()}`);
}

/** Leaves the files in a state from which the next write cannot destroy the only valid version. */
async function repairFiles(files: FileStore, { name, source }: DocumentVersion, now: Date): Promise<void> {
  if (source === "targetPath" || source === "new") return;
  const { targetPath, temporaryPath } = getDocumentPaths(name);
  await quarantineFile(files, targetPath, now);
  if (source === "temporaryPath") await files.moveFile(temporaryPath, targetPath);
}

async function getRecoveredNames(files: FileStore, versions: readonly DocumentVersion[]): Promise<DocumentName[]> {
  const markerFlags = await Promise.all(versions.map(({ name }) => wrapFileError(name, hasRecoveryMarker(files, name))));
  return versions.filter(({ source }, index) => source === "previousPath" || markerFlags[index]).map(({ name }) => name);
}

/** Loads all five documents. Throws a `StorageError`, before changing any file, if one has no usable version. */
export async function loadDocuments(files: FileStore, now: Date): Promise<LoadResult> {
  const versions = await Promise.all([
    readLatestValidVersion(files, "lines"),
    readLatestValidVersion(files, "notes"),
    readLatestValidVersion(files, "reminders"),
    readLatestValidVersion(files, "widgetBindings"),
    readLatestValidVersion(files, "settings"),
  ]);
  const recoveredNames = await getRecoveredNames(files, versions);
  for (const version of versions) await wrapFileError(version.name, repairFiles(files, version, now));
  const [lines, notes, reminders, widgetBindings, settings] = versions;
  return {
    documents: {
      lines: lines.document,
      notes: notes.document,
      reminders: reminders.document,
      widgetBindings: widgetBindings.document,
      settings: settings.document,
    },
    recoveredNames,
  };
}

/** Renames every version of a damaged document, so that the next load starts it empty. Deletes nothing. */
export async function quarantineDocument(files: FileStore, name: DocumentName, now: Date): Promise<void> {
  for (const path of Object.values(getDocumentPaths(name))) await wrapFileError(name, quarantineFile(files, path, now));
}
