import type { Timestamp } from "@/domain/time/timestamp";

import type { ChecklistLine, LineContent } from "./checklistLine";

/** What is needed to turn `LineContent` into stored lines. */
export interface LineContext {
  noteId: string;
  timestamp: Timestamp;
  createId: () => string;
}

export function createLines(contents: readonly LineContent[], { noteId, timestamp, createId }: LineContext): ChecklistLine[] {
  return contents.map(({ text, done }, position) => ({
    id: createId(),
    noteId,
    text,
    done,
    doneAt: done ? timestamp : null,
    position,
  }));
}

/** A line that is already done keeps its `doneAt`. */
export function markLineDone(line: ChecklistLine, doneAt: Timestamp): ChecklistLine {
  return line.done ? line : { ...line, done: true, doneAt };
}

/** Returns `line` reopened with the `position` that it had before it was done. */
export function reopenLineAtPosition(line: ChecklistLine): ChecklistLine {
  return line.done ? { ...line, done: false, doneAt: null } : line;
}

/** Returns `line` reopened, with a `position` after every open entry of `lines`. */
export function reopenLineAtEnd(line: ChecklistLine, lines: readonly ChecklistLine[]): ChecklistLine {
  if (!line.done) return line;
  const openPositions = lines.filter(({ done }) => !done).map(({ position }) => position);
  return { ...reopenLineAtPosition(line), position: Math.max(-1, ...openPositions) + 1 };
}
