import {
  findNextPatternTime,
  type CalendarPattern,
} from '../../../lib/notifications/calendar-pattern.ts';
import type { FireTime } from '../../../lib/recurrence/index.ts';
import { findExactPatterns } from './find-exact-patterns.ts';
import { findUpcomingFireTime, type OccurrenceContext } from './find-fire-times.ts';
import { getSnoozeUntilMs, parseOccurrenceKey, type Occurrence } from './occurrence.ts';
import type { NotificationSchedule, PlanningContext } from './schedule.ts';

/** A notification that could be requested. `fireAtMs` differs from `fireTime` only in a snooze. */
export type Candidate = { schedule: NotificationSchedule; fireTime: FireTime; fireAtMs: number } & (
  { kind: 'first' | 'later' | 'snooze' } | { kind: 'repeating'; pattern: CalendarPattern }
);

export interface QueueInput extends OccurrenceContext, PlanningContext {
  schedules: readonly NotificationSchedule[];
  listOpenOccurrences(schedule: NotificationSchedule): Occurrence[];
}

export type CandidateQueue = ReturnType<typeof createCandidateQueue>;

function listSnoozes(schedule: NotificationSchedule, input: QueueInput): Candidate[] {
  return input.listOpenOccurrences(schedule).flatMap((occurrence): Candidate[] => {
    const fireAtMs = getSnoozeUntilMs(occurrence);
    if (fireAtMs === null || fireAtMs <= input.nowMs) {
      return [];
    }
    const { localDue } = parseOccurrenceKey(occurrence.id);
    const fireTime = { instantMs: Date.parse(occurrence.dueAt), localDue };
    return [{ kind: 'snooze', schedule, fireTime, fireAtMs }];
  });
}

function listRepeating(schedule: NotificationSchedule, input: QueueInput): Candidate[] {
  const findNext = (afterMs: number) => findUpcomingFireTime(schedule, afterMs, input);
  const patterns = schedule.rule === null ? null : findExactPatterns(findNext, input);
  return (patterns ?? []).map((pattern) => {
    const fireTime = findNextPatternTime(pattern, input.nowMs, input.timeZone);
    return { kind: 'repeating', schedule, fireTime, fireAtMs: fireTime.instantMs, pattern };
  });
}

/** Holds what each schedule needs next and has no request yet, soonest first. */
export function createCandidateQueue(
  input: QueueInput,
  { hasRepeatingTriggers }: { hasRepeatingTriggers: boolean },
) {
  function findDated(
    schedule: NotificationSchedule,
    afterMs: number,
    kind: 'first' | 'later',
  ): Candidate[] {
    const fireTime = findUpcomingFireTime(schedule, afterMs, input);
    return fireTime === null ? [] : [{ kind, schedule, fireTime, fireAtMs: fireTime.instantMs }];
  }

  const candidates = input.schedules
    .flatMap((schedule) => [
      ...listSnoozes(schedule, input),
      ...findDated(schedule, input.nowMs, 'first'),
    ])
    .sort((first, second) => first.fireAtMs - second.fireAtMs);

  function insertCandidate(candidate: Candidate): void {
    const index = candidates.findIndex(({ fireAtMs }) => fireAtMs > candidate.fireAtMs);
    candidates.splice(index === -1 ? candidates.length : index, 0, candidate);
  }

  function removeCandidate(candidate: Candidate): void {
    candidates.splice(candidates.indexOf(candidate), 1);
  }

  return {
    candidates: candidates as readonly Candidate[],
    removeCandidate,

    /**
     * Replaces `candidate` with what its schedule needs after it, and returns the candidate to
     * request, which is a repeating one where that is exact.
     */
    takeCandidate(candidate: Candidate): Candidate {
      const { kind, schedule, fireAtMs } = candidate;
      removeCandidate(candidate);
      const [firstRepeating, ...otherRepeating] =
        kind === 'first' && hasRepeatingTriggers ? listRepeating(schedule, input) : [];
      if (firstRepeating !== undefined) {
        otherRepeating.forEach(insertCandidate);
        return firstRepeating;
      }
      if (kind === 'first' || kind === 'later') {
        findDated(schedule, fireAtMs, 'later').forEach(insertCandidate);
      }
      return candidate;
    },
  };
}
