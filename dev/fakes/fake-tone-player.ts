import { createMutableValue } from '../../src/lib/events';
import type { TonePlayer } from '../../src/ports/tone-player';

export type FakeTonePlayer = ReturnType<typeof createFakeTonePlayer>;

/** A tone plays until `stopTone` or `failPlayback` is called. */
export function createFakeTonePlayer() {
  const playback = createMutableValue<{
    toneId: string;
    resolve(): void;
    reject(error: Error): void;
  } | null>(null);

  function stopTone(): void {
    playback.getValue()?.resolve();
    playback.setValue(null);
  }

  const player: TonePlayer = {
    playTone(toneId) {
      stopTone();
      return new Promise((resolve, reject) => playback.setValue({ toneId, resolve, reject }));
    },
    stopTone,
  };

  return {
    ...player,
    subscribe: playback.subscribe,
    getPlayingToneId: () => playback.getValue()?.toneId ?? null,
    failPlayback(): void {
      playback.getValue()?.reject(new Error('The audio output is unavailable'));
      playback.setValue(null);
    },
  };
}
