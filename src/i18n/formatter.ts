import type { TFunction } from 'i18next';

import {
  countDaysBetween,
  getDatePart,
  getLocalDateTime,
  getTimePart,
  getWeekday,
  parseDateFields,
  toHijriDate,
  toMinuteOfDay,
  type LocalDate,
  type LocalTime,
} from '../lib/calendar';
import { formatDecimal } from '../lib/numbers';
import { isolateArabic, isolateLeftToRight } from '../lib/text';
import { CALENDAR_NAMES } from './calendar-names';
import type { Language } from './catalog';

interface FormatterOptions {
  language: Language;
  hijriAdjustmentDays: number;
  t: TFunction<'common'>;
  getTimeZone(): string;
  uses24HourClock(): boolean;
}

interface DateFormat {
  hasWeekday?: boolean;
  hasYear?: boolean;
  hasLongMonth?: boolean;
}

const SIZE_UNITS = ['bytes', 'kilobytes', 'megabytes', 'gigabytes', 'terabytes'] as const;

export type Formatter = ReturnType<typeof createFormatter>;

export function createFormatter(options: FormatterOptions) {
  const { language, hijriAdjustmentDays, t, getTimeZone, uses24HourClock } = options;
  const names = CALENDAR_NAMES[language];

  const getMonthName = (month: number) => names.month[month - 1] ?? '';
  const getHijriMonthName = (month: number) => names.hijriMonth[month - 1] ?? '';
  const getWeekdayName = (weekday: number) => names.weekday[weekday] ?? '';
  const getShortWeekdayName = (weekday: number) => names.shortWeekday[weekday] ?? '';
  const getBareWeekdayName = (weekday: number) => names.bareWeekday[weekday] ?? '';

  /** `dayPeriod` is null on a 24-hour clock. */
  function getTimeParts(time: LocalTime): { digits: string; dayPeriod: string | null } {
    if (uses24HourClock()) {
      return { digits: time, dayPeriod: null };
    }
    const hour = Math.floor(toMinuteOfDay(time) / 60);
    return {
      digits: `${hour % 12 || 12}${time.slice(2)}`,
      dayPeriod: t(hour < 12 ? 'date.am' : 'date.pm'),
    };
  }

  function formatTime(time: LocalTime): string {
    const { digits, dayPeriod } = getTimeParts(time);
    return dayPeriod === null ? digits : `${digits} ${dayPeriod}`;
  }

  function formatDate(date: LocalDate, format: DateFormat = {}): string {
    const { year, month, day } = parseDateFields(date);
    const weekdayText = format.hasWeekday ? `${getShortWeekdayName(getWeekday(date))} ` : '';
    const monthName = format.hasLongMonth ? getMonthName(month) : names.shortMonth[month - 1];
    return `${weekdayText}${day} ${monthName}${format.hasYear ? ` ${year}` : ''}`;
  }

  /** Names yesterday, today and tomorrow, and adds the year when it is not that of `today`. */
  function formatRelativeDate(date: LocalDate, today: LocalDate, format: DateFormat = {}): string {
    switch (countDaysBetween(today, date)) {
      case -1:
        return t('date.yesterday');
      case 0:
        return t('date.today');
      case 1:
        return t('date.tomorrow');
      default:
        return formatDate(date, { hasYear: date.slice(0, 4) !== today.slice(0, 4), ...format });
    }
  }

  function formatHijriDate(date: LocalDate, format: { hasYear?: boolean } = {}): string {
    const { year, month, day } = toHijriDate(date, hijriAdjustmentDays);
    return `${day} ${getHijriMonthName(month)}${format.hasYear ? ` ${year}` : ''}`;
  }

  /** Formats the time of day in `timeZone`, which defaults to the device's. */
  function formatInstantTime(instantMs: number, timeZone = getTimeZone()): string {
    return formatTime(getTimePart(getLocalDateTime(instantMs, timeZone)));
  }

  function formatRelativeInstant(instantMs: number, today: LocalDate, format?: DateFormat): string {
    const dateTime = getLocalDateTime(instantMs, getTimeZone());
    return t('date.dateAndTime', {
      date: formatRelativeDate(getDatePart(dateTime), today, format),
      time: formatTime(getTimePart(dateTime)),
    });
  }

  /** The Arabic result is in the genitive case, for use after a preposition. */
  function formatDuration(totalMinutes: number): string {
    const hourCount = Math.floor(totalMinutes / 60);
    const minuteCount = totalMinutes % 60;
    const hours = t('duration.hoursAfterPreposition', { count: hourCount });
    const minutes = t('duration.minutesAfterPreposition', { count: minuteCount });
    if (hourCount === 0) {
      return minutes;
    }
    return minuteCount === 0 ? hours : t('duration.hoursAndMinutes', { hours, minutes });
  }

  function formatWeekdays(weekdays: readonly number[]): string {
    const sortedWeekdays = [...weekdays].sort();
    const first = sortedWeekdays[0] ?? 0;
    const last = sortedWeekdays.at(-1) ?? 0;
    if (sortedWeekdays.length === 7) {
      return t('date.everyDay');
    }
    if (sortedWeekdays.length > 2 && last - first + 1 === sortedWeekdays.length) {
      return t('date.weekdayRange', {
        first: getShortWeekdayName(first),
        last: getShortWeekdayName(last),
      });
    }
    return sortedWeekdays.map(getShortWeekdayName).join(t('listSeparator'));
  }

  /** Uses decimal units, as the system settings of both platforms do. */
  function formatByteSize(sizeBytes: number): string {
    let amount = sizeBytes;
    let unitIndex = 0;
    while (amount >= 999.5 && unitIndex < SIZE_UNITS.length - 1) {
      amount /= 1000;
      unitIndex += 1;
    }
    return t(`size.${SIZE_UNITS[unitIndex] ?? 'bytes'}`, {
      amount: formatDecimal(amount, { maxFractionDigits: amount < 100 ? 1 : 0 }),
    });
  }

  /** Joins the non-empty `details` with the language's separator. */
  function joinDetails(...details: (string | null | undefined)[]): string {
    return details
      .map((detail) => (detail && language === 'en' ? isolateArabic(detail) : detail))
      .filter(Boolean)
      .join(t('detailSeparator'));
  }

  return {
    language,
    hijriAdjustmentDays,
    getMonthName,
    getHijriMonthName,
    getWeekdayName,
    getBareWeekdayName,
    getTimeParts,
    formatTime,
    formatDate,
    formatRelativeDate,
    formatHijriDate,
    formatInstantTime,
    formatRelativeInstant,
    formatDuration,
    formatWeekdays,
    formatByteSize,
    formatPercent: (fraction: number) => isolateLeftToRight(`${Math.round(fraction * 100)}%`),
    joinDetails,
  };
}
