import type { FileDialogs, PickedDirectory, PickedFile } from "@/services/FileDialogs";

import type { FakeFileStore } from "./FakeFileStore";

export class FakeFileDialogs implements FileDialogs {
  /** The content of the file that the user picks. Null cancels the file picker. */
  pickedContent: Uint8Array | null = null;
  cancelsDirectoryPicker = false;
  /** The files in the directory that the user picks, by name. */
  readonly savedFiles = new Map<string, Uint8Array>();

  constructor(private readonly files: FakeFileStore) {}

  async pickFile(): Promise<PickedFile | null> {
    const content = this.pickedContent;
    return content && { copyTo: async (targetPath) => this.files.writeContent(targetPath, content) };
  }

  async pickDirectory(): Promise<PickedDirectory | null> {
    if (this.cancelsDirectoryPicker) return null;
    return {
      saveArchive: async (sourcePath, fileName) => void this.savedFiles.set(fileName, this.files.readBytes(sourcePath)),
    };
  }
}
