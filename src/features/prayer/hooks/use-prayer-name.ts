import { useTranslation } from 'react-i18next';

import { getWeekdayOfEpochDay } from '../../../lib/calendar';
import type { PrayerTimes } from '../domain/prayer-times';

const FRIDAY = 5;

/** Returns a function that names a time on a given day, with Jumu'ah for Friday's Dhuhr. */
export function usePrayerName(): (name: keyof PrayerTimes, epochDay: number) => string {
  const { t } = useTranslation('prayer');
  return (name, epochDay) =>
    t(`names.${name === 'dhuhr' && getWeekdayOfEpochDay(epochDay) === FRIDAY ? 'jumuah' : name}`);
}
