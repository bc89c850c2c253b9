import { boolean, number, object, string, type InferType } from 'yup';

import { instantSchema, localDateSchema, localTimeSchema } from '../../../lib/calendar/schemas.ts';

export const WATER_ROUTE = '/water';
export const AMOUNT_ML_RANGE = { min: 1, max: 2000 };
export const GOAL_ML_RANGE = { min: 500, max: 6000 };
export const INTERVAL_MINUTES_OPTIONS = [30, 45, 60, 90, 120, 180, 240];
export const HISTORY_DAY_COUNT = 30;

/** In display order. Done on a notification logs the first. */
export const QUICK_ADD_CONTAINERS = ['cup', 'glass', 'bottle'] as const;

export type QuickAddContainer = (typeof QUICK_ADD_CONTAINERS)[number];

const amountSchema = number()
  .required()
  .integer()
  .min(AMOUNT_ML_RANGE.min)
  .max(AMOUNT_ML_RANGE.max);

export const waterSettingsSchema = object({
  goalMl: number().required().integer().min(GOAL_ML_RANGE.min).max(GOAL_ML_RANGE.max),
  quickAddAmountsMl: object({
    cup: amountSchema,
    glass: amountSchema,
    bottle: amountSchema,
  }).required(),
  remindersEnabled: boolean().required(),
  /** Replaces `startTime` and `endTime` with Maghrib and Fajr. */
  isFasting: boolean().required(),
  startTime: localTimeSchema,
  endTime: localTimeSchema,
  intervalMinutes: number().required().oneOf(INTERVAL_MINUTES_OPTIONS),
});

export const waterLogSchema = object({
  id: string().required(),
  /** The local date on which it was logged, which travel does not change. */
  date: localDateSchema,
  at: instantSchema,
  ml: amountSchema,
});

export type WaterSettings = InferType<typeof waterSettingsSchema>;
export type WaterLog = InferType<typeof waterLogSchema>;

export const DEFAULT_WATER_SETTINGS: WaterSettings = {
  goalMl: 2500,
  quickAddAmountsMl: { cup: 150, glass: 250, bottle: 500 },
  remindersEnabled: false,
  isFasting: false,
  startTime: '08:00',
  endTime: '22:00',
  intervalMinutes: 120,
};

export function sumAmountsMl(logs: readonly WaterLog[]): number {
  return logs.reduce((totalMl, { ml }) => totalMl + ml, 0);
}
