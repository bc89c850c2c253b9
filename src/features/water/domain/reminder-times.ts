import {
  MINUTES_PER_DAY,
  toLocalTime,
  toMinuteOfDay,
  type LocalTime,
} from '../../../lib/calendar/index.ts';
import type { WaterSettings } from './water.ts';

/** iOS holds 64 pending notifications for the whole app. */
export const IOS_MAX_WATER_REQUEST_COUNT = 10;

export type ReminderWindow = Pick<WaterSettings, 'startTime' | 'endTime' | 'intervalMinutes'>;

/**
 * Returns the reminder times from `startTime` to `endTime` inclusive; the window may cross
 * midnight. Beyond `maxCount`, it keeps the first and last time and an even spread between them.
 */
export function listReminderTimes(window: ReminderWindow, maxCount = Infinity): LocalTime[] {
  const startMinute = toMinuteOfDay(window.startTime);
  const durationMinutes =
    (toMinuteOfDay(window.endTime) - startMinute + MINUTES_PER_DAY) % MINUTES_PER_DAY;
  const intervalCount = Math.floor(durationMinutes / window.intervalMinutes);
  const timeCount = Math.min(intervalCount + 1, maxCount);
  const intervalsPerStep = timeCount === 1 ? 0 : intervalCount / (timeCount - 1);

  return Array.from({ length: timeCount }, (_, index) => {
    const offsetMinutes = Math.round(index * intervalsPerStep) * window.intervalMinutes;
    return toLocalTime((startMinute + offsetMinutes) % MINUTES_PER_DAY);
  });
}
