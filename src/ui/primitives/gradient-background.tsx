import { useId } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { useTheme } from '../theme/theme';

/** Fills its parent with the brand gradient. */
export function GradientBackground({ axis }: { axis: 'horizontal' | 'vertical' }) {
  const { colors } = useTheme();
  const gradientId = useId();
  const isVertical = axis === 'vertical';
  return (
    <Svg width="100%" height="100%" style={StyleSheet.absoluteFill} aria-hidden>
      <Defs>
        <LinearGradient id={gradientId} x2={isVertical ? 0 : 1} y2={isVertical ? 1 : 0}>
          <Stop offset={0} stopColor={colors.gradientStart} />
          <Stop offset={1} stopColor={colors.gradientEnd} />
        </LinearGradient>
      </Defs>
      <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
    </Svg>
  );
}
