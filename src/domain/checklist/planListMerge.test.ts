import { createLineFixture } from "~/test/fixtures/records";

import { planListMerge } from "./planListMerge";

const LINES = [
  createLineFixture({ id: "cream", text: "Crème", done: true }),
  createLineFixture({ id: "done-milk", text: "milk", done: true }),
  createLineFixture({ id: "open-milk", text: "milk" }),
];

it.each([
  ["reopens a done line, ignoring case and accents", { text: "creme", done: false }, ["cream"], []],
  ["prefers an open line to a done one", { text: "Milk", done: false }, [], []],
  ["keeps a done line that is captured as done", { text: "creme", done: true }, [], []],
  ["adds a line with no match", { text: "tea", done: false }, [], [{ text: "tea", done: false }]],
])("%s", (_name, capturedLine, reopenedLineIds, addedLines) => {
  expect(planListMerge(LINES, [capturedLine])).toEqual({ reopenedLineIds, addedLines });
});
