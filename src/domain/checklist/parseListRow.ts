import { getNonBlankRows } from "@/domain/text/rows";
import { splitIntoChunks } from "@/domain/text/textLimits";

import { type LineContent, MAX_LINE_LENGTH } from "./checklistLine";

const BULLET_MARKER = /^(?:[-*•–]|\d{1,3}[.)])\s+/;
const CHECKBOX_MARKER = /^\[([ xX]?)\]\s+/;

export interface ListRow extends LineContent {
  hasMarker: boolean;
}

/** Strips a leading bullet or number and a checkbox from `row`. "[x]" sets `done`. */
export function parseListRow(row: string): ListRow {
  const trimmedRow = row.trim();
  const textAfterBullet = trimmedRow.replace(BULLET_MARKER, "");
  const checkboxMatch = CHECKBOX_MARKER.exec(textAfterBullet);
  const text = textAfterBullet.slice(checkboxMatch?.[0].length);
  return { text, done: checkboxMatch?.[1]?.toLowerCase() === "x", hasMarker: text !== trimmedRow };
}

/** Splits `text` over `MAX_LINE_LENGTH` into several lines with the same `done` value. */
export function splitLongLine({ text, done }: LineContent): LineContent[] {
  return splitIntoChunks(text, MAX_LINE_LENGTH).map((chunk) => ({ text: chunk, done }));
}

/** Converts multi-row `text` to checklist lines: no blank rows, no markers, none over `MAX_LINE_LENGTH`. */
export function parseListText(text: string): LineContent[] {
  return getNonBlankRows(text).map(parseListRow).flatMap(splitLongLine);
}
