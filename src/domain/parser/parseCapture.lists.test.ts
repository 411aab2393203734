import { parseCapture } from "./parseCapture";

const WEDNESDAY_AFTERNOON = new Date("2027-01-13T14:00");

describe("lists with a prefix", () => {
  it.each(["checklist:", "LIST:", "Todo:", "to-do:", "to do :", "checklist："])("accepts the prefix %j", (prefix) => {
    expect(parseCapture(`${prefix} tea, jam`, WEDNESDAY_AFTERNOON)).toMatchObject({
      title: "",
      body: "",
      lines: ["tea", "jam"],
    });
  });

  it.each(["shopping list", "Camping Checklist"])("uses %j as the title", (title) => {
    expect(parseCapture(`${title}: tea`, WEDNESDAY_AFTERNOON)).toMatchObject({ title, lines: ["tea"] });
  });

  it.each([
    ["tea, jam and rice", ["tea", "jam", "rice"]],
    ["tea, jam, and rice.", ["tea", "jam", "rice"]],
    ["tea;jam; ,rice,", ["tea", "jam", "rice"]],
    ["salt and vinegar, jam AND rice", ["salt and vinegar", "jam", "rice"]],
    ["1,000 nails, 2 hinges,3 bolts", ["1,000 nails", "2 hinges", "3 bolts"]],
    ["\r\nsalt and vinegar\r\n\r\ntea, green", ["salt and vinegar", "tea, green"]],
    ["socks, travel alarm, hat", ["socks", "travel alarm", "hat"]],
  ])("splits %j into %j", (items, expectedLines) => {
    expect(parseCapture(`list: ${items}`, WEDNESDAY_AFTERNOON)).toMatchObject({ lines: expectedLines, confidence: 1 });
  });
});

describe("lists with bullets", () => {
  it("strips markers and reads [x] as done", () => {
    const result = parseCapture("- tea\n* [x] jam\n• rice\n1. oats\n[ ] figs", WEDNESDAY_AFTERNOON);

    expect(result).toMatchObject({ title: "", lines: ["tea", "jam", "rice", "oats", "figs"], doneLineIndexes: [1] });
  });

  it("uses an unbulleted first row as the title", () => {
    expect(parseCapture("Picnic:\n- tea\n- jam", WEDNESDAY_AFTERNOON)).toMatchObject({
      title: "Picnic",
      lines: ["tea", "jam"],
    });
  });
});

describe("lists with a request", () => {
  it.each([
    ["checklist: tea and Sunday roast, remind me at 5", ""],
    ["checklist: tea, Sunday roast and remind me at 5 to shop", "shop"],
    ["food list: tea, Sunday roast. Remind me at 5", "food list"],
    ["list:\ntea\nSunday roast\nremind me at 5", ""],
    ["remind me at 5 to shop\n- tea\n- Sunday roast", "shop"],
  ])("gives %j two lines, a reminder and the title %j", (text, expectedTitle) => {
    expect(parseCapture(text, WEDNESDAY_AFTERNOON)).toMatchObject({
      title: expectedTitle,
      lines: ["tea", "Sunday roast"],
      fireAt: "2027-01-13T17:00:00.000Z",
    });
  });

  it("keeps the items that follow a request", () => {
    expect(parseCapture("list: tea, remind me at 5, jam", WEDNESDAY_AFTERNOON).lines).toEqual(["tea", "jam"]);
  });

  it("keeps a request that cannot be held as a line", () => {
    expect(parseCapture("list: tea, remind me every month", WEDNESDAY_AFTERNOON)).toMatchObject({
      lines: ["tea", "remind me every month"],
      fireAt: null,
      confidence: 0.3,
      unparsedPhrase: "every month",
    });
  });
});

describe("list limits", () => {
  it("splits an item over 500 characters", () => {
    expect(parseCapture(`list: ${"x".repeat(499)} tail, jam`, WEDNESDAY_AFTERNOON).lines).toEqual([
      "x".repeat(499),
      "tail",
      "jam",
    ]);
  });

  it("moves the part of a title beyond 200 characters to the first line", () => {
    const result = parseCapture(`${"x".repeat(199)} tail\n- tea\n- [x] jam`, WEDNESDAY_AFTERNOON);

    expect(result).toMatchObject({ title: "x".repeat(199), lines: ["tail", "tea", "jam"], doneLineIndexes: [2] });
  });

  it("accepts 1,000 lines", () => {
    expect(parseCapture("- tea\n".repeat(1_000), WEDNESDAY_AFTERNOON).lines).toHaveLength(1_000);
  });
});

it.each([
  ["a prefix without items", "checklist:"],
  ["a word that ends in list", "specialist: Dr Rao, room 4"],
  ["one bulleted row", "Idea\n- a shed"],
  ["prose with a few bullets", "Title\nOne.\nTwo.\nThree.\n- tea\n- jam"],
  ["1,001 rows", `${"- tea\n".repeat(1_000)}- jam`],
  ["1,001 items in one row", `list: ${"tea, ".repeat(1_000)}jam`],
])("keeps %s as a plain note", (_kind, text) => {
  expect(parseCapture(text, WEDNESDAY_AFTERNOON)).toMatchObject({ title: "", body: text, lines: [] });
});
