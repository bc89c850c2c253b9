import { createMutableValue } from '../../src/lib/events';
import type { DeliveryPorts } from '../../src/ports/delivery-ports';
import type { FakeCorePorts } from './create-fake-core-ports';
import { createFakeNotificationChannels } from './fake-notification-channels';
import { createFakeNotificationScheduler } from './fake-notification-scheduler';
import { createFakePermissionManager } from './fake-permission-manager';

function createFakeAlertWindow() {
  const isOpen = createMutableValue(false);
  return { isOpen, closeWindow: async () => isOpen.setValue(false) };
}

export function createFakeDeliveryPorts(corePorts: FakeCorePorts) {
  const isAndroid = corePorts.platform === 'android';
  const createAndroidAccess = () => (isAndroid ? createFakePermissionManager('granted') : null);
  const permissions = {
    notificationPermission: createFakePermissionManager(),
    notificationChannels: isAndroid ? createFakeNotificationChannels() : null,
    importantAlertAccess: createFakePermissionManager('granted'),
    exactAlarmAccess: createAndroidAccess(),
    batteryExemption: createAndroidAccess(),
    hibernationExemption: createAndroidAccess(),
    immediateDelivery: isAndroid ? null : createFakePermissionManager('granted'),
  };
  const ports = {
    ...permissions,
    notificationScheduler: createFakeNotificationScheduler(corePorts, permissions),
    alertWindow: isAndroid ? createFakeAlertWindow() : null,
  };
  return ports satisfies DeliveryPorts;
}
