import { createLineFixture } from "~/test/fixtures/records";

import { markLineDone, reopenLineAtEnd, reopenLineAtPosition } from "./lineState";

const DONE_LINE = createLineFixture({ done: true, position: 9 });

it("keeps the doneAt of a line that is already done", () => {
  expect(markLineDone(DONE_LINE, "2027-01-13T14:00:00.000Z")).toBe(DONE_LINE);
});

it("reopens a line at its earlier position", () => {
  expect(reopenLineAtPosition(DONE_LINE)).toMatchObject({ done: false, doneAt: null, position: 9 });
});

it.each([
  [[4, 2], 5],
  [[], 0],
])("reopens a line after open positions %j at position %i", (positions, expectedPosition) => {
  const openLines = positions.map((position) => createLineFixture({ position }));

  expect(reopenLineAtEnd(DONE_LINE, [DONE_LINE, ...openLines]).position).toBe(expectedPosition);
});
