import { createLineFixture, createReminderFixture } from "~/test/fixtures/records";

import { getLinesToReopen, getTargetDoneAt } from "./targetLines";

function createDoneLine(time) {
  return createLineFixture({ done: true, doneAt: new Date(time).toISOString() });
}

describe("getTargetDoneAt", () => {
  const DONE_LINES = [createDoneLine("2027-01-13T09:00"), createDoneLine("2027-01-13T08:00")];

  it.each([
    ["all lines are done", DONE_LINES, "2027-01-13T09:00:00.000Z"],
    ["one line is open", [...DONE_LINES, createLineFixture()], null],
    ["there is no line", [], null],
  ])("when %s", (_name, lines, expected) => {
    expect(getTargetDoneAt(lines)).toBe(expected);
  });
});

describe("getLinesToReopen for a repeat that is first due on Friday 15 January", () => {
  const REMINDER = createReminderFixture({
    repeat: "weekly",
    weekdays: [5],
    localTime: "08:00",
    fireAt: "2027-01-15T08:00:00.000Z",
  });

  it.each([
    ["2027-01-14T23:59", "2027-01-15T00:00", 1],
    ["2027-01-14T23:59", "2027-01-17T12:00", 1],
    ["2027-01-15T00:00", "2027-01-21T23:59", 0],
    ["2027-01-01T12:00", "2027-01-14T12:00", 0],
  ])("with a line done at %s, at %s, has length %i", (doneTime, now, expectedCount) => {
    expect(getLinesToReopen(REMINDER, [createDoneLine(doneTime)], new Date(now))).toHaveLength(expectedCount);
  });
});
