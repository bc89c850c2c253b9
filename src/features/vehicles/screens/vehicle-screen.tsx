import { useRouter } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';

import {
  Button,
  Column,
  GroupedList,
  IconButton,
  ListGroup,
  ListRow,
  NavigationHeader,
  SPACING,
  Screen,
  Section,
  useCurrentTime,
  useRecord,
} from '../../../ui';
import { DocumentsSection } from '../components/documents-section';
import { MissingVehicle } from '../components/missing-vehicle';
import { OdometerSummary } from '../components/odometer-summary';
import { ServiceRecordRow } from '../components/service-record-row';
import { UpcomingServiceRow } from '../components/upcoming-service-row';
import { sumCosts } from '../domain/service-record';
import { getServiceEditorRoute, getVehicleRoute, type Vehicle } from '../domain/vehicle';
import { useVehiclesService } from '../hooks/use-vehicles-service';
import { formatCost } from '../services/describe-vehicle';

function VehicleOverview({ vehicle }: { vehicle: Vehicle }) {
  const { t } = useTranslation('vehicles');
  const { today } = useCurrentTime();
  const status = useVehiclesService().getStatus(vehicle, today);
  return (
    <Column gap={SPACING.md}>
      <OdometerSummary vehicle={vehicle} />
      {status.upcomingServices.length > 0 && (
        <Section title={t('upcoming.title')}>
          <ListGroup>
            {status.upcomingServices.map((upcoming) => (
              <UpcomingServiceRow key={upcoming.record.id} upcoming={upcoming} today={today} />
            ))}
          </ListGroup>
        </Section>
      )}
      <DocumentsSection status={status} />
    </Column>
  );
}

export function VehicleScreen({ vehicleId }: { vehicleId: string }) {
  const { t } = useTranslation('vehicles');
  const router = useRouter();
  const vehicles = useVehiclesService();
  // Every change of a service record also rewrites its vehicle.
  const vehicle = useRecord(vehicles.vehicles, vehicleId);
  if (vehicle === undefined) {
    return <MissingVehicle />;
  }

  const records = vehicles.listServiceRecords(vehicleId);
  const totalCost = sumCosts(records);
  const logHeader = {
    title: t('log.title'),
    detail: totalCost > 0 ? t('log.total', { cost: formatCost(totalCost, t) }) : undefined,
  };
  return (
    <Screen
      isScrollable={false}
      header={
        <NavigationHeader
          title={vehicle.name}
          subtitle={vehicle.plate === '' ? undefined : t('plate', { plate: vehicle.plate })}
          actions={
            <IconButton
              icon={Pencil}
              label={t('editor.editTitle')}
              onPress={() => router.push(`${getVehicleRoute(vehicleId)}/edit`)}
            />
          }
        />
      }
      footer={
        <Button
          icon={Plus}
          label={t('addService')}
          onPress={() => router.push(getServiceEditorRoute(vehicleId))}
        />
      }
    >
      <GroupedList
        ListHeaderComponent={<VehicleOverview vehicle={vehicle} />}
        sections={[{ id: 'log', header: logHeader, items: records }]}
        getItemKey={({ id }) => id}
        renderItem={(record) => <ServiceRecordRow record={record} />}
        ListFooterComponent={
          records.length > 0 ? null : (
            <ListGroup>
              <ListRow title={t('log.emptyTitle')} subtitle={t('log.emptyMessage')} />
            </ListGroup>
          )
        }
      />
    </Screen>
  );
}
