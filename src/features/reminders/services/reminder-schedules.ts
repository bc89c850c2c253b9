import type { Localizer } from '../../../i18n';
import { memoizeByIdentity } from '../../../lib/cache/memoize-by-identity';
import { combineSubscribables } from '../../../lib/events';
import type { Database } from '../../../storage';
import type { PrayerService } from '../../prayer';
import {
  createOccurrenceKey,
  getSnoozeUntilMs,
  type NotificationSchedule,
  type NotificationSource,
  type PlanningContext,
  type SchedulingService,
} from '../../scheduling';
import { getAlertRule, type Alert } from '../domain/alert';
import { createFireTimeFinder, getRuleRevision } from '../domain/alert-fire-times';
import { getTaskRoute, type Task } from '../domain/task';
import type { DueOccurrence, TaskListItem } from '../domain/task-list';
import { describeRepetition } from './describe-alert';
import { alertsDefinition, tasksDefinition } from './reminders-storage';

interface ReminderScheduleDependencies {
  database: Database;
  localizer: Localizer;
  prayer: PrayerService;
  scheduling: SchedulingService;
}

/** Turns tasks and alerts into notification schedules, and into the rows of the list. */
export function createReminderSchedules(dependencies: ReminderScheduleDependencies) {
  const { database, localizer, prayer, scheduling } = dependencies;
  const tasks = database.getCollection(tasksDefinition);
  const alerts = database.getCollection(alertsDefinition);
  const getRevision = memoizeByIdentity((alert: Alert) => getRuleRevision(getAlertRule(alert)));
  // The formatter is replaced when the language changes, and each one gets a cache of its own.
  const getDescriptionCache = memoizeByIdentity(() =>
    memoizeByIdentity((alert: Alert) => describeRepetition(alert, localizer)),
  );

  function createSchedule(task: Task, alert: Alert, timeZone: string): NotificationSchedule {
    return {
      id: alert.id,
      get revision() {
        return getRevision(alert);
      },
      rule: alert.mode === 'time' ? alert : null,
      findNextFireTime: createFireTimeFinder(alert, {
        timeZone,
        hijriAdjustmentDays: localizer.getFormatter().hijriAdjustmentDays,
        prayerCalendar: prayer.getCalendar(),
      }),
      isImportant: task.important,
      followUpMin: task.followUpMin ?? undefined,
      getContent: () => ({
        title: task.title,
        body: task.notes.trim() || getDescriptionCache(localizer.getFormatter())(alert),
        tone: task.tone,
        vibrate: task.vibrate,
        important: task.important,
        route: getTaskRoute(task.id),
      }),
    };
  }

  function listDueOccurrences(schedule: NotificationSchedule, nowMs: number): DueOccurrence[] {
    const occurrences = scheduling.listOpenOccurrences(schedule).map((open): DueOccurrence => {
      const dueAtMs = Date.parse(open.dueAt);
      const snoozeUntilMs = getSnoozeUntilMs(open) ?? dueAtMs;
      return snoozeUntilMs > nowMs
        ? { key: open.id, dueAtMs, fireAtMs: snoozeUntilMs, state: 'snoozed' }
        : { key: open.id, dueAtMs, fireAtMs: dueAtMs, state: 'overdue' };
    });
    const next = scheduling.findUpcomingFireTime(schedule, nowMs);
    if (next !== null) {
      const key = createOccurrenceKey(schedule.id, next.localDue);
      occurrences.push({
        key,
        dueAtMs: next.instantMs,
        fireAtMs: next.instantMs,
        state: 'upcoming',
      });
    }
    return occurrences;
  }

  function addAlertToItem(item: TaskListItem, alert: Alert, context: PlanningContext): void {
    item.alertCount += 1;
    if (item.occurrence === null && alert.order < (item.alert?.order ?? Infinity)) {
      item.alert = alert;
    }
    if (!item.task.enabled) {
      return;
    }
    const schedule = createSchedule(item.task, alert, context.timeZone);
    for (const occurrence of listDueOccurrences(schedule, context.nowMs)) {
      if (occurrence.fireAtMs < (item.occurrence?.fireAtMs ?? Infinity)) {
        item.occurrence = occurrence;
        item.alert = alert;
      }
    }
  }

  const notificationSource: NotificationSource = {
    ...combineSubscribables(tasks, alerts, prayer.settings),
    listSchedules: ({ timeZone }) =>
      alerts.listRecords().flatMap((alert) => {
        const task = tasks.getRecord(alert.taskId);
        return task?.enabled ? [createSchedule(task, alert, timeZone)] : [];
      }),
  };

  return {
    notificationSource,

    /** Returns what is overdue, snoozed and next for each of the task's alerts, earliest first. */
    listTaskOccurrences(taskId: string, { nowMs, timeZone }: PlanningContext): DueOccurrence[] {
      const task = tasks.getRecord(taskId);
      if (!task?.enabled) {
        return [];
      }
      return alerts
        .listRecords()
        .filter((alert) => alert.taskId === taskId)
        .flatMap((alert) => listDueOccurrences(createSchedule(task, alert, timeZone), nowMs))
        .sort((first, second) => first.fireAtMs - second.fireAtMs);
    },

    /** Returns each task with its earliest occurrence that is overdue, snoozed or upcoming. */
    listTaskItems(context: PlanningContext): TaskListItem[] {
      const itemsByTaskId = new Map<string, TaskListItem>();
      for (const task of tasks.listRecords()) {
        itemsByTaskId.set(task.id, { task, alert: undefined, alertCount: 0, occurrence: null });
      }
      for (const alert of alerts.listRecords()) {
        const item = itemsByTaskId.get(alert.taskId);
        if (item !== undefined) {
          addAlertToItem(item, alert, context);
        }
      }
      return [...itemsByTaskId.values()];
    },
  };
}
