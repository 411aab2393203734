import type { ChecklistLine, LineContent } from "@/domain/checklist/checklistLine";
import { containsAnyTerm, getMatchExcerpt } from "@/domain/search/highlightMatches";
import { truncateText } from "@/domain/text/textLimits";

import type { Note } from "./note";
import { getContentRows } from "./noteText";

const MAX_CARD_ROW_COUNT = 3;
/** More than a card can show, and far less than a body can hold, which would be slow to lay out. */
const MAX_CARD_ROW_LENGTH = 200;

/** Returns the rows that match `searchTerms`, or the first rows that are not done when none matches. */
export function getCardRows(note: Note, lines: readonly ChecklistLine[], searchTerms: readonly string[]): LineContent[] {
  const rows = getContentRows(note, lines);
  const matchingRows = searchTerms.length > 0 ? rows.filter(({ text }) => containsAnyTerm(text, searchTerms)) : [];
  const hasMatch = matchingRows.length > 0;
  return (hasMatch ? matchingRows : rows.filter(({ done }) => !done)).slice(0, MAX_CARD_ROW_COUNT).map(({ text, done }) => ({
    text: truncateText(hasMatch ? getMatchExcerpt(text, searchTerms) : text, MAX_CARD_ROW_LENGTH),
    done,
  }));
}
