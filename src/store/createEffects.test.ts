import { runPendingTasks } from "~/test/support/startProcess";
import { NOTE_ID, startDevice } from "~/test/support/TestDevice";

import { shareReceived } from "./launch/launchSlice";
import { disableChecklist, editNote } from "./notes/noteThunks";
import { settingsChanged } from "./settings/settingsSlice";

let device;
let writeText;

beforeEach(async () => {
  device = await startDevice();
  writeText = jest.spyOn(device.services.files, "writeText");
});

function getWrittenPaths() {
  return writeText.mock.calls.map(([path]) => path);
}

it("writes nothing at a start that changes nothing", async () => {
  await device.startApp();

  expect(getWrittenPaths()).toEqual([]);
});

it("writes only the changed documents, lines before notes", async () => {
  await device.setLineDone("milk");

  expect(getWrittenPaths()).toEqual(["lines.json.tmp", "notes.json.tmp"]);
});

it("writes only the note when Checklist is turned off", async () => {
  await device.dispatch(disableChecklist(NOTE_ID));

  expect(getWrittenPaths()).toEqual(["notes.json.tmp"]);
});

it("merges a burst into one write that starts after the next frame", async () => {
  for (const title of ["a", "ab", "abc"]) device.store.dispatch(editNote(NOTE_ID, { title }));

  await runPendingTasks(17);
  expect(getWrittenPaths()).toEqual([]);

  await device.waitUntilIdle();
  expect(getWrittenPaths()).toEqual(["notes.json.tmp"]);
});

it("writes a pending change without a timer when the app leaves the foreground", async () => {
  device.store.dispatch(editNote(NOTE_ID, { title: "Market" }));

  device.services.lifecycle.setActive(false);
  await runPendingTasks(0);

  expect(getWrittenPaths()).toEqual(["notes.json.tmp"]);
});

it("saves and acknowledges a native event without a timer", async () => {
  await device.services.widgets.requestPin(NOTE_ID);
  await runPendingTasks(0);

  expect(getWrittenPaths()).toContain("widget-bindings.json.tmp");
  expect(await device.services.eventQueue.readEvents()).toEqual([]);
});

it("keeps the capture draft through process death", async () => {
  await device.dispatch(settingsChanged({ captureDraft: "call the" }));

  await device.startApp();

  expect(device.state.settings.captureDraft).toBe("call the");
});

it("sends a changed alarm sound to the service", async () => {
  const selectSound = jest.spyOn(device.services.alarmSounds, "selectSound");

  await device.dispatch(settingsChanged({ alarmSound: "pulse" }));

  expect(selectSound.mock.calls).toEqual([["pulse"]]);
});

it("reloads the runtime on a resume in another time zone", async () => {
  device.services.lifecycle.isTimeZoneChanged = true;

  await device.resumeApp();

  expect(device.services.lifecycle.reloadCount).toBe(1);
});

it("postpones the reload while a share is open", async () => {
  device.services.lifecycle.isTimeZoneChanged = true;
  await device.dispatch(shareReceived({ id: "share-1", text: "text", subject: "" }));

  await device.resumeApp();

  expect(device.services.lifecycle.reloadCount).toBe(0);
});
