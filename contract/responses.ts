import { array, mixed, number, object, string, type InferType } from 'yup';

export const LATEST_RATES_PATH = '/rates/latest';
export const METAL_SPOT_PATH = '/metals/spot';
export const METAL_HISTORY_PATH = '/metals/history';

export function isPositiveNumber(value: unknown): value is number {
  return typeof value === 'number' && Number.isFinite(value) && value > 0;
}

function isRateMap(value: unknown): value is Record<string, number> {
  const rates = typeof value === 'object' && value !== null ? Object.values(value) : [];
  return !Array.isArray(value) && rates.length > 0 && rates.every(isPositiveNumber);
}

const instantSchema = string().required().datetime({ allowOffset: true });
const usdPerOunceSchema = number()
  .required()
  .test('positive', '${path} must be a positive, finite number', isPositiveNumber);

/** `rates` holds units of each currency per unit of `base`, as published at `time`. */
export const latestRatesSchema = object({
  base: string().required().length(3),
  time: instantSchema,
  rates: mixed(isRateMap).required(),
}).required();

/** Gold (`xau`) and silver (`xag`) in USD per troy ounce. */
export const metalSpotSchema = object({
  xau: usdPerOunceSchema,
  xag: usdPerOunceSchema,
  at: instantSchema,
}).required();

const metalDaySchema = object({
  date: string()
    .required()
    .matches(/^\d{4}-\d\d-\d\d$/),
  xau: usdPerOunceSchema,
  xag: usdPerOunceSchema,
});

/** One entry per UTC date that has a price, oldest first. */
export const metalHistorySchema = object({ days: array(metalDaySchema).required() }).required();

export type LatestRates = InferType<typeof latestRatesSchema>;
export type MetalSpot = InferType<typeof metalSpotSchema>;
export type MetalDay = InferType<typeof metalDaySchema>;
