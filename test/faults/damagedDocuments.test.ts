import { DOCUMENT_NAMES, getDocumentPaths } from "@/storage/documents";
import { retryLoad } from "@/store/lifecycleThunks";
import { setLineDone } from "@/store/lines/lineThunks";
import { editNote } from "@/store/notes/noteThunks";
import { setReminder } from "@/store/reminders/reminderThunks";
import { settingsChanged } from "@/store/settings/settingsSlice";
import { recoveryNoticeDismissed } from "@/store/storage/storageSlice";
import { widgetBound } from "@/store/widgets/widgetBindingsSlice";
import { createDraftFixture } from "~/test/fixtures/drafts";
import { suppressWarnings } from "~/test/support/suppressWarnings";
import { getLineReference, NOTE_ID, startDevice } from "~/test/support/TestDevice";

import { CrashingFileStore } from "./CrashingFileStore";

const CORRUPTIONS = {
  truncated: (contents, path) => contents.set(path, contents.get(path).slice(0, -1)),
  emptied: (contents, path) => contents.set(path, ""),
  deleted: (contents, path) => contents.delete(path),
};

/** Changes all five documents in one write each, and returns the saved state. */
async function writeEveryDocument(device, lineId, widgetId) {
  device.store.dispatch(setLineDone(getLineReference(lineId), true));
  device.store.dispatch(editNote(NOTE_ID, { title: lineId }));
  device.store.dispatch(setReminder({ noteId: NOTE_ID, lineId: "bread" }, createDraftFixture()));
  device.store.dispatch(widgetBound({ widgetId, noteId: NOTE_ID }));
  await device.dispatch(settingsChanged({ captureDraft: lineId }));
  return device.state;
}

async function startWithTwoWrites() {
  const files = new CrashingFileStore();
  const device = await startDevice({}, files);
  const previousState = await writeEveryDocument(device, "milk", 1);
  const latestState = await writeEveryDocument(device, "eggs", 2);
  return { device, files, previousState, latestState };
}

function getDocumentSlices(state) {
  return DOCUMENT_NAMES.map((name) => state[name]);
}

describe.each(DOCUMENT_NAMES)("the %s document", (name) => {
  it.each(Object.keys(CORRUPTIONS))("loses only its last write when %s, and the user is told", async (corruption) => {
    const { device, files, previousState, latestState } = await startWithTwoWrites();
    CORRUPTIONS[corruption](files.contents, getDocumentPaths(name).targetPath);

    await device.startApp();

    expect(getDocumentSlices(device.state)).toEqual(getDocumentSlices({ ...latestState, [name]: previousState[name] }));
    expect(device.state.storage.recoveredNames).toEqual([name]);
  });
});

describe("the recovery notice", () => {
  it("survives, with the recovered data, process death during or after the recovery", async () => {
    for (let crashPointIndex = 0, hasCrashed = true; hasCrashed; crashPointIndex += 1) {
      const { device, files } = await startWithTwoWrites();
      files.contents.set("notes.json", "");
      files.scheduleCrash(crashPointIndex, () => device.killApp());
      await device.startApp();
      hasCrashed = !device.isRunning;
      files.cancelCrash();

      await device.startApp();

      expect(device.getNote().title).toBe("milk");
      expect(device.state.storage.recoveredNames).toEqual(["notes"]);
    }
  });

  it("does not return once dismissed", async () => {
    const { device, files } = await startWithTwoWrites();
    files.contents.set("notes.json", "");
    await device.startApp();
    await device.startApp();

    await device.dispatch(recoveryNoticeDismissed());
    await device.startApp();

    expect(device.state.storage.recoveredNames).toEqual([]);
  });
});

describe("a document with no usable version", () => {
  let device;
  let files;
  suppressWarnings();

  beforeEach(async () => {
    ({ device, files } = await startWithTwoWrites());
    files.contents.set("settings.json", "{").set("settings.json.previous", "");
  });

  it("reports the failure and overwrites nothing", async () => {
    const originalContents = new Map(files.contents);

    await device.startApp();
    await device.dispatch(settingsChanged({ captureDraft: "text" }));
    await device.resumeApp();

    expect(device.state.storage).toMatchObject({ status: "failed", failure: { reason: "damaged", documentName: "settings" } });
    expect(files.contents).toEqual(originalContents);
  });

  it("leaves the alarms scheduled, also when a resume finds a permission change", async () => {
    await device.startApp();
    device.scheduler.exactGranted = false;

    await device.resumeApp();
    await device.advanceTo("2027-01-13T17:00");

    expect(device.getNotificationTitles()).toEqual(["bread"]);
  });

  it("opens with the other documents and the waiting events once it is quarantined", async () => {
    await device.startApp();
    device.services.widgets.tapRow(1, 0);
    await device.waitUntilIdle();

    await device.dispatch(retryLoad("settings"));

    expect(device.getLineTexts().done).toEqual(["milk", "eggs", "bread"]);
  });
});
