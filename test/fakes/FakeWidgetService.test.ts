import scenarios from "~/test/scenarios/widget-rows.json";

import { FakeClock } from "./FakeClock";
import { FakeEventQueue } from "./FakeEventQueue";
import { FakeWidgetService } from "./FakeWidgetService";

const PAYLOADS_BY_STEP_TYPE = {
  markDone: { type: "widgetLineChanged", done: true },
  reopen: { type: "widgetLineChanged", done: false },
  undo: { type: "widgetUndoRequested" },
};

let eventQueue;
let widgets;

beforeEach(() => {
  jest.useFakeTimers();
  const clock = new FakeClock();
  eventQueue = new FakeEventQueue(clock);
  widgets = new FakeWidgetService(clock, eventQueue);
});

afterEach(() => {
  jest.useRealTimers();
});

/** The text of each row is also its `lineId`. */
async function addChecklistWidget(open, done = []) {
  const widgetId = widgets.addWidget();
  const rows = [...open, ...done].map((text, position) => ({ lineId: text, text, done: done.includes(text), position }));
  const note = { noteId: "note-1", title: "Groceries", colour: "yellow" };
  await widgets.updateWidgets([
    { kind: "checklist", widgetId, ...note, rows, openCount: open.length, doneCount: done.length, pendingUndo: null },
  ]);
  return widgetId;
}

describe("row scenarios", () => {
  it.each(scenarios)("$title", async ({ open, done, steps, expectedOpen, expectedDone }) => {
    const widgetId = await addChecklistWidget(open, done);

    for (const step of steps) {
      eventQueue.appendEvent({ ...PAYLOADS_BY_STEP_TYPE[step.type], widgetId, noteId: "note-1", lineId: step.line });
    }

    expect(widgets.getView(widgetId)).toMatchObject({
      rows: [...expectedOpen.map((text) => ({ text, done: false })), ...expectedDone.map((text) => ({ text, done: true }))],
      openCount: expectedOpen.length,
      doneCount: expectedDone.length,
    });
  });
});

it.each([
  { delayMs: 299, rowIndex: 0, expectedDoneCount: 1 },
  { delayMs: 300, rowIndex: 0, expectedDoneCount: 2 },
  { delayMs: 1, rowIndex: 1, expectedDoneCount: 2 },
])(
  "has doneCount $expectedDoneCount after taps on index 0 and, $delayMs ms later, index $rowIndex",
  async ({ delayMs, rowIndex, expectedDoneCount }) => {
    const widgetId = await addChecklistWidget(["milk", "eggs", "bread"]);

    widgets.tapRow(widgetId, 0);
    jest.advanceTimersByTime(delayMs);
    widgets.tapRow(widgetId, rowIndex);

    expect(widgets.getView(widgetId).doneCount).toBe(expectedDoneCount);
  },
);

it.each([
  { delayMs: 4_999, expectedDoneCount: 0 },
  { delayMs: 5_000, expectedDoneCount: 1 },
])("has doneCount $expectedDoneCount after Undo at $delayMs ms", async ({ delayMs, expectedDoneCount }) => {
  const widgetId = await addChecklistWidget(["milk"]);
  widgets.tapRow(widgetId, 0);

  jest.advanceTimersByTime(delayMs);
  widgets.tapUndo(widgetId);

  expect(widgets.getView(widgetId)).toMatchObject({ doneCount: expectedDoneCount, pendingUndo: null });
});

it("applies a tap to every widget of the note and sets pendingUndo only on the tapped one", async () => {
  const tappedWidgetId = await addChecklistWidget(["milk"]);
  const otherWidgetId = await addChecklistWidget(["milk"]);

  widgets.tapRow(tappedWidgetId, 0);

  expect(widgets.getView(tappedWidgetId)).toMatchObject({ doneCount: 1, pendingUndo: { row: { text: "milk" } } });
  expect(widgets.getView(otherWidgetId)).toMatchObject({ doneCount: 1, pendingUndo: null });
});

it("adds a widget and records widgetBound on requestPin", async () => {
  await expect(widgets.requestPin("note-1")).resolves.toBe(true);

  expect(widgets.state.get().widgetIds).toEqual([1]);
  expect(await eventQueue.readEvents()).toMatchObject([{ type: "widgetBound", widgetId: 1, noteId: "note-1" }]);
});

it("adds no widget when canPin is false", async () => {
  widgets.state.update({ canPin: false });

  await expect(widgets.requestPin("note-1")).resolves.toBe(false);

  expect(widgets.state.get().widgetIds).toEqual([]);
});

it("deletes the snapshot and records widgetRemoved on removeWidget", async () => {
  const widgetId = await addChecklistWidget(["milk"]);

  widgets.removeWidget(widgetId);

  expect(widgets.getView(widgetId)).toBeNull();
  expect(await eventQueue.readEvents()).toMatchObject([{ type: "widgetRemoved", widgetId: 1 }]);
});
