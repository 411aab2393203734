import { MAX_BODY_LENGTH, MAX_TITLE_LENGTH } from "@/domain/notes/note";
import { splitAtWordBoundary, truncateText } from "@/domain/text/textLimits";

import { normalizeText } from "./normalizeText";
import { type ParsedList, parseList } from "./parseList";
import { type ParsedReminder, parseReminder } from "./parseReminder";
import type { ParseResult } from "./parseResult";

type ParsedNote = Omit<ParseResult, "isTruncated">;
type ReminderFields = Omit<ParsedNote, "title" | "body" | "lines" | "doneLineIndexes">;

const FULL_CONFIDENCE = 1;
const UNRESOLVED_REQUEST_CONFIDENCE = 0.3;

function getReminderFields(reminder: ParsedReminder | null): ReminderFields {
  const isUnresolved = reminder !== null && reminder.draft === null;
  return {
    ...(reminder?.draft ?? { fireAt: null, repeat: "none", weekdays: [], localTime: null, strength: "standard" }),
    confidence: isUnresolved ? UNRESOLVED_REQUEST_CONFIDENCE : FULL_CONFIDENCE,
    unparsedPhrase: reminder?.unparsedPhrase ?? null,
  };
}

function toChecklistNote({ title, lines, reminder }: ParsedList): ParsedNote {
  return {
    title,
    body: "",
    lines: lines.map((line) => line.text),
    doneLineIndexes: lines.flatMap((line, index) => (line.done ? index : [])),
    ...getReminderFields(reminder),
  };
}

function parseTextNote(text: string, now: Date): ParsedNote {
  const [firstRow = ""] = text.split("\n", 1);
  const reminder = parseReminder(firstRow.trimEnd(), now);
  const plainNote = { title: "", body: text, lines: [], doneLineIndexes: [], ...getReminderFields(reminder) };
  if (!reminder?.draft) return plainNote;

  const { head: title, tail: titleOverflow } = splitAtWordBoundary(reminder.remainingText, MAX_TITLE_LENGTH);
  return { ...plainNote, title, body: (titleOverflow + text.slice(firstRow.length)).trim() };
}

/** Parses typed or shared `text` into a note: a checklist or a text note, either with an optional reminder after `now`. */
export function parseCapture(text: string, now: Date): ParseResult {
  const normalizedText = normalizeText(text);
  const noteText = truncateText(normalizedText, MAX_BODY_LENGTH);
  const list = parseList(noteText, now);
  const note = list === null ? parseTextNote(noteText, now) : toChecklistNote(list);
  return { ...note, isTruncated: noteText.length < normalizedText.length };
}
