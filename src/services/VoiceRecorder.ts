export interface RecordingStatus {
  durationMs: number;
  /** Input loudness from 0 to 1. */
  level: number;
  /** True once the recorder stopped by itself, at `maxDurationSec` or on an interruption. `save` still works. */
  hasEnded: boolean;
}

/** One recording in progress. Exactly one of `save` and `discard` ends it and releases the microphone. */
export interface Recording {
  getStatus(): RecordingStatus;
  /** Stops, and moves the .m4a file to `audioPath`, relative to the documents directory. */
  save(audioPath: string): Promise<void>;
  discard(): Promise<void>;
}

export interface VoiceRecorder {
  /** Needs microphone permission. Keeps the screen awake until the recording is saved or discarded. */
  startRecording(maxDurationSec: number): Promise<Recording>;
}
