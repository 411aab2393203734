import { getLocalTime, getStartOfDay, getStartOfMinute, isSameLocalDate, resolveLocalTime } from "./localTime";

it("formats the wall-clock time with leading zeros", () => {
  expect(getLocalTime(new Date("2027-07-01T06:05Z"))).toBe("07:05");
});

it.each([
  ["a skipped time to an hour later", "2027-03-27T12:00", "2027-03-28T02:30+01:00"],
  ["a repeated time to its first instant", "2027-10-30T12:00", "2027-10-31T01:30+01:00"],
  ["a day offset across a year end", "2027-12-31T12:00", "2028-01-01T01:30Z"],
])("resolves %s", (_name, date, expected) => {
  expect(resolveLocalTime(new Date(date), "01:30", 1)).toEqual(new Date(expected));
});

it("starts a day whose midnight is skipped at 01:00", () => {
  setTimeZone("America/Havana");

  expect(getStartOfDay(new Date("2027-03-14T12:00"))).toEqual(new Date("2027-03-14T01:00-04:00"));
});

it("keeps the start of a minute in the second pass of a repeated hour", () => {
  expect(getStartOfMinute(new Date("2027-10-31T01:30:45Z"))).toEqual(new Date("2027-10-31T01:30Z"));
});

it.each([
  ["2027-07-01T22:59Z", true],
  ["2027-07-01T23:00Z", false],
])("isSameLocalDate of 1 July and %s is %s", (time, expected) => {
  expect(isSameLocalDate(new Date("2027-07-01T12:00"), new Date(time))).toBe(expected);
});
