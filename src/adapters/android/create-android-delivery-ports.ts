import notifee, { AuthorizationStatus, type NotificationSettings } from 'react-native-notify-kit';

import type { DeliveryPorts } from '../../ports/delivery-ports';
import type { PermissionStatus } from '../../ports/permission-manager';
import { notifyKitScheduler } from './notify-kit-scheduler';

function toPermissionStatus({ authorizationStatus }: NotificationSettings): PermissionStatus {
  if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) {
    return 'undetermined';
  }
  return authorizationStatus === AuthorizationStatus.DENIED ? 'denied' : 'granted';
}

export function createAndroidDeliveryPorts(): DeliveryPorts {
  return {
    notificationScheduler: notifyKitScheduler,
    notificationPermission: {
      getStatus: async () => toPermissionStatus(await notifee.getNotificationSettings()),
      requestPermission: async () => toPermissionStatus(await notifee.requestPermission()),
      openSettings: () => notifee.openNotificationSettings(),
    },
  };
}
