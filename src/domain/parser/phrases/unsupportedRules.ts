import { compilePattern } from "@/domain/parser/sentence";
import { DAY_PART, DETERMINER, matchAny, MONTH, NO_NOUN_AHEAD, WEEKDAY_NAME } from "@/domain/parser/vocabulary";

import { DATE_UNIT, QUANTITY, TIME_UNIT } from "./durationRules";
import type { PhraseRule } from "./timePhrase";

const PERIOD = matchAny(TIME_UNIT, DATE_UNIT, `(?:${WEEKDAY_NAME}|${DAY_PART}|weekday|weekend)s?`);
const ORDINAL = matchAny("\\d+(?:st|nd|rd|th)|last");
const INTERVAL_ADVERB = matchAny("hourly|monthly|quarterly|yearly|annual(?:ly)?|fortnightly|bi(?: - | )?(?:weekly|monthly)");

export const UNSUPPORTED_RULES: Record<string, PhraseRule> = {
  otherInterval: {
    pattern: compilePattern(
      `(?:every (?:other|alternate|half(?: an)?|${QUANTITY}|${ORDINAL})|on alternate) ${PERIOD}`,
      `every (?:${TIME_UNIT}|month|quarter|year|fortnight|${MONTH}|${ORDINAL})`,
      `(?:twice|\\d+ times) (?:(?:an?|per|every) ${PERIOD}|daily|weekly)`,
      "once (?:an?|per) (?:hours|month|year|fortnight)",
      `${INTERVAL_ADVERB}${NO_NOUN_AHEAD}`,
    ),
    parseMatch: () => ({ isUnsupported: true }),
  },
  weekdayOfMonth: {
    pattern: compilePattern(
      `(?:on )?(?:the )?${ORDINAL} ${WEEKDAY_NAME} (?:of|in) (?:(?:${DETERMINER}|every|this|next) month|${MONTH})`,
    ),
    parseMatch: () => ({ isUnsupported: true }),
  },
  seriesLength: {
    pattern: compilePattern(
      `(?:for )?the (?:next ${QUANTITY}|rest of (?:the|this)|whole|entire) ${PERIOD}`,
      `for the next ${DATE_UNIT}|(?:for )?all (?:of )?(?:this |next )?(?:week|month)`,
      `for(?<=(?:\\d|\\b[ap]m|days?|daily|noon|${DAY_PART}) for) ${QUANTITY} ${DATE_UNIT}${NO_NOUN_AHEAD}(?! from)`,
    ),
    parseMatch: () => ({ isUnsupported: true, scope: "besideTime" }),
  },
  variableTimeOfDay: {
    pattern: compilePattern(
      "at (?:dawn|daybreak|sunrise|sunset|dusk|(?:bed|breakfast|lunch|dinner|tea) ?time)(?!(?: ,| at)? \\d)",
    ),
    parseMatch: () => ({ isUnsupported: true, scope: "besideTime" }),
  },
  pastDay: {
    pattern: compilePattern("(?:for )?yesterday"),
    parseMatch: () => ({ isUnsupported: true, scope: "besideTime" }),
  },
  timeZone: {
    pattern: compilePattern("utc|gmt|bst|cet|[ecmp][sd]t|(?:eastern|central|mountain|pacific)(?: standard)? time"),
    parseMatch: () => ({ isUnsupported: true, scope: "besideTime" }),
  },
};
