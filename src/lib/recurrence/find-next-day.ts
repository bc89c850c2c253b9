import {
  getClampedEpochDay,
  getDateFields,
  getEpochDay,
  getEpochDayOfHijriDate,
  getHijriFields,
  getWeekdayOfEpochDay,
  parseDateFields,
  type DateFields,
} from '../calendar/index.ts';
import { LAST_ORDINAL, MAX_INTERVAL_DAYS, type RecurrenceRule } from './rule.ts';

const LAST_DAY_OF_ANY_MONTH = 31;

type RuleOf<Repeat> = Extract<RecurrenceRule, { repeat: Repeat }>;

/**
 * Returns the first epoch day on or after `fromDay` that matches the rule, or Infinity. `fromDay`
 * must not precede the rule's start, and must follow the previous result. The cost is independent
 * of the distance from the start.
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
  start: DateFields,
  monthStep: number,
  getDayInMonth: (year: number, month: number) => number,
): DayFinder {
  // The first month that an earlier call has not passed.
  let month: number | undefined;
  return (fromDay) => {
    if (month === undefined) {
      const from = getDateFields(fromDay);
      month = roundUpToStep((from.year - start.year) * 12 + from.month, start.month, monthStep);
    }
    let day: number;
    do {
      day = getDayInMonth(start.year, month);
      month += monthStep;
    } while (day < fromDay);
    return day;
  };
}

function createDayOfMonthFinder(start: DateFields, monthStep: number): DayFinder {
  return createMonthFinder(start, monthStep, (year, month) =>
    getClampedEpochDay(year, month, start.day),
  );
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
      const start = parseDateFields(rule.startAt);
      const firstDate = rule.isLastDay ? { ...start, day: LAST_DAY_OF_ANY_MONTH } : start;
      return createDayOfMonthFinder(firstDate, rule.interval ?? 1);
    }
    case 'yearly':
      return createDayOfMonthFinder(parseDateFields(rule.startAt), 12);
    case 'nthWeekday':
      return createMonthFinder(parseDateFields(rule.startAt), 1, (year, month) =>
        getNthWeekday(rule, year, month),
      );
    case 'hijriMonthly':
    case 'hijriYearly':
      return createHijriFinder(rule);
  }
}
