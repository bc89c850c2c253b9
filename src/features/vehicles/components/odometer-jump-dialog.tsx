import Gauge from 'lucide-react-native/icons/gauge';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '../../../ui';
import { formatDistance } from '../services/describe-vehicle';

interface OdometerJumpDialogProps {
  lastReadingKm: number;
  newReadingKm: number;
  onConfirm: () => void;
  onCancel: () => void;
}

export function OdometerJumpDialog(props: OdometerJumpDialogProps) {
  const { lastReadingKm, newReadingKm, onConfirm, onCancel } = props;
  const { t } = useTranslation('vehicles');
  const difference = formatDistance(newReadingKm - lastReadingKm, t);
  return (
    <ConfirmDialog
      icon={Gauge}
      tint="warning"
      title={t('odometer.jumpTitle', { distance: formatDistance(newReadingKm, t) })}
      message={t('odometer.jumpMessage', { difference })}
      actions={[{ label: t('odometer.jumpConfirm'), onPress: onConfirm }]}
      cancelLabel={t('odometer.jumpCancel')}
      onCancel={onCancel}
    />
  );
}
