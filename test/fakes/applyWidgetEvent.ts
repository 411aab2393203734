import type { NativeEvent } from "@/domain/events/nativeEvent";
import { UNDO_TIMEOUT_MS } from "@/domain/time/durations";
import type { ChecklistSnapshot, WidgetRow } from "@/domain/widget/widgetSnapshot";

/** Mirrors `applyEvent` in the Kotlin package `domain.widget`; test/scenarios/widget-rows.json checks both. */
export function applyWidgetEvent(snapshot: ChecklistSnapshot, event: NativeEvent): ChecklistSnapshot {
  if (!("lineId" in event) || event.noteId !== snapshot.noteId) return snapshot;
  const row = [...snapshot.rows, snapshot.pendingUndo?.row].find((candidate) => candidate?.lineId === event.lineId);
  if (!row) return snapshot;

  if (event.type === "widgetUndoRequested") return reopenRow(snapshot, row, row.position);
  if (!event.done) return reopenRow(snapshot, row, getNextOpenPosition(snapshot));
  if (row.done) return snapshot;

  const doneRow = { ...row, done: true };
  const isOwnEvent = event.widgetId === snapshot.widgetId;
  return {
    ...snapshot,
    rows: [...snapshot.rows.filter((candidate) => candidate !== row), doneRow],
    openCount: snapshot.openCount - 1,
    doneCount: snapshot.doneCount + 1,
    pendingUndo: isOwnEvent ? { row: doneRow, expiresAtMs: event.timestampMs + UNDO_TIMEOUT_MS } : snapshot.pendingUndo,
  };
}

function getNextOpenPosition(snapshot: ChecklistSnapshot): number {
  return Math.max(-1, ...snapshot.rows.filter((row) => !row.done).map((row) => row.position)) + 1;
}

function reopenRow(snapshot: ChecklistSnapshot, row: WidgetRow, position: number): ChecklistSnapshot {
  if (!row.done) return snapshot;
  const openRows = [{ ...row, done: false, position }, ...snapshot.rows.filter((candidate) => !candidate.done)];
  const doneRows = snapshot.rows.filter((candidate) => candidate.done && candidate !== row);
  return {
    ...snapshot,
    rows: [...openRows.sort((first, second) => first.position - second.position), ...doneRows],
    openCount: snapshot.openCount + 1,
    doneCount: snapshot.doneCount - 1,
    pendingUndo: snapshot.pendingUndo?.row.lineId === row.lineId ? null : snapshot.pendingUndo,
  };
}
