import type { ReminderDraft } from "@/domain/reminders/reminder";

import { extractTitle } from "./extractTitle";
import { findRequest, type ReminderRequest, WAKE_WORD } from "./findRequest";
import { findTimePhrases } from "./findTimePhrases";
import { groupTimePhrases, type PhraseGroup } from "./groupTimePhrases";
import { collapseSpaces } from "./normalizeText";
import type { TimeFields } from "./phrases/timePhrase";
import { resolveSchedule } from "./resolveSchedule";
import { selectScheduleGroups } from "./selectScheduleGroups";
import { getEnclosingSpan, getSourceText, type Sentence, tokenizeSentence } from "./sentence";

export interface ParsedReminder {
  /** Null when the request has no time, or one that a reminder cannot hold. */
  draft: ReminderDraft | null;
  /** The row without the words that `draft` represents; the whole row when `draft` is null. */
  remainingText: string;
  unparsedPhrase: string | null;
}

/** A longer row is shared prose, in which request wording is not addressed to the app. */
const MAX_REQUEST_ROW_LENGTH = 500;

function findRequestInRow(row: string): { sentence: Sentence; request: ReminderRequest } | null {
  if (row.length > MAX_REQUEST_ROW_LENGTH) return null;
  const sentence = tokenizeSentence(collapseSpaces(row));
  const request = findRequest(sentence);
  return request && { sentence, request };
}

function getUnparsedPhrase(sentence: Sentence, groups: PhraseGroup[], fields: TimeFields): string | null {
  const unsupportedGroup = groups.find((group) => group.fields.isUnsupported);
  // After its default hour, "today" lacks only a time.
  const lacksTime = !unsupportedGroup && fields.relativeDate === "today" && !fields.clockTime && !fields.leadTime;
  return lacksTime ? null : getSourceText(sentence, unsupportedGroup ?? getEnclosingSpan(groups));
}

/** Parses the reminder that `row` requests, or returns null if it requests none. */
export function parseReminder(row: string, now: Date): ParsedReminder | null {
  const match = findRequestInRow(row);
  if (match === null) return null;

  const { sentence, request } = match;
  const phrases = findTimePhrases(sentence, request);
  const groups = selectScheduleGroups(sentence, groupTimePhrases(sentence, phrases, request), request);
  if (groups.length === 0) return { draft: null, remainingText: row, unparsedPhrase: null };

  const { strength } = request;
  const fields: TimeFields = Object.assign({}, ...groups.map((group) => group.fields));
  const isMorningImplied = WAKE_WORD.test(sentence.text) || sentence.text.includes("morning");
  const schedule = resolveSchedule(fields, { strength, isMorningImplied }, now);
  if (schedule === null)
    return { draft: null, remainingText: row, unparsedPhrase: getUnparsedPhrase(sentence, groups, fields) };

  const timeSpans = groups.filter((group) => !group.isAttributive);
  return { draft: { ...schedule, strength }, remainingText: extractTitle(sentence, request, timeSpans), unparsedPhrase: null };
}

/** Splits `row` where its request starts. `requestText` is empty if it has none. */
export function splitAtRequest(row: string): { leadingText: string; requestText: string } {
  const match = findRequestInRow(row);
  if (match === null) return { leadingText: row, requestText: "" };
  const { sentence, request } = match;
  return {
    leadingText: getSourceText(sentence, { start: 0, end: request.start }),
    requestText: getSourceText(sentence, { start: request.start, end: sentence.text.length }),
  };
}
