import { PRAYERS } from '../../src/features/prayer';
import { EMPTY_TASK_DRAFT, type AlertRule, type TaskDraft } from '../../src/features/reminders';
import { ALL_WEEKDAYS, addDays, toLocalTime, type LocalDate } from '../../src/lib/calendar';

function createRule(index: number, today: LocalDate): AlertRule {
  const start = {
    mode: 'time',
    startAt: `${addDays(today, -(index % 400))}T${toLocalTime((index * 37) % 1440)}`,
  } as const;
  const rules: AlertRule[] = [
    { ...start, repeat: 'daily' },
    { ...start, repeat: 'weekly' },
    { ...start, repeat: 'monthly' },
    { ...start, repeat: 'yearly' },
    { ...start, repeat: 'everyN', n: 2 + (index % 30) },
    { ...start, repeat: 'nthWeekday', ordinal: 1 + (index % 4), weekday: index % 7 },
  ];
  const prayer = PRAYERS[index % PRAYERS.length] ?? 'fajr';
  return (
    rules[index % 7] ?? {
      mode: 'prayer',
      prayer,
      relation: 'after',
      offsetMin: index % 60,
      days: ALL_WEEKDAYS,
    }
  );
}

/** Returns tasks with one alert each, spread evenly over the repeat types and prayer mode. */
export function generateTaskDrafts(taskCount: number, today: LocalDate): TaskDraft[] {
  return Array.from({ length: taskCount }, (_, index) => ({
    ...EMPTY_TASK_DRAFT,
    title: `Task ${index + 1}`,
    alerts: [{ id: null, rule: createRule(index, today) }],
  }));
}
