/** A run of commas or semicolons, except the thousands separator of "1,000". */
const ITEM_SEPARATOR = /(?:[;，；、]|,(?!(?<=\d,)\d{3}(?!\d)))[ ,;]*/;
const FINAL_PUNCTUATION = /[.!。]{1,3}$/;
const LEADING_AND = /^and /i;
const AND_SEPARATOR = / and /gi;

function splitAtFinalAnd(item: string): string[] {
  const finalAnd = item.match(AND_SEPARATOR)?.at(-1);
  if (finalAnd === undefined) return [item];
  const index = item.lastIndexOf(finalAnd);
  return [item.slice(0, index), item.slice(index + finalAnd.length)];
}

/** Splits a one-line list at its separators and at the "and" before its last item. */
export function splitInlineItems(row: string): string[] {
  const items = row.replace(FINAL_PUNCTUATION, "").split(ITEM_SEPARATOR).filter(Boolean);
  const lastItem = items.pop();
  if (lastItem === undefined) return [];
  const hasSerialComma = items.length > 0 && LEADING_AND.test(lastItem);
  return items.concat(hasSerialComma ? lastItem.replace(LEADING_AND, "") : splitAtFinalAnd(lastItem));
}
