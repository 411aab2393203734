import { createLineFixture, createLineFixtures, createNoteFixture } from "~/test/fixtures/records";

import { getCardRows } from "./getCardRows";

const CHECKLIST = createNoteFixture({ isChecklist: true });
const DONE_LINE = createLineFixture({ text: "milk", done: true });
const LINES = [DONE_LINE, ...createLineFixtures(["a", "b", "c", "d"])];

it.each([
  ["the first three open lines", CHECKLIST, LINES, [], ["a", "b", "c"]],
  ["no done line", CHECKLIST, [DONE_LINE], [], []],
  ["a done line that matches the search", CHECKLIST, LINES, ["mil"], ["milk"]],
  ["the usual rows when no row matches", CHECKLIST, LINES, ["title"], ["a", "b", "c"]],
  ["the non-blank rows of a text note", createNoteFixture({ body: "x\n\ny" }), LINES, [], ["x", "y"]],
  ["at most 200 characters of a row", createNoteFixture({ body: "x".repeat(300) }), [], [], ["x".repeat(200)]],
])("returns %s", (_name, note, lines, terms, expectedTexts) => {
  expect(getCardRows(note, lines, terms).map(({ text }) => text)).toEqual(expectedTexts);
});
