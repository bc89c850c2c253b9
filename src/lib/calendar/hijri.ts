import { CalendarDate, IslamicUmalquraCalendar } from '@internationalized/date';

import { toEpochDay, type DateFields, type LocalDate } from './local-date.ts';

// `adjustmentDays` follows a local moon sighting: +1 starts every Umm al-Qura month a day earlier.

export const RAMADAN_MONTH = 9;

const EPOCH_JULIAN_DAY = 2_440_588;
const ummAlQuraCalendar = new IslamicUmalquraCalendar();

export function getHijriFields(epochDay: number, adjustmentDays = 0): DateFields {
  const julianDay = epochDay + adjustmentDays + EPOCH_JULIAN_DAY;
  const { year, month, day } = ummAlQuraCalendar.fromJulianDay(julianDay);
  return { year, month, day };
}

export function toHijriDate(date: LocalDate, adjustmentDays = 0): DateFields {
  return getHijriFields(toEpochDay(date), adjustmentDays);
}

/** Day 30 of a 29-day month gives day 29, and `month` 13 is the first month of the next year. */
export function getEpochDayOfHijriDate(
  { year, month, day }: DateFields,
  adjustmentDays = 0,
): number {
  const constrainedDate =
    month > 12
      ? new CalendarDate(ummAlQuraCalendar, year + 1, month - 12, day)
      : new CalendarDate(ummAlQuraCalendar, year, month, day);
  return ummAlQuraCalendar.toJulianDay(constrainedDate) - EPOCH_JULIAN_DAY - adjustmentDays;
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
