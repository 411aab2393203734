import { parseCapture } from "./parseCapture";

function expectFireAtInZone(timeZone, text, now, expectedFireAt) {
  setTimeZone(timeZone);

  expect(parseCapture(text, new Date(now)).fireAt).toBe(expectedFireAt);
}

it.each([
  ["Europe/London", "alarm tomorrow at 1:30", "2027-03-27T14:00Z", "2027-03-28T01:30:00.000Z"],
  ["America/New_York", "alarm tomorrow at 2:30", "2027-03-13T19:00Z", "2027-03-14T07:30:00.000Z"],
  ["Pacific/Auckland", "alarm tomorrow at 2:30", "2027-09-25T02:00Z", "2027-09-25T14:30:00.000Z"],
])("moves a skipped time an hour later in %s", expectFireAtInZone);

it.each([
  ["Europe/London", "alarm tomorrow at 1:30", "2027-10-30T13:00Z", "2027-10-31T00:30:00.000Z"],
  ["America/New_York", "alarm tomorrow at 1:30", "2027-11-06T18:00Z", "2027-11-07T05:30:00.000Z"],
  ["Pacific/Auckland", "alarm tomorrow at 2:30", "2027-04-03T01:00Z", "2027-04-03T13:30:00.000Z"],
])("resolves a repeated time to its first instant in %s", expectFireAtInZone);

it.each([
  ["Europe/London", "remind me in 2 hours", "2027-03-28T00:30Z", "2027-03-28T02:30:00.000Z"],
  ["Europe/London", "remind me in 20 minutes", "2027-10-31T01:10Z", "2027-10-31T01:30:00.000Z"],
  ["America/New_York", "remind me in 2 hours", "2027-11-07T04:30Z", "2027-11-07T06:30:00.000Z"],
  ["Pacific/Auckland", "remind me in 2 hours", "2027-04-03T13:00Z", "2027-04-03T15:00:00.000Z"],
])("counts elapsed time across a change in %s for %j", expectFireAtInZone);

it.each([
  ["Europe/London", "remind me tomorrow at 9", "2027-03-27T23:30Z", "2027-03-28T08:00:00.000Z"],
  ["America/New_York", "remind me in 2 days at 9", "2027-11-06T04:30Z", "2027-11-08T14:00:00.000Z"],
  ["Pacific/Auckland", "alarm every Monday at 7", "2027-09-24T02:00Z", "2027-09-26T18:00:00.000Z"],
])("keeps the local time across a change in %s for %j", expectFireAtInZone);

it("keeps the stated localTime of a repeat whose first occurrence is skipped", () => {
  const result = parseCapture("alarm at 1:30 every day", new Date("2027-03-27T14:00"));

  expect(result).toMatchObject({ fireAt: "2027-03-28T01:30:00.000Z", localTime: "01:30" });
});
