import { Directory, File, FileMode } from "expo-file-system";

import type { FileDialogs } from "@/services/FileDialogs";

import { createParentDirectories, getDocumentUri } from "./documentsDirectory";

const COPY_CHUNK_BYTES = 1_024 * 1_024;

function isPickerCancellation(error: unknown): boolean {
  return error instanceof Error && "code" in error && error.code === "ERR_PICKER_CANCELLED";
}

/** `File.copy` cannot fill a document provider's existing file: it deletes the target first, which invalidates its URI. */
async function copyContent(sourceFile: File, targetFile: File, signal: AbortSignal): Promise<void> {
  const sourceHandle = sourceFile.open(FileMode.ReadOnly);
  try {
    const targetHandle = targetFile.open(FileMode.WriteOnly);
    try {
      let chunk = await sourceHandle.readBytes(COPY_CHUNK_BYTES);
      while (chunk.length > 0) {
        await targetHandle.writeBytes(chunk);
        chunk = await sourceHandle.readBytes(COPY_CHUNK_BYTES);
        signal.throwIfAborted();
      }
    } finally {
      targetHandle.close();
    }
  } finally {
    sourceHandle.close();
  }
}

async function saveArchive(directory: Directory, sourcePath: string, fileName: string, signal: AbortSignal): Promise<void> {
  // The document provider appends a number when `fileName` exists.
  const targetFile = directory.createFile(fileName, "application/zip");
  try {
    await copyContent(new File(getDocumentUri(sourcePath)), targetFile, signal);
  } catch (error) {
    targetFile.delete();
    throw error;
  }
}

export const androidFileDialogs: FileDialogs = {
  async pickFile() {
    // Providers give a ZIP file many MIME types, so none is filtered out and the content decides.
    const { result: file } = await File.pickFileAsync({ mimeTypes: ["*/*"] });
    if (!file) return null;
    return {
      async copyTo(targetPath) {
        await createParentDirectories(targetPath);
        await file.copy(new File(getDocumentUri(targetPath)));
      },
    };
  },

  async pickDirectory() {
    try {
      const directory = await Directory.pickDirectoryAsync();
      return { saveArchive: (sourcePath, fileName, signal) => saveArchive(directory, sourcePath, fileName, signal) };
    } catch (error) {
      if (isPickerCancellation(error)) return null;
      throw error;
    }
  },
};
