import { TEST_START_TIME } from "~/test/fixtures/records";

import { createCapturePreview } from "./createCapturePreview";

function createPreview(text, subject = "") {
  return createCapturePreview({ text, subject }, new Date(TEST_START_TIME));
}

it("copies a parsed repeat into the draft", () => {
  expect(createPreview("alarm at 6:30 every weekday").parsedDraft.reminder).toEqual({
    fireAt: "2027-01-14T06:30:00.000Z",
    repeat: "weekdays",
    weekdays: [],
    localTime: "06:30",
    strength: "alarm",
  });
});

it("copies the done state of parsed lines into the draft", () => {
  expect(createPreview("- [x] milk\n- [ ] eggs").parsedDraft.lines.map(({ done }) => done)).toEqual([true, false]);
});

it("ignores the parse in the plain draft", () => {
  const { plainDraft } = createPreview("remind me at 5 to call\r\nAnna ", "Calls");

  expect(plainDraft).toMatchObject({ title: "Calls", body: "remind me at 5 to call\nAnna", reminder: null });
});

it.each([
  ["An article", "Page\ntitle", "Page title"],
  ["remind me at 5 to call", "Plumber", "Plumber: call"],
  ["remind me at 5 to call", "call", "call"],
])("titles %j with subject %j as %j", (text, subject, expectedTitle) => {
  expect(createPreview(text, subject).parsedDraft.title).toBe(expectedTitle);
});

it("shortens the subject, not the parsed title, and warns", () => {
  const { parsedDraft, warnings } = createPreview("remind me at 5 to call", "s".repeat(200));

  expect(parsedDraft.title).toBe(`${"s".repeat(194)}: call`);
  expect(warnings).toEqual([{ type: "subjectTruncated" }]);
});

it.each([
  ["textTruncated", "a".repeat(20_001)],
  ["timeMissing", "remind me to call"],
  ["phraseUnparsed", "remind me every month to pay"],
])("warns %s", (type, text) => {
  expect(createPreview(text).warnings).toMatchObject([{ type }]);
});
