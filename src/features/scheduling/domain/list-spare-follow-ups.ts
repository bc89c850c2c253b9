import { FOLLOW_UP_COUNT } from '../../../lib/notifications/request.ts';
import { listFireTimes } from '../../../lib/recurrence/index.ts';
import {
  getPlanStartMs,
  listFollowUps,
  type Candidate,
  type QueueInput,
} from './candidate-queue.ts';
import { findUpcomingFireTime } from './find-fire-times.ts';

interface Selection {
  taken: readonly Candidate[];
  /** The candidates that got no request, soonest first. */
  remaining: readonly Candidate[];
  spareCount: number;
}

/** Returns the soonest `spareCount` follow-ups that have no request although their occurrence has. */
export function listSpareFollowUps(
  { taken, remaining, spareCount }: Selection,
  input: QueueInput,
): Candidate[] {
  const takenIds = new Set(taken.map((candidate) => candidate.kind === 'followUp' && candidate.id));
  const schedules = new Set(taken.map(({ schedule }) => schedule));
  // The follow-ups of the next occurrence may be taken already.
  const occurrenceCount = Math.ceil(spareCount / FOLLOW_UP_COUNT) + 1;
  const followUps: Candidate[] = [];
  for (const schedule of schedules) {
    if (schedule.followUpMin === undefined) {
      continue;
    }
    const unscheduled = remaining.find(
      (candidate) => candidate.schedule === schedule && candidate.kind !== 'followUp',
    );
    const findNext = (afterMs: number) => findUpcomingFireTime(schedule, afterMs, input);
    for (const fireTime of listFireTimes(findNext, getPlanStartMs(input), occurrenceCount)) {
      if (fireTime.instantMs < (unscheduled?.fireAtMs ?? Infinity)) {
        followUps.push(...listFollowUps(schedule, fireTime));
      }
    }
  }
  return followUps
    .filter((candidate) => candidate.kind === 'followUp' && !takenIds.has(candidate.id))
    .sort((first, second) => first.fireAtMs - second.fireAtMs)
    .slice(0, Math.max(0, spareCount));
}
