import type { ChecklistLine } from "@/domain/checklist/checklistLine";
import type { Reminder } from "@/domain/reminders/reminder";

import type { Note } from "./note";

/** Whole notes: each entry of `lines` and `reminders` belongs to one of `notes`. */
export interface NoteRecords {
  notes: Note[];
  lines: ChecklistLine[];
  reminders: Reminder[];
}
