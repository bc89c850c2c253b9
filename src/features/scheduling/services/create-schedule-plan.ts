import type { RequestContext } from '../domain/create-request';
import type { DeliveryLimits } from '../domain/delivery-limits';
import { createOccurrence } from '../domain/occurrence';
import { planNotifications, type NotificationPlan } from '../domain/plan-notifications';
import {
  listDismissedRequests,
  listEarlyDeliveries,
  listLateRequests,
} from '../domain/review-requests';
import type { NotificationSchedule } from '../domain/schedule';
import type { OccurrenceTracker } from './occurrence-tracker';
import type { SchedulePlan, SchedulerState } from './reconcile-schedule';

const EMPTY_PLAN: NotificationPlan = { requests: [], nextFireMs: null, firstUnscheduledMs: null };

interface SchedulePlanInput extends RequestContext, SchedulerState {
  schedules: NotificationSchedule[];
  tracker: OccurrenceTracker;
  limits: DeliveryLimits;
  pauseEndMs: number;
}

/** Combines the planner's requests with those that are late, and selects what to dismiss. */
export function createSchedulePlan(input: SchedulePlanInput): SchedulePlan {
  const { schedules, tracker, limits, pending, displayed } = input;
  const schedulesById = new Map(schedules.map((schedule) => [schedule.id, schedule]));
  const context = { ...input, ...tracker, getSchedule: (id: string) => schedulesById.get(id) };

  for (const { occurrenceKey: key, dueAtMs } of listEarlyDeliveries(displayed, context)) {
    tracker.openOccurrence(createOccurrence({ key, dueAtMs }, 'fired'));
  }
  if (input.nowMs < input.pauseEndMs) {
    // The requests after a timed pause are pending throughout it, so resuming needs no code to run.
    const plan =
      input.pauseEndMs === Infinity
        ? EMPTY_PLAN
        : planNotifications({ ...context, lateRequestCount: 0 });
    // A displayed notification could still loop its tone, or be snoozed natively into the pause.
    return { ...plan, dismissed: displayed };
  }

  const dismissed = listDismissedRequests(displayed, limits.maxDisplayedCount, context);
  const lateRequests = listLateRequests(pending, displayed, context);
  const plan = planNotifications({ ...context, lateRequestCount: lateRequests.length });
  // Westward travel can make a late request upcoming again, in which case the planned one wins.
  const requestsById = new Map(
    [...lateRequests, ...plan.requests].map((request) => [request.id, request]),
  );
  return { ...plan, requests: [...requestsById.values()], dismissed };
}
