import type { Localizer } from '../../../i18n';
import { createMutableValue } from '../../../lib/events';
import type { NotificationRequest } from '../../../lib/notifications/request';
import type { AppLifecycle } from '../../../ports/app-lifecycle';
import type { Clock } from '../../../ports/clock';
import type { PlatformName } from '../../../ports/core-ports';
import type { DeliveryPorts } from '../../../ports/delivery-ports';
import type { NotificationEvent } from '../../../ports/notification-scheduler';
import type { Database } from '../../../storage';
import type { PreferencesService } from '../../preferences';
import { findUpcomingFireTime } from '../domain/find-fire-times';
import type { OccurrenceReference } from '../domain/occurrence';
import { sortNewestFirst } from '../domain/review-requests';
import type { NotificationSource, ScheduleTiming } from '../domain/schedule';
import { createNotificationTexts } from './notification-texts';
import { createOccurrenceActions, type SnoozeOptions } from './occurrence-actions';
import { listOccurrenceHistory, type HistoryQuery } from './occurrence-history';
import { createOccurrenceTracker } from './occurrence-tracker';
import { createReconciler } from './reconciler';
import { createTestReminder } from './test-reminder';

interface SchedulingDependencies extends DeliveryPorts {
  appLifecycle: AppLifecycle;
  clock: Clock;
  database: Database;
  localizer: Localizer;
  platform: PlatformName;
  preferences: PreferencesService;
}

interface StartOptions {
  sources: NotificationSource[];
  /** Awaited at the end of every reconciliation. Its failure doesn't affect delivery. */
  afterReconcile(): Promise<void>;
  /** Names the tone in Android's channel settings; the default is the tone's id. */
  getToneName?(tone: string): string;
  /** Gives the snooze choice "after the next prayer". `name` is in the app's language. */
  findNextPrayer?(afterMs: number): { name: string; instantMs: number } | null;
}

export type SchedulingService = ReturnType<typeof createSchedulingService>;

