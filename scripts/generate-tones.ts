// Synthesizes assets/tones/<id>.wav: each note is a sum of exponentially decaying sine waves.
import { mkdirSync, writeFileSync } from 'node:fs';

import { BUNDLED_TONE_IDS, type BundledToneId } from '../src/features/tones/domain/tones.ts';

const OUTPUT_DIRECTORY = 'assets/tones';
const SAMPLE_RATE_HZ = 22_050;
const MAX_PARTIAL_FREQUENCY_HZ = 0.4 * SAMPLE_RATE_HZ;
const FADE_OUT_SECONDS = 0.5;
const LOUDNESS_WINDOW_SECONDS = 0.4;
const TARGET_RMS = 10 ** (-11 / 20);
const MAX_PEAK = 10 ** (-1.5 / 20);

/** `decaySeconds` is the time in which the amplitude falls to 1/e. */
type SinePartial = [frequencyRatio: number, amplitude: number, decaySeconds: number];
type Note = [startSeconds: number, midiPitch: number, velocity: number];

interface ToneDefinition {
  durationSeconds: number;
  attackSeconds: number;
  partials: SinePartial[];
  notes: Note[];
}

// prettier-ignore
const TONE_DEFINITIONS: Record<BundledToneId, ToneDefinition> = {
  // Glass chime: a rising fourth. The detuned partial beats slowly against the fundamental.
  pearl: {
    durationSeconds: 2,
    attackSeconds: 0.004,
    partials: [[1, 1, 0.45], [1.003, 0.25, 0.5], [2, 0.18, 0.25], [2.76, 0.1, 0.1], [5.4, 0.03, 0.04]],
    notes: [[0, 83, 0.8], [0.18, 88, 1]],
  },
  // Kalimba: a pentatonic figure that falls and returns.
  oasis: {
    durationSeconds: 2.2,
    attackSeconds: 0.004,
    partials: [[1, 1, 0.32], [2, 0.12, 0.16], [5.9, 0.12, 0.03]],
    notes: [[0, 81, 0.9], [0.15, 78, 0.7], [0.3, 74, 0.75], [0.6, 76, 0.8], [0.75, 81, 1]],
  },
  // Marimba, whose bars are tuned to partials 1, 4 and 10.
  dune: {
    durationSeconds: 1.9,
    attackSeconds: 0.003,
    partials: [[1, 1, 0.24], [4, 0.3, 0.06], [9.9, 0.06, 0.02]],
    notes: [[0, 72, 0.9], [0.16, 79, 0.8], [0.48, 76, 0.85], [0.64, 79, 0.75], [0.8, 84, 0.9], [0.8, 72, 0.5]],
  },
  // Plucked double string: a phrase in maqam Rast on G, whose third is a quarter tone flat.
  oud: {
    durationSeconds: 2.6,
    attackSeconds: 0.004,
    partials: [
      [1, 1, 0.36], [1.002, 0.4, 0.36], [2, 0.75, 0.24], [2.004, 0.3, 0.24], [3, 0.5, 0.15],
      [4, 0.25, 0.1], [5, 0.14, 0.07], [6, 0.07, 0.05], [7, 0.04, 0.03],
    ],
    notes: [[0, 67, 0.9], [0.24, 74, 0.95], [0.6, 72, 0.75], [0.76, 70.5, 0.7], [0.92, 69, 0.7], [1.16, 67, 1]],
  },
  // Handbell: two strikes, a falling major third apart.
  lantern: {
    durationSeconds: 3,
    attackSeconds: 0.005,
    partials: [[0.5, 0.15, 0.8], [1, 1, 0.6], [1.004, 0.3, 0.6], [2, 0.3, 0.35], [3, 0.2, 0.2], [4.2, 0.06, 0.1]],
    notes: [[0, 81, 1], [0.55, 77, 1]],
  },
  // Soft keys: a major ninth arpeggio that grows louder.
  sunrise: {
    durationSeconds: 3,
    attackSeconds: 0.03,
    partials: [[1, 1, 0.55], [2, 0.28, 0.35], [3, 0.08, 0.2]],
    notes: [[0, 70, 0.5], [0.2, 74, 0.6], [0.4, 77, 0.7], [0.6, 81, 0.75], [0.8, 84, 0.85], [1.1, 86, 1]],
  },
  // Two bursts of short pulses, for a reminder that must be heard.
  beacon: {
    durationSeconds: 2.4,
    attackSeconds: 0.006,
    partials: [[1, 1, 0.11], [2, 0.3, 0.08], [3, 0.2, 0.06]],
    notes: [
      [0, 86, 1], [0.16, 86, 1], [0.32, 86, 1], [0.48, 91, 1],
      [1.1, 86, 1], [1.26, 86, 1], [1.42, 86, 1], [1.58, 91, 1],
    ],
  },
};

