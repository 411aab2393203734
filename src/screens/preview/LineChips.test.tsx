import { screen } from "@testing-library/react-native";

import { captureText, enterText, getCardNames, launchApp, pressControl } from "~/test/support/renderApp";

async function previewText(text = "checklist: milk and eggs") {
  await launchApp();
  await captureText(text);
}

it("saves the text of a chip that is still being edited", async () => {
  await previewText();

  await pressControl("Edit milk");
  await enterText("Line text", "oat milk");
  await pressControl("Confirm");

  expect(getCardNames()).toEqual(["oat milk, eggs, 0 of 2 done"]);
});

it("omits a removed line", async () => {
  await previewText();

  await pressControl("Remove milk");
  expect(screen.queryByRole("button", { name: "Edit milk" })).toBeNull();
  await pressControl("Confirm");

  expect(getCardNames()).toEqual(["eggs, 0 of 1 done"]);
});

it.each([
  ["tea", "milk, eggs, tea, 0 of 3 done"],
  [" ", "milk, eggs, 0 of 2 done"],
])("with an added line %j, saves %j", async (text, expectedCardName) => {
  await previewText();

  await pressControl("Add a line");
  await enterText("Line text", text);
  await pressControl("Confirm");

  expect(getCardNames()).toEqual([expectedCardName]);
});

it("refuses a line over 500 characters with a message", async () => {
  await previewText();
  await pressControl("Edit milk");

  await enterText("Line text", "a".repeat(501));

  expect(screen.getByRole("alert")).toHaveTextContent("A line holds up to 500 characters");
  expect(screen.getByLabelText("Line text")).toHaveDisplayValue("milk");
});

it("shows 30 lines of a long list, and the others on request", async () => {
  await previewText(Array.from({ length: 35 }, (_, index) => `- item ${index}`).join("\n"));
  expect(screen.getAllByRole("button", { name: /^Edit / })).toHaveLength(30);

  await pressControl("5 more");

  expect(screen.getAllByRole("button", { name: /^Edit / })).toHaveLength(35);
});
