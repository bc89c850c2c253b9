import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { clampNumber } from '../../lib/numbers';
import { Button } from '../controls/button';
import { useFormatter } from '../hooks';
import { Card, Column, Row } from '../primitives/layout';
import { Text } from '../primitives/text';
import { RADIUS, SPACING } from '../theme/metrics';
import { useTheme } from '../theme/theme';
import type { TintName } from '../theme/tints';

interface ProgressProps {
  /** 0 to 1; other values are clamped. */
  fraction: number;
  label: string;
  tint?: TintName;
}

function getProgressAccessibility({ fraction, label }: ProgressProps) {
  return {
    accessible: true,
    role: 'progressbar',
    'aria-label': label,
    'aria-valuemin': 0,
    'aria-valuemax': 100,
    'aria-valuenow': Math.round(clampNumber(fraction, 0, 1) * 100),
  } as const;
}

export function ProgressBar(props: ProgressProps) {
  const { colors, tints } = useTheme();
  const width = `${clampNumber(props.fraction, 0, 1) * 100}%` as const;
  return (
    <View
      {...getProgressAccessibility(props)}
      style={[styles.bar, { backgroundColor: colors.surfaceMuted }]}
    >
      <View
        style={[styles.bar, { width, backgroundColor: tints[props.tint ?? 'accent'].graphic }]}
      />
    </View>
  );
}

interface ProgressRingProps extends ProgressProps {
  size: number;
  strokeWidth: number;
  children?: ReactNode;
}

export function ProgressRing({ size, strokeWidth, children, ...progress }: ProgressRingProps) {
  const { colors, tints } = useTheme();
  const center = size / 2;
  const ring = { cx: center, cy: center, r: center - strokeWidth / 2, strokeWidth, fill: 'none' };
  const circumference = 2 * Math.PI * ring.r;
  return (
    <View
      {...getProgressAccessibility(progress)}
      style={[styles.ring, { width: size, height: size }]}
    >
      <Svg width={size} height={size} style={StyleSheet.absoluteFill}>
        <Circle {...ring} stroke={colors.surfaceMuted} />
        {progress.fraction > 0 && (
          <Circle
            {...ring}
            stroke={tints[progress.tint ?? 'accent'].graphic}
            strokeLinecap="round"
            strokeDasharray={[circumference * Math.min(progress.fraction, 1), circumference]}
            transform={`rotate(-90 ${center} ${center})`}
          />
        )}
      </Svg>
      {children}
    </View>
  );
}

/** The progress of a long operation. `label` holds its count, as in "Extracting 4 of 6". */
export function ProgressPanel({
  onCancel,
  ...progress
}: ProgressProps & { onCancel?: () => void }) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  return (
    <Card style={styles.panel}>
      <Column isFlexible gap={SPACING.sm}>
        <Row justify="space-between">
          <Text weight="500" style={styles.panelLabel}>
            {progress.label}
          </Text>
          <Text variant="footnote" color="textSecondary">
            {formatter.formatPercent(clampNumber(progress.fraction, 0, 1))}
          </Text>
        </Row>
        <ProgressBar {...progress} />
      </Column>
      {onCancel && <Button size="small" variant="neutral" label={t('cancel')} onPress={onCancel} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  bar: { height: 6, borderRadius: RADIUS.full },
  ring: { alignItems: 'center', justifyContent: 'center' },
  panel: { flexDirection: 'row', alignItems: 'center' },
  panelLabel: { flexShrink: 1 },
});
