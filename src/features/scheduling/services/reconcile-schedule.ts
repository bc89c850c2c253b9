import type { NotificationRequest } from '../../../lib/notifications/request';
import type { NotificationScheduler } from '../../../ports/notification-scheduler';
import type { NotificationPlan } from '../domain/plan-notifications';

export interface SchedulerState {
  pending: NotificationRequest[];
  displayed: NotificationRequest[];
}

export interface SchedulePlan extends NotificationPlan {
  dismissed: NotificationRequest[];
}

interface ReconcileOptions {
  createPlan(state: SchedulerState): SchedulePlan;
  /** Schedules unchanged requests again too, for when their alarms may be gone or inexact. */
  isReplacingAll: boolean;
}

/** A repeating request stays the same request while its first occurrence moves on. */
function serializeRequest(request: NotificationRequest): string {
  const { trigger } = request;
  return JSON.stringify(
    trigger.kind === 'repeating'
      ? { ...request, occurrenceKey: null, dueAtMs: null, trigger: trigger.pattern }
      : request,
  );
}

/**
 * Makes the scheduler's pending requests equal the plan, and dismisses what the plan lists.
 * One rejected request does not stop the others; the first rejection is rethrown at the end.
 */
export async function reconcileSchedule(
  scheduler: NotificationScheduler,
  { createPlan, isReplacingAll }: ReconcileOptions,
): Promise<SchedulePlan> {
  const pending = await scheduler.listPending();
  const displayed = await scheduler.listDisplayed();
  const plan = createPlan({ pending, displayed });

  const plannedIds = new Set(plan.requests.map(({ id }) => id));
  const pendingById = new Map(pending.map((request) => [request.id, request]));
  function isUnchanged(request: NotificationRequest): boolean {
    const pendingRequest = pendingById.get(request.id);
    return (
      pendingRequest === request ||
      (!!pendingRequest && serializeRequest(pendingRequest) === serializeRequest(request))
    );
  }

  // Cancelling comes first, because iOS drops whatever exceeds its limit.
  const removalResults = await Promise.allSettled([
    scheduler.cancelNotifications([...pendingById.keys()].filter((id) => !plannedIds.has(id))),
    scheduler.dismissNotifications(plan.dismissed.map(({ id }) => id)),
  ]);
  const schedulingResults = await Promise.allSettled(
    plan.requests
      .filter((request) => isReplacingAll || !isUnchanged(request))
      .map((request) => scheduler.scheduleNotification(request)),
  );
  const rejection = [...removalResults, ...schedulingResults].find(
    (result) => result.status === 'rejected',
  );
  if (rejection !== undefined) {
    throw rejection.reason;
  }
  return plan;
}
