import { getLocalTimeZone } from '@internationalized/date';
import { AppState, Linking, Platform, processColor } from 'react-native';

import {
  buildNativeLocales,
  installExpoModules,
  installTurboModules,
} from '../../../test/native/install-native-modules';
import type { CorePorts, PlatformName } from '../../ports/core-ports';

const mockStoredValues = new Map<string, string>();
const mockMmkvFactory = {
  initializeMMKV: jest.fn(),
  createMMKV: jest.fn(() => ({
    getString: (key: string) => mockStoredValues.get(key),
    set: (key: string, value: string) => mockStoredValues.set(key, value),
    remove: (key: string) => mockStoredValues.delete(key),
    getAllKeys: () => [...mockStoredValues.keys()],
    checkContentChanged() {},
  })),
};
jest.mock('react-native-nitro-modules', () => ({
  NitroModules: {
    createHybridObject: (name: string) =>
      name === 'MMKVFactory'
        ? mockMmkvFactory
        : { getBaseDirectory: () => '/Documents/mmkv', getAppGroupDirectory: () => undefined },
  },
}));
// With this variable set, react-native-mmkv bypasses its native module for a mock of its own.
delete process.env.JEST_WORKER_ID;

const localize = {
  getLocales: () => buildNativeLocales(['ur', 'ar']),
  getCountry: () => 'QA',
  getTimeZone: jest.fn(),
  uses24HourClock: () => true,
};
const appearance = {
  getColorScheme: () => 'light',
  setColorScheme: jest.fn(),
  addListener() {},
  removeListeners() {},
};
const location = {
  getForegroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
};
const haptics = { selectionAsync: jest.fn(), impactAsync: jest.fn(), notificationAsync: jest.fn() };
const clipboard = { setStringAsync: jest.fn() };
const systemUi = { setBackgroundColorAsync: jest.fn() };
installTurboModules({ RNLocalize: localize, Appearance: appearance });
installExpoModules({
  ExpoApplication: { nativeApplicationVersion: '1.2.3' },
  ExpoClipboard: clipboard,
  ExpoCrypto: { getRandomValues: (bytes: Uint8Array) => bytes.fill(0xab) },
  ExpoCryptoAES: { EncryptionKey: class {}, SealedData: class {} },
  ExpoHaptics: haptics,
  ExpoLocation: location,
  ExpoSystemUI: systemUi,
});
const { createCorePorts } = require('./create-core-ports');

let ports: CorePorts;

beforeEach(() => {
  jest.useFakeTimers({ now: Date.parse('2027-01-10T12:20:45Z') });
  jest.clearAllMocks();
  mockStoredValues.clear();
  localize.getTimeZone.mockReturnValue('Asia/Qatar');
  ports = createCorePorts(Platform.OS as PlatformName);
});

afterEach(() => jest.useRealTimers());

describe('keyValueStore', () => {
  it('opens MMKV in its default directory, and recovers from corruption', () => {
    expect(mockMmkvFactory.createMMKV).toHaveBeenCalledWith({
      id: 'reminders-toolbox',
      recoveryStrategy: 'recover-on-error',
    });
  });

  it('returns a stored string', () => {
    ports.keyValueStore.setString('title', 'دواء');

    expect(ports.keyValueStore.getString('title')).toBe('دواء');
  });

  it('lists the keys that were not removed', () => {
    ports.keyValueStore.setString('first', '1');
    ports.keyValueStore.setString('second', '2');

    ports.keyValueStore.removeKey('first');

    expect(ports.keyValueStore.listKeys()).toEqual(['second']);
  });
});

describe('clock', () => {
  it('notifies at the start of each minute', () => {
    const tickTimes: string[] = [];
    ports.clock.subscribe(() => tickTimes.push(new Date(ports.clock.getNowMs()).toISOString()));

    jest.advanceTimersByTime(80_000);

    expect(tickTimes).toEqual(['2027-01-10T12:21:00.000Z', '2027-01-10T12:22:00.000Z']);
  });

  it('reads the time zone from the OS on every call', () => {
    localize.getTimeZone.mockReturnValue('Europe/London');

    expect(ports.clock.getTimeZone()).toBe('Europe/London');
  });

  it('overrides the local zone of the date library', () => {
    expect(getLocalTimeZone()).toBe('Asia/Qatar');
  });
});

