import type { ChecklistLine } from "@/domain/checklist/checklistLine";
import { countLines, getLinesInDisplayOrder } from "@/domain/checklist/lineOrder";
import type { Note } from "@/domain/notes/note";

import type { WidgetBinding } from "./widgetBinding";
import { type ChecklistSnapshot, MAX_WIDGET_ROW_COUNT, type WidgetRow, type WidgetSnapshot } from "./widgetSnapshot";

function createRow({ id, text, done, position }: ChecklistLine): WidgetRow {
  return { lineId: id, text, done, position };
}

function getPendingUndo(binding: WidgetBinding, lines: readonly ChecklistLine[]): ChecklistSnapshot["pendingUndo"] {
  const line = lines.find(({ id }) => id === binding.pendingUndoLineId);
  if (!line?.done || binding.undoExpiresAt === null) return null;
  return { row: createRow(line), expiresAtMs: Date.parse(binding.undoExpiresAt) };
}

/** `note` is undefined when the bound note was deleted. */
export function buildWidgetSnapshot(
  binding: WidgetBinding,
  note: Note | undefined,
  lines: readonly ChecklistLine[],
): WidgetSnapshot {
  const { widgetId } = binding;
  if (!note) return { kind: "removed", widgetId };
  const header = { widgetId, noteId: note.id, title: note.title.trim(), colour: note.colour };
  if (!note.isChecklist) return { kind: "text", ...header, body: note.body };
  return {
    kind: "checklist",
    ...header,
    ...countLines(lines),
    rows: getLinesInDisplayOrder(lines).slice(0, MAX_WIDGET_ROW_COUNT).map(createRow),
    pendingUndo: getPendingUndo(binding, lines),
  };
}
