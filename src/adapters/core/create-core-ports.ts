import { nativeApplicationVersion } from 'expo-application';
import { setStringAsync } from 'expo-clipboard';
import { getRandomValues } from 'expo-crypto';
import { getForegroundPermissionsAsync, requestForegroundPermissionsAsync } from 'expo-location';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { AppState, Appearance } from 'react-native';
import { getCountry, getLocales, uses24HourClock } from 'react-native-localize';
import { v4 as createUuid } from 'uuid';

import type { CorePorts, PlatformName } from '../../ports/core-ports';
import { expoHaptics } from './expo-haptics';
import { expoLocationProvider } from './expo-location-provider';
import { createExpoNetworkStatus } from './expo-network-status';
import { createExpoPermissionManager } from './expo-permission-manager';
import { createMmkvKeyValueStore } from './mmkv-key-value-store';
import { createSystemClock } from './system-clock';

export function createCorePorts(platform: PlatformName): CorePorts {
  return {
    platform,
    appVersion: nativeApplicationVersion ?? '',
    appLifecycle: {
      subscribeToForeground(listener) {
        const subscription = AppState.addEventListener('change', (state) => {
          if (state === 'active') {
            listener();
          }
        });
        return () => subscription.remove();
      },
    },
    clipboard: { copyText: async (text) => void (await setStringAsync(text)) },
    clock: createSystemClock(),
    deviceLocale: {
      listLanguageCodes: () => getLocales().map(({ languageCode }) => languageCode),
      getCountryCode: getCountry,
      uses24HourClock,
    },
    haptics: expoHaptics,
    idGenerator: {
      // Hermes has no global crypto, which uuid would otherwise use.
      createId: () => createUuid({ random: getRandomValues(new Uint8Array(16)) }),
    },
    keyValueStore: createMmkvKeyValueStore(),
    locationPermission: createExpoPermissionManager({
      getPermission: getForegroundPermissionsAsync,
      requestPermission: requestForegroundPermissionsAsync,
    }),
    locationProvider: expoLocationProvider,
    networkStatus: createExpoNetworkStatus(),
    systemAppearance: {
      applyTheme({ preference, backgroundColor }) {
        Appearance.setColorScheme(preference === 'system' ? 'auto' : preference);
        void setBackgroundColorAsync(backgroundColor);
      },
    },
  };
}
