import { createAudioPlayer } from "expo-audio";

import { Emitter } from "~/test/fakes/Emitter";

import { androidAudioPlayback } from "./androidAudioPlayback";

jest.mock("expo-audio", () => ({ createAudioPlayer: jest.fn() }));
jest.mock("expo-file-system/legacy", () => ({ documentDirectory: "file:///files/" }));

const PAUSED_STATUS = { playing: false, currentTime: 0, duration: 42, didJustFinish: false, error: null };

function createPlayerFixture() {
  const statuses = new Emitter();
  const operations = [];
  createAudioPlayer.mockReturnValue({
    addListener: (_eventName, listener) => ({ remove: statuses.subscribe(listener) }),
    pause: () => operations.push("pause"),
    seekTo: async (positionSec) => operations.push(`seekTo ${positionSec}`),
    release: () => operations.push("release"),
  });
  const onStatusChange = jest.fn();
  const player = androidAudioPlayback.createPlayer("audio/a.m4a", onStatusChange);
  return { player, operations, onStatusChange, emitStatus: (fields) => statuses.emit({ ...PAUSED_STATUS, ...fields }) };
}

it("opens the file in the documents directory", () => {
  createPlayerFixture();

  expect(createAudioPlayer.mock.lastCall[0]).toEqual({ uri: "file:///files/audio/a.m4a" });
});

it("reports the position during playback", () => {
  const { emitStatus, onStatusChange } = createPlayerFixture();

  emitStatus({ playing: true, currentTime: 3.5 });

  expect(onStatusChange).toHaveBeenLastCalledWith({ isPlaying: true, positionSec: 3.5, durationSec: 42, hasError: false });
});

it("pauses and returns to the start at the end of the file", () => {
  const { emitStatus, onStatusChange, operations } = createPlayerFixture();

  emitStatus({ didJustFinish: true, currentTime: 42 });

  expect(operations).toEqual(["pause", "seekTo 0"]);
  expect(onStatusChange).toHaveBeenLastCalledWith({ isPlaying: false, positionSec: 0, durationSec: 42, hasError: false });
});

it("keeps reporting an error in later statuses", () => {
  const { emitStatus, onStatusChange } = createPlayerFixture();

  emitStatus({ error: "Source error" });
  emitStatus({ error: null });

  expect(onStatusChange.mock.lastCall[0].hasError).toBe(true);
});

it("releases the native player and reports no later status", () => {
  const { player, emitStatus, onStatusChange, operations } = createPlayerFixture();

  player.release();
  emitStatus({ didJustFinish: true });

  expect(operations).toEqual(["release"]);
  expect(onStatusChange).not.toHaveBeenCalled();
});
