import type { Localizer } from '../../../i18n';
import { serializeRuns } from '../../../lib/async';
import { MS_PER_MINUTE } from '../../../lib/calendar';
import { createMutableValue } from '../../../lib/events';
import type { AppLifecycle } from '../../../ports/app-lifecycle';
import type { Clock } from '../../../ports/clock';
import type { DeliveryPorts } from '../../../ports/delivery-ports';
import type { NotificationEvent } from '../../../ports/notification-scheduler';
import type { PermissionStatus } from '../../../ports/permission-manager';
import type { Database } from '../../../storage';
import type { PreferencesService } from '../../preferences';
import { findUpcomingFireTime } from '../domain/find-fire-times';
import {
  createOccurrence,
  isSnoozePending,
  parseOccurrenceKey,
  type OccurrenceReference,
} from '../domain/occurrence';
import type { NotificationSchedule, NotificationSource } from '../domain/schedule';
import { createSchedulePlan } from './create-schedule-plan';
import { createOccurrenceTracker } from './occurrence-tracker';
import { reconcileSchedule } from './reconcile-schedule';
import { pauseDefinition } from './scheduling-storage';

interface SchedulingDependencies extends DeliveryPorts {
  appLifecycle: AppLifecycle;
  clock: Clock;
  database: Database;
  localizer: Localizer;
  preferences: PreferencesService;
}

/** The result of the latest reconciliation. */
export interface DeliveryStatus {
  permissionStatus: PermissionStatus;
  hasSchedules: boolean;
  hasFailed: boolean;
}

export type SchedulingService = ReturnType<typeof createSchedulingService>;

