import { MS_PER_DAY, MS_PER_MINUTE } from '../../src/lib/calendar';
import {
  getSnoozeId,
  listFollowUpIds,
  type NotificationRequest,
} from '../../src/lib/notifications/request';
import type { NotificationEvent, StoredResponse } from '../../src/ports/notification-scheduler';
import type { FakeCorePorts } from './create-fake-core-ports';
import {
  createFakeNotificationCenter,
  type FakeDeliveryPermissions,
} from './fake-notification-center';

type EventHandler = (event: NotificationEvent) => Promise<void>;

/** Stands in for each platform's notification library, the local native module and the OS. */
export function createFakeNotificationScheduler(
  corePorts: FakeCorePorts,
  permissions: FakeDeliveryPermissions,
) {
  const { clock, idGenerator, platform } = corePorts;
  const isAndroid = platform === 'android';
  const center = createFakeNotificationCenter(corePorts, permissions);
  const { alarms, displayed } = center;
  const storedResponses = new Map<string, StoredResponse>();
  const background = {
    /** Starts the app's process, as Android does for an event and iOS never has to. */
    startProcess: () => {},
    /** True when Android ends the run of a delivery before it has done anything. */
    isRunDropped: () => false,
  };
  let handleEvent: EventHandler | null = null;
  let latestRun = Promise.resolve();
  let recoveryAlarmMs = Infinity;
  let isPoweredOn = true;
  let lastTime = { nowMs: clock.getNowMs(), timeZone: clock.getTimeZone() };

  function sendEvent(event: NotificationEvent): Promise<void> {
    if (handleEvent === null && (isAndroid || event.type === 'open')) {
      background.startProcess();
    }
    latestRun = handleEvent?.(event) ?? latestRun;
    return latestRun;
  }

  function fireDueAlarms(): void {
    for (const request of center.fireDueAlarms()) {
      if (!background.isRunDropped()) {
        void sendEvent({ type: 'delivered', request });
      }
    }
    if (recoveryAlarmMs <= clock.getNowMs()) {
      recoveryAlarmMs = clock.getNowMs() + MS_PER_DAY;
      void sendEvent({ type: 'systemChange' });
    }
  }

  clock.subscribeToChanges(() => {
    const time = { nowMs: clock.getNowMs(), timeZone: clock.getTimeZone() };
    const isTimeChanged = time.timeZone !== lastTime.timeZone || time.nowMs < lastTime.nowMs;
    lastTime = time;
    if (isTimeChanged && isAndroid) {
      void sendEvent({ type: 'systemChange' });
    } else if (isTimeChanged) {
      center.listAlarms().forEach(({ request }) => center.setAlarm(request));
    }
    if (isPoweredOn) {
      fireDueAlarms();
    }
  });

  /** Mirrors NotificationResponseHandler.swift. */
  function storeResponse(request: NotificationRequest, type: StoredResponse['type']): void {
    const id = idGenerator.createId();
    const respondedAtMs = clock.getNowMs();
    storedResponses.set(id, { id, type, request, respondedAtMs });
    listFollowUpIds(request.occurrenceKey).forEach((followUpId) => alarms.delete(followUpId));
    for (const other of displayed.values()) {
      if (other.occurrenceKey === request.occurrenceKey) {
        displayed.delete(other.id);
      }
    }
    const snoozeId = getSnoozeId(request.id);
    if (type === 'snooze' && request.actions !== null) {
      const instantMs = respondedAtMs + request.actions.snoozeMin * MS_PER_MINUTE;
      center.setAlarm({ ...request, id: snoozeId, trigger: { kind: 'instant', instantMs } });
    } else {
      alarms.delete(snoozeId);
    }
  }

  function respondToRequest(request: NotificationRequest, type: 'done' | 'snooze' | 'open') {
    displayed.delete(request.id);
    if (isAndroid || type === 'open') {
      return sendEvent({ type, request });
    }
    storeResponse(request, type);
    return sendEvent({ type: 'systemChange' });
  }

  function clearAlarms(): void {
    alarms.forEach((alarm) => (alarm.fireAtMs = Infinity));
    displayed.clear();
    recoveryAlarmMs = Infinity;
    handleEvent = null;
  }

  return {
    listPending: async () => [...alarms.values()].map(({ request }) => request),
    listDisplayed: async () => [...displayed.values()],
    scheduleNotification: async (request: NotificationRequest) => center.setAlarm(request),
    cancelNotifications: async (ids: string[]) => ids.forEach((id) => alarms.delete(id)),
    dismissNotifications: async (ids: string[]) => ids.forEach((id) => displayed.delete(id)),
    listStoredResponses: async () => [...storedResponses.values()],
    deleteStoredResponse: async (id: string) => void storedResponses.delete(id),
    setEventHandler(handler: EventHandler): void {
      handleEvent = handler;
      recoveryAlarmMs = isAndroid ? clock.getNowMs() + MS_PER_DAY : Infinity;
    },

    /** Every notification shown so far, oldest first. */
    deliveries: center.deliveries,
    conditions: center.conditions,
    background,
    /** The pending requests, soonest first. */
    getPending: () => center.listAlarms().map(({ request }) => request),
    getDisplayed: () => [...displayed.values()],
    getNextFireMs: () => center.findSoonestAlarm()?.fireAtMs ?? null,
    getRecoveryAlarmMs: () => recoveryAlarmMs,
    areAlarmsExact: () => center.listAlarms().every(({ isExact }) => isExact),
    respondToRequest,
    /** Resolves once the app has handled the latest event. */
    waitUntilIdle: () => latestRun,

    async pressNotification(id: string, type: 'done' | 'snooze' | 'open'): Promise<void> {
      const request = displayed.get(id);
      if (request === undefined) {
        throw new Error(`id must name a displayed notification, received "${id}"`);
      }
      return respondToRequest(request, type);
    },

    stopProcess(): void {
      handleEvent = null;
    },

    /** Android: clears every alarm, although the requests are still listed. */
    forceStop: clearAlarms,

    /** Android: the user revokes the access, which ends the process and clears exact alarms. */
    clearExactAlarms(): void {
      center.listAlarms().forEach((alarm) => alarm.isExact && (alarm.fireAtMs = Infinity));
      handleEvent = null;
    },

    /** Android: keeps the phone off for `durationMs`. At boot, alarms up to a day late fire. */
    rebootPhone(durationMs: number): void {
      clearAlarms();
      isPoweredOn = false;
      clock.advanceTime(durationMs);
      isPoweredOn = true;
      for (const { request } of center.listAlarms()) {
        if (request.trigger.instantMs < clock.getNowMs() - MS_PER_DAY) {
          alarms.delete(request.id);
        } else {
          center.setAlarm(request);
        }
      }
      fireDueAlarms();
      void sendEvent({ type: 'systemChange' });
    },
  };
}
