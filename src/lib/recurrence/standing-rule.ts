import type { LocalTime } from '../calendar/index.ts';
import type { RecurrenceRule } from './rule.ts';

const PAST_START_DATE = '2000-01-01';

/** Returns a rule that has already started: at `time` on `weekdays`, or daily without them. */
export function createStandingRule(time: LocalTime, weekdays?: readonly number[]): RecurrenceRule {
  const startAt = `${PAST_START_DATE}T${time}`;
  return weekdays === undefined || new Set(weekdays).size === 7
    ? { repeat: 'daily', startAt }
    : { repeat: 'weekly', days: weekdays, startAt };
}