export function createSchedulingService(dependencies: SchedulingDependencies) {
  const { appLifecycle, clock, database, localizer, preferences } = dependencies;
  const { notificationPermission, notificationScheduler } = dependencies;
  let options: StartOptions = { sources: [], afterReconcile: async () => {} };
  const requestedRoute = createMutableValue<string | null>(null);
  const tracker = createOccurrenceTracker(database);
  const testReminder = createTestReminder(dependencies);
  const listSources = () => [...options.sources, testReminder.notificationSource];
  const actions = createOccurrenceActions({ ...dependencies, tracker, listSources });
  const { deliveryStatus, reconcile, reconcileAfterDelivery } = createReconciler({
    ...dependencies,
    actions,
    tracker,
    afterReconcile: () => options.afterReconcile(),
    createTexts: () =>
      createNotificationTexts({
        localizer,
        snoozeMin: preferences.getValue().snoozeMin,
        getToneName: (tone) => options.getToneName?.(tone) ?? tone,
      }),
  });

  /** Runs in listeners, where a throw would fail a save that has already been committed. */
  function recordDueOccurrences(): void {
    try {
      actions.recordDueOccurrences();
    } catch {
      // The reconciliation tries again, and reports a failure in deliveryStatus.
      void reconcile();
    }
  }

  /** Records at once, so that an edit takes effect at its own instant, and reconciles later. */
  function handleChange(): void {
    recordDueOccurrences();
    void reconcile();
  }

  /** Reconciles after a change, and again after the returned function undoes it. */
  function reconcileUndoable(undoChange: () => void): () => void {
    void reconcile();
    return () => {
      undoChange();
      void reconcile();
    };
  }

  /** Rejects when the response cannot be stored, which leaves the occurrence overdue. */
  async function respondToNotification(
    { occurrenceKey: key, dueAtMs }: NotificationRequest,
    response: 'done' | 'snooze',
    snoozeOptions?: SnoozeOptions,
  ): Promise<void> {
    try {
      if (response === 'done') {
        actions.completeOccurrence({ key, dueAtMs });
      } else {
        actions.snoozeOccurrence({ key, dueAtMs }, snoozeOptions);
      }
    } finally {
      await reconcile();
    }
  }

  function handleNotificationEvent(event: NotificationEvent): Promise<void> {
    if (event.type === 'done' || event.type === 'snooze') {
      // No screen is there to show a failed write, so the occurrence just stays overdue.
      return respondToNotification(event.request, event.type).catch(() => {});
    }
    if (event.type === 'open') {
      requestedRoute.setValue(event.request.content.route);
    }
    return event.type === 'delivered' ? reconcileAfterDelivery() : reconcile();
  }

  return {
    /** Notifies when the state of any occurrence changes. */
    occurrences: { subscribe: tracker.subscribe, getRevision: tracker.getRevision },
    deliveryStatus,
    /** The route of a tapped notification, until the navigator takes it. */
    requestedRoute,
    getOccurrence: tracker.getOccurrence,
    listOpenOccurrences: tracker.listOpenOccurrences,
    pauseAll: actions.pauseAll,
    pauseUntil: actions.pauseUntil,
    resumeAll: actions.resumeAll,
    respondToNotification,
    scheduleTestReminder: testReminder.scheduleTestReminder,
    /**
     * Applies the responses that iOS stored, and resolves once the scheduler matches the data. It
     * never rejects: a failure sets `deliveryStatus`.
     */
    reconcile,

    /** Resolves once the responses that iOS stored are in the data, and is cheap without any. */
    async applyStoredResponses(): Promise<void> {
      if ((await notificationScheduler.listStoredResponses()).length > 0) {
        await reconcile();
      }
    },

    /** Marks one occurrence done, also ahead of time, and returns a function that undoes the mark. */
    completeOccurrence: (reference: OccurrenceReference) =>
      reconcileUndoable(actions.completeOccurrence(reference)),
    /** Drops an upcoming occurrence, and returns a function that brings it back. */
    skipOccurrence: (reference: OccurrenceReference) =>
      reconcileUndoable(actions.skipOccurrence(reference)),

    snoozeOccurrence(reference: OccurrenceReference, snoozeOptions?: SnoozeOptions): void {
      actions.snoozeOccurrence(reference, snoozeOptions);
      void reconcile();
    },

    findNextPrayer: (afterMs: number) => options.findNextPrayer?.(afterMs) ?? null,
    listOccurrenceHistory: (query: HistoryQuery) => listOccurrenceHistory(database, query),

    findUpcomingFireTime(schedule: ScheduleTiming, nowMs: number) {
      return findUpcomingFireTime(schedule, nowMs, { nowMs, getOccurrence: tracker.getOccurrence });
    },

    /** Returns the displayed full-screen reminders, newest first. */
    async listFullScreenAlerts(): Promise<NotificationRequest[]> {
      const displayed = await notificationScheduler.listDisplayed();
      return sortNewestFirst(displayed.filter(({ content }) => content.important));
    },

    /** Call once, with every source: the state of a schedule that no source lists is deleted. */
    startScheduling(startOptions: StartOptions): void {
      options = startOptions;
      [...listSources(), preferences].forEach((source) => source.subscribe(handleChange));
      clock.subscribe(recordDueOccurrences);
      appLifecycle.subscribeToForeground(() => void reconcile());
      notificationScheduler.setEventHandler(handleNotificationEvent);
      void reconcile();
    },

    async requestNotificationPermission(): Promise<void> {
      await notificationPermission.requestPermission();
      await reconcile();
    },

    openNotificationSettings: notificationPermission.openSettings,
    openChannelSettings: async (channelId: string) =>
      dependencies.notificationChannels?.openSettings(channelId),
    openImportantAlertSettings: dependencies.importantAlertAccess.openSettings,
    openExactAlarmSettings: async () => dependencies.exactAlarmAccess?.openSettings(),
    closeAlertWindow: async () => dependencies.alertWindow?.closeWindow(),
  };
}
