import { useId } from 'react';
import Svg, { Circle, Defs, Line, LinearGradient, Path, Stop } from 'react-native-svg';

import { useTheme } from '../theme/theme';
import type { TintName } from '../theme/tints';
import { getPlotY, type PlotPoint, type ValueRange } from './plot-scale';

export const PLOT_INSET = 5;

interface LinePlotProps {
  /** At least two, in ascending `position`. */
  points: readonly PlotPoint[];
  range: ValueRange;
  width: number;
  height: number;
  tint: TintName;
  gridValues?: readonly number[];
  /** Defaults to the last point. */
  markedIndex?: number;
}

/** A line over a fading area, without axes. It is never mirrored. */
export function LinePlot({ points, range, width, height, tint, ...props }: LinePlotProps) {
  const { colors, tints } = useTheme();
  const gradientId = useId();
  const color = tints[tint].graphic;
  const coordinates = points.map(({ position, value }) => ({
    x: PLOT_INSET + position * (width - 2 * PLOT_INSET),
    y: getPlotY(value, range, height),
  }));
  const linePath = `M${coordinates.map(({ x, y }) => `${x} ${y}`).join('L')}`;
  const marker = coordinates.at(props.markedIndex ?? -1);
  return (
    <Svg width={width} height={height} style={{ pointerEvents: 'none' }}>
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={color} stopOpacity={0.28} />
          <Stop offset="1" stopColor={color} stopOpacity={0} />
        </LinearGradient>
      </Defs>
      {props.gridValues?.map((value) => {
        const y = getPlotY(value, range, height);
        return <Line key={value} x1={0} x2={width} y1={y} y2={y} stroke={colors.separator} />;
      })}
      <Path d={`${linePath}V${height}H${PLOT_INSET}Z`} fill={`url(#${gradientId})`} />
      <Path
        d={linePath}
        fill="none"
        stroke={color}
        strokeWidth={2.2}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      {marker && <Circle cx={marker.x} cy={marker.y} r={4} fill={color} />}
    </Svg>
  );
}
