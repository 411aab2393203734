const LINE_BREAK = /\r\n|[\n\r\u2028\u2029]/;

/** Splits `text` at every kind of line break. Blank rows are kept. */
export function splitRows(text: string): string[] {
  return text.split(LINE_BREAK);
}

/** Returns the trimmed rows of `text` that are not blank. */
export function getNonBlankRows(text: string): string[] {
  return splitRows(text)
    .map((row) => row.trim())
    .filter((row) => row !== "");
}

/** Returns the non-blank rows of `text` as one row, separated by spaces. */
export function joinRows(text: string): string {
  return getNonBlankRows(text).join(" ");
}
