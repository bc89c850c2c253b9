import type { NotificationRequest } from '../../../lib/notifications/request';
import { getSnoozeUntilMs, parseOccurrenceKey } from '../domain/occurrence';
import { planNotifications } from '../domain/plan-notifications';
import type { NotificationSchedule } from '../domain/schedule';
import type { OccurrenceTracker } from './occurrence-tracker';
import type { SchedulePlan } from './reconcile-schedule';

interface SchedulePlanInput {
  schedules: NotificationSchedule[];
  tracker: OccurrenceTracker;
  nowMs: number;
  isPaused: boolean;
  actionLabels: NotificationRequest['actionLabels'];
}

export function createSchedulePlan(input: SchedulePlanInput): SchedulePlan {
  const { schedules, tracker, nowMs, isPaused, actionLabels } = input;
  const schedulesById = new Map(schedules.map((schedule) => [schedule.id, schedule]));

  function isObsolete({ occurrenceKey, dueAtMs, trigger }: NotificationRequest): boolean {
    const { scheduleId, localDue } = parseOccurrenceKey(occurrenceKey);
    const schedule = schedulesById.get(scheduleId);
    const occurrence = tracker.getOccurrence(occurrenceKey);
    return (
      schedule === undefined ||
      dueAtMs < (tracker.getActiveSinceMs(scheduleId) ?? Infinity) ||
      occurrence?.state === 'done' ||
      trigger.instantMs < (getSnoozeUntilMs(occurrence) ?? -Infinity) ||
      schedule.isSatisfied?.(localDue) === true
    );
  }

  const { getOccurrence, listOpenOccurrences } = tracker;
  const requests = isPaused
    ? []
    : planNotifications({ schedules, nowMs, actionLabels, getOccurrence, listOpenOccurrences });
  return { nowMs, isPaused, requests, isObsolete };
}
