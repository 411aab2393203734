import { type LineContent, MAX_LINE_COUNT } from "@/domain/checklist/checklistLine";
import { parseListRow, splitLongLine } from "@/domain/checklist/parseListRow";
import { MAX_TITLE_LENGTH } from "@/domain/notes/note";
import { splitAtWordBoundary } from "@/domain/text/textLimits";

import { findList, type ListSource } from "./findList";
import { type ParsedReminder, parseReminder, splitAtRequest } from "./parseReminder";
import { splitInlineItems } from "./splitInlineItems";

export interface ParsedList {
  title: string;
  lines: LineContent[];
  reminder: ParsedReminder | null;
}

interface ListWithReminder extends ListSource {
  reminder: ParsedReminder | null;
}

/** Attaches the request to the last item: "eggs, and remind me", "eggs - remind me". */
const REQUEST_CONNECTOR = /(?: ?[,;.]| [-–—])?(?: and)?(?: then)?$/i;
const HAS_ITEM_SEPARATOR = /[,;]/;

function extractHeadingReminder({ heading, itemRows }: ListSource, now: Date): ListWithReminder | null {
  const reminder = parseReminder(heading, now);
  return reminder && { heading: reminder.remainingText, itemRows, reminder };
}

/** Words before the request are items, so that "Sunday roast" does not set the day. */
function extractItemRowReminder(list: ListSource, rowIndex: number, now: Date): ListWithReminder | null {
  const row = list.itemRows[rowIndex];
  if (row === undefined || parseListRow(row).hasMarker) return null;
  const { leadingText, requestText } = splitAtRequest(row);
  const reminder = parseReminder(requestText, now);
  if (!reminder?.draft) return reminder && { ...list, reminder };

  const itemText = leadingText.replace(REQUEST_CONNECTOR, "");
  const hasItems = itemText !== "" || list.itemRows.length > 1;
  const isRemainderHeading = list.heading === "" && hasItems && !HAS_ITEM_SEPARATOR.test(requestText);
  const replacementRows = isRemainderHeading ? [itemText] : [itemText, reminder.remainingText];
  return {
    heading: isRemainderHeading ? reminder.remainingText : list.heading,
    itemRows: [...list.itemRows.slice(0, rowIndex), ...replacementRows, ...list.itemRows.slice(rowIndex + 1)],
    reminder,
  };
}

function extractReminder(list: ListSource, now: Date): ListWithReminder {
  const lastRowIndex = list.itemRows.length - 1;
  return (
    extractHeadingReminder(list, now) ??
    extractItemRowReminder(list, lastRowIndex, now) ??
    (lastRowIndex > 0 ? extractItemRowReminder(list, 0, now) : null) ?? { ...list, reminder: null }
  );
}

/** Parses `text` as a checklist. Returns null if it is not a list, has no items, or exceeds `MAX_LINE_COUNT`. */
export function parseList(text: string, now: Date): ParsedList | null {
  const list = findList(text);
  if (list === null) return null;

  const isOneLineList = list.itemRows.length === 1 && !list.itemRows.some((row) => parseListRow(row).hasMarker);
  const { heading, itemRows, reminder } = extractReminder(list, now);
  const items = isOneLineList ? itemRows.flatMap(splitInlineItems) : itemRows.filter(Boolean);
  if (items.length === 0 || items.length > MAX_LINE_COUNT) return null;

  const { head: title, tail: titleOverflow } = splitAtWordBoundary(heading, MAX_TITLE_LENGTH);
  const lines = [{ text: titleOverflow, done: false }, ...items.map(parseListRow)].flatMap(splitLongLine);
  return lines.length === 0 || lines.length > MAX_LINE_COUNT ? null : { title, lines, reminder };
}
