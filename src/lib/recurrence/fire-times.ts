import {
  getLocalEpochDay,
  getTimePart,
  resolveWallClockMs,
  toEpochDay,
  toLocalDate,
  toMinuteOfDay,
} from '../calendar/index.ts';
import { createDayFinder } from './find-next-day.ts';
import type { RecurrenceRule } from './rule.ts';

export interface FireTime {
  instantMs: number;
  /**
   * Identifies the occurrence in every time zone, and starts with its `LocalDate`. For a rule it is
   * the `LocalDateTime` before any daylight-saving shift.
   */
  localDue: string;
}

/** Returns the first fire time strictly after `afterMs`, or null when there is none. */
export type FireTimeFinder = (afterMs: number) => FireTime | null;

/** Passes each of the next `occurrenceCount` occurrences to `toResult`, and returns the results. */
function listOccurrences<Result>(
  rule: RecurrenceRule,
  afterMs: number,
  occurrenceCount: number,
  timeZone: string,
  toResult: (instantMs: number, epochDay: number) => Result,
): Result[] {
  const startDay = toEpochDay(rule.startAt);
  const endDay = rule.endDate === undefined ? Number.MAX_SAFE_INTEGER : toEpochDay(rule.endDate);
  const findNextDay = createDayFinder(rule, startDay);
  const minuteOfDay = toMinuteOfDay(getTimePart(rule.startAt));
  const occurrences: Result[] = [];
  // A daylight-saving gap can move the previous day's occurrence past midnight.
  let fromDay = Math.max(startDay, getLocalEpochDay(afterMs, timeZone) - 1);
  while (occurrences.length < occurrenceCount) {
    const epochDay = findNextDay(fromDay);
    if (epochDay > endDay) {
      break;
    }
    const instantMs = resolveWallClockMs(epochDay, minuteOfDay, timeZone);
    if (instantMs > afterMs) {
      occurrences.push(toResult(instantMs, epochDay));
    }
    fromDay = epochDay + 1;
  }
  return occurrences;
}

/** Returns up to `occurrenceCount` fire times strictly after `afterInstant`. */
export function getNextFireTimes(
  rule: RecurrenceRule,
  options: { afterInstant: Date; occurrenceCount: number; timeZone: string },
): Date[] {
  const { afterInstant, occurrenceCount, timeZone } = options;
  const toDate = (instantMs: number) => new Date(instantMs);
  return listOccurrences(rule, afterInstant.getTime(), occurrenceCount, timeZone, toDate);
}

export function findNextFireTime(
  rule: RecurrenceRule,
  afterMs: number,
  timeZone: string,
): FireTime | null {
  const fireTimes = listOccurrences(rule, afterMs, 1, timeZone, (instantMs, epochDay) => ({
    instantMs,
    localDue: `${toLocalDate(epochDay)}T${getTimePart(rule.startAt)}`,
  }));
  return fireTimes[0] ?? null;
}

export function listFireTimes(
  findNext: FireTimeFinder,
  afterMs: number,
  maxCount: number,
): FireTime[] {
  const fireTimes: FireTime[] = [];
  while (fireTimes.length < maxCount) {
    const fireTime = findNext(fireTimes.at(-1)?.instantMs ?? afterMs);
    if (fireTime === null) {
      break;
    }
    fireTimes.push(fireTime);
  }
  return fireTimes;
}
