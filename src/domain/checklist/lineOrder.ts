import { compareTimestamps } from "@/domain/time/timestamp";

import type { ChecklistLine } from "./checklistLine";

export interface LineCounts {
  openCount: number;
  doneCount: number;
}

function sortByPosition(lines: readonly ChecklistLine[]): ChecklistLine[] {
  return [...lines].sort((first, second) => first.position - second.position);
}

/** Sets each line's `position` to its index. Lines that already have it keep their identity. */
export function renumberLines(lines: readonly ChecklistLine[]): ChecklistLine[] {
  return lines.map((line, position) => (line.position === position ? line : { ...line, position }));
}

export function getOpenLines(lines: readonly ChecklistLine[]): ChecklistLine[] {
  return sortByPosition(lines.filter((line) => !line.done));
}

/** Returns the done lines by `doneAt`, latest last. */
export function getDoneLines(lines: readonly ChecklistLine[]): ChecklistLine[] {
  return lines
    .filter((line) => line.done)
    .sort((first, second) => compareTimestamps(first.doneAt ?? "", second.doneAt ?? "") || first.position - second.position);
}

export function getLinesInDisplayOrder(lines: readonly ChecklistLine[]): ChecklistLine[] {
  return [...getOpenLines(lines), ...getDoneLines(lines)];
}

export function countLines(lines: readonly ChecklistLine[]): LineCounts {
  const doneCount = lines.filter((line) => line.done).length;
  return { openCount: lines.length - doneCount, doneCount };
}

/** A location between lines, given by id so that it survives other changes. An unknown `lineId` means the end. */
export type LineAnchor = { side: "before" | "after"; lineId: string } | { side: "end" };

function getAnchorIndex(sortedLines: readonly ChecklistLine[], anchor: LineAnchor): number {
  const index = anchor.side === "end" ? -1 : sortedLines.findIndex((line) => line.id === anchor.lineId);
  if (index === -1) return sortedLines.length;
  return anchor.side === "after" ? index + 1 : index;
}

export function insertLines(
  lines: readonly ChecklistLine[],
  insertedLines: readonly ChecklistLine[],
  anchor: LineAnchor,
): ChecklistLine[] {
  const sortedLines = sortByPosition(lines);
  sortedLines.splice(getAnchorIndex(sortedLines, anchor), 0, ...insertedLines);
  return renumberLines(sortedLines);
}

export function moveLine(lines: readonly ChecklistLine[], lineId: string, anchor: LineAnchor): ChecklistLine[] {
  const otherLines = lines.filter((line) => line.id !== lineId);
  const movedLines = lines.filter((line) => line.id === lineId);
  return insertLines(otherLines, movedLines, anchor);
}
