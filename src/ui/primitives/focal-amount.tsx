import { useState } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';

import { isolateLeftToRight } from '../../lib/text';
import { TEXT_VARIANTS } from '../theme/metrics';
import { useTheme } from '../theme/theme';
import { MAX_LARGE_TEXT_SCALE, Text, type TextAppearance } from './text';

/** The advance of a tabular digit, in ems. */
const DIGIT_WIDTH_EM = 0.6;
const UNIT_WIDTH = 48;
const CARET_WIDTH = 6;

interface FocalAmountProps extends Pick<TextAppearance, 'color' | 'tint'> {
  text: string;
  unit?: string;
  unitColor?: TextAppearance['color'];
  hasCaret?: boolean;
}

/** A number in the display style that shrinks to fit its row, at a constant height. */
export function FocalAmount({ text, unit, unitColor, hasCaret, ...appearance }: FocalAmountProps) {
  const { colors, isRtl } = useTheme();
  const { fontScale } = useWindowDimensions();
  const [rowWidth, setRowWidth] = useState(Infinity);
  const textWidth = rowWidth - (unit === undefined ? CARET_WIDTH : UNIT_WIDTH * fontScale);
  const fittingSize =
    textWidth / (text.length * DIGIT_WIDTH_EM * Math.min(fontScale, MAX_LARGE_TEXT_SCALE));
  const caret = hasCaret && <View style={[styles.caret, { backgroundColor: colors.accentText }]} />;
  return (
    <View
      style={styles.row}
      // A screen beneath another one measures 0 wide.
      onLayout={({ nativeEvent }) => setRowWidth(nativeEvent.layout.width || Infinity)}
    >
      {isRtl && caret}
      <Text
        {...appearance}
        variant="display"
        numberOfLines={1}
        style={
          fittingSize < TEXT_VARIANTS.display.size && { fontSize: fittingSize, letterSpacing: 0 }
        }
      >
        {/^-|\.$/.test(text) ? isolateLeftToRight(text) : text}
      </Text>
      {!isRtl && caret}
      {unit !== undefined && (
        <Text variant="headline" color={unitColor ?? 'textSecondary'} style={styles.unit}>
          {unit}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'baseline', gap: 2 },
  caret: { width: 2, height: 38, borderRadius: 1, alignSelf: 'center' },
  unit: { marginStart: 4 },
});
