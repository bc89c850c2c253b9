import { setTimeout as sleep } from 'node:timers/promises';

import { number, object, string } from 'yup';

import { fetchJson, type RequestPolicy } from './fetch-json';
import type { QuoteProvider } from './provider';
import { timestampSchema } from './schemas';

const responseSchema = object({
  symbol: string().required(),
  price: number().required().positive(),
  updatedAt: timestampSchema,
})
  .typeError('the response must be a JSON object')
  .required();

/** The service limits its request rate, so `policy.retryDelayMs` also separates the two metals. */
export function createGoldApiProvider(origin: string, policy: RequestPolicy): QuoteProvider {
  async function fetchPrice(symbol: string, signal: AbortSignal) {
    const body = await fetchJson(`${origin}/price/${symbol}`, policy, signal);
    const response = responseSchema.validateSync(body, { strict: true });
    if (response.symbol !== symbol) {
      throw new Error(`symbol must be ${symbol}, received ${response.symbol}`);
    }
    return response;
  }

  return {
    name: 'gold-api',
    async fetchQuote(signal) {
      const gold = await fetchPrice('XAU', signal);
      await sleep(policy.retryDelayMs, undefined, { signal });
      const silver = await fetchPrice('XAG', signal);
      return {
        publishedAtMs: Date.parse(gold.updatedAt),
        values: { xau: gold.price, xag: silver.price },
      };
    },
  };
}
