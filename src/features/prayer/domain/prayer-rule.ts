import {
  MS_PER_MINUTE,
  findNextRamadanDay,
  getLocalEpochDay,
  getWeekdayOfEpochDay,
  toLocalDate,
} from '../../../lib/calendar/index.ts';
import type { FireTime } from '../../../lib/recurrence/index.ts';
import { PRAYERS, type Prayer, type PrayerCalendar } from './prayer-times.ts';

export const OFFSET_MINUTES_RANGE = { min: 0, max: 360 };

const MAX_SEARCH_DAY_COUNT = 370;

export interface PrayerRule {
  prayer: Prayer;
  relation: 'before' | 'after';
  offsetMin: number;
  /** Weekdays of the prayer itself, also when the offset crosses midnight. */
  days: readonly number[];
  isRamadanOnly?: boolean;
}

/** Returns `epochDay`, or the first later day whose prayer is in the rule's season. */
function findSeasonDay(rule: PrayerRule, calendar: PrayerCalendar, epochDay: number): number {
  if (!rule.isRamadanOnly) {
    return epochDay;
  }
  // A Hijri night precedes its day: the first Tarawih is on the eve of 1 Ramadan, and none on Eid's.
  const nightShift = rule.prayer === 'isha' ? 1 : 0;
  return findNextRamadanDay(epochDay + nightShift, calendar.hijriAdjustmentDays) - nightShift;
}

export function findNextPrayerFireTime(
  rule: PrayerRule,
  calendar: PrayerCalendar,
  afterMs: number,
): FireTime | null {
  const signedOffsetMin = rule.relation === 'before' ? -rule.offsetMin : rule.offsetMin;
  const offsetMs = signedOffsetMin * MS_PER_MINUTE;
  // At high latitudes the previous day's Isha can fall after midnight.
  const firstDay = getLocalEpochDay(afterMs - offsetMs, calendar.timeZone) - 1;
  for (let epochDay = firstDay; epochDay < firstDay + MAX_SEARCH_DAY_COUNT; epochDay += 1) {
    epochDay = findSeasonDay(rule, calendar, epochDay);
    if (!rule.days.includes(getWeekdayOfEpochDay(epochDay))) {
      continue;
    }
    const instantMs = calendar.getTimes(epochDay)[rule.prayer].getTime() + offsetMs;
    // The comparison is false for NaN, which skips a day whose time cannot be calculated.
    if (instantMs > afterMs) {
      return { instantMs, localDue: `${toLocalDate(epochDay)}~${rule.prayer}${signedOffsetMin}` };
    }
  }
  return null;
}

export interface UpcomingPrayer {
  prayer: Prayer;
  instantMs: number;
  epochDay: number;
}

export function findNextPrayer(calendar: PrayerCalendar, afterMs: number): UpcomingPrayer | null {
  const today = getLocalEpochDay(afterMs, calendar.timeZone);
  for (const epochDay of [today - 1, today, today + 1]) {
    const times = calendar.getTimes(epochDay);
    const prayer = PRAYERS.find((name) => times[name].getTime() > afterMs);
    if (prayer !== undefined) {
      return { prayer, instantMs: times[prayer].getTime(), epochDay };
    }
  }
  return null;
}
