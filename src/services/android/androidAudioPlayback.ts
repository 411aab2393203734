import { createAudioPlayer } from "expo-audio";

import type { AudioPlayback } from "@/services/AudioPlayback";

import { getDocumentUri } from "./documentsDirectory";

const STATUS_INTERVAL_MS = 100;

export const androidAudioPlayback: AudioPlayback = {
  createPlayer(audioPath, onStatusChange) {
    const player = createAudioPlayer({ uri: getDocumentUri(audioPath) }, { updateInterval: STATUS_INTERVAL_MS });
    let hasError = false;

    const subscription = player.addListener("playbackStatusUpdate", (status) => {
      // Only one status carries the error, although the player does not recover from it.
      hasError ||= Boolean(status.error);
      if (status.didJustFinish) {
        // Without the pause, the seek restarts playback.
        player.pause();
        void player.seekTo(0);
      }
      onStatusChange({
        isPlaying: status.playing,
        positionSec: status.didJustFinish ? 0 : status.currentTime,
        durationSec: status.duration,
        hasError,
      });
    });

    return {
      play: () => player.play(),
      pause: () => player.pause(),
      seekTo: (positionSec) => void player.seekTo(positionSec),
      release() {
        subscription.remove();
        player.release();
      },
    };
  },
};
