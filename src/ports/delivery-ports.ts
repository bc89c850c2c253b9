import type { AlertWindow } from './alert-window';
import type { NotificationChannels } from './notification-channels';
import type { NotificationScheduler } from './notification-scheduler';
import type { PermissionManager } from './permission-manager';
import type { SpecialAccess } from './special-access';

/** A port that only one platform has is null on the other. */
export interface DeliveryPorts {
  notificationPermission: PermissionManager;
  notificationScheduler: NotificationScheduler;
  notificationChannels: NotificationChannels | null;
  /** Full-screen intents on Android, time-sensitive notifications on iOS. */
  importantAlertAccess: SpecialAccess;
  exactAlarmAccess: SpecialAccess | null;
  batteryExemption: SpecialAccess | null;
  hibernationExemption: SpecialAccess | null;
  /** Denied while iOS holds the app's notifications back for the Scheduled Summary. */
  immediateDelivery: SpecialAccess | null;
  alertWindow: AlertWindow | null;
}
