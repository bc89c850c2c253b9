import { StyleSheet } from 'react-native';

import { isolateLeftToRight } from '../../lib/text';
import { Column } from '../primitives/layout';
import { Text } from '../primitives/text';
import { Touchable } from '../primitives/touchable';
import { SPACING } from '../theme/metrics';
import type { TintName } from '../theme/tints';
import { useHasLargeText } from '../theme/use-has-large-text';
import { RowLayout } from './row-layout';

export const VALUE_ROW_CODE_WIDTH = 36;

interface ValueRowProps {
  title: string;
  subtitle?: string;
  /** A short label before the title, such as a currency code. */
  code?: string;
  amountText: string;
  unit?: string;
  /** Colours `code` when there is one, and otherwise the amount. */
  tint?: TintName;
  onPress?: () => void;
}

/** A `ListGroup` row whose subject is its amount. */
export function ValueRow({
  title,
  subtitle,
  code,
  amountText,
  unit,
  tint,
  onPress,
}: ValueRowProps) {
  const isAmountBelow = useHasLargeText();
  const numberText = amountText.startsWith('-') ? isolateLeftToRight(amountText) : amountText;
  const leading = code !== undefined && (
    <Text variant="footnote" weight="600" tint={tint} style={styles.code}>
      {code}
    </Text>
  );
  const amount = (
    <Text
      weight="500"
      align={isAmountBelow ? 'start' : 'end'}
      tint={leading ? undefined : tint}
      style={!isAmountBelow && styles.amountBeside}
    >
      {unit === undefined ? numberText : `${numberText} ${unit}`}
    </Text>
  );
  const row = (
    <RowLayout leading={leading} minHeight={subtitle === undefined ? 48 : 60}>
      <Column isFlexible style={styles.labels}>
        <Text>{title}</Text>
        {subtitle !== undefined && (
          <Text variant="footnote" color="textSecondary">
            {subtitle}
          </Text>
        )}
        {isAmountBelow && amount}
      </Column>
      {!isAmountBelow && amount}
    </RowLayout>
  );
  return onPress === undefined ? (
    row
  ) : (
    <Touchable feedback="dim" haptic="selection" onPress={onPress}>
      {row}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  code: { minWidth: VALUE_ROW_CODE_WIDTH },
  labels: { paddingVertical: SPACING.sm },
  amountBeside: { maxWidth: '65%' },
});
