import type { ChecklistLine, LineContent } from "@/domain/checklist/checklistLine";
import { getLinesInDisplayOrder } from "@/domain/checklist/lineOrder";
import { getNonBlankRows } from "@/domain/text/rows";
import { truncateText } from "@/domain/text/textLimits";

import { MAX_TITLE_LENGTH, type Note } from "./note";

/** Returns the rows that the user sees below the title. The stored `lines` of a text note are hidden. */
export function getContentRows(note: Note, lines: readonly ChecklistLine[]): LineContent[] {
  return note.isChecklist ? getLinesInDisplayOrder(lines) : getNonBlankRows(note.body).map((text) => ({ text, done: false }));
}

/** Returns the title, or the start of the content when there is none. Empty for an empty note. */
export function getNoteSummary(note: Note, lines: readonly ChecklistLine[]): string {
  const title = note.title.trim();
  if (title !== "") return title;
  const rows = getContentRows(note, lines).map((row) => row.text);
  return truncateText(note.isChecklist ? rows.join(", ") : (rows[0] ?? ""), MAX_TITLE_LENGTH);
}
