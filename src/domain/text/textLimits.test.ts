import fc from "fast-check";

import { splitAtWordBoundary, splitIntoChunks, truncateText } from "./textLimits";

it.each([
  ["abcd", "abc"],
  ["ab😀", "ab"],
  ["a😀b", "a😀"],
])("truncates %j to %j with maxLength 3", (text, expected) => {
  expect(truncateText(text, 3)).toBe(expected);
});

it.each([
  ["ab cd", "ab cd", ""],
  ["ab cd ef", "ab cd", "ef"],
  ["ab cdef", "ab", "cdef"],
  ["abcd😀", "abcd", "😀"],
])("splits %j into %j and %j with maxLength 5", (text, head, tail) => {
  expect(splitAtWordBoundary(text, 5)).toEqual({ head, tail });
});

it("splits any text into well-formed chunks within the limit that lose only whitespace", () => {
  const textArbitrary = fc.string({ unit: fc.constantFrom("a", "b", "😀", " ", "\n"), size: "medium" });
  const property = fc.property(textArbitrary, fc.integer({ min: 2, max: 9 }), (text, maxLength) => {
    const chunks = splitIntoChunks(text, maxLength);

    expect(chunks.filter((chunk) => chunk.length > maxLength || !chunk.isWellFormed())).toEqual([]);
    expect(chunks.join("").replace(/\s/g, "")).toBe(text.replace(/\s/g, ""));
  });

  fc.assert(property, { seed: 1 });
});
