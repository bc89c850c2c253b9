export interface TonePlayer {
  /**
   * Plays the bundled file `<toneId>.wav` once, in place of any tone that is playing.
   * Resolves when it ends or is stopped, and rejects when it cannot be played.
   */
  playTone(toneId: string): Promise<void>;
  stopTone(): void;
}
