import Wrench from 'lucide-react-native/icons/wrench';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MissingRecordScreen } from '../../../ui';
import { MissingVehicle } from '../components/missing-vehicle';
import { ServiceEditor } from '../components/service-editor';
import { getVehicleRoute } from '../domain/vehicle';
import { useVehiclesService } from '../hooks/use-vehicles-service';

/** Without `recordId`, adds a new service record. */
export function ServiceEditorScreen({
  vehicleId,
  recordId,
}: {
  vehicleId: string;
  recordId?: string;
}) {
  const { t } = useTranslation('vehicles');
  const { vehicles, serviceRecords } = useVehiclesService();
  const [vehicle] = useState(() => vehicles.getRecord(vehicleId));
  const [record] = useState(() =>
    recordId === undefined ? undefined : serviceRecords.getRecord(recordId),
  );

  if (vehicle === undefined) {
    return <MissingVehicle />;
  }
  if (recordId !== undefined && record?.vehicleId !== vehicleId) {
    return (
      <MissingRecordScreen
        headerTitle={vehicle.name}
        icon={Wrench}
        tint="vehicles"
        title={t('service.missingTitle')}
        message={t('service.missingMessage')}
        action={{ label: t('service.missingAction'), route: getVehicleRoute(vehicleId) }}
      />
    );
  }
  return <ServiceEditor vehicle={vehicle} savedRecord={record ?? null} />;
}
