import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

import { DOCUMENT_NAMES, type DocumentName } from "@/storage/documents";
import type { StorageFailure } from "@/storage/StorageError";
import { documentsLoaded, nativeEventApplied } from "@/store/actions";

interface StorageState {
  status: "loading" | "ready" | "failed";
  failure: StorageFailure | null;
  /** Documents loaded from their previous version, until the user dismisses the notice. */
  recoveredNames: DocumentName[];
  hasWriteError: boolean;
  lastAppliedEventIds: Record<DocumentName, string | null>;
}

const initialState: StorageState = {
  status: "loading",
  failure: null,
  recoveredNames: [],
  hasWriteError: false,
  lastAppliedEventIds: { lines: null, notes: null, reminders: null, widgetBindings: null, settings: null },
};

export const storageSlice = createSlice({
  name: "storage",
  initialState,
  reducers: {
    loadRestarted(state) {
      state.status = "loading";
    },
    loadFailed(state, { payload }: PayloadAction<StorageFailure>) {
      state.status = "failed";
      state.failure = payload;
    },
    writeFinished(state, { payload }: PayloadAction<{ isSaved: boolean }>) {
      state.hasWriteError = !payload.isSaved;
    },
    recoveryNoticeDismissed(state) {
      state.recoveredNames = [];
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(documentsLoaded, (state, { payload }) => {
        state.status = "ready";
        state.failure = null;
        state.recoveredNames = payload.recoveredNames;
        for (const name of DOCUMENT_NAMES) state.lastAppliedEventIds[name] = payload.documents[name].lastAppliedEventId;
      })
      .addCase(nativeEventApplied, (state, { payload }) => {
        for (const name of payload.documentNames) state.lastAppliedEventIds[name] = payload.eventId;
      }),
});

export const { loadRestarted, loadFailed, writeFinished, recoveryNoticeDismissed } = storageSlice.actions;
