import { AppState } from 'react-native';

import { installExpoModules } from '../../../test/native/install-native-modules';

const ANDROID_DETAILS = {
  coreCount: 9,
  displayWidthPx: 1080,
  displayHeightPx: 2400,
  maxRefreshRateHz: 120,
  socModel: 'EX-8300',
  securityPatch: '2026-12-05',
  kernelVersion: '6.1.145',
  uptimeMs: 90_000,
  availableMemoryBytes: 3e9,
  totalStorageBytes: 128e9,
  availableStorageBytes: 37e9,
  batteryHealth: 2,
  batteryTemperatureDecicelsius: 314,
  batteryVoltageMillivolts: 4120,
  batteryTechnology: 'Li-ion',
  batteryCycleCount: 212,
  sensors: [{ name: 'EX456 Accelerometer', vendor: 'Example Sensors' }],
};

const nativeModules = {
  DeviceDetails: {
    readDetails: jest.fn(),
    startSensors: jest.fn(),
    stopSensors: jest.fn(),
    getSensorValues: jest.fn(),
  },
  ExpoBattery: {
    getBatteryLevelAsync: jest.fn(),
    getBatteryStateAsync: jest.fn(),
    isLowPowerModeEnabledAsync: async () => false,
  },
  ExpoDevice: {
    manufacturer: 'Example Mobile',
    modelName: 'Dune 8',
    supportedCpuArchitectures: ['arm64-v8a', 'armeabi-v7a'],
    osVersion: '16',
    osBuildId: 'EX1A.261205.004',
    platformApiLevel: 36,
    totalMemory: 8e9,
  },
};
const { DeviceDetails: nativeDetails, ExpoBattery: nativeBattery } = nativeModules;

installExpoModules(nativeModules);
const { Paths } = require('expo-file-system');
const { nativeDeviceInfoProvider: provider } = require('./native-device-info-provider');

function readReportWith(details: object) {
  nativeDetails.readDetails.mockResolvedValue({ ...ANDROID_DETAILS, ...details });
  return provider.readReport();
}

beforeEach(() => {
  jest.clearAllMocks();
  nativeBattery.getBatteryLevelAsync.mockResolvedValue(0.78);
  nativeBattery.getBatteryStateAsync.mockResolvedValue(2);
});

describe('readReport', () => {
  it('converts the values of the OS to the units of the report', async () => {
    expect(await readReportWith({})).toEqual({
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
      kernelVersion: '6.1.145',
      uptimeMs: 90_000,
      totalMemoryBytes: 8e9,
      availableMemoryBytes: 3e9,
      totalStorageBytes: 128e9,
      availableStorageBytes: 37e9,
      batteryLevel: 0.78,
      batteryState: 'charging',
      batteryHealth: 'good',
      batteryTemperatureCelsius: 31.4,
      batteryVoltageVolts: 4.12,
      batteryTechnology: 'Li-ion',
      batteryCycleCount: 212,
      isLowPowerMode: false,
      sensors: [{ name: 'EX456 Accelerometer', vendor: 'Example Sensors' }],
    });
  });

  it.each([
    ['processor', { socModel: 'unknown' }],
    ['processor', { socModel: null }],
    ['securityPatchDate', { securityPatch: '' }],
    ['display', { displayWidthPx: null, displayHeightPx: null }],
    ['batteryHealth', { batteryHealth: 1 }],
    ['batteryCycleCount', { batteryCycleCount: 0 }],
    ['batteryCycleCount', { batteryCycleCount: -1 }],
    ['batteryTemperatureCelsius', { batteryTemperatureDecicelsius: 0 }],
    ['batteryVoltageVolts', { batteryVoltageMillivolts: 0 }],
    ['batteryTechnology', { batteryTechnology: ' ' }],
  ])('omits %s when the OS returns %j', async (field, details) => {
    expect((await readReportWith(details))[field]).toBeUndefined();
  });

  it('keeps a temperature below freezing', async () => {
    const report = await readReportWith({ batteryTemperatureDecicelsius: -35 });

    expect(report.batteryTemperatureCelsius).toBe(-3.5);
  });

  it('omits an unknown battery level and state', async () => {
    nativeBattery.getBatteryLevelAsync.mockResolvedValue(-1);
    nativeBattery.getBatteryStateAsync.mockResolvedValue(0);

    const { batteryLevel, batteryState } = await readReportWith({});

    expect([batteryLevel, batteryState]).toEqual([undefined, undefined]);
  });

  it('takes the storage figures from the file system when the module has none', async () => {
    jest.spyOn(Paths, 'totalDiskSpace', 'get').mockReturnValue(256e9);
    jest.spyOn(Paths, 'availableDiskSpace', 'get').mockReturnValue(141e9);
    nativeDetails.readDetails.mockResolvedValue({ coreCount: 6 });

    const report = await provider.readReport();

    expect(report).toMatchObject({ totalStorageBytes: 256e9, availableStorageBytes: 141e9 });
  });
});

describe('subscribeToSensors', () => {
  const listener = jest.fn();
  const appStateListeners = new Set<(state: string) => void>();
  const setAppState = (state: string) => appStateListeners.forEach((notify) => notify(state));
  let unsubscribe: () => void;

  beforeEach(() => {
    jest.useFakeTimers();
    jest.spyOn(AppState, 'addEventListener').mockImplementation((_type, appStateListener) => {
      appStateListeners.add(appStateListener);
      return { remove: () => appStateListeners.delete(appStateListener) };
    });
    nativeDetails.getSensorValues.mockReturnValue({ accelerometer: [2, -3, 6], light: [320, 7] });
    unsubscribe = provider.subscribeToSensors(listener);
  });

  afterEach(() => {
    unsubscribe();
    jest.useRealTimers();
  });

  it('reports the magnitude of a vector and the first value of a scalar', () => {
    jest.advanceTimersByTime(500);

    expect(listener.mock.calls).toEqual([[{ accelerometer: 7, light: 320 }]]);
  });

  it.each([
    ['after unsubscribing', () => unsubscribe()],
    ['in the background', () => setAppState('background')],
  ])('stops the sensors %s', (_title, stopListening) => {
    stopListening();
    jest.advanceTimersByTime(2000);

    expect(nativeDetails.stopSensors).toHaveBeenCalledTimes(1);
    expect(listener).not.toHaveBeenCalled();
  });

  it('restarts the sensors on return to the foreground', () => {
    setAppState('background');
    setAppState('active');
    jest.advanceTimersByTime(500);

    expect(nativeDetails.startSensors).toHaveBeenCalledTimes(2);
    expect(listener).toHaveBeenCalledTimes(1);
  });

  it('does not restart the sensors after unsubscribing', () => {
    unsubscribe();
    setAppState('active');

    expect(nativeDetails.startSensors).toHaveBeenCalledTimes(1);
  });
});
