import { screen } from "@testing-library/react-native";

import { createNoteFixture, createReminderFixture } from "~/test/fixtures/records";
import {
  advanceTime,
  getCardNames,
  getTopWindow,
  getWindowTitle,
  launchApp,
  pressAndroidBack,
  pressControl,
  renderApp,
  runAndSettle,
} from "~/test/support/renderApp";

const VOICE_CARD_NAME = "Voice note 14:00, has a recording";

async function startRecording(documentData = {}) {
  const app = await launchApp(documentData);
  await pressControl("Voice note");
  await advanceTime(3_000);
  return app;
}

afterEach(() => jest.restoreAllMocks());

it("shows the elapsed time and the limit", async () => {
  await startRecording();

  expect(screen.getByRole("timer")).toHaveTextContent("0:03");
  expect(screen.getByText("of 5:00")).toBeOnTheScreen();
});

it("starts on Record after a link opened it", async () => {
  await launchApp({}, "/voice");

  await pressControl("Record");

  expect(screen.getByText("Recording")).toBeOnTheScreen();
});

describe("saving", () => {
  it("replaces the recorder with the editor of the new note on Stop", async () => {
    await startRecording();

    await pressControl("Stop");

    expect(screen.getByLabelText("Title")).toHaveDisplayValue("Voice note 14:00");
    expect(screen.getByText("0:00 / 0:03")).toBeOnTheScreen();
    await pressAndroidBack();
    expect(getCardNames()).toEqual([VOICE_CARD_NAME]);
  });

  it("happens at the 5-minute limit", async () => {
    const { services } = await startRecording();

    await runAndSettle(() => services.clock.setNow(new Date("2027-01-13T14:05:05")));

    expect(screen.getByText("0:00 / 5:00")).toBeOnTheScreen();
  });

  it("happens without a timer when the app leaves the foreground", async () => {
    const { services, killProcess } = await startRecording();

    await runAndSettle(() => services.lifecycle.setActive(false), 0);
    await killProcess();
    await renderApp(services);

    expect(services.voiceRecorder.isRecording).toBe(false);
    expect(getCardNames()).toEqual([VOICE_CARD_NAME]);
  });

  it("happens when an alarm rings", async () => {
    const reminders = [createReminderFixture({ strength: "alarm", fireAt: "2027-01-13T14:01:00.000Z" })];
    const { services } = await startRecording({ notes: [createNoteFixture()], reminders });

    await runAndSettle(() => services.reminderScheduler.advanceTo(new Date("2027-01-13T14:01")), 1_000);
    expect(services.voiceRecorder.isRecording).toBe(false);
    await pressControl("Dismiss");

    expect(screen.getByLabelText("Title")).toHaveDisplayValue("Voice note 14:01");
  });

  it("happens when a share covers the recorder, and the share stays open", async () => {
    const { services } = await startRecording();

    await runAndSettle(() => services.launch.sendRequest({ type: "share", text: "shared text", subject: "" }));
    expect(services.voiceRecorder.isRecording).toBe(false);
    await pressControl("Cancel");

    expect(screen.getByLabelText("Title")).toHaveDisplayValue("Voice note 14:00");
  });
});

describe.each([
  ["Close", () => pressControl("Close")],
  ["Android Back", pressAndroidBack],
])("%s during a recording", (_description, closeRecorder) => {
  it("asks first, and Keep recording continues", async () => {
    const { services } = await startRecording();

    await closeRecorder();
    expect(getWindowTitle()).toBe("Discard this recording?");
    await pressControl("Keep recording");

    expect(getTopWindow().getByRole("button", { name: "Stop" })).toBeOnTheScreen();
    expect(services.voiceRecorder.isRecording).toBe(true);
  });

  it("releases the microphone and saves nothing on Discard", async () => {
    const { services } = await startRecording();

    await closeRecorder();
    await pressControl("Discard");

    expect(screen.getByRole("heading", { name: "No notes yet" })).toBeOnTheScreen();
    expect(services.voiceRecorder.isRecording).toBe(false);
    expect(services.files.listFiles("audio")).toEqual([]);
  });
});

describe("a refused microphone", () => {
  async function refuseMicrophone() {
    const { services } = await launchApp();
    services.permissions.showPrompt = async () => "blocked";
    await pressControl("Voice note");
    return services;
  }

  it("shows a message with a link to the app's settings", async () => {
    const { permissions } = await refuseMicrophone();
    expect(screen.getByRole("heading", { name: "The microphone is off" })).toBeOnTheScreen();

    await pressControl("Open settings");

    expect(permissions.state.get().openSettingsPage).toBe("app");
  });

  it("offers Record once it is allowed in settings", async () => {
    const { permissions } = await refuseMicrophone();
    await pressControl("Open settings");

    permissions.state.update({ microphone: "granted" });
    await runAndSettle(() => permissions.returnFromSettings());

    expect(screen.getByRole("button", { name: "Record" })).toBeOnTheScreen();
  });
});

it("records after the permission prompt, which pauses the activity", async () => {
  const { lifecycle, permissions } = (await launchApp()).services;
  permissions.showPrompt = async () => {
    lifecycle.setActive(false);
    return "granted";
  };

  await pressControl("Voice note");
  await runAndSettle(() => lifecycle.setActive(true));

  expect(screen.getByText("Recording")).toBeOnTheScreen();
});

it("reports a busy microphone, and records on Try again", async () => {
  jest.spyOn(console, "warn").mockImplementation();
  const { voiceRecorder } = (await launchApp()).services;
  voiceRecorder.isMicrophoneBusy = true;
  await pressControl("Voice note");
  expect(screen.getByRole("heading", { name: "Couldn’t record" })).toBeOnTheScreen();

  voiceRecorder.isMicrophoneBusy = false;
  await pressControl("Try again");

  expect(screen.getByText("Recording")).toBeOnTheScreen();
});

describe("while the recorder is not visible", () => {
  it("does not start after Back during the permission check", async () => {
    const { services } = await launchApp();
    services.permissions.getMicrophoneStatus = () => new Promise((resolve) => setTimeout(resolve, 1_000, "granted"));
    await pressControl("Voice note");

    await pressAndroidBack();
    await advanceTime(2_000);

    expect(services.voiceRecorder.isRecording).toBe(false);
  });

  it("does not start from the tile behind a ringing alarm", async () => {
    const { services } = await launchApp({
      notes: [createNoteFixture()],
      reminders: [createReminderFixture({ strength: "alarm" })],
    });
    await runAndSettle(() => services.reminderScheduler.advanceTo(new Date("2027-01-13T17:00")));

    await runAndSettle(() => services.launch.sendRequest({ type: "voiceNote" }));

    expect(services.voiceRecorder.isRecording).toBe(false);
  });
});
