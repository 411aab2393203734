const NON_LF_LINE_BREAK = /\r\n?|[\u2028\u2029]/g;
/** Excludes U+200C and U+200D, which emoji sequences and several scripts require. */
const ZERO_WIDTH_SPACES = /[\u200b\u2060\ufeff]+/g;
const NON_BREAKING_SPACE = /[\u00a0\u2007\u202f]/g;
const REPEATED_SPACES_OR_TAB = /[ \t]{2,}|\t/g;

/** Removes the invisible differences between pasted and typed text, and the whitespace around it. */
export function normalizeText(text: string): string {
  return text.replace(ZERO_WIDTH_SPACES, "").trim().replace(NON_LF_LINE_BREAK, "\n").replace(NON_BREAKING_SPACE, " ");
}

export function collapseSpaces(text: string): string {
  return text.replace(REPEATED_SPACES_OR_TAB, " ");
}
