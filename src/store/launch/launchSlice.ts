import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

import type { CaptureInput } from "@/domain/notes/noteDraft";

export interface PendingShare extends CaptureInput {
  id: string;
}

/** Route input that is passed in memory, because any app can put values into a deep link. */
export const launchSlice = createSlice({
  name: "launch",
  initialState: { pendingShares: [] as PendingShare[], isRecordingRequested: false },
  reducers: {
    shareReceived(state, { payload }: PayloadAction<PendingShare>) {
      state.pendingShares.push(payload);
    },
    shareClosed(state, { payload: shareId }: PayloadAction<string>) {
      state.pendingShares = state.pendingShares.filter((share) => share.id !== shareId);
    },
    recordingRequested(state) {
      state.isRecordingRequested = true;
    },
    recordingRequestConsumed(state) {
      state.isRecordingRequested = false;
    },
  },
});

export const { shareReceived, shareClosed, recordingRequested, recordingRequestConsumed } = launchSlice.actions;
