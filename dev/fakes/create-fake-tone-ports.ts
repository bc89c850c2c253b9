import type { TonePorts } from '../../src/ports/tone-ports';
import type { FakeCorePorts } from './create-fake-core-ports';
import { createFakeTonePlayer } from './fake-tone-player';

export function createFakeTonePorts(_corePorts: FakeCorePorts) {
  const ports = { tonePlayer: createFakeTonePlayer() };
  return ports satisfies TonePorts;
}
