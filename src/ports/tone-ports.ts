import type { TonePlayer } from './tone-player';

export interface TonePorts {
  tonePlayer: TonePlayer;
}
