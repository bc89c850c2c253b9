import {
  LATEST_RATES_PATH,
  METAL_HISTORY_PATH,
  METAL_SPOT_PATH,
  latestRatesSchema,
  metalHistorySchema,
  metalSpotSchema,
} from '@reminders-toolbox/contract';
import { ofetch } from 'ofetch';

import type { RatePorts } from '../../ports/rate-ports';

const TIMEOUT_MS = 8000;
const RETRY_DELAY_MS = 300;

export function createBackendSources({ backendUrl }: { backendUrl?: string }): RatePorts {
  async function fetchJson(path: string, query?: Record<string, unknown>): Promise<unknown> {
    if (!backendUrl) {
      throw new Error('EXPO_PUBLIC_BACKEND_URL was not set when this bundle was built');
    }
    // ofetch's `timeout` option ends at the response headers. This one covers body and retry too.
    const controller = new AbortController();
    const timer = setTimeout(() => controller.abort(), TIMEOUT_MS);
    try {
      return await ofetch(path, {
        baseURL: backendUrl,
        query,
        credentials: 'omit',
        retry: 1,
        retryDelay: RETRY_DELAY_MS,
        signal: controller.signal,
      });
    } finally {
      clearTimeout(timer);
    }
  }

  return {
    ratesSource: {
      async getLatest(base) {
        const body = await fetchJson(LATEST_RATES_PATH, { base });
        return latestRatesSchema.validateSync(body, { strict: true });
      },
    },
    metalSource: {
      async getSpot() {
        return metalSpotSchema.validateSync(await fetchJson(METAL_SPOT_PATH), { strict: true });
      },
    },
    metalHistorySource: {
      async getHistory(dayCount) {
        const body = await fetchJson(METAL_HISTORY_PATH, { days: dayCount });
        return metalHistorySchema.validateSync(body, { strict: true }).days;
      },
    },
  };
}
