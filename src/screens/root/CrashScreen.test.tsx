import { screen } from "@testing-library/react-native";

import { createNoteFixture } from "~/test/fixtures/records";
import { NOTE_URL } from "~/test/support/checklistEditor";
import { enterText, getCardNames, getWindowTitle, launchApp, pressControl } from "~/test/support/renderApp";

beforeEach(() => void jest.spyOn(console, "error").mockImplementation());
afterEach(() => jest.restoreAllMocks());

/** Opens the reminder sheet while a service that it calls during its render throws. */
async function crashEditor({ locale }) {
  const getPreferences = jest.spyOn(locale, "getPreferences").mockImplementation(() => {
    throw new Error("getPreferences failed");
  });
  await pressControl("Remind");
  getPreferences.mockRestore();
}

it("replaces a screen whose render throws, and hides the error's message", async () => {
  const { services } = await launchApp({ notes: [createNoteFixture()] }, NOTE_URL);

  await crashEditor(services);

  expect(getWindowTitle()).toBe("Something went wrong");
  expect(screen.queryByText(/getPreferences/)).toBeNull();
});

it("returns to the Board on Try again, with the text typed before the crash", async () => {
  const { services } = await launchApp({ notes: [createNoteFixture()] }, NOTE_URL);
  await enterText("Note", "gate code 4512");
  await crashEditor(services);

  await pressControl("Try again");

  expect(getCardNames()).toEqual(["gate code 4512"]);
});
