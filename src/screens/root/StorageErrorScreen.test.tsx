import { screen } from "@testing-library/react-native";

import { createNoteFixture } from "~/test/fixtures/records";
import { createTestServices } from "~/test/support/createTestServices";
import { getCardNames, getWindowTitle, pressControl, renderApp, runAndSettle } from "~/test/support/renderApp";

beforeEach(() => void jest.spyOn(console, "warn").mockImplementation());
afterEach(() => jest.restoreAllMocks());

async function renderWithRemindersFile(content) {
  const services = await createTestServices({ notes: [createNoteFixture({ title: "Plumber" })] });
  await services.files.writeText("reminders.json", content);
  const initialContents = new Map(services.files.contents);
  await renderApp(services);
  return { services, initialContents };
}

it.each([
  ["A file is damaged", "{"],
  ["Update Stickler", '{"schemaVersion":99}'],
])("shows %j for the content %j, and Try again overwrites nothing", async (expectedTitle, content) => {
  const { services, initialContents } = await renderWithRemindersFile(content);

  await pressControl("Try again");

  expect(getWindowTitle()).toBe(expectedTitle);
  expect(screen.getByText(/your reminders/i)).toBeOnTheScreen();
  expect(services.files.contents).toEqual(initialContents);
});

it("opens the other documents when the user continues without the damaged one", async () => {
  await renderWithRemindersFile("{");

  await pressControl("Continue without reminders");

  expect(getCardNames()).toEqual(["Plumber"]);
});

it("does not offer to continue without a document from a newer version", async () => {
  await renderWithRemindersFile('{"schemaVersion":99}');

  expect(screen.getByRole("button")).toHaveAccessibleName("Try again");
});

it("opens the notes on Try again after a failed read", async () => {
  const services = await createTestServices({ notes: [createNoteFixture({ title: "Plumber" })] });
  jest.spyOn(services.files, "readText").mockRejectedValueOnce(new Error("EIO: i/o error"));
  await renderApp(services);
  expect(getWindowTitle()).toBe("Couldn’t open your notes");

  await pressControl("Try again");

  expect(getCardNames()).toEqual(["Plumber"]);
});

it("keeps a share until the documents have loaded", async () => {
  const { services } = await renderWithRemindersFile("{");
  await runAndSettle(() => services.launch.sendRequest({ type: "share", text: "shared text", subject: "" }));

  await pressControl("Continue without reminders");

  expect(getWindowTitle()).toBe("Does this look right?");
});
