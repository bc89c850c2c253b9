import { object, string } from 'yup';

import type { Localizer } from '../../../i18n';
import { getUtcOffsetMs } from '../../../lib/calendar';
import type { Clock } from '../../../ports/clock';
import type { DeviceLocale } from '../../../ports/device-locale';
import type { LocationProvider } from '../../../ports/location-provider';
import type { PermissionManager } from '../../../ports/permission-manager';
import type { Database, DocumentDefinition } from '../../../storage';
import type { PreferencesService } from '../../preferences';
import { findCity, findNearbyCity, type City } from '../domain/cities';
import {
  getCustomaryMethod,
  prayerSettingsSchema,
  type PrayerSettings,
} from '../domain/prayer-settings';
import { findNextPrayer } from '../domain/prayer-rule';
import { createPrayerCalendar, getNameOnDay, type PrayerCalendar } from '../domain/prayer-times';

const prayerSettingsDefinition: DocumentDefinition<PrayerSettings> = {
  kind: 'document',
  name: 'prayerSettings',
  schema: prayerSettingsSchema,
  isBackedUp: true,
};

/** The device's zone when the user last chose or confirmed the prayer location. */
const confirmedZoneDefinition: DocumentDefinition<{ timeZone: string }> = {
  kind: 'document',
  name: 'confirmedPrayerZone',
  schema: object({ timeZone: string().required() }),
  isBackedUp: false,
};

export const prayerStorage = [prayerSettingsDefinition, confirmedZoneDefinition];

interface PrayerDependencies {
  clock: Clock;
  database: Database;
  deviceLocale: DeviceLocale;
  localizer: Localizer;
  locationPermission: PermissionManager;
  locationProvider: LocationProvider;
  preferences: PreferencesService;
}

type PrayerLocation = Pick<PrayerSettings, 'cityId' | 'lat' | 'lon' | 'timeZone'>;

export type LocateFailure = 'denied' | 'unavailable';
export type PrayerService = ReturnType<typeof createPrayerService>;

/** Two decimals are about 1 km, which moves a prayer time by less than 5 seconds. */
function roundCoordinate(degrees: number): number {
  return Math.round(degrees * 100) / 100;
}

export function createPrayerService(dependencies: PrayerDependencies) {
  const { clock, database, deviceLocale, locationPermission, locationProvider } = dependencies;
  const settings = database.getOptionalDocument(prayerSettingsDefinition);
  const t = dependencies.localizer.i18n.getFixedT(null, 'prayer');
  const confirmedZone = database.getOptionalDocument(confirmedZoneDefinition);
  const confirmLocation = () => confirmedZone.setValue({ timeZone: clock.getTimeZone() });
  const calendars = new WeakMap<PrayerSettings, PrayerCalendar>();

  /** The country of the prayer location, or the device's region until one is set. */
  function getCountryCode(): string {
    const current = settings.getValue();
    const city = current && (findCity(current.cityId) ?? findNearbyCity(current.lat, current.lon));
    return city?.countryCode ?? deviceLocale.getCountryCode();
  }

  /** Keeps the chosen method within a country, and takes the customary one in another. */
  function createSettings(location: PrayerLocation, countryCode: string): PrayerSettings {
    const current = settings.getValue();
    const isSameCountry = current !== null && countryCode === getCountryCode();
    const method = isSameCountry ? current.method : getCustomaryMethod(countryCode);
    return { asrMethod: 'standard', ...current, ...location, method };
  }

  function getSettingsForCity({ id, lat, lon, timeZone, countryCode }: City): PrayerSettings {
    return createSettings({ cityId: id, lat, lon, timeZone }, countryCode);
  }

  /** Returns null until a location is set. */
  function getCalendar(): PrayerCalendar | null {
    const current = settings.getValue();
    if (current === null) {
      return null;
    }
    const { hijriAdjustmentDays } = dependencies.preferences.getValue();
    let calendar = calendars.get(current);
    if (calendar?.hijriAdjustmentDays !== hijriAdjustmentDays) {
      calendar = createPrayerCalendar({ ...current, hijriAdjustmentDays });
      calendars.set(current, calendar);
    }
    return calendar;
  }

  return {
    settings,
    locationPermission,
    getCountryCode,
    getSettingsForCity,
    confirmedZone,
    confirmLocation,

    selectCity(city: City): void {
      database.runTransaction(() => {
        settings.setValue(getSettingsForCity(city));
        confirmLocation();
      });
    },

    /** True when the device has moved to a zone whose clocks differ from the location's. */
    isAwayFromLocation(): boolean {
      const locationZone = settings.getValue()?.timeZone;
      const deviceZone = clock.getTimeZone();
      const nowMs = clock.getNowMs();
      return (
        locationZone !== undefined &&
        deviceZone !== confirmedZone.getValue()?.timeZone &&
        getUtcOffsetMs(nowMs, deviceZone) !== getUtcOffsetMs(nowMs, locationZone)
      );
    },

    getCalendar,

    findNextNamedPrayer(afterMs: number) {
      const calendar = getCalendar();
      const next = calendar && findNextPrayer(calendar, afterMs);
      return (
        next && {
          name: t(`names.${getNameOnDay(next.prayer, next.epochDay)}`),
          instantMs: next.instantMs,
        }
      );
    },

    updateCalculation(changes: Partial<Omit<PrayerSettings, keyof PrayerLocation>>): void {
      const current = settings.getValue();
      settings.setValue(current && { ...current, ...changes });
    },

    async locateDevice(): Promise<PrayerSettings | LocateFailure> {
      if ((await locationPermission.requestPermission()) !== 'granted') {
        return 'denied';
      }
      const position = await locationProvider.getApproximateLocation();
      if (position === null) {
        return 'unavailable';
      }
      const lat = roundCoordinate(position.lat);
      const lon = roundCoordinate(position.lon);
      const countryCode = findNearbyCity(lat, lon)?.countryCode ?? deviceLocale.getCountryCode();
      const location = { cityId: null, lat, lon, timeZone: clock.getTimeZone() };
      return createSettings(location, countryCode);
    },
  };
}
