import { useRouter } from 'expo-router';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../../ui';

export function PrayerLocationBanner() {
  const { t } = useTranslation('reminders');
  const router = useRouter();
  return (
    <Banner
      icon={MapPinOff}
      title={t('alert.errors.noLocation')}
      message={t('alert.locationReason')}
      action={{ label: t('alert.chooseLocation'), onPress: () => router.push('/prayer-location') }}
    />
  );
}
