import { foldText } from "@/domain/text/foldText";
import { splitRows } from "@/domain/text/rows";

import { type ChecklistLine, type LineContent, MAX_LINE_LENGTH } from "./checklistLine";
import { getDoneLines } from "./lineOrder";
import { parseListText } from "./parseListRow";

const MAX_SUGGESTION_COUNT = 3;

/** True when `inputText` has a line break or is too long for one line. */
export function needsSplitting(inputText: string): boolean {
  return inputText.length > MAX_LINE_LENGTH || splitRows(inputText).length > 1;
}

/** True when `inputText` is `previousText` with one line break inserted. */
export function isEnterPress(previousText: string, inputText: string): boolean {
  const rows = splitRows(inputText);
  return rows.length === 2 && rows.join("") === previousText;
}

/**
 * Returns the lines that replace an open line whose input changed from `previousText` to `inputText`.
 * Enter keeps both halves as typed, even a blank one. Pasted text loses its blank rows and list markers.
 */
export function splitLineInput(previousText: string, inputText: string): LineContent[] {
  if (!isEnterPress(previousText, inputText)) return parseListText(inputText);
  return splitRows(inputText).map((row) => ({ text: row.trim(), done: false }));
}

/** Returns the done lines that start with `typedText`, ignoring case and accents. */
export function suggestDoneLines(lines: readonly ChecklistLine[], typedText: string): ChecklistLine[] {
  const prefix = foldText(typedText.trim());
  if (prefix === "") return [];
  return getDoneLines(lines)
    .filter((line) => foldText(line.text).startsWith(prefix))
    .slice(0, MAX_SUGGESTION_COUNT);
}
