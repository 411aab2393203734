import { parseCapture } from "./parseCapture";

const WEDNESDAY_AFTERNOON = new Date("2027-01-13T14:00");

describe("plain notes", () => {
  it("keeps the whole input as the body", () => {
    expect(parseCapture("Locker 12\n\n  second  floor", WEDNESDAY_AFTERNOON)).toEqual({
      title: "",
      body: "Locker 12\n\n  second  floor",
      lines: [],
      doneLineIndexes: [],
      fireAt: null,
      repeat: "none",
      weekdays: [],
      localTime: null,
      strength: "standard",
      confidence: 1,
      isTruncated: false,
      unparsedPhrase: null,
    });
  });

  it("returns an empty note for blank input", () => {
    expect(parseCapture(" \n\t", WEDNESDAY_AFTERNOON)).toMatchObject({ title: "", body: "", lines: [] });
  });
});

describe("limits", () => {
  it("keeps exactly 20,000 characters", () => {
    expect(parseCapture("a".repeat(20_000), WEDNESDAY_AFTERNOON)).toMatchObject({
      body: "a".repeat(20_000),
      isTruncated: false,
    });
  });

  it("truncates longer input without splitting a surrogate pair", () => {
    const result = parseCapture(`${"a".repeat(19_999)}😀`, WEDNESDAY_AFTERNOON);

    expect(result).toMatchObject({ body: "a".repeat(19_999), isTruncated: true });
  });

  it("moves the part of a title beyond 200 characters to the start of the body", () => {
    const result = parseCapture(`remind me at 5 to ${"x".repeat(198)} overflow\nsecond row`, WEDNESDAY_AFTERNOON);

    expect(result).toMatchObject({ title: "x".repeat(198), body: "overflow\nsecond row" });
  });

  it.each([
    [500, "2027-01-13T17:00:00.000Z"],
    [501, null],
  ])("gives a request in a first row of %i characters the fireAt %s", (rowLength, expectedFireAt) => {
    const text = "remind me at 5 to ".padEnd(rowLength, "x");

    expect(parseCapture(text, WEDNESDAY_AFTERNOON).fireAt).toBe(expectedFireAt);
  });
});

describe("typed and pasted variants", () => {
  it.each([
    ["CRLF", "don't forget to jog at 7am\r\nby the river"],
    ["a byte order mark", "\ufeffdon't forget to jog at 7am\nby the river"],
    ["non-breaking spaces", "don't\u00a0forget to jog at 7\u202fam\nby\u00a0the river"],
    ["zero-width spaces", "don't for\u200bget to jog\u200b at 7am\nby the river"],
    ["a curly apostrophe", "don’t forget to jog at 7am\nby the river"],
    ["repeated spaces", " don't  forget to  jog\tat  7am \nby the river "],
    ["capitals", "DON'T FORGET TO jog AT 7AM\nby the river"],
    ["trailing punctuation", "don't forget to jog at 7am!!\nby the river"],
    ["leading blank rows", "\n \r\ndon't forget to jog at 7am\nby the river"],
    ["a dotted meridiem", "don't forget to jog at 7 a.m.\nby the river"],
    ["full-width characters", "don't forget to jog at ７：００am\nby the river"],
  ])("ignores %s", (_variant, text) => {
    expect(parseCapture(text, WEDNESDAY_AFTERNOON)).toMatchObject({
      title: "jog",
      body: "by the river",
      fireAt: "2027-01-14T07:00:00.000Z",
    });
  });
});
