import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

import { UNDO_TIMEOUT_MS } from "@/domain/time/durations";
import { toTimestamp } from "@/domain/time/timestamp";
import type { WidgetBinding } from "@/domain/widget/widgetBinding";
import { documentsLoaded, linesReopened } from "@/store/actions";

const NO_PENDING_UNDO = { pendingUndoLineId: null, undoExpiresAt: null };

function removeBinding(state: WidgetBinding[], widgetId: number): WidgetBinding[] {
  return state.filter((binding) => binding.widgetId !== widgetId);
}

export const widgetBindingsSlice = createSlice({
  name: "widgetBindings",
  initialState: [] as WidgetBinding[],
  reducers: {
    widgetBound: (state, { payload }: PayloadAction<{ widgetId: number; noteId: string }>) => [
      ...removeBinding(state, payload.widgetId),
      { ...payload, ...NO_PENDING_UNDO },
    ],
    widgetRemoved: (state, { payload: widgetId }: PayloadAction<number>) => removeBinding(state, widgetId),
    widgetUndoOffered(state, { payload }: PayloadAction<{ widgetId: number; lineId: string; timestampMs: number }>) {
      const binding = state.find(({ widgetId }) => widgetId === payload.widgetId);
      if (!binding) return;
      binding.pendingUndoLineId = payload.lineId;
      binding.undoExpiresAt = toTimestamp(payload.timestampMs + UNDO_TIMEOUT_MS);
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(documentsLoaded, (_state, { payload }) => payload.documents.widgetBindings.data)
      .addCase(linesReopened, (state, { payload: { lineIds } }) => {
        for (const binding of state) {
          if (lineIds.some((lineId) => lineId === binding.pendingUndoLineId)) Object.assign(binding, NO_PENDING_UNDO);
        }
      }),
});

export const { widgetBound, widgetRemoved, widgetUndoOffered } = widgetBindingsSlice.actions;
