import { createLineFixtures, createNoteFixture } from "~/test/fixtures/records";

import { matchesAllTerms, parseSearchTerms } from "./matchNote";

const LINES = createLineFixtures(["Crème fraîche", "eggs (6)"]);

it.each([
  ["CREME", true],
  [" eggs  shöp ", true],
  ["(6)", true],
  ["eggs tea", false],
  ["fraicheeggs", false],
])("matching %j against a checklist gives %s", (query, expected) => {
  const note = createNoteFixture({ title: "Shopping", isChecklist: true });

  expect(matchesAllTerms(note, LINES, parseSearchTerms(query))).toBe(expected);
});

it.each([
  ["tea", true],
  ["eggs", false],
])("matching %j against a text note with hidden lines gives %s", (term, expected) => {
  expect(matchesAllTerms(createNoteFixture({ body: "Tea" }), LINES, [term])).toBe(expected);
});
