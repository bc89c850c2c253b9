import type { DeviceInfoProvider } from '../../ports/device-info-provider';
import { readDeviceReport } from './read-device-report';
import { subscribeToSensors } from './subscribe-to-sensors';

export const nativeDeviceInfoProvider: DeviceInfoProvider = {
  readReport: readDeviceReport,
  subscribeToSensors,
};
