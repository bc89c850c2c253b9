import type { TonePorts } from '../../ports/tone-ports';
import { createExpoTonePlayer } from './expo-tone-player';

export function createTonePorts(): TonePorts {
  return { tonePlayer: createExpoTonePlayer() };
}
