import { useRouter } from 'expo-router';
import CarFront from 'lucide-react-native/icons/car-front';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';

import {
  EmptyState,
  IconButton,
  NavigationHeader,
  Screen,
  useCurrentTime,
  useRevision,
} from '../../../ui';
import { DeliveryBanners } from '../../scheduling/components/shared/delivery-banners';
import { VehicleCard } from '../components/vehicle-card';
import { VEHICLES_ROUTE } from '../domain/vehicle';
import { useVehiclesService } from '../hooks/use-vehicles-service';

export function VehiclesScreen() {
  const { t } = useTranslation('vehicles');
  const router = useRouter();
  const vehicles = useVehiclesService();
  useRevision(vehicles.vehicles);
  const statuses = vehicles.listStatuses(useCurrentTime().today);
  const isEmpty = statuses.length === 0;
  const openEditor = () => router.push(`${VEHICLES_ROUTE}/new`);
  const addAction = { label: t('addVehicle'), icon: Plus, onPress: openEditor };
  const addButton = !isEmpty && <IconButton variant="primary" {...addAction} />;

  return (
    <Screen header={<NavigationHeader title={t('title')} actions={addButton} />}>
      {isEmpty ? (
        <EmptyState
          icon={CarFront}
          tint="vehicles"
          title={t('empty.title')}
          message={t('empty.message')}
          action={addAction}
        />
      ) : (
        <DeliveryBanners />
      )}
      {statuses.map((status) => (
        <VehicleCard key={status.vehicle.id} status={status} />
      ))}
    </Screen>
  );
}
