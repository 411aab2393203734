import * as v from "valibot";

import { timestampSchema } from "@/domain/time/timestamp";

export const MAX_LINE_LENGTH = 500;
export const MAX_LINE_COUNT = 1_000;

export const checklistLineSchema = v.object({
  id: v.string(),
  noteId: v.string(),
  text: v.string(),
  done: v.boolean(),
  doneAt: v.nullable(timestampSchema),
  /** Sort key within the note. A done line keeps its value, so that it can reopen at the same index. */
  position: v.number(),
});
export type ChecklistLine = v.InferOutput<typeof checklistLineSchema>;

/** The part of a line that exists before it is stored. */
export type LineContent = Pick<ChecklistLine, "text" | "done">;
