import { type UnzipFileInfo, unzipSync, zipSync } from "fflate";

import type { ArchiveEntry } from "@/domain/backup/archiveEntries";
import type { ArchiveService } from "@/services/ArchiveService";

import type { FakeFileStore } from "./FakeFileStore";

function getEntryPath(name: string): string {
  return name.replaceAll("\\", "/");
}

/** Real ZIP archives in memory. Unlike the Android library, fflate neither verifies checksums nor reports encryption. */
export class FakeArchiveService implements ArchiveService {
  constructor(private readonly files: FakeFileStore) {}

  async listEntries(archivePath: string): Promise<ArchiveEntry[]> {
    const entries: ArchiveEntry[] = [];
    function recordEntry({ name, originalSize }: UnzipFileInfo): false {
      entries.push({ path: getEntryPath(name), byteCount: originalSize, isEncrypted: false });
      return false;
    }
    unzipSync(this.files.readBytes(archivePath), { filter: recordEntry });
    return entries.filter(({ path }) => !path.endsWith("/"));
  }

  async extractEntries(archivePath: string, entries: readonly ArchiveEntry[], outputDirectory: string): Promise<void> {
    const entryPaths = new Set(entries.map(({ path }) => path));
    const contents = unzipSync(this.files.readBytes(archivePath), { filter: ({ name }) => entryPaths.has(getEntryPath(name)) });
    for (const [name, content] of Object.entries(contents))
      this.files.writeContent(`${outputDirectory}/${getEntryPath(name)}`, content);
  }

  async createArchive(inputDirectory: string, archivePath: string): Promise<void> {
    const contents = this.files
      .listFiles(inputDirectory)
      .map((path) => [path.slice(inputDirectory.length + 1), this.files.readBytes(path)] as const);
    this.files.writeContent(archivePath, zipSync(Object.fromEntries(contents)));
  }
}
