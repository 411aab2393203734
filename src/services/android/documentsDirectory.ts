import { documentDirectory, makeDirectoryAsync } from "expo-file-system/legacy";

/** Returns the percent-encoded file URI of `path`, which is relative to the documents directory. */
export function getDocumentUri(path: string): string {
  return `${documentDirectory}${path.split("/").map(encodeURIComponent).join("/")}`;
}

export async function createParentDirectories(path: string): Promise<void> {
  const separatorIndex = path.lastIndexOf("/");
  if (separatorIndex === -1) return;
  await makeDirectoryAsync(getDocumentUri(path.slice(0, separatorIndex)), { intermediates: true });
}
