import type { AlertWindow } from './alert-window';
import type { NotificationScheduler } from './notification-scheduler';
import type { PermissionManager } from './permission-manager';
import type { SpecialAccess } from './special-access';

/** A port that only Android has is null on iOS. */
export interface DeliveryPorts {
  notificationPermission: PermissionManager;
  notificationScheduler: NotificationScheduler;
  /** Full-screen intents on Android, time-sensitive notifications on iOS. */
  importantAlertAccess: SpecialAccess;
  exactAlarmAccess: SpecialAccess | null;
  batteryExemption: SpecialAccess | null;
  hibernationExemption: SpecialAccess | null;
  alertWindow: AlertWindow | null;
}
