import { AppRegistry } from 'react-native';
import notifee, { EventType, type Event } from 'react-native-notify-kit';

import type { NotificationEvent } from '../../../ports/notification-scheduler';
import { parseNotificationData } from '../../core/notification-data';
import { OPEN_ACTION_ID } from './notify-kit-notification';

/** The headless task that ReconcileTask.kt starts. */
const RECONCILE_TASK_NAME = 'ReconcileReminders';

/** Every other type is ignored; reconciling on TRIGGER_NOTIFICATION_CREATED would loop. */
function toNotificationEvent({ type, detail }: Event): NotificationEvent | null {
  // Blocked notifications report no delivery, so the plan may have run out by the time of unblocking.
  if (type === EventType.APP_BLOCKED || type === EventType.CHANNEL_BLOCKED) {
    return { type: 'systemChange' };
  }
  const request = parseNotificationData(detail.notification?.data);
  if (request === null) {
    return null;
  }
  switch (type) {
    case EventType.DELIVERED:
    case EventType.DISMISSED:
      // A dismissal makes up for a delivery whose background run Android ended early.
      return { type: 'delivered', request };
    case EventType.PRESS:
      return { type: 'open', request };
    case EventType.ACTION_PRESS:
      return { type: detail.pressAction?.id === 'done' ? 'done' : 'snooze', request };
    default:
      return null;
  }
}

export function subscribeToEvents(handleEvent: (event: NotificationEvent) => Promise<void>): void {
  let lastOpenedId: string | null = null;

  async function forwardEvent(nativeEvent: Event): Promise<void> {
    const event = toNotificationEvent(nativeEvent);
    if (event?.type === 'open') {
      // The tap that starts the app can arrive both as an event and as the initial notification.
      const openedId = `${event.request.id} ${event.request.trigger.instantMs}`;
      if (openedId === lastOpenedId) {
        return;
      }
      lastOpenedId = openedId;
    }
    if (event !== null) {
      await handleEvent(event);
    }
  }

  async function forwardInitialTap(): Promise<void> {
    const initial = await notifee.getInitialNotification();
    // A notification that is read from an old launch intent has no pressAction.
    if (initial?.pressAction?.id === OPEN_ACTION_ID) {
      await forwardEvent({ type: EventType.PRESS, detail: initial });
    }
  }

  notifee.onForegroundEvent((event) => void forwardEvent(event));
  notifee.onBackgroundEvent(forwardEvent);
  AppRegistry.registerHeadlessTask(
    RECONCILE_TASK_NAME,
    () => () => handleEvent({ type: 'systemChange' }),
  );
  void forwardInitialTap();
}
