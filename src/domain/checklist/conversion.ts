import { getNonBlankRows } from "@/domain/text/rows";

import type { ChecklistLine } from "./checklistLine";
import { getLinesInDisplayOrder, renumberLines } from "./lineOrder";
import { createLines, type LineContext } from "./lineState";
import { parseListText } from "./parseListRow";

/** Joins the open lines, then the done lines, one per row. Blank lines are omitted. */
export function convertLinesToBody(lines: readonly ChecklistLine[]): string {
  return getLinesInDisplayOrder(lines)
    .map((line) => line.text)
    .filter((text) => text.trim() !== "")
    .join("\n");
}

/**
 * Splits `body` into lines. A row that equals one of `previousLines`, the lines from when the note was last a checklist,
 * becomes that line again and keeps its done state.
 */
export function convertBodyToLines(
  body: string,
  previousLines: readonly ChecklistLine[],
  context: LineContext,
): ChecklistLine[] {
  const unmatchedLines = getLinesInDisplayOrder(previousLines);
  const lines = getNonBlankRows(body).flatMap((row) => {
    const matchIndex = unmatchedLines.findIndex((line) => line.text.trim() === row);
    return matchIndex === -1 ? createLines(parseListText(row), context) : unmatchedLines.splice(matchIndex, 1);
  });
  return renumberLines(lines);
}
