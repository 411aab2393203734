import type { ReminderRequest } from "./findRequest";
import type { TimeFields, TimePhrase } from "./phrases/timePhrase";
import { getEnclosingSpan, getTextBetween, isPrecededBy, type Sentence, type Span } from "./sentence";
import { DETERMINERS, NO_NOUN_AHEAD } from "./vocabulary";

/** Adjacent phrases, which describe the same moment: "on Friday, at 5 in the evening". */
export interface PhraseGroup extends Span {
  fields: TimeFields;
  isBesideRequest: boolean;
  /** True when the group is also a part of the title: "my 3 pm meeting", "tomorrow's exam". */
  isAttributive: boolean;
}

const PHRASE_SEPARATOR = /^ (?:(?:[-,.(]|and|or|of|then|again|also|until|through|starting) ){0,3}$/;
const REQUEST_SEPARATOR = /^ (?:(?:[-,:.]|please|again|for|at|on|sometime|starting) ){0,2}$/;
const NOUN_AHEAD = new RegExp(`^(?!${NO_NOUN_AHEAD})`);
const SERIES_START = /\b(?:starting|beginning) /;
export const SERIES_END_WORDS = ["until", "through"];
const EXCLUDING_WORDS = ["last", "since", "not", "instead of", "rather than"];
/** The title is incomplete without a time that follows one of these. */
const GOVERNING_WORDS = ["is", "are", "about", "of", "from", "before", "after", "until"];

function splitIntoRuns(text: string, phrases: TimePhrase[]): TimePhrase[][] {
  const runs: TimePhrase[][] = [];
  let previousEnd = 0;
  for (const phrase of phrases) {
    const currentRun = runs.at(-1);
    if (currentRun && PHRASE_SEPARATOR.test(text.slice(previousEnd, phrase.start))) currentRun.push(phrase);
    else runs.push([phrase]);
    previousEnd = phrase.end;
  }
  return runs;
}

function isBesideRequest(text: string, span: Span, request: ReminderRequest): boolean {
  const isInsideRequest = span.start >= request.start && span.end <= request.end;
  return isInsideRequest || REQUEST_SEPARATOR.test(getTextBetween(text, span, request));
}

function filterByScope(text: string, run: TimePhrase[], request: ReminderRequest): TimePhrase[] {
  const span = getEnclosingSpan(run);
  if (isPrecededBy(text, span, EXCLUDING_WORDS)) return [];
  if (isBesideRequest(text, span, request)) return run;
  const hasDefiniteTime = run.some((phrase) => phrase.scope === "anywhere");
  return run.filter(({ scope, start }) => {
    // The title of an alarm is a label, in which "for 6" is rarely a quantity.
    if (scope === "besideRequest") return request.strength === "alarm" && (hasDefiniteTime || text.startsWith("for ", start));
    return hasDefiniteTime;
  });
}

/** Two values for one field ("at 8 am and 8 pm") or an end date ("daily until Friday") set `isUnsupported`. */
function mergeFields(text: string, run: TimePhrase[]): TimeFields {
  const mergedFields: TimeFields = Object.assign({}, ...run.map((phrase) => phrase.fields));
  const mergedJson = JSON.stringify(mergedFields);
  const hasConflict = run.some(({ fields }) => JSON.stringify({ ...mergedFields, ...fields }) !== mergedJson);
  const hasEndDate = run.slice(1).some((phrase) => isPrecededBy(text, phrase, SERIES_END_WORDS));
  return hasConflict || hasEndDate ? { ...mergedFields, isUnsupported: true } : mergedFields;
}

function isAttachedToTitle(text: string, span: Span): boolean {
  const precedesNoun = NOUN_AHEAD.test(text.slice(span.end));
  return isPrecededBy(text, span, GOVERNING_WORDS) || (precedesNoun && isPrecededBy(text, span, DETERMINERS));
}

function createGroup(text: string, run: TimePhrase[], request: ReminderRequest): PhraseGroup {
  const span = getEnclosingSpan(run);
  const groupText = text.slice(span.start, span.end);
  const isBeside = isBesideRequest(text, span, request);
  return {
    ...span,
    fields: { ...mergeFields(text, run), ...(SERIES_START.test(groupText) && { isSeriesStart: true }) },
    isBesideRequest: isBeside,
    isAttributive: groupText.endsWith("'s") || (!isBeside && isAttachedToTitle(text, span)),
  };
}

/** Discards the entries of `phrases` that are not times in their context, and groups the rest by adjacency. */
export function groupTimePhrases({ text }: Sentence, phrases: TimePhrase[], request: ReminderRequest): PhraseGroup[] {
  const phrasesInScope = splitIntoRuns(text, phrases).flatMap((run) => filterByScope(text, run, request));
  return splitIntoRuns(text, phrasesInScope).map((run) => createGroup(text, run, request));
}
