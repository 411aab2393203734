import { parseCapture } from "./parseCapture";

const WEDNESDAY_AFTERNOON = new Date("2027-01-13T14:00");

function expectFireAt(text, expectedLocalDateTime) {
  expect(parseCapture(text, WEDNESDAY_AFTERNOON).fireAt).toBe(new Date(expectedLocalDateTime).toISOString());
}

describe("bare hours", () => {
  it.each([
    ["remind me at 5", "2027-01-13T17:00"],
    ["remind me at 1:30", "2027-01-14T01:30"],
    ["remind me at 2", "2027-01-14T02:00"],
    ["remind me today at 11", "2027-01-13T23:00"],
    ["remind me today at 1", "2027-01-14T01:00"],
    ["alarm for 6", "2027-01-13T18:00"],
  ])("resolves %j to the next occurrence, %s", expectFireAt);

  it.each([
    ["wake me at 5", "2027-01-14T05:00"],
    ["remind me at 5 in the morning", "2027-01-14T05:00"],
    ["remind me at 6 about the morning run", "2027-01-14T06:00"],
  ])("resolves %j as am, %s", expectFireAt);

  it.each([
    ["alarm at 6:30 every weekday", "2027-01-14T06:30"],
    ["alarm on Friday at 3", "2027-01-15T03:00"],
  ])("resolves the alarm %j as written, %s", expectFireAt);

  it.each([
    ["remind me tomorrow at 1", "2027-01-14T13:00"],
    ["remind me tomorrow at 6:45", "2027-01-14T18:45"],
    ["remind me tomorrow at 7", "2027-01-14T07:00"],
    ["remind me every Friday at 11", "2027-01-15T11:00"],
  ])("resolves the standard reminder %j to daytime, %s", expectFireAt);
});

describe("clock times", () => {
  it.each([
    ["remind me at 12", "2027-01-14T12:00"],
    ["remind me at noon", "2027-01-14T12:00"],
    ["remind me at midnight", "2027-01-14T00:00"],
    ["remind me on Friday at midnight", "2027-01-16T00:00"],
    ["remind me on Friday at 12:15am", "2027-01-15T00:15"],
    ["remind me at 17:30", "2027-01-13T17:30"],
    ["remind me at 06:30", "2027-01-14T06:30"],
    ["remind me at 5.30pm", "2027-01-13T17:30"],
    ["remind me at 615am", "2027-01-14T06:15"],
    ["remind me at 0515 hrs", "2027-01-14T05:15"],
    ["remind me at 7a", "2027-01-14T07:00"],
    ["remind me at four o’clock", "2027-01-13T16:00"],
    ["remind me at seven thirty", "2027-01-13T19:30"],
    ["remind me at seven forty-five", "2027-01-13T19:45"],
    ["remind me at six oh five", "2027-01-13T18:05"],
    ["remind me at half past six", "2027-01-13T18:30"],
    ["remind me at quarter to one", "2027-01-14T12:45"],
    ["remind me at 10 minutes to midnight", "2027-01-13T23:50"],
    ["remind me tonight at 1", "2027-01-14T01:00"],
    ["remind me about class on Friday from 7 to 9pm", "2027-01-15T19:00"],
  ])("resolves %j to %s", expectFireAt);
});

describe("default hours", () => {
  it.each([
    ["remind me tomorrow", "2027-01-14T09:00"],
    ["remind me every Friday", "2027-01-15T09:00"],
    ["remind me in the morning", "2027-01-14T09:00"],
    ["remind me this afternoon", "2027-01-13T15:00"],
    ["remind me tmrw evening", "2027-01-14T18:00"],
    ["remind me tonight", "2027-01-13T20:00"],
    ["remind me Sat night", "2027-01-16T20:00"],
  ])("resolves %j to %s", expectFireAt);
});

