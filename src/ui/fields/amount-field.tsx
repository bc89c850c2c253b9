import { useRef, useState, type ComponentRef, type ReactNode } from 'react';
import { Pressable, StyleSheet, TextInput, useWindowDimensions } from 'react-native';

import { formatDecimal, parseDecimal } from '../../lib/numbers';
import { RowLayout } from '../lists/row-layout';
import { Column, Row } from '../primitives/layout';
import { Text } from '../primitives/text';
import { RADIUS, SPACING, TOUCH_TARGET_SIZE } from '../theme/metrics';
import { useTheme } from '../theme/theme';
import { useHasLargeText } from '../theme/use-has-large-text';
import { FieldError } from './field-error';
import { useInputProps } from './use-input-props';

const MAX_FRACTION_DIGITS = 6;
const MIN_INPUT_WIDTH = 78;
const DIGIT_WIDTH = 9.6;
const UNIT_AND_PADDING_WIDTH = 58;

interface AmountFieldProps {
  label: string;
  subtitle?: string;
  unit: string;
  text: string;
  maxLength: number;
  onChangeText: (text: string) => void;
  /** Shown while the field is not focused. */
  error: string | null;
  /** A control between the label and the input. */
  accessory?: ReactNode;
}

/** A `ListGroup` row with a number input. Leaving it shows the number as it was understood. */
export function AmountField({ label, subtitle, unit, text, error, ...props }: AmountFieldProps) {
  const { colors } = useTheme();
  const inputRef = useRef<ComponentRef<typeof TextInput>>(null);
  const inputProps = useInputProps({ weight: '500', align: 'end' });
  const [isFocused, setIsFocused] = useState(false);
  const { fontScale } = useWindowDimensions();
  const isLabelAbove = useHasLargeText();
  const inputWidth = Math.max(MIN_INPUT_WIDTH, text.length * DIGIT_WIDTH);
  const width = (inputWidth + UNIT_AND_PADDING_WIDTH) * fontScale;
  const visibleError = isFocused ? null : error;
  const idleBorderColor = visibleError === null ? colors.background : colors.danger;
  const borderColor = isFocused ? colors.accentText : idleBorderColor;

  const amount = error === null ? parseDecimal(text) : null;
  const groupedText =
    amount === null ? text : formatDecimal(amount, { maxFractionDigits: MAX_FRACTION_DIGITS });

  function handleFocus(): void {
    setIsFocused(true);
    if (amount !== null) {
      // Deleting the last digit of 62,000 would leave 62,00, which reads as a decimal comma.
      props.onChangeText(groupedText.replaceAll(',', ''));
    }
  }

  function handleBlur(): void {
    setIsFocused(false);
    props.onChangeText(groupedText);
  }

  return (
    <RowLayout minHeight={52}>
      <Column isFlexible gap={SPACING.xs} style={styles.content}>
        <Row gap={SPACING.xs} style={isLabelAbove && styles.wrappingRow}>
          <Column style={[styles.content, isLabelAbove ? styles.labelAbove : styles.labelBeside]}>
            <Text aria-hidden>{label}</Text>
            {subtitle !== undefined && (
              <Text variant="footnote" color="textSecondary">
                {subtitle}
              </Text>
            )}
          </Column>
          {props.accessory}
          <Pressable
            accessible={false}
            tabIndex={-1}
            onPress={() => inputRef.current?.focus()}
            style={[
              styles.touchTarget,
              isLabelAbove ? styles.inputBelow : { width, maxWidth: '65%' },
            ]}
          >
            <Row gap={6} style={[styles.box, { backgroundColor: colors.background, borderColor }]}>
              <TextInput
                {...inputProps}
                ref={inputRef}
                aria-label={label}
                accessibilityHint={unit}
                inputMode="decimal"
                enterKeyHint="done"
                placeholder="0"
                maxLength={props.maxLength}
                value={text}
                onChangeText={props.onChangeText}
                onFocus={handleFocus}
                onBlur={handleBlur}
                style={[inputProps.style, styles.input]}
              />
              <Text variant="footnote" color="textSecondary" aria-hidden>
                {unit}
              </Text>
            </Row>
          </Pressable>
        </Row>
        {visibleError !== null && (
          <Column style={styles.error}>
            <FieldError message={visibleError} />
          </Column>
        )}
      </Column>
    </RowLayout>
  );
}

const styles = StyleSheet.create({
  content: { paddingVertical: SPACING.xs },
  wrappingRow: { flexWrap: 'wrap' },
  labelAbove: { width: '100%' },
  labelBeside: { flex: 1 },
  inputBelow: { flex: 1 },
  touchTarget: { minHeight: TOUCH_TARGET_SIZE, justifyContent: 'center' },
  box: { paddingHorizontal: 10, borderWidth: 2, borderRadius: RADIUS.inlineField },
  error: { paddingBottom: SPACING.xs },
  input: { flex: 1, minHeight: TOUCH_TARGET_SIZE, marginVertical: -6 },
});
