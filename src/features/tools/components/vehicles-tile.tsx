import CarFront from 'lucide-react-native/icons/car-front';
import { useTranslation } from 'react-i18next';

import { useCurrentTime, useRevision } from '../../../ui';
import {
  VEHICLES_ROUTE,
  describeWarning,
  formatDistance,
  listWarnings,
  useVehiclesService,
} from '../../vehicles';
import { ValueTile } from './tool-tiles';

/** Shows the first vehicle that needs attention, or else the first vehicle. */
export function VehiclesTile() {
  const { t } = useTranslation('vehicles');
  const vehicles = useVehiclesService();
  useRevision(vehicles.vehicles);
  const statuses = vehicles.listStatuses(useCurrentTime().today);
  const status = statuses.find((candidate) => listWarnings(candidate).length > 0) ?? statuses[0];
  const tile = {
    icon: CarFront,
    tint: 'vehicles',
    label: t('title'),
    route: VEHICLES_ROUTE,
  } as const;

  if (status === undefined) {
    return <ValueTile {...tile} value={t('tile.start')} detail={t('tile.startDetail')} />;
  }
  const [warning] = listWarnings(status);
  return (
    <ValueTile
      {...tile}
      value={formatDistance(status.vehicle.odometerKm, t)}
      detail={warning ? describeWarning(warning, t) : t('nothingDue')}
      detailTint={warning && (warning.kind === 'expired' ? 'danger' : 'warning')}
    />
  );
}
