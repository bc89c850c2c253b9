import { createContext } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatter, useObservableValue, useRequiredContext } from '../../../ui/hooks';
import { usePreferences } from '../../preferences';
import { findCity, findNearbyCity } from '../domain/cities';
import type { PrayerCalendar } from '../domain/prayer-times';
import type { PrayerService } from '../services/prayer-service';

export const PrayerContext = createContext<PrayerService | null>(null);

export function usePrayerService(): PrayerService {
  return useRequiredContext(PrayerContext, 'PrayerContext');
}

/** Returns null until a prayer location is set. */
export function usePrayerCalendar(): PrayerCalendar | null {
  const prayer = usePrayerService();
  useObservableValue(prayer.settings);
  // The calendar follows the Hijri adjustment.
  usePreferences();
  return prayer.getCalendar();
}

/** Returns null until a prayer location is set. */
export function usePrayerLocationName(): string | null {
  const { t } = useTranslation('prayer');
  const { language } = useFormatter();
  const settings = useObservableValue(usePrayerService().settings);
  if (settings === null) {
    return null;
  }
  const city = findCity(settings.cityId);
  if (city !== undefined) {
    return city.name[language];
  }
  const nearbyCity = findNearbyCity(settings.lat, settings.lon);
  return nearbyCity ? t('nearCity', { city: nearbyCity.name[language] }) : t('myLocation');
}
