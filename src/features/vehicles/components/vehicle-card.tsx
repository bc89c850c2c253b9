import { useRouter } from 'expo-router';
import CarFront from 'lucide-react-native/icons/car-front';
import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import FileClock from 'lucide-react-native/icons/file-clock';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Badge, Card, Column, Icon, IconTile, Row, SPACING, Text, Touchable } from '../../../ui';
import { getVehicleRoute } from '../domain/vehicle';
import { listWarnings, type VehicleStatus } from '../domain/vehicle-status';
import { describeWarning } from '../services/describe-vehicle';
import { OdometerValue } from './odometer-value';
import { SERVICE_ICONS } from './service-icons';

export function VehicleCard({ status }: { status: VehicleStatus }) {
  const { t } = useTranslation('vehicles');
  const router = useRouter();
  const { id, name, plate, odometerKm } = status.vehicle;
  const warnings = listWarnings(status);
  return (
    <Touchable onPress={() => router.push(getVehicleRoute(id))}>
      <Card gap={10}>
        <Row gap={SPACING.md}>
          <IconTile icon={CarFront} tint="vehicles" size={44} />
          <Column isFlexible>
            <Text variant="headline" numberOfLines={2}>
              {name}
            </Text>
            {plate !== '' && (
              <Text variant="footnote" color="textSecondary">
                {t('plate', { plate })}
              </Text>
            )}
          </Column>
          <Icon icon={ChevronRight} size={18} color="borderStrong" isMirrored />
        </Row>
        <OdometerValue odometerKm={odometerKm} variant="largeTitle" />
        <Row style={styles.badges}>
          {warnings.length === 0 && <Badge tint="success" icon={Check} label={t('nothingDue')} />}
          {warnings.map((warning) => (
            <Badge
              key={warning.kind === 'serviceDue' ? warning.record.id : warning.kind}
              tint={warning.kind === 'expired' ? 'danger' : 'warning'}
              icon={warning.kind === 'serviceDue' ? SERVICE_ICONS[warning.record.type] : FileClock}
              label={describeWarning(warning, t)}
            />
          ))}
        </Row>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({ badges: { flexWrap: 'wrap' } });
