import fc from "fast-check";

import { selectLines, selectNote, selectNoteIds } from "@/store/notes/noteSelectors";
import { selectActiveReminders } from "@/store/reminders/reminderSelectors";
import { createNoteFixture, createReminderFixture } from "~/test/fixtures/records";
import { startDevice } from "~/test/support/TestDevice";

import { CrashingFileStore } from "./CrashingFileStore";
import { isNativeStep, startStep, stepArbitrary } from "./editingSteps";

const SEQUENCE_COUNT = process.env.CI ? 40 : 10;
const MIN_CRASH_COUNT = process.env.CI ? 1_000 : 200;
const AUDIO_PATH = "audio/voice.m4a";

const INITIAL_DOCUMENTS = {
  notes: [
    createNoteFixture({ isChecklist: true }),
    createNoteFixture({ id: "voice", body: "tea\njam", audioPath: AUDIO_PATH }),
  ],
  reminders: [createReminderFixture({ lineId: "milk", fireAt: "2027-01-13T14:00:00.000Z" })],
  widgetBindings: [{ widgetId: 1, noteId: "note-1", pendingUndoLineId: null, undoExpiresAt: null }],
};

/** Returns one string for each thing that the user can see: a word, a line's state, a recording, a reminder or a widget. */
function listVisibleItems({ state, services }) {
  const notes = selectNoteIds(state).map((noteId) => selectNote(state, noteId));
  const lines = notes.flatMap((note) => (note.isChecklist ? selectLines(state, note.id) : []));
  const texts = [state.settings.captureDraft, ...notes.map(({ body }) => body), ...lines.map(({ text }) => text)];
  return [
    ...texts.flatMap((text) => text.match(/\S+/g) ?? []),
    ...lines.map(({ id, done }) => `line ${id} done=${done}`),
    ...notes.map(({ audioPath }) => audioPath).filter((audioPath) => services.files.contents.has(audioPath)),
    ...selectActiveReminders(state).map(({ id }) => `reminder ${id}`),
    ...state.widgetBindings.map(({ widgetId, noteId }) => `widget ${widgetId} on ${noteId}`),
    ...state.widgetBindings.map(({ widgetId, pendingUndoLineId }) => `widget ${widgetId} undo=${pendingUndoLineId}`),
  ];
}

/** Plays `steps` until the process dies at `crashPointIndex`. `snapshots` has the start and each completed step. */
async function playSteps(steps, crashPointIndex) {
  const files = new CrashingFileStore(new Map([[AUDIO_PATH, "audio"]]));
  const device = await startDevice(INITIAL_DOCUMENTS, files);
  const snapshots = [listVisibleItems(device)];
  files.scheduleCrash(crashPointIndex, () => device.killApp());
  for (const [stepIndex, step] of steps.entries()) {
    startStep(device, step, stepIndex);
    await device.waitUntilIdle();
    if (!device.isRunning) break;
    snapshots.push(listVisibleItems(device));
  }
  files.cancelCrash();
  return { device, snapshots };
}

/** An interrupted edit can be lost, but nothing that it leaves unchanged. A native change is on disk, so it is never lost. */
function getRequiredItems(step, itemsBefore, itemsAfter) {
  return isNativeStep(step) ? itemsAfter : itemsAfter.filter((item) => itemsBefore.includes(item));
}

async function expectRestartToKeep(device, requiredItems) {
  await device.startApp();

  const { state, scheduler } = device;
  const audioPaths = selectNoteIds(state).flatMap((noteId) => selectNote(state, noteId).audioPath ?? []);
  const scheduledIds = scheduler.state.get().entries.map(({ request }) => request.reminderId);
  expect(state.storage).toMatchObject({ status: "ready", recoveredNames: [], hasWriteError: false });
  expect(listVisibleItems(device)).toEqual(expect.arrayContaining([...requiredItems, ...audioPaths]));
  expect(new Set(scheduledIds)).toEqual(new Set(selectActiveReminders(state).map(({ id }) => id)));
}

/** Replays `steps` once for each crash point, and returns the number of crashes. */
async function checkEveryCrashPoint(steps) {
  const { snapshots: expectedSnapshots } = await playSteps(steps, Infinity);
  for (let crashPointIndex = 0; ; crashPointIndex += 1) {
    const { device, snapshots } = await playSteps(steps, crashPointIndex);
    if (device.isRunning) {
      await expectRestartToKeep(device, expectedSnapshots.at(-1));
      return crashPointIndex;
    }
    const stepIndex = snapshots.length - 1;
    const [itemsBefore, itemsAfter] = expectedSnapshots.slice(stepIndex);
    await expectRestartToKeep(device, getRequiredItems(steps[stepIndex], itemsBefore, itemsAfter));
  }
}

it("loses nothing saved when the process dies at any file operation of an editing sequence", async () => {
  let crashCount = 0;
  const property = fc.asyncProperty(fc.array(stepArbitrary, { minLength: 5, maxLength: 8 }), async (steps) => {
    crashCount += await checkEveryCrashPoint(steps);
  });

  await fc.assert(property, { seed: 20270113, numRuns: SEQUENCE_COUNT, unbiased: true });

  expect(crashCount).toBeGreaterThanOrEqual(MIN_CRASH_COUNT);
});
