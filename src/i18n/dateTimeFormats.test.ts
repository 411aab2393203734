import { createFakeServices } from "~/test/fakes/createFakeServices";

import { formatDuration, formatTime, formatWeekday, getOrderedWeekdays } from "./dateTimeFormats";

const PREFERENCES = createFakeServices().locale.getPreferences();

it.each([
  [true, /^00:05$/],
  [false, /^12:05\sam$/],
])("formats a time with uses24HourClock %s", (uses24HourClock, expected) => {
  expect(formatTime(new Date("2027-01-13T00:05"), { ...PREFERENCES, uses24HourClock })).toMatch(expected);
});

it("does not reuse a formatter from another time zone", () => {
  const date = new Date("2027-01-13T17:00Z");
  formatTime(date, PREFERENCES);

  setTimeZone("America/New_York");

  expect(formatTime(date, { ...PREFERENCES, timeZone: "America/New_York" })).toBe("12:00");
});

it("names weekday 0 Sunday", () => {
  expect(formatWeekday(0, "weekdayLong", PREFERENCES)).toBe("Sunday");
});

it("starts the week on the phone's first weekday", () => {
  expect(getOrderedWeekdays({ ...PREFERENCES, firstWeekday: 6 })).toEqual([6, 0, 1, 2, 3, 4, 5]);
});

it.each([
  [5.9, "0:05"],
  [300, "5:00"],
])("formats %d seconds as %s", (durationSec, expected) => {
  expect(formatDuration(durationSec)).toBe(expected);
});
