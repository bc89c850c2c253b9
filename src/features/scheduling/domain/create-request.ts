import { getLocalDateTime, getTimePart, type LocalTime } from '../../../lib/calendar/index.ts';
import {
  getSnoozeId,
  type NotificationActions,
  type NotificationContent,
  type NotificationRequest,
  type NotificationTrigger,
} from '../../../lib/notifications/request.ts';
import { findNextFireTime } from '../../../lib/recurrence/index.ts';
import { getPlanStartMs, type Candidate } from './candidate-queue.ts';
import { findLatestFireTime } from './find-fire-times.ts';
import { createOccurrenceKey } from './occurrence.ts';
import type { PlanningContext } from './schedule.ts';

export const NOTICE_ID = 'open-app-notice';
const NOTICE_RULE = { repeat: 'daily', startAt: '2000-01-01T20:00' } as const;

/** The parts of a request that depend on the language. */
export interface NotificationTexts {
  actions: NotificationActions;
  noticeContent: NotificationContent;
  formatTime(time: LocalTime): string;
  getChannelName(content: NotificationContent): string;
}

export interface RequestContext extends PlanningContext {
  texts: NotificationTexts;
  /** Pending requests by id whose text is known to be current, which saves translating it again. */
  reusableRequests: ReadonlyMap<string, NotificationRequest>;
}

function getRequestId(candidate: Candidate, occurrenceKey: string): string {
  switch (candidate.kind) {
    case 'repeating':
      return `${candidate.schedule.id}#repeat${candidate.pattern.weekday ?? ''}`;
    case 'snooze':
      return getSnoozeId(occurrenceKey);
    case 'followUp':
      return candidate.id;
    default:
      return occurrenceKey;
  }
}

function getTrigger(candidate: Candidate, timeZone: string): NotificationTrigger {
  const { schedule, fireTime, fireAtMs: instantMs } = candidate;
  if (candidate.kind === 'repeating') {
    return { kind: 'repeating', instantMs, pattern: candidate.pattern };
  }
  if (candidate.kind === 'snooze' || schedule.rule === null) {
    return { kind: 'instant', instantMs };
  }
  // A follow-up keeps to the wall clock too, so that on iOS it travels with its occurrence.
  const dateTime =
    candidate.kind === 'followUp' ? getLocalDateTime(instantMs, timeZone) : fireTime.localDue;
  return { kind: 'wallClock', instantMs, dateTime };
}

export function createRequest(
  candidate: Candidate,
  { reusableRequests, texts, timeZone }: RequestContext,
): NotificationRequest {
  const { schedule, fireTime } = candidate;
  const occurrenceKey = createOccurrenceKey(schedule.id, fireTime.localDue);
  const id = getRequestId(candidate, occurrenceKey);
  const reusableRequest = reusableRequests.get(id);
  if (reusableRequest?.trigger.instantMs === candidate.fireAtMs) {
    return reusableRequest;
  }
  const content = schedule.getContent(fireTime);
  const dueDateTime =
    schedule.rule === null ? getLocalDateTime(fireTime.instantMs, timeZone) : fireTime.localDue;
  return {
    id,
    occurrenceKey,
    revision: schedule.revision,
    dueAtMs: fireTime.instantMs,
    trigger: getTrigger(candidate, timeZone),
    content,
    dueTimeText: texts.formatTime(getTimePart(dueDateTime)),
    channelName: texts.getChannelName(content),
    actions: texts.actions,
  };
}

/** Fires at the last 20:00 before `firstUnscheduledMs`, or at that instant if 20:00 has passed or is paused. */
export function createNoticeRequest(
  firstUnscheduledMs: number,
  context: RequestContext & { pauseEndMs: number },
): NotificationRequest {
  const { texts, timeZone } = context;
  const startMs = getPlanStartMs(context);
  const findNextEvening = (afterMs: number) => findNextFireTime(NOTICE_RULE, afterMs, timeZone);
  const lastEvening = findLatestFireTime(findNextEvening, startMs, firstUnscheduledMs - 1);
  const instantMs = lastEvening?.instantMs ?? firstUnscheduledMs;
  const dateTime = getLocalDateTime(instantMs, timeZone);
  return {
    id: NOTICE_ID,
    occurrenceKey: createOccurrenceKey(NOTICE_ID, dateTime),
    revision: '',
    dueAtMs: instantMs,
    trigger: { kind: 'instant', instantMs },
    content: texts.noticeContent,
    dueTimeText: texts.formatTime(getTimePart(dateTime)),
    channelName: texts.getChannelName(texts.noticeContent),
    actions: null,
  };
}
