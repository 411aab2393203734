const NON_ASCII_RUN = /[^\0-\x7f]+/g;
const COMBINING_ACCENT = /[\u0300-\u036f]/g;

/** Characters that people type in a plainer form, and that Unicode decomposition leaves unchanged. */
const PLAIN_FORMS: Record<string, string> = {
  ß: "ss",
  æ: "ae",
  œ: "oe",
  ø: "o",
  ł: "l",
  đ: "d",
  ı: "i",
  ς: "σ",
  "’": "'",
  "‘": "'",
  "“": '"',
  "”": '"',
};
const HAS_PLAIN_FORM = new RegExp(`[${Object.keys(PLAIN_FORMS).join("")}]`, "g");

function removeAccents(text: string): string {
  return text
    .normalize("NFKD")
    .toLowerCase()
    .replace(COMBINING_ACCENT, "")
    .replace(HAS_PLAIN_FORM, (character) => PLAIN_FORMS[character] ?? character);
}

/** Returns `text` in lower case and without accents, for comparison. The length can change. */
export function foldText(text: string): string {
  return text.toLowerCase().replace(NON_ASCII_RUN, removeAccents);
}
