import { compilePattern, MASK } from "@/domain/parser/sentence";
import { DAY_PART, NO_NOUN_AHEAD } from "@/domain/parser/vocabulary";

import { DATE_PREPOSITION } from "./dateRules";
import type { DayPart, MatchGroups, PhraseMeaning, PhraseRule } from "./timePhrase";

const NAMED_DAY_PART = `(?<dayPart>${DAY_PART})`;

function parseDayPart({ dayPart }: MatchGroups): PhraseMeaning {
  return { dayPart: dayPart as DayPart };
}

export const REPEAT_RULES: Record<string, PhraseRule> = {
  daily: {
    pattern: compilePattern(
      `(?:for |on )?(?:every (?:single )?day(?: of the week)?|all days(?: of the week)?|once (?:a|per) day|daily${NO_NOUN_AHEAD})`,
    ),
    parseMatch: () => ({ isDaily: true }),
  },
  everyDayPart: {
    pattern: compilePattern(`(?:for )?every ${NAMED_DAY_PART}`, `nightly${NO_NOUN_AHEAD}`),
    parseMatch: ({ dayPart = "night" }) => ({ ...parseDayPart({ dayPart }), isDaily: true }),
  },
  weekly: {
    pattern: compilePattern(`(?:for |of )?(?:every week|once (?:a|per) week|weekly${NO_NOUN_AHEAD})`),
    parseMatch: () => ({ isWeekly: true }),
  },
  intervalBeforeTitle: {
    pattern: compilePattern(`(?<=${MASK} )(?<adverb>daily|weekly)`),
    parseMatch: ({ adverb }) => (adverb === "daily" ? { isDaily: true } : { isWeekly: true }),
  },
  recurring: {
    pattern: compilePattern(
      `(?:(?:that|which|to|and) )?(?:re(?:oc)?curring|recurs?|repeat(?:s|ing|ed)?)(?: it)?${NO_NOUN_AHEAD}`,
    ),
    parseMatch: () => ({ isRecurring: true, scope: "besideTime" }),
  },
};

export const DAY_RULES: Record<string, PhraseRule> = {
  relativeDay: {
    pattern: compilePattern(`${DATE_PREPOSITION}(?:later )?(?<day>today|tomorrow)(?:'s)?`),
    parseMatch: ({ day }) => ({ relativeDate: day }),
  },
  nextPeriod: {
    pattern: compilePattern(`${DATE_PREPOSITION}(?<period>next (?:week|month|year))(?:'?s)?`),
    parseMatch: ({ period }) => ({ relativeDate: period, isPeriod: true }),
  },
  currentPeriod: {
    pattern: compilePattern(`${DATE_PREPOSITION}this (?:week|month)`),
    parseMatch: () => ({ isPeriod: true, scope: "besideTime" }),
  },
  partOfToday: {
    pattern: compilePattern(`${DATE_PREPOSITION}(?:later )?(?:this ${NAMED_DAY_PART}|tonight)(?:'s)?`),
    parseMatch: ({ dayPart = "night" }) => ({ ...parseDayPart({ dayPart }), relativeDate: "today" }),
  },
  dayPartAfterPreposition: {
    pattern: compilePattern(`(?:(?:for |early )?in(?: the)?|at|during the) ${NAMED_DAY_PART}s?${NO_NOUN_AHEAD}`),
    parseMatch: parseDayPart,
  },
  meridiemAfterDay: {
    pattern: compilePattern(`(?<=${MASK} )(?:in the )?(?<meridiem>am|pm)${NO_NOUN_AHEAD}`),
    parseMatch: ({ meridiem }) => ({ dayPart: meridiem === "am" ? "morning" : "afternoon", scope: "besideTime" }),
  },
  dayPartAfterTime: {
    pattern: compilePattern(`(?<=${MASK} )(?:(?:for|in)(?: the)? )?(?:early |late |next )?${NAMED_DAY_PART}(?<plural>s)?`),
    parseMatch: (groups) => ({ ...parseDayPart(groups), ...(groups.plural && { isDaily: true }), scope: "besideTime" }),
  },
};
