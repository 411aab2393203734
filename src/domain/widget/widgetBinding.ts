import * as v from "valibot";

import { timestampSchema } from "@/domain/time/timestamp";

export const widgetBindingSchema = v.object({
  widgetId: v.number(),
  noteId: v.string(),
  pendingUndoLineId: v.nullable(v.string()),
  undoExpiresAt: v.nullable(timestampSchema),
});
export type WidgetBinding = v.InferOutput<typeof widgetBindingSchema>;
