import type { RatePorts } from '../../src/ports/rate-ports';
import type { FakeCorePorts } from './create-fake-core-ports';

export function createFakeRatePorts(_corePorts: FakeCorePorts) {
  const ports = {};
  return ports satisfies RatePorts;
}
