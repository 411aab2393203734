import { screen } from "@testing-library/react-native";

import { createNoteFixture } from "~/test/fixtures/records";
import { createChecklistDocuments, NOTE_URL, WIDGET_ID } from "~/test/support/checklistEditor";
import { enterText, getCardNames, launchApp, pressControl } from "~/test/support/renderApp";

it("changes the colour from the toolbar", async () => {
  const { services } = await launchApp(createChecklistDocuments(), NOTE_URL);

  await pressControl("Colour");
  await pressControl("Peach", "radio");

  expect(screen.queryByRole("radio")).toBeNull();
  expect(services.widgets.getView(WIDGET_ID).colour).toBe("peach");
});

it("pins the note with the text that the autosave has not yet saved", async () => {
  const { services } = await launchApp({ notes: [createNoteFixture()] }, NOTE_URL);
  await enterText("Note", "gate code 4512");

  await pressControl("Home screen");

  expect(services.widgets.getView(1)).toMatchObject({ kind: "text", body: "gate code 4512" });
});

it("returns to the Board on Delete, where Undo restores the latest text", async () => {
  await launchApp({ notes: [createNoteFixture()] }, NOTE_URL);
  await enterText("Note", "gate code 4512");

  await pressControl("Delete");
  expect(screen.getByRole("heading", { name: "No notes yet" })).toBeOnTheScreen();
  await pressControl("Undo");

  expect(getCardNames()).toEqual(["gate code 4512"]);
});

describe("Duplicate", () => {
  it("opens the copy, whose changes do not reach the original", async () => {
    await launchApp(createChecklistDocuments(["milk", "eggs"]), NOTE_URL);

    await pressControl("More options");
    await pressControl("Duplicate");
    expect(screen.getByRole("alert")).toHaveTextContent("You’re now editing the copy");
    await pressControl("milk", "checkbox");
    await pressControl("Back");

    expect(getCardNames()).toEqual(["Groceries, eggs, 1 of 2 done", "Groceries, milk, eggs, 0 of 2 done"]);
  });

  it("copies the text that the autosave has not yet saved", async () => {
    await launchApp({ notes: [createNoteFixture()] }, NOTE_URL);
    await enterText("Note", "new");

    await pressControl("More options");
    await pressControl("Duplicate");
    await pressControl("Back");

    expect(getCardNames()).toEqual(["new", "new"]);
  });
});
