import { useId } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop, type StopProps } from 'react-native-svg';

import { useTheme } from '../theme/theme';

type Axis = 'horizontal' | 'vertical';

interface GradientFillProps {
  axis: Axis;
  stops: Pick<StopProps, 'offset' | 'stopColor' | 'stopOpacity'>[];
}

/** Fills its parent. */
export function GradientFill({ axis, stops }: GradientFillProps) {
  const gradientId = useId();
  const isVertical = axis === 'vertical';
  return (
    <Svg width="100%" height="100%" style={StyleSheet.absoluteFill} aria-hidden>
      <Defs>
        <LinearGradient id={gradientId} x2={isVertical ? 0 : 1} y2={isVertical ? 1 : 0}>
          {stops.map((stop) => (
            <Stop key={stop.offset} {...stop} />
          ))}
        </LinearGradient>
      </Defs>
      <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
    </Svg>
  );
}

/** Fills its parent with the brand gradient. */
export function GradientBackground({ axis }: { axis: Axis }) {
  const { colors } = useTheme();
  const stops = [
    { offset: 0, stopColor: colors.gradientStart },
    { offset: 1, stopColor: colors.gradientEnd },
  ];
  return <GradientFill axis={axis} stops={stops} />;
}
