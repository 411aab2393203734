import { MAX_LINE_COUNT } from "@/domain/checklist/checklistLine";
import { parseListRow } from "@/domain/checklist/parseListRow";
import { getNonBlankRows } from "@/domain/text/rows";

import { collapseSpaces } from "./normalizeText";

/** The text of a list, before its items are split. */
export interface ListSource {
  heading: string;
  itemRows: string[];
}

const MIN_BULLETED_ROW_COUNT = 2;
/** A heading row and a request row do not become lines. */
const MAX_ROW_COUNT = MAX_LINE_COUNT + 2;
/** Longer text before a colon is prose. */
const MAX_PREFIX_LENGTH = 500;

/** Removing these in one pass avoids splitting thousands of empty rows. */
const BLANK_ROWS = /\n\s+/g;
/** Excludes the colon of "5:30". */
const PREFIX_COLON = /(?<!\d)[:：]/;
const TRAILING_COLON = / ?[:：]$/;
const LIST_KEYWORD = /(?:^| )(?:check[ -]?list|list|to[ -]?dos?)$/i;
const SENTENCE_BOUNDARY = /[a-z]{4}[.!?] /i;

function findPrefixedList([firstRow = "", ...otherRows]: string[]): ListSource | null {
  const colonIndex = firstRow.slice(0, MAX_PREFIX_LENGTH).search(PREFIX_COLON);
  if (colonIndex === -1) return null;
  const prefix = firstRow.slice(0, colonIndex).trim();
  const keywordIndex = prefix.search(LIST_KEYWORD);
  if (keywordIndex === -1 || SENTENCE_BOUNDARY.test(prefix)) return null;
  const firstItemRow = firstRow.slice(colonIndex + 1).trim();
  return {
    heading: keywordIndex === 0 ? "" : prefix,
    itemRows: firstItemRow === "" ? otherRows : [firstItemRow, ...otherRows],
  };
}

function findBulletedList(rows: string[]): ListSource | null {
  const [firstRow = "", ...otherRows] = rows;
  const hasHeading = !parseListRow(firstRow).hasMarker;
  const itemRows = hasHeading ? otherRows : rows;
  const bulletedRowCount = itemRows.filter((row) => parseListRow(row).hasMarker).length;
  // An article with a few bullets among its paragraphs is not a list.
  if (bulletedRowCount < Math.max(MIN_BULLETED_ROW_COUNT, itemRows.length / 2)) return null;
  return { heading: hasHeading ? firstRow.replace(TRAILING_COLON, "") : "", itemRows };
}

/** Returns the list that `text` states with a prefix ("shopping list:") or with bullets, or null. */
export function findList(text: string): ListSource | null {
  const rows = getNonBlankRows(collapseSpaces(text.replace(BLANK_ROWS, "\n")));
  if (rows.length > MAX_ROW_COUNT) return null;
  return findPrefixedList(rows) ?? findBulletedList(rows);
}
