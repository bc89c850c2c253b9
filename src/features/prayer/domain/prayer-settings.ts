import { number, object, string, type InferType } from 'yup';

import { isTimeZone } from '../../../lib/calendar/index.ts';

export const CALCULATION_METHODS = [
  'qatar',
  'ummAlQura',
  'dubai',
  'kuwait',
  'muslimWorldLeague',
  'egyptian',
  'karachi',
  'turkey',
  'singapore',
  'northAmerica',
  'moonsightingCommittee',
  'tehran',
] as const;
export const ASR_METHODS = ['standard', 'hanafi'] as const;
export const HIGH_LATITUDE_RULES = [
  'recommended',
  'middleOfTheNight',
  'seventhOfTheNight',
  'twilightAngle',
] as const;

/** Beyond this latitude, twilight can last all night and times come from a rule of estimation. */
const HIGH_LATITUDE_DEGREES = 48;

export const ADJUSTMENT_MINUTES_RANGE = { min: -30, max: 30 };

const adjustmentSchema = number()
  .integer()
  .min(ADJUSTMENT_MINUTES_RANGE.min)
  .max(ADJUSTMENT_MINUTES_RANGE.max);

export const prayerSettingsSchema = object({
  /** Null for an approximate location. */
  cityId: string().nullable().defined(),
  lat: number().required().min(-90).max(90),
  lon: number().required().min(-180).max(180),
  timeZone: string().required().test('timeZone', '${path} must be an IANA time zone', isTimeZone),
  method: string().required().oneOf(CALCULATION_METHODS),
  asrMethod: string().required().oneOf(ASR_METHODS),
  highLatitudeRule: string().oneOf(HIGH_LATITUDE_RULES),
  /** Minutes added to each calculated time, to match a local mosque. */
  adjustmentsMin: object({
    fajr: adjustmentSchema,
    dhuhr: adjustmentSchema,
    asr: adjustmentSchema,
    maghrib: adjustmentSchema,
    isha: adjustmentSchema,
  }).optional(),
});

export type PrayerSettings = InferType<typeof prayerSettingsSchema>;
export type CalculationMethod = PrayerSettings['method'];
export type PrayerCalculation = Omit<PrayerSettings, 'cityId'> & { hijriAdjustmentDays?: number };

const COUNTRY_CODES_BY_METHOD: Partial<Record<CalculationMethod, string[]>> = {
  qatar: ['QA'],
  ummAlQura: ['SA', 'YE'],
  dubai: ['AE'],
  kuwait: ['KW'],
  egyptian: ['EG', 'SD', 'LY'],
  karachi: ['PK', 'IN', 'BD', 'AF', 'LK', 'NP'],
  turkey: ['TR'],
  singapore: ['SG', 'MY', 'ID', 'BN'],
  northAmerica: ['US', 'CA'],
  moonsightingCommittee: ['GB'],
  tehran: ['IR'],
};

export function getCustomaryMethod(countryCode: string): CalculationMethod {
  return (
    CALCULATION_METHODS.find((method) => COUNTRY_CODES_BY_METHOD[method]?.includes(countryCode)) ??
    'muslimWorldLeague'
  );
}

export function isHighLatitude(lat: number): boolean {
  return Math.abs(lat) > HIGH_LATITUDE_DEGREES;
}
