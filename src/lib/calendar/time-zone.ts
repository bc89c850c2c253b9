import { fromAbsolute } from '@internationalized/date';

import {
  MS_PER_DAY,
  MS_PER_MINUTE,
  getTimePart,
  toEpochDay,
  toLocalDate,
  toMinuteOfDay,
  type LocalDate,
  type LocalDateTime,
} from './local-date.ts';

/** A zone's UTC offset during one UTC day, which has at most one transition. */
interface DayOffsets {
  startOffsetMs: number;
  endOffsetMs: number;
  /** The first instant with `endOffsetMs`. */
  transitionMs: number;
}

// Intl is slow on Hermes, so it is consulted only the first time that a zone's day is needed.
const dayOffsetsByZone = new Map<string, Map<number, DayOffsets>>();

function readDayOffsets(utcDay: number, timeZone: string): DayOffsets {
  const readOffsetMs = (instantMs: number) => fromAbsolute(instantMs, timeZone).offset;
  let earlierMs = utcDay * MS_PER_DAY;
  let laterMs = earlierMs + MS_PER_DAY;
  const startOffsetMs = readOffsetMs(earlierMs);
  const endOffsetMs = readOffsetMs(laterMs);
  while (startOffsetMs !== endOffsetMs && laterMs - earlierMs > MS_PER_MINUTE) {
    const middleMs = Math.floor((earlierMs + laterMs) / 2 / MS_PER_MINUTE) * MS_PER_MINUTE;
    if (readOffsetMs(middleMs) === startOffsetMs) {
      earlierMs = middleMs;
    } else {
      laterMs = middleMs;
    }
  }
  return { startOffsetMs, endOffsetMs, transitionMs: laterMs };
}

export function getUtcOffsetMs(instantMs: number, timeZone: string): number {
  const utcDay = Math.floor(instantMs / MS_PER_DAY);
  let offsets = dayOffsetsByZone.get(timeZone)?.get(utcDay);
  if (offsets === undefined) {
    offsets = readDayOffsets(utcDay, timeZone);
    const zoneDays = dayOffsetsByZone.get(timeZone) ?? new Map<number, DayOffsets>();
    dayOffsetsByZone.set(timeZone, zoneDays.set(utcDay, offsets));
  }
  return instantMs < offsets.transitionMs ? offsets.startOffsetMs : offsets.endOffsetMs;
}

/**
 * Returns the instant of a wall-clock time in `timeZone`. A time in a daylight-saving gap moves
 * forward by the gap; a repeated time gives its first instant.
 */
export function resolveWallClockMs(
  epochDay: number,
  minuteOfDay: number,
  timeZone: string,
): number {
  const wallClockMs = epochDay * MS_PER_DAY + minuteOfDay * MS_PER_MINUTE;
  const earlierOffsetMs = getUtcOffsetMs(wallClockMs - MS_PER_DAY, timeZone);
  const offsetMs = getUtcOffsetMs(wallClockMs - earlierOffsetMs, timeZone);
  if (offsetMs === earlierOffsetMs) {
    return wallClockMs - offsetMs;
  }
  const isInGap = getUtcOffsetMs(wallClockMs - offsetMs, timeZone) !== offsetMs;
  return wallClockMs - (isInGap ? earlierOffsetMs : offsetMs);
}

export function toInstantMs(dateTime: LocalDateTime, timeZone: string): number {
  return resolveWallClockMs(toEpochDay(dateTime), toMinuteOfDay(getTimePart(dateTime)), timeZone);
}

export function getLocalEpochDay(instantMs: number, timeZone: string): number {
  return Math.floor((instantMs + getUtcOffsetMs(instantMs, timeZone)) / MS_PER_DAY);
}

export function getLocalDate(instantMs: number, timeZone: string): LocalDate {
  return toLocalDate(getLocalEpochDay(instantMs, timeZone));
}

export function getLocalDateTime(instantMs: number, timeZone: string): LocalDateTime {
  return new Date(instantMs + getUtcOffsetMs(instantMs, timeZone)).toISOString().slice(0, 16);
}

export function isTimeZone(timeZone: string): boolean {
  try {
    getUtcOffsetMs(0, timeZone);
    return true;
  } catch {
    return false;
  }
}
