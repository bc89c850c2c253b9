import type { Formatter } from '../../../i18n';
import { countDaysBetween, getLocalDate, type LocalDate } from '../../../lib/calendar';
import type { WidgetContent, WidgetRow } from '../../../ports/widget-updater';
import type { TimelineStep } from '../domain/plan-timeline';
import type { UpcomingReminder } from './upcoming-reminders';

const DAYS_PER_WEEK = 7;

/** Leaves the title room: a reminder a week or more away shows its date without the time. */
function formatFireTime(formatter: Formatter, fireAtMs: number, today: LocalDate, date: LocalDate) {
  const dayCount = countDaysBetween(today, date);
  if (dayCount === 0) {
    return formatter.formatInstantTime(fireAtMs);
  }
  return dayCount < DAYS_PER_WEEK
    ? formatter.formatRelativeInstant(fireAtMs, today, { hasYear: false })
    : formatter.formatRelativeDate(date, today);
}

/**
 * Returns a function that formats the steps of one timeline, in order. The steps of one day share
 * their date and most of their rows, so each is formatted once per day.
 */
export function createListFormatter(formatter: Formatter, timeZone: string) {
  let today = '';
  let dateText = '';
  const rowsByKey = new Map<string, WidgetRow>();

  function getRow({ fireAtMs, ...fields }: UpcomingReminder): WidgetRow {
    const row = rowsByKey.get(fields.key) ?? {
      ...fields,
      timeText: formatFireTime(formatter, fireAtMs, today, getLocalDate(fireAtMs, timeZone)),
    };
    rowsByKey.set(fields.key, row);
    return row;
  }

  return function formatList(step: TimelineStep<UpcomingReminder>): WidgetContent {
    const date = getLocalDate(step.startsAtMs, timeZone);
    if (date !== today) {
      today = date;
      dateText = formatter.joinDetails(
        formatter.formatDate(today, { hasWeekday: true, hasLongMonth: true }),
        formatter.formatHijriDate(today),
      );
      rowsByKey.clear();
    }
    return { kind: 'list', dateText, rows: step.reminders.map(getRow) };
  };
}
