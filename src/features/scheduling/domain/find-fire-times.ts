import { MS_PER_DAY } from '../../../lib/calendar/index.ts';
import type { FireTime, FireTimeFinder } from '../../../lib/recurrence/index.ts';
import {
  createOccurrenceKey,
  isAwaitingDelivery,
  type Occurrence,
  type OccurrenceKey,
} from './occurrence.ts';
import type { ScheduleTiming } from './schedule.ts';

// Searching recent windows first keeps the cost independent of how long the app was closed.
const LOOKBACK_WINDOWS_MS = [2, 16, 128, 1024, Infinity].map((dayCount) => dayCount * MS_PER_DAY);

export interface OccurrenceContext {
  nowMs: number;
  getOccurrence(key: OccurrenceKey): Occurrence | undefined;
}

/** Returns the last fire time after `afterMs` and not after `untilMs`. */
export function findLatestFireTime(
  findNext: FireTimeFinder,
  afterMs: number,
  untilMs: number,
): FireTime | null {
  const firstFireTime = findNext(afterMs);
  if (firstFireTime === null || firstFireTime.instantMs > untilMs) {
    return null;
  }
  for (const windowMs of LOOKBACK_WINDOWS_MS) {
    let latestFireTime: FireTime | null = null;
    let fireTime = findNext(Math.max(afterMs, untilMs - windowMs));
    while (fireTime !== null && fireTime.instantMs <= untilMs) {
      latestFireTime = fireTime;
      fireTime = findNext(fireTime.instantMs);
    }
    if (latestFireTime !== null) {
      return latestFireTime;
    }
  }
  return firstFireTime;
}

/** Returns the first fire time after `afterMs` that has not been delivered or completed. */
export function findUpcomingFireTime(
  schedule: ScheduleTiming,
  afterMs: number,
  { nowMs, getOccurrence }: OccurrenceContext,
): FireTime | null {
  let fireTime = schedule.findNextFireTime(afterMs);
  while (fireTime !== null) {
    const occurrence = getOccurrence(createOccurrenceKey(schedule.id, fireTime.localDue));
    if (isAwaitingDelivery(occurrence, nowMs) && !schedule.isSatisfied?.(fireTime.localDue)) {
      return fireTime;
    }
    fireTime = schedule.findNextFireTime(fireTime.instantMs);
  }
  return null;
}
