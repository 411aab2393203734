// Synthesises the bundled alarm tones. Run from the repository root: npx tsx scripts/generateAlarmTones.ts
import { Buffer } from "node:buffer";
import { mkdirSync, writeFileSync } from "node:fs";

const OUTPUT_DIRECTORY = "modules/stickler/android/src/main/res/raw";
const SAMPLE_RATE_HZ = 16_000;
const BYTES_PER_SAMPLE = 2;
const WAV_HEADER_BYTES = 44;
const PEAK_AMPLITUDE = 0.92 * 0x7fff;
/** Each note fades to zero over this time, so neither its end nor the loop point clicks. */
const RELEASE_SEC = 0.04;

interface Tone {
  durationSec: number;
  noteDurationSec: number;
  attackSec: number;
  decayPerSec: number;
  /** Amplitudes of the fundamental and its harmonics. */
  harmonicAmplitudes: number[];
  /** One MIDI note number for each step of `stepSec`; null is a rest. Phone speakers are loudest from about 72 upwards. */
  pitches: (number | null)[];
  stepSec: number;
}

const TONES: Record<string, Tone> = {
  chime: {
    durationSec: 3.2,
    noteDurationSec: 1.2,
    attackSec: 0.004,
    decayPerSec: 3.2,
    harmonicAmplitudes: [1, 0.3, 0.08, 0.1],
    pitches: [88, 84, 86, 79, null, 86, 88, 84],
    stepSec: 0.28,
  },
  pulse: {
    durationSec: 2,
    noteDurationSec: 0.15,
    attackSec: 0.008,
    decayPerSec: 1,
    harmonicAmplitudes: [1, 0.12, 0.22],
    pitches: [83, 83, 83, 88, null, null, 83, 83, 83, 88],
    stepSec: 1 / 6,
  },
  sunrise: {
    durationSec: 3.6,
    noteDurationSec: 1.1,
    attackSec: 0.06,
    decayPerSec: 2.8,
    harmonicAmplitudes: [1, 0.4, 0.15],
    pitches: [72, 76, 79, 84, 74, 79, 83, 86, 88, 91],
    stepSec: 0.26,
  },
};

function getNoteSample(tone: Tone, pitch: number, elapsedSec: number): number {
  if (elapsedSec < 0 || elapsedSec > tone.noteDurationSec) return 0;
  const fadeGain = Math.min(1, elapsedSec / tone.attackSec, (tone.noteDurationSec - elapsedSec) / RELEASE_SEC);
  const frequencyHz = 440 * 2 ** ((pitch - 69) / 12);
  const phase = 2 * Math.PI * frequencyHz * elapsedSec;
  const waveform = tone.harmonicAmplitudes.reduce(
    (sum, amplitude, index) => sum + amplitude * Math.sin((index + 1) * phase),
    0,
  );
  return waveform * fadeGain * Math.exp(-tone.decayPerSec * elapsedSec);
}

function getToneSample(tone: Tone, timeSec: number): number {
  return tone.pitches
    .map((pitch, index) => (pitch === null ? 0 : getNoteSample(tone, pitch, timeSec - index * tone.stepSec)))
    .reduce((sum, sample) => sum + sample, 0);
}

function synthesiseTone(tone: Tone): number[] {
  const sampleCount = Math.round(tone.durationSec * SAMPLE_RATE_HZ);
  const samples = Array.from({ length: sampleCount }, (_, index) => getToneSample(tone, index / SAMPLE_RATE_HZ));
  const peak = samples.reduce((maximum, sample) => Math.max(maximum, Math.abs(sample)), 0);
  return samples.map((sample) => Math.round((sample / peak) * PEAK_AMPLITUDE));
}

/** Returns `samples` as a mono 16-bit PCM WAV file. */
function encodeWav(samples: number[]): Buffer {
  const file = Buffer.alloc(WAV_HEADER_BYTES + samples.length * BYTES_PER_SAMPLE);
  file.write("RIFF", 0);
  file.writeUInt32LE(file.length - 8, 4);
  file.write("WAVEfmt ", 8);
  file.writeUInt32LE(16, 16); // Format chunk size
  file.writeUInt16LE(1, 20); // PCM
  file.writeUInt16LE(1, 22); // Channel count
  file.writeUInt32LE(SAMPLE_RATE_HZ, 24);
  file.writeUInt32LE(SAMPLE_RATE_HZ * BYTES_PER_SAMPLE, 28);
  file.writeUInt16LE(BYTES_PER_SAMPLE, 32);
  file.writeUInt16LE(8 * BYTES_PER_SAMPLE, 34);
  file.write("data", 36);
  file.writeUInt32LE(file.length - WAV_HEADER_BYTES, 40);
  samples.forEach((sample, index) => file.writeInt16LE(sample, WAV_HEADER_BYTES + index * BYTES_PER_SAMPLE));
  return file;
}

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
for (const [name, tone] of Object.entries(TONES)) {
  writeFileSync(`${OUTPUT_DIRECTORY}/stickler_alarm_${name}.wav`, encodeWav(synthesiseTone(tone)));
}
