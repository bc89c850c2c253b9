import {
  ALL_WEEKDAYS,
  MS_PER_HOUR,
  getDatePart,
  getLocalDateTime,
  getTimePart,
  getWeekday,
  type LocalDate,
  type LocalTime,
} from '../../../lib/calendar/index.ts';
import type { Repetition } from '../../../lib/recurrence/index.ts';
import type { PrayerRule } from '../../prayer/index.ts';
import type { AlertRule, TimeAlertRule } from './alert.ts';

/** The days of each Hijri month on which fasting is recommended. */
export const WHITE_DAYS = [13, 14, 15];

/** Holds the fields of every mode and repeat, so that switching between them loses nothing. */
export interface AlertForm {
  mode: AlertRule['mode'];
  date: LocalDate;
  time: LocalTime;
  endDate: LocalDate | null;
  repeat: Repetition['repeat'];
  dayIntervalText: string;
  weekIntervalText: string;
  monthIntervalText: string;
  /** Null follows the weekday of `date`. */
  weeklyDays: readonly number[] | null;
  isLastDay: boolean;
  ordinal: number;
  weekday: number;
  hijriDays: readonly number[];
  /** Null follows `date`. A rule's day 30 cannot be derived from a date in a 29-day month. */
  hijriYearlyDay: { month: number; day: number } | null;
  prayer: PrayerRule['prayer'];
  relation: PrayerRule['relation'];
  offsetText: string;
  days: readonly number[];
  isRamadanOnly: boolean;
}

export interface TimeContext {
  nowMs: number;
  timeZone: string;
}

function getRepeatFields(rule: TimeAlertRule): Partial<AlertForm> {
  switch (rule.repeat) {
    case 'everyN':
      return { dayIntervalText: String(rule.n) };
    case 'weekly':
      return { weeklyDays: rule.days ?? null, weekIntervalText: String(rule.interval ?? 1) };
    case 'monthly':
      return { isLastDay: rule.isLastDay ?? false, monthIntervalText: String(rule.interval ?? 1) };
    case 'nthWeekday':
      return { ordinal: rule.ordinal, weekday: rule.weekday };
    case 'hijriMonthly':
      return { hijriDays: rule.hijriDays };
    case 'hijriYearly':
      return { hijriYearlyDay: { month: rule.hijriMonth, day: rule.hijriDay } };
    default:
      return {};
  }
}

/** Without `rule`, the form starts as a one-time alert at the next whole hour. */
export function createAlertForm(
  rule: AlertRule | null,
  { nowMs, timeZone }: TimeContext,
): AlertForm {
  const nextHour = `${getLocalDateTime(nowMs + MS_PER_HOUR, timeZone).slice(0, 13)}:00`;
  const startAt = rule?.mode === 'time' ? rule.startAt : nextHour;
  const form: AlertForm = {
    mode: 'time',
    date: getDatePart(startAt),
    time: getTimePart(startAt),
    endDate: null,
    repeat: 'once',
    dayIntervalText: '2',
    weekIntervalText: '1',
    monthIntervalText: '1',
    weeklyDays: null,
    isLastDay: false,
    ordinal: 1,
    weekday: getWeekday(startAt),
    hijriDays: WHITE_DAYS,
    hijriYearlyDay: null,
    prayer: 'maghrib',
    relation: 'before',
    offsetText: '15',
    days: ALL_WEEKDAYS,
    isRamadanOnly: false,
  };
  if (rule === null) {
    return form;
  }
  if (rule.mode === 'time') {
    return {
      ...form,
      repeat: rule.repeat,
      endDate: rule.endDate ?? null,
      ...getRepeatFields(rule),
    };
  }
  const { offsetMin, ...prayerFields } = rule;
  return { ...form, ...prayerFields, offsetText: String(offsetMin) };
}
