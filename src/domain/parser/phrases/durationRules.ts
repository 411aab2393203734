import { compilePattern } from "@/domain/parser/sentence";
import { matchAny, NO_NOUN_AHEAD } from "@/domain/parser/vocabulary";

import type { PhraseMeaning, PhraseRule } from "./timePhrase";

export const QUANTITY = matchAny("\\d+(?:\\.\\d+)?|(?:a )?couple(?: of)?|(?:a )?few|an?");
export const DATE_UNIT = matchAny("days?|weeks?|fortnights?|months?|years?");
export const TIME_UNIT = matchAny("seconds|minutes|hours|m");

const FRACTION_OF_HOUR = matchAny("(?:a )?half(?: an?| -)? hours|(?:a )?quarter(?: of an)? hours");
const AMOUNT = matchAny(FRACTION_OF_HOUR, `${QUANTITY}(?: and a half)? ${matchAny(TIME_UNIT, DATE_UNIT)}(?: and a half)?`);
const DURATION = `(?<duration>${AMOUNT}(?:(?: and| ,)? ${AMOUNT}){0,2})`;
/** "0500 hours" is a clock time. */
const NO_MILITARY_TIME_AHEAD = "(?!\\d{4} hours)";
const HAS_TIME_UNIT = new RegExp(`\\b${TIME_UNIT}\\b`);

/** Wording that chrono misreads, with its equivalent. */
const DURATION_REWRITES: [RegExp, string][] = [
  [/(\d+) and a half (\w+)/, "$1.5 $2"],
  [/(?:a )?half(?: an?| -)? hours/, "30 minutes"],
  [/(?:a )?quarter(?: of an)? hours/, "15 minutes"],
  [/hours and a half/, "hours 30 minutes"],
  [/(?:a|1) fortnight/, "2 weeks"],
];

function rewriteDuration(duration: string): string {
  return DURATION_REWRITES.reduce((text, [pattern, replacement]) => text.replace(pattern, replacement), duration);
}

export function hasTimeUnit(duration: string): boolean {
  return HAS_TIME_UNIT.test(duration);
}

function parseDuration(duration = ""): PhraseMeaning {
  const phrase = `in ${rewriteDuration(duration)}`;
  return hasTimeUnit(duration) ? { delay: phrase } : { relativeDate: phrase };
}

export const DURATION_RULES: Record<string, PhraseRule> = {
  dayAfterTomorrow: {
    pattern: compilePattern("(?:(?:on|for|by) )?(?:the )?day after tomorrow"),
    parseMatch: () => ({ relativeDate: "in 2 days" }),
  },
  sevenDaysAWeek: {
    pattern: compilePattern("(?:for )?7 days (?:a|per) week"),
    parseMatch: () => ({ isDaily: true }),
  },
  leadTime: {
    pattern: compilePattern(
      `(?<!in )(?:for )?(?:${DURATION}|the day) (?:before(?:hand)?|prior(?: to)?|earl(?:y|ier)|in advance)`,
    ),
    parseMatch: ({ duration = "1 day" }) => ({ leadTime: `${rewriteDuration(duration)} before` }),
  },
  fromNow: {
    pattern: compilePattern(`(?:(?:in|for|at) )?${DURATION} (?:from (?:right )?now|from today|later)`),
    parseMatch: ({ duration }) => parseDuration(duration),
  },
  afterAnotherEvent: {
    pattern: compilePattern(`(?<!in |for )${DURATION} (?:after|from)`),
    parseMatch: () => ({ isUnsupported: true, scope: "besideTime" }),
  },
  inDuration: {
    pattern: compilePattern(`(?:in|after|within) (?:about |around |exactly |another )?${DURATION}(?:(?: ')? time)?`),
    parseMatch: ({ duration }) => parseDuration(duration),
  },
  timerLength: {
    pattern: compilePattern(`(?:for )?${NO_MILITARY_TIME_AHEAD}${DURATION}(?! to (?:\\d|noon|midnight))${NO_NOUN_AHEAD}`),
    // "For 5 days" ends a series, which a reminder cannot hold.
    parseMatch: ({ duration = "" }) =>
      hasTimeUnit(duration)
        ? { ...parseDuration(duration), scope: "besideRequest" }
        : { isUnsupported: true, scope: "besideRequest" },
  },
};
