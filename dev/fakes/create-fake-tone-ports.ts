import type { TonePorts } from '../../src/ports/tone-ports';
import type { FakeCorePorts } from './create-fake-core-ports';

export function createFakeTonePorts(_corePorts: FakeCorePorts) {
  const ports = {};
  return ports satisfies TonePorts;
}
