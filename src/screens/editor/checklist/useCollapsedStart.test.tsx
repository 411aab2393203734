import {
  changeLineText,
  createChecklistDocuments,
  getLineGroups,
  NOTE_URL,
  pressBackspace,
} from "~/test/support/checklistEditor";
import { launchApp, pressControl } from "~/test/support/renderApp";

const LINE_TEXTS = [..."abcdefghijk"];

function openAtLastLine() {
  return launchApp(createChecklistDocuments(LINE_TEXTS), `${NOTE_URL}?focusedLineId=k`);
}

it("shows only the focused line and the two lines above it", async () => {
  await openAtLastLine();

  expect(getLineGroups().open).toEqual(["i", "j", "k"]);
});

it("shows the hidden lines on request", async () => {
  await openAtLastLine();

  await pressControl("Show 8 earlier lines");

  expect(getLineGroups().open.join("")).toBe("abcdefghijk");
});

it("keeps text typed after a Backspace that could not move the focus to a hidden line", async () => {
  await openAtLastLine();
  await pressControl("Edit i");
  await changeLineText("");
  await pressBackspace();

  await changeLineText("ink");
  await pressControl("Edit j");

  expect(getLineGroups().open).toEqual(["ink", "j", "k"]);
});
