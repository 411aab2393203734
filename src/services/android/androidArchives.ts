import { File } from "expo-file-system";
import { cancel, listContents, unzip, zip } from "react-native-zip-archive";

import type { ArchiveEntry } from "@/domain/backup/archiveEntries";
import type { ArchiveService } from "@/services/ArchiveService";

import { getDocumentUri } from "./documentsDirectory";

/** The library removes "file://" from a URI, but does not decode it. */
function getDecodedUri(path: string): string {
  return decodeURIComponent(getDocumentUri(path));
}

/** The library's own `signal` option rejects at once, while the native thread still writes files that the caller then deletes. */
async function runCancellable(signal: AbortSignal, runOperation: () => Promise<unknown>): Promise<void> {
  const cancelOperation = () => void cancel();
  signal.throwIfAborted();
  signal.addEventListener("abort", cancelOperation);
  try {
    await runOperation();
  } finally {
    signal.removeEventListener("abort", cancelOperation);
  }
}

/** The size limits are checked against declared sizes, which the library does not enforce. */
function assertDeclaredSize({ path, byteCount }: ArchiveEntry, outputDirectory: string): void {
  const { size } = new File(getDocumentUri(`${outputDirectory}/${path}`));
  if (size > byteCount) throw new Error(`Entry ${path} has ${size} bytes; expected byteCount ${byteCount}`);
}

export const androidArchives: ArchiveService = {
  async listEntries(archivePath) {
    const entries = await listContents(getDecodedUri(archivePath));
    // Some Windows tools separate with backslashes, which the library matches and extracts as slashes.
    return entries
      .filter(({ isDirectory }) => !isDirectory)
      .map(({ path, size, isEncrypted }) => ({ path: path.replaceAll("\\", "/"), byteCount: size, isEncrypted }));
  },

  async extractEntries(archivePath, entries, outputDirectory, signal) {
    const options = { entries: entries.map(({ path }) => path) };
    await runCancellable(signal, () => unzip(getDecodedUri(archivePath), getDecodedUri(outputDirectory), options));
    for (const entry of entries) assertDeclaredSize(entry, outputDirectory);
  },

  async createArchive(inputDirectory, archivePath, signal) {
    await runCancellable(signal, () => zip(getDecodedUri(inputDirectory), getDecodedUri(archivePath)));
  },
};
