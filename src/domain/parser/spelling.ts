/** Abbreviations and frequent misspellings, by the spelling that the patterns use. */
const VARIANTS_BY_SPELLING = {
  alarm: ["alaram", "alram", "alam", "allarm"],
  and: ["&"],
  at: ["@"],
  "don't": ["dont"],
  every: ["each"],
  "every day": ["everyday"],
  "every night": ["everynight"],
  hours: ["hour", "hr", "hrs", "h"],
  minutes: ["minute", "min", "mins", "mintues"],
  seconds: ["sec", "secs"],
  morning: ["mornning", "morn"],
  midnight: ["mid-night"],
  noon: ["midday", "mid-day"],
  "o'clock": ["oclock", "'oclock"],
  please: ["pls", "plz"],
  remind: ["remaind", "remid"],
  "remind me": ["remindme"],
  "set up": ["setup"],
  through: ["thru"],
  "today's": ["todays"],
  tomorrow: ["tmr", "tmrw", "tomoz", "tomorow", "tommorow", "tommorrow"],
  "tomorrow's": ["tomorrows"],
  tonight: ["tonite"],
  until: ["till", "til"],
  "wake up": ["wakeup", "wake-up"],
  monday: ["mon"],
  tuesday: ["tue", "tues"],
  wednesday: ["wed", "weds", "wensday", "wendesday", "wednsday"],
  thursday: ["thu", "thur", "thurs", "thrusday"],
  friday: ["fri", "firday"],
  saturday: ["saterday", "satruday"],
  "-": ["–", "—"],
};

const SPELLING_BY_VARIANT = new Map(
  Object.entries(VARIANTS_BY_SPELLING).flatMap(([spelling, variants]) =>
    variants.map((variant) => [variant, spelling] as const),
  ),
);

export const UNIT_WORDS = "one|two|three|four|five|six|seven|eight|nine";
export const ORDINAL_UNIT_WORDS = "first|second|third|fourth|fifth|sixth|seventh|eighth|ninth";
export const TENS_WORDS = "twenty|thirty|forty|fifty|sixty|seventy|eighty|ninety";
const TEEN_WORDS = "ten|eleven|twelve|thirteen|fourteen|fifteen|sixteen|seventeen|eighteen|nineteen";
const ORDINAL_TEEN_WORDS = "tenth|eleventh|twelfth|thirteenth|fourteenth|fifteenth|sixteenth|seventeenth|eighteenth|nineteenth";
const ORDINAL_TENS_WORDS = "twentieth|thirtieth";

/** Pairs each of the "|"-separated `words` with its digits, counting from `firstValue` by `step`. */
function enumerateWords(words: string, firstValue: number, { step = 1, prefix = "", suffix = "" } = {}): [string, string][] {
  return words.split("|").map((word, index) => [prefix + word, `${firstValue + index * step}${suffix}`]);
}

const DIGITS_BY_NUMBER_WORD = new Map([
  ...enumerateWords(`${UNIT_WORDS}|${TEEN_WORDS}`, 1),
  ...enumerateWords(`${ORDINAL_UNIT_WORDS}|${ORDINAL_TEEN_WORDS}`, 1, { suffix: "th" }),
  ...enumerateWords(TENS_WORDS, 20, { step: 10 }),
  ...enumerateWords(ORDINAL_TENS_WORDS, 20, { step: 10, suffix: "th" }),
  ...TENS_WORDS.split("|").flatMap((prefix, index) => [
    ...enumerateWords(UNIT_WORDS, 21 + index * 10, { prefix }),
    ...enumerateWords(ORDINAL_UNIT_WORDS, 21 + index * 10, { prefix, suffix: "th" }),
  ]),
]);

const CURLY_APOSTROPHE = /[‘’]/g;
const SPACE_OR_ABBREVIATION_DOT = / |(?<=[a-z] ?)\./g;

/** Returns the one spelling of a token that the patterns match: "A.M." is "am", "Tues" is "tuesday", "twenty-five" is "25". */
export function getCanonicalSpelling(token: string): string {
  const word = token.toLowerCase().replace(CURLY_APOSTROPHE, "'").replace(SPACE_OR_ABBREVIATION_DOT, "");
  return SPELLING_BY_VARIANT.get(word) ?? DIGITS_BY_NUMBER_WORD.get(word.replace("-", "")) ?? word;
}
