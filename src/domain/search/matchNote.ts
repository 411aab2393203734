import type { ChecklistLine } from "@/domain/checklist/checklistLine";
import type { Note } from "@/domain/notes/note";
import { foldText } from "@/domain/text/foldText";

/** Folded text by note or by line array. Both are immutable, so an entry is valid for as long as its key exists. */
const foldedTextCache = new WeakMap<object, string>();

function getFoldedText<Source extends object>(source: Source, getText: (source: Source) => string): string {
  let foldedText = foldedTextCache.get(source);
  if (foldedText === undefined) {
    foldedText = foldText(getText(source));
    foldedTextCache.set(source, foldedText);
  }
  return foldedText;
}

function joinTitleAndBody(note: Note): string {
  return `${note.title}\n${note.body}`;
}

function joinLineTexts(lines: readonly ChecklistLine[]): string {
  return lines.map((line) => line.text).join("\n");
}

/** Splits `query` into folded words. */
export function parseSearchTerms(query: string): string[] {
  return foldText(query)
    .split(/\s+/)
    .filter((term) => term !== "");
}

/** True when every entry of `terms` occurs in the note's title, body or lines. */
export function matchesAllTerms(note: Note, lines: readonly ChecklistLine[], terms: readonly string[]): boolean {
  const noteText = getFoldedText(note, joinTitleAndBody);
  const linesText = note.isChecklist ? getFoldedText(lines, joinLineTexts) : "";
  return terms.every((term) => noteText.includes(term) || linesText.includes(term));
}
