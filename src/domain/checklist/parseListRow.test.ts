import { parseListRow, parseListText } from "./parseListRow";

describe("parseListRow", () => {
  it.each(["- milk", "* milk", "• milk", "1. milk", "12) milk", "[ ] milk", "  - [ ] milk "])(
    "strips the marker of %j",
    (row) => {
      expect(parseListRow(row)).toEqual({ text: "milk", done: false, hasMarker: true });
    },
  );

  it.each(["[x] milk", "- [X] milk"])("reads %j as done", (row) => {
    expect(parseListRow(row)).toMatchObject({ text: "milk", done: true });
  });

  it.each(["-5 degrees", "1.5 mg", "*important*", "[x]ray", "2027. A good year", "-"])("keeps %j whole", (row) => {
    expect(parseListRow(row)).toEqual({ text: row, done: false, hasMarker: false });
  });
});

describe("parseListText", () => {
  it("skips blank rows", () => {
    expect(parseListText("a\r\n\r\n \nb").map(({ text }) => text)).toEqual(["a", "b"]);
  });

  it("splits a row over 500 characters at a word boundary", () => {
    expect(parseListText(`[x] ${"a".repeat(498)} tail`)).toEqual([
      { text: "a".repeat(498), done: true },
      { text: "tail", done: true },
    ]);
  });
});
