export interface PlaybackStatus {
  isPlaying: boolean;
  /** Returns to 0 when playback reaches the end. */
  positionSec: number;
  /** 0 until the file has loaded. */
  durationSec: number;
  /** True when the file cannot be decoded. */
  hasError: boolean;
}

export interface AudioPlayer {
  play(): void;
  pause(): void;
  seekTo(positionSec: number): void;
  release(): void;
}

export interface AudioPlayback {
  /** Opens the existing file `audioPath`, relative to the documents directory, paused at the start. */
  createPlayer(audioPath: string, onStatusChange: (status: PlaybackStatus) => void): AudioPlayer;
}
