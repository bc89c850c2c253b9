import CarFront from 'lucide-react-native/icons/car-front';
import { useTranslation } from 'react-i18next';

import { MissingRecordScreen } from '../../../ui';
import { VEHICLES_ROUTE } from '../domain/vehicle';

export function MissingVehicle() {
  const { t } = useTranslation('vehicles');
  return (
    <MissingRecordScreen
      headerTitle={t('title')}
      icon={CarFront}
      tint="vehicles"
      title={t('missing.title')}
      message={t('missing.message')}
      action={{ label: t('missing.action'), route: VEHICLES_ROUTE }}
    />
  );
}
