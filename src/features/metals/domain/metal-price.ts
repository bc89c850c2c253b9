import { array, number, object, type InferType } from 'yup';

import { instantSchema, localDateSchema } from '../../../lib/calendar/schemas.ts';

const GRAMS_PER_TROY_OUNCE = 31.1035;

export const KARATS = ['k24', 'k22', 'k21', 'k18'] as const;
export type Karat = (typeof KARATS)[number];

export const KARAT_NUMBERS: Record<Karat, number> = { k24: 24, k22: 22, k21: 21, k18: 18 };

/** The gold nisab is in grams of 24K. */
export const NISAB_GRAMS = { gold: 85, silver: 595 } as const;

const priceSchema = number().required().positive();

export const metalPriceSchema = object({
  fetchedAt: instantSchema,
  publishedAt: instantSchema,
  goldQarPerGram: object({
    k24: priceSchema,
    k22: priceSchema,
    k21: priceSchema,
    k18: priceSchema,
  }).required(),
  silverQarPerGram: priceSchema,
  /** Oldest first. */
  goldHistory: array(object({ date: localDateSchema, k24QarPerGram: priceSchema })).required(),
});

export type MetalPrice = InferType<typeof metalPriceSchema>;

export function convertToQarPerGram(usdPerOunce: number, qarPerUsd: number): number {
  return (usdPerOunce * qarPerUsd) / GRAMS_PER_TROY_OUNCE;
}

export function calculateKaratPrices(k24Price: number): Record<Karat, number> {
  return {
    k24: k24Price,
    k22: (k24Price * 22) / 24,
    k21: (k24Price * 21) / 24,
    k18: (k24Price * 18) / 24,
  };
}
