import type { DeliveryPorts } from '../../src/ports/delivery-ports';
import type { FakeCorePorts } from './create-fake-core-ports';
import { createFakeNotificationScheduler } from './fake-notification-scheduler';
import { createFakePermissionManager } from './fake-permission-manager';

export function createFakeDeliveryPorts(corePorts: FakeCorePorts) {
  const notificationPermission = createFakePermissionManager();
  const ports = {
    notificationPermission,
    notificationScheduler: createFakeNotificationScheduler(corePorts, notificationPermission),
  };
  return ports satisfies DeliveryPorts;
}
