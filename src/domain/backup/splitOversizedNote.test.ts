import fc from "fast-check";

import { createLineFixture, createLineFixtures, createNoteFixture, createReminderFixture } from "~/test/fixtures/records";

import { splitOversizedNote } from "./splitOversizedNote";

function splitNote(noteFields, otherFields = {}) {
  return splitOversizedNote({ note: createNoteFixture(noteFields), lines: [], reminders: [], ...otherFields });
}

it("moves the title's text past 200 characters to the start of the body", () => {
  const [{ note }] = splitNote({ title: `${"a".repeat(198)} overflow`, body: "body" });

  expect(note).toMatchObject({ title: "a".repeat(198), body: "overflow\nbody" });
});

it("moves a checklist title's text past 200 characters to the first line", () => {
  const [{ lines }] = splitNote({ title: `${"a".repeat(198)} overflow`, isChecklist: true }, { lines: [createLineFixture()] });

  expect(lines.map(({ text }) => text)).toEqual(["overflow", "milk"]);
});

it("continues a long body in a numbered note that follows on the Board and has no audio", () => {
  const parts = splitNote({ title: "Diary", body: `${"a".repeat(20_000)} end` }, { audioEntry: { path: "a.m4a" } });

  expect(parts[1].note).toMatchObject({
    id: "note-1-part2",
    title: "Diary (2)",
    body: "end",
    createdAt: "2027-01-10T08:59:59.999Z",
  });
  expect(parts.map(({ audioEntry }) => audioEntry)).toEqual([{ path: "a.m4a" }, undefined]);
});

it("moves line 1,001 and its reminder to a further note", () => {
  const lines = createLineFixtures(Array.from({ length: 1_001 }, (_, index) => `line-${index + 1}`));

  const parts = splitNote({ isChecklist: true }, { lines, reminders: [createReminderFixture({ lineId: "line-1001" })] });

  expect(parts).toMatchObject([
    { reminders: [] },
    { lines: [{ id: "line-1001", noteId: "note-1-part2" }], reminders: [{ noteId: "note-1-part2" }] },
  ]);
});

it("keeps every character of any text, within the limits and with no split surrogate pair", () => {
  const textArbitrary = fc
    .tuple(fc.array(fc.constantFrom("word", " ", "\n", "😀", "é"), { minLength: 1, maxLength: 8 }), fc.nat(6_000))
    .map(([units, repeatCount]) => units.join("").repeat(repeatCount));

  fc.assert(
    fc.property(textArbitrary, fc.boolean(), (text, isChecklist) => {
      const parts = isChecklist
        ? splitNote({ isChecklist }, { lines: [createLineFixture({ text })] })
        : splitNote({ body: text });

      const chunks = parts.flatMap(({ note, lines }) => [note.body, ...lines.map((line) => line.text)]);
      expect(chunks.join("").replace(/\s/g, "")).toBe(text.replace(/\s/g, ""));
      expect(chunks.every((chunk) => chunk.isWellFormed() && chunk.length <= (isChecklist ? 500 : 20_000))).toBe(true);
    }),
    { seed: 1 },
  );
});
