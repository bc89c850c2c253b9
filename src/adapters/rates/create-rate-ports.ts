import type { RatePorts } from '../../ports/rate-ports';

export function createRatePorts(): RatePorts {
  return {};
}
