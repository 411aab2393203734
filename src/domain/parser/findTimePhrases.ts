import type { ReminderRequest } from "./findRequest";
import { CLOCK_RULES } from "./phrases/clockRules";
import { DATE_RULES } from "./phrases/dateRules";
import { DAY_RULES, REPEAT_RULES } from "./phrases/dayRules";
import { DURATION_RULES } from "./phrases/durationRules";
import type { PhraseRule, TimePhrase } from "./phrases/timePhrase";
import { UNSUPPORTED_RULES } from "./phrases/unsupportedRules";
import { WEEKDAY_RULES } from "./phrases/weekdayRules";
import { findMatches, getMatchSpan, maskSpans, type Sentence } from "./sentence";

/** In order of precedence: "15 march" must match as a date before "15" can match as an hour. */
const PHRASE_RULES = [
  UNSUPPORTED_RULES,
  DURATION_RULES,
  DATE_RULES,
  CLOCK_RULES,
  WEEKDAY_RULES,
  REPEAT_RULES,
  DAY_RULES,
].flatMap((rules) => Object.values(rules));

function applyRule({ pattern, parseMatch }: PhraseRule, text: string): TimePhrase[] {
  return findMatches(text, pattern).flatMap((match) => {
    const meaning = parseMatch(match.groups ?? {});
    if (meaning === null) return [];
    const { scope = "anywhere", ...fields } = meaning;
    return { ...getMatchSpan(match), scope, fields };
  });
}

/** Returns all wording outside `request` that can state a time, a date or a repeat, in text order and without overlaps. */
export function findTimePhrases(sentence: Sentence, request: ReminderRequest): TimePhrase[] {
  const phrases: TimePhrase[] = [];
  let unmatchedText = maskSpans(sentence.text, request.wordSpans);
  for (const rule of PHRASE_RULES) {
    const rulePhrases = applyRule(rule, unmatchedText);
    phrases.push(...rulePhrases);
    unmatchedText = maskSpans(unmatchedText, rulePhrases);
  }
  return phrases.sort((first, second) => first.start - second.start);
}
