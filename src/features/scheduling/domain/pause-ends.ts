import {
  MS_PER_HOUR,
  MS_PER_MINUTE,
  toInstantMs,
  type LocalDate,
} from '../../../lib/calendar/index.ts';

/** Ends on a whole minute, so that a reminder at the time shown as the end does fire. */
export function getHourPauseEndMs(nowMs: number): number {
  return nowMs - (nowMs % MS_PER_MINUTE) + MS_PER_HOUR;
}

/** Ends as `date` begins, so that all of its reminders fire, Fajr included. */
export function getDatePauseEndMs(date: LocalDate, timeZone: string): number {
  return toInstantMs(`${date}T00:00`, timeZone);
}
