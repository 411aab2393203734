import { useIsFocused } from "expo-router";
import { useEffect, useState } from "react";

import { useServices } from "@/hooks/useServices";
import type { AudioPlayer, PlaybackStatus } from "@/services/AudioPlayback";

const INITIAL_STATUS: PlaybackStatus = { isPlaying: false, positionSec: 0, durationSec: 0, hasError: false };

/** Holds a player for `audioPath` while the component is mounted. `player` is null until the file has been found. */
export function useAudioPlayer(audioPath: string) {
  const { audioPlayback, files } = useServices();
  const isScreenFocused = useIsFocused();
  const [player, setPlayer] = useState<AudioPlayer | null>(null);
  const [status, setStatus] = useState(INITIAL_STATUS);
  const [isFileMissing, setIsFileMissing] = useState(false);

  useEffect(() => {
    async function openPlayer(): Promise<AudioPlayer | null> {
      try {
        const openedPlayer = (await files.hasFile(audioPath)) ? audioPlayback.createPlayer(audioPath, setStatus) : null;
        setPlayer(openedPlayer);
        setIsFileMissing(openedPlayer === null);
        return openedPlayer;
      } catch (error) {
        console.warn(`Opening audioPath ${audioPath} failed`, error);
        setStatus({ ...INITIAL_STATUS, hasError: true });
        return null;
      }
    }
    const opening = openPlayer();
    return () => void opening.then((openedPlayer) => openedPlayer?.release());
  }, [audioPath, audioPlayback, files]);

  useEffect(() => {
    if (!isScreenFocused) player?.pause();
  }, [isScreenFocused, player]);

  return { player, status, isFileMissing };
}
