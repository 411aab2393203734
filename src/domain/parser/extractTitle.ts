import type { ReminderRequest } from "./findRequest";
import { joinSourceText, MASK, maskSpans, type Sentence, type Span, type Token } from "./sentence";
import { matchAny, NAMING_WORDS } from "./vocabulary";

const SEPARATORS = new Set(["-", ".", ",", ";", ":", "!", "?", "…", "。"]);
/** Links the request to the title: "remind me to call", "alarm for the gym". */
const LINKING_WORDS = new RegExp(`^(?:please )?${matchAny(NAMING_WORDS, "to|about|of|for|that|please")}(?![^ ])`);
const EMPTY_BRACKETS = / ?\( ?\)/g;

function isSeparator(token: Token | undefined): boolean {
  return token !== undefined && SEPARATORS.has(token.spelling);
}

/** Returns the runs of consecutive tokens outside `removedSpans`. */
function listRemainingRuns({ text, tokens }: Sentence, removedSpans: Span[]): Token[][] {
  const mask = maskSpans(" ".repeat(text.length), removedSpans);
  const runs: Token[][] = [[]];
  for (const token of tokens) {
    if (mask[token.start] === MASK) runs.push([]);
    else runs.at(-1)?.push(token);
  }
  return runs.filter((run) => run.length > 0);
}

function removeLeadingSeparators(tokens: Token[]): Token[] {
  const contentIndex = tokens.findIndex((token) => !isSeparator(token));
  return contentIndex === -1 ? [] : tokens.slice(contentIndex);
}

function removeLinkingWords(run: Token[]): Token[] {
  const tokens = removeLeadingSeparators(run);
  const linkingWords = LINKING_WORDS.exec(tokens.map((token) => token.spelling).join(" "))?.[0].split(" ") ?? [];
  return removeLeadingSeparators(tokens.slice(linkingWords.length));
}

/** Returns `sentence` as typed, without `request`, `timeSpans`, and the words and punctuation that attached them. */
export function extractTitle(sentence: Sentence, request: ReminderRequest, timeSpans: Span[]): string {
  const titleTokens: Token[] = [];
  for (const run of listRemainingRuns(sentence, [...request.wordSpans, ...timeSpans])) {
    const previousToken = titleTokens.at(-1);
    const isFirstAfterRequest = (previousToken?.end ?? 0) <= request.start && run.every((token) => token.start > request.start);
    if (isFirstAfterRequest) titleTokens.push(...removeLinkingWords(run));
    else if (previousToken === undefined || isSeparator(previousToken)) titleTokens.push(...removeLeadingSeparators(run));
    else titleTokens.push(...run);
  }
  while (isSeparator(titleTokens.at(-1))) titleTokens.pop();
  return joinSourceText(titleTokens).replace(EMPTY_BRACKETS, "").trim();
}
