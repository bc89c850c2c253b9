import { MS_PER_MINUTE, getLocalDateTime, getLocalEpochDay } from '../../../lib/calendar/index.ts';
import type { FireTime } from '../../../lib/recurrence/index.ts';
import { findNextPrayer, type PrayerCalendar } from '../../prayer/index.ts';
import { selectEvenly } from './reminder-times.ts';

/** The last reminder of a night precedes Fajr by this long. */
export const SUHOOR_LEAD_MINUTES = 30;

const SUHOOR_LEAD_MS = SUHOOR_LEAD_MINUTES * MS_PER_MINUTE;
const MAX_SEARCH_DAY_COUNT = 370;

export interface FastingWindow {
  calendar: PrayerCalendar;
  intervalMinutes: number;
  /** Per night. */
  maxCount?: number;
}

/**
 * Returns the reminders of the night that starts on `epochDay`: at Maghrib, at each interval, and
 * before Fajr. An interval that ends within half an interval of the last reminder is dropped.
 */
export function listFastingInstantsMs(window: FastingWindow, epochDay: number): number[] {
  const { calendar, intervalMinutes, maxCount = Infinity } = window;
  const intervalMs = intervalMinutes * MS_PER_MINUTE;
  const maghribMs = calendar.getTimes(epochDay).maghrib.getTime();
  const fajrMs = calendar.getTimes(epochDay + 1).fajr.getTime();
  const suhoorMs = fajrMs - SUHOOR_LEAD_MS;

  // Every comparison is false for NaN, which skips a night whose times cannot be calculated.
  const instantsMs = maghribMs < fajrMs ? [maghribMs] : [];
  for (let atMs = maghribMs + intervalMs; atMs <= suhoorMs - intervalMs / 2; atMs += intervalMs) {
    instantsMs.push(atMs);
  }
  if (suhoorMs > maghribMs) {
    instantsMs.push(suhoorMs);
  }
  return selectEvenly(instantsMs, maxCount);
}

/** `localDue` is the date and time in the prayer location, so it changes date at midnight. */
export function findNextFastingFireTime(window: FastingWindow, afterMs: number): FireTime | null {
  const { timeZone } = window.calendar;
  const firstDay = getLocalEpochDay(afterMs, timeZone) - 1;
  for (let epochDay = firstDay; epochDay < firstDay + MAX_SEARCH_DAY_COUNT; epochDay += 1) {
    const instantMs = listFastingInstantsMs(window, epochDay).find((atMs) => atMs > afterMs);
    if (instantMs !== undefined) {
      return { instantMs, localDue: getLocalDateTime(instantMs, timeZone) };
    }
  }
  return null;
}

/** Returns Fajr when the reminder at `instantMs` is the last before it, and otherwise null. */
export function findImminentFajrMs(calendar: PrayerCalendar, instantMs: number): number | null {
  const next = findNextPrayer(calendar, instantMs + SUHOOR_LEAD_MS - 1);
  return next?.prayer === 'fajr' && next.instantMs === instantMs + SUHOOR_LEAD_MS
    ? next.instantMs
    : null;
}
