// Pattern fragments that several steps share. They match `Sentence.text`.

import { MASK } from "./sentence";

/** Joins `alternatives` into one non-capturing group. */
export function matchAny(...alternatives: string[]): string {
  return `(?:${alternatives.join("|")})`;
}

export const DETERMINERS = ["a", "an", "the", "my", "our", "your", "his", "their", "another"];
export const DETERMINER = matchAny(...DETERMINERS);
export const PUNCTUATION = "[-.,;:!?()]";
export const DAY_PART = matchAny("morning|afternoon|evening|night");
export const WEEKDAY_NAME = matchAny("sunday|monday|tuesday|wednesday|thursday|friday|saturday");
export const MONTH = matchAny(
  "january|february|march|april|may|june|july|august|september|october|november|december",
  "(?:jan|feb|mar|apr|jun|jul|aug|sept?|oct|nov|dec)(?: \\.)?",
);

/** The first token of a time phrase, or of one that is already masked. */
export const TIME_PHRASE_START = matchAny(
  "at|on|in|for|by|around|from|starting|every|this|next|today|tomorrow|tonight|daily|noon|midnight",
  `(?:${WEEKDAY_NAME}|${DAY_PART}|weekday|weekend)s?|sat|sun`,
  `\\d\\S*|${MASK}+`,
);

export const NAMING_WORDS = matchAny("called|named|titled|labell?ed|saying|that says|and (?:label|call|name) it");
const FUNCTION_WORD = matchAny(
  "to|about|that|and|or|with|so|because|as|if|when|i|instead|except|until|please|thanks",
  NAMING_WORDS,
);

/** Asserts that no noun follows, which separates "at 5 to call" from "at 5 shops" and "the 5th" from "the 5th floor". */
export const NO_NOUN_AHEAD = `(?=$| ${matchAny(PUNCTUATION, FUNCTION_WORD, TIME_PHRASE_START)}(?![^ ]))`;
