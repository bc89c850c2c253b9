import {
  MS_PER_DAY,
  getTimePart,
  getWeekday,
  parseDateFields,
} from '../../../lib/calendar/index.ts';
import {
  findNextPatternTime,
  type CalendarPattern,
} from '../../../lib/notifications/calendar-pattern.ts';
import { listFireTimes, type FireTimeFinder } from '../../../lib/recurrence/index.ts';
import type { PlanningContext } from './schedule.ts';

/** 28 months include a February without a 29th, the rarest difference between the two. */
const COMPARED_FIRE_TIME_COUNT = 28;
/** One more comparison this far ahead detects a schedule that ends. */
const DISTANT_COMPARISON_MS = 100 * 365 * MS_PER_DAY;
const DAYS_PER_WEEK = 7;
const MAX_WEEKDAY_ORDINAL = 4;

/** Returns the sets of patterns that could produce the next fire times. */
function listPatternSets(findNext: FireTimeFinder, nowMs: number): CalendarPattern[][] {
  const dueTimes = listFireTimes(findNext, nowMs, DAYS_PER_WEEK).map(({ localDue }) => localDue);
  const firstDue = dueTimes[0];
  if (firstDue === undefined) {
    return [];
  }
  const time = getTimePart(firstDue);
  const { month, day } = parseDateFields(firstDue);
  const weekdayOrdinal = Math.min(Math.ceil(day / DAYS_PER_WEEK), MAX_WEEKDAY_ORDINAL);
  return [
    [{ time }],
    [...new Set(dueTimes.map(getWeekday))].map((weekday) => ({ time, weekday })),
    [{ time, day }],
    [{ time, weekday: getWeekday(firstDue), weekdayOrdinal }],
    [{ time, month, day }],
  ];
}

function hasEqualFireTimes(
  patterns: CalendarPattern[],
  findNext: FireTimeFinder,
  { nowMs, timeZone }: PlanningContext,
): boolean {
  const findNextMatchMs = (afterMs: number) =>
    Math.min(
      ...patterns.map((pattern) => findNextPatternTime(pattern, afterMs, timeZone).instantMs),
    );

  let afterMs = nowMs;
  for (let index = 0; index < COMPARED_FIRE_TIME_COUNT; index += 1) {
    const matchMs = findNextMatchMs(afterMs);
    if (findNext(afterMs)?.instantMs !== matchMs) {
      return false;
    }
    afterMs = matchMs;
  }
  const distantMs = nowMs + DISTANT_COMPARISON_MS;
  return findNext(distantMs)?.instantMs === findNextMatchMs(distantMs);
}

/**
 * Returns repeating patterns whose fire times from now equal those of `findNext`, which must yield
 * wall-clock times, or null when there are none. It reads no rule, so whatever removes an
 * occurrence (an early Done, a check-in, a future start, an end) makes it return null.
 */
export function findExactPatterns(
  findNext: FireTimeFinder,
  context: PlanningContext,
): CalendarPattern[] | null {
  const patternSets = listPatternSets(findNext, context.nowMs);
  return patternSets.find((patterns) => hasEqualFireTimes(patterns, findNext, context)) ?? null;
}
