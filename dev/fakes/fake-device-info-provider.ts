import type { PlatformName } from '../../src/ports/core-ports';
import type {
  DeviceInfoProvider,
  DeviceReport,
  SensorReadings,
} from '../../src/ports/device-info-provider';

const ANDROID_REPORT: DeviceReport = {
  manufacturer: 'Example Mobile',
  model: 'Dune 8',
  processor: 'EX-8300',
  coreCount: 9,
  architecture: 'arm64-v8a',
  display: { widthPx: 1080, heightPx: 2400, maxRefreshRateHz: 120 },
  osVersion: '16',
  apiLevel: 36,
  securityPatchDate: '2026-12-05',
  buildId: 'EX1A.261205.004',
  kernelVersion: '6.1.145-android14-11-g3f2a9c41d7e0-ab13958210',
  uptimeMs: (3 * 24 + 5) * 3_600_000,
  totalMemoryBytes: 8e9,
  availableMemoryBytes: 3.36e9,
  totalStorageBytes: 128e9,
  availableStorageBytes: 37e9,
  batteryLevel: 0.78,
  batteryState: 'discharging',
  batteryHealth: 'good',
  batteryTemperatureCelsius: 31.4,
  batteryVoltageVolts: 4.12,
  batteryTechnology: 'Li-ion',
  batteryCycleCount: 212,
  isLowPowerMode: false,
  sensors: [
    { name: 'EX456 Accelerometer', vendor: 'Example Sensors' },
    { name: 'EX456 Gyroscope', vendor: 'Example Sensors' },
    { name: 'EX56 Magnetometer', vendor: 'Example Sensors' },
    { name: 'EX37 Ambient Light', vendor: 'Example Optics' },
    { name: 'EX37 Proximity (wake-up)', vendor: 'Example Optics' },
    { name: 'EX20 Pressure', vendor: 'Example Sensors' },
    { name: 'Rotation Vector', vendor: 'Example Mobile' },
    { name: 'Step Counter', vendor: 'Example Mobile' },
  ],
};

/** iOS discloses no battery health, available memory, processor name or sensor list. */
const IOS_REPORT: DeviceReport = {
  manufacturer: 'Example Mobile',
  model: 'Pearl 17',
  coreCount: 6,
  architecture: 'arm64e',
  display: { widthPx: 1206, heightPx: 2622, maxRefreshRateHz: 120 },
  osVersion: '26.2',
  buildId: '23C55',
  totalMemoryBytes: 8e9,
  totalStorageBytes: 256e9,
  availableStorageBytes: 141e9,
  batteryLevel: 0.8,
  batteryState: 'charging',
  isLowPowerMode: false,
};

const IOS_READINGS: SensorReadings = { accelerometer: 9.81, gyroscope: 0.02, magnetometer: 44.2 };
const ANDROID_READINGS = { ...IOS_READINGS, light: 320, proximity: 5, pressure: 1018.4 };

export function createFakeDeviceInfoProvider(platform: PlatformName) {
  const listeners = new Set<(readings: SensorReadings) => void>();
  let readings = platform === 'android' ? ANDROID_READINGS : IOS_READINGS;
  const provider = {
    report: { ...(platform === 'android' ? ANDROID_REPORT : IOS_REPORT) },
    readReport: async (): Promise<DeviceReport> => provider.report,
    subscribeToSensors(listener: (readings: SensorReadings) => void) {
      listeners.add(listener);
      listener(readings);
      return () => void listeners.delete(listener);
    },
    emitReadings(newReadings: SensorReadings) {
      readings = newReadings;
      listeners.forEach((listener) => listener(readings));
    },
    getSensorListenerCount: () => listeners.size,
  };
  return provider satisfies DeviceInfoProvider;
}
