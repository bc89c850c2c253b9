import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View, useWindowDimensions, type ViewStyle } from 'react-native';

import { clampNumber, parseDecimal } from '../../lib/numbers';
import { useInputProps } from '../fields/use-input-props';
import { Icon, type IconComponent } from '../primitives/icon';
import { Text } from '../primitives/text';
import { Touchable } from '../primitives/touchable';
import { RADIUS, TOUCH_TARGET_SIZE } from '../theme/metrics';
import { useTheme } from '../theme/theme';

const DIGIT_WIDTH = 12;

interface StepperProps {
  label: string;
  /** The value as typed; the caller validates it with `parseIntegerInRange`. */
  text: string;
  onChangeText: (text: string) => void;
  range: { min: number; max: number };
  step?: number;
  unit?: string;
  hasError?: boolean;
  style?: ViewStyle;
}

function StepButton(props: { icon: IconComponent; label: string; onPress: () => void }) {
  return (
    <Touchable
      aria-label={props.label}
      haptic="selection"
      onPress={props.onPress}
      style={styles.stepButton}
    >
      <Icon icon={props.icon} size={18} strokeWidth={2.2} color="textPrimary" />
    </Touchable>
  );
}

/** An integer that can be stepped or typed. */
export function Stepper({ label, text, onChangeText, range, step = 1, ...props }: StepperProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const inputProps = useInputProps({ weight: '600', align: 'center' });
  const stepCount = (parseDecimal(text) ?? range.min) / step;
  const setStepCount = (count: number) =>
    onChangeText(String(clampNumber(count * step, range.min, range.max)));
  const borderColor = props.hasError ? colors.danger : colors.surfaceMuted;

  return (
    <View
      style={[styles.stepper, { backgroundColor: colors.surfaceMuted, borderColor }, props.style]}
    >
      <StepButton
        icon={Minus}
        label={t('decrease', { label })}
        onPress={() => setStepCount(Math.ceil(stepCount) - 1)}
      />
      <View style={styles.value}>
        <TextInput
          {...inputProps}
          aria-label={label}
          // The numeric keypad of iOS has no minus sign.
          inputMode={range.min < 0 ? 'text' : 'numeric'}
          selectTextOnFocus
          value={text}
          onChangeText={onChangeText}
          // Android ignores `writingDirection`, and would show -5 as 5- in a right-to-left layout.
          style={[
            inputProps.style,
            styles.input,
            { direction: 'ltr', width: Math.min(text.length, 6) * DIGIT_WIDTH * fontScale },
          ]}
        />
        {props.unit !== undefined && <Text weight="600">{props.unit}</Text>}
      </View>
      <StepButton
        icon={Plus}
        label={t('increase', { label })}
        onPress={() => setStepCount(Math.floor(stepCount) + 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    borderRadius: RADIUS.full,
    borderWidth: 2,
  },
  value: { flexDirection: 'row', alignItems: 'center' },
  stepButton: {
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    margin: -2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  input: {
    writingDirection: 'ltr',
    minWidth: TOUCH_TARGET_SIZE,
    minHeight: TOUCH_TARGET_SIZE,
    marginVertical: -2,
  },
});
