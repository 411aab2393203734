import { compilePattern } from "@/domain/parser/sentence";
import { MONTH, NO_NOUN_AHEAD } from "@/domain/parser/vocabulary";

import type { MatchGroups, PhraseMeaning, PhraseRule } from "./timePhrase";

export const DATE_PREPOSITION = "(?:(?:starting|beginning)(?: on| from)? |(?:for )?on |for |by )?";

const MONTHS_PER_YEAR = 12;
const ORDINAL_SUFFIX = "(?:st|nd|rd|th)";
const DAY = "(?:the )?(?<day>\\d{1,2})";
const YEAR = "(?:(?: ,)? (?<year>20\\d\\d))?";

const DATE_BY_HOLIDAY: Partial<Record<string, string>> = {
  "christmas eve": "24 december",
  "christmas day": "25 december",
  christmas: "25 december",
  "new year's eve": "31 december",
  "new year's day": "1 january",
  "valentine's day": "14 february",
  halloween: "31 october",
};

function parseMonthAndDay({ day, month = "", year = "" }: MatchGroups): PhraseMeaning {
  return { calendarDate: `${day} ${month.slice(0, 3)} ${year}`.trim() };
}

/** "3/4" is March in some regions and April in others, so it is reported and not guessed. */
function parseNumericDate({ preposition, first, second, year }: MatchGroups): PhraseMeaning {
  const scope = preposition?.includes("on") || year !== undefined ? "anywhere" : "besideRequest";
  const isAmbiguous = Number(first) !== Number(second) && Math.max(Number(first), Number(second)) <= MONTHS_PER_YEAR;
  return isAmbiguous
    ? { isUnsupported: true, scope }
    : { calendarDate: [first, second, year].filter(Boolean).join("/"), scope };
}

export const DATE_RULES: Record<string, PhraseRule> = {
  monthThenDay: {
    pattern: compilePattern(`${DATE_PREPOSITION}(?<month>${MONTH}) ${DAY}${ORDINAL_SUFFIX}?(?! (?:am|pm|o'clock)\\b)${YEAR}`),
    parseMatch: parseMonthAndDay,
  },
  dayThenMonth: {
    pattern: compilePattern(`${DATE_PREPOSITION}${DAY}${ORDINAL_SUFFIX}? (?:of )?(?<month>${MONTH})${YEAR}`),
    parseMatch: parseMonthAndDay,
  },
  isoDate: {
    pattern: compilePattern(`${DATE_PREPOSITION}(?<date>\\d{4}[/.-]\\d{1,2}[/.-]\\d{1,2})`),
    parseMatch: ({ date }) => ({ calendarDate: date }),
  },
  numericDate: {
    pattern: compilePattern(
      `(?<preposition>${DATE_PREPOSITION})(?<first>\\d{1,2})(?:/|[.-](?=\\d+[.-]))(?<second>\\d{1,2})(?:[/.-](?<year>\\d{4}|\\d\\d))?`,
    ),
    parseMatch: parseNumericDate,
  },
  dayOfMonth: {
    pattern: compilePattern(
      `(?<prefix>${DATE_PREPOSITION}(?:the )?)${DAY}(?:${ORDINAL_SUFFIX}|(?<=on the \\d+))(?: of (?:the|this) month|(?= of next month)|${NO_NOUN_AHEAD})`,
    ),
    parseMatch: ({ prefix, day }) => ({ dayOfMonth: Number(day), scope: prefix ? "anywhere" : "besideRequest" }),
  },
  holiday: {
    pattern: compilePattern(`on (?<holiday>${Object.keys(DATE_BY_HOLIDAY).join("|")})${NO_NOUN_AHEAD}`),
    parseMatch: ({ holiday = "" }) => ({ calendarDate: DATE_BY_HOLIDAY[holiday] }),
  },
  endOfMonth: {
    pattern: compilePattern("(?:(?:at|on|by|for) )?(?:the )?(?:end|last day) of (?:the |this )?month"),
    parseMatch: () => ({ calendarDate: "end of the month" }),
  },
  monthWithoutDay: {
    pattern: compilePattern(`(?:in|during|of|until) ${MONTH}`),
    parseMatch: () => ({ isUnsupported: true, scope: "besideTime" }),
  },
};
