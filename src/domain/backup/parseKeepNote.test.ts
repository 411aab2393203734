import { createKeepJson } from "~/test/fixtures/archives";

import { parseKeepNote } from "./parseKeepNote";

it("reads a text note with its spacing and timestamps", () => {
  const keepNote = parseKeepNote(
    createKeepJson({ textContent: "Two  coats\r\n\r\n  matt", textContentHtml: "<p>ignored</p>" }),
  );

  expect(keepNote).toEqual({
    id: expect.stringMatching(/^keep-1709251200000-[\da-f]+$/),
    title: "Paint",
    body: "Two  coats\n\n  matt",
    isChecklist: false,
    lines: [],
    colour: null,
    createdAt: "2024-03-01T00:00:00.000Z",
    updatedAt: "2024-03-02T00:00:00.000Z",
    isTrashed: false,
    isArchived: false,
    audioFileName: null,
    omittedAttachmentCount: 0,
  });
});

it("reads list items in order, on one row each and without blank ones", () => {
  const listContent = [{ text: "roller\ntray", isChecked: true }, { text: " " }, { text: "- tape", isChecked: false }];

  expect(parseKeepNote(createKeepJson({ listContent })).lines).toEqual([
    { text: "roller tray", done: true },
    { text: "- tape", done: false },
  ]);
});

it("replaces a line break in the title with a space", () => {
  expect(parseKeepNote(createKeepJson({ title: "Hall\r\nand stairs" })).title).toBe("Hall and stairs");
});

it.each([
  ["YELLOW", "yellow"],
  ["RED", "pink"],
  ["PINK", "pink"],
  ["ORANGE", "peach"],
  ["BROWN", "peach"],
  ["GREEN", "green"],
  ["TEAL", "green"],
  ["BLUE", "blue"],
  ["CERULEAN", "blue"],
  ["PURPLE", "lavender"],
  ["GRAY", null],
  ["constructor", null],
])("maps the color %s to %s", (color, expectedColour) => {
  expect(parseKeepNote(createKeepJson({ color })).colour).toBe(expectedColour);
});

it.each([
  [{ createdTimestampUsec: undefined }, "2024-03-02T00:00:00.000Z"],
  [{ userEditedTimestampUsec: 0 }, "2024-03-01T00:00:00.000Z"],
])("uses one timestamp for both fields with %p", (overrides, expectedTimestamp) => {
  expect(parseKeepNote(createKeepJson(overrides))).toMatchObject({
    createdAt: expectedTimestamp,
    updatedAt: expectedTimestamp,
  });
});

it("appends each link that the text lacks once", () => {
  const annotations = [{ url: "https://a.example" }, { url: "https://b.example" }, { url: "https://b.example" }, {}];

  const keepNote = parseKeepNote(createKeepJson({ textContent: "See https://a.example", annotations }));

  expect(keepNote.body).toBe("See https://a.example\nhttps://b.example");
});

it("appends a list's link as a line", () => {
  const keepNote = parseKeepNote(createKeepJson({ listContent: [], annotations: [{ url: "https://a.example" }] }));

  expect(keepNote.lines).toEqual([{ text: "https://a.example", done: false }]);
});

it("selects the first audio attachment and counts the others", () => {
  const attachments = [
    { filePath: "a.png", mimetype: "image/png" },
    { filePath: "b.3gp", mimetype: "audio/3gp" },
    { filePath: "c.3gp", mimetype: "audio/3gp" },
  ];

  expect(parseKeepNote(createKeepJson({ attachments }))).toMatchObject({ audioFileName: "b.3gp", omittedAttachmentCount: 2 });
});

it("keeps the id when only the colour, the archive flag and the edit time change", () => {
  const editedJson = createKeepJson({ color: "RED", isArchived: true, userEditedTimestampUsec: 1_800_000_000_000_000 });

  expect(parseKeepNote(editedJson).id).toBe(parseKeepNote(createKeepJson()).id);
});

it("gives different ids to different notes that were created at the same time", () => {
  expect(parseKeepNote(createKeepJson({ title: "a" })).id).not.toBe(parseKeepNote(createKeepJson({ title: "b" })).id);
});

it("ignores a byte order mark", () => {
  expect(parseKeepNote(`\uFEFF${createKeepJson()}`).title).toBe("Paint");
});

it.each([
  ["an empty file", ""],
  ["truncated JSON", createKeepJson().slice(0, -5)],
  ["an array", "[]"],
  ["another product's JSON", '{"title":"IMG_1.jpg","creationTime":{"timestamp":"1700000000"}}'],
  ["text of the wrong type", createKeepJson({ textContent: ["a"] })],
  ["a timestamp out of range", createKeepJson({ createdTimestampUsec: 1e300 })],
])("returns null for %s", (_description, json) => {
  expect(parseKeepNote(json)).toBeNull();
});
