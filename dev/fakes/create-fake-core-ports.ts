import { v4 as createUuid } from 'uuid';

import { createEmitter, createMutableValue } from '../../src/lib/events';
import type { CorePorts, PlatformName } from '../../src/ports/core-ports';
import type { HapticEffect } from '../../src/ports/haptics';
import type { Coordinates } from '../../src/ports/location-provider';
import { createFakeClock } from './fake-clock';
import { createFakeKeyValueStore } from './fake-key-value-store';
import { createFakePermissionManager } from './fake-permission-manager';

export interface FakeDeviceOptions {
  platform?: PlatformName;
  nowMs?: number;
  timeZone?: string;
  languageCodes?: string[];
}

export type FakeCorePorts = ReturnType<typeof createFakeCorePorts>;

/** Defaults to an English Android phone in Doha at 15:20 on Sunday 10 January 2027. */
export function createFakeCorePorts({
  platform = 'android',
  nowMs = Date.parse('2027-01-10T15:20+03:00'),
  timeZone = 'Asia/Qatar',
  languageCodes = ['en'],
}: FakeDeviceOptions) {
  const foreground = createEmitter();
  const playedEffects: HapticEffect[] = [];
  const copiedTexts: string[] = [];
  const locationProvider = {
    position: { lat: 25.31842, lon: 51.43867 } as Coordinates | null,
    getApproximateLocation: async (): Promise<Coordinates | null> => locationProvider.position,
  };
  const ports = {
    platform,
    appVersion: '0.1.0',
    appLifecycle: {
      subscribeToForeground: foreground.subscribe,
      enterForeground: foreground.notifyListeners,
    },
    clipboard: { copiedTexts, copyText: async (text: string) => void copiedTexts.push(text) },
    clock: createFakeClock({ nowMs, timeZone }),
    deviceLocale: {
      listLanguageCodes: () => languageCodes,
      getCountryCode: () => 'QA',
      uses24HourClock: () => false,
    },
    haptics: {
      playedEffects,
      playEffect: (effect: HapticEffect) => void playedEffects.push(effect),
    },
    idGenerator: { createId: () => createUuid() },
    keyValueStore: createFakeKeyValueStore(),
    locationPermission: createFakePermissionManager(),
    locationProvider,
    networkStatus: createMutableValue(true),
    systemAppearance: { applyTheme: () => undefined },
  };
  return ports satisfies CorePorts;
}
