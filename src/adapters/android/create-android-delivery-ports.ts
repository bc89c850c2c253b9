import { applicationId } from 'expo-application';
import { startActivityAsync } from 'expo-intent-launcher';
import { Linking } from 'react-native';
import notifee, {
  AndroidNotificationSetting,
  AuthorizationStatus,
  type NotificationSettings,
} from 'react-native-notify-kit';

import { reminderAlarmsModule } from '../../../modules/reminder-delivery';
import type { DeliveryPorts } from '../../ports/delivery-ports';
import type { PermissionStatus } from '../../ports/permission-manager';
import { createNotifyKitScheduler } from './delivery/notify-kit-scheduler';

const FULL_SCREEN_SETTINGS_ACTION = 'android.settings.MANAGE_APP_USE_FULL_SCREEN_INTENT';

function toPermissionStatus({ authorizationStatus }: NotificationSettings): PermissionStatus {
  if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) {
    return 'undetermined';
  }
  return authorizationStatus === AuthorizationStatus.DENIED ? 'denied' : 'granted';
}

async function getAccessStatus(name: 'alarm' | 'fullScreenIntent'): Promise<PermissionStatus> {
  const { android } = await notifee.getNotificationSettings();
  return android[name] === AndroidNotificationSetting.DISABLED ? 'denied' : 'granted';
}

export function createAndroidDeliveryPorts(): DeliveryPorts {
  return {
    notificationScheduler: createNotifyKitScheduler(),
    notificationPermission: {
      getStatus: async () => toPermissionStatus(await notifee.getNotificationSettings()),
      requestPermission: async () => toPermissionStatus(await notifee.requestPermission()),
      openSettings: () => notifee.openNotificationSettings(),
    },
    notificationChannels: {
      listBlockedIds: async () =>
        (await notifee.getChannels()).filter(({ blocked }) => blocked).map(({ id }) => id),
      openSettings: (channelId) => notifee.openNotificationSettings(channelId),
    },
    exactAlarmAccess: {
      getStatus: () => getAccessStatus('alarm'),
      openSettings: () => notifee.openAlarmPermissionSettings(),
    },
    importantAlertAccess: {
      getStatus: () => getAccessStatus('fullScreenIntent'),
      async openSettings() {
        await startActivityAsync(FULL_SCREEN_SETTINGS_ACTION, { data: `package:${applicationId}` });
      },
    },
    batteryExemption: {
      getStatus: async () =>
        (await notifee.isBatteryOptimizationEnabled()) ? 'denied' : 'granted',
      openSettings: () => notifee.openBatteryOptimizationSettings(),
    },
    hibernationExemption: {
      getStatus: async () =>
        (await reminderAlarmsModule.isExemptFromHibernation()) ? 'granted' : 'denied',
      // The switch is on the app's own page.
      openSettings: () => Linking.openSettings(),
    },
    immediateDelivery: null,
    alertWindow: { closeWindow: () => reminderAlarmsModule.closeAlertActivity() },
  };
}
