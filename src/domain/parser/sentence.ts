import { getCanonicalSpelling, ORDINAL_UNIT_WORDS, TENS_WORDS, UNIT_WORDS } from "./spelling";

/** A range of `Sentence.text`; `end` is exclusive. */
export interface Span {
  start: number;
  end: number;
}

export interface Token extends Span {
  spelling: string;
  sourceText: string;
  hasLeadingSpace: boolean;
}

/** One row of input, prepared so that patterns need no allowance for letter case, spacing or abbreviations. */
export interface Sentence {
  /** The canonical spellings of `tokens`, joined by single spaces: "At 5P.M.!" is "at 5 pm !". */
  text: string;
  tokens: Token[];
}

/** Replaces each character of a matched span, so that no later pattern matches it again. */
export const MASK = "_";

/** In order of precedence. */
const TOKEN_PATTERNS = {
  urlOrEmail: /(?:https?:\/\/|www\.)\S+|(?<!\S)[\w.+-]{1,64}@[\w-]+\.[a-z]{2}\S*/,
  clockDigits: /\d{1,2}(?: ?: ?|\.| \. )\d\d(?::\d\d)?(?![\d.]\d|\d)/,
  numericDate: /\d{1,4}[/.-]\d{1,2}[/.-]\d{1,4}|\d{1,2} ?\/ ?\d{1,2}\b/,
  number: /\d+(?:\.\d+|(?:,\d{3})+|(?:st|nd|rd| ?th)\b)?/,
  meridiem: /[ap] ?\.? ?m\b(?:(?<=\. ?m) ?\.)?/,
  oClock: /['‘’]?o ?['‘’]? ?clock/,
  splitCompound: /(?:wake ?- ?up|mid(?: ?- ?| )(?:day|night))\b/,
  compoundNumber: new RegExp(`(?:${TENS_WORDS})(?: ?- ?| )(?:${ORDINAL_UNIT_WORDS}|${UNIT_WORDS})\\b`),
  word: /[a-z\u00c0-\u024f]+(?:(?:['‘’]| ' )(?:s|t|d|m|ll|re|ve)\b)?/,
  symbol: /\S/,
};
const TOKEN = new RegExp(
  Object.values(TOKEN_PATTERNS)
    .map((pattern) => pattern.source)
    .join("|"),
  "gi",
);
const FULL_WIDTH_ASCII = /[\uff01-\uff5e]+/g;

export function tokenizeSentence(row: string): Sentence {
  const halfWidthRow = row.replace(FULL_WIDTH_ASCII, (characters) => characters.normalize("NFKC"));
  const tokens: Token[] = [];
  let start = 0;
  let previousSourceEnd = 0;
  for (const match of findMatches(halfWidthRow, TOKEN)) {
    const spelling = getCanonicalSpelling(match[0]);
    const sourceEnd = match.index + match[0].length;
    const sourceText = row.slice(match.index, sourceEnd);
    tokens.push({
      start,
      end: start + spelling.length,
      spelling,
      sourceText,
      hasLeadingSpace: match.index > previousSourceEnd,
    });
    start += spelling.length + 1;
    previousSourceEnd = sourceEnd;
  }
  return { text: tokens.map((token) => token.spelling).join(" "), tokens };
}

/** Returns `tokens` as they were typed. */
export function joinSourceText(tokens: Token[]): string {
  return tokens
    .map((token, index) => (token.hasLeadingSpace && index > 0 ? ` ${token.sourceText}` : token.sourceText))
    .join("");
}

export function getSourceText({ tokens }: Sentence, span: Span): string {
  return joinSourceText(tokens.filter((token) => token.end > span.start && token.start < span.end));
}

/** Compiles a global pattern that matches any of `alternatives` as whole tokens of `Sentence.text`. */
export function compilePattern(...alternatives: string[]): RegExp {
  return new RegExp(`(?<![^ ])(?:${alternatives.join("|")})(?![^ ])`, "g");
}

/** Returns every match of the global `pattern`. Unlike `matchAll`, it does not copy the pattern on each call. */
export function findMatches(text: string, pattern: RegExp): RegExpExecArray[] {
  const matches: RegExpExecArray[] = [];
  for (let match = pattern.exec(text); match !== null; match = pattern.exec(text)) matches.push(match);
  return matches;
}

export function getMatchSpan(match: RegExpExecArray): Span {
  return { start: match.index, end: match.index + match[0].length };
}

export function maskSpans(text: string, spans: Span[]): string {
  return spans.reduce((masked, { start, end }) => masked.slice(0, start) + MASK.repeat(end - start) + masked.slice(end), text);
}

export function getEnclosingSpan(spans: Span[]): Span {
  return { start: Math.min(...spans.map((span) => span.start)), end: Math.max(...spans.map((span) => span.end)) };
}

export function getTextBetween(text: string, first: Span, second: Span): string {
  return text.slice(Math.min(first.end, second.end), Math.max(first.start, second.start));
}

/** Returns true if one of `words` directly precedes `span` in `Sentence.text`. */
export function isPrecededBy(text: string, { start }: Span, words: string[]): boolean {
  return words.some((word) => text.endsWith(word, start - 1) && (text[start - word.length - 2] ?? " ") === " ");
}
