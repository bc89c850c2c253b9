import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ConfirmDialog, Text, useTrySave } from '../../../ui';
import type { Vehicle } from '../domain/vehicle';
import { useVehiclesService } from '../hooks/use-vehicles-service';
import { formatDistance } from '../services/describe-vehicle';

interface DeleteReadingButtonProps {
  vehicle: Vehicle;
  onSaveFailure: () => void;
}

/** When a service record sets the odometer, says so in place of the button. */
export function DeleteReadingButton({ vehicle, onSaveFailure }: DeleteReadingButtonProps) {
  const { t } = useTranslation(['vehicles', 'common']);
  const vehicles = useVehiclesService();
  const trySave = useTrySave();
  const [isConfirming, setIsConfirming] = useState(false);

  function deleteReading() {
    setIsConfirming(false);
    if (!trySave(() => vehicles.deleteLatestReading(vehicle.id))) {
      onSaveFailure();
    }
  }

  if (vehicle.odometerReadings.at(-1)?.odometerKm !== vehicle.odometerKm) {
    return vehicle.latestServiceIds.length === 0 ? null : (
      <Text variant="footnote" color="textSecondary" align="center">
        {t('odometer.fromService')}
      </Text>
    );
  }
  return (
    <>
      <Button
        size="small"
        variant="plain"
        tint="danger"
        label={t('odometer.deleteReading')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          icon={Trash}
          title={t('odometer.deleteTitle', { distance: formatDistance(vehicle.odometerKm, t) })}
          message={t('odometer.deleteMessage')}
          actions={[{ label: t('common:delete'), variant: 'destructive', onPress: deleteReading }]}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
