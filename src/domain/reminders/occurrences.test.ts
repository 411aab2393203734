import cases from "~/test/scenarios/next-occurrence.json";

import { getDueWeekdays, getNextOccurrence } from "./occurrences";

describe("getNextOccurrence", () => {
  // NextOccurrenceTest.kt runs the same table.
  it.each(cases.map((testCase) => [testCase.name, testCase]))("%s", (_name, { zone, localTime, weekdays, after, expected }) => {
    setTimeZone(zone);

    const occurrence = getNextOccurrence({ repeat: "weekly", weekdays, localTime }, new Date(after));

    expect(occurrence).toEqual(new Date(expected));
  });

  it("returns null for a one-off", () => {
    const occurrence = getNextOccurrence({ repeat: "none", weekdays: [], localTime: null }, new Date("2027-01-13T14:00"));

    expect(occurrence).toBeNull();
  });

  it("returns null for a weekly repeat with no weekday", () => {
    const occurrence = getNextOccurrence({ repeat: "weekly", weekdays: [], localTime: "08:00" }, new Date("2027-01-13T14:00"));

    expect(occurrence).toBeNull();
  });
});

describe("getDueWeekdays", () => {
  it.each([
    ["none", [], []],
    ["daily", [], [0, 1, 2, 3, 4, 5, 6]],
    ["weekdays", [], [1, 2, 3, 4, 5]],
    ["weekly", [2, 4], [2, 4]],
  ])("expands repeat %s with weekdays %j to %j", (repeat, weekdays, expected) => {
    expect(getDueWeekdays({ repeat, weekdays })).toEqual(expected);
  });
});
