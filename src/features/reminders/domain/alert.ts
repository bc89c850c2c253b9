import { array, boolean, lazy, number, object, string, type Lazy, type ObjectShape } from 'yup';

import {
  localDateSchema,
  localDateTimeSchema,
  weekdaySchema,
  weekdaysSchema,
} from '../../../lib/calendar/schemas.ts';
import {
  LAST_ORDINAL,
  MAX_INTERVAL_DAYS,
  type RecurrenceRule,
} from '../../../lib/recurrence/index.ts';
import { OFFSET_MINUTES_RANGE, PRAYERS, type PrayerRule } from '../../prayer/index.ts';

export const ORDINALS = [1, 2, 3, 4, LAST_ORDINAL] as const;

export const WEEK_INTERVAL_RANGE = { min: 1, max: 52 };
export const MONTH_INTERVAL_RANGE = { min: 1, max: 60 };

export type TimeAlertRule = { mode: 'time' } & RecurrenceRule;
export type PrayerAlertRule = { mode: 'prayer' } & PrayerRule;
export type AlertRule = TimeAlertRule | PrayerAlertRule;

/** The next fire time and the notification ids are derived, and never stored. */
export type Alert = AlertRule & { id: string; taskId: string; order: number };

const createIntegerSchema = (min: number, max: number) =>
  number().required().integer().min(min).max(max);

const REPEAT_FIELDS: Record<RecurrenceRule['repeat'], ObjectShape> = {
  once: {},
  daily: {},
  weekly: {
    days: weekdaysSchema.optional(),
    interval: createIntegerSchema(1, WEEK_INTERVAL_RANGE.max).optional(),
  },
  monthly: {
    interval: createIntegerSchema(1, MONTH_INTERVAL_RANGE.max).optional(),
    isLastDay: boolean(),
  },
  yearly: {},
  everyN: { n: createIntegerSchema(1, MAX_INTERVAL_DAYS) },
  nthWeekday: { ordinal: number().required().oneOf(ORDINALS), weekday: weekdaySchema },
  hijriMonthly: { hijriDays: array(createIntegerSchema(1, 30)).required().min(1).max(30) },
  hijriYearly: { hijriMonth: createIntegerSchema(1, 12), hijriDay: createIntegerSchema(1, 30) },
};

const baseAlertSchema = object({
  id: string().required(),
  taskId: string().required(),
  order: number().required().integer(),
  mode: string().required().oneOf(['time', 'prayer']),
});

const prayerAlertSchema = baseAlertSchema.shape({
  prayer: string().required().oneOf(PRAYERS),
  relation: string().required().oneOf(['before', 'after']),
  offsetMin: createIntegerSchema(OFFSET_MINUTES_RANGE.min, OFFSET_MINUTES_RANGE.max),
  days: weekdaysSchema,
  isRamadanOnly: boolean(),
});

const timeAlertSchema = baseAlertSchema.shape({
  startAt: localDateTimeSchema,
  endDate: localDateSchema.optional(),
  repeat: string().required().oneOf(Object.keys(REPEAT_FIELDS)),
});

const timeAlertSchemasByRepeat = new Map(
  Object.entries(REPEAT_FIELDS).map(([repeat, fields]) => [repeat, timeAlertSchema.shape(fields)]),
);

// yup cannot infer a discriminated union from a schema that is selected at run time.
export const alertSchema = lazy((alert?: { mode?: string; repeat?: string } | null) =>
  alert?.mode === 'prayer'
    ? prayerAlertSchema
    : (timeAlertSchemasByRepeat.get(alert?.repeat ?? '') ?? timeAlertSchema),
) as unknown as Lazy<Alert>;

export function getAlertRule(alert: Alert): AlertRule {
  const { id: _id, taskId: _taskId, order: _order, ...rule } = alert;
  return rule;
}
