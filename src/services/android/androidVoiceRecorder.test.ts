import { AudioModule } from "expo-audio";
import { deleteAsync, moveAsync } from "expo-file-system/legacy";
import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";

import { Emitter } from "~/test/fakes/Emitter";

import { androidVoiceRecorder } from "./androidVoiceRecorder";

jest.mock("expo-audio", () => ({
  AudioModule: { AudioRecorder: jest.fn() },
  RecordingPresets: { HIGH_QUALITY: { extension: ".m4a", numberOfChannels: 2 } },
}));
jest.mock("expo-file-system/legacy", () => ({
  documentDirectory: "file:///files/",
  deleteAsync: jest.fn(),
  makeDirectoryAsync: jest.fn(),
  moveAsync: jest.fn(),
}));
jest.mock("expo-keep-awake", () => ({ activateKeepAwakeAsync: jest.fn(), deactivateKeepAwake: jest.fn() }));

const OUTPUT_URI = "file:///files/Audio/recording-1.m4a";
const SUCCESS_EVENT = { isFinished: true, hasError: false, error: null, url: OUTPUT_URI };
const FAILURE_EVENT = { isFinished: true, hasError: true, error: "stop failed", url: null };

let events;
let recorder;

/** Like the native recorder, emits `event` after `stop` has resolved. */
const createStopMock = (event) => jest.fn(async () => void setTimeout(() => events.emit(event)));

function expectResourcesReleased() {
  expect(recorder.release).toHaveBeenCalledTimes(1);
  expect(deactivateKeepAwake).toHaveBeenCalledWith("voice-recording");
  expect(deleteAsync).toHaveBeenCalledWith(OUTPUT_URI, { idempotent: true });
}

beforeEach(() => {
  jest.resetAllMocks();
  events = new Emitter();
  recorder = {
    uri: OUTPUT_URI,
    addListener: (_eventName, listener) => events.subscribe(listener),
    getStatus: jest.fn(() => ({ isRecording: true, durationMillis: 1_200 })),
    prepareToRecordAsync: jest.fn(),
    record: jest.fn(),
    release: jest.fn(),
    stop: createStopMock(SUCCESS_EVENT),
  };
  AudioModule.AudioRecorder.mockReturnValue(recorder);
});

it("records mono .m4a outside the cache directory", async () => {
  await androidVoiceRecorder.startRecording(300);

  expect(recorder.prepareToRecordAsync.mock.lastCall[0]).toMatchObject({
    extension: ".m4a",
    numberOfChannels: 1,
    directory: "document",
  });
});

it("passes the duration limit to the native recorder", async () => {
  await androidVoiceRecorder.startRecording(300);

  expect(recorder.record).toHaveBeenCalledWith({ forDuration: 300 });
});

it("keeps the screen awake while recording", async () => {
  await androidVoiceRecorder.startRecording(300);

  expect(activateKeepAwakeAsync).toHaveBeenCalledWith("voice-recording");
  expect(deactivateKeepAwake).not.toHaveBeenCalled();
});

it("releases its resources when the recorder cannot start", async () => {
  recorder.prepareToRecordAsync.mockRejectedValue(new Error("prepare failed"));

  await expect(androidVoiceRecorder.startRecording(300)).rejects.toThrow("prepare failed");

  expectResourcesReleased();
});

it.each([
  [undefined, 0],
  [-160, 0],
  [-25, 0.5],
  [0.1, 1],
])("maps a peak of %s dBFS to level %s", async (metering, expectedLevel) => {
  const recording = await androidVoiceRecorder.startRecording(300);
  recorder.getStatus.mockReturnValue({ isRecording: true, durationMillis: 1_200, metering });

  expect(recording.getStatus()).toEqual({ durationMs: 1_200, level: expectedLevel, hasEnded: false });
});

it("keeps the duration after the native recorder stops at the limit and resets it", async () => {
  const recording = await androidVoiceRecorder.startRecording(300);
  recorder.getStatus.mockReturnValue({ isRecording: true, durationMillis: 299_950 });
  recording.getStatus();

  recorder.getStatus.mockReturnValue({ isRecording: false, durationMillis: 0 });
  events.emit(SUCCESS_EVENT);

  expect(recording.getStatus()).toEqual({ durationMs: 299_950, level: 0, hasEnded: true });
});

it("moves the finished file to audioPath on save", async () => {
  const recording = await androidVoiceRecorder.startRecording(300);

  await recording.save("audio/a.m4a");

  expect(moveAsync).toHaveBeenCalledWith({ from: OUTPUT_URI, to: "file:///files/audio/a.m4a" });
  expectResourcesReleased();
});

it("reports the final status without calling the released recorder", async () => {
  const recording = await androidVoiceRecorder.startRecording(300);
  await recording.save("audio/a.m4a");
  recorder.getStatus.mockClear();

  expect(recording.getStatus()).toEqual({ durationMs: 1_200, level: 0, hasEnded: true });
  expect(recorder.getStatus).not.toHaveBeenCalled();
});

it("rejects save when stop resolves but its event reports an error", async () => {
  recorder.stop = createStopMock(FAILURE_EVENT);
  const recording = await androidVoiceRecorder.startRecording(300);

  await expect(recording.save("audio/a.m4a")).rejects.toThrow("Failed to finalise the recording for audio/a.m4a: stop failed");

  expect(moveAsync).not.toHaveBeenCalled();
  expectResourcesReleased();
});

it("saves when keep-awake cannot be deactivated because the activity is destroyed", async () => {
  deactivateKeepAwake.mockRejectedValue(new Error("MissingActivity"));
  const recording = await androidVoiceRecorder.startRecording(300);

  await expect(recording.save("audio/a.m4a")).resolves.toBeUndefined();
});

it("stops the recorder before it releases it on discard", async () => {
  const recording = await androidVoiceRecorder.startRecording(300);

  await recording.discard();

  expect(recorder.stop.mock.invocationCallOrder[0]).toBeLessThan(recorder.release.mock.invocationCallOrder[0]);
  expectResourcesReleased();
});
