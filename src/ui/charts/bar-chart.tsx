import Svg, { Line, Rect } from 'react-native-svg';

import { Column, Row } from '../primitives/layout';
import { Text } from '../primitives/text';
import { useTheme } from '../theme/theme';
import type { TintName } from '../theme/tints';

const CHART_HEIGHT = 84;
const MIN_BAR_HEIGHT = 3;
/** The share of each bar's column that the bar fills. */
const BAR_FILL_RATIO = 0.64;

interface BarChartProps {
  /** In time order. The last value is still in progress. */
  values: readonly number[];
  /** Drawn as a dashed line; bars that reach it take the tint. Must be above 0. */
  targetValue: number;
  tint: TintName;
  startLabel: string;
  endLabel: string;
  /** Replaces the picture for screen readers. */
  summary: string;
}

/** Runs from left to right in both languages. */
export function BarChart({ values, targetValue, tint, ...labels }: BarChartProps) {
  const { colors, tints, isRtl } = useTheme();
  const pointsPerUnit = CHART_HEIGHT / Math.max(targetValue * 1.1, ...values);
  const targetY = CHART_HEIGHT - targetValue * pointsPerUnit;
  const columnPercent = 100 / (values.length - 1 + BAR_FILL_RATIO);

  function getBarPaint(value: number, index: number) {
    if (value >= targetValue) {
      return { fill: tints[tint].graphic };
    }
    return index === values.length - 1
      ? { fill: tints[tint].graphic, opacity: 0.55 }
      : { fill: colors.borderStrong, opacity: 0.45 };
  }

  return (
    <Column accessible role="img" aria-label={labels.summary} gap={6}>
      <Svg width="100%" height={CHART_HEIGHT}>
        <Line
          x1="0%"
          x2="100%"
          y1={targetY}
          y2={targetY}
          stroke={colors.borderStrong}
          strokeDasharray={[3, 3]}
        />
        {values.map((value, index) => {
          const height = Math.max(MIN_BAR_HEIGHT, value * pointsPerUnit);
          return (
            <Rect
              key={index}
              x={`${index * columnPercent}%`}
              y={CHART_HEIGHT - height}
              width={`${columnPercent * BAR_FILL_RATIO}%`}
              height={height}
              rx={3}
              {...getBarPaint(value, index)}
            />
          );
        })}
      </Svg>
      <Row justify="space-between" style={isRtl && { flexDirection: 'row-reverse' }}>
        <Text variant="caption" color="textSecondary">
          {labels.startLabel}
        </Text>
        <Text variant="caption" color="textSecondary">
          {labels.endLabel}
        </Text>
      </Row>
    </Column>
  );
}
