import type { ChecklistLine } from "@/domain/checklist/checklistLine";
import { getDoneLines } from "@/domain/checklist/lineOrder";
import type { Note } from "@/domain/notes/note";
import { getStartOfDay } from "@/domain/time/localTime";
import type { Timestamp } from "@/domain/time/timestamp";

import { getLatestDueDayStart } from "./occurrences";
import type { Reminder } from "./reminder";

/** Returns the lines that Done marks: the reminder's line, or every line of a checklist for a note reminder. */
export function getTargetLines(reminder: Reminder, note: Note, lines: readonly ChecklistLine[]): readonly ChecklistLine[] {
  if (!note.isChecklist) return [];
  return reminder.lineId === null ? lines : lines.filter((line) => line.id === reminder.lineId);
}

/** Returns when the last of `targetLines` was marked done, or null unless all are done. */
export function getTargetDoneAt(targetLines: readonly ChecklistLine[]): Timestamp | null {
  if (targetLines.some((line) => !line.done)) return null;
  return getDoneLines(targetLines).at(-1)?.doneAt ?? null;
}

/** Returns the entries of `targetLines` that were marked done before the latest day on which the repeat is due. */
export function getLinesToReopen(reminder: Reminder, targetLines: readonly ChecklistLine[], now: Date): ChecklistLine[] {
  const dueDayStart = getLatestDueDayStart(reminder, now);
  if (dueDayStart === null || dueDayStart < getStartOfDay(new Date(reminder.fireAt))) return [];
  return targetLines.filter((line) => line.doneAt !== null && new Date(line.doneAt) < dueDayStart);
}

/**
 * Returns the `doneAt` for a Done at `completedAt`. A repeat's occurrence from an earlier date counts for that date, so that
 * the line reopens for today's occurrence.
 */
export function getCompletionTimestamp(reminder: Reminder, completedAt: Date): Timestamp {
  const isFromEarlierDate = reminder.repeat !== "none" && new Date(reminder.fireAt) < getStartOfDay(completedAt);
  return isFromEarlierDate ? reminder.fireAt : completedAt.toISOString();
}
