import { screen } from "@testing-library/react-native";

import { createNoteFixture, createReminderFixture } from "~/test/fixtures/records";
import { changeLineText, createChecklistDocuments, getLineGroups, NOTE_URL } from "~/test/support/checklistEditor";
import { enterText, getTopWindow, launchApp, pressControl } from "~/test/support/renderApp";

function toggleChecklist() {
  return pressControl("Checklist", "switch");
}

it("converts a body that the autosave has not yet saved", async () => {
  await launchApp({ notes: [createNoteFixture()] }, NOTE_URL);
  await enterText("Note", "- milk\n\n[x] eggs");

  await toggleChecklist();

  expect(screen.getByRole("switch", { name: "Checklist" })).toBeChecked();
  expect(getLineGroups()).toEqual({ open: ["milk"], done: ["eggs"] });
});

it("joins the open lines, the one being edited included, and then the done lines", async () => {
  await launchApp(createChecklistDocuments(["milk", "eggs", "bread"], ["milk"]), NOTE_URL);
  await pressControl("Edit eggs");
  await changeLineText("six eggs");

  await toggleChecklist();

  expect(screen.getByLabelText("Note")).toHaveProp("value", "six eggs\nbread\nmilk");
});

it("omits a new blank line from the body", async () => {
  await launchApp(createChecklistDocuments(["milk", "eggs"], ["eggs"]), NOTE_URL);
  await pressControl("Add a line");

  await toggleChecklist();

  expect(screen.getByLabelText("Note")).toHaveProp("value", "milk\neggs");
});

it("keeps unchanged lines done when it is turned off and on again", async () => {
  await launchApp(createChecklistDocuments(["milk", "eggs"], ["milk", "eggs"]), NOTE_URL);

  await toggleChecklist();
  await enterText("Note", "milk\nsix eggs");
  await toggleChecklist();

  expect(getLineGroups()).toEqual({ open: ["six eggs"], done: ["milk"] });
});

it("stays on, with a message, when the body would exceed 20,000 characters", async () => {
  const lineTexts = Array.from({ length: 41 }, (_, index) => String(index).padEnd(500, "a"));
  await launchApp(createChecklistDocuments(lineTexts), NOTE_URL);

  await toggleChecklist();

  expect(screen.getByRole("alert")).toHaveTextContent(/^This list is too long for a text note/);
  expect(screen.getByRole("switch", { name: "Checklist" })).toBeChecked();
});

it("stays off, with a message, when the body has more than 1,000 rows", async () => {
  await launchApp({ notes: [createNoteFixture({ body: "a\n".repeat(1_001) })] }, NOTE_URL);

  await toggleChecklist();

  expect(screen.getByRole("alert")).toHaveTextContent("A checklist holds up to 1,000 lines");
  expect(screen.getByRole("switch", { name: "Checklist" })).not.toBeChecked();
});

describe("with a line reminder", () => {
  const DOCUMENTS = { ...createChecklistDocuments(), reminders: [createReminderFixture({ lineId: "milk" })] };

  it("asks first, and Keep checklist keeps the reminder", async () => {
    await launchApp(DOCUMENTS, NOTE_URL);

    await toggleChecklist();
    expect(screen.getByText("One line has a reminder, which will be cancelled.")).toBeOnTheScreen();
    await pressControl("Keep checklist");

    expect(getTopWindow().getByRole("button", { name: "Reminder, Today 17:00" })).toBeOnTheScreen();
  });

  it("cancels the reminder on Turn off", async () => {
    const { services } = await launchApp(DOCUMENTS, NOTE_URL);

    await toggleChecklist();
    await pressControl("Turn off");

    expect(screen.getByRole("switch", { name: "Checklist" })).not.toBeChecked();
    expect(services.reminderScheduler.state.get().entries).toEqual([]);
  });
});
