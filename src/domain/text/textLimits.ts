function isHighSurrogate(codeUnit: number): boolean {
  return codeUnit >= 0xd800 && codeUnit <= 0xdbff;
}

/** Returns at most `maxLength` UTF-16 code units of `text`, without splitting a surrogate pair. */
export function truncateText(text: string, maxLength: number): string {
  if (text.length <= maxLength) return text;
  return text.slice(0, isHighSurrogate(text.charCodeAt(maxLength - 1)) ? maxLength - 1 : maxLength);
}

/**
 * Splits `text` into a `head` of at most `maxLength` code units and the remaining `tail`, at the last space or line break
 * that fits. Only the whitespace at the boundary is dropped. A word longer than `maxLength` is split inside.
 */
export function splitAtWordBoundary(text: string, maxLength: number): { head: string; tail: string } {
  if (text.length <= maxLength) return { head: text, tail: "" };
  const whitespaceIndex = Math.max(text.lastIndexOf(" ", maxLength), text.lastIndexOf("\n", maxLength));
  const splitIndex = whitespaceIndex > 0 ? whitespaceIndex : truncateText(text, maxLength).length;
  return { head: text.slice(0, splitIndex).trimEnd(), tail: text.slice(splitIndex).trimStart() };
}

/** Splits `text` at word boundaries into non-empty chunks of at most `maxLength` code units. */
export function splitIntoChunks(text: string, maxLength: number): string[] {
  const chunks: string[] = [];
  let remainingText = text;
  while (remainingText !== "") {
    const { head, tail } = splitAtWordBoundary(remainingText, maxLength);
    if (head !== "") chunks.push(head);
    remainingText = tail;
  }
  return chunks;
}
