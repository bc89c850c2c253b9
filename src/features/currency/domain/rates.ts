import { array, mixed, object, string, type InferType } from 'yup';

import { instantSchema } from '../../../lib/calendar/schemas.ts';

export const BASE_CURRENCY_CODE = 'USD';

/** Units of each currency per unit of the base currency, by ISO 4217 code. */
export type Rates = Record<string, number>;

export const currencyCodeSchema = string()
  .required()
  .matches(/^[A-Z]{3}$/);

export const rateCacheSchema = object({
  base: currencyCodeSchema,
  rates: mixed<Rates>().required(),
  fetchedAt: instantSchema,
  publishedAt: instantSchema,
});

export type RateCache = InferType<typeof rateCacheSchema>;

export const currencySelectionSchema = object({
  fromCode: currencyCodeSchema,
  toCode: currencyCodeSchema,
  favoriteCodes: array(currencyCodeSchema).required(),
});

export type CurrencySelection = InferType<typeof currencySelectionSchema>;

export const DEFAULT_CURRENCY_SELECTION: CurrencySelection = {
  fromCode: 'USD',
  toCode: 'QAR',
  favoriteCodes: ['QAR', 'USD', 'SAR', 'AED', 'KWD', 'EUR'],
};

/** Returns null when `rates` lacks either currency. */
export function convertCurrency(
  amount: number,
  { fromCode, toCode, rates }: { fromCode: string; toCode: string; rates: Rates },
): number | null {
  const fromRate = rates[fromCode];
  const toRate = rates[toCode];
  return fromRate === undefined || toRate === undefined ? null : (amount * toRate) / fromRate;
}