/** Rises from 0 to 1 without a corner, which would be heard as a click. */
function calculateRamp(progress: number): number {
  return progress >= 1 ? 1 : (1 - Math.cos(Math.PI * progress)) / 2;
}

function calculateNoteSample(tone: ToneDefinition, note: Note, timeSeconds: number): number {
  const [startSeconds, midiPitch, velocity] = note;
  const elapsedSeconds = timeSeconds - startSeconds;
  if (elapsedSeconds <= 0) {
    return 0;
  }
  const fundamentalHz = 440 * 2 ** ((midiPitch - 69) / 12);
  let sample = 0;
  for (const [frequencyRatio, amplitude, decaySeconds] of tone.partials) {
    const frequencyHz = fundamentalHz * frequencyRatio;
    if (frequencyHz <= MAX_PARTIAL_FREQUENCY_HZ) {
      const envelope = amplitude * Math.exp(-elapsedSeconds / decaySeconds);
      sample += envelope * Math.sin(2 * Math.PI * frequencyHz * elapsedSeconds);
    }
  }
  return sample * velocity * calculateRamp(elapsedSeconds / tone.attackSeconds);
}

function synthesizeTone(tone: ToneDefinition): number[] {
  return Array.from({ length: Math.round(tone.durationSeconds * SAMPLE_RATE_HZ) }, (_, index) => {
    const timeSeconds = index / SAMPLE_RATE_HZ;
    let sample = 0;
    for (const note of tone.notes) {
      sample += calculateNoteSample(tone, note, timeSeconds);
    }
    return sample * calculateRamp((tone.durationSeconds - timeSeconds) / FADE_OUT_SECONDS);
  });
}

/** Scales the loudest window of `samples` to `TARGET_RMS`, as far as `MAX_PEAK` allows. */
function normalizeLoudness(samples: number[]): number[] {
  const windowLength = LOUDNESS_WINDOW_SECONDS * SAMPLE_RATE_HZ;
  let peak = 0;
  let windowEnergy = 0;
  let maxWindowEnergy = 0;
  for (const [index, sample] of samples.entries()) {
    peak = Math.max(peak, Math.abs(sample));
    windowEnergy += sample ** 2 - (samples[index - windowLength] ?? 0) ** 2;
    maxWindowEnergy = Math.max(maxWindowEnergy, windowEnergy);
  }
  const gain = Math.min(TARGET_RMS / Math.sqrt(maxWindowEnergy / windowLength), MAX_PEAK / peak);
  return samples.map((sample) => sample * gain);
}

/** Encodes mono 16-bit linear PCM, which both platforms accept as a notification sound. */
function encodeWav(samples: number[]): Buffer {
  const headerSizeBytes = 44;
  const wav = Buffer.alloc(headerSizeBytes + samples.length * 2);
  wav.write('RIFF', 0);
  wav.writeUInt32LE(wav.length - 8, 4);
  wav.write('WAVEfmt ', 8);
  wav.writeUInt32LE(16, 16); // Format chunk size
  wav.writeUInt16LE(1, 20); // Format: PCM
  wav.writeUInt16LE(1, 22); // Channel count
  wav.writeUInt32LE(SAMPLE_RATE_HZ, 24);
  wav.writeUInt32LE(SAMPLE_RATE_HZ * 2, 28); // Bytes per second
  wav.writeUInt16LE(2, 32); // Bytes per frame
  wav.writeUInt16LE(16, 34); // Bits per sample
  wav.write('data', 36);
  wav.writeUInt32LE(samples.length * 2, 40);
  for (const [index, sample] of samples.entries()) {
    wav.writeInt16LE(Math.round(sample * 32_767), headerSizeBytes + index * 2);
  }
  return wav;
}

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
for (const toneId of BUNDLED_TONE_IDS) {
  const samples = normalizeLoudness(synthesizeTone(TONE_DEFINITIONS[toneId]));
  writeFileSync(`${OUTPUT_DIRECTORY}/${toneId}.wav`, encodeWav(samples));
}
