import { CalendarDate, IslamicUmalquraCalendar } from '@internationalized/date';

import { toEpochDay, type DateFields, type LocalDate } from './local-date.ts';

export const RAMADAN_MONTH = 9;

const EPOCH_JULIAN_DAY = 2_440_588;
const ummAlQuraCalendar = new IslamicUmalquraCalendar();

export function getHijriFields(epochDay: number): DateFields {
  const { year, month, day } = ummAlQuraCalendar.fromJulianDay(epochDay + EPOCH_JULIAN_DAY);
  return { year, month, day };
}

export function toHijriDate(date: LocalDate): DateFields {
  return getHijriFields(toEpochDay(date));
}

/** Returns the epoch day of an Umm al-Qura date. Day 30 of a 29-day month gives day 29. */
export function getEpochDayOfHijriDate({ year, month, day }: DateFields): number {
  const constrainedDate = new CalendarDate(ummAlQuraCalendar, year, month, day);
  return ummAlQuraCalendar.toJulianDay(constrainedDate) - EPOCH_JULIAN_DAY;
}
