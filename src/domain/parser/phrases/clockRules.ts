import { compilePattern } from "@/domain/parser/sentence";
import { DAY_PART, matchAny, NO_NOUN_AHEAD } from "@/domain/parser/vocabulary";

import type { ClockTime, MatchGroups, PhraseMeaning, PhraseRule, PhraseScope } from "./timePhrase";

const AT = matchAny("(?:exactly |for )?at(?: about| around| exactly)?|(?:for )?around|by|before");
const PREPOSITION = `(?:${matchAny(AT, "for|to|on|from")} )?`;
const HOUR = "(?<hour>\\d{1,2}?)";
/** Follows `HOUR` in "6:30", "6.30", "630", "six thirty" and "six oh five". */
const MINUTE = "(?:(?:[:. ]| - )?(?<minute>\\d\\d)(?::\\d\\d)?| oh? (?<singleDigitMinute>\\d))";
const MERIDIEM = "(?: o'clock)? (?<meridiem>am|pm)";
const PRECISION = "(?: sharp|(?: -)? ish)?";
const NO_ADDRESS_OR_UNIT_AHEAD = "(?! (?:(?:[a-z]+ ){1,2}(?:street|st|road|rd|avenue|ave|lane)\\b|degrees|percent|[%°]))";

const MINUTES_BY_FRACTION: Partial<Record<string, number>> = { half: 30, quarter: 15 };

function parseClockTime({
  hour: hourText = "",
  minute: minuteText,
  singleDigitMinute,
  meridiem,
}: MatchGroups): ClockTime | null {
  const hour = Number(hourText);
  const minute = Number(minuteText ?? singleDigitMinute ?? 0);
  if (minute > 59 || hour * 60 + minute > 24 * 60) return null;
  if (hour > 12) return meridiem === "am" ? null : { hour, minute, isBareHour: false };
  if (meridiem === undefined) return { hour, minute, isBareHour: !hourText.startsWith("0") };
  return { hour: (hour % 12) + (meridiem === "pm" ? 12 : 0), minute, isBareHour: false };
}

/** For wording that can only be a time, so that an out-of-range value is reported. */
function parseDefiniteTime(groups: MatchGroups): PhraseMeaning {
  const clockTime = parseClockTime(groups);
  return clockTime === null ? { isUnsupported: true } : { clockTime };
}

/** For a number that can also be a quantity, so that an out-of-range value stays in the title. */
function parsePossibleTime(groups: MatchGroups, scope: PhraseScope): PhraseMeaning | null {
  const clockTime = parseClockTime(groups);
  return clockTime && { clockTime, scope };
}

function parseMinutesFromHour({ amount = "", direction, hour, meridiem }: MatchGroups): PhraseMeaning | null {
  const fullHour = parseClockTime(hour === "noon" || hour === "midnight" ? getNamedHour(hour) : { hour, meridiem });
  if (fullHour === null) return null;
  const minute = MINUTES_BY_FRACTION[amount] ?? Number(amount);
  if (direction !== "to") return { clockTime: { ...fullHour, minute } };
  const lastHour = fullHour.isBareHour ? 12 : 24;
  const previousHour = fullHour.hour === 0 ? 23 : fullHour.hour - 1 || lastHour;
  return { clockTime: { ...fullHour, hour: previousHour, minute: 60 - minute } };
}

function getNamedHour(name: string | undefined): MatchGroups {
  return name === "noon" ? { hour: "12", meridiem: "pm" } : { hour: "24" };
}

/** The reminder is due at the start of the range. In "from 3 to 5 pm" the start shares the meridiem of the end. */
function parseRangeStart({ endHour, endMeridiem, ...start }: MatchGroups): PhraseMeaning | null {
  const isInSameHalfDay = Number(start.hour) % 12 <= Number(endHour) % 12;
  const meridiem = start.meridiem ?? (isInSameHalfDay ? endMeridiem : undefined);
  return parsePossibleTime({ ...start, meridiem }, endMeridiem === undefined ? "besideRequest" : "anywhere");
}

export const CLOCK_RULES: Record<string, PhraseRule> = {
  range: {
    pattern: compilePattern(
      `(?:from |between |(?:at )?(?=\\S+ (?:[ap]m )?- (?:\\d|1[0-2])\\b))${HOUR}${MINUTE}?(?:${MERIDIEM})? (?:to|until|and|-) ` +
        "(?<endHour>\\d{1,2})(?:[:.]\\d\\d)?(?: (?<endMeridiem>am|pm))?",
    ),
    parseMatch: parseRangeStart,
  },
  minutesFromHour: {
    pattern: compilePattern(
      `(?!\\d+ to )${PREPOSITION}(?:a )?(?<amount>half|quarter|5|10|20|25)(?:(?: minutes)? (?<direction>past|after|to)|(?<=half)) ` +
        `(?<hour>\\d|1[0-2]|noon|midnight)(?:${MERIDIEM}|${NO_NOUN_AHEAD})`,
    ),
    parseMatch: parseMinutesFromHour,
  },
  noonOrMidnight: {
    pattern: compilePattern(`${PREPOSITION}(?:12(?::00)? (?:o'clock |[ap]m )?(?:at )?)?(?<name>noon|midnight)${PRECISION}`),
    parseMatch: ({ name }) => parseDefiniteTime(getNamedHour(name)),
  },
  withMeridiem: {
    pattern: compilePattern(`${PREPOSITION}${HOUR}${MINUTE}?(?:${MERIDIEM}| o'clock)${PRECISION}`),
    parseMatch: parseDefiniteTime,
  },
  withMeridiemInitial: {
    pattern: compilePattern(`(?:${AT} |(?:for )?(?=\\d+:))${HOUR}${MINUTE}? (?<initial>[ap])${NO_NOUN_AHEAD}`),
    parseMatch: (groups) => parsePossibleTime({ ...groups, meridiem: `${groups.initial}m` }, "anywhere"),
  },
  withMinutesAfterPreposition: {
    pattern: compilePattern(`(?:${AT}|for) (?=\\d+:|\\d{4} hours)${HOUR}${MINUTE}(?: hours)?${PRECISION}`),
    parseMatch: parseDefiniteTime,
  },
  beforeDayPart: {
    pattern: compilePattern(`${PREPOSITION}${HOUR}${MINUTE}?(?= (?:in the|at) ${DAY_PART})`),
    parseMatch: (groups) => parsePossibleTime(groups, "anywhere"),
  },
  afterAt: {
    pattern: compilePattern(`${AT} (?!\\d{3} |\\d{3}$)${HOUR}${MINUTE}?${PRECISION}${NO_NOUN_AHEAD}`),
    parseMatch: (groups) => parsePossibleTime(groups, "anywhere"),
  },
  beforeOtherWords: {
    pattern: compilePattern(
      `(?:${AT} (?!\\d{3})|${PREPOSITION}(?=\\d+:))${HOUR}${MINUTE}?${PRECISION}${NO_ADDRESS_OR_UNIT_AHEAD}`,
    ),
    parseMatch: (groups) => parsePossibleTime(groups, "besideTime"),
  },
  numberAlone: {
    pattern: compilePattern(`${PREPOSITION}${HOUR}${MINUTE}?${PRECISION}${NO_NOUN_AHEAD}`),
    parseMatch: (groups) => parsePossibleTime(groups, "besideRequest"),
  },
};
