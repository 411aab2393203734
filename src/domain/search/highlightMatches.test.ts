import { getMatchExcerpt, highlightMatches } from "./highlightMatches";

it.each([
  ["Milk and milk", ["milk"], "[Milk] and [milk]"],
  ["abcde", ["abc", "cd"], "[abcd]e"],
  ["Straße 12", ["strasse", "2"], "[Straße] 1[2]"],
  ["Cafe\u0301 noir", ["cafe"], "[Cafe\u0301] noir"],
  ["😀 tea", ["tea"], "😀 [tea]"],
  ["tea", [], "tea"],
])("highlights %j with terms %j as %j", (text, terms, expected) => {
  const segments = highlightMatches(text, terms);

  expect(segments.map((segment) => (segment.isMatch ? `[${segment.text}]` : segment.text)).join("")).toBe(expected);
});

it.each([
  ["g", "…c d e f g"],
  ["e", "a b c d e f g"],
])("starts the excerpt for %j at most four words before the match", (term, expected) => {
  expect(getMatchExcerpt("a b c d e f g", [term])).toBe(expected);
});
