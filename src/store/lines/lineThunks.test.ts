import { splitLineInput } from "@/domain/checklist/lineInput";
import { selectLine } from "@/store/notes/noteSelectors";
import { applyToastUndo } from "@/store/toast/toastThunks";
import { DAILY_AT_8 } from "~/test/fixtures/drafts";
import { getLineReference, NOTE_ID, startDevice } from "~/test/support/TestDevice";

import { deleteDoneLines, deleteLine, deleteLineIfBlank } from "./lineDeletionThunks";
import { addLines, appendBlankLine, moveLineBy, moveLineTo, reopenAllLines, splitLine } from "./lineThunks";

const MILK = getLineReference("milk");
let device;

beforeEach(async () => {
  device = await startDevice();
});

async function markDoneInOrder(lineIds) {
  for (const lineId of lineIds) {
    await device.setLineDone(lineId);
    await device.advanceBy(1_000);
  }
}

describe("setLineDone", () => {
  it("sets doneAt to the current time", async () => {
    await device.setLineDone("milk");

    expect(selectLine(device.state, NOTE_ID, "milk")).toMatchObject({ done: true, doneAt: "2027-01-13T14:00:00.000Z" });
  });

  it("clears doneAt and moves a reopened line after the open lines", async () => {
    await device.setLineDone("milk");

    await device.setLineDone("milk", false);

    expect(selectLine(device.state, NOTE_ID, "milk")).toMatchObject({ done: false, doneAt: null, position: 3 });
  });
});

describe("adding lines", () => {
  it.each([
    ["Enter inside the text", "mi\nlk", ["mi", "lk", "eggs", "bread"]],
    ["Enter at the end", "milk\n", ["milk", "", "eggs", "bread"]],
    ["Enter at the start", "\nmilk", ["", "milk", "eggs", "bread"]],
    ["a paste", "milk\r\n\r\n- tea\r\njam", ["milk", "tea", "jam", "eggs", "bread"]],
  ])("splits a line on %s", async (_name, inputText, expectedTexts) => {
    await device.dispatch(splitLine(MILK, splitLineInput("milk", inputText)));

    expect(device.getLineTexts().open).toEqual(expectedTexts);
  });

  it("keeps the line's id with its text on Enter at the start", async () => {
    await device.dispatch(splitLine(MILK, splitLineInput("milk", "\nmilk")));

    expect(selectLine(device.state, NOTE_ID, "milk").text).toBe("milk");
  });

  it("reuses a trailing blank line", async () => {
    await device.dispatch(appendBlankLine(NOTE_ID));
    await device.dispatch(appendBlankLine(NOTE_ID));

    expect(device.getLineTexts().open).toEqual(["milk", "eggs", "bread", ""]);
  });

  it("refuses line 1,001 with a message", async () => {
    await device.dispatch(addLines(NOTE_ID, Array(997).fill({ text: "tea", done: false }), { side: "end" }));

    await device.dispatch(appendBlankLine(NOTE_ID));

    expect(device.getLineTexts().open).toHaveLength(1_000);
    expect(device.getToastMessage()).toBe("A checklist holds up to 1,000 lines");
  });
});

describe("moving lines", () => {
  it("moves the dragged line when another was marked done during the drag", async () => {
    await device.setLineDone("milk");

    await device.dispatch(moveLineTo(getLineReference("bread"), { side: "after", lineId: "milk" }));

    expect(device.getLineTexts()).toEqual({ open: ["bread", "eggs"], done: ["milk"] });
  });

  it.each([
    ["eggs", -1, ["eggs", "milk", "bread"]],
    ["eggs", 1, ["milk", "bread", "eggs"]],
    ["milk", -1, ["milk", "eggs", "bread"]],
    ["bread", 1, ["milk", "eggs", "bread"]],
  ])("moves %s by %i within the open lines", async (lineId, offset, expectedTexts) => {
    await device.dispatch(moveLineBy(getLineReference(lineId), offset));

    expect(device.getLineTexts().open).toEqual(expectedTexts);
  });

  it("does not move a line that is no longer open", async () => {
    await device.setLineDone("milk");

    await device.dispatch(moveLineBy(MILK, 1));

    expect(selectLine(device.state, NOTE_ID, "milk").position).toBe(0);
  });
});

describe("reopenAllLines", () => {
  beforeEach(async () => {
    await markDoneInOrder(["bread", "milk"]);
    await device.dispatch(reopenAllLines(NOTE_ID));
  });

  it("keeps the lines' positions", () => {
    expect(device.getLineTexts().open).toEqual(["milk", "eggs", "bread"]);
  });

  it("restores the done lines in their order on Undo", async () => {
    await device.dispatch(applyToastUndo());

    expect(device.getLineTexts().done).toEqual(["bread", "milk"]);
  });
});

describe("deleting lines", () => {
  it("restores the line at its index, with its reminder, on Undo", async () => {
    await device.setReminder("eggs");
    await device.dispatch(deleteLine(getLineReference("eggs")));

    await device.dispatch(applyToastUndo());
    await device.advanceTo("2027-01-13T17:00");

    expect(device.getLineTexts().open).toEqual(["milk", "eggs", "bread"]);
    expect(device.getNotificationTitles()).toEqual(["eggs"]);
  });

  it("deletes a blank line without a toast", async () => {
    const lineId = await device.dispatch(appendBlankLine(NOTE_ID));

    await device.dispatch(deleteLineIfBlank(getLineReference(lineId)));

    expect(device.getLineTexts().open).toEqual(["milk", "eggs", "bread"]);
    expect(device.getToastMessage()).toBeUndefined();
  });

  it("does not count a line without text as blank while it has a reminder", async () => {
    const lineId = await device.dispatch(appendBlankLine(NOTE_ID));
    await device.setReminder(lineId, DAILY_AT_8);

    await device.dispatch(deleteLineIfBlank(getLineReference(lineId)));

    expect(device.getLineTexts().open).toEqual(["milk", "eggs", "bread", ""]);
  });

  it("deletes the done lines except those with a repeating reminder", async () => {
    await device.setReminder("milk", DAILY_AT_8);
    await markDoneInOrder(["milk", "eggs"]);

    await device.dispatch(deleteDoneLines(NOTE_ID));

    expect(device.getLineTexts()).toEqual({ open: ["bread"], done: ["milk"] });
  });

  it("restores the deleted done lines on Undo", async () => {
    await markDoneInOrder(["eggs", "milk"]);
    await device.dispatch(deleteDoneLines(NOTE_ID));

    await device.dispatch(applyToastUndo());

    expect(device.getLineTexts().done).toEqual(["eggs", "milk"]);
  });
});
