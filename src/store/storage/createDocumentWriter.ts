import type { FileStore } from "@/services/FileStore";
import { DOCUMENT_NAMES, type DocumentData, type DocumentName } from "@/storage/documents";
import { writeRecoveryMarkers } from "@/storage/recoveryMarkers";
import { writeDocument } from "@/storage/writeDocument";
import { createSerialRunner } from "@/store/createSerialRunner";
import type { RootState, StoreAccess } from "@/store/types";

import { writeFinished } from "./storageSlice";

const DATA_SELECTORS: { [Name in DocumentName]: (state: RootState) => DocumentData[Name] } = {
  lines: (state) => state.lines.values.flat(),
  notes: (state) => [...state.notes.byId.values],
  reminders: (state) => state.reminders,
  widgetBindings: (state) => state.widgetBindings,
  settings: (state) => state.settings,
};

/** Returns the only writer of the JSON documents. */
export function createDocumentWriter({ dispatch, getState }: StoreAccess, files: FileStore) {
  /** The slice that each document was last loaded into or written from. */
  const savedSlices = new Map<DocumentName, unknown>();
  let hasWrittenMarkers = false;

  function markLoadedStateSaved(): void {
    const state = getState();
    for (const name of DOCUMENT_NAMES) {
      if (!state.storage.recoveredNames.includes(name)) savedSlices.set(name, state[name]);
    }
  }

  async function updateRecoveryMarkers({ storage: { recoveredNames } }: RootState): Promise<void> {
    const needsMarkers = recoveredNames.length > 0;
    if (needsMarkers !== hasWrittenMarkers) await writeRecoveryMarkers(files, recoveredNames);
    hasWrittenMarkers = needsMarkers;
  }

  async function writeChangedDocuments(state: RootState): Promise<boolean> {
    try {
      await updateRecoveryMarkers(state);
      for (const name of DOCUMENT_NAMES) {
        if (savedSlices.get(name) === state[name]) continue;
        const lastAppliedEventId = state.storage.lastAppliedEventIds[name];
        await writeDocument(files, name, { lastAppliedEventId, data: DATA_SELECTORS[name](state) });
        savedSlices.set(name, state[name]);
      }
      return true;
    } catch (error) {
      console.warn("Writing the documents failed", error);
      return false;
    }
  }

  /** Resolves to false when a write failed. */
  const saveDocuments = createSerialRunner(async () => {
    const isSaved = await writeChangedDocuments(getState());
    dispatch(writeFinished({ isSaved }));
    return isSaved;
  });

  return { markLoadedStateSaved, saveDocuments };
}
