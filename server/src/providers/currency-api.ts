import { CURRENCY_CODES, isPositiveNumber } from '@reminders-toolbox/contract';
import { ValidationError, object } from 'yup';

import { fetchJson, getHttpStatus, type RequestPolicy } from './fetch-json';
import type { MetalHistoryProvider, Quote, QuoteProvider } from './provider';
import { timestampSchema } from './schemas';

const PROVIDER_NAME = 'currency-api';

const responseSchema = object({ date: timestampSchema, usd: object().required() })
  .typeError('the response must be a JSON object')
  .required();

/** Returns units per USD for each of `keys` that has a usable value. */
function parseUnitsPerUsd(body: unknown, keys: readonly string[]): Quote {
  const { date, usd } = responseSchema.validateSync(body, { strict: true });
  const values: Quote['values'] = {};
  for (const key of keys) {
    const value = (usd as Record<string, unknown>)[key.toLowerCase()];
    if (isPositiveNumber(value)) {
      values[key] = value;
    }
  }
  return { publishedAtMs: Date.parse(date), values };
}

export function parseCurrencyApiRates(body: unknown): Quote {
  return parseUnitsPerUsd(body, CURRENCY_CODES);
}

export function parseCurrencyApiMetals(body: unknown): Quote {
  const { publishedAtMs, values: ouncesPerUsd } = parseUnitsPerUsd(body, ['xau', 'xag']);
  const prices = Object.entries(ouncesPerUsd).map(([metal, ounces]) => [metal, 1 / ounces]);
  return { publishedAtMs, values: Object.fromEntries(prices) };
}

/** `getOrigin` takes `latest` or a date, which the service reads from the host name. */
export function createCurrencyApiProviders(
  getOrigin: (version: string) => string,
  policy: RequestPolicy,
): { rates: QuoteProvider; metals: QuoteProvider; metalHistory: MetalHistoryProvider } {
  const fetchVersion = (version: string, signal: AbortSignal) =>
    fetchJson(`${getOrigin(version)}/v1/currencies/usd.json`, policy, signal);
  return {
    rates: {
      name: PROVIDER_NAME,
      fetchQuote: async (signal) => parseCurrencyApiRates(await fetchVersion('latest', signal)),
    },
    metals: {
      name: PROVIDER_NAME,
      fetchQuote: async (signal) => parseCurrencyApiMetals(await fetchVersion('latest', signal)),
    },
    metalHistory: {
      async fetchQuoteOfDate(date, signal) {
        try {
          return parseCurrencyApiMetals(await fetchVersion(date, signal));
        } catch (error) {
          if (getHttpStatus(error) === 404 || error instanceof ValidationError) {
            return null;
          }
          throw error;
        }
      },
    },
  };
}
