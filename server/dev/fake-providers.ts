import type { Providers } from '../src/providers/provider';
import { MS_PER_DAY } from '../src/time';

// prettier-ignore
const USD_RATES = {
  QAR: 3.64, SAR: 3.75, AED: 3.6725, KWD: 0.307, BHD: 0.376, OMR: 0.3845,
  EUR: 0.862, GBP: 0.748, INR: 88.7, EGP: 47.5, JPY: 152.4, PHP: 58.4,
};
const SPOT = { xau: 2400.5, xag: 30.1 };

function createFixedProvider(values: Record<string, number>) {
  return { name: 'fake', fetchQuote: async () => ({ publishedAtMs: Date.now(), values }) };
}

/** Fixed prices, and a history that varies by 2% around them. Makes no network request. */
export const FAKE_PROVIDERS: Providers = {
  rates: [createFixedProvider(USD_RATES)],
  metals: [createFixedProvider(SPOT)],
  metalHistory: {
    async fetchQuoteOfDate(date) {
      const publishedAtMs = Date.parse(date);
      const factor = 1 + 0.02 * Math.sin(publishedAtMs / MS_PER_DAY / 3);
      return { publishedAtMs, values: { xau: SPOT.xau * factor, xag: SPOT.xag * factor } };
    },
  },
};
