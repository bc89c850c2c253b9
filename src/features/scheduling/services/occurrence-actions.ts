import { MS_PER_MINUTE } from '../../../lib/calendar';
import type { Clock } from '../../../ports/clock';
import type { StoredResponse } from '../../../ports/notification-scheduler';
import type { Database } from '../../../storage';
import { getPauseEndMs, type PreferencesService } from '../../preferences';
import {
  createOccurrence,
  isSettled,
  isSnoozePending,
  parseOccurrenceKey,
  type OccurrenceReference,
} from '../domain/occurrence';
import type { NotificationSchedule, NotificationSource } from '../domain/schedule';
import type { OccurrenceTracker } from './occurrence-tracker';
import { pauseDefinition } from './scheduling-storage';

interface ActionDependencies {
  clock: Clock;
  database: Database;
  preferences: PreferencesService;
  tracker: OccurrenceTracker;
  listSources(): NotificationSource[];
}

export interface ScheduleSnapshot {
  nowMs: number;
  timeZone: string;
  pauseEndMs: number;
  schedules: NotificationSchedule[];
  sourcesByScheduleId: Map<string, NotificationSource>;
}

export interface SnoozeOptions {
  untilMs?: number;
}

export type OccurrenceActions = ReturnType<typeof createOccurrenceActions>;

/** Changes the stored state of occurrences. The caller reconciles afterwards. */
export function createOccurrenceActions(dependencies: ActionDependencies) {
  const { clock, database, preferences, tracker, listSources } = dependencies;
  const pause = database.getOptionalDocument(pauseDefinition);

  function takeSnapshot(): ScheduleSnapshot {
    const context = { nowMs: clock.getNowMs(), timeZone: clock.getTimeZone() };
    const schedules: NotificationSchedule[] = [];
    const sourcesByScheduleId = new Map<string, NotificationSource>();
    for (const source of listSources()) {
      for (const schedule of source.listSchedules(context)) {
        schedules.push(schedule);
        sourcesByScheduleId.set(schedule.id, source);
      }
    }
    const pauseEndMs = getPauseEndMs(preferences.getValue());
    return { ...context, pauseEndMs, schedules, sourcesByScheduleId };
  }

  function endPause(lastPausedMs: number): void {
    database.runTransaction(() => {
      tracker.markSnoozesMissed(pause.getValue()?.startedAtMs ?? lastPausedMs, lastPausedMs);
      pause.setValue(null);
      preferences.updatePreferences({ paused: false, pausedUntil: undefined });
    });
  }

  /** Also ends a timed pause whose end has passed. */
  function recordDueOccurrences(snapshot = takeSnapshot()): ScheduleSnapshot {
    tracker.recordDueOccurrences(snapshot.schedules, snapshot);
    if (preferences.getValue().paused && snapshot.pauseEndMs <= snapshot.nowMs) {
      endPause(snapshot.pauseEndMs - 1);
    }
    return snapshot;
  }

  function markDone(
    reference: OccurrenceReference,
    completedAtMs: number,
    snapshot: ScheduleSnapshot,
  ): void {
    const source = snapshot.sourcesByScheduleId.get(parseOccurrenceKey(reference.key).scheduleId);
    if (source !== undefined && tracker.getOccurrence(reference.key)?.state !== 'done') {
      database.runTransaction(() => {
        tracker.setOccurrence(reference.key, createOccurrence(reference, 'done'));
        source.completeOccurrence?.(reference.key, completedAtMs);
      });
    }
  }

  function markSnoozed(reference: OccurrenceReference, untilMs: number): void {
    const activeSinceMs = tracker.getActiveSinceMs(parseOccurrenceKey(reference.key).scheduleId);
    const isCurrent = reference.dueAtMs >= (activeSinceMs ?? Infinity);
    if (isCurrent && !isSettled(tracker.getOccurrence(reference.key))) {
      tracker.openOccurrence({
        ...createOccurrence(reference, 'snoozed'),
        snoozeUntil: new Date(untilMs).toISOString(),
      });
    }
  }

  /** A notification's Snooze may be reported twice, so it never extends a pending snooze. */
  function snoozeOnce(reference: OccurrenceReference, startMs: number, snoozeMin: number): void {
    if (!isSnoozePending(tracker.getOccurrence(reference.key), startMs)) {
      markSnoozed(reference, startMs + snoozeMin * MS_PER_MINUTE);
    }
  }

  /** Starts a pause or changes its end. With an `endMs` of null, only `resumeAll` ends it. */
  function pauseUntil(endMs: number | null): void {
    database.runTransaction(() => {
      const { nowMs } = recordDueOccurrences();
      const pausedUntil = endMs === null ? undefined : new Date(endMs).toISOString();
      pause.setValue(pause.getValue() ?? { startedAtMs: nowMs });
      preferences.updatePreferences({ paused: true, pausedUntil });
    });
  }

  return {
    takeSnapshot,
    recordDueOccurrences,

    /** Returns a function that undoes the mark. */
    completeOccurrence(reference: OccurrenceReference): () => void {
      const snapshot = recordDueOccurrences();
      const previousOccurrence = tracker.getOccurrence(reference.key);
      markDone(reference, snapshot.nowMs, snapshot);
      return () => tracker.setOccurrence(reference.key, previousOccurrence);
    },

    /** Returns a function that undoes the mark. */
    skipOccurrence(reference: OccurrenceReference): () => void {
      const previousOccurrence = tracker.getOccurrence(reference.key);
      tracker.setOccurrence(reference.key, createOccurrence(reference, 'skipped'));
      return () => tracker.setOccurrence(reference.key, previousOccurrence);
    },

    /** Without `untilMs`, the snooze has the default length. */
    snoozeOccurrence(reference: OccurrenceReference, { untilMs }: SnoozeOptions = {}): void {
      const { nowMs } = recordDueOccurrences();
      if (untilMs === undefined) {
        snoozeOnce(reference, nowMs, preferences.getValue().snoozeMin);
      } else {
        markSnoozed(reference, untilMs);
      }
    },

    /** Applies the response as of its own time. Applying it twice changes nothing. */
    applyStoredResponse(response: StoredResponse, snapshot: ScheduleSnapshot): void {
      const { occurrenceKey: key, dueAtMs, actions } = response.request;
      if (response.type === 'done') {
        markDone({ key, dueAtMs }, response.respondedAtMs, snapshot);
      } else if (actions !== null) {
        snoozeOnce({ key, dueAtMs }, response.respondedAtMs, actions.snoozeMin);
      }
    },

    pauseUntil,
    pauseAll: () => pauseUntil(null),
    resumeAll: () => database.runTransaction(() => endPause(recordDueOccurrences().nowMs)),
  };
}
