import { serializeRuns } from '../../../lib/async';
import { createMutableValue } from '../../../lib/events';
import type { PlatformName } from '../../../ports/core-ports';
import type { DeliveryPorts } from '../../../ports/delivery-ports';
import type { PermissionStatus } from '../../../ports/permission-manager';
import type { SpecialAccess } from '../../../ports/special-access';
import type { NotificationTexts } from '../domain/create-request';
import { DELIVERY_LIMITS } from '../domain/delivery-limits';
import { findBlockedChannelId } from '../domain/find-blocked-channel';
import { createSchedulePlan } from './create-schedule-plan';
import type { OccurrenceActions } from './occurrence-actions';
import type { OccurrenceTracker } from './occurrence-tracker';
import { reconcileSchedule, type SchedulerState } from './reconcile-schedule';

interface ReconcilerDependencies extends DeliveryPorts {
  platform: PlatformName;
  actions: OccurrenceActions;
  tracker: OccurrenceTracker;
  createTexts(): NotificationTexts;
  afterReconcile(): Promise<void>;
}

/** The result of the latest reconciliation. */
export interface DeliveryStatus {
  permissionStatus: PermissionStatus;
  canScheduleExactly: boolean;
  canShowImportantAlerts: boolean;
  /** An Android channel that the user has turned off although a reminder uses it. */
  blockedChannelId: string | null;
  hasSchedules: boolean;
  /** True when the OS rejected a call or storage rejected a write. */
  hasFailed: boolean;
  nextFireMs: number | null;
  /** The first occurrence without a request, or null when the requests cover every one. */
  firstUnscheduledMs: number | null;
}

export function createReconciler(dependencies: ReconcilerDependencies) {
  const { actions, tracker, notificationScheduler: scheduler } = dependencies;
  const limits = DELIVERY_LIMITS[dependencies.platform];
  const deliveryStatus = createMutableValue<DeliveryStatus | null>(null);
  let hasFailed = false;
  let hasSchedules = false;
  /** Null until this process has set every alarm, because a force-stop clears them unnoticed. */
  let areAlarmsExact: boolean | null = null;
  /** False while only deliveries have happened since the pending requests were last rebuilt. */
  let mayTextBeStale = true;

  /** No failed step may keep a later one from scheduling, so a failure only sets the status. */
  async function attemptStep<Result>(runStep: () => Promise<Result>): Promise<Result | null> {
    try {
      return await runStep();
    } catch {
      hasFailed = true;
      return null;
    }
  }

  async function isGranted(access: SpecialAccess | null): Promise<boolean> {
    return access === null || (await attemptStep(access.getStatus)) !== 'denied';
  }

  async function checkChannels(): Promise<string | null> {
    const blockedIds = (await dependencies.notificationChannels?.listBlockedIds()) ?? [];
    return blockedIds.length > 0 ? findBlockedChannelId(blockedIds, actions.takeSnapshot()) : null;
  }

  async function applyStoredResponses(): Promise<void> {
    const responses = await scheduler.listStoredResponses();
    if (responses.length === 0) {
      return;
    }
    const snapshot = actions.takeSnapshot();
    for (const response of responses) {
      actions.applyStoredResponse(response, snapshot);
      await scheduler.deleteStoredResponse(response.id);
    }
  }

  function createPlan(state: SchedulerState) {
    const snapshot = actions.takeSnapshot();
    hasSchedules = snapshot.schedules.length > 0;
    try {
      actions.recordDueOccurrences(snapshot);
    } catch {
      // Upcoming notifications don't depend on the record, so a full disk doesn't stop them.
      hasFailed = true;
    }
    const texts = dependencies.createTexts();
    const reusableRequests = new Map(
      mayTextBeStale ? [] : state.pending.map((request) => [request.id, request]),
    );
    mayTextBeStale = false;
    return createSchedulePlan({ ...snapshot, ...state, tracker, limits, texts, reusableRequests });
  }

  const runReconciliation = serializeRuns(async () => {
    hasFailed = false;
    const canScheduleExactly = await isGranted(dependencies.exactAlarmAccess);
    await attemptStep(applyStoredResponses);
    const isReplacingAll = areAlarmsExact !== canScheduleExactly;
    const plan = await attemptStep(() =>
      reconcileSchedule(scheduler, { createPlan, isReplacingAll }),
    );
    if (plan === null) {
      mayTextBeStale = true;
    } else {
      areAlarmsExact = canScheduleExactly;
    }

    const permissionStatus = await attemptStep(dependencies.notificationPermission.getStatus);
    const canShowImportantAlerts = await isGranted(dependencies.importantAlertAccess);
    const blockedChannelId = await attemptStep(checkChannels);
    deliveryStatus.setValue({
      permissionStatus: permissionStatus ?? 'granted',
      canScheduleExactly,
      canShowImportantAlerts,
      blockedChannelId,
      hasSchedules,
      hasFailed,
      nextFireMs: plan?.nextFireMs ?? null,
      firstUnscheduledMs: plan?.firstUnscheduledMs ?? null,
    });
    await attemptStep(dependencies.afterReconcile);
  });

  return {
    deliveryStatus,
    reconcile(): Promise<void> {
      mayTextBeStale = true;
      return runReconciliation();
    },
    /** Like `reconcile`, for when only time has passed: it keeps the text of pending requests. */
    reconcileAfterDelivery: runReconciliation,
  };
}
