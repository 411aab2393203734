import { createLineFixture, createLineFixtures } from "~/test/fixtures/records";

import { convertBodyToLines, convertLinesToBody } from "./conversion";

const CONTEXT = { noteId: "note-1", timestamp: "2027-01-13T14:00:00.000Z", createId: () => "new" };

it("creates numbered lines from the rows of a body", () => {
  expect(convertBodyToLines("- milk\n\n[x] eggs", [], CONTEXT)).toMatchObject([
    { text: "milk", done: false, doneAt: null, position: 0 },
    { text: "eggs", done: true, doneAt: "2027-01-13T14:00:00.000Z", position: 1 },
  ]);
});

it("keeps an open and a done line with equal text apart through a round trip", () => {
  const lines = [createLineFixture({ id: "done", done: true }), createLineFixture({ id: "open", position: 1 })];

  expect(convertBodyToLines(convertLinesToBody(lines), lines, CONTEXT)).toMatchObject([
    { id: "open", done: false },
    { id: "done", done: true },
  ]);
});

it("keeps the text of an unchanged line that starts like a marker", () => {
  const lines = [createLineFixture({ text: "1. dose" })];

  expect(convertBodyToLines("1. dose", lines, CONTEXT)).toEqual(lines);
});

it("matches a previous line to one row only", () => {
  const lines = convertBodyToLines("milk\nmilk", [createLineFixture()], CONTEXT);

  expect(lines.map(({ id }) => id)).toEqual(["line-1", "new"]);
});

it("omits blank lines from the body", () => {
  expect(convertLinesToBody(createLineFixtures(["milk", " ", "eggs", ""]))).toBe("milk\neggs");
});
