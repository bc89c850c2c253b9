import { readFileSync, readdirSync } from 'node:fs';

import { BUNDLED_TONE_IDS } from './tones.ts';

const FULL_SCALE = 32_768;

function readTone(toneId: string) {
  const wav = readFileSync(`assets/tones/${toneId}.wav`);
  const sampleCount = wav.readUInt32LE(40) / 2;
  const samples = Array.from(
    { length: sampleCount },
    (_, index) => wav.readInt16LE(44 + index * 2) / FULL_SCALE,
  );
  return { wav, samples, sampleRateHz: wav.readUInt32LE(24) };
}

function calculatePeak(samples: number[]): number {
  return samples.reduce((peak, sample) => Math.max(peak, Math.abs(sample)), 0);
}

/** Returns what remains of `samples` above about 10 kHz, where a tone has no partial. */
function filterHighFrequencies(samples: number[]): number[] {
  let filtered = samples;
  for (let passIndex = 0; passIndex < 64; passIndex += 1) {
    const input = filtered;
    filtered = input.map((sample, index) => (sample - (input[index - 1] ?? 0)) / 2);
  }
  return filtered;
}

it('has one file per bundled tone', () => {
  expect(readdirSync('assets/tones')).toEqual(BUNDLED_TONE_IDS.map((id) => `${id}.wav`).sort());
});

describe.each(BUNDLED_TONE_IDS)('tone %s', (toneId) => {
  const { wav, samples, sampleRateHz } = readTone(toneId);

  it('is mono 16-bit linear PCM', () => {
    expect({
      container: wav.toString('ascii', 8, 16),
      formatTag: wav.readUInt16LE(20),
      channelCount: wav.readUInt16LE(22),
      bitsPerSample: wav.readUInt16LE(34),
    }).toEqual({ container: 'WAVEfmt ', formatTag: 1, channelCount: 1, bitsPerSample: 16 });
  });

  it('lasts at most three seconds', () => {
    expect(samples.length / sampleRateHz).toBeLessThanOrEqual(3);
  });

  it('peaks between -6 and -1 dBFS', () => {
    const peakDbfs = 20 * Math.log10(calculatePeak(samples));

    expect(peakDbfs).toBeGreaterThan(-6);
    expect(peakDbfs).toBeLessThan(-1);
  });

  it('has no click, also where it loops', () => {
    const loopedSamples = [...samples, ...samples.slice(0, 1000)];

    expect(calculatePeak(filterHighFrequencies(loopedSamples))).toBeLessThan(0.0001);
  });
});
