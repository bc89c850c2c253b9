import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, useWindowDimensions } from 'react-native';

import { formatDecimal } from '../../../lib/numbers';
import {
  Card,
  Column,
  FieldError,
  IconButton,
  Row,
  Text,
  useInputProps,
  useUiPorts,
} from '../../../ui';
import { GOAL_ML_RANGE } from '../domain/water';
import { stepGoalText, type WaterForm } from '../domain/water-form';

/** Fits "6,000" at the default text size. */
const INPUT_WIDTH = 124;
/** Any larger, and the goal no longer fits between its buttons. */
const MAX_FONT_SCALE = 1.3;

export function GoalField({ control }: { control: Control<WaterForm> }) {
  const { t } = useTranslation(['water', 'common']);
  const { haptics } = useUiPorts();
  const { fontScale } = useWindowDimensions();
  // A failed save focuses the input through `ref`, which scrolls it into view.
  const {
    field: { ref, ...field },
    fieldState,
  } = useController({ control, name: 'goalText' });
  const inputProps = useInputProps({ variant: 'display', align: 'center' });
  const label = t('settings.goal');
  const range = { min: formatDecimal(GOAL_ML_RANGE.min), max: formatDecimal(GOAL_ML_RANGE.max) };

  function stepGoal(direction: 'up' | 'down') {
    haptics.playEffect('selection');
    field.onChange(stepGoalText(field.value, direction));
  }

  return (
    <Card>
      <Row gap={0}>
        <IconButton
          tint="water"
          icon={Minus}
          label={t('common:decrease', { label })}
          onPress={() => stepGoal('down')}
        />
        <Column isFlexible>
          <Text variant="subhead" color="textSecondary" align="center">
            {label}
          </Text>
          <Row justify="center" align="baseline" gap={2} style={styles.amount}>
            <TextInput
              {...inputProps}
              ref={ref}
              aria-label={label}
              inputMode="numeric"
              selectTextOnFocus
              maxFontSizeMultiplier={MAX_FONT_SCALE}
              value={field.value}
              onChangeText={field.onChange}
              style={[
                inputProps.style,
                { width: INPUT_WIDTH * Math.min(fontScale, MAX_FONT_SCALE) },
              ]}
            />
            <Text variant="headline" weight="500" color="textSecondary">
              {t('unit')}
            </Text>
          </Row>
          <Text variant="footnote" color="textSecondary" align="center">
            {t('settings.goalRange', range)}
          </Text>
        </Column>
        <IconButton
          tint="water"
          icon={Plus}
          label={t('common:increase', { label })}
          onPress={() => stepGoal('up')}
        />
      </Row>
      {fieldState.error && <FieldError message={t('common:integerRange', range)} />}
    </Card>
  );
}

const styles = StyleSheet.create({ amount: { flexWrap: 'wrap' } });
