/** A calendar date without a zone, as `YYYY-MM-DD`. Sorts as text. */
export type LocalDate = string;
/** A wall-clock time, as `HH:mm`. */
export type LocalTime = string;
/** A wall-clock date and time without an offset, as `YYYY-MM-DDTHH:mm`. */
export type LocalDateTime = string;

export interface DateFields {
  year: number;
  /** 1 to 12. */
  month: number;
  day: number;
}

export const MS_PER_MINUTE = 60_000;
export const MS_PER_HOUR = 3_600_000;
export const MS_PER_DAY = 86_400_000;
export const MINUTES_PER_DAY = 1440;
/** Weekday numbers; 0 is Sunday. */
export const ALL_WEEKDAYS: readonly number[] = [0, 1, 2, 3, 4, 5, 6];

const EPOCH_WEEKDAY = 4;
const MIN_MONTH_DAYS = 28;

function padNumber(value: number): string {
  return value < 10 ? `0${value}` : String(value);
}

/** Returns the day count since 1970-01-01. A `month` or `day` out of range carries over. */
export function getEpochDay(year: number, month: number, day: number): number {
  return Date.UTC(year, month - 1, day) / MS_PER_DAY;
}

export function getDateFields(epochDay: number): DateFields {
  const date = new Date(epochDay * MS_PER_DAY);
  return { year: date.getUTCFullYear(), month: date.getUTCMonth() + 1, day: date.getUTCDate() };
}

/** Accepts a `LocalDate`, or a `LocalDateTime`, whose time it ignores. */
export function parseDateFields(date: LocalDate): DateFields {
  return {
    year: Number(date.slice(0, 4)),
    month: Number(date.slice(5, 7)),
    day: Number(date.slice(8, 10)),
  };
}

export function toEpochDay(date: LocalDate): number {
  const { year, month, day } = parseDateFields(date);
  return getEpochDay(year, month, day);
}

export function toLocalDate(epochDay: number): LocalDate {
  const { year, month, day } = getDateFields(epochDay);
  return `${year}-${padNumber(month)}-${padNumber(day)}`;
}

export function addDays(date: LocalDate, dayCount: number): LocalDate {
  return toLocalDate(toEpochDay(date) + dayCount);
}

/** Returns a negative count when `endDate` precedes `startDate`. */
export function countDaysBetween(startDate: LocalDate, endDate: LocalDate): number {
  return toEpochDay(endDate) - toEpochDay(startDate);
}

export function getWeekdayOfEpochDay(epochDay: number): number {
  return (((epochDay + EPOCH_WEEKDAY) % 7) + 7) % 7;
}

export function getWeekday(date: LocalDate): number {
  return getWeekdayOfEpochDay(toEpochDay(date));
}

export function getDaysInMonth(year: number, month: number): number {
  return getEpochDay(year, month + 1, 1) - getEpochDay(year, month, 1);
}

/** Like `getEpochDay`, but a `day` past the end of the month gives the month's last day. */
export function getClampedEpochDay(year: number, month: number, day: number): number {
  const epochDay = getEpochDay(year, month, day);
  return day <= MIN_MONTH_DAYS ? epochDay : Math.min(epochDay, getEpochDay(year, month + 1, 0));
}

export function addMonths(date: LocalDate, monthCount: number): LocalDate {
  const { year, month, day } = parseDateFields(date);
  return toLocalDate(getClampedEpochDay(year, month + monthCount, day));
}

export function toMinuteOfDay(time: LocalTime): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3, 5));
}

export function toLocalTime(minuteOfDay: number): LocalTime {
  return `${padNumber(Math.floor(minuteOfDay / 60))}:${padNumber(minuteOfDay % 60)}`;
}

export function getDatePart(dateTime: LocalDateTime): LocalDate {
  return dateTime.slice(0, 10);
}

export function getTimePart(dateTime: LocalDateTime): LocalTime {
  return dateTime.slice(11, 16);
}

export function isLocalDate(text: string): boolean {
  return /^\d{4}-\d{2}-\d{2}$/.test(text) && toLocalDate(toEpochDay(text)) === text;
}

export function isLocalTime(text: string): boolean {
  return /^([01]\d|2[0-3]):[0-5]\d$/.test(text);
}

export function isLocalDateTime(text: string): boolean {
  return text[10] === 'T' && isLocalDate(text.slice(0, 10)) && isLocalTime(text.slice(11));
}
