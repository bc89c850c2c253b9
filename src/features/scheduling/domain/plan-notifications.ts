import { MS_PER_DAY } from '../../../lib/calendar/index.ts';
import type { NotificationRequest } from '../../../lib/notifications/request.ts';
import { listFireTimes } from '../../../lib/recurrence/index.ts';
import {
  createCandidateQueue,
  type Candidate,
  type CandidateQueue,
  type QueueInput,
} from './candidate-queue.ts';
import { createNoticeRequest, createRequest, type RequestContext } from './create-request.ts';
import { EXTRA_REQUEST_COUNT, REQUEST_BUDGET, type DeliveryLimits } from './delivery-limits.ts';
import { listSpareFollowUps } from './list-spare-follow-ups.ts';

const SHORTEST_MONTH_MS = 28 * MS_PER_DAY;

export interface PlanInput extends QueueInput, RequestContext {
  limits: DeliveryLimits;
  /** Requests that stay pending besides the plan, and count toward `limits.maxRequestCount`. */
  lateRequestCount: number;
}

export interface NotificationPlan {
  requests: NotificationRequest[];
  /** When the next reminder fires, or null when there is none. */
  nextFireMs: number | null;
  /** The first occurrence without a request, or null when the requests cover every one. */
  firstUnscheduledMs: number | null;
}

function takeSoonest(queue: CandidateQueue, { limits, lateRequestCount, nowMs }: PlanInput) {
  const maxCount = limits.maxRequestCount - EXTRA_REQUEST_COUNT - lateRequestCount;
  const selected: Candidate[] = [];
  const overQuota: Candidate[] = [];
  const countsByGroup = new Map<string | undefined, number>();
  let followUpCount = 0;
  while (selected.length < maxCount) {
    const candidate = queue.candidates[0];
    if (candidate === undefined) {
      break;
    }
    if (selected.length >= REQUEST_BUDGET && candidate.fireAtMs > nowMs + limits.extensionMs) {
      break;
    }
    if (candidate.kind === 'followUp') {
      followUpCount += 1;
      if (followUpCount > limits.maxFollowUpCount) {
        queue.removeCandidate(candidate);
        continue;
      }
    }
    const quota = candidate.schedule.requestQuota;
    const groupCount = countsByGroup.get(quota?.group) ?? 0;
    if (quota !== undefined && groupCount >= quota.maxRequestCount) {
      queue.removeCandidate(candidate);
      overQuota.push(candidate);
    } else {
      countsByGroup.set(quota?.group, groupCount + 1);
      selected.push(queue.takeCandidate(candidate));
    }
  }
  return { selected, overQuota };
}

/** True for the first day of a Ramadan-only alert, which is yearly although it then fires daily. */
function isSeasonStart({ schedule, fireAtMs }: Candidate): boolean {
  return (
    schedule.rule === null &&
    schedule.findNextFireTime(fireAtMs - SHORTEST_MONTH_MS)?.instantMs === fireAtMs
  );
}

/** True for one-time, monthly and yearly schedules, and for a document's warning and expiry. */
function isInfrequent(candidate: Candidate): boolean {
  const { schedule, fireAtMs } = candidate;
  // Consecutive days, such as the 13th to the 15th, would make this one look frequent.
  if (schedule.rule?.repeat === 'hijriMonthly' || isSeasonStart(candidate)) {
    return true;
  }
  const thirdFireTime = listFireTimes(schedule.findNextFireTime, fireAtMs, 2)[1];
  return thirdFireTime === undefined || thirdFireTime.instantMs - fireAtMs > SHORTEST_MONTH_MS;
}

/** Takes the next occurrence of infrequent schedules that have no request, important first. */
function takeExtras(queue: CandidateQueue): Candidate[] {
  const unrequested = queue.candidates.filter(({ kind }) => kind === 'first');
  const important = unrequested.filter(({ schedule }) => schedule.isImportant);
  const normal = unrequested.filter(({ schedule }) => !schedule.isImportant);
  const extras: Candidate[] = [];
  for (const candidate of [...important, ...normal]) {
    if (extras.length < EXTRA_REQUEST_COUNT && isInfrequent(candidate)) {
      extras.push(queue.takeCandidate(candidate));
    }
  }
  return extras;
}

/** Returns the requests that should be pending. docs/reminders.md states the rules. */
export function planNotifications(input: PlanInput): NotificationPlan {
  const queue = createCandidateQueue(input, input.limits);
  const nextFireMs = queue.candidates[0]?.fireAtMs ?? null;
  const { selected, overQuota } = takeSoonest(queue, input);
  const taken = [...selected, ...takeExtras(queue)];
  if (!input.limits.isRunOnDelivery) {
    // No delivery will plan the follow-ups of later occurrences, so they get the unused requests.
    const spareCount = input.limits.maxRequestCount - input.lateRequestCount - taken.length;
    taken.push(...listSpareFollowUps({ taken, remaining: queue.candidates, spareCount }, input));
  }
  const requests = taken.map((candidate) => createRequest(candidate, input));

  // A candidate over its quota left the queue before everything that takeSoonest left in it.
  const firstUnscheduled = overQuota[0] ?? queue.candidates.find(({ kind }) => kind !== 'followUp');
  const firstUnscheduledMs = firstUnscheduled?.fireAtMs ?? null;
  if (firstUnscheduledMs !== null && !input.limits.isRunOnDelivery) {
    requests.push(createNoticeRequest(firstUnscheduledMs, input));
  }
  return { requests, nextFireMs, firstUnscheduledMs };
}
