import { toHijriDate } from '../../../lib/calendar/index.ts';
import { parseIntegerInRange } from '../../../lib/numbers/index.ts';
import { MAX_INTERVAL_DAYS, type Repetition } from '../../../lib/recurrence/index.ts';
import { OFFSET_MINUTES_RANGE } from '../../prayer/index.ts';
import { createFireTimeFinder, getRuleRevision, type FireTimeContext } from './alert-fire-times.ts';
import type { AlertForm } from './alert-form.ts';
import { MONTH_INTERVAL_RANGE, WEEK_INTERVAL_RANGE, type AlertRule } from './alert.ts';
import type { AlertDraft } from './task.ts';

export const DAY_INTERVAL_RANGE = { min: 1, max: MAX_INTERVAL_DAYS };

export type AlertFormError =
  'pastTime' | 'endsTooEarly' | 'interval' | 'offset' | 'noDays' | 'noLocation';
type AlertFormResult = { rule: AlertRule; error: null } | { rule: null; error: AlertFormError };
type AlertContext = FireTimeContext & { nowMs: number };

// Fields at their default are omitted, so that saving an untouched alert keeps its revision.

function parseWeekly({
  weekIntervalText,
  weeklyDays: days,
}: AlertForm): Repetition | AlertFormError {
  const interval = parseIntegerInRange(weekIntervalText, WEEK_INTERVAL_RANGE);
  if (interval === null) {
    return 'interval';
  }
  return days?.length === 0
    ? 'noDays'
    : { repeat: 'weekly', ...(days && { days }), ...(interval > 1 && { interval }) };
}

function parseMonthly({ monthIntervalText, isLastDay }: AlertForm): Repetition | AlertFormError {
  const interval = parseIntegerInRange(monthIntervalText, MONTH_INTERVAL_RANGE);
  return interval === null
    ? 'interval'
    : { repeat: 'monthly', ...(isLastDay && { isLastDay }), ...(interval > 1 && { interval }) };
}

function parseRepetition(form: AlertForm, context: AlertContext): Repetition | AlertFormError {
  const { repeat } = form;
  switch (repeat) {
    case 'weekly':
      return parseWeekly(form);
    case 'monthly':
      return parseMonthly(form);
    case 'everyN': {
      const n = parseIntegerInRange(form.dayIntervalText, DAY_INTERVAL_RANGE);
      return n === null ? 'interval' : { repeat, n };
    }
    case 'nthWeekday':
      return { repeat, ordinal: form.ordinal, weekday: form.weekday };
    case 'hijriMonthly':
      return form.hijriDays.length === 0 ? 'noDays' : { repeat, hijriDays: form.hijriDays };
    case 'hijriYearly': {
      const { month, day } =
        form.hijriYearlyDay ?? toHijriDate(form.date, context.hijriAdjustmentDays);
      return { repeat, hijriMonth: month, hijriDay: day };
    }
    default:
      return { repeat };
  }
}

function parseTimeRule(form: AlertForm, context: AlertContext): AlertRule | AlertFormError {
  const repetition = parseRepetition(form, context);
  if (typeof repetition === 'string') {
    return repetition;
  }
  const endDate = form.repeat === 'once' ? null : form.endDate;
  return {
    mode: 'time',
    startAt: `${form.date}T${form.time}`,
    ...repetition,
    ...(endDate && { endDate }),
  };
}

function parsePrayerRule(form: AlertForm): AlertRule | AlertFormError {
  const { prayer, relation, days, isRamadanOnly } = form;
  const offsetMin = parseIntegerInRange(form.offsetText, OFFSET_MINUTES_RANGE);
  if (offsetMin === null) {
    return 'offset';
  }
  return days.length === 0
    ? 'noDays'
    : {
        mode: 'prayer',
        prayer,
        relation,
        offsetMin,
        days,
        ...(isRamadanOnly && { isRamadanOnly }),
      };
}

/** Returns why `rule` would never fire, or null when it would. */
function findSchedulingError(rule: AlertRule, context: AlertContext) {
  if (createFireTimeFinder(rule, context)(context.nowMs) !== null) {
    return null;
  }
  if (rule.mode === 'prayer') {
    return 'noLocation';
  }
  return rule.repeat === 'once' ? 'pastTime' : 'endsTooEarly';
}

export function parseAlertForm(form: AlertForm, context: AlertContext): AlertFormResult {
  const rule = form.mode === 'prayer' ? parsePrayerRule(form) : parseTimeRule(form, context);
  if (typeof rule === 'string') {
    return { rule: null, error: rule };
  }
  const error = findSchedulingError(rule, context);
  return error === null ? { rule, error } : { rule: null, error };
}

/** Checks a task's alerts at the time of saving. A saved, unchanged alert may be in the past. */
export function findAlertDraftError(
  alerts: readonly AlertDraft[],
  previousAlerts: readonly AlertDraft[],
  context: AlertContext,
): 'noLocation' | 'pastTime' | null {
  const savedRevisions = previousAlerts
    .filter(({ id }) => id !== null)
    .map(({ rule }) => getRuleRevision(rule));
  const errors = alerts
    .filter(({ rule }) => !savedRevisions.includes(getRuleRevision(rule)))
    .flatMap(({ rule }) => findSchedulingError(rule, context) ?? []);
  if (errors.includes('noLocation')) {
    return 'noLocation';
  }
  return errors.length > 0 ? 'pastTime' : null;
}
