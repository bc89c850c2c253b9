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

/** Beyond `maxCount` items, keeps the first, the last and an even spread between them. */
export function selectEvenly<Item>(items: Item[], maxCount: number): Item[] {
  if (items.length <= maxCount) {
    return items;
  }
  const step = (items.length - 1) / (maxCount - 1);
  const keptIndexes = Array.from({ length: maxCount }, (_, index) => Math.round(index * step));
  return items.filter((_, index) => keptIndexes.includes(index));
}

/** Returns the times from `startTime` to `endTime` inclusive. The window may cross midnight. */
export function listReminderTimes(window: ReminderWindow, maxCount = Infinity): LocalTime[] {
  const startMinute = toMinuteOfDay(window.startTime);
  const durationMinutes =
    (toMinuteOfDay(window.endTime) - startMinute + MINUTES_PER_DAY) % MINUTES_PER_DAY;
  const timeCount = Math.floor(durationMinutes / window.intervalMinutes) + 1;
  const times = Array.from({ length: timeCount }, (_, index) =>
    toLocalTime((startMinute + index * window.intervalMinutes) % MINUTES_PER_DAY),
  );
  return selectEvenly(times, maxCount);
}
