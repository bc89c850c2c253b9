import { createFakeCorePorts, type FakeDeviceOptions } from './create-fake-core-ports';
import { createFakeDeliveryPorts } from './create-fake-delivery-ports';

export type FakePorts = ReturnType<typeof createFakePorts>;

/** Every service port, with the controls of its fake. Loads without React Native. */
export function createFakePorts(options: FakeDeviceOptions = {}) {
  const corePorts = createFakeCorePorts(options);
  return { ...corePorts, ...createFakeDeliveryPorts(corePorts) };
}
