import { getPermissionsAsync, requestPermissionsAsync } from 'expo-notifications';
import { Linking } from 'react-native';

import { reminderResponsesModule } from '../../../modules/reminder-responses';
import type { DeliveryPorts } from '../../ports/delivery-ports';
import { createExpoPermissionManager } from '../core/expo-permission-manager';
import { createExpoNotificationScheduler } from './delivery/expo-notification-scheduler';

export function createIosDeliveryPorts(): DeliveryPorts {
  return {
    notificationScheduler: createExpoNotificationScheduler(),
    notificationPermission: createExpoPermissionManager({
      getPermission: getPermissionsAsync,
      requestPermission: () =>
        requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } }),
    }),
    importantAlertAccess: {
      getStatus: async () =>
        (await reminderResponsesModule.isTimeSensitiveAllowed()) ? 'granted' : 'denied',
      openSettings: () => Linking.openSettings(),
    },
    immediateDelivery: {
      getStatus: async () =>
        (await reminderResponsesModule.isInScheduledSummary()) ? 'denied' : 'granted',
      openSettings: () => Linking.openSettings(),
    },
    notificationChannels: null,
    exactAlarmAccess: null,
    batteryExemption: null,
    hibernationExemption: null,
    alertWindow: null,
  };
}
