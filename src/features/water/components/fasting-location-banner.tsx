import { useRouter } from 'expo-router';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../../ui';

export function FastingLocationBanner() {
  const { t } = useTranslation('water');
  const router = useRouter();
  const action = { label: t('fasting.chooseCity'), onPress: () => router.push('/prayer-location') };
  return (
    <Banner
      icon={MapPinOff}
      title={t('fasting.noLocation')}
      message={t('fasting.locationReason')}
      action={action}
    />
  );
}
