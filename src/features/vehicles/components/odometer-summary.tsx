import Gauge from 'lucide-react-native/icons/gauge';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, Column, Row, SPACING, Text } from '../../../ui';
import type { Vehicle } from '../domain/vehicle';
import { OdometerSheet } from './odometer-sheet';
import { OdometerValue } from './odometer-value';

export function OdometerSummary({ vehicle }: { vehicle: Vehicle }) {
  const { t } = useTranslation('vehicles');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <Row justify="space-between" style={styles.summary}>
      <Column accessible>
        <Text variant="subhead" color="textSecondary">
          {t('odometer.label')}
        </Text>
        <OdometerValue odometerKm={vehicle.odometerKm} variant="display" />
      </Column>
      <Button
        size="small"
        tint="vehicles"
        icon={Gauge}
        label={t('odometer.update')}
        accessibilityLabel={t('odometer.updateTitle')}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <OdometerSheet vehicle={vehicle} onClose={() => setIsSheetOpen(false)} />}
    </Row>
  );
}

const styles = StyleSheet.create({ summary: { flexWrap: 'wrap', paddingStart: SPACING.xs } });
