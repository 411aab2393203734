import { createCapturePreview } from "@/domain/notes/createCapturePreview";
import { createLineFixtures } from "~/test/fixtures/records";
import { NOTE_ID, startDevice } from "~/test/support/TestDevice";

import { addDraftToChecklist, createNoteFromDraft, createVoiceNote } from "./captureThunks";
import { selectNoteIds } from "./noteSelectors";

function parseDraft(device, text) {
  return createCapturePreview({ text, subject: "" }, device.services.clock.getNow()).parsedDraft;
}

describe("createNoteFromDraft", () => {
  it("saves the new note first on the Board", async () => {
    const device = await startDevice();

    await device.dispatch(createNoteFromDraft(parseDraft(device, "checklist: tea and jam"), "pink"));
    await device.startApp();

    expect(device.getLineTexts(selectNoteIds(device.state)[0]).open).toEqual(["tea", "jam"]);
  });

  it("returns a repeat to its stated time after a first occurrence in the skipped hour", async () => {
    const device = await startDevice();
    await device.advanceTo("2027-03-27T14:00");

    await device.dispatch(createNoteFromDraft(parseDraft(device, "alarm at 1:30 every day"), "pink"));
    await device.advanceTo("2027-03-28T02:30");
    await device.applyReminderAction(null, "dismiss");

    expect(new Date(device.getReminder(null).fireAt)).toEqual(new Date("2027-03-29T01:30"));
  });
});

describe("addDraftToChecklist", () => {
  it("reopens matching done lines and adds only the new ones", async () => {
    const device = await startDevice();
    await device.setLineDone("milk");

    await device.dispatch(addDraftToChecklist(parseDraft(device, "list: Milk, eggs and tea"), NOTE_ID));

    expect(device.getLineTexts()).toEqual({ open: ["milk", "eggs", "bread", "tea"], done: [] });
  });

  it("reports the line limit, and not success, when the lines do not fit", async () => {
    const device = await startDevice({ lines: createLineFixtures(Array.from({ length: 1_000 }, (_, index) => `${index}`)) });

    await device.dispatch(addDraftToChecklist(parseDraft(device, "list: tea and jam"), NOTE_ID));

    expect(device.getToastMessage()).toBe("A checklist holds up to 1,000 lines");
  });
});

describe("createVoiceNote", () => {
  it("saves the recording in a note titled with the time", async () => {
    const device = await startDevice();
    const recording = { getStatus: () => ({ durationMs: 12_400 }), save: jest.fn() };

    const noteId = await device.dispatch(createVoiceNote(recording));

    expect(recording.save).toHaveBeenCalledWith("audio/id-1.m4a");
    expect(device.getNote(noteId)).toMatchObject({
      title: "Voice note 14:00",
      audioPath: "audio/id-1.m4a",
      audioDurationSec: 12,
    });
  });
});
