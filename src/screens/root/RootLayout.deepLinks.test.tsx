import { screen } from "@testing-library/react-native";

import { createChecklistDocuments, getLineGroups } from "~/test/support/checklistEditor";
import { createTestServices } from "~/test/support/createTestServices";
import { getWindowTitle, pressControl, renderApp, runAndSettle } from "~/test/support/renderApp";

const addLinkListener = jest.spyOn(jest.requireMock("expo-linking"), "addEventListener");

const INVALID_LINKS = [
  ["unknown/path", "Notes"],
  ["%E0%A4%A", "Notes"],
  ["note", "Notes"],
  ["note/note-1/delete", "Notes"],
  ["note/%E0%A4%A", "Note not found"],
  ["note/unknown", "Note not found"],
  ["note/constructor", "Note not found"],
  ["note/__proto__", "Note not found"],
  ["share", "Notes"],
  ["share?shareId=id-1&text=hello", "Notes"],
  ["preview", "Notes"],
  ["preview?text=%", "Notes"],
  ["widget/x", "Notes"],
  ["widget/-1", "Notes"],
  ["widget/99999999999", "Notes"],
];

async function startWithLink(services, path) {
  await renderApp(services, `/${path}`);
}

async function sendLinkToRunningApp(services, path) {
  await renderApp(services);
  const [, handleLink] = addLinkListener.mock.lastCall;
  await runAndSettle(() => handleLink({ url: `stickler://${path}` }));
}

describe.each([
  ["that starts the app", startWithLink],
  ["to the running app", sendLinkToRunningApp],
])("a link %s", (_description, openLink) => {
  it.each(INVALID_LINKS)("with the path %j opens %j and changes no file", async (path, expectedTitle) => {
    const services = await createTestServices(createChecklistDocuments());
    const initialContents = new Map(services.files.contents);

    await openLink(services, path);

    expect(getWindowTitle()).toBe(expectedTitle);
    expect(services.files.contents).toEqual(initialContents);
    expect(services.launch.state.get().returnCount).toBe(0);
  });

  it("ignores an unknown focusedLineId", async () => {
    await openLink(await createTestServices(createChecklistDocuments()), "note/note-1?focusedLineId=constructor");

    expect(getLineGroups().open).toEqual(["milk", "eggs", "bread"]);
    expect(screen.queryByLabelText("Line text")).toBeNull();
  });

  it("returns from Note not found to the Board", async () => {
    await openLink(await createTestServices(), "note/unknown");

    await pressControl("Back to notes");

    expect(getWindowTitle()).toBe("Notes");
  });

  it("never starts the microphone", async () => {
    const services = await createTestServices();
    services.permissions.state.update({ microphone: "granted" });

    await openLink(services, "voice?isRecordingRequested=true");

    expect(screen.getByText("Ready")).toBeOnTheScreen();
    expect(services.voiceRecorder.isRecording).toBe(false);
  });
});
