import { fireEvent, screen } from "@testing-library/react-native";

import { createFakeAudio } from "~/test/fakes/FakeAudioPlayback";
import { createNoteFixture } from "~/test/fixtures/records";
import { NOTE_URL } from "~/test/support/checklistEditor";
import { createTestServices } from "~/test/support/createTestServices";
import {
  advanceTime,
  launchApp,
  pressControl,
  renderApp,
  runAccessibilityAction,
  runAndSettle,
} from "~/test/support/renderApp";

const AUDIO_PATH = "audio/note-1.m4a";
const DOCUMENTS = { notes: [createNoteFixture({ title: "Idea", audioPath: AUDIO_PATH, audioDurationSec: 20 })] };

async function openPlayer(serviceOverrides = {}) {
  const services = await createTestServices(DOCUMENTS);
  services.files.writeContent(AUDIO_PATH, createFakeAudio(20));
  await renderApp({ ...services, ...serviceOverrides }, NOTE_URL);
  return services;
}

afterEach(() => jest.restoreAllMocks());

it("advances the position until Pause", async () => {
  await openPlayer();

  await pressControl("Play");
  await advanceTime(3_000);
  await pressControl("Pause");
  await advanceTime(3_000);

  expect(screen.getByText("0:03 / 0:20")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Play" })).toBeOnTheScreen();
});

it("seeks to the position at which a drag ends, also outside the bar", async () => {
  await openPlayer();
  await fireEvent(screen.getByRole("slider"), "layout", { nativeEvent: { layout: { width: 200 } } });

  await fireEvent(screen.getByRole("slider"), "responderGrant", { nativeEvent: { locationX: 20, pageX: 100 } });
  // Android reports `locationX` relative to whichever view is under the finger.
  await fireEvent(screen.getByRole("slider"), "responderRelease", { nativeEvent: { locationX: 3, pageX: 230 } });

  expect(screen.getByText("0:15 / 0:20")).toBeOnTheScreen();
});

it.each([
  ["increment", "0:05"],
  ["decrement", "0:00"],
])("seeks from the start with the %s accessibility action to %s", async (actionName, expectedText) => {
  await openPlayer();

  await runAccessibilityAction(screen.getByRole("slider"), actionName);

  expect(screen.getByRole("slider", { name: "Playback position" })).toHaveAccessibilityValue({ text: expectedText });
});

it("pauses when another screen covers the editor", async () => {
  const { launch } = await openPlayer();
  await pressControl("Play");

  await runAndSettle(() => launch.sendRequest({ type: "newNote" }));
  await pressControl("Close");

  expect(screen.getByRole("button", { name: "Play" })).toBeOnTheScreen();
});

it("says that the file is missing, and still shows the note", async () => {
  await launchApp(DOCUMENTS, NOTE_URL);

  expect(screen.getByText("This recording is no longer on your phone.")).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Play" })).toBeNull();
  expect(screen.getByLabelText("Title")).toHaveDisplayValue("Idea");
});

it("says that a file cannot be played when the player fails to open it", async () => {
  jest.spyOn(console, "warn").mockImplementation();
  const createPlayer = () => {
    throw new Error("Unsupported audio format");
  };

  await openPlayer({ audioPlayback: { createPlayer } });

  expect(screen.getByText("This recording can’t be played.")).toBeOnTheScreen();
});
