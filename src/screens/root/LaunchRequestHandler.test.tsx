import { screen } from "@testing-library/react-native";
import { Keyboard } from "react-native";

import { createNoteFixture } from "~/test/fixtures/records";
import {
  changeLineText,
  createChecklistDocuments,
  getLineGroups,
  getLineInput,
  NOTE_URL,
} from "~/test/support/checklistEditor";
import { createTestServices } from "~/test/support/createTestServices";
import {
  captureText,
  enterText,
  getCardNames,
  getWindowTitle,
  launchApp,
  pressAndroidBack,
  pressControl,
  renderApp,
  runAndSettle,
} from "~/test/support/renderApp";

const { notes, ...CHECKLIST_DOCUMENTS } = createChecklistDocuments(["milk", "eggs"]);
const DOCUMENTS = { ...CHECKLIST_DOCUMENTS, notes: [...notes, createNoteFixture({ id: "note-2", title: "Plumber" })] };

function sendRequest({ launch }, request) {
  return runAndSettle(() => launch.sendRequest(request));
}

async function sendBeforeFirstRender(request) {
  const services = await createTestServices(DOCUMENTS);
  services.launch.sendRequest(request);
  await renderApp(services);
}

async function sendBeforeDocumentsLoad(request) {
  const services = await createTestServices(DOCUMENTS);
  const readText = services.files.readText.bind(services.files);
  let finishReading;
  const diskResponse = new Promise((resolve) => (finishReading = resolve));
  services.files.readText = (path) => diskResponse.then(() => readText(path));
  services.launch.sendRequest(request);
  await renderApp(services);
  await runAndSettle(finishReading);
}

async function sendToRunningApp(request) {
  await sendRequest((await launchApp(DOCUMENTS)).services, request);
}

describe.each([
  ["before the documents load", sendBeforeDocumentsLoad],
  ["before the first render of a loaded store", sendBeforeFirstRender],
  ["while the app runs", sendToRunningApp],
])("a request %s", (_description, launchWithRequest) => {
  it("opens Quick capture for the New note tile", async () => {
    await launchWithRequest({ type: "newNote" });

    expect(getWindowTitle()).toBe("New note");
  });

  it("starts recording for the Voice note tile", async () => {
    await launchWithRequest({ type: "voiceNote" });

    expect(screen.getByText("Recording")).toBeOnTheScreen();
  });

  it("opens the editor above the Board for a widget's title", async () => {
    await launchWithRequest({ type: "openNote", noteId: "note-1" });

    expect(screen.getByLabelText("Title")).toHaveDisplayValue("Groceries");
    await pressAndroidBack();
    expect(getWindowTitle()).toBe("Notes");
  });

  it("opens the editor on a new line for a widget's +", async () => {
    await launchWithRequest({ type: "addLine", noteId: "note-1" });

    expect(getLineGroups().open).toEqual(["milk", "eggs", "Empty line"]);
    expect(Keyboard.isVisible()).toBe(true);
  });
});

it.each(["openNote", "addLine"])("shows Note not found for %s with an unknown noteId", async (type) => {
  await sendToRunningApp({ type, noteId: "unknown" });

  expect(getWindowTitle()).toBe("Note not found");
});

it("opens a text note for a widget's + without converting it", async () => {
  await sendToRunningApp({ type: "addLine", noteId: "note-2" });

  expect(screen.getByRole("switch", { name: "Checklist" })).not.toBeChecked();
});

it("removes the line from a widget's + when the editor closes with it blank", async () => {
  await sendToRunningApp({ type: "addLine", noteId: "note-1" });

  await pressControl("Back");

  expect(getCardNames()).toEqual(["Plumber", "Groceries, milk, eggs, 0 of 2 done"]);
});

it("starts another line for a second + after the user typed a line and left the app", async () => {
  const { services } = await launchApp(DOCUMENTS);
  await sendRequest(services, { type: "addLine", noteId: "note-1" });
  await changeLineText("tea");
  await runAndSettle(() => services.lifecycle.setActive(false));

  await sendRequest(services, { type: "addLine", noteId: "note-1" });
  await runAndSettle(() => services.lifecycle.setActive(true));

  expect(getLineGroups().open).toEqual(["milk", "eggs", "tea", "Empty line"]);
  expect(getLineInput()).toHaveDisplayValue("");
});

it("saves typed text to its own note when a request opens another note", async () => {
  const { services } = await launchApp(DOCUMENTS, "/note/note-2");
  await enterText("Title", "Electrician");

  await sendRequest(services, { type: "openNote", noteId: "note-1" });
  expect(screen.getByLabelText("Title")).toHaveDisplayValue("Groceries");
  await sendRequest(services, { type: "openNote", noteId: "note-2" });

  expect(screen.getByLabelText("Title")).toHaveDisplayValue("Electrician");
});

it("opens no second editor for the note that is already open", async () => {
  const { services } = await launchApp(DOCUMENTS, NOTE_URL);

  await sendRequest(services, { type: "openNote", noteId: "note-1" });
  await pressAndroidBack();

  expect(getCardNames()).toHaveLength(2);
});

it("leaves no stale preview when the New note tile is used over a preview", async () => {
  const { services } = await launchApp();
  await captureText("buy stamps");

  await sendRequest(services, { type: "newNote" });
  await pressControl("Save");
  await pressControl("Confirm");

  expect(getWindowTitle()).toBe("Notes");
  expect(getCardNames()).toEqual(["buy stamps"]);
});

it("leaves a request waiting for the new runtime when the time zone has changed", async () => {
  const services = await createTestServices(DOCUMENTS);
  await renderApp(services);
  services.lifecycle.isTimeZoneChanged = true;

  await sendRequest(services, { type: "newNote" });

  expect(services.launch.takeRequests()).toEqual([{ type: "newNote" }]);
});
