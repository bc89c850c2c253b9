import { CURRENCY_CODES, isPositiveNumber } from '@reminders-toolbox/contract';
import { array, mixed, object, string } from 'yup';

import { MS_PER_DAY } from '../time';
import { fetchJson, type RequestPolicy } from './fetch-json';
import type { Quote, QuoteProvider } from './provider';
import { timestampSchema } from './schemas';

/** Rows carry their own dates. One this far behind the newest belongs to a discontinued series. */
const MAX_ROW_LAG_MS = 7 * MS_PER_DAY;

const responseSchema = array(
  object({
    date: timestampSchema,
    base: string().required().oneOf(['USD']),
    quote: string().required(),
    rate: mixed().nullable(),
  }),
)
  .typeError('the response must be a JSON array')
  .required()
  .min(1);

export function parseFrankfurterRates(body: unknown): Quote {
  const rows = responseSchema.validateSync(body, { strict: true });
  const publishedAtMs = Math.max(...rows.map(({ date }) => Date.parse(date)));
  const values: Quote['values'] = {};
  for (const { date, quote, rate } of rows) {
    const isCurrent = publishedAtMs - Date.parse(date) <= MAX_ROW_LAG_MS;
    if (isCurrent && CURRENCY_CODES.includes(quote) && isPositiveNumber(rate)) {
      values[quote] = rate;
    }
  }
  return { publishedAtMs, values };
}

export function createFrankfurterProvider(origin: string, policy: RequestPolicy): QuoteProvider {
  return {
    name: 'frankfurter',
    fetchQuote: async (signal) =>
      parseFrankfurterRates(await fetchJson(`${origin}/v2/rates?base=USD`, policy, signal)),
  };
}
