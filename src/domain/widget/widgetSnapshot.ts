import type { NoteColour } from "@/domain/notes/note";

export const MAX_WIDGET_ROW_COUNT = 200;

export interface WidgetRow {
  lineId: string;
  text: string;
  done: boolean;
  position: number;
}

interface NoteSnapshot {
  widgetId: number;
  noteId: string;
  /** Can be empty. */
  title: string;
  colour: NoteColour;
}

interface TextSnapshot extends NoteSnapshot {
  kind: "text";
  body: string;
}

export interface ChecklistSnapshot extends NoteSnapshot {
  kind: "checklist";
  /** Open rows by `position`, then done rows by `doneAt`; at most `MAX_WIDGET_ROW_COUNT`. */
  rows: WidgetRow[];
  /** Both counts cover the whole note, including lines beyond `rows`. */
  openCount: number;
  doneCount: number;
  /** Can be expired: the widget compares `expiresAtMs` with the time at which it draws. */
  pendingUndo: { row: WidgetRow; expiresAtMs: number } | null;
}

interface RemovedSnapshot {
  kind: "removed";
  widgetId: number;
}

/** What one widget draws. A widget with no snapshot is unbound. */
export type WidgetSnapshot = TextSnapshot | ChecklistSnapshot | RemovedSnapshot;
