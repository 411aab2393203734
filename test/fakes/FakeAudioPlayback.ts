import { SECOND_MS } from "@/domain/time/durations";
import type { AudioPlayback, AudioPlayer, PlaybackStatus } from "@/services/AudioPlayback";

import type { FakeFileStore } from "./FakeFileStore";

const UPDATE_INTERVAL_MS = 250;

/** Returns the content of a fake audio file, which is one byte long for each second. */
export function createFakeAudio(durationSec: number): Uint8Array {
  return new Uint8Array(Math.round(durationSec));
}

/** Advances the position of a `createFakeAudio` file in real time, without sound. */
export class FakeAudioPlayback implements AudioPlayback {
  constructor(private readonly files: FakeFileStore) {}

  createPlayer(audioPath: string, onStatusChange: (status: PlaybackStatus) => void): AudioPlayer {
    const durationSec = this.files.readBytes(audioPath).length;
    let status: PlaybackStatus = { isPlaying: false, positionSec: 0, durationSec, hasError: false };

    function updateStatus(changedFields: Partial<PlaybackStatus>): void {
      status = { ...status, ...changedFields };
      onStatusChange(status);
    }

    const intervalId = setInterval(() => {
      if (!status.isPlaying) return;
      const positionSec = status.positionSec + UPDATE_INTERVAL_MS / SECOND_MS;
      updateStatus(positionSec < durationSec ? { positionSec } : { positionSec: 0, isPlaying: false });
    }, UPDATE_INTERVAL_MS);

    return {
      play: () => updateStatus({ isPlaying: true }),
      pause: () => updateStatus({ isPlaying: false }),
      seekTo: (positionSec) => updateStatus({ positionSec }),
      release: () => clearInterval(intervalId),
    };
  }
}
