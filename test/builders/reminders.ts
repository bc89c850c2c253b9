import { findCity } from '../../src/features/prayer/domain/cities';
import { EMPTY_TASK_DRAFT, type AlertRule, type TaskDraft } from '../../src/features/reminders';
import { ALL_WEEKDAYS } from '../../src/lib/calendar';
import type { TestApp } from './create-test-app';

export function buildTimeRule(repeat, startAt: string, fields = {}): AlertRule {
  return { mode: 'time', repeat, startAt, ...fields };
}

export function buildPrayerRule(prayer, fields = {}): AlertRule {
  return {
    mode: 'prayer',
    prayer,
    relation: 'before',
    offsetMin: 0,
    days: ALL_WEEKDAYS,
    ...fields,
  };
}

/** Saves a task with one alert per rule, and returns its id. */
export function addTask(
  { services }: TestApp,
  { rules = [], ...fields }: Partial<TaskDraft> & { rules?: AlertRule[] },
) {
  const alerts = rules.map((rule) => ({ id: null, rule }));
  return services.reminders.saveTask(null, {
    ...EMPTY_TASK_DRAFT,
    title: 'Task',
    ...fields,
    alerts,
  });
}

export function replaceFirstRule(
  { services: { reminders } }: TestApp,
  taskId: string,
  rule: AlertRule,
) {
  const draft = reminders.getTaskDraft(taskId);
  reminders.saveTask(taskId, {
    ...draft,
    alerts: draft.alerts.with(0, { ...draft.alerts[0], rule }),
  });
}

export function selectCity({ services }: TestApp, cityId: string) {
  services.prayer.selectCity(findCity(cityId));
}
