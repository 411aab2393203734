import { parseCapture } from "@/domain/parser/parseCapture";
import type { ParseResult } from "@/domain/parser/parseResult";
import { joinRows, splitRows } from "@/domain/text/rows";
import { truncateText } from "@/domain/text/textLimits";

import { MAX_BODY_LENGTH, MAX_TITLE_LENGTH } from "./note";
import type { CaptureInput, NoteDraft } from "./noteDraft";

const MIN_RELIABLE_CONFIDENCE = 0.5;

interface CaptureWarning {
  type: "textTruncated" | "subjectTruncated" | "timeMissing" | "phraseUnparsed";
  /** Set for "phraseUnparsed". */
  phrase?: string;
}

interface CapturePreview {
  parsedDraft: NoteDraft;
  plainDraft: NoteDraft;
  warnings: CaptureWarning[];
}

function createParsedDraft(result: ParseResult): NoteDraft {
  const { title, body, lines, doneLineIndexes, fireAt, repeat, weekdays, localTime, strength } = result;
  const doneIndexes = new Set(doneLineIndexes);
  return {
    title,
    body,
    isChecklist: lines.length > 0,
    lines: lines.map((text, index) => ({ text, done: doneIndexes.has(index) })),
    reminder: fireAt === null ? null : { fireAt, repeat, weekdays, localTime, strength },
  };
}

/** Puts `subject` first in the title, shortened if needed, so that no word of `parsedTitle` is lost. */
function joinTitles(subject: string, parsedTitle: string): string {
  const suffix = parsedTitle === "" || parsedTitle === subject ? "" : `: ${parsedTitle}`;
  if (subject === "" || suffix.length >= MAX_TITLE_LENGTH) return parsedTitle;
  return truncateText(subject, MAX_TITLE_LENGTH - suffix.length) + suffix;
}

function getParseWarnings({ isTruncated, confidence, unparsedPhrase }: ParseResult): CaptureWarning[] {
  const warnings: CaptureWarning[] = isTruncated ? [{ type: "textTruncated" }] : [];
  if (confidence < MIN_RELIABLE_CONFIDENCE) {
    warnings.push(unparsedPhrase === null ? { type: "timeMissing" } : { type: "phraseUnparsed", phrase: unparsedPhrase });
  }
  return warnings;
}

export function createCapturePreview(input: CaptureInput, now: Date): CapturePreview {
  const result = parseCapture(input.text, now);
  const subject = joinRows(input.subject);
  const title = joinTitles(subject, result.title);
  const plainBody = truncateText(splitRows(input.text).join("\n").trim(), MAX_BODY_LENGTH);
  const warnings = getParseWarnings(result);
  if (!title.startsWith(subject)) warnings.push({ type: "subjectTruncated" });
  return {
    parsedDraft: { ...createParsedDraft(result), title },
    plainDraft: { title: joinTitles(subject, ""), body: plainBody, isChecklist: false, lines: [], reminder: null },
    warnings,
  };
}