export function createSchedulingService(dependencies: SchedulingDependencies) {
  const { appLifecycle, clock, database, localizer, preferences } = dependencies;
  const { notificationPermission, notificationScheduler } = dependencies;
  const t = localizer.i18n.getFixedT(null, 'scheduling');
  const tracker = createOccurrenceTracker(database);
  const pause = database.getOptionalDocument(pauseDefinition);
  const deliveryStatus = createMutableValue<DeliveryStatus | null>(null);
  const requestedRoute = createMutableValue<string | null>(null);
  let sources: NotificationSource[] = [];
  let afterReconcile = async () => {};

  const getContext = () => ({ nowMs: clock.getNowMs(), timeZone: clock.getTimeZone() });

  function recordDueOccurrences() {
    const context = getContext();
    const schedules = sources.flatMap((source) => source.listSchedules(context));
    const state = { nowMs: context.nowMs, isPaused: preferences.getValue().paused };
    tracker.recordDueOccurrences(schedules, state);
    return { schedules, ...state };
  }

  const reconcile = serializeRuns(async () => {
    let hasSchedules = false;
    let hasFailed = false;
    try {
      await reconcileSchedule(notificationScheduler, () => {
        const snooze = t('snoozeAction', { count: preferences.getValue().snoozeMin });
        const actionLabels = { done: t('doneAction'), snooze };
        const recorded = recordDueOccurrences();
        hasSchedules = recorded.schedules.length > 0;
        return createSchedulePlan({ ...recorded, tracker, actionLabels });
      });
    } catch {
      hasFailed = true;
    }
    await afterReconcile();
    const permissionStatus = await notificationPermission.getStatus();
    deliveryStatus.setValue({ permissionStatus, hasSchedules, hasFailed });
  });

  /** Records at once, so that an edit takes effect at its own instant, and reconciles later. */
  function handleChange(): void {
    recordDueOccurrences();
    void reconcile();
  }

  function findSource(reference: OccurrenceReference): NotificationSource | undefined {
    const { scheduleId } = parseOccurrenceKey(reference.key);
    const context = getContext();
    return sources.find((source) => source.listSchedules(context).some((s) => s.id === scheduleId));
  }

  /** Marks one occurrence done, also ahead of time, and returns a function that undoes the mark. */
  function completeOccurrence(reference: OccurrenceReference): () => void {
    recordDueOccurrences();
    const previousOccurrence = tracker.getOccurrence(reference.key);
    const source = findSource(reference);
    if (source !== undefined && previousOccurrence?.state !== 'done') {
      database.runTransaction(() => {
        tracker.setOccurrence(reference.key, createOccurrence(reference, 'done'));
        source.completeOccurrence?.(reference.key);
      });
    }
    void reconcile();
    return () => {
      tracker.setOccurrence(reference.key, previousOccurrence);
      void reconcile();
    };
  }

  function snoozeOccurrence(reference: OccurrenceReference): void {
    const { nowMs } = recordDueOccurrences();
    const occurrence = tracker.getOccurrence(reference.key);
    const activeSinceMs = tracker.getActiveSinceMs(parseOccurrenceKey(reference.key).scheduleId);
    const isCurrent = reference.dueAtMs >= (activeSinceMs ?? Infinity);
    if (isCurrent && occurrence?.state !== 'done' && !isSnoozePending(occurrence, nowMs)) {
      const snoozeUntilMs = nowMs + preferences.getValue().snoozeMin * MS_PER_MINUTE;
      tracker.openOccurrence({
        ...createOccurrence(reference, 'snoozed'),
        snoozeUntil: new Date(snoozeUntilMs).toISOString(),
      });
    }
    void reconcile();
  }

  async function handleNotificationEvent({ type, request }: NotificationEvent): Promise<void> {
    const reference = { key: request.occurrenceKey, dueAtMs: request.dueAtMs };
    if (type === 'done') {
      completeOccurrence(reference);
    } else if (type === 'snooze') {
      snoozeOccurrence(reference);
    } else if (type === 'open') {
      requestedRoute.setValue(request.content.route);
    }
    await reconcile();
  }

  function pauseAll(): void {
    database.runTransaction(() => {
      const { nowMs } = recordDueOccurrences();
      pause.setValue(pause.getValue() ?? { startedAtMs: nowMs });
      preferences.updatePreferences({ paused: true });
    });
  }

  function resumeAll(): void {
    database.runTransaction(() => {
      const { nowMs } = recordDueOccurrences();
      tracker.markSnoozesMissed(pause.getValue()?.startedAtMs ?? nowMs, nowMs);
      pause.setValue(null);
      preferences.updatePreferences({ paused: false });
    });
  }

  return {
    /** Notifies when the state of any occurrence changes. */
    occurrences: { subscribe: tracker.subscribe, getRevision: tracker.getRevision },
    deliveryStatus,
    /** The route of a tapped notification, until the navigator takes it. */
    requestedRoute,
    getOccurrence: tracker.getOccurrence,
    listOpenOccurrences: tracker.listOpenOccurrences,
    completeOccurrence,
    snoozeOccurrence,
    pauseAll,
    resumeAll,
    /** Resolves once the scheduler matches the current data; a failure sets `deliveryStatus`. */
    reconcile,

    findUpcomingFireTime(schedule: NotificationSchedule, nowMs: number) {
      return findUpcomingFireTime(schedule, nowMs, { nowMs, getOccurrence: tracker.getOccurrence });
    },

    /** Call once, with every source: the state of a schedule that no source lists is deleted. */
    startScheduling(options: {
      sources: NotificationSource[];
      afterReconcile(): Promise<void>;
    }): void {
      ({ sources, afterReconcile } = options);
      [...sources, preferences].forEach((source) => source.subscribe(handleChange));
      clock.subscribe(recordDueOccurrences);
      appLifecycle.subscribeToForeground(() => void reconcile());
      notificationScheduler.setEventHandler(handleNotificationEvent);
      void reconcile();
    },

    /** Call after replacing the data, so that nothing from before now is overdue or snoozed. */
    restartSchedules(): Promise<void> {
      tracker.deleteAllStates();
      return reconcile();
    },

    async requestNotificationPermission(): Promise<void> {
      await notificationPermission.requestPermission();
      await reconcile();
    },

    openNotificationSettings: notificationPermission.openSettings,
  };
}
