import { screen } from "@testing-library/react-native";

import { createNoteFixture } from "~/test/fixtures/records";
import { NOTE_URL } from "~/test/support/checklistEditor";
import { createTestServices } from "~/test/support/createTestServices";
import {
  enterText,
  getCardNames,
  getWindowTitle,
  launchApp,
  pressAndroidBack,
  pressControl,
  renderApp,
  runAndSettle,
} from "~/test/support/renderApp";

function shareText({ launch }, text, subject = "") {
  return runAndSettle(() => launch.sendRequest({ type: "share", text, subject }));
}

it("opens for a share that starts the app, and not again at the next start", async () => {
  const services = await createTestServices();
  await shareText(services, "shared text");

  const { killProcess } = await renderApp(services);
  expect(getWindowTitle()).toBe("Does this look right?");
  expect(screen.getByText("shared text")).toBeOnTheScreen();
  await killProcess();
  await renderApp(services);

  expect(screen.getByRole("heading", { name: "No notes yet" })).toBeOnTheScreen();
});

it.each([
  ["Confirm", () => pressControl("Confirm"), ["milk, eggs, 0 of 2 done"]],
  ["Save as plain text", () => pressControl("Save as plain text"), ["list: milk, eggs"]],
  ["Cancel", () => pressControl("Cancel"), []],
  ["Android Back", pressAndroidBack, []],
])("returns to the caller once after %s, and shows the Board on resume", async (_description, leavePreview, expectedNames) => {
  const { services } = await launchApp();
  await shareText(services, "list: milk, eggs");
  expect(services.launch.state.get().returnCount).toBe(0);

  await leavePreview();
  await runAndSettle(() => services.lifecycle.setActive(false));
  await runAndSettle(() => services.lifecycle.setActive(true));

  expect(services.launch.state.get().returnCount).toBe(1);
  expect(getWindowTitle()).toBe("Notes");
  expect(getCardNames()).toEqual(expectedNames);
});

it("uses the subject as the title", async () => {
  const { services } = await launchApp();

  await shareText(services, "Simmer for an hour.", "Lentil soup");

  expect(screen.getByLabelText("Title")).toHaveDisplayValue("Lentil soup");
});

it.each([
  ["an open editor", NOTE_URL, "Note"],
  ["an unsent draft", "/capture", "Note text"],
])("opens over %s and keeps its text", async (_description, initialUrl, inputLabel) => {
  const { services } = await launchApp({ notes: [createNoteFixture()] }, initialUrl);
  await enterText(inputLabel, "typed text");

  await shareText(services, "shared text");
  await pressControl("Confirm");

  expect(screen.getByLabelText(inputLabel)).toHaveDisplayValue("typed text");
  await pressAndroidBack();
  expect(getCardNames()[0]).toBe("shared text");
});

it("keeps an unconfirmed share when a second one arrives", async () => {
  const { services } = await launchApp();
  await shareText(services, "first share");

  await shareText(services, "second share");
  await pressControl("Confirm");
  await pressControl("Confirm");

  expect(getCardNames()).toEqual(["first share", "second share"]);
});

it("says that text over 20,000 characters is truncated, and saves the first 20,000", async () => {
  const { services } = await launchApp();

  await shareText(services, "a".repeat(20_001));
  expect(screen.getByRole("alert")).toHaveTextContent(/only the first 20,000 characters are kept/);
  await pressControl("Confirm");
  await pressControl(/^a+$/);

  expect(screen.getByLabelText("Note").props.value).toHaveLength(20_000);
});

it("says that a subject over 200 characters is shortened", async () => {
  const { services } = await launchApp();

  await shareText(services, "shared text", "a".repeat(201));

  expect(screen.getByRole("alert")).toHaveTextContent(/^The subject was too long/);
});

it.each(["", " \n"])("rejects the text %j with a toast", async (text) => {
  const { services } = await launchApp();

  await shareText(services, text);

  expect(getWindowTitle()).toBe("Notes");
  expect(screen.getByRole("alert")).toHaveTextContent("Stickler can only save text, and that share had none");
});

it("stays in front until the notification prompt of a first reminder has closed", async () => {
  const services = await createTestServices();
  services.permissions.state.update({ notifications: "requestable" });
  services.permissions.showPrompt = () => new Promise(() => {});
  await renderApp(services);
  await shareText(services, "remind me at 5 to take pills");

  await pressControl("Confirm");

  expect(services.launch.state.get().returnCount).toBe(0);
});

it("keeps the share pending when Android destroys the activity", async () => {
  const { services, store } = await launchApp();
  await shareText(services, "shared text");

  await screen.unmount();

  expect(store.getState().launch.pendingShares).toMatchObject([{ text: "shared text" }]);
});
