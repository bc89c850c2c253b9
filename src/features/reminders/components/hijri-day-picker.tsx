import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RADIUS, TOUCH_TARGET_SIZE, Text, Touchable, useTheme } from '../../../ui';

const HIJRI_DAYS = Array.from({ length: 30 }, (_, index) => index + 1);

export function HijriDayPicker({
  days,
  onChange,
}: {
  days: readonly number[];
  onChange: (days: number[]) => void;
}) {
  const { t } = useTranslation('reminders');
  const { colors } = useTheme();
  const selectedStyle = { backgroundColor: colors.accentSubtle, borderColor: colors.accentText };
  const toggleDay = (toggledDay: number) =>
    HIJRI_DAYS.filter((day) => days.includes(day) !== (day === toggledDay));
  return (
    <View role="group" aria-label={t('alert.hijriDays')} style={styles.grid}>
      {HIJRI_DAYS.map((day) => {
        const isSelected = days.includes(day);
        return (
          <Touchable
            key={day}
            role="checkbox"
            aria-checked={isSelected}
            haptic="selection"
            onPress={() => onChange(toggleDay(day))}
            style={styles.touchTarget}
          >
            <View style={[styles.cell, isSelected && selectedStyle]}>
              <Text
                variant="subhead"
                weight={isSelected ? '600' : '400'}
                color={isSelected ? 'accentText' : 'textPrimary'}
              >
                {day}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  touchTarget: { width: '16.6%', minHeight: TOUCH_TARGET_SIZE, padding: 2 },
  cell: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: 'transparent',
  },
});
