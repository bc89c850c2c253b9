import type { Localizer } from '../../../i18n';
import { getDatePart, getTimePart, getWeekday, parseDateFields } from '../../../lib/calendar';
import { LAST_ORDINAL } from '../../../lib/recurrence';
import type { AlertRule, PrayerAlertRule, TimeAlertRule } from '../domain/alert';

const ORDINAL_KEYS = ['first', 'second', 'third', 'fourth'] as const;

export function getOrdinalKey(ordinal: number) {
  return ordinal === LAST_ORDINAL ? 'last' : (ORDINAL_KEYS[ordinal - 1] ?? 'first');
}

function getEnglishOrdinalSuffix(day: number): string {
  return day > 10 && day < 14 ? 'th' : (['th', 'st', 'nd', 'rd'][day % 10] ?? 'th');
}

function describeTimeRule(rule: TimeAlertRule, { i18n, getFormatter }: Localizer): string {
  const t = i18n.getFixedT(null, 'reminders');
  const formatter = getFormatter();
  const getWeekdayValues = (weekday: number) => ({
    weekday: formatter.getWeekdayName(weekday),
    bareWeekday: formatter.getBareWeekdayName(weekday),
  });
  switch (rule.repeat) {
    case 'once':
    case 'daily':
      return t(`repeat.${rule.repeat}`);
    case 'weekly': {
      const weekdays = rule.days ?? [getWeekday(rule.startAt)];
      const days = formatter.formatWeekdays(weekdays);
      if ((rule.interval ?? 1) > 1) {
        return t('summary.everyNWeeks', { count: rule.interval ?? 1, days });
      }
      return weekdays.length === 1 ? t('summary.weekly', getWeekdayValues(weekdays[0] ?? 0)) : days;
    }
    case 'monthly': {
      const count = rule.interval ?? 1;
      const { day } = parseDateFields(rule.startAt);
      return rule.isLastDay
        ? t('summary.monthlyLastDay', { count })
        : t('summary.monthly', { count, day, suffix: getEnglishOrdinalSuffix(day) });
    }
    case 'hijriMonthly':
      return t('summary.hijriMonthly', { days: rule.hijriDays.join(i18n.t('listSeparator')) });
    case 'yearly':
      return t('summary.yearly', { date: formatter.formatDate(getDatePart(rule.startAt)) });
    case 'everyN':
      return t('summary.everyN', { count: rule.n });
    case 'nthWeekday':
      return t(`summary.nthWeekday.${getOrdinalKey(rule.ordinal)}`, getWeekdayValues(rule.weekday));
    case 'hijriYearly':
      return t('summary.yearly', {
        date: `${rule.hijriDay} ${formatter.getHijriMonthName(rule.hijriMonth)}`,
      });
  }
}

function describePrayerRule(rule: PrayerAlertRule, { i18n, getFormatter }: Localizer): string {
  const t = i18n.getFixedT(null, ['reminders', 'prayer']);
  const formatter = getFormatter();
  const prayer = t(`prayer:names.${rule.prayer}`);
  const timing =
    rule.offsetMin === 0
      ? t('summary.atPrayer', { prayer })
      : t(`summary.${rule.relation}Prayer`, {
          prayer,
          duration: formatter.formatDuration(rule.offsetMin),
        });
  return formatter.joinDetails(
    // The Arabic preposition takes a tatweel only before a digit.
    timing.replace(/ـ(?!\d)/, ''),
    rule.days.length < 7 ? formatter.formatWeekdays(rule.days) : null,
    rule.isRamadanOnly ? t('summary.inRamadan') : null,
  );
}

/** Describes when `rule` repeats, without a time of day: "Monthly on the 10th". */
export function describeRepetition(rule: AlertRule, localizer: Localizer): string {
  return rule.mode === 'time'
    ? describeTimeRule(rule, localizer)
    : describePrayerRule(rule, localizer);
}

/** Describes `rule` in full: "Daily at 8:00 PM". */
export function describeAlert(rule: AlertRule, localizer: Localizer): string {
  const repetition = describeRepetition(rule, localizer);
  if (rule.mode === 'prayer') {
    return repetition;
  }
  const t = localizer.i18n.getFixedT(null, 'reminders');
  const formatter = localizer.getFormatter();
  return formatter.joinDetails(
    t('summary.atTime', { repetition, time: formatter.formatTime(getTimePart(rule.startAt)) }),
    rule.endDate &&
      t('summary.until', { date: formatter.formatDate(rule.endDate, { hasYear: true }) }),
  );
}
