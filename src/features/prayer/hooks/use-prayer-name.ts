import { useTranslation } from 'react-i18next';

import { getNameOnDay, type PrayerTimes } from '../domain/prayer-times';

export function usePrayerName(): (name: keyof PrayerTimes, epochDay: number) => string {
  const { t } = useTranslation('prayer');
  return (name, epochDay) => t(`names.${getNameOnDay(name, epochDay)}`);
}
