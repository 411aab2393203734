import { screen } from "@testing-library/react-native";
import { Keyboard, DeviceEventEmitter } from "react-native";

import {
  changeLineText,
  createChecklistDocuments,
  getLineGroups,
  getLineInput,
  NOTE_URL,
  pressBackspace,
  pressEnterAt,
  WIDGET_ID,
} from "~/test/support/checklistEditor";
import { enterText, getTopWindow, getWindowTitle, launchApp, pressControl, runAndSettle } from "~/test/support/renderApp";

async function editLine(text, documentData = createChecklistDocuments()) {
  const app = await launchApp(documentData, NOTE_URL);
  await pressControl(`Edit ${text}`);
  return app;
}

describe("Enter", () => {
  it.each([
    [3, ["oat", "milk", "eggs"], "milk"],
    [8, ["oat milk", "Empty line", "eggs"], ""],
    [0, ["Empty line", "oat milk", "eggs"], ""],
  ])("at cursor index %i gives %j and keeps the keyboard open", async (cursorIndex, expectedLines, expectedInputText) => {
    await editLine("oat milk", createChecklistDocuments(["oat milk", "eggs"]));

    await pressEnterAt(cursorIndex);

    expect(getLineGroups().open).toEqual(expectedLines);
    expect(getLineInput()).toHaveDisplayValue(expectedInputText);
    expect(getLineInput()).toHaveProp("selection", { start: 0, end: 0 });
    expect(Keyboard.isVisible()).toBe(true);
  });

  it("keeps the text that the autosave has not yet saved", async () => {
    await editLine("bread");
    await changeLineText("rye bread");

    await pressEnterAt(9);

    expect(getLineGroups().open).toEqual(["milk", "eggs", "rye bread", "Empty line"]);
  });

  it("adds nothing on a blank line", async () => {
    await editLine("bread");
    await pressEnterAt(5);

    await pressEnterAt(0);

    expect(getLineGroups().open).toEqual(["milk", "eggs", "bread", "Empty line"]);
  });
});

describe("Backspace", () => {
  it.each([
    ["eggs", "milk", ["milk", "bread"]],
    ["milk", "eggs", ["eggs", "bread"]],
  ])("removes the emptied line %j and continues on %j with the keyboard open", async (text, expectedText, expectedLines) => {
    await editLine(text);
    await changeLineText("");

    await pressBackspace();

    expect(getLineGroups().open).toEqual(expectedLines);
    expect(getLineInput()).toHaveDisplayValue(expectedText);
    expect(Keyboard.isVisible()).toBe(true);
  });

  it("keeps a line that has text", async () => {
    await editLine("eggs");

    await pressBackspace();

    expect(getLineInput()).toHaveDisplayValue("eggs");
  });
});

describe("pasted text", () => {
  it("makes one line for each row that is not blank, and continues on the last", async () => {
    await editLine("eggs");

    await changeLineText("eggs\r\n\r\ntea\nrice\n");

    expect(getLineGroups().open).toEqual(["milk", "eggs", "tea", "rice", "bread"]);
    expect(getLineInput()).toHaveDisplayValue("rice");
  });

  it("continues on a new line past 500 characters, with a message", async () => {
    await editLine("bread");

    await changeLineText(`${"a".repeat(498)} tail`);

    expect(getLineGroups().open).toEqual(["milk", "eggs", "a".repeat(498), "tail"]);
    expect(screen.getByRole("alert")).toHaveTextContent(/so the rest is on the next line$/);
  });

  it("is refused with a message when the checklist would exceed 1,000 lines", async () => {
    await editLine("item 0", createChecklistDocuments(Array.from({ length: 999 }, (_, index) => `item ${index}`)));

    await changeLineText("a\nb\nc");

    expect(screen.getByRole("alert")).toHaveTextContent("A checklist holds up to 1,000 lines");
    expect(screen.getByText("999 left · 0 done")).toBeOnTheScreen();
    expect(getLineInput()).toHaveDisplayValue("item 0");
  });
});

describe("the edited row", () => {
  it("is the only one with a reminder button and a delete button", async () => {
    await editLine("milk");

    await pressControl("Edit eggs");

    expect(getLineInput()).toHaveDisplayValue("eggs");
    expect(screen.getAllByRole("button", { name: "Remind me about this line" })).toHaveLength(1);
    expect(screen.getAllByRole("button", { name: "Delete line" })).toHaveLength(1);
  });

  it("opens the reminder sheet with its latest text, and closes the keyboard", async () => {
    await editLine("eggs");
    await changeLineText("six eggs");

    await pressControl("Remind me about this line");

    expect(getWindowTitle()).toBe("Remind me");
    expect(getTopWindow().getByText("six eggs")).toBeOnTheScreen();
    expect(Keyboard.isVisible()).toBe(false);
  });

  it("is deleted with an Undo that restores its position and latest text", async () => {
    await editLine("eggs");
    await changeLineText("six eggs");

    await pressControl("Delete line");
    expect(getLineGroups().open).toEqual(["milk", "bread"]);
    await pressControl("Undo");

    expect(getLineGroups().open).toEqual(["milk", "six eggs", "bread"]);
  });

  it.each([
    ["Android Back closes the keyboard", () => DeviceEventEmitter.emit("keyboardDidHide", {})],
    ["the app leaves the foreground", ({ lifecycle }) => lifecycle.setActive(false)],
  ])("is removed if it is blank when %s", async (_description, endEditing) => {
    const { services } = await editLine("bread");
    await pressControl("Add a line");

    await runAndSettle(() => endEditing(services));

    expect(getLineGroups().open).toEqual(["milk", "eggs", "bread"]);
    expect(screen.queryByLabelText("Line text")).toBeNull();
  });
});

describe("a widget event during typing", () => {
  it("marks another line done without interrupting the input, and the autosave keeps both changes", async () => {
    const { services } = await editLine("eggs");
    await enterText("Line text", "six eggs");

    await runAndSettle(() => services.widgets.tapRow(WIDGET_ID, 0), 1_000);

    expect(getLineInput()).toHaveDisplayValue("six eggs");
    expect(getLineGroups()).toEqual({ open: ["six eggs", "bread"], done: ["milk"] });
  });

  it("marks the edited line done with its typed text", async () => {
    const { services } = await editLine("eggs");
    await enterText("Line text", "six eggs");

    await runAndSettle(() => services.widgets.tapRow(WIDGET_ID, 1), 1_000);

    expect(getLineGroups()).toEqual({ open: ["milk", "bread"], done: ["six eggs"] });
  });
});
