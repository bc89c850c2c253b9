import Delete from 'lucide-react-native/icons/delete';
import Diff from 'lucide-react-native/icons/diff';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import type { Digit, KeypadKey } from '../../lib/numbers/keypad-entry';
import { Icon } from '../primitives/icon';
import { Column, Row, Separator } from '../primitives/layout';
import { Text } from '../primitives/text';
import { Touchable } from '../primitives/touchable';
import { RADIUS, SPACING, TOUCH_TARGET_SIZE } from '../theme/metrics';
import { useTheme } from '../theme/theme';

const DIGIT_ROWS: Digit[][] = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
];
const KEY_GAP = 6;
const KEY_HEIGHT = 50;
const SHORT_WINDOW_HEIGHT = 700;

interface NumericKeypadProps {
  onPressKey: (key: KeypadKey) => void;
  hasSignKey?: boolean;
}

/** The `footer` of a `Screen`. Keeps its left-to-right order in Arabic, as a phone's dial pad does. */
export function NumericKeypad({ onPressKey, hasSignKey }: NumericKeypadProps) {
  const { t } = useTranslation();
  const { colors, isRtl } = useTheme();
  const { height: windowHeight } = useWindowDimensions();
  const minHeight = windowHeight < SHORT_WINDOW_HEIGHT ? TOUCH_TARGET_SIZE : KEY_HEIGHT;
  const rowStyle = isRtl && styles.reversedRow;

  const renderSymbol = (symbol: string) => (
    <Text variant="title" weight="500" maxFontSizeMultiplier={1.4}>
      {symbol}
    </Text>
  );
  const renderDigitKey = (digit: Digit) => (
    <Touchable
      key={digit}
      onPress={() => onPressKey(digit)}
      style={[styles.key, { minHeight, backgroundColor: colors.surface }]}
    >
      {renderSymbol(digit)}
    </Touchable>
  );
  const renderFunctionKey = (key: KeypadKey, label: string, content: ReactNode) => (
    <Touchable
      aria-label={label}
      feedback="dim"
      onPress={() => onPressKey(key)}
      onLongPress={key === 'backspace' ? () => onPressKey('clear') : undefined}
      style={[styles.key, { minHeight }]}
    >
      {content}
    </Touchable>
  );

  return (
    <Column gap={KEY_GAP}>
      <Separator style={styles.edge} />
      {DIGIT_ROWS.map((digits) => (
        <Row key={digits[0]} gap={KEY_GAP} style={rowStyle}>
          {digits.map(renderDigitKey)}
        </Row>
      ))}
      <Row gap={KEY_GAP} style={rowStyle}>
        <Row isFlexible gap={0} style={rowStyle}>
          {hasSignKey &&
            renderFunctionKey(
              'toggleSign',
              t('conversion.toggleSign'),
              <Icon icon={Diff} size={22} color="textPrimary" />,
            )}
          {renderFunctionKey('decimalPoint', t('conversion.decimalPoint'), renderSymbol('.'))}
        </Row>
        {renderDigitKey('0')}
        {renderFunctionKey(
          'backspace',
          t('conversion.backspace'),
          <Icon icon={Delete} size={24} color="textPrimary" />,
        )}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  edge: { position: 'absolute', top: -SPACING.sm, start: -SPACING.lg, end: -SPACING.lg },
  reversedRow: { flexDirection: 'row-reverse' },
  key: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.control },
});
