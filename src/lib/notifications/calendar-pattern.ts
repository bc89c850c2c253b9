import { parseDateFields, type LocalTime } from '../calendar/index.ts';
import { findNextFireTime, type FireTime, type RecurrenceRule } from '../recurrence/index.ts';

/** The date components of an iOS repeating trigger, which fires whenever all of them match. */
export interface CalendarPattern {
  time: LocalTime;
  /** 0 is Sunday. */
  weekday?: number;
  /** 1 to 4; requires `weekday`. */
  weekdayOrdinal?: number;
  day?: number;
  /** 1 to 12; requires `day`. */
  month?: number;
}

function toRule({ time, weekday, weekdayOrdinal, day, month }: CalendarPattern): RecurrenceRule {
  const [monthText, dayText] = [month, day].map((field) => String(field ?? 1).padStart(2, '0'));
  // 2000 is a leap year, so every month and day exists in it.
  const startAt = `2000-${monthText}-${dayText}T${time}`;
  if (day !== undefined) {
    return { startAt, repeat: month === undefined ? 'monthly' : 'yearly' };
  }
  if (weekday === undefined) {
    return { startAt, repeat: 'daily' };
  }
  return weekdayOrdinal === undefined
    ? { startAt, repeat: 'weekly', days: [weekday] }
    : { startAt, repeat: 'nthWeekday', ordinal: weekdayOrdinal, weekday };
}

/** Unlike a recurrence rule, a pattern skips a month that lacks its `day`. */
export function findNextPatternTime(
  pattern: CalendarPattern,
  afterMs: number,
  timeZone: string,
): FireTime {
  const fireTime = findNextFireTime(toRule(pattern), afterMs, timeZone);
  if (fireTime === null) {
    throw new RangeError(`pattern must match a date, received ${JSON.stringify(pattern)}`);
  }
  const isClamped =
    pattern.day !== undefined && parseDateFields(fireTime.localDue).day !== pattern.day;
  return isClamped ? findNextPatternTime(pattern, fireTime.instantMs, timeZone) : fireTime;
}
