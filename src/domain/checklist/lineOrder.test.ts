import { createLineFixture, createLineFixtures } from "~/test/fixtures/records";

import { countLines, getLinesInDisplayOrder, insertLines, moveLine } from "./lineOrder";

const MIXED_LINES = [
  createLineFixture({ id: "d", done: true, doneAt: "2027-01-13T12:00:00.000Z", position: 0 }),
  createLineFixture({ id: "b", position: 3 }),
  createLineFixture({ id: "c", done: true, doneAt: "2027-01-13T11:00:00.000Z", position: 1 }),
  createLineFixture({ id: "a", position: 2 }),
];

function getDisplayOrder(lines) {
  return getLinesInDisplayOrder(lines)
    .map(({ id }) => id)
    .join("");
}

it("orders open lines by position, then done lines by doneAt", () => {
  expect(getDisplayOrder(MIXED_LINES)).toBe("abcd");
});

it("counts open and done lines", () => {
  expect(countLines(MIXED_LINES.slice(1))).toEqual({ openCount: 2, doneCount: 1 });
});

it.each([
  ["c", { side: "before", lineId: "a" }, "cab"],
  ["a", { side: "after", lineId: "b" }, "bac"],
  ["a", { side: "end" }, "bca"],
  ["a", { side: "before", lineId: "absent" }, "bca"],
  ["absent", { side: "before", lineId: "a" }, "abc"],
])("moves %s to anchor %j", (lineId, anchor, expectedOrder) => {
  expect(getDisplayOrder(moveLine(createLineFixtures(["a", "b", "c"]), lineId, anchor))).toBe(expectedOrder);
});

it("keeps the identity of a line whose position does not change", () => {
  const lines = createLineFixtures(["a", "b"]);

  expect(insertLines(lines, createLineFixtures(["c"]), { side: "after", lineId: "a" })[0]).toBe(lines[0]);
});
