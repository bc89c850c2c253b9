import type { RatePorts } from '../../ports/rate-ports';
import { createBackendSources } from './backend-sources';

export function createRatePorts(): RatePorts {
  // Metro inlines the value. plugins/with-backend-url.ts fails a release build that lacks it.
  return createBackendSources({ backendUrl: process.env.EXPO_PUBLIC_BACKEND_URL });
}
