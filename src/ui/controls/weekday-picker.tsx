import { StyleSheet, View } from 'react-native';

import { ALL_WEEKDAYS } from '../../lib/calendar';
import { useFormatter } from '../hooks';
import { Text } from '../primitives/text';
import { Touchable } from '../primitives/touchable';
import { RADIUS, SPACING, TOUCH_TARGET_SIZE } from '../theme/metrics';
import { useTheme } from '../theme/theme';
import type { TintName } from '../theme/tints';

interface WeekdayPickerProps {
  label: string;
  selection: 'single' | 'multiple';
  weekdays: readonly number[];
  onChange: (weekdays: number[]) => void;
  tint?: TintName;
}

export function WeekdayPicker(props: WeekdayPickerProps) {
  const { label, selection, weekdays, onChange, tint = 'accent' } = props;
  const { colors, tints } = useTheme();
  const formatter = useFormatter();
  const isSingle = selection === 'single';
  const unselectedStyle = {
    backgroundColor: colors.surfaceMuted,
    borderColor: colors.surfaceMuted,
  };
  const selectedStyle = isSingle
    ? { backgroundColor: colors.accent, borderColor: colors.accent }
    : { backgroundColor: tints[tint].subtle, borderColor: tints[tint].text };
  const selectedText = isSingle ? ({ color: 'onAccent' } as const) : { tint };

  function toggleWeekday(toggledWeekday: number): number[] {
    return ALL_WEEKDAYS.filter(
      (weekday) => weekdays.includes(weekday) !== (weekday === toggledWeekday),
    );
  }

  return (
    <View role={isSingle ? 'radiogroup' : 'group'} aria-label={label} style={styles.picker}>
      {ALL_WEEKDAYS.map((weekday) => {
        const isSelected = weekdays.includes(weekday);
        return (
          <Touchable
            key={weekday}
            role={isSingle ? 'radio' : 'checkbox'}
            aria-label={formatter.getWeekdayName(weekday)}
            aria-checked={isSelected}
            haptic="selection"
            onPress={() => onChange(isSingle ? [weekday] : toggleWeekday(weekday))}
            style={[styles.cell, isSelected ? selectedStyle : unselectedStyle]}
          >
            <Text
              variant="caption"
              weight="600"
              color="textSecondary"
              numberOfLines={1}
              adjustsFontSizeToFit
              {...(isSelected && selectedText)}
            >
              {formatter.getBareWeekdayName(weekday)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs },
  cell: {
    flexGrow: 1,
    flexBasis: 'auto',
    minWidth: 32,
    minHeight: TOUCH_TARGET_SIZE,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
