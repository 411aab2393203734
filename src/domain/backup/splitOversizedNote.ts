import { type ChecklistLine, MAX_LINE_COUNT, MAX_LINE_LENGTH } from "@/domain/checklist/checklistLine";
import { getLinesInDisplayOrder, renumberLines } from "@/domain/checklist/lineOrder";
import { MAX_BODY_LENGTH, MAX_TITLE_LENGTH } from "@/domain/notes/note";
import { splitAtWordBoundary, splitIntoChunks, truncateText } from "@/domain/text/textLimits";
import { toTimestamp } from "@/domain/time/timestamp";

import type { ImportCandidate, NoteBundle } from "./importSource";
import { splitIntoBatches } from "./splitIntoBatches";

interface NoteContent {
  body: string;
  lines: ChecklistLine[];
}

export function isWithinNoteLimits({ note, lines }: Pick<NoteBundle, "note" | "lines">): boolean {
  return (
    note.title.length <= MAX_TITLE_LENGTH &&
    note.body.length <= MAX_BODY_LENGTH &&
    lines.length <= MAX_LINE_COUNT &&
    lines.every(({ text }) => text.length <= MAX_LINE_LENGTH)
  );
}

/** The first chunk keeps the line's id, and with it the line's reminder. */
function splitLine(line: ChecklistLine): ChecklistLine[] {
  return splitIntoChunks(line.text, MAX_LINE_LENGTH).map((text, index) => ({ ...line, id: getPartId(line.id, index), text }));
}

/** Ids are derived and not random, so that a second import finds the same parts. */
function getPartId(id: string, partIndex: number): string {
  return partIndex === 0 ? id : `${id}-part${partIndex + 1}`;
}

function getPartTitle(title: string, partIndex: number): string {
  if (partIndex === 0) return title;
  const suffix = ` (${partIndex + 1})`;
  return (truncateText(title, MAX_TITLE_LENGTH - suffix.length) + suffix).trim();
}

/** Returns `titleOverflow` followed by the note's visible content, in pieces that each fit into one note. */
function splitContent({ note, lines }: NoteBundle, titleOverflow: string): NoteContent[] {
  if (!note.isChecklist) {
    const text = [titleOverflow, note.body].filter((paragraph) => paragraph !== "").join("\n");
    return splitIntoChunks(text, MAX_BODY_LENGTH).map((body) => ({ body, lines: [] }));
  }
  const titleLine = { id: `${note.id}-title`, noteId: note.id, text: titleOverflow, done: false, doneAt: null, position: 0 };
  const shortLines = [titleLine, ...getLinesInDisplayOrder(lines)].flatMap(splitLine);
  return splitIntoBatches(shortLines, MAX_LINE_COUNT).map((batch) => ({ body: "", lines: renumberLines(batch) }));
}

/** Returns `candidate` as one or more notes that are within the note limits and together hold all of its text. */
export function splitOversizedNote(candidate: ImportCandidate): ImportCandidate[] {
  if (isWithinNoteLimits(candidate)) return [candidate];
  const { note, reminders, isArchived } = candidate;
  const { head: title, tail: titleOverflow } = splitAtWordBoundary(note.title, MAX_TITLE_LENGTH);
  const [firstContent = { body: "", lines: [] }, ...furtherContents] = splitContent(candidate, titleOverflow);

  return [firstContent, ...furtherContents].map(({ body, lines }, partIndex) => {
    const isFirst = partIndex === 0;
    const noteId = getPartId(note.id, partIndex);
    const lineIds = new Set(lines.map(({ id }) => id));
    const partReminders = reminders.filter(({ lineId }) => (lineId === null ? isFirst : lineIds.has(lineId)));
    return {
      ...(isFirst ? candidate : { isArchived, isContinuation: true }),
      note: {
        ...note,
        id: noteId,
        title: getPartTitle(title, partIndex),
        body,
        // The Board is newest first, so each part is one millisecond older than the preceding one.
        createdAt: toTimestamp(Math.max(0, Date.parse(note.createdAt) - partIndex)),
      },
      lines: lines.map((line) => ({ ...line, noteId })),
      reminders: partReminders.map((reminder) => ({ ...reminder, noteId })),
    };
  });
}
