import { createMutableValue } from '../../src/lib/events';
import type { DeliveryPorts } from '../../src/ports/delivery-ports';
import type { FakeCorePorts } from './create-fake-core-ports';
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
    importantAlertAccess: createFakePermissionManager('granted'),
    exactAlarmAccess: createAndroidAccess(),
    batteryExemption: createAndroidAccess(),
    hibernationExemption: createAndroidAccess(),
  };
  const ports = {
    ...permissions,
    notificationScheduler: createFakeNotificationScheduler(corePorts, permissions),
    alertWindow: isAndroid ? createFakeAlertWindow() : null,
  };
  return ports satisfies DeliveryPorts;
}
