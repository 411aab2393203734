import type { ReminderStrength } from "@/domain/reminders/reminder";

import { isOnlyMentioned } from "./isOnlyMentioned";
import { CLOSING_COURTESY_PATTERN, PURPOSE_PATTERN, REQUEST_KEYWORD, REQUEST_PATTERNS } from "./requestPatterns";
import { findMatches, getMatchSpan, maskSpans, type Sentence, type Span } from "./sentence";

export interface ReminderRequest extends Span {
  strength: ReminderStrength;
  /** The words that only ask for the reminder: in "set a gym alarm, please", all except "gym". */
  wordSpans: Span[];
}

export const WAKE_WORD = /\b(?:a?waken?|woken|(?:get|be)(?: me| us)? up)\b/;

/** Returns the spans of `match` before and after its `modifiers` group. */
function getSpansAroundModifiers(match: RegExpExecArray): Span[] {
  const { start, end } = getMatchSpan(match);
  const { modifiers = "", noun = "" } = match.groups ?? {};
  if (modifiers === "") return [{ start, end }];
  const nounSpan = { start: end - noun.length, end };
  const modifiersStart = nounSpan.start - modifiers.length;
  return modifiersStart === start ? [nounSpan] : [{ start, end: modifiersStart - 1 }, nounSpan];
}

/** Returns the first request for a new reminder in `sentence`, or null if it has none. */
export function findRequest({ text }: Sentence): ReminderRequest | null {
  if (!REQUEST_KEYWORD.test(text)) return null;
  const matches = REQUEST_PATTERNS.flatMap((pattern) => findMatches(text, pattern));
  const [match] = matches.sort((first, second) => first.index - second.index);
  if (match === undefined || isOnlyMentioned(text, getMatchSpan(match))) return null;

  const matchSpans = getSpansAroundModifiers(match);
  const otherText = maskSpans(text, matchSpans);
  const detachedPatterns = match.groups?.noun ? [PURPOSE_PATTERN, CLOSING_COURTESY_PATTERN] : [CLOSING_COURTESY_PATTERN];
  const wordSpans = [
    ...matchSpans,
    ...detachedPatterns.flatMap((pattern) => findMatches(otherText, pattern)).map(getMatchSpan),
  ];

  const requestWords = wordSpans.map(({ start, end }) => text.slice(start, end)).join(" ");
  const isAlarm = requestWords.includes("alarm") || WAKE_WORD.test(requestWords);
  return { ...getMatchSpan(match), strength: isAlarm ? "alarm" : "standard", wordSpans };
}
