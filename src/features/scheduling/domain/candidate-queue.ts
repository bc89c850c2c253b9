import { MS_PER_MINUTE } from '../../../lib/calendar/index.ts';
import {
  findNextPatternTime,
  type CalendarPattern,
} from '../../../lib/notifications/calendar-pattern.ts';
import { listFollowUpIds } from '../../../lib/notifications/request.ts';
import type { FireTime } from '../../../lib/recurrence/index.ts';
import { findExactPatterns } from './find-exact-patterns.ts';
import { findUpcomingFireTime, type OccurrenceContext } from './find-fire-times.ts';
import {
  createOccurrenceKey,
  getSnoozeUntilMs,
  parseOccurrenceKey,
  type Occurrence,
} from './occurrence.ts';
import type { NotificationSchedule, PlanningContext } from './schedule.ts';

/** A notification that could be requested. A snooze or a follow-up fires after its `fireTime`. */
export type Candidate = { schedule: NotificationSchedule; fireTime: FireTime; fireAtMs: number } & (
  | { kind: 'first' | 'later' | 'snooze' }
  | { kind: 'repeating'; pattern: CalendarPattern }
  | { kind: 'followUp'; id: string }
);

export interface QueueInput extends OccurrenceContext, PlanningContext {
  schedules: readonly NotificationSchedule[];
  /** Nothing fires before this instant, which is -Infinity without a pause. */
  pauseEndMs: number;
  listOpenOccurrences(schedule: NotificationSchedule): Occurrence[];
}

export type CandidateQueue = ReturnType<typeof createCandidateQueue>;

/** Returns the instant after which notifications may fire. One due as a pause ends does fire. */
export function getPlanStartMs(input: { nowMs: number; pauseEndMs: number }): number {
  return Math.max(input.nowMs, input.pauseEndMs - 1);
}

export function listFollowUps(schedule: NotificationSchedule, fireTime: FireTime): Candidate[] {
  const { followUpMin } = schedule;
  if (followUpMin === undefined) {
    return [];
  }
  return listFollowUpIds(createOccurrenceKey(schedule.id, fireTime.localDue)).map((id, index) => {
    const fireAtMs = fireTime.instantMs + (index + 1) * followUpMin * MS_PER_MINUTE;
    return { kind: 'followUp', id, schedule, fireTime, fireAtMs };
  });
}

/** Returns the snooze or the remaining follow-ups of each open occurrence. */
function listOpenCandidates(schedule: NotificationSchedule, input: QueueInput): Candidate[] {
  return input
    .listOpenOccurrences(schedule)
    .flatMap((occurrence): Candidate[] => {
      const { localDue } = parseOccurrenceKey(occurrence.id);
      const fireTime = { instantMs: Date.parse(occurrence.dueAt), localDue };
      const snoozeUntilMs = getSnoozeUntilMs(occurrence);
      if (snoozeUntilMs !== null) {
        return [{ kind: 'snooze', schedule, fireTime, fireAtMs: snoozeUntilMs }];
      }
      // After the clock is set back, the occurrence is the next one and gets its follow-ups as such.
      return fireTime.instantMs <= input.nowMs ? listFollowUps(schedule, fireTime) : [];
    })
    .filter(({ fireAtMs }) => fireAtMs > getPlanStartMs(input));
}

function listRepeating(schedule: NotificationSchedule, input: QueueInput): Candidate[] {
  const startMs = getPlanStartMs(input);
  const findNext = (afterMs: number) =>
    findUpcomingFireTime(schedule, Math.max(afterMs, startMs), input);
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
      ...listOpenCandidates(schedule, input),
      ...findDated(schedule, getPlanStartMs(input), 'first'),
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
      const { kind, schedule, fireTime, fireAtMs } = candidate;
      removeCandidate(candidate);
      if (kind === 'first') {
        listFollowUps(schedule, fireTime).forEach(insertCandidate);
      }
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
