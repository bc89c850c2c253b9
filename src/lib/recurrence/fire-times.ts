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

interface RuleOccurrence {
  epochDay: number;
  instantMs: number;
}

function listOccurrences(
  rule: RecurrenceRule,
  afterMs: number,
  occurrenceCount: number,
  timeZone: string,
): RuleOccurrence[] {
  const startDay = toEpochDay(rule.startAt);
  const endDay = rule.endDate === undefined ? Number.MAX_SAFE_INTEGER : toEpochDay(rule.endDate);
  const findNextDay = createDayFinder(rule, startDay);
  const minuteOfDay = toMinuteOfDay(getTimePart(rule.startAt));
  const occurrences: RuleOccurrence[] = [];
  // A daylight-saving gap can move the previous day's occurrence past midnight.
  let fromDay = Math.max(startDay, getLocalEpochDay(afterMs, timeZone) - 1);
  while (occurrences.length < occurrenceCount) {
    const epochDay = findNextDay(fromDay);
    if (epochDay > endDay) {
      break;
    }
    const instantMs = resolveWallClockMs(epochDay, minuteOfDay, timeZone);
    if (instantMs > afterMs) {
      occurrences.push({ epochDay, instantMs });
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
  return listOccurrences(rule, afterInstant.getTime(), occurrenceCount, timeZone).map(
    ({ instantMs }) => new Date(instantMs),
  );
}

export function findNextFireTime(
  rule: RecurrenceRule,
  afterMs: number,
  timeZone: string,
): FireTime | null {
  const occurrence = listOccurrences(rule, afterMs, 1, timeZone)[0];
  if (occurrence === undefined) {
    return null;
  }
  return {
    instantMs: occurrence.instantMs,
    localDue: `${toLocalDate(occurrence.epochDay)}T${getTimePart(rule.startAt)}`,
  };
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
