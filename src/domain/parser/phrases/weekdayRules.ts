import { compilePattern } from "@/domain/parser/sentence";
import { matchAny, NO_NOUN_AHEAD, WEEKDAY_NAME } from "@/domain/parser/vocabulary";
import { getDueWeekdays } from "@/domain/reminders/occurrences";

import { DATE_PREPOSITION } from "./dateRules";
import type { MatchGroups, PhraseMeaning, PhraseRule } from "./timePhrase";

export const WEEKEND_DAYS = [0, 6];

/** The index is the weekday number. */
const WEEKDAY_PREFIXES = ["sun", "mon", "tue", "wed", "thu", "fri", "sat"];

/** "sat" and "sun" are also ordinary words and surnames. */
const WEEKDAY = matchAny(
  `${WEEKDAY_NAME}(?:'?s)?`,
  `(?<!(?:the|dr|mr|mrs|ms|miss)(?: \\.)? )(?:sat|sun)(?:${NO_NOUN_AHEAD}|(?= /))`,
);
const WORKING_DAY = matchAny("(?:week|work|working|business) ?(?:day|night)s?");
const WEEKEND = matchAny("week ?end(?:'?s)?");
const RANGE_SEPARATOR = matchAny(" (?:to|through|until|-) ");
const DAY_SET = matchAny(`${WEEKDAY}(?:${RANGE_SEPARATOR}${WEEKDAY})?`, WORKING_DAY, WEEKEND);
const DAY_LIST = `(?<dayList>${DAY_SET}(?:(?: [,/])?(?: and| or)?(?: every| on)? ${DAY_SET}){0,6})`;

const DAY_SET_PATTERN = compilePattern(DAY_SET);
const WORKING_DAY_PATTERN = new RegExp(WORKING_DAY);
const WEEKEND_PATTERN = new RegExp(WEEKEND);
const RANGE_SEPARATOR_PATTERN = new RegExp(RANGE_SEPARATOR);
/** A plural, a range or "weekday" states a repeat without "every". */
const IMPLIED_REPEAT = new RegExp(matchAny("days|ends", WORKING_DAY, RANGE_SEPARATOR));

function parseDaySet(daySet: string): number[] {
  if (WORKING_DAY_PATTERN.test(daySet)) return getDueWeekdays({ repeat: "weekdays", weekdays: [] });
  if (WEEKEND_PATTERN.test(daySet)) return WEEKEND_DAYS;
  const [first = 0, last = first] = daySet
    .split(RANGE_SEPARATOR_PATTERN)
    .map((name) => WEEKDAY_PREFIXES.indexOf(name.slice(0, 3)));
  const weekLength = WEEKDAY_PREFIXES.length;
  const dayCount = ((last - first + weekLength) % weekLength) + 1;
  return Array.from({ length: dayCount }, (_, offset) => (first + offset) % weekLength);
}

/** Returns the weekday numbers of `dayList`, ascending and without duplicates. */
function parseDayList(dayList = ""): number[] {
  const weekdays = (dayList.match(DAY_SET_PATTERN) ?? []).flatMap(parseDaySet);
  return [...new Set(weekdays)].sort();
}

function parseNamedDays({ modifier = "", dayList = "" }: MatchGroups): PhraseMeaning {
  // "Next Tuesdays meeting" is a possessive without its apostrophe.
  const isPossessive = modifier.includes("next") && !dayList.includes(" ");
  const isWeekly = modifier === "every" || (IMPLIED_REPEAT.test(dayList) && !isPossessive);
  if (isWeekly) return { weekdays: parseDayList(dayList), isWeekly };
  const days = WEEKEND_PATTERN.test(dayList) ? { isWeekend: true } : { weekdays: parseDayList(dayList) };
  return modifier.includes("next") ? { ...days, excludesToday: true } : days;
}

export const WEEKDAY_RULES: Record<string, PhraseRule> = {
  exclusion: {
    pattern: compilePattern(`(?:except|excluding|but not|but|apart from)(?: for| on)?(?: the)? ${DAY_LIST}`),
    parseMatch: ({ dayList }) => ({ excludedWeekdays: parseDayList(dayList) }),
  },
  seriesStart: {
    pattern: compilePattern(`(?:starting|beginning)(?: on| from)?(?: this| next)? (?<name>${WEEKDAY_NAME})`),
    parseMatch: ({ name }) => ({ calendarDate: name }),
  },
  namedDays: {
    pattern: compilePattern(
      `(?:from (?=\\S+${RANGE_SEPARATOR}${WEEKDAY})|${DATE_PREPOSITION})` +
        `(?:(?<modifier>every|all|(?:this |the )?(?:next|coming|upcoming)|this|the) )?${DAY_LIST}`,
    ),
    parseMatch: parseNamedDays,
  },
};
