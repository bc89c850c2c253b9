/** Each id names assets/tones/<id>.wav, and so must be a valid Android resource name. */
export const BUNDLED_TONE_IDS = [
  'pearl',
  'oasis',
  'dune',
  'oud',
  'lantern',
  'sunrise',
  'beacon',
] as const;

export const TONE_IDS = ['default', ...BUNDLED_TONE_IDS, 'silent'] as const;

export type BundledToneId = (typeof BUNDLED_TONE_IDS)[number];
export type ToneId = (typeof TONE_IDS)[number];

/** A restored backup can hold a `storedTone` that this version lacks; it resolves to `default`. */
export function resolveToneId(storedTone: string): ToneId {
  return TONE_IDS.find((toneId) => toneId === storedTone) ?? 'default';
}

export function isBundledTone(toneId: ToneId): toneId is BundledToneId {
  return toneId !== 'default' && toneId !== 'silent';
}
