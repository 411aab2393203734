import fc from "fast-check";

import { editLineText } from "@/store/lines/lineThunks";
import { DAILY_AT_8 } from "~/test/fixtures/drafts";
import { getLineReference, NOTE_ID, startDevice } from "~/test/support/TestDevice";

const LINE_IDS = ["milk", "eggs", "bread"];

/** With `dropsAcknowledgements`, every run of the queue delivers all earlier events again. */
async function startWithWidget({ dropsAcknowledgements }) {
  const device = await startDevice();
  if (dropsAcknowledgements) jest.spyOn(device.services.eventQueue, "acknowledgeEvents").mockResolvedValue();
  await device.services.widgets.requestPin(NOTE_ID);
  await device.waitUntilIdle();
  return device;
}

describe.each(["resumeApp", "startApp"])("an event delivered again by %s", (deliveryMethod) => {
  it("does not overwrite a later edit", async () => {
    const device = await startWithWidget({ dropsAcknowledgements: true });
    device.services.widgets.tapRow(1, 0);
    await device.waitUntilIdle();
    await device.setLineDone("milk", false);

    await device[deliveryMethod]();

    expect(device.getLineTexts().done).toEqual([]);
  });

  it("does not advance a repeat twice", async () => {
    const device = await startWithWidget({ dropsAcknowledgements: true });
    await device.setReminder("milk", DAILY_AT_8);
    await device.advanceTo("2027-01-14T08:00");
    await device.applyReminderAction("milk", "dismiss");

    await device[deliveryMethod]();

    expect(device.getReminder("milk").fireAt).toBe("2027-01-15T08:00:00.000Z");
  });
});

/** Each change returns the fields that it sets on its line. Only an editor change of `done` waits for earlier changes. */
const CHANGES = {
  async editText(device, { lineId, text }) {
    if (!device.isRunning) await device.startApp();
    device.store.dispatch(editLineText(getLineReference(lineId), text));
    return { text };
  },
  async setDoneInEditor(device, { lineId, done }) {
    await device.openApp();
    await device.setLineDone(lineId, done);
    return { done };
  },
  setDoneOnWidget(device, { lineId, done }) {
    device.services.eventQueue.appendEvent({ type: "widgetLineChanged", widgetId: 1, noteId: NOTE_ID, lineId, done });
    return { done };
  },
  async pressNotificationDone(device, { lineId }) {
    await device.openApp();
    await device.advanceBy(1_000);
    await device.setReminder(lineId, { fireAt: device.services.clock.getNow().toISOString() });
    void device.scheduler.applyReminderAction(device.getReminder(lineId).osAlarmId, "done");
    return { done: true };
  },
  async closeApp(device) {
    await device.waitUntilIdle();
    device.killApp();
    return {};
  },
};

const changeArbitrary = fc.record({
  name: fc.constantFrom(...Object.keys(CHANGES)),
  lineId: fc.constantFrom(...LINE_IDS),
  text: fc.string(),
  done: fc.boolean(),
});

it("keeps the latest text and state of each line when editor, widget and notification changes interleave", async () => {
  const changesArbitrary = fc.array(changeArbitrary, { maxLength: 20, size: "max" });
  const property = fc.asyncProperty(changesArbitrary, fc.boolean(), async (changes, dropsAcknowledgements) => {
    const device = await startWithWidget({ dropsAcknowledgements });
    const expectedLines = Object.fromEntries(LINE_IDS.map((lineId) => [lineId, { text: lineId, done: false }]));

    for (const change of changes) Object.assign(expectedLines[change.lineId], await CHANGES[change.name](device, change));
    jest.restoreAllMocks();
    await device.openApp();
    const { rows } = device.services.widgets.getView(1);
    await device.startApp();

    expect(Object.fromEntries(rows.map((row) => [row.lineId, row]))).toMatchObject(expectedLines);
    expect(Object.fromEntries(device.state.lines.get(NOTE_ID).map((line) => [line.id, line]))).toMatchObject(expectedLines);
  });

  await fc.assert(property, { seed: 20270114, numRuns: process.env.CI ? 300 : 60 });
});