describe('locationPermission', () => {
  it.each([
    { granted: true, canAskAgain: true, expectedStatus: 'granted' },
    { granted: false, canAskAgain: true, expectedStatus: 'undetermined' },
    { granted: false, canAskAgain: false, expectedStatus: 'denied' },
  ])('is $expectedStatus', async ({ expectedStatus, ...response }) => {
    location.getForegroundPermissionsAsync.mockResolvedValue(response);

    expect(await ports.locationPermission.getStatus()).toBe(expectedStatus);
  });

  it('accepts a grant of coarse location', async () => {
    const response = { granted: true, canAskAgain: true, android: { accuracy: 'coarse' } };
    location.requestForegroundPermissionsAsync.mockResolvedValue(response);

    expect(await ports.locationPermission.requestPermission()).toBe('granted');
  });

  it('opens the settings page of the app', async () => {
    await ports.locationPermission.openSettings();

    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  });
});

describe('locationProvider', () => {
  const DOHA_POSITION = { coords: { latitude: 25.29, longitude: 51.53 } };

  beforeEach(() => location.getLastKnownPositionAsync.mockResolvedValue(null));

  it('uses a recent position without a new fix', async () => {
    location.getLastKnownPositionAsync.mockResolvedValue(DOHA_POSITION);

    expect(await ports.locationProvider.getApproximateLocation()).toEqual({
      lat: 25.29,
      lon: 51.53,
    });
    expect(location.getCurrentPositionAsync).not.toHaveBeenCalled();
  });

  it('requests a low-accuracy fix without a recent position', async () => {
    location.getCurrentPositionAsync.mockResolvedValue(DOHA_POSITION);

    expect(await ports.locationProvider.getApproximateLocation()).toEqual({
      lat: 25.29,
      lon: 51.53,
    });
    expect(location.getCurrentPositionAsync).toHaveBeenCalledWith({ accuracy: 2 });
  });

  it('returns null when location services are off', async () => {
    location.getCurrentPositionAsync.mockRejectedValue(new Error('Location services are disabled'));

    expect(await ports.locationProvider.getApproximateLocation()).toBeNull();
  });

  it('returns null after 20 seconds without a fix', async () => {
    location.getCurrentPositionAsync.mockReturnValue(new Promise(() => {}));

    const coordinates = ports.locationProvider.getApproximateLocation();
    await jest.advanceTimersByTimeAsync(20_000);

    expect(await coordinates).toBeNull();
  });
});

describe('haptics', () => {
  it.each([
    ['selection', 'selectionAsync', []],
    ['light', 'impactAsync', ['light']],
    ['medium', 'impactAsync', ['medium']],
    ['success', 'notificationAsync', ['success']],
    ['error', 'notificationAsync', ['error']],
  ] as const)('plays %s with %s', (effect, functionName, expectedArguments) => {
    ports.haptics.playEffect(effect);

    expect(haptics[functionName].mock.calls).toEqual([expectedArguments]);
  });
});

describe('systemAppearance', () => {
  it.each([
    ['system', 'auto'],
    ['dark', 'dark'],
  ] as const)('sets the color scheme for the %s theme to %s', (preference, expectedScheme) => {
    ports.systemAppearance.applyTheme({ preference, backgroundColor: '#141011' });

    expect(appearance.setColorScheme).toHaveBeenCalledWith(expectedScheme);
  });

  it('colors the root view', () => {
    ports.systemAppearance.applyTheme({ preference: 'dark', backgroundColor: '#141011' });

    expect(systemUi.setBackgroundColorAsync).toHaveBeenCalledWith(processColor('#141011'));
  });
});

describe('appLifecycle', () => {
  it('notifies only when the app becomes active', () => {
    const listener = jest.fn();
    ports.appLifecycle.subscribeToForeground(listener);
    const [, emitState] = jest.mocked(AppState.addEventListener).mock.lastCall;

    (['inactive', 'background', 'active'] as const).forEach((state) => emitState(state));

    expect(listener).toHaveBeenCalledTimes(1);
  });
});

describe('createCorePorts', () => {
  it('creates version 4 UUIDs from the native random bytes', () => {
    expect(ports.idGenerator.createId()).toBe('abababab-abab-4bab-abab-abababababab');
  });

  it('lists the device languages in order of preference', () => {
    expect(ports.deviceLocale.listLanguageCodes()).toEqual(['ur', 'ar']);
  });

  it('copies text to the clipboard', async () => {
    await ports.clipboard.copyText('secret');

    expect(clipboard.setStringAsync.mock.lastCall[0]).toBe('secret');
  });

  it('reports the version of the installed binary', () => {
    expect(ports.appVersion).toBe('1.2.3');
  });
});
