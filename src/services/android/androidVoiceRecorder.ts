import { AudioModule, type RecordingOptions, RecordingPresets, type RecordingStatus as RecordingResult } from "expo-audio";
import { deleteAsync, moveAsync } from "expo-file-system/legacy";
import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";

import type { Recording, RecordingStatus, VoiceRecorder } from "@/services/VoiceRecorder";

import { createParentDirectories, getDocumentUri } from "./documentsDirectory";

/** Mono AAC in an .m4a file, outside the cache directory, which the system can clear during a recording. */
const RECORDING_OPTIONS: RecordingOptions = {
  ...RecordingPresets.HIGH_QUALITY,
  numberOfChannels: 1,
  bitRate: 64_000,
  directory: "document",
  isMeteringEnabled: true,
};
const KEEP_AWAKE_TAG = "voice-recording";
const SILENCE_DBFS = -50;

/** Maps the range from `SILENCE_DBFS` to full scale onto 0 to 1. */
function getLevel(peakDbfs = SILENCE_DBFS): number {
  return Math.min(1, Math.max(0, 1 - peakDbfs / SILENCE_DBFS));
}

class AndroidRecording implements Recording {
  // expo-audio has no factory for use outside React. This is the constructor that `useAudioRecorder` calls.
  private readonly recorder = new AudioModule.AudioRecorder(RECORDING_OPTIONS);
  private status: RecordingStatus = { durationMs: 0, level: 0, hasEnded: false };

  /** Only this event reports a failure: `recorder.stop()` resolves in either case. */
  private readonly result = new Promise<RecordingResult>((resolve) => {
    this.recorder.addListener("recordingStatusUpdate", (result) => {
      if (!result.isFinished) return;
      this.markEnded();
      resolve(result);
    });
  });

  async start(maxDurationSec: number): Promise<void> {
    try {
      // Recording pauses with the activity, so the screen must not time out.
      await activateKeepAwakeAsync(KEEP_AWAKE_TAG);
      // This call applies the container and encoder in `RECORDING_OPTIONS.android`, which the constructor ignores.
      await this.recorder.prepareToRecordAsync(RECORDING_OPTIONS);
      this.recorder.record({ forDuration: maxDurationSec });
    } catch (error) {
      await this.releaseResources();
      throw error;
    }
  }

  getStatus(): RecordingStatus {
    if (this.status.hasEnded) return this.status;
    const { durationMillis, metering, isRecording } = this.recorder.getStatus();
    // The recorder resets `durationMillis` to 0 when it stops.
    const durationMs = Math.max(this.status.durationMs, durationMillis);
    this.status = { durationMs, level: getLevel(metering), hasEnded: !isRecording };
    return this.status;
  }

  async save(audioPath: string): Promise<void> {
    try {
      const { hasError, error, url } = await this.stopRecorder();
      if (hasError || !url) throw new Error(`Failed to finalise the recording for ${audioPath}: ${error}`);
      await createParentDirectories(audioPath);
      await moveAsync({ from: url, to: getDocumentUri(audioPath) });
    } finally {
      await this.releaseResources();
    }
  }

  async discard(): Promise<void> {
    try {
      await this.stopRecorder();
    } finally {
      await this.releaseResources();
    }
  }

  /** Freezes the status, so that `getStatus` never calls a released recorder. */
  private markEnded(): void {
    this.status = { ...this.getStatus(), level: 0, hasEnded: true };
  }

  private async stopRecorder(): Promise<RecordingResult> {
    this.markEnded();
    await this.recorder.stop();
    return this.result;
  }

  /** Also deletes the output file, unless `save` moved it. A failure here does not change the result of the caller. */
  private async releaseResources(): Promise<void> {
    const outputUri = this.recorder.uri;
    this.recorder.release();
    await Promise.allSettled([deactivateKeepAwake(KEEP_AWAKE_TAG), outputUri && deleteAsync(outputUri, { idempotent: true })]);
  }
}

export const androidVoiceRecorder: VoiceRecorder = {
  async startRecording(maxDurationSec) {
    const recording = new AndroidRecording();
    await recording.start(maxDurationSec);
    return recording;
  },
};
