import { createLineFixture } from "~/test/fixtures/records";

import { needsSplitting, splitLineInput, suggestDoneLines } from "./lineInput";

it.each([
  ["500 characters", false, "a".repeat(500)],
  ["501 characters", true, "a".repeat(501)],
  ["a line break", true, "a\rb"],
])("needsSplitting of %s is %s", (_name, expected, text) => {
  expect(needsSplitting(text)).toBe(expected);
});

it.each([
  ["tea - green", "tea \n- green", ["tea", "- green"]],
  ["tea", "tea\n", ["tea", ""]],
  ["", "- tea\r\n\r\n- jam\n", ["tea", "jam"]],
])("splits the change from %j to %j into %j", (previousText, inputText, expectedTexts) => {
  expect(splitLineInput(previousText, inputText).map(({ text }) => text)).toEqual(expectedTexts);
});

it.each([
  ["CRE", ["Crème", "Cress"]],
  ["c", ["Crème", "Cress", "Cod"]],
  ["ress", []],
  [" ", []],
])("suggests for %j the done lines %j", (typedText, expectedTexts) => {
  const doneLines = ["Crème", "Cress", "Cod", "Cake"].map((text) => createLineFixture({ text, done: true }));

  const suggestions = suggestDoneLines([createLineFixture({ text: "Cream" }), ...doneLines], typedText);

  expect(suggestions.map(({ text }) => text)).toEqual(expectedTexts);
});
