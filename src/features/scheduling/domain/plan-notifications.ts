import type { NotificationRequest } from '../../../lib/notifications/request.ts';
import type { FireTime } from '../../../lib/recurrence/index.ts';
import { findUpcomingFireTime, type OccurrenceContext } from './find-fire-times.ts';
import {
  createOccurrenceKey,
  getSnoozeUntilMs,
  parseOccurrenceKey,
  type Occurrence,
} from './occurrence.ts';
import type { NotificationSchedule } from './schedule.ts';

const REQUEST_BUDGET = 50;

export interface PlanInput extends OccurrenceContext {
  schedules: readonly NotificationSchedule[];
  listOpenOccurrences(schedule: NotificationSchedule): Occurrence[];
  actionLabels: NotificationRequest['actionLabels'];
}

interface Candidate {
  schedule: NotificationSchedule;
  fireTime: FireTime;
}

function createDatedRequest(
  { schedule, fireTime }: Candidate,
  input: PlanInput,
): NotificationRequest {
  const { instantMs, localDue } = fireTime;
  const occurrenceKey = createOccurrenceKey(schedule.id, localDue);
  return {
    id: occurrenceKey,
    occurrenceKey,
    dueAtMs: instantMs,
    trigger:
      schedule.rule === null
        ? { kind: 'instant', instantMs }
        : { kind: 'wallClock', instantMs, dateTime: localDue },
    content: schedule.getContent(fireTime),
    actionLabels: input.actionLabels,
  };
}

function planSnoozes(schedule: NotificationSchedule, input: PlanInput): NotificationRequest[] {
  const requests: NotificationRequest[] = [];
  for (const occurrence of input.listOpenOccurrences(schedule)) {
    const snoozeUntilMs = getSnoozeUntilMs(occurrence);
    if (snoozeUntilMs !== null && snoozeUntilMs > input.nowMs) {
      const { localDue } = parseOccurrenceKey(occurrence.id);
      const fireTime = { instantMs: Date.parse(occurrence.dueAt), localDue };
      requests.push({
        ...createDatedRequest({ schedule, fireTime }, input),
        id: `${occurrence.id}#snooze`,
        trigger: { kind: 'instant', instantMs: snoozeUntilMs },
      });
    }
  }
  return requests;
}

/** Merges the fire times of all schedules in ascending order, up to the budget. */
function selectSoonestCandidates(input: PlanInput): Candidate[] {
  const queue: Candidate[] = [];
  const enqueueNext = (schedule: NotificationSchedule, afterMs: number) => {
    const fireTime = findUpcomingFireTime(schedule, afterMs, input);
    if (fireTime !== null) {
      queue.push({ schedule, fireTime });
    }
  };
  input.schedules.forEach((schedule) => enqueueNext(schedule, input.nowMs));

  const selected: Candidate[] = [];
  while (selected.length < REQUEST_BUDGET) {
    queue.sort((first, second) => first.fireTime.instantMs - second.fireTime.instantMs);
    const candidate = queue.shift();
    if (candidate === undefined) {
      break;
    }
    const quota = candidate.schedule.requestQuota;
    const isInGroup = ({ schedule }: Candidate) => schedule.requestQuota?.group === quota?.group;
    if (quota === undefined || selected.filter(isInGroup).length < quota.maxRequestCount) {
      selected.push(candidate);
      enqueueNext(candidate.schedule, candidate.fireTime.instantMs);
    }
  }
  return selected;
}

/** Returns the requests that should be pending: every snooze, and the soonest occurrences. */
export function planNotifications(input: PlanInput): NotificationRequest[] {
  return [
    ...input.schedules.flatMap((schedule) => planSnoozes(schedule, input)),
    ...selectSoonestCandidates(input).map((candidate) => createDatedRequest(candidate, input)),
  ];
}
