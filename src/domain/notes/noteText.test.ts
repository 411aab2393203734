import { createLineFixtures, createNoteFixture } from "~/test/fixtures/records";

import { getNoteSummary } from "./noteText";

it.each([
  [{ title: " Shopping ", body: "text" }, "Shopping"],
  [{ body: "\nfirst\nsecond" }, "first"],
  [{ isChecklist: true }, "milk, eggs"],
  [{}, ""],
])("summarises a note with %j as %j", (fields, expectedSummary) => {
  expect(getNoteSummary(createNoteFixture(fields), createLineFixtures(["milk", "eggs"]))).toBe(expectedSummary);
});
