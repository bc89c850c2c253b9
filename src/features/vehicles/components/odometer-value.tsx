import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { formatDecimal } from '../../../lib/numbers';
import { Row, Text } from '../../../ui';

export function OdometerValue(props: { odometerKm: number; variant: 'display' | 'largeTitle' }) {
  const { t } = useTranslation('vehicles');
  return (
    <Row align="baseline" gap={6} style={styles.value}>
      <Text variant={props.variant} numberOfLines={1} adjustsFontSizeToFit>
        {formatDecimal(props.odometerKm)}
      </Text>
      <Text
        variant={props.variant === 'display' ? 'headline' : 'subhead'}
        weight="500"
        color="textSecondary"
      >
        {t('distanceUnit')}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ value: { flexWrap: 'wrap', rowGap: 0 } });
