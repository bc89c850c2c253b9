import { fromAbsolute, parseDateTime } from '@internationalized/date';

import {
  MS_PER_DAY,
  MS_PER_MINUTE,
  getTimePart,
  toEpochDay,
  toLocalDate,
  toLocalTime,
  toMinuteOfDay,
  type LocalDate,
  type LocalDateTime,
} from './local-date.ts';

// Intl is slow on Hermes, so it is consulted once per zone and UTC day, and near a transition.
const dayOffsetsByZone = new Map<string, Map<number, number>>();

function getOffsetAtUtcMidnightMs(epochDay: number, timeZone: string): number {
  let dayOffsets = dayOffsetsByZone.get(timeZone);
  if (dayOffsets === undefined) {
    dayOffsets = new Map();
    dayOffsetsByZone.set(timeZone, dayOffsets);
  }
  let offsetMs = dayOffsets.get(epochDay);
  if (offsetMs === undefined) {
    offsetMs = fromAbsolute(epochDay * MS_PER_DAY, timeZone).offset;
    dayOffsets.set(epochDay, offsetMs);
  }
  return offsetMs;
}

export function getUtcOffsetMs(instantMs: number, timeZone: string): number {
  const utcDay = Math.floor(instantMs / MS_PER_DAY);
  const offsetMs = getOffsetAtUtcMidnightMs(utcDay, timeZone);
  if (offsetMs === getOffsetAtUtcMidnightMs(utcDay + 1, timeZone)) {
    return offsetMs;
  }
  return fromAbsolute(instantMs, timeZone).offset;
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
  // UTC offsets lie within ±14 hours, so these two midnights enclose the whole local day.
  const offsetMs = getOffsetAtUtcMidnightMs(epochDay - 1, timeZone);
  if (offsetMs === getOffsetAtUtcMidnightMs(epochDay + 2, timeZone)) {
    return epochDay * MS_PER_DAY + minuteOfDay * MS_PER_MINUTE - offsetMs;
  }
  const dateTime = parseDateTime(`${toLocalDate(epochDay)}T${toLocalTime(minuteOfDay)}`);
  return dateTime.toDate(timeZone, 'compatible').getTime();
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
