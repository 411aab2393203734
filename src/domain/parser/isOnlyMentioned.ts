import { MANAGEMENT_VERB, PREAMBLE, REMINDER_WORD } from "./requestPatterns";
import type { Span } from "./sentence";
import { DETERMINER, matchAny, TIME_PHRASE_START } from "./vocabulary";

const CLAUSE_SEPARATOR = /(?:^| )[-.,;:!?] /;
const QUESTION_START = matchAny(
  "(?:what|how|where|who)(?:'?s)?|when's|which|why|is|are|was|were|did|does|has",
  "(?:do|have|should) (?:i|you|we)|will (?:my|the|it|i)|when (?:is|are|was|will|do|does|did)",
);
const QUESTION = new RegExp(`^${PREAMBLE}(?!is it possible)${QUESTION_START} `);

/** Tested on the words of the clause that precede the request. */
const MENTION_PREFIXES = Object.values({
  indirectQuestion: "\\b(?:check|see|confirm|know|tell me) (?:if|whether|that|how|what|when) ",
  management: `\\b${MANAGEMENT_VERB} (?:\\S+ ){0,5}${REMINDER_WORD} `,
  negation: "\\b(?:don't|not|never|didn't|won't|can't|no need|forgot)(?: to)? $",
  narration: `(?:^| )${matchAny("i|i've|you|he|she|they|we|who|that|which|had|have|already|always|any|all", DETERMINER)} $`,
}).map((source) => new RegExp(source));

/** Tested on the words that follow the request: "remind me what alarms I have". */
const MENTION_SUFFIXES = Object.values({
  embeddedQuestion: `^ (?:what|which|how many|if|whether|when) (?:\\S+ ){0,5}${REMINDER_WORD}\\b`,
  existingReminders: "^ (?:of|about) (?:\\S+ ){0,2}(?:alarms|reminders)\\b",
}).map((source) => new RegExp(source));

/** "These photos remind me of Sunday" states a resemblance. */
const RESEMBLANCE = /^remind (?:me|us) of /;
const STARTS_WITH_TIME = new RegExp(`^${TIME_PHRASE_START} `);

/** Returns true if the request wording at `span` of `Sentence.text` is part of a question, a statement or another command. */
export function isOnlyMentioned(text: string, span: Span): boolean {
  const clausePrefix = text.slice(0, span.start).split(CLAUSE_SEPARATOR).at(-1) ?? "";
  const textFromRequest = text.slice(span.start);
  const hasSubject = clausePrefix !== "" && !STARTS_WITH_TIME.test(clausePrefix);
  return (
    QUESTION.test(clausePrefix + textFromRequest) ||
    MENTION_PREFIXES.some((pattern) => pattern.test(clausePrefix)) ||
    MENTION_SUFFIXES.some((pattern) => pattern.test(text.slice(span.end))) ||
    (hasSubject && RESEMBLANCE.test(textFromRequest))
  );
}
