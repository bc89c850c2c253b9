import {
  getClampedEpochDay,
  getDateFields,
  getEpochDay,
  getEpochDayOfHijriDate,
  getHijriFields,
  getWeekdayOfEpochDay,
  parseDateFields,
} from '../calendar/index.ts';
import { LAST_ORDINAL, MAX_INTERVAL_DAYS, type RecurrenceRule } from './rule.ts';

function countDaysUntilWeekday(epochDay: number, weekday: number): number {
  return (weekday - getWeekdayOfEpochDay(epochDay) + 7) % 7;
}

function findNextIntervalDay(startDay: number, fromDay: number, n: number): number {
  if (!Number.isInteger(n) || n < 1 || n > MAX_INTERVAL_DAYS) {
    throw new RangeError(`n must be an integer from 1 to ${MAX_INTERVAL_DAYS}, received ${n}`);
  }
  return startDay + Math.ceil((fromDay - startDay) / n) * n;
}

function findNextWeeklyDay(fromDay: number, weekdays: readonly number[]): number | null {
  if (weekdays.length === 0) {
    return null;
  }
  return fromDay + Math.min(...weekdays.map((weekday) => countDaysUntilWeekday(fromDay, weekday)));
}

function getNthWeekday(year: number, month: number, ordinal: number, weekday: number): number {
  const weekStartDay =
    ordinal === LAST_ORDINAL
      ? getEpochDay(year, month + 1, 1) - 7
      : getEpochDay(year, month, 1) + (ordinal - 1) * 7;
  return weekStartDay + countDaysUntilWeekday(weekStartDay, weekday);
}

/** `getDayInPeriod` returns the rule's day in the month or year with the given number. */
function findInPeriodOrNext(
  fromDay: number,
  period: number,
  getDayInPeriod: (period: number) => number,
): number {
  const day = getDayInPeriod(period);
  return day >= fromDay ? day : getDayInPeriod(period + 1);
}

/**
 * Returns the first epoch day on or after `fromDay` that matches `rule`, or null when there is
 * none. `fromDay` must not precede `startDay`, the epoch day of `rule.startAt`. The cost is
 * independent of the distance between the two.
 */
export function findNextDay(
  rule: RecurrenceRule,
  startDay: number,
  fromDay: number,
): number | null {
  switch (rule.repeat) {
    case 'once':
      return fromDay === startDay ? startDay : null;
    case 'daily':
      return fromDay;
    case 'everyN':
      return findNextIntervalDay(startDay, fromDay, rule.n);
    case 'weekly':
      return findNextWeeklyDay(fromDay, rule.days ?? [getWeekdayOfEpochDay(startDay)]);
    case 'monthly': {
      const from = getDateFields(fromDay);
      const { day } = parseDateFields(rule.startAt);
      return findInPeriodOrNext(fromDay, from.month, (month) =>
        getClampedEpochDay(from.year, month, day),
      );
    }
    case 'nthWeekday': {
      const from = getDateFields(fromDay);
      return findInPeriodOrNext(fromDay, from.month, (month) =>
        getNthWeekday(from.year, month, rule.ordinal, rule.weekday),
      );
    }
    case 'yearly': {
      const { month, day } = parseDateFields(rule.startAt);
      return findInPeriodOrNext(fromDay, getDateFields(fromDay).year, (year) =>
        getClampedEpochDay(year, month, day),
      );
    }
    case 'hijriYearly':
      return findInPeriodOrNext(fromDay, getHijriFields(fromDay).year, (year) =>
        getEpochDayOfHijriDate({ year, month: rule.hijriMonth, day: rule.hijriDay }),
      );
  }
}
