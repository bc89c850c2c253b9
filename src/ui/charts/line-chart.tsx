import { useState } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';

import { formatDecimal } from '../../lib/numbers';
import { Column, Row } from '../primitives/layout';
import { Text } from '../primitives/text';
import { SPACING } from '../theme/metrics';
import { useTheme } from '../theme/theme';
import type { TintName } from '../theme/tints';
import { LinePlot } from './line-plot';
import {
  findNearestIndex,
  getPlotY,
  getValueRange,
  listGridValues,
  type PlotPoint,
} from './plot-scale';

const PLOT_HEIGHT = 132;
const AXIS_WIDTH = 40;
const AXIS_LABEL_HEIGHT = 18;

interface LineChartProps {
  points: readonly PlotPoint[];
  tint: TintName;
  /** Read by screen readers in place of the drawing. */
  summary: string;
  /** Spread evenly beneath the plot, from left to right. */
  positionLabels: readonly string[];
  /** The point under the finger. */
  touchedIndex: number | null;
  onTouchIndex: (index: number | null) => void;
}

/** Runs from left to right in both languages. */
export function LineChart({ points, tint, touchedIndex, onTouchIndex, ...props }: LineChartProps) {
  const rowStyle = useTheme().isRtl && styles.reversedRow;
  const [width, setWidth] = useState(0);
  const range = getValueRange(points);
  const gridValues = listGridValues(range);
  const handleTouch = ({ nativeEvent }: GestureResponderEvent) =>
    onTouchIndex(findNearestIndex(points, nativeEvent.locationX / width));

  return (
    <Row accessible role="img" aria-label={props.summary} align="stretch" gap={0} style={rowStyle}>
      <Column isFlexible gap={SPACING.xs}>
        <View
          style={styles.plot}
          onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
          onStartShouldSetResponder={() => true}
          onResponderGrant={handleTouch}
          onResponderMove={handleTouch}
          onResponderRelease={() => onTouchIndex(null)}
          onResponderTerminate={() => onTouchIndex(null)}
        >
          {width > 0 && (
            <LinePlot
              points={points}
              range={range}
              width={width}
              height={PLOT_HEIGHT}
              tint={tint}
              gridValues={gridValues}
              markedIndex={touchedIndex ?? undefined}
            />
          )}
        </View>
        <Row justify="space-between" style={rowStyle}>
          {props.positionLabels.map((label) => (
            <Text key={label} variant="caption" color="textSecondary">
              {label}
            </Text>
          ))}
        </Row>
      </Column>
      <View style={styles.axis}>
        {gridValues.map((value) => (
          <Text
            key={value}
            variant="caption"
            color="textSecondary"
            align="center"
            maxFontSizeMultiplier={1}
            style={[styles.axisLabel, { top: getPlotY(value, range, PLOT_HEIGHT) }]}
          >
            {formatDecimal(value, { maxFractionDigits: 2 })}
          </Text>
        ))}
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  reversedRow: { flexDirection: 'row-reverse' },
  plot: { height: PLOT_HEIGHT },
  axis: { width: AXIS_WIDTH },
  axisLabel: {
    position: 'absolute',
    width: AXIS_WIDTH,
    lineHeight: AXIS_LABEL_HEIGHT,
    marginTop: -AXIS_LABEL_HEIGHT / 2,
  },
});
