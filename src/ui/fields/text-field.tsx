import { useState, type ReactNode } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { Icon, type IconComponent } from '../primitives/icon';
import { Column } from '../primitives/layout';
import { Text } from '../primitives/text';
import { Touchable } from '../primitives/touchable';
import { RADIUS, SPACING } from '../theme/metrics';
import { useTheme } from '../theme/theme';
import { FieldError } from './field-error';
import { useInputProps } from './use-input-props';

interface FieldProps {
  label: string;
  error?: string | null;
  hint?: string;
}

function FieldFrame({ label, error, hint, children }: FieldProps & { children: ReactNode }) {
  return (
    <Column gap={6}>
      <Text variant="footnote" color="textSecondary" aria-hidden>
        {label}
      </Text>
      {children}
      {!!error && <FieldError message={error} />}
      {!error && hint !== undefined && (
        <Text variant="footnote" color="textSecondary">
          {hint}
        </Text>
      )}
    </Column>
  );
}

function useBoxStyle({ hasError, isFocused }: { hasError: boolean; isFocused: boolean }) {
  const { colors } = useTheme();
  if (!hasError && !isFocused) {
    return [styles.box, { borderColor: colors.borderStrong }];
  }
  const borderColor = hasError ? colors.danger : colors.accentText;
  return [styles.box, styles.emphasizedBox, { borderColor }];
}

interface TextFieldProps extends FieldProps, Omit<TextInputProps, 'style'> {
  unit?: string;
  trailing?: ReactNode;
  /** For URLs, phone numbers and passwords, which keep their order in Arabic. */
  isLeftToRight?: boolean;
}

export function TextField(props: TextFieldProps) {
  const { label, error, hint, unit, trailing, isLeftToRight, ...textInputProps } = props;
  const [isFocused, setIsFocused] = useState(false);
  const boxStyle = useBoxStyle({ hasError: !!error, isFocused });
  const inputProps = useInputProps();
  const directionStyle = isLeftToRight && { writingDirection: 'ltr' as const };
  return (
    <FieldFrame label={label} error={error} hint={hint}>
      <View style={boxStyle}>
        <TextInput
          {...inputProps}
          aria-label={label}
          {...textInputProps}
          onFocus={(event) => {
            setIsFocused(true);
            props.onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            props.onBlur?.(event);
          }}
          style={[
            inputProps.style,
            styles.input,
            props.multiline && styles.multilineInput,
            directionStyle,
          ]}
        />
        {unit !== undefined && <Text color="textSecondary">{unit}</Text>}
        {trailing}
      </View>
    </FieldFrame>
  );
}

interface PickerFieldProps extends FieldProps {
  /** Null shows `placeholder`. */
  value: string | null;
  placeholder?: string;
  icon?: IconComponent;
  onPress: () => void;
}

/** Looks like a `TextField` and opens a picker. */
export function PickerField({ value, placeholder, icon, onPress, ...field }: PickerFieldProps) {
  const boxStyle = useBoxStyle({ hasError: !!field.error, isFocused: false });
  const text = value ?? placeholder ?? '';
  return (
    <FieldFrame {...field}>
      <Touchable
        aria-label={`${field.label}: ${text}`}
        feedback="dim"
        onPress={onPress}
        style={boxStyle}
      >
        <Text color={value === null ? 'textSecondary' : 'textPrimary'} style={styles.value}>
          {text}
        </Text>
        {icon && <Icon icon={icon} />}
      </Touchable>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  box: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: 14,
    borderRadius: RADIUS.control,
    borderWidth: 1,
  },
  emphasizedBox: { borderWidth: 2, paddingHorizontal: 13 },
  input: { flex: 1, minHeight: 44 },
  // Past `maxHeight` the text scrolls, so that the error below it stays in view.
  multilineInput: {
    minHeight: 88,
    maxHeight: 176,
    paddingVertical: SPACING.md,
    textAlignVertical: 'top',
  },
  value: { flex: 1 },
});
