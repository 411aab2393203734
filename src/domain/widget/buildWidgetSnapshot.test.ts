import { createLineFixture, createLineFixtures, createNoteFixture } from "~/test/fixtures/records";

import { buildWidgetSnapshot } from "./buildWidgetSnapshot";

const BINDING = { widgetId: 1, noteId: "note-1", pendingUndoLineId: "line-1", undoExpiresAt: "2027-01-13T14:00:05.000Z" };
const CHECKLIST = createNoteFixture({ isChecklist: true });

it("is removed without a note", () => {
  expect(buildWidgetSnapshot(BINDING, undefined, [])).toEqual({ kind: "removed", widgetId: 1 });
});

it("lists the open rows before the done rows", () => {
  const { rows } = buildWidgetSnapshot(BINDING, CHECKLIST, [createLineFixture({ done: true }), ...createLineFixtures(["tea"])]);

  expect(rows.map(({ text }) => text)).toEqual(["tea", "milk"]);
});

it("holds 200 rows, while the counts and Undo cover the whole note", () => {
  const openLines = createLineFixtures(Array.from({ length: 250 }, (_, index) => `item ${index}`));

  const snapshot = buildWidgetSnapshot(BINDING, CHECKLIST, [createLineFixture({ done: true }), ...openLines]);

  expect(snapshot.rows).toHaveLength(200);
  expect(snapshot).toMatchObject({ openCount: 250, doneCount: 1, pendingUndo: { row: { text: "milk" } } });
});

it.each([
  ["open", [createLineFixture()]],
  ["deleted", []],
])("offers no Undo for a line that is %s", (_name, lines) => {
  expect(buildWidgetSnapshot(BINDING, CHECKLIST, lines).pendingUndo).toBeNull();
});
