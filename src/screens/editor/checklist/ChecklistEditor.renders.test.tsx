import { CardContent } from "@/components/notes/CardContent";
import { createLineFixtures, createNoteFixture, createReminderFixture } from "~/test/fixtures/records";
import { createChecklistDocuments, getLineGroups, WIDGET_ID } from "~/test/support/checklistEditor";
import { advanceTime, launchApp, pressControl, runAndSettle } from "~/test/support/renderApp";

import { LineText } from "./LineText";

// Neither component is memoised, so each call is one render of the row or the card that contains it.
jest.mock("./LineText", () => ({ LineText: jest.fn(jest.requireActual("./LineText").LineText) }));
jest.mock("@/components/notes/CardContent", () => ({
  CardContent: jest.fn(jest.requireActual("@/components/notes/CardContent").CardContent),
}));

/** Returns the rows and the cards that rendered since the previous call. */
function takeRenderedNames() {
  const rows = new Set(LineText.mock.calls.map(([{ text }]) => text));
  const cards = new Set(CardContent.mock.calls.map(([{ note }]) => note.title));
  LineText.mockClear();
  CardContent.mockClear();
  return { rows: [...rows].sort(), cards: [...cards].sort() };
}

/** Opens "Groceries" over a Board of three cards. "bread" and the note "Plumber" have reminders. */
async function openChecklist() {
  const { notes, lines, widgetBindings } = createChecklistDocuments(["milk", "eggs", "bread", "tea"], ["tea"]);
  const { services } = await launchApp({
    notes: [
      ...notes,
      createNoteFixture({ id: "note-2", title: "Packing", isChecklist: true }),
      createNoteFixture({ id: "note-3", title: "Plumber" }),
    ],
    lines: [...lines, ...createLineFixtures(["socks"], "note-2")],
    reminders: [
      createReminderFixture({ lineId: "bread" }),
      createReminderFixture({ id: "reminder-2", osAlarmId: 101, noteId: "note-3" }),
    ],
    widgetBindings,
  });
  await pressControl(/^Groceries/);
  expect(takeRenderedNames()).toEqual({ rows: ["bread", "eggs", "milk", "tea"], cards: ["Groceries", "Packing", "Plumber"] });
  return services;
}

it.each(["milk", "bread"])("marking %j done renders no other row and no other card", async (text) => {
  await openChecklist();

  await pressControl(text, "checkbox");
  await advanceTime(1_000);

  // The row renders at the start and at the end of its animation.
  expect(LineText).toHaveBeenCalledTimes(2);
  const { rows, cards } = takeRenderedNames();
  expect(rows).toEqual([text]);
  expect(cards.filter((title) => title !== "Groceries")).toEqual([]);
  expect(getLineGroups().done).toEqual(["tea", text]);
});

it("marking a line done on the widget renders no other row and no other card", async () => {
  const { widgets } = await openChecklist();

  await runAndSettle(() => widgets.tapRow(WIDGET_ID, 0), 1_000);

  expect(LineText).toHaveBeenCalledTimes(1);
  const { rows, cards } = takeRenderedNames();
  expect(rows).toEqual(["milk"]);
  expect(cards.filter((title) => title !== "Groceries")).toEqual([]);
});
