import type { WidgetRow } from '../../../ports/widget-updater';
import { getTaskRoute, type RemindersService } from '../../reminders';
import {
  createOccurrenceKey,
  getSnoozeUntilMs,
  type NotificationSchedule,
  type PlanningContext,
  type SchedulingService,
} from '../../scheduling';
import { mergeByFireTime } from '../domain/plan-timeline';

export type UpcomingReminder = Omit<WidgetRow, 'timeText'> & { fireAtMs: number };

type TaskFields = Omit<UpcomingReminder, 'key' | 'fireAtMs'>;

export interface ReminderServices {
  reminders: RemindersService;
  scheduling: SchedulingService;
}

/** Yields every future occurrence and pending snooze of the enabled tasks, earliest first. */
export function iterateUpcomingReminders(
  { reminders, scheduling }: ReminderServices,
  context: PlanningContext,
): Iterator<UpcomingReminder, void> {
  function findTaskFields(alertId: string): TaskFields | null {
    const alert = reminders.alerts.getRecord(alertId);
    const task = alert && reminders.tasks.getRecord(alert.taskId);
    if (task === undefined) {
      return null;
    }
    const tint = reminders.categories.getRecord(task.categoryId)?.color ?? 'neutral';
    return { title: task.title, tint, route: getTaskRoute(task.id) };
  }

  function* iterateOccurrences(schedule: NotificationSchedule, taskFields: TaskFields) {
    let fireTime = scheduling.findUpcomingFireTime(schedule, context.nowMs);
    while (fireTime !== null) {
      const key = createOccurrenceKey(schedule.id, fireTime.localDue);
      yield { ...taskFields, key, fireAtMs: fireTime.instantMs };
      fireTime = scheduling.findUpcomingFireTime(schedule, fireTime.instantMs);
    }
  }

  const sequences: Iterator<UpcomingReminder, void>[] = [];
  for (const schedule of reminders.notificationSource.listSchedules(context)) {
    const taskFields = findTaskFields(schedule.id);
    if (taskFields === null) {
      continue;
    }
    sequences.push(iterateOccurrences(schedule, taskFields));
    for (const occurrence of scheduling.listOpenOccurrences(schedule)) {
      const fireAtMs = getSnoozeUntilMs(occurrence);
      if (fireAtMs !== null) {
        sequences.push([{ ...taskFields, key: `${occurrence.id}:snooze`, fireAtMs }].values());
      }
    }
  }
  return mergeByFireTime(sequences);
}
