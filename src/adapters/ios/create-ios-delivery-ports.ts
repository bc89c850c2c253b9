import { getPermissionsAsync, requestPermissionsAsync } from 'expo-notifications';

import type { DeliveryPorts } from '../../ports/delivery-ports';
import { createExpoPermissionManager } from '../core/expo-permission-manager';
import { expoNotificationScheduler } from './expo-notification-scheduler';

export function createIosDeliveryPorts(): DeliveryPorts {
  return {
    notificationScheduler: expoNotificationScheduler,
    notificationPermission: createExpoPermissionManager({
      getPermission: getPermissionsAsync,
      requestPermission: () =>
        requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } }),
    }),
  };
}
