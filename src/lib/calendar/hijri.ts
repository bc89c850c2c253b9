import { CalendarDate, IslamicUmalquraCalendar } from '@internationalized/date';

import { toEpochDay, type DateFields, type LocalDate } from './local-date.ts';

// `adjustmentDays` follows a local moon sighting: +1 starts every Umm al-Qura month a day earlier.

export const RAMADAN_MONTH = 9;

const EPOCH_JULIAN_DAY = 2_440_588;
/** 1970-01-01 is in month 10 of 1389. */
const EPOCH_MONTH_INDEX = 1389 * 12 + 9;
const FIRST_MONTH_INDEX = 12;
const MEAN_MONTH_DAYS = 29.530588;
const ummAlQuraCalendar = new IslamicUmalquraCalendar();

// The library searches its table year by year, so only its month starts are used, and cached.
const firstDayByMonthIndex = new Map<number, number>();

/** `monthIndex` counts months from the start of year 0, and the result is an epoch day. */
function getFirstDayOfMonth(monthIndex: number): number {
  let firstDay = firstDayByMonthIndex.get(monthIndex);
  if (firstDay === undefined) {
    const year = Math.floor(monthIndex / 12);
    const date = new CalendarDate(ummAlQuraCalendar, year, (monthIndex % 12) + 1, 1);
    firstDay = ummAlQuraCalendar.toJulianDay(date) - EPOCH_JULIAN_DAY;
    firstDayByMonthIndex.set(monthIndex, firstDay);
  }
  return firstDay;
}

export function getHijriFields(epochDay: number, adjustmentDays = 0): DateFields {
  const adjustedDay = epochDay + adjustmentDays;
  // The mean month is within days of the real one, so this estimate is never too early.
  let monthIndex = EPOCH_MONTH_INDEX + Math.floor(adjustedDay / MEAN_MONTH_DAYS) + 2;
  while (monthIndex > FIRST_MONTH_INDEX && getFirstDayOfMonth(monthIndex) > adjustedDay) {
    monthIndex -= 1;
  }
  return {
    year: Math.floor(monthIndex / 12),
    month: (monthIndex % 12) + 1,
    day: adjustedDay - getFirstDayOfMonth(monthIndex) + 1,
  };
}

export function toHijriDate(date: LocalDate, adjustmentDays = 0): DateFields {
  return getHijriFields(toEpochDay(date), adjustmentDays);
}

/** Day 30 of a 29-day month gives day 29, and `month` 13 is the first month of the next year. */
export function getEpochDayOfHijriDate(
  { year, month, day }: DateFields,
  adjustmentDays = 0,
): number {
  const monthIndex = year * 12 + month - 1;
  const lastDay = getFirstDayOfMonth(monthIndex + 1) - 1;
  return Math.min(getFirstDayOfMonth(monthIndex) + day - 1, lastDay) - adjustmentDays;
}

/** Returns `epochDay` when it is in Ramadan, and otherwise the first day of the next Ramadan. */
export function findNextRamadanDay(epochDay: number, adjustmentDays: number): number {
  const { year, month } = getHijriFields(epochDay, adjustmentDays);
  if (month === RAMADAN_MONTH) {
    return epochDay;
  }
  const ramadanYear = month < RAMADAN_MONTH ? year : year + 1;
  return getEpochDayOfHijriDate(
    { year: ramadanYear, month: RAMADAN_MONTH, day: 1 },
    adjustmentDays,
  );
}
