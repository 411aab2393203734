import { compilePattern } from "./sentence";
import { DAY_PART, DETERMINER, matchAny, PUNCTUATION, TIME_PHRASE_START, WEEKDAY_NAME } from "./vocabulary";

const GREETING = matchAny("hey|hi|hello|ok|okay|please|kindly|just|also|now|alexa|siri|google|stickler");
const POLITE_OPENER = matchAny(
  "(?:can|could|would|will) (?:you|u)|(?:can|could|may) (?:i|we)|you (?:should|can|must|need to)",
  "(?:i (?:need|want|have|would like|would love)|i'd (?:like|love)|need)(?: you)? to",
  "(?:remember|(?:don't|do not) forget|(?:make|be) sure|is it possible) to",
  "i must|must|let's|help me|go ahead and|make sure you",
);
export const PREAMBLE = `(?:${GREETING}(?: ,)? |${POLITE_OPENER} ){0,4}`;
const CLAUSE_START = `(?<=^|${PUNCTUATION} )`;

const CREATION_VERB = matchAny(
  "set(?: up| off)?|put(?: in| on)?|(?:turn|switch) on|make(?: sure| up)?|create|add|schedule|start|place|program|register",
  "activate|enable|initiate|produce|generate|establish|arrange|organi[sz]e|prepare|play|sound|ring|repeat",
);
/** With "the", "my" or a plural, these verbs refer to a reminder that exists. */
const ACQUISITION_VERB = matchAny(
  "(?:i )?(?:need|want)|(?:i would|i'd) (?:like|love)|send(?= me| a reminder)",
  "give|get|have|open(?: up)?|fix|do|keep|leave|save|write|book",
);
export const MANAGEMENT_VERB = matchAny(
  "cancel|delete|remove|clear|erase|eliminate|kill|drop|discard|dismiss|disable|deactivate|unset|undo|skip|ignore|forget|off",
  "stop|end|pause|resume|snooze|silence|mute|reset|restart|extend|postpone|delay|push",
  "change|update|edit|modify|adjust|alter|correct|move|reschedule|rename|replace|switch",
  "show|list|check|find|display|view|read|confirm|verify|test|buy",
);

export const REMINDER_WORD = matchAny("alarms?|reminders?|alerts?|notification");
const NO_DEVICE_BEHIND = "(?<!(?:fire|smoke|burglar|car|house|security) (?=alarm))";
const NO_DEVICE_AHEAD = "(?! (?:company|code|system|batter(?:y|ies)|bells?)\\b)";
const NOUN_HEAD = matchAny(REMINDER_WORD, "wake up(?: call| time)?", "(?<=\\ba )remind");
const NOUN_TAIL = `(?: ${REMINDER_WORD})?(?: clock| time)?(?: (?:is |to be )?set)?(?: up| go off)?(?: for me)?`;
const NOUN = `(?<noun>${NO_DEVICE_BEHIND}${NOUN_HEAD}${NO_DEVICE_AHEAD}${NOUN_TAIL})`;

const NON_MODIFIER = matchAny(
  DETERMINER,
  NOUN_HEAD,
  MANAGEMENT_VERB,
  "to|of|for|on|in|with|about|all|any|no|this|that|what|which|i|have",
);
/** Matches a word before the noun, which can be a title ("gym") or a time ("7 am"). */
const MODIFIER = `(?:(?!${matchAny(NON_MODIFIER, PUNCTUATION)} )\\S+ )`;
const QUOTED_LABEL = `['"“] (?:\\S+ ){1,6}?['"”] `;
const MODIFIERS = `(?:new )?(?<modifiers>${QUOTED_LABEL}|${MODIFIER}{0,5})`;
const TIME_MODIFIER = `(?:${matchAny("\\d\\S*|am|pm|o'clock|at|on|every|day|weekday|tomorrow", DAY_PART, WEEKDAY_NAME)} )`;
const NO_PAST_TENSE_AHEAD = "(?![a-z]{3,9}ed )";
/** Without a verb, more than two arbitrary words are a statement about an alarm. */
const LABEL = `${NO_PAST_TENSE_AHEAD}(?:an? )?(?:new )?(?<modifiers>${MODIFIER}{0,2}|${TIME_MODIFIER}{3,6})`;
const SINGULAR = "(?!(?:alarm|reminder|alert)s(?! set))";

