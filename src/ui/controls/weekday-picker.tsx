import { StyleSheet, View } from 'react-native';

import { ALL_WEEKDAYS } from '../../lib/calendar';
import { useFormatter } from '../hooks';
import { Text } from '../primitives/text';
import { Touchable } from '../primitives/touchable';
import { RADIUS, TOUCH_TARGET_SIZE } from '../theme/metrics';
import { useTheme } from '../theme/theme';
import type { TintName } from '../theme/tints';
import { useIsCompact } from '../theme/use-is-compact';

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
  const isCompact = useIsCompact();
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
            style={[styles.touchTarget, isCompact && styles.compactTouchTarget]}
          >
            <View style={[styles.cell, isSelected ? selectedStyle : unselectedStyle]}>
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
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  // The gaps count as touch target, so that seven cells fit in a card on a 360-point screen.
  picker: { flexDirection: 'row', flexWrap: 'wrap', margin: -2 },
  touchTarget: { flexGrow: 1, flexBasis: 0, padding: 2 },
  compactTouchTarget: { flexGrow: 0, flexBasis: '25%' },
  cell: {
    minHeight: TOUCH_TARGET_SIZE,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
