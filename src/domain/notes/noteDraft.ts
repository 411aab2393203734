import type { LineContent } from "@/domain/checklist/checklistLine";
import type { ReminderDraft } from "@/domain/reminders/reminder";

/** Typed or shared text. Only a share has a `subject`. */
export interface CaptureInput {
  text: string;
  subject: string;
}

/** A note before it is saved. */
export interface NoteDraft {
  title: string;
  body: string;
  isChecklist: boolean;
  lines: LineContent[];
  reminder: ReminderDraft | null;
}

/** Returns the draft's lines, trimmed and without those that the user left blank. */
export function getFilledLines({ lines }: NoteDraft): LineContent[] {
  return lines.map(({ text, done }) => ({ text: text.trim(), done })).filter(({ text }) => text !== "");
}