describe("durations and dates", () => {
  it.each([
    ["remind me in 20 minutes", "2027-01-13T14:20"],
    ["remind me in twenty-five mins", "2027-01-13T14:25"],
    ["remind me in an hour and a half", "2027-01-13T15:30"],
    ["remind me 3 hours from now", "2027-01-13T17:00"],
    ["alarm for half an hour", "2027-01-13T14:30"],
    ["remind me in 3 days at 5", "2027-01-16T17:00"],
    ["remind me the day after tomorrow", "2027-01-15T09:00"],
    ["remind me on Wednesday at 5pm", "2027-01-13T17:00"],
    ["remind me on Wednesday at 1pm", "2027-01-20T13:00"],
    ["remind me next Wednesday at 5pm", "2027-01-20T17:00"],
    ["remind me about next Fridays class", "2027-01-15T09:00"],
    ["remind me next Friday", "2027-01-15T09:00"],
    ["remind me Friday next week", "2027-01-22T09:00"],
    ["remind me this weekend", "2027-01-16T09:00"],
    ["remind me on 15 March", "2027-03-15T09:00"],
    ["remind me on March the twenty-first, 2028", "2028-03-21T09:00"],
    ["remind me on 13 Jan at 5pm", "2027-01-13T17:00"],
    ["remind me on 13 Jan", "2028-01-13T09:00"],
    ["remind me on the 20th", "2027-01-20T09:00"],
    ["remind me on the 13th", "2027-02-13T09:00"],
    ["remind me on the 20th of next month", "2027-02-20T09:00"],
    ["remind me at the end of the month", "2027-01-31T09:00"],
    ["remind me on 25/12", "2027-12-25T09:00"],
    ["remind me on Christmas Eve", "2027-12-24T09:00"],
    ["remind me 2027-03-15 17:30", "2027-03-15T17:30"],
    ["train at 6pm, remind me 20 minutes before", "2027-01-13T17:40"],
    ["remind me an hour before my 6pm class", "2027-01-13T17:00"],
    ["renewal on 15 March, remind me a week before", "2027-03-08T09:00"],
  ])("resolves %j to %s", expectFireAt);

  it("skips a month that lacks the requested day", () => {
    expect(parseCapture("remind me on the 30th", new Date("2027-01-31T14:00")).fireAt).toBe("2027-03-30T08:00:00.000Z");
  });

  it("resolves tonight to the current night after midnight", () => {
    expect(parseCapture("remind me tonight at 2", new Date("2027-01-14T00:30")).fireAt).toBe("2027-01-14T02:00:00.000Z");
  });
});

describe("repeats", () => {
  it.each([
    ["every day", "daily", [], "2027-01-14"],
    ["7 days a week", "daily", [], "2027-01-14"],
    ["each morning", "daily", [], "2027-01-14"],
    ["daily starting Monday", "daily", [], "2027-01-18"],
    ["on weekdays", "weekdays", [], "2027-01-14"],
    ["Mon-Fri", "weekdays", [], "2027-01-14"],
    ["every day except weekends", "weekdays", [], "2027-01-14"],
    ["on weekends", "weekly", [0, 6], "2027-01-16"],
    ["on Sundays", "weekly", [0], "2027-01-17"],
    ["every Fri, Mon and Wed", "weekly", [1, 3, 5], "2027-01-15"],
    ["every Saturday through Monday", "weekly", [0, 1, 6], "2027-01-16"],
    ["weekly on Tuesday", "weekly", [2], "2027-01-19"],
    ["every week starting 1 February", "weekly", [1], "2027-02-01"],
  ])("parses %j as %s %j from %s", (wording, repeat, weekdays, firstDate) => {
    expect(parseCapture(`alarm at 7am ${wording}`, WEDNESDAY_AFTERNOON)).toMatchObject({
      title: "",
      repeat,
      weekdays,
      fireAt: `${firstDate}T07:00:00.000Z`,
    });
  });
});

it("keeps a surname that is also a weekday abbreviation in the title", () => {
  const result = parseCapture("remind me to call Dr. Sun at 4.15", new Date("2027-01-13T14:00"));

  expect(result).toMatchObject({ title: "call Dr. Sun", fireAt: "2027-01-13T16:15:00.000Z" });
});
