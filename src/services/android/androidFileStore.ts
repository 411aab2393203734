// The legacy `moveAsync` is one atomic rename. `File.move` of the current API deletes the target first.
import {
  copyAsync,
  deleteAsync,
  getInfoAsync,
  moveAsync,
  readAsStringAsync,
  writeAsStringAsync,
} from "expo-file-system/legacy";

import type { FileStore } from "@/services/FileStore";
import { filesModule } from "~/modules/stickler/src/FilesModule";

import { createParentDirectories, getDocumentUri } from "./documentsDirectory";

export const androidFileStore: FileStore = {
  async hasFile(path) {
    const { exists, isDirectory } = await getInfoAsync(getDocumentUri(path));
    return exists && !isDirectory;
  },

  async readText(path) {
    const uri = getDocumentUri(path);
    const { exists } = await getInfoAsync(uri);
    return exists ? readAsStringAsync(uri) : null;
  },

  async writeText(path, text) {
    const uri = getDocumentUri(path);
    await createParentDirectories(path);
    await writeAsStringAsync(uri, text);
    await filesModule.syncFile(uri);
  },

  async moveFile(sourcePath, targetPath) {
    await createParentDirectories(targetPath);
    await moveAsync({ from: getDocumentUri(sourcePath), to: getDocumentUri(targetPath) });
  },

  async copyFile(sourcePath, targetPath) {
    await createParentDirectories(targetPath);
    await copyAsync({ from: getDocumentUri(sourcePath), to: getDocumentUri(targetPath) });
  },

  async deletePath(path) {
    await deleteAsync(getDocumentUri(path), { idempotent: true });
  },
};
