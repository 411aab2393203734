import type { FileStore } from "@/services/FileStore";

import { DOCUMENT_DEFINITIONS, DOCUMENT_NAMES, type DocumentName } from "./documents";

// A document can be recovered while the app is closed. An empty marker file keeps the notice until the user dismisses it.

function getMarkerPath(name: DocumentName): string {
  return `${DOCUMENT_DEFINITIONS[name].fileName}.recovered`;
}

export function hasRecoveryMarker(files: FileStore, name: DocumentName): Promise<boolean> {
  return files.hasFile(getMarkerPath(name));
}

/** Leaves a marker for each of `recoveredNames` and for no other document. */
export async function writeRecoveryMarkers(files: FileStore, recoveredNames: readonly DocumentName[]): Promise<void> {
  for (const name of DOCUMENT_NAMES) {
    if (recoveredNames.includes(name)) await files.writeText(getMarkerPath(name), "");
    else await files.deletePath(getMarkerPath(name));
  }
}
