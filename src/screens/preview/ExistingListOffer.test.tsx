import { screen } from "@testing-library/react-native";

import { createNoteFixture, createReminderFixture } from "~/test/fixtures/records";
import { createChecklistDocuments } from "~/test/support/checklistEditor";
import { captureText, getCardNames, launchApp, pressControl } from "~/test/support/renderApp";

const DOCUMENTS = {
  ...createChecklistDocuments(["milk", "eggs"], ["milk"]),
  notes: [createNoteFixture({ title: "Shopping list", isChecklist: true })],
};

it("adds to the checklist that has the same title, and reopens its matching done line", async () => {
  await launchApp(DOCUMENTS);
  await captureText("shopping list: Milk and tea");

  await pressControl(/^Add to “Shopping list”/);

  expect(getCardNames()).toEqual(["Shopping list, milk, eggs, tea, 0 of 3 done"]);
  expect(screen.getByRole("alert")).toHaveTextContent("Added to “Shopping list”");
});

it("creates a separate checklist on Confirm", async () => {
  await launchApp(DOCUMENTS);
  await captureText("shopping list: milk and tea");

  await pressControl("Confirm");

  expect(getCardNames()).toEqual(["shopping list, milk, tea, 0 of 2 done", "Shopping list, eggs, 1 of 2 done"]);
});

it("says when the captured reminder would replace the checklist's own", async () => {
  await launchApp({ ...DOCUMENTS, reminders: [createReminderFixture()] });

  await captureText("shopping list: milk and tea, remind me at 6");

  expect(screen.getByText("Replaces that list’s reminder")).toBeOnTheScreen();
});

it("is absent for another title", async () => {
  await launchApp(DOCUMENTS);

  await captureText("packing list: socks and hat");

  expect(screen.queryByRole("button", { name: /^Add to/ })).toBeNull();
});
