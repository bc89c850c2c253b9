import { createFakeCorePorts, type FakeDeviceOptions } from './create-fake-core-ports';
import { createFakeDeliveryPorts } from './create-fake-delivery-ports';
import { createFakeTonePorts } from './create-fake-tone-ports';
import { createFakeWidgetPorts } from './create-fake-widget-ports';
import { createFakeRatePorts } from './create-fake-rate-ports';
import { createFakeCodePorts } from './create-fake-code-ports';
import { createFakeFilePorts } from './create-fake-file-ports';
import { createFakeArchivePorts } from './create-fake-archive-ports';
import { createFakeDevicePorts } from './create-fake-device-ports';

export type FakePorts = ReturnType<typeof createFakePorts>;

/** Every service port, with the controls of its fake. Loads without React Native. */
export function createFakePorts(options: FakeDeviceOptions = {}) {
  const corePorts = createFakeCorePorts(options);
  const basePorts = { ...corePorts, ...createFakeFilePorts(corePorts) };
  return {
    ...basePorts,
    ...createFakeDeliveryPorts(corePorts),
    ...createFakeTonePorts(corePorts),
    ...createFakeWidgetPorts(corePorts),
    ...createFakeRatePorts(corePorts),
    ...createFakeCodePorts(basePorts),
    ...createFakeArchivePorts(basePorts),
    ...createFakeDevicePorts(basePorts),
  };
}
