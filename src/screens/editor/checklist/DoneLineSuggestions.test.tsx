import { Keyboard } from "react-native";

import { changeLineText, createChecklistDocuments, getLineGroups, NOTE_URL } from "~/test/support/checklistEditor";
import { getControlNames, launchApp, pressControl } from "~/test/support/renderApp";

beforeEach(() => launchApp(createChecklistDocuments(["milk", "mint", "tea", "eggs"], ["milk", "mint", "tea"]), NOTE_URL));

function getSuggestionNames() {
  return getControlNames("button").filter((name) => name?.startsWith("Bring back"));
}

it("offers the done lines that start with the text of a new line", async () => {
  await pressControl("Add a line");

  await changeLineText("Mi");

  expect(getSuggestionNames()).toEqual(["Bring back milk", "Bring back mint"]);
});

it("reopens the chosen line instead of adding a duplicate, and continues on a new line", async () => {
  await pressControl("Add a line");
  await changeLineText("mi");

  await pressControl("Bring back milk");

  expect(getLineGroups()).toEqual({ open: ["eggs", "milk", "Empty line"], done: ["mint", "tea"] });
  expect(Keyboard.isVisible()).toBe(true);
});

it("offers nothing while an existing line is edited", async () => {
  await pressControl("Edit eggs");

  await changeLineText("mi");

  expect(getSuggestionNames()).toEqual([]);
});
