import { combineSubscribables } from '../../../lib/events';
import type { Database } from '../../../storage';
import { findLatestFireTime } from '../domain/find-fire-times';
import {
  createOccurrence,
  createOccurrenceKey,
  getSnoozeUntilMs,
  isOpen,
  isSnoozePending,
  parseOccurrenceKey,
  type Occurrence,
  type OccurrenceKey,
} from '../domain/occurrence';
import type { NotificationSchedule } from '../domain/schedule';
import {
  occurrencesDefinition,
  scheduleStatesDefinition,
  type ScheduleState,
} from './scheduling-storage';

interface RecordingContext {
  nowMs: number;
  /** An unrecorded occurrence before this instant was due during the pause. */
  pauseEndMs: number;
}

export type OccurrenceTracker = ReturnType<typeof createOccurrenceTracker>;

/** Stores the state of occurrences, and which revision of each schedule they belong to. */
export function createOccurrenceTracker(database: Database) {
  const log = database.getLog(occurrencesDefinition);
  const states = database.getCollection(scheduleStatesDefinition);

  function getOccurrence(key: OccurrenceKey): Occurrence | undefined {
    return log.getEntries(parseOccurrenceKey(key).date).find(({ id }) => id === key);
  }

  /** An undefined `occurrence` returns `key` to the `scheduled` state. */
  function setOccurrence(key: OccurrenceKey, occurrence: Occurrence | undefined): void {
    const { date } = parseOccurrenceKey(key);
    const otherEntries = log.getEntries(date).filter(({ id }) => id !== key);
    log.setEntries(date, occurrence === undefined ? otherEntries : [...otherEntries, occurrence]);
  }

  function listOpenRows(state: ScheduleState | undefined): Occurrence[] {
    return (state?.openKeys ?? [])
      .map(getOccurrence)
      .filter((occurrence): occurrence is Occurrence => !!occurrence && isOpen(occurrence));
  }

  function markMissed(occurrence: Occurrence): void {
    setOccurrence(occurrence.id, { ...occurrence, state: 'missed', snoozeUntil: null });
  }

  function getActiveState(schedule: NotificationSchedule, nowMs: number): ScheduleState {
    const { id, revision } = schedule;
    const state = states.getRecord(id);
    if (state?.revision !== revision) {
      listOpenRows(state).forEach(markMissed);
      return { id, revision, activeSinceMs: nowMs, recordedUntilMs: nowMs, openKeys: [] };
    }
    const wasClockSetBack = state.recordedUntilMs > nowMs;
    return wasClockSetBack
      ? { ...state, activeSinceMs: Math.min(state.activeSinceMs, nowMs), recordedUntilMs: nowMs }
      : state;
  }

  function recordLatestOccurrence(
    schedule: NotificationSchedule,
    state: ScheduleState,
    { nowMs, pauseEndMs }: RecordingContext,
  ): ScheduleState {
    const fireTime = findLatestFireTime(schedule.findNextFireTime, state.recordedUntilMs, nowMs);
    if (fireTime === null) {
      return state;
    }
    const key = createOccurrenceKey(schedule.id, fireTime.localDue);
    const openKeys = [key];
    for (const occurrence of listOpenRows(state).filter(({ id }) => id !== key)) {
      if (isSnoozePending(occurrence, nowMs)) {
        openKeys.push(occurrence.id);
      } else {
        markMissed(occurrence);
      }
    }
    if (getOccurrence(key) === undefined && !schedule.isSatisfied?.(fireTime.localDue)) {
      const reference = { key, dueAtMs: fireTime.instantMs };
      const wasPaused = fireTime.instantMs < pauseEndMs;
      setOccurrence(key, createOccurrence(reference, wasPaused ? 'missed' : 'fired'));
    }
    return { ...state, recordedUntilMs: fireTime.instantMs, openKeys };
  }

  function deleteState(state: ScheduleState): void {
    listOpenRows(state).forEach(markMissed);
    states.deleteRecord(state.id);
  }

  return {
    ...combineSubscribables(log, states),
    getRevision: () => log.getRevision() + states.getRevision(),
    getOccurrence,
    setOccurrence,
    getActiveSinceMs: (scheduleId: string) => states.getRecord(scheduleId)?.activeSinceMs,

    listOpenOccurrences(schedule: NotificationSchedule): Occurrence[] {
      return listOpenRows(states.getRecord(schedule.id)).filter(
        ({ id }) => !schedule.isSatisfied?.(parseOccurrenceKey(id).localDue),
      );
    },

    /** Stores an open occurrence, which need not be the latest one of its schedule. */
    openOccurrence(occurrence: Occurrence): void {
      database.runTransaction(() => {
        setOccurrence(occurrence.id, occurrence);
        const state = states.getRecord(occurrence.alertId);
        if (state !== undefined && !state.openKeys.includes(occurrence.id)) {
          states.putRecord({ ...state, openKeys: [...state.openKeys, occurrence.id] });
        }
      });
    },

    /** Records each schedule's latest past occurrence. `schedules` must be the complete list. */
    recordDueOccurrences(schedules: NotificationSchedule[], context: RecordingContext): void {
      database.runTransaction(() => {
        const scheduleIds = new Set(schedules.map(({ id }) => id));
        states
          .listRecords()
          .filter(({ id }) => !scheduleIds.has(id))
          .forEach(deleteState);
        for (const schedule of schedules) {
          const activeState = getActiveState(schedule, context.nowMs);
          const state = recordLatestOccurrence(schedule, activeState, context);
          if (state !== states.getRecord(schedule.id)) {
            states.putRecord(state);
          }
        }
      });
    },

    /** Marks as missed each snooze that ended after `afterMs` and not after `untilMs`. */
    markSnoozesMissed(afterMs: number, untilMs: number): void {
      for (const occurrence of states.listRecords().flatMap(listOpenRows)) {
        const snoozeUntilMs = getSnoozeUntilMs(occurrence);
        if (snoozeUntilMs !== null && snoozeUntilMs > afterMs && snoozeUntilMs <= untilMs) {
          markMissed(occurrence);
        }
      }
    },
  };
}
