import fc from "fast-check";

import { MINUTE_MS } from "@/domain/time/durations";
import { deleteLine } from "@/store/lines/lineDeletionThunks";
import { selectLine } from "@/store/notes/noteSelectors";
import { selectActiveReminders } from "@/store/reminders/reminderSelectors";
import { removeReminder } from "@/store/reminders/reminderThunks";
import { getLineReference, NOTE_ID, startDevice } from "~/test/support/TestDevice";

import { formatOutcome, ReminderModel } from "./ReminderModel";

/** Two days before the clocks go forward in Europe/London. */
const START_TIME = "2027-03-26T00:30";
const OUTCOMES_BY_EVENT_TYPE = { reminderFired: "ringing", reminderMissed: "missed" };

/** Each command applies one step to both the device and the model. */
const COMMANDS = {
  /** Edits the line's reminder if it has one. */
  async setReminder({ device, model, lineIdsByReminderId }, { lineId, durationMs, rule }) {
    await device.openApp();
    if (!selectLine(device.state, NOTE_ID, lineId)) return;
    const startMs = model.nowMs + durationMs;
    model.setReminder(lineId, { ...rule, startMs });
    await device.setReminder(lineId, { ...rule, fireAt: new Date(startMs).toISOString() });
    lineIdsByReminderId.set(device.getReminder(lineId).id, lineId);
  },
  async deleteReminder({ device, model }, { lineId, deletesLine }) {
    await device.openApp();
    model.deleteReminder(lineId);
    await device.dispatch(deletesLine ? deleteLine(getLineReference(lineId)) : removeReminder({ noteId: NOTE_ID, lineId }));
  },
  async applyAction({ device, model }, { action }) {
    const [notification] = device.scheduler.getNotifications();
    if (!notification) return;
    const { title: lineId, osAlarmId } = notification;
    model.applyAction(lineId, action);
    if (device.isRunning) await device.applyReminderAction(lineId, action);
    else if (action === "snooze") await device.scheduler.snooze(osAlarmId, new Date(model.nowMs + 10 * MINUTE_MS));
    else await device.scheduler.applyReminderAction(osAlarmId, action);
  },
  async advanceClock({ device, model }, { durationMs }) {
    model.advanceBy(durationMs);
    await device.advanceTo(model.nowMs);
  },
  /** JavaScript does not start until a later step opens the app. */
  rebootDevice({ device, model }, { durationMs }) {
    model.rebootAfter(durationMs);
    device.killApp();
    device.scheduler.reboot(new Date(model.nowMs));
  },
  async toggleExactAccess({ device, model }) {
    model.hasExactAccess = !model.hasExactAccess;
    device.scheduler.exactGranted = model.hasExactAccess;
    // Android kills the app when access is revoked.
    if (model.hasExactAccess) await device.resumeApp();
    else device.killApp();
  },
  killApp: ({ device }) => device.killApp(),
  openApp: ({ device }) => device.openApp(),
};

const FREQUENT_COMMAND_NAMES = ["setReminder", "applyAction", "advanceClock"];

const stepArbitrary = fc.record({
  commandName: fc.oneof(fc.constantFrom(...Object.keys(COMMANDS)), fc.constantFrom(...FREQUENT_COMMAND_NAMES)),
  lineId: fc.constantFrom("milk", "eggs", "bread"),
  // These sums and differences land on the snooze and one-hour boundaries.
  durationMs: fc.constantFrom(1, 9, 10, 59, 60, 61, 70, 600, 1_435, 1_440, 4_320).map((minutes) => minutes * MINUTE_MS),
  rule: fc.record({
    repeat: fc.constantFrom("none", "daily", "weekdays", "weekly"),
    weekdays: fc.subarray([0, 1, 2, 3, 4, 5, 6], { minLength: 1 }),
    strength: fc.constantFrom("alarm", "standard"),
  }),
  action: fc.constantFrom("done", "snooze", "dismiss"),
  deletesLine: fc.constantFrom(false, false, true),
});

async function createContext() {
  const device = await startDevice();
  await device.advanceTo(START_TIME);
  const appendEvent = jest.spyOn(device.services.eventQueue, "appendEvent");
  return { device, model: new ReminderModel(Date.parse(START_TIME)), appendEvent, lineIdsByReminderId: new Map() };
}

function expectDeviceToMatchModel({ device, model, appendEvent, lineIdsByReminderId }) {
  const outcomes = appendEvent.mock.calls.flatMap(([{ type, reminderId, occurrenceAtMs }]) => {
    const outcome = OUTCOMES_BY_EVENT_TYPE[type];
    return outcome ? formatOutcome(lineIdsByReminderId.get(reminderId), occurrenceAtMs, outcome) : [];
  });
  expect(outcomes.sort()).toEqual([...model.outcomes].sort());
  expect(device.getNotificationTitles().sort()).toEqual(model.getRingingLineIds().sort());
  if (!device.isRunning) return;
  const reminders = selectActiveReminders(device.state).map(({ lineId, state, fireAt, strength }) => ({
    lineId,
    state,
    fireAt,
    strength,
  }));
  expect(new Set(reminders)).toEqual(new Set(model.getActiveReminders()));
}

it("rings or misses every due occurrence exactly once, and never rings a deleted reminder", async () => {
  const property = fc.asyncProperty(fc.array(stepArbitrary, { maxLength: 40, size: "max" }), async (steps) => {
    const context = await createContext();

    for (const step of [...steps, { commandName: "openApp" }]) {
      await COMMANDS[step.commandName](context, step);
      expectDeviceToMatchModel(context);
    }
  });

  await fc.assert(property, { seed: 20270326, numRuns: process.env.CI ? 500 : 100 });
});
