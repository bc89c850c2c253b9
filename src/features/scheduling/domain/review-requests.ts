import { MS_PER_DAY, MS_PER_MINUTE } from '../../../lib/calendar/index.ts';
import { isFollowUp, type NotificationRequest } from '../../../lib/notifications/request.ts';
import { LATE_DELIVERY_WINDOW_MS } from './delivery-limits.ts';
import type { OccurrenceContext } from './find-fire-times.ts';
import { getSnoozeUntilMs, isSettled, parseOccurrenceKey } from './occurrence.ts';
import type { NotificationSchedule } from './schedule.ts';

/** Exceeds the difference between any two time zones. */
const MAX_SHIFT_MS = 2 * MS_PER_DAY;

export interface ReviewContext extends OccurrenceContext {
  getSchedule(scheduleId: string): NotificationSchedule | undefined;
  getActiveSinceMs(scheduleId: string): number | undefined;
}

/** True when the request's occurrence was done, skipped, snoozed, edited, disabled or deleted. */
function isObsolete(request: NotificationRequest, context: ReviewContext): boolean {
  const { scheduleId, localDue } = parseOccurrenceKey(request.occurrenceKey);
  const schedule = context.getSchedule(scheduleId);
  const occurrence = context.getOccurrence(request.occurrenceKey);
  return (
    schedule === undefined ||
    schedule.revision !== request.revision ||
    request.dueAtMs < (context.getActiveSinceMs(scheduleId) ?? Infinity) ||
    isSettled(occurrence) ||
    request.trigger.instantMs < (getSnoozeUntilMs(occurrence) ?? -Infinity) ||
    schedule.isSatisfied?.(localDue) === true
  );
}

/** Returns when the request's occurrence is due after any change of zone or prayer location. */
function findCurrentDueAtMs(request: NotificationRequest, context: ReviewContext): number | null {
  const { scheduleId, localDue } = parseOccurrenceKey(request.occurrenceKey);
  const schedule = context.getSchedule(scheduleId);
  let fireTime = schedule?.findNextFireTime(request.dueAtMs - MAX_SHIFT_MS);
  while (fireTime && fireTime.localDue < localDue) {
    fireTime = schedule?.findNextFireTime(fireTime.instantMs);
  }
  return fireTime?.localDue === localDue ? fireTime.instantMs : null;
}

function isRecentlyDue(instantMs: number | null, nowMs: number): boolean {
  return instantMs !== null && instantMs <= nowMs && nowMs - instantMs <= LATE_DELIVERY_WINDOW_MS;
}

/** A late follow-up lapses after its interval, so that missed ones don't all fire together. */
function isLapsedFollowUp(request: NotificationRequest, context: ReviewContext): boolean {
  if (!isFollowUp(request)) {
    return false;
  }
  const { scheduleId } = parseOccurrenceKey(request.occurrenceKey);
  const followUpMin = context.getSchedule(scheduleId)?.followUpMin ?? 0;
  return context.nowMs >= request.trigger.instantMs + followUpMin * MS_PER_MINUTE;
}

/** Returns `request` as it must stay pending although it is already due, or else null. */
function getLateRequest(
  request: NotificationRequest,
  context: ReviewContext,
): NotificationRequest | null {
  const { nowMs } = context;
  const { trigger, dueAtMs } = request;
  if (trigger.kind === 'repeating' || trigger.instantMs > nowMs + MAX_SHIFT_MS) {
    return null;
  }
  if (trigger.instantMs <= nowMs) {
    const isAwaited =
      isRecentlyDue(trigger.instantMs, nowMs) && !isLapsedFollowUp(request, context);
    return isAwaited ? request : null;
  }
  // Eastward travel can move an occurrence into the past while its trigger still lies ahead.
  const isFirstDelivery = trigger.instantMs === dueAtMs;
  return isFirstDelivery && isRecentlyDue(findCurrentDueAtMs(request, context), nowMs)
    ? { ...request, dueAtMs: nowMs, trigger: { kind: 'instant', instantMs: nowMs } }
    : null;
}

/** Returns the pending requests that are due and still await their one delivery. */
export function listLateRequests(
  pending: readonly NotificationRequest[],
  displayed: readonly NotificationRequest[],
  context: ReviewContext,
): NotificationRequest[] {
  // A request that fired between the two listings is in both.
  const isDisplayed = ({ id, trigger }: NotificationRequest) =>
    displayed.some((other) => other.id === id && other.trigger.instantMs === trigger.instantMs);
  return pending
    .flatMap((request) => getLateRequest(request, context) ?? [])
    .filter((request) => !isObsolete(request, context) && !isDisplayed(request));
}

/** Returns the unrecorded deliveries whose occurrence westward travel has moved into the future. */
export function listEarlyDeliveries(
  displayed: readonly NotificationRequest[],
  context: ReviewContext,
): NotificationRequest[] {
  return displayed.filter(
    (request) =>
      context.getOccurrence(request.occurrenceKey) === undefined &&
      (findCurrentDueAtMs(request, context) ?? -Infinity) > context.nowMs &&
      !isObsolete(request, context),
  );
}

export function sortNewestFirst(requests: readonly NotificationRequest[]): NotificationRequest[] {
  return [...requests].sort((first, second) => second.trigger.instantMs - first.trigger.instantMs);
}

/**
 * Returns the displayed notifications that are obsolete and, where `maxDisplayedCount` is set,
 * each schedule's older ones and the oldest beyond that count.
 */
export function listDismissedRequests(
  displayed: readonly NotificationRequest[],
  maxDisplayedCount: number | null,
  context: ReviewContext,
): NotificationRequest[] {
  const keptScheduleIds = new Set<string>();
  const dismissed: NotificationRequest[] = [];
  for (const request of sortNewestFirst(displayed)) {
    const { scheduleId } = parseOccurrenceKey(request.occurrenceKey);
    const isSurplus =
      maxDisplayedCount !== null &&
      (keptScheduleIds.has(scheduleId) || keptScheduleIds.size >= maxDisplayedCount);
    if (isSurplus || isObsolete(request, context)) {
      dismissed.push(request);
    } else {
      keptScheduleIds.add(scheduleId);
    }
  }
  return dismissed;
}
