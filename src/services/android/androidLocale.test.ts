import { getCalendars } from "expo-localization";

import { FakeLifecycle } from "~/test/fakes/FakeLifecycle";

import { createAndroidLocale } from "./androidLocale";

jest.mock("expo-localization", () => ({
  Weekday: { SUNDAY: 1 },
  getCalendars: jest.fn(),
  getLocales: () => [{ languageTag: "en-GB" }],
}));

const CALENDAR = { timeZone: "Europe/London", uses24hourClock: true, firstWeekday: 2 };

let lifecycle;
let locale;

beforeEach(() => {
  getCalendars.mockReturnValue([CALENDAR]);
  lifecycle = new FakeLifecycle();
  locale = createAndroidLocale(lifecycle);
});

it("returns the phone's preferences with a zero-based first weekday", () => {
  expect(locale.getPreferences()).toEqual({
    languageTag: "en-GB",
    timeZone: "Europe/London",
    uses24HourClock: true,
    firstWeekday: 1,
  });
});

it("returns the same object after a resume without a change", () => {
  const initialPreferences = locale.getPreferences();

  lifecycle.setActive(true);

  expect(locale.getPreferences()).toBe(initialPreferences);
});

it("reads a changed preference on resume", () => {
  getCalendars.mockReturnValue([{ ...CALENDAR, uses24hourClock: false }]);

  lifecycle.setActive(true);

  expect(locale.getPreferences().uses24HourClock).toBe(false);
});
