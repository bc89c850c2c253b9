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

const LAST_DAY_OF_ANY_MONTH = 31;

type RuleOf<Repeat> = Extract<RecurrenceRule, { repeat: Repeat }>;

/**
 * Returns the first epoch day on or after `fromDay` that matches the rule, or Infinity. `fromDay`
 * must not precede the rule's start. The cost is independent of the distance between the two.
 */
type DayFinder = (fromDay: number) => number;

function countDaysUntilWeekday(epochDay: number, weekday: number): number {
  return (weekday - getWeekdayOfEpochDay(epochDay) + 7) % 7;
}

/** Returns the first of `start`, `start + step`, `start + 2 * step` that is at least `from`. */
function roundUpToStep(from: number, start: number, step: number): number {
  return start + Math.ceil((from - start) / step) * step;
}

function createIntervalFinder(n: number, startDay: number): DayFinder {
  if (!Number.isInteger(n) || n < 1 || n > MAX_INTERVAL_DAYS) {
    throw new RangeError(`n must be an integer from 1 to ${MAX_INTERVAL_DAYS}, received ${n}`);
  }
  return (fromDay) => roundUpToStep(fromDay, startDay, n);
}

function createWeeklyFinder({ days, interval = 1 }: RuleOf<'weekly'>, startDay: number): DayFinder {
  const startWeekday = getWeekdayOfEpochDay(startDay);
  const weekdays = days ?? [startWeekday];
  return (fromDay) => {
    let nextDay = Infinity;
    for (const weekday of weekdays) {
      const dayInStartWeek = startDay - startWeekday + weekday;
      nextDay = Math.min(nextDay, roundUpToStep(fromDay, dayInStartWeek, interval * 7));
    }
    return nextDay;
  };
}

/** `getDayInMonth` takes a month number that may exceed 12, and counts on from `year`. */
function createMonthFinder(
  rule: RecurrenceRule,
  monthStep: number,
  getDayInMonth: (year: number, month: number) => number,
): DayFinder {
  const start = parseDateFields(rule.startAt);
  return (fromDay) => {
    const from = getDateFields(fromDay);
    const fromMonth = (from.year - start.year) * 12 + from.month;
    const month = roundUpToStep(fromMonth, start.month, monthStep);
    const day = getDayInMonth(start.year, month);
    return day >= fromDay ? day : getDayInMonth(start.year, month + monthStep);
  };
}

function createDayOfMonthFinder(rule: RecurrenceRule, monthStep: number, day: number): DayFinder {
  return createMonthFinder(rule, monthStep, (year, month) => getClampedEpochDay(year, month, day));
}

function getNthWeekday({ ordinal, weekday }: RuleOf<'nthWeekday'>, year: number, month: number) {
  const weekStartDay =
    ordinal === LAST_ORDINAL
      ? getEpochDay(year, month + 1, 1) - 7
      : getEpochDay(year, month, 1) + (ordinal - 1) * 7;
  return weekStartDay + countDaysUntilWeekday(weekStartDay, weekday);
}

function createHijriFinder(rule: RuleOf<'hijriMonthly' | 'hijriYearly'>): DayFinder {
  return (fromDay) => {
    const { year, month } = getHijriFields(fromDay, rule.hijriAdjustmentDays);
    const candidates =
      rule.repeat === 'hijriYearly'
        ? [year, year + 1].map((candidateYear) => ({
            year: candidateYear,
            month: rule.hijriMonth,
            day: rule.hijriDay,
          }))
        : rule.hijriDays.flatMap((day) => [
            { year, month, day },
            { year, month: month + 1, day },
          ]);
    const days = candidates.map((fields) =>
      getEpochDayOfHijriDate(fields, rule.hijriAdjustmentDays),
    );
    return Math.min(...days.filter((day) => day >= fromDay));
  };
}

/** `startDay` is the epoch day of `rule.startAt`. The finder ignores `rule.endDate`. */
export function createDayFinder(rule: RecurrenceRule, startDay: number): DayFinder {
  switch (rule.repeat) {
    case 'once':
      return (fromDay) => (fromDay === startDay ? startDay : Infinity);
    case 'daily':
      return (fromDay) => fromDay;
    case 'everyN':
      return createIntervalFinder(rule.n, startDay);
    case 'weekly':
      return createWeeklyFinder(rule, startDay);
    case 'monthly': {
      const day = rule.isLastDay ? LAST_DAY_OF_ANY_MONTH : parseDateFields(rule.startAt).day;
      return createDayOfMonthFinder(rule, rule.interval ?? 1, day);
    }
    case 'yearly':
      return createDayOfMonthFinder(rule, 12, parseDateFields(rule.startAt).day);
    case 'nthWeekday':
      return createMonthFinder(rule, 1, (year, month) => getNthWeekday(rule, year, month));
    case 'hijriMonthly':
    case 'hijriYearly':
      return createHijriFinder(rule);
  }
}
