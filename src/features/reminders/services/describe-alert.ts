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
    case 'weekly':
      return rule.days === undefined
        ? t('summary.weekly', getWeekdayValues(getWeekday(rule.startAt)))
        : formatter.formatWeekdays(rule.days);
    case 'monthly': {
      const { day } = parseDateFields(rule.startAt);
      return t('summary.monthly', { day, suffix: getEnglishOrdinalSuffix(day) });
    }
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
  const time = localizer.getFormatter().formatTime(getTimePart(rule.startAt));
  return localizer.i18n.getFixedT(null, 'reminders')('summary.atTime', { repetition, time });
}
