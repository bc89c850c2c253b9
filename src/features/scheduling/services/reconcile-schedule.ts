import { MS_PER_DAY } from '../../../lib/calendar';
import type { NotificationRequest } from '../../../lib/notifications/request';
import type { NotificationScheduler } from '../../../ports/notification-scheduler';

/** An inexact alarm may be late, so a request that became due this recently stays pending. */
const LATE_DELIVERY_WINDOW_MS = MS_PER_DAY;

export interface SchedulePlan {
  nowMs: number;
  isPaused: boolean;
  requests: NotificationRequest[];
  /** True when the request's occurrence was done, snoozed, edited, disabled or deleted. */
  isObsolete(request: NotificationRequest): boolean;
}

function isAwaitingLateDelivery(request: NotificationRequest, plan: SchedulePlan): boolean {
  const delayMs = plan.nowMs - request.trigger.instantMs;
  const isRecentlyDue = delayMs >= 0 && delayMs <= LATE_DELIVERY_WINDOW_MS;
  return isRecentlyDue && !plan.isPaused && !plan.isObsolete(request);
}

/**
 * Makes the scheduler's pending requests equal the plan, and dismisses obsolete notifications.
 * One rejected request does not stop the others; the first rejection is rethrown at the end.
 */
export async function reconcileSchedule(
  scheduler: NotificationScheduler,
  createPlan: () => SchedulePlan,
): Promise<void> {
  const pendingRequests = await scheduler.listPending();
  const displayedRequests = await scheduler.listDisplayed();
  const plan = createPlan();

  const plannedIds = new Set(plan.requests.map(({ id }) => id));
  const cancelledRequests = pendingRequests.filter(
    (request) => !plannedIds.has(request.id) && !isAwaitingLateDelivery(request, plan),
  );
  await scheduler.cancelNotifications(cancelledRequests.map(({ id }) => id));
  await scheduler.dismissNotifications(
    displayedRequests.filter(plan.isObsolete).map(({ id }) => id),
  );

  const serializedPending = new Set(pendingRequests.map((request) => JSON.stringify(request)));
  const results = await Promise.allSettled(
    plan.requests
      .filter((request) => !serializedPending.has(JSON.stringify(request)))
      .map((request) => scheduler.scheduleNotification(request)),
  );
  const rejection = results.find((result) => result.status === 'rejected');
  if (rejection !== undefined) {
    throw rejection.reason;
  }
}
