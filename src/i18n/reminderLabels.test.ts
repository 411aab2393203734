import { createFakeServices } from "~/test/fakes/createFakeServices";
import { createReminderFixture, TEST_START_TIME } from "~/test/fixtures/records";

import { formatDayAndTime, formatOccurrence, formatReminder, formatTimeUntil } from "./reminderLabels";

const NOW = new Date(TEST_START_TIME);
const PREFERENCES = createFakeServices().locale.getPreferences();

it.each([
  ["2027-01-12T23:59", "Yesterday 23:59"],
  ["2027-01-14T00:00", "Tomorrow 00:00"],
  ["2027-01-19T09:00", "Tue 09:00"],
  ["2027-01-20T09:00", "20 Jan 09:00"],
  ["2028-03-15T09:00", "15 Mar 2028 09:00"],
])("labels %s as %j", (time, expected) => {
  expect(formatDayAndTime(new Date(time), NOW, PREFERENCES)).toBe(expected);
});

it("calls the day after a 23-hour day tomorrow", () => {
  expect(formatOccurrence(new Date("2027-03-29T09:00"), new Date("2027-03-28T12:00"), PREFERENCES)).toBe("tomorrow at 09:00");
});

it.each([
  ["2027-01-13T14:00:01", "1 min"],
  ["2027-01-13T17:00", "3 h"],
  ["2027-01-13T17:30", "3 h 30 min"],
  ["2027-01-17T09:00", "4 days"],
])("formats the time until %s as %j", (time, expected) => {
  expect(formatTimeUntil(new Date(time), NOW)).toBe(expected);
});

it.each([
  ["a one-off", "Today 17:00", {}],
  ["a snooze", "Snoozed to 14:10", { snoozeUntil: "2027-01-13T14:10:00.000Z" }],
  ["a weekly repeat", "Mon, Sun 08:00", { repeat: "weekly", weekdays: [0, 1], localTime: "08:00" }],
  [
    "a repeat due in the skipped hour",
    "Daily 01:30",
    { repeat: "daily", localTime: "01:30", fireAt: "2027-03-28T01:30:00.000Z" },
  ],
])("labels %s as %j", (_name, expected, fields) => {
  expect(formatReminder(createReminderFixture(fields), NOW, PREFERENCES)).toBe(expected);
});
