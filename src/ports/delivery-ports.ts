import type { NotificationScheduler } from './notification-scheduler';
import type { PermissionManager } from './permission-manager';

export interface DeliveryPorts {
  notificationPermission: PermissionManager;
  notificationScheduler: NotificationScheduler;
}