const MEANS = `(?: (?:with|by|via) (?:an? )?${REMINDER_WORD})?`;
const TIME_AHEAD = `(?= ${TIME_PHRASE_START}(?![^ ]))`;
const DETAILS_AHEAD = `(?=(?: ,)? ${matchAny("to|about|that|called|please|[-:]", TIME_PHRASE_START)}(?![^ ]))`;

/** Every entry of `REQUEST_PATTERNS` contains one of these, so most notes need no further pattern. */
export const REQUEST_KEYWORD = /remind|alarm|alert|notif|ping |nudge|wake|woken| up\b|remember|forget|tell me|let me know/;

export const REQUEST_PATTERNS = Object.values({
  remindMe: `${PREAMBLE}(?:remind|reminder|(?:start|keep) reminding|alert|notify|ping|nudge|alarm) (?:me|us)${MEANS}`,
  beReminded: `${PREAMBLE}(?:be|get) (?:reminded|alerted|notified|woken(?: up)?)`,
  wakeMe: `${PREAMBLE}(?:(?:wake|awaken) (?:me|us)(?: up)?|get (?:me|us) up|(?:help me|make me|make sure i) (?:wake|get) up)${MEANS}`,
  createNoun: `${PREAMBLE}${CREATION_VERB} (?:me )?(?:${DETERMINER} |(?:this|that|and) |\\d (?=(?:new )?${REMINDER_WORD}))?${MODIFIERS}${NOUN}`,
  acquireNoun: `${PREAMBLE}${ACQUISITION_VERB} (?:me )?(?:(?:an?|another) ${MODIFIERS})?${SINGULAR}(?!alarm clock)${NOUN}`,
  turnNounOn: `${PREAMBLE}(?:turn|switch) (?:${DETERMINER} )?${MODIFIERS}(?<noun>alarm on)`,
  haveNounRing: `${PREAMBLE}(?:i need|i want|have) (?:my|the) (?=alarm (?:to )?(?:go off|be set|set|ring|wake))${NOUN}`,
  nounWithDetails: `${CLAUSE_START}${PREAMBLE}${LABEL}${SINGULAR}${NOUN}${DETAILS_AHEAD}`,
  nounAlone: `^(?:new )?(?<modifiers>${TIME_MODIFIER}{0,6})(?<noun>alarm|reminder)(?=(?: ${PUNCTUATION})?$)`,
  needToGetUp: `${CLAUSE_START}(?:i (?:need|want|have) to (?:get up|be up|be awake)|wake)${TIME_AHEAD}`,
  rememberTo: `${PREAMBLE}(?:remember(?= to )|(?:don't|do not)(?: let me)? forget)`,
  tellMe: `${PREAMBLE}(?:tell me(?= to )|(?:tell me|let me know) when (?:it is|it's)(?= \\d| noon| midnight))`,
  remindWithoutObject: `${CLAUSE_START}${PREAMBLE}remind`,
}).map((source) => compilePattern(source));

/** Continues a request that names an alarm or a reminder: "an alarm at 6 to wake me". */
export const PURPOSE_PATTERN = compilePattern(
  "(?:to|and|that will) (?:(?:remind|alert|notify) me|wake me(?: up)?)",
  `(?:to|that|which)(?: will)? (?:go off|goes off|rings?|sounds?)${TIME_AHEAD}`,
);

export const CLOSING_COURTESY_PATTERN = compilePattern(
  `(?:(?<!say )please|(?<=${PUNCTUATION} )(?:thanks|thank you))(?=(?: ${PUNCTUATION}){0,3}$)`,
);
