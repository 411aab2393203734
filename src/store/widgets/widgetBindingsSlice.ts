import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

import { UNDO_TIMEOUT_MS } from "@/domain/time/durations";
import { toTimestamp } from "@/domain/time/timestamp";
import type { WidgetBinding } from "@/domain/widget/widgetBinding";
import { documentsLoaded } from "@/store/actions";

type PendingUndo = Pick<WidgetBinding, "pendingUndoLineId" | "undoExpiresAt">;

const NO_PENDING_UNDO: PendingUndo = { pendingUndoLineId: null, undoExpiresAt: null };

function removeBinding(state: WidgetBinding[], widgetId: number): WidgetBinding[] {
  return state.filter((binding) => binding.widgetId !== widgetId);
}

function setPendingUndo(state: WidgetBinding[], widgetId: number, pendingUndo: PendingUndo): void {
  const binding = state.find((candidate) => candidate.widgetId === widgetId);
  if (binding) Object.assign(binding, pendingUndo);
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
      const undoExpiresAt = toTimestamp(payload.timestampMs + UNDO_TIMEOUT_MS);
      setPendingUndo(state, payload.widgetId, { pendingUndoLineId: payload.lineId, undoExpiresAt });
    },
    widgetUndoCleared: (state, { payload: widgetId }: PayloadAction<number>) =>
      setPendingUndo(state, widgetId, NO_PENDING_UNDO),
  },
  extraReducers: (builder) => builder.addCase(documentsLoaded, (_state, { payload }) => payload.documents.widgetBindings.data),
});

export const { widgetBound, widgetRemoved, widgetUndoOffered, widgetUndoCleared } = widgetBindingsSlice.actions;
