import type { NotificationRequest } from '../../src/lib/notifications/request';
import type { NotificationEvent } from '../../src/ports/notification-scheduler';
import type { FakeCorePorts } from './create-fake-core-ports';
import type { FakePermissionManager } from './fake-permission-manager';

const IOS_MAX_PENDING_COUNT = 64;

export function createFakeNotificationScheduler(
  { clock, platform }: FakeCorePorts,
  permission: FakePermissionManager,
) {
  const pending = new Map<string, NotificationRequest>();
  const displayed = new Map<string, NotificationRequest>();
  const deliveries: { request: NotificationRequest; deliveredAtMs: number }[] = [];
  let handleEvent = async (_event: NotificationEvent) => {};

  const getPending = () =>
    [...pending.values()].sort(
      (first, second) => first.trigger.instantMs - second.trigger.instantMs,
    );

  clock.subscribeToChanges(() => {
    for (const request of getPending().filter(
      ({ trigger }) => trigger.instantMs <= clock.getNowMs(),
    )) {
      pending.delete(request.id);
      if (permission.status === 'granted') {
        displayed.set(request.id, request);
        deliveries.push({ request, deliveredAtMs: request.trigger.instantMs });
        void handleEvent({ type: 'delivered', request });
      }
    }
  });

  return {
    listPending: async () => getPending(),
    listDisplayed: async () => [...displayed.values()],
    async scheduleNotification(request: NotificationRequest): Promise<void> {
      pending.set(request.id, request);
      if (platform === 'ios') {
        getPending()
          .slice(IOS_MAX_PENDING_COUNT)
          .forEach(({ id }) => pending.delete(id));
      }
    },
    cancelNotifications: async (ids: string[]) => ids.forEach((id) => pending.delete(id)),
    dismissNotifications: async (ids: string[]) => ids.forEach((id) => displayed.delete(id)),
    setEventHandler(handler: typeof handleEvent): void {
      handleEvent = handler;
    },

    /** Every notification shown so far, oldest first. */
    deliveries,
    /** The pending requests, soonest first. */
    getPending,
    getDisplayed: () => [...displayed.values()],
    getNextFireMs: () => getPending()[0]?.trigger.instantMs ?? null,
    async pressNotification(id: string, type: 'done' | 'snooze' | 'open'): Promise<void> {
      const request = displayed.get(id);
      if (request === undefined) {
        throw new Error(`id must name a displayed notification, received "${id}"`);
      }
      displayed.delete(id);
      await handleEvent({ type, request });
    },
  };
}
