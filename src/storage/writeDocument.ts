import type { FileStore } from "@/services/FileStore";

import { serializeDocument } from "./documentFormat";
import { createEmptyDocument, type DocumentName, getDocumentPaths, type StoredDocument } from "./documents";

/** Replaces a document so that a complete version exists after a crash at any step, and keeps the replaced version. */
export async function writeDocument<Name extends DocumentName>(
  files: FileStore,
  name: Name,
  document: StoredDocument<Name>,
): Promise<void> {
  const { targetPath, temporaryPath, previousPath } = getDocumentPaths(name);
  await files.writeText(temporaryPath, serializeDocument(document));
  if (await files.hasFile(targetPath)) {
    await files.moveFile(targetPath, previousPath);
  } else if (!(await files.hasFile(previousPath))) {
    // The version before the first write is the empty document. Storing it makes the first write recoverable too.
    const initialPath = `${previousPath}.tmp`;
    await files.writeText(initialPath, serializeDocument(createEmptyDocument(name)));
    await files.moveFile(initialPath, previousPath);
  }
  await files.moveFile(temporaryPath, targetPath);
}
