import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { formatDecimal } from '../../../lib/numbers';
import type { DeviceReport } from '../../../ports/device-info-provider';
import { Card, Column, ProgressRing, Row, SPACING, Text, useFormatter } from '../../../ui';

const RING_SIZE = 68;
/** At a font scale of 1. Larger text wraps the gauges onto further lines. */
const MIN_GAUGE_WIDTH = 84;

function Gauge({ label, fraction, detail }: { label: string; fraction: number; detail?: string }) {
  const formatter = useFormatter();
  const flexBasis = MIN_GAUGE_WIDTH * useWindowDimensions().fontScale;
  return (
    <Card align="center" gap={6} style={[styles.gauge, { flexBasis }]}>
      <ProgressRing
        size={RING_SIZE}
        strokeWidth={7}
        tint="deviceInfo"
        label={label}
        fraction={fraction}
      >
        <Text variant="headline" maxFontSizeMultiplier={1.1}>
          {formatter.formatPercent(fraction)}
        </Text>
      </ProgressRing>
      <Column>
        <Text variant="subhead" weight="600" align="center">
          {label}
        </Text>
        {detail !== undefined && (
          <Text variant="caption" weight="400" color="textSecondary" align="center">
            {detail}
          </Text>
        )}
      </Column>
    </Card>
  );
}

function formatGigabytes(sizeBytes: number): string {
  const gigabytes = sizeBytes / 1e9;
  return formatDecimal(gigabytes, { maxFractionDigits: gigabytes < 100 ? 1 : 0 });
}

function CapacityGauge(props: { label: string; totalBytes?: number; availableBytes?: number }) {
  const { t } = useTranslation('deviceInfo');
  const { label, totalBytes, availableBytes } = props;
  if (totalBytes === undefined || availableBytes === undefined) {
    return null;
  }
  const usedBytes = Math.max(0, totalBytes - availableBytes);
  const amounts = { used: formatGigabytes(usedBytes), total: formatGigabytes(totalBytes) };
  return (
    <Gauge label={label} fraction={usedBytes / totalBytes} detail={t('usedGigabytes', amounts)} />
  );
}

export function UsageGauges({ report }: { report: DeviceReport }) {
  const { t } = useTranslation('deviceInfo');
  const { batteryLevel, batteryHealth, batteryState } = report;
  const healthText =
    batteryHealth && t('healthSummary', { health: t(`batteryHealth.${batteryHealth}`) });
  const stateText = batteryState && t(`batteryStates.${batteryState}`);
  return (
    <Row align="stretch" style={styles.row}>
      {batteryLevel !== undefined && (
        <Gauge label={t('battery')} fraction={batteryLevel} detail={healthText ?? stateText} />
      )}
      <CapacityGauge
        label={t('memory')}
        totalBytes={report.totalMemoryBytes}
        availableBytes={report.availableMemoryBytes}
      />
      <CapacityGauge
        label={t('storage')}
        totalBytes={report.totalStorageBytes}
        availableBytes={report.availableStorageBytes}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { flexWrap: 'wrap' },
  gauge: { flexGrow: 1, paddingHorizontal: SPACING.xs, paddingVertical: 14 },
});
