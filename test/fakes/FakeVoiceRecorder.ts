import { SECOND_MS } from "@/domain/time/durations";
import type { Clock } from "@/services/Clock";
import type { Recording, VoiceRecorder } from "@/services/VoiceRecorder";

import { createFakeAudio } from "./FakeAudioPlayback";
import type { FakeFileStore } from "./FakeFileStore";

/** Reports speech-like levels by the clock, and saves a small file that holds no sound. */
export class FakeVoiceRecorder implements VoiceRecorder {
  isRecording = false;
  isMicrophoneBusy = false;

  constructor(
    private readonly clock: Clock,
    private readonly files: FakeFileStore,
  ) {}

  async startRecording(maxDurationSec: number): Promise<Recording> {
    if (this.isMicrophoneBusy) throw new Error("Cannot start recording: isMicrophoneBusy is true");
    const startMs = this.clock.getNow().getTime();
    const maxDurationMs = maxDurationSec * SECOND_MS;
    const getDurationMs = () => Math.min(maxDurationMs, this.clock.getNow().getTime() - startMs);
    this.isRecording = true;

    return {
      getStatus: () => {
        const durationMs = getDurationMs();
        const level = Math.abs(Math.sin(durationMs / 130) * Math.sin(durationMs / 410));
        return { durationMs, level, hasEnded: durationMs === maxDurationMs };
      },
      save: async (audioPath) => {
        this.isRecording = false;
        this.files.writeContent(audioPath, createFakeAudio(getDurationMs() / SECOND_MS));
      },
      discard: async () => {
        this.isRecording = false;
      },
    };
  }
}
