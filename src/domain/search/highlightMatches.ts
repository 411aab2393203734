import { foldText } from "@/domain/text/foldText";

const EXCERPT_LEADING_WORD_COUNT = 4;
const EXCERPT_WORD_COUNT = 30;

export interface TextSegment {
  text: string;
  isMatch: boolean;
}

export function containsAnyTerm(text: string, terms: readonly string[]): boolean {
  const foldedText = foldText(text);
  return terms.some((term) => foldedText.includes(term));
}

/** Returns the words of `row` around its first match, so that the match is visible in a few rendered lines. */
export function getMatchExcerpt(row: string, terms: readonly string[]): string {
  const words = row.split(" ");
  const matchIndex = words.findIndex((word) => containsAnyTerm(word, terms));
  const startIndex = Math.max(0, matchIndex - EXCERPT_LEADING_WORD_COUNT);
  const excerpt = words.slice(startIndex, startIndex + EXCERPT_WORD_COUNT).join(" ");
  return startIndex > 0 ? `…${excerpt}` : excerpt;
}

/** Returns one flag for each code unit of `foldedText`: true inside an occurrence of a term. */
function getMatchFlags(foldedText: string, terms: readonly string[]): boolean[] {
  const flags = new Array<boolean>(foldedText.length).fill(false);
  for (const term of terms) {
    for (let index = foldedText.indexOf(term); index !== -1; index = foldedText.indexOf(term, index + term.length)) {
      flags.fill(true, index, index + term.length);
    }
  }
  return flags;
}

/** Splits `text` into alternating matching and other segments that concatenate to `text`. */
export function highlightMatches(text: string, terms: readonly string[]): TextSegment[] {
  // Folding can change the length, so each character is folded alone to map offsets back to `text`.
  const characters = [...text].map((original) => ({ original, folded: foldText(original) }));
  const flags = getMatchFlags(characters.map(({ folded }) => folded).join(""), terms);
  const segments: TextSegment[] = [];
  let foldedLength = 0;
  for (const { original, folded } of characters) {
    foldedLength += folded.length;
    const isMatch = flags[foldedLength - 1] ?? false;
    const lastSegment = segments.at(-1);
    if (lastSegment?.isMatch === isMatch) lastSegment.text += original;
    else segments.push({ text: original, isMatch });
  }
  return segments;
}
