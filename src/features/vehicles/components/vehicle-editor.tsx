import { yupResolver } from '@hookform/resolvers/yup';
import { useRouter } from 'expo-router';
import Trash from 'lucide-react-native/icons/trash';
import { useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { parseDecimal } from '../../../lib/numbers';
import { ModalHeader, Screen, useDiscardGuard, useTrySave, useUndoableSave } from '../../../ui';
import { DeleteGroup } from '../../../ui/lists/delete-group';
import { VEHICLES_ROUTE, type Vehicle } from '../domain/vehicle';
import { createVehicleForm, vehicleFormSchema, type VehicleForm } from '../domain/vehicle-form';
import { useReportInvalidForm } from '../hooks/use-report-invalid-form';
import { useVehiclesService } from '../hooks/use-vehicles-service';
import { VehicleExpiryFields, VehicleIdentityFields } from './vehicle-fields';

/** `vehicle` is null for a new vehicle. */
export function VehicleEditor({ vehicle }: { vehicle: Vehicle | null }) {
  const { t } = useTranslation('vehicles');
  const router = useRouter();
  const vehicles = useVehiclesService();
  const trySave = useTrySave();
  const saveUndoably = useUndoableSave();
  const reportInvalidForm = useReportInvalidForm();
  const [isDeleted, setIsDeleted] = useState(false);
  const { control, formState, handleSubmit } = useForm<VehicleForm>({
    defaultValues: createVehicleForm(vehicle),
    resolver: yupResolver(vehicleFormSchema),
  });
  const guard = useDiscardGuard({ hasChanges: formState.isDirty && !isDeleted });

  // Leaves the deleted vehicle's own screen too, once the guard no longer blocks the navigation.
  useEffect(() => {
    if (isDeleted) {
      router.dismissTo(VEHICLES_ROUTE);
    }
  }, [isDeleted, router]);

  function saveVehicle({ odometerText, ...details }: VehicleForm) {
    const writeVehicle = () =>
      vehicle === null
        ? vehicles.addVehicle(details, parseDecimal(odometerText) ?? 0)
        : vehicles.updateVehicle(vehicle.id, details);
    if (!guard.isClosing && trySave(writeVehicle)) {
      guard.closeScreen();
    }
  }

  function deleteVehicle(vehicleId: string) {
    const writeChanges = () => vehicles.deleteVehicle(vehicleId);
    if (!isDeleted) {
      setIsDeleted(saveUndoably({ icon: Trash, message: t('editor.deleted'), writeChanges }));
    }
  }

  const title = vehicle === null ? t('editor.newTitle') : t('editor.editTitle');
  return (
    <Screen
      header={<ModalHeader title={title} onSave={handleSubmit(saveVehicle, reportInvalidForm)} />}
    >
      <VehicleIdentityFields control={control} hasOdometer={vehicle === null} />
      <VehicleExpiryFields control={control} />
      {vehicle && (
        <DeleteGroup label={t('editor.delete')} onPress={() => deleteVehicle(vehicle.id)} />
      )}
      {guard.discardDialog}
    </Screen>
  );
}
