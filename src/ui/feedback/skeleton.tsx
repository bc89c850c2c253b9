import { useTranslation } from 'react-i18next';
import { View, type DimensionValue } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { ListGroup } from '../lists/list-group';
import { RowLayout } from '../lists/row-layout';
import { Column } from '../primitives/layout';
import { SPACING } from '../theme/metrics';
import { useTheme } from '../theme/theme';

const APPEARANCE_DELAY_MS = 200;
const APPEARANCE_KEYFRAMES = { from: { opacity: 0 }, to: { opacity: 1 } };
const PULSE_KEYFRAMES = { '50%': { opacity: 0.5 } };

interface SkeletonProps {
  width: DimensionValue;
  height: number;
  radius?: number;
}

export function Skeleton({ width, height, radius = height / 2 }: SkeletonProps) {
  const backgroundColor = useTheme().colors.surfaceMuted;
  const isMotionReduced = useReducedMotion();
  return (
    <Animated.View
      style={{
        width,
        height,
        borderRadius: radius,
        backgroundColor,
        animationName: isMotionReduced
          ? [APPEARANCE_KEYFRAMES]
          : [APPEARANCE_KEYFRAMES, PULSE_KEYFRAMES],
        animationDelay: [APPEARANCE_DELAY_MS, APPEARANCE_DELAY_MS * 2],
        animationDuration: [APPEARANCE_DELAY_MS, 1200],
        animationIterationCount: [1, 'infinite'],
        animationFillMode: 'backwards',
      }}
    />
  );
}

export function SkeletonRows({ rowCount }: { rowCount: number }) {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('loading')}>
      <ListGroup>
        {Array.from({ length: rowCount }, (_, index) => (
          <RowLayout
            key={index}
            minHeight={60}
            leading={<Skeleton width={36} height={36} radius={11} />}
          >
            <Column isFlexible gap={SPACING.sm}>
              <Skeleton width={index % 2 === 0 ? '65%' : '45%'} height={11} />
              <Skeleton width={index % 2 === 0 ? '42%' : '25%'} height={8} />
            </Column>
          </RowLayout>
        ))}
      </ListGroup>
    </View>
  );
}
