import { toInstantMs } from '../../src/lib/calendar';
import { findNextPatternTime } from '../../src/lib/notifications/calendar-pattern';
import {
  getChannelId,
  resolveDeliveredRequest,
  type NotificationRequest,
} from '../../src/lib/notifications/request';
import type { FakeCorePorts } from './create-fake-core-ports';
import type { FakeNotificationChannels } from './fake-notification-channels';
import type { FakePermissionManager } from './fake-permission-manager';

const IOS_MAX_PENDING_COUNT = 64;
const ANDROID_MAX_ALARM_COUNT = 500;
const ANDROID_MAX_DISPLAYED_COUNT = 50;

interface Alarm {
  request: NotificationRequest;
  /** Infinity once the OS has cleared the alarm while the request is still listed. */
  fireAtMs: number;
  isExact: boolean;
}

export interface FakeDeliveryPermissions {
  notificationPermission: FakePermissionManager;
  notificationChannels: FakeNotificationChannels | null;
  exactAlarmAccess: FakePermissionManager | null;
}

/** The OS's pending and displayed notifications, with each platform's limits. */
export function createFakeNotificationCenter(
  { clock, platform }: FakeCorePorts,
  { notificationPermission, notificationChannels, exactAlarmAccess }: FakeDeliveryPermissions,
) {
  const isAndroid = platform === 'android';
  const alarms = new Map<string, Alarm>();
  const displayed = new Map<string, NotificationRequest>();
  const deliveries: { request: NotificationRequest; deliveredAtMs: number }[] = [];
  const conditions = {
    /** How late each inexact Android alarm fires. */
    getInexactDelayMs: () => 0,
    /** The most requests that the app has tried to keep pending at once. */
    peakPendingCount: 0,
  };

  const listAlarms = () =>
    [...alarms.values()].sort((first, second) => first.fireAtMs - second.fireAtMs || 0);

  function findSoonestAlarm(): Alarm | undefined {
    let soonest: Alarm | undefined;
    for (const alarm of alarms.values()) {
      if (alarm.fireAtMs < (soonest?.fireAtMs ?? Infinity)) {
        soonest = alarm;
      }
    }
    return soonest;
  }

  /** Android knows only instants; iOS evaluates calendar triggers in the current zone. */
  function getTriggerMs({ trigger }: NotificationRequest, afterMs: number): number {
    if (isAndroid || trigger.kind === 'instant') {
      return Math.max(trigger.instantMs, afterMs);
    }
    if (trigger.kind === 'repeating') {
      return findNextPatternTime(trigger.pattern, afterMs, clock.getTimeZone()).instantMs;
    }
    const instantMs = toInstantMs(trigger.dateTime, clock.getTimeZone());
    return instantMs >= afterMs ? instantMs : Infinity;
  }

  function setAlarm(request: NotificationRequest, afterMs = clock.getNowMs()): void {
    if (isAndroid && request.trigger.kind === 'repeating') {
      throw new Error(`trigger of "${request.id}" must not be repeating on Android`);
    }
    if (isAndroid && alarms.size >= ANDROID_MAX_ALARM_COUNT && !alarms.has(request.id)) {
      throw new Error(`"${request.id}" exceeds the limit of ${ANDROID_MAX_ALARM_COUNT} alarms`);
    }
    const isExact = exactAlarmAccess?.status !== 'denied';
    const delayMs = isExact ? 0 : conditions.getInexactDelayMs();
    const fireAtMs = getTriggerMs(request, afterMs) + delayMs;
    alarms.set(request.id, { request, fireAtMs, isExact });
    conditions.peakPendingCount = Math.max(conditions.peakPendingCount, alarms.size);
    if (!isAndroid && alarms.size > IOS_MAX_PENDING_COUNT) {
      listAlarms()
        .slice(IOS_MAX_PENDING_COUNT)
        .forEach((alarm) => alarms.delete(alarm.request.id));
    }
  }

  /** Fires every alarm that is due, and returns the requests that were displayed. */
  function fireDueAlarms(): NotificationRequest[] {
    const shownRequests: NotificationRequest[] = [];
    let alarm = findSoonestAlarm();
    while (alarm !== undefined && alarm.fireAtMs <= clock.getNowMs()) {
      const { request: pendingRequest, fireAtMs } = alarm;
      alarms.delete(pendingRequest.id);
      if (pendingRequest.trigger.kind === 'repeating') {
        setAlarm(pendingRequest, fireAtMs);
      }
      const isFull = isAndroid && displayed.size >= ANDROID_MAX_DISPLAYED_COUNT;
      const isBlocked = notificationChannels?.blockedIds.has(getChannelId(pendingRequest.content));
      if (notificationPermission.status === 'granted' && !isBlocked && !isFull) {
        const request = resolveDeliveredRequest(pendingRequest, fireAtMs, clock.getTimeZone());
        displayed.set(request.id, request);
        deliveries.push({ request, deliveredAtMs: fireAtMs });
        shownRequests.push(request);
      }
      alarm = findSoonestAlarm();
    }
    return shownRequests;
  }

  return {
    alarms,
    displayed,
    deliveries,
    conditions,
    listAlarms,
    findSoonestAlarm,
    setAlarm,
    fireDueAlarms,
  };
}
