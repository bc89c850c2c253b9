import {
  ALL_WEEKDAYS,
  MS_PER_HOUR,
  getDatePart,
  getLocalDateTime,
  getTimePart,
  getWeekday,
  toHijriDate,
  toInstantMs,
  type LocalDate,
  type LocalTime,
} from '../../../lib/calendar/index.ts';
import { parseIntegerInRange } from '../../../lib/numbers/index.ts';
import { MAX_INTERVAL_DAYS, type Repetition } from '../../../lib/recurrence/index.ts';
import { OFFSET_MINUTES_RANGE, type PrayerRule } from '../../prayer/index.ts';
import { getRuleRevision } from './alert-fire-times.ts';
import type { AlertRule } from './alert.ts';
import type { AlertDraft } from './task.ts';

export const INTERVAL_DAYS_RANGE = { min: 1, max: MAX_INTERVAL_DAYS };

/** Holds the fields of both modes, so that switching mode or repeat loses nothing. */
export interface AlertForm {
  mode: AlertRule['mode'];
  date: LocalDate;
  time: LocalTime;
  repeat: Repetition['repeat'];
  intervalText: string;
  ordinal: number;
  weekday: number;
  prayer: PrayerRule['prayer'];
  relation: PrayerRule['relation'];
  offsetText: string;
  days: readonly number[];
}

export type AlertFormError = 'pastTime' | 'interval' | 'offset' | 'noDays' | 'noLocation';
export type AlertFormResult =
  { rule: AlertRule; error: null } | { rule: null; error: AlertFormError };

interface TimeContext {
  nowMs: number;
  timeZone: string;
}

/** Without `rule`, the form starts as a one-time alert at the next whole hour. */
export function createAlertForm(
  rule: AlertRule | null,
  { nowMs, timeZone }: TimeContext,
): AlertForm {
  const nextHour = `${getLocalDateTime(nowMs + MS_PER_HOUR, timeZone).slice(0, 13)}:00`;
  const startAt = rule?.mode === 'time' ? rule.startAt : nextHour;
  const form: AlertForm = {
    mode: rule?.mode ?? 'time',
    date: getDatePart(startAt),
    time: getTimePart(startAt),
    repeat: rule?.mode === 'time' ? rule.repeat : 'once',
    intervalText: '2',
    ordinal: 1,
    weekday: getWeekday(startAt),
    prayer: 'maghrib',
    relation: 'before',
    offsetText: '15',
    days: ALL_WEEKDAYS,
  };
  if (rule?.mode === 'prayer') {
    const { prayer, relation, days } = rule;
    return { ...form, prayer, relation, days, offsetText: String(rule.offsetMin) };
  }
  if (rule?.repeat === 'everyN') {
    return { ...form, intervalText: String(rule.n) };
  }
  if (rule?.repeat === 'nthWeekday') {
    return { ...form, ordinal: rule.ordinal, weekday: rule.weekday };
  }
  return form;
}

function parseRepetition(form: AlertForm, originalRule: AlertRule | null): Repetition | null {
  switch (form.repeat) {
    case 'everyN': {
      const n = parseIntegerInRange(form.intervalText, INTERVAL_DAYS_RANGE);
      return n === null ? null : { repeat: 'everyN', n };
    }
    case 'nthWeekday':
      return { repeat: 'nthWeekday', ordinal: form.ordinal, weekday: form.weekday };
    case 'hijriMonthly':
      return { repeat: 'hijriMonthly', hijriDays: [toHijriDate(form.date).day] };
    case 'hijriYearly': {
      // The rule's day 30 cannot be derived from a start date in a 29-day month.
      const keepsOriginalDay =
        originalRule?.mode === 'time' &&
        originalRule.repeat === 'hijriYearly' &&
        getDatePart(originalRule.startAt) === form.date;
      const { month, day } = keepsOriginalDay
        ? { month: originalRule.hijriMonth, day: originalRule.hijriDay }
        : toHijriDate(form.date);
      return { repeat: 'hijriYearly', hijriMonth: month, hijriDay: day };
    }
    default:
      return { repeat: form.repeat };
  }
}

function parsePrayerForm(form: AlertForm, hasPrayerLocation: boolean): AlertFormResult {
  const offsetMin = parseIntegerInRange(form.offsetText, OFFSET_MINUTES_RANGE);
  if (offsetMin === null) {
    return { rule: null, error: 'offset' };
  }
  if (form.days.length === 0) {
    return { rule: null, error: 'noDays' };
  }
  if (!hasPrayerLocation) {
    return { rule: null, error: 'noLocation' };
  }
  const { prayer, relation, days } = form;
  return { rule: { mode: 'prayer', prayer, relation, offsetMin, days }, error: null };
}

function isOneTimeRuleInPast(rule: AlertRule, { nowMs, timeZone }: TimeContext): boolean {
  return (
    rule.mode === 'time' && rule.repeat === 'once' && toInstantMs(rule.startAt, timeZone) <= nowMs
  );
}

export function parseAlertForm(
  form: AlertForm,
  context: TimeContext & { hasPrayerLocation: boolean; originalRule: AlertRule | null },
): AlertFormResult {
  if (form.mode === 'prayer') {
    return parsePrayerForm(form, context.hasPrayerLocation);
  }
  const repetition = parseRepetition(form, context.originalRule);
  if (repetition === null) {
    return { rule: null, error: 'interval' };
  }
  const rule: AlertRule = { mode: 'time', startAt: `${form.date}T${form.time}`, ...repetition };
  return isOneTimeRuleInPast(rule, context)
    ? { rule: null, error: 'pastTime' }
    : { rule, error: null };
}

/** Checks a task's alerts at the time of saving. A saved, unchanged alert may be in the past. */
export function findAlertDraftError(
  alerts: readonly AlertDraft[],
  context: TimeContext & { hasPrayerLocation: boolean; savedAlerts: readonly AlertDraft[] },
): 'noLocation' | 'pastTime' | null {
  if (!context.hasPrayerLocation && alerts.some(({ rule }) => rule.mode === 'prayer')) {
    return 'noLocation';
  }
  const savedRevisions = context.savedAlerts.map(({ rule }) => getRuleRevision(rule));
  const hasNewPastAlert = alerts.some(
    ({ rule }) =>
      isOneTimeRuleInPast(rule, context) && !savedRevisions.includes(getRuleRevision(rule)),
  );
  return hasNewPastAlert ? 'pastTime' : null;
}
