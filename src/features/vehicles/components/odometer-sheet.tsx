import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { parseIntegerInRange } from '../../../lib/numbers';
import {
  BottomSheet,
  Button,
  Column,
  FieldError,
  SPACING,
  TextField,
  useTrySave,
} from '../../../ui';
import { needsJumpConfirmation } from '../domain/odometer';
import { ODOMETER_KM_RANGE, type Vehicle } from '../domain/vehicle';
import { useVehiclesService } from '../hooks/use-vehicles-service';
import { describeInvalidDistance, formatDistance } from '../services/describe-vehicle';
import { DeleteReadingButton } from './delete-reading-button';
import { OdometerJumpDialog } from './odometer-jump-dialog';

export function OdometerSheet({ vehicle, onClose }: { vehicle: Vehicle; onClose: () => void }) {
  const { t } = useTranslation(['vehicles', 'common']);
  const vehicles = useVehiclesService();
  const trySave = useTrySave();
  const [text, setText] = useState('');
  const [isSubmitted, setIsSubmitted] = useState(false);
  // Keeps the message of a failed save beside the field after its toast has gone.
  const [hasSaveFailed, setHasSaveFailed] = useState(false);
  const [unconfirmedKm, setUnconfirmedKm] = useState<number | null>(null);
  const odometerKm = parseIntegerInRange(text, ODOMETER_KM_RANGE);
  const distance = formatDistance(vehicle.odometerKm, t);

  function getError(): string | null {
    if (odometerKm === null) {
      return describeInvalidDistance(t);
    }
    return odometerKm < vehicle.odometerKm ? t('odometer.tooLow', { distance }) : null;
  }

  function saveReading(readingKm: number) {
    setUnconfirmedKm(null);
    if (trySave(() => vehicles.updateOdometer(vehicle.id, readingKm))) {
      onClose();
    } else {
      setHasSaveFailed(true);
    }
  }

  function submitReading() {
    setIsSubmitted(true);
    if (odometerKm === null || getError() !== null) {
      return;
    }
    if (needsJumpConfirmation(vehicle, odometerKm)) {
      setUnconfirmedKm(odometerKm);
    } else {
      saveReading(odometerKm);
    }
  }

  if (unconfirmedKm !== null) {
    return (
      <OdometerJumpDialog
        lastReadingKm={vehicle.odometerKm}
        newReadingKm={unconfirmedKm}
        onConfirm={() => saveReading(unconfirmedKm)}
        onCancel={() => setUnconfirmedKm(null)}
      />
    );
  }
  return (
    <BottomSheet title={t('odometer.updateTitle')} onClose={onClose}>
      <TextField
        label={t('odometer.newReading')}
        unit={t('distanceUnit')}
        hint={t('odometer.lastReading', { distance })}
        inputMode="numeric"
        autoFocus
        value={text}
        onChangeText={setText}
        onSubmitEditing={submitReading}
        error={isSubmitted ? getError() : null}
      />
      {hasSaveFailed && <FieldError message={t('common:saveFailed')} />}
      <Column gap={SPACING.sm}>
        <Button label={t('common:save')} onPress={submitReading} />
        <DeleteReadingButton vehicle={vehicle} onSaveFailure={() => setHasSaveFailed(true)} />
      </Column>
    </BottomSheet>
  );
}
