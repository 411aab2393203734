import { disableChecklist, editNote } from "@/store/notes/noteThunks";
import { createLineFixture } from "~/test/fixtures/records";
import scenarios from "~/test/scenarios/widget-rows.json";
import { NOTE_ID, startDevice } from "~/test/support/TestDevice";

const EVENTS_BY_STEP_TYPE = {
  markDone: { type: "widgetLineChanged", done: true },
  reopen: { type: "widgetLineChanged", done: false },
  undo: { type: "widgetUndoRequested" },
};

let device;
let widgets;

async function startWithWidget(documentData) {
  device = await startDevice(documentData);
  ({ widgets } = device.services);
  await widgets.requestPin(NOTE_ID);
  await device.waitUntilIdle();
}

/** Taps a row of widget 1, then advances the clock by one second. */
function tapRow(rowIndex) {
  widgets.tapRow(1, rowIndex);
  return device.advanceBy(1_000);
}

// The widget's own row logic, in Kotlin and in the fake, runs the same table.
it.each(scenarios)("$title", async ({ open, done, steps, expectedOpen, expectedDone }) => {
  const lines = [...open, ...done].map((text, position) =>
    createLineFixture({ id: text, text, position, done: done.includes(text) }),
  );
  await startWithWidget({ lines });

  for (const { type, line } of steps) {
    device.services.eventQueue.appendEvent({ ...EVENTS_BY_STEP_TYPE[type], widgetId: 1, noteId: NOTE_ID, lineId: line });
    await device.advanceBy(500);
  }

  expect(device.getLineTexts()).toEqual({ open: expectedOpen, done: expectedDone });
});

describe("a widget bound to a checklist", () => {
  beforeEach(() => startWithWidget());

  it("offers Undo for five seconds from the tap, not from when the store applies it", async () => {
    device.killApp();
    await tapRow(0);

    await device.startApp();

    expect(device.state.widgetBindings).toMatchObject([
      { pendingUndoLineId: "milk", undoExpiresAt: "2027-01-13T14:00:05.000Z" },
    ]);
  });

  it("replaces the pending Undo on a later tap", async () => {
    await tapRow(0);
    await tapRow(0);

    expect(widgets.getView(1)).toMatchObject({ openCount: 1, doneCount: 2, pendingUndo: { row: { text: "eggs" } } });
  });

  it("keeps the pending Undo when another line is reopened", async () => {
    await tapRow(0);
    await tapRow(0);

    await tapRow(1);

    expect(widgets.getView(1)).toMatchObject({ doneCount: 1, pendingUndo: { row: { text: "eggs" } } });
  });

  it("clears the pending Undo when its line is reopened in the editor", async () => {
    await tapRow(0);

    await device.setLineDone("milk", false);

    expect(device.state.widgetBindings).toMatchObject([{ pendingUndoLineId: null, undoExpiresAt: null }]);
  });

  it("stops the ringing alarm of the tapped line", async () => {
    await device.setReminder("milk");
    await device.advanceTo("2027-01-13T17:00");

    await tapRow(0);

    expect(device.scheduler.isSoundPlaying()).toBe(false);
  });

  it("is redrawn, with every other widget of the note, on a change", async () => {
    await widgets.requestPin(NOTE_ID);

    await device.dispatch(editNote(NOTE_ID, { title: "Market" }));

    expect([widgets.getView(1).title, widgets.getView(2).title]).toEqual(["Market", "Market"]);
  });

  it("is not redrawn when its snapshot is unchanged", async () => {
    const updateWidgets = jest.spyOn(widgets, "updateWidgets");

    await device.setReminder("milk");

    expect(updateWidgets).not.toHaveBeenCalled();
  });

  it("shows the body once the note is a text note", async () => {
    await device.dispatch(disableChecklist(NOTE_ID));

    expect(widgets.getView(1)).toMatchObject({ kind: "text", body: "milk\neggs\nbread" });
  });

  it("is unbound on removal from the launcher", async () => {
    widgets.removeWidget(1);
    await device.waitUntilIdle();

    expect(device.state.widgetBindings).toEqual([]);
  });
});
