import type { TonePorts } from '../../ports/tone-ports';

export function createTonePorts(): TonePorts {
  return {};
}
