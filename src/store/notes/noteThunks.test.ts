import { deleteLine } from "@/store/lines/lineDeletionThunks";
import { editLineText } from "@/store/lines/lineThunks";
import { applyToastUndo, expireToast } from "@/store/toast/toastThunks";
import { createLineFixtures, createNoteFixture } from "~/test/fixtures/records";
import { getLineReference, NOTE_ID, startDevice } from "~/test/support/TestDevice";

import { selectNoteIds } from "./noteSelectors";
import { deleteNote, disableChecklist, duplicateNote, editNote, enableChecklist } from "./noteThunks";

const AUDIO_PATH = "audio/note-1.m4a";

/** The default checklist with a recording, a reminder on "milk" and widget 1. */
async function startWithAttachments() {
  const device = await startDevice({ notes: [createNoteFixture({ isChecklist: true, audioPath: AUDIO_PATH })] });
  await device.services.files.writeText(AUDIO_PATH, "audio");
  await device.services.widgets.requestPin(NOTE_ID);
  await device.setReminder("milk");
  return device;
}

describe("editing", () => {
  it("keeps the Board order", async () => {
    const newerNote = createNoteFixture({ id: "newer", createdAt: "2027-01-11T09:00:00.000Z" });
    const device = await startDevice({ notes: [newerNote, createNoteFixture()] });

    await device.dispatch(editNote(NOTE_ID, { title: "Edited" }));
    await device.startApp();

    expect(selectNoteIds(device.state)).toEqual(["newer", NOTE_ID]);
  });

  it("keeps a note that was emptied", async () => {
    const device = await startDevice({ notes: [createNoteFixture({ body: "text" })], lines: [] });

    await device.dispatch(editNote(NOTE_ID, { body: "" }));
    await device.startApp();

    expect(selectNoteIds(device.state)).toEqual([NOTE_ID]);
  });

  it.each([
    ["line", (device) => device.dispatch(editLineText(getLineReference("milk"), "oat milk"))],
    ["reminder", (device) => device.setReminder("milk")],
  ])("sets updatedAt when a %s changes", async (_name, applyChange) => {
    const device = await startDevice();

    await applyChange(device);

    expect(device.getNote().updatedAt).toBe("2027-01-13T14:00:00.000Z");
  });
});

describe("the Checklist toggle", () => {
  it("joins the open lines, then the done lines", async () => {
    const device = await startDevice();
    await device.setLineDone("milk");

    await device.dispatch(disableChecklist(NOTE_ID));

    expect(device.getNote()).toMatchObject({ isChecklist: false, body: "eggs\nbread\nmilk" });
  });

  it("keeps the done state of unchanged lines through off, a restart and on", async () => {
    const device = await startDevice();
    await device.setLineDone("milk");
    await device.setLineDone("eggs");

    await device.dispatch(disableChecklist(NOTE_ID));
    await device.dispatch(editNote(NOTE_ID, { body: "bread\nmilk\nsix eggs" }));
    await device.startApp();
    await device.dispatch(enableChecklist(NOTE_ID));

    expect(device.getLineTexts()).toEqual({ open: ["bread", "six eggs"], done: ["milk"] });
  });

  it("cancels line reminders and keeps the note reminder when turned off", async () => {
    const device = await startDevice();
    await device.setReminder("milk");
    await device.setReminder(null);

    await device.dispatch(disableChecklist(NOTE_ID));
    await device.advanceTo("2027-01-13T17:00");

    expect(device.getNotificationTitles()).toEqual(["Shopping"]);
  });

  it("stays on, with a message, if the body would exceed 20,000 characters", async () => {
    const texts = Array.from({ length: 40 }, (_, index) => String(index).padEnd(500, "x"));
    const device = await startDevice({ lines: createLineFixtures(texts) });

    await device.dispatch(disableChecklist(NOTE_ID));

    expect(device.getNote().isChecklist).toBe(true);
    expect(device.getToastMessage()).toContain("20,000 characters");
  });

  it("stays off, with a message, if the body has over 1,000 rows", async () => {
    const device = await startDevice({ notes: [createNoteFixture({ body: "row\n".repeat(1_001) })] });

    await device.dispatch(enableChecklist(NOTE_ID));

    expect(device.getNote().isChecklist).toBe(false);
    expect(device.getToastMessage()).toContain("1,000 lines");
  });

  it("withdraws the Undo of a deleted line", async () => {
    const device = await startDevice();
    await device.dispatch(deleteLine(getLineReference("milk")));

    await device.dispatch(disableChecklist(NOTE_ID));

    expect(device.getToastMessage()).toBeUndefined();
  });
});

describe("deleteNote", () => {
  it("hides the note, stops its alarm and marks its widget removed at once", async () => {
    const device = await startWithAttachments();
    await device.advanceTo("2027-01-13T17:00");

    await device.dispatch(deleteNote(NOTE_ID));

    expect(selectNoteIds(device.state)).toEqual([]);
    expect(device.scheduler.isSoundPlaying()).toBe(false);
    expect(device.services.widgets.getView(1).kind).toBe("removed");
  });

  it("restores the note, its reminder and its widget on Undo", async () => {
    const device = await startWithAttachments();
    await device.dispatch(deleteNote(NOTE_ID));

    await device.dispatch(applyToastUndo());
    await device.advanceTo("2027-01-13T17:00");

    expect(selectNoteIds(device.state)).toEqual([NOTE_ID]);
    expect(device.getNotificationTitles()).toEqual(["milk"]);
    expect(device.services.widgets.getView(1).kind).toBe("checklist");
  });

  it.each([
    ["when the toast expires", (device) => device.dispatch(expireToast())],
    ["at the next start", (device) => device.startApp()],
  ])("erases the note, its lines, reminders and audio %s", async (_name, endUndoPeriod) => {
    const device = await startWithAttachments();
    await device.dispatch(deleteNote(NOTE_ID));

    await endUndoPeriod(device);

    const { notes, lines, reminders } = device.state;
    expect([notes.byId.values, lines.values, reminders]).toEqual([[], [], []]);
    expect(device.services.files.listFiles("audio")).toEqual([]);
  });

  it("does not erase lines because their note is absent", async () => {
    const device = await startDevice({ notes: [] });

    await device.startApp();

    expect(device.getLineTexts().open).toEqual(["milk", "eggs", "bread"]);
  });
});

describe("duplicateNote", () => {
  it("copies the lines and no reminder", async () => {
    const device = await startWithAttachments();
    await device.setLineDone("eggs");

    const copyId = await device.dispatch(duplicateNote(NOTE_ID));

    expect(device.getLineTexts(copyId)).toEqual({ open: ["milk", "bread"], done: ["eggs"] });
    expect(device.state.reminders).toMatchObject([{ noteId: NOTE_ID }]);
  });

  it("gives the copy a recording that outlives the original", async () => {
    const device = await startWithAttachments();
    const copyId = await device.dispatch(duplicateNote(NOTE_ID));

    await device.dispatch(deleteNote(NOTE_ID));
    await device.dispatch(expireToast());

    expect(await device.services.files.readText(device.getNote(copyId).audioPath)).toBe("audio");
  });
});
