import { boolean, number, object, string, type InferType } from 'yup';

import { instantSchema } from '../../../lib/calendar/schemas.ts';

export const THEME_PREFERENCES = ['system', 'light', 'dark'] as const;
export const SNOOZE_MINUTES_RANGE = { min: 1, max: 60 };
export const HIJRI_ADJUSTMENTS_DAYS = [-2, -1, 0, 1, 2];

const DEFAULT_SNOOZE_MINUTES = 10;

export const preferencesSchema = object({
  language: string()
    .required()
    .oneOf(['en', 'ar'] as const),
  hijriAdjustmentDays: number().required().oneOf(HIJRI_ADJUSTMENTS_DAYS),
  theme: string().required().oneOf(THEME_PREFERENCES),
  paused: boolean().required(),
  /** When a timed pause ends. The scheduling service clears both fields once it has passed. */
  pausedUntil: instantSchema.optional(),
  snoozeMin: number()
    .required()
    .integer()
    .min(SNOOZE_MINUTES_RANGE.min)
    .max(SNOOZE_MINUTES_RANGE.max),
});

export type Preferences = InferType<typeof preferencesSchema>;

/** Nothing fires before the result: Infinity in a pause without an end, -Infinity without a pause. */
export function getPauseEndMs({ paused, pausedUntil }: Preferences): number {
  if (!paused) {
    return -Infinity;
  }
  return pausedUntil === undefined ? Infinity : Date.parse(pausedUntil);
}

/** `languageCodes` are the device's languages, most preferred first. */
export function getDefaultPreferences(languageCodes: string[]): Preferences {
  return {
    language: languageCodes.find((code) => code === 'ar' || code === 'en') ?? 'en',
    hijriAdjustmentDays: 0,
    theme: 'system',
    paused: false,
    snoozeMin: DEFAULT_SNOOZE_MINUTES,
  };
}
