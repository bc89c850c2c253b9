import { StyleSheet, View } from 'react-native';

import {
  ALL_WEEKDAYS,
  addDays,
  getDaysInMonth,
  getWeekday,
  parseDateFields,
  toHijriDate,
  type LocalDate,
} from '../../lib/calendar';
import { useCurrentTime, useFormatter } from '../hooks';
import { Text } from '../primitives/text';
import { Touchable } from '../primitives/touchable';
import { RADIUS, SPACING } from '../theme/metrics';
import { useTheme } from '../theme/theme';
import { useIsCompact } from '../theme/use-is-compact';

// A constant row count keeps the sheet's height, and so its buttons, in place between months.
const WEEK_INDEXES = [0, 1, 2, 3, 4, 5];

const MAX_CELL_TEXT_SCALE = 1.4;

export interface DateSelection {
  selectedDate: LocalDate | null;
  minDate?: LocalDate;
  maxDate?: LocalDate;
  onSelect: (date: LocalDate) => void;
}

function DayCell({
  date,
  isToday,
  ...selection
}: DateSelection & { date: LocalDate; isToday: boolean }) {
  const { colors } = useTheme();
  const formatter = useFormatter();
  const isSelected = date === selection.selectedDate;
  const isDisabled = date < (selection.minDate ?? date) || date > (selection.maxDate ?? date);
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={formatter.joinDetails(
        formatter.formatDate(date, { hasLongMonth: true, hasYear: true }),
        formatter.formatHijriDate(date),
      )}
      disabled={isDisabled}
      haptic="selection"
      onPress={() => selection.onSelect(date)}
      style={[
        styles.cell,
        isToday && { backgroundColor: colors.accentSubtle },
        isSelected && { backgroundColor: colors.accent },
        isDisabled && styles.disabledCell,
      ]}
    >
      <Text
        weight="500"
        color={isSelected ? 'onAccent' : 'textPrimary'}
        maxFontSizeMultiplier={MAX_CELL_TEXT_SCALE}
      >
        {parseDateFields(date).day}
      </Text>
      <Text
        variant="caption"
        weight="400"
        color={isSelected ? 'onAccent' : 'textSecondary'}
        maxFontSizeMultiplier={MAX_CELL_TEXT_SCALE}
        style={styles.hijriDay}
      >
        {toHijriDate(date, formatter.hijriAdjustmentDays).day}
      </Text>
    </Touchable>
  );
}

/** The days of one Gregorian month, each above its Hijri day. */
export function MonthGrid({ firstDate, ...selection }: DateSelection & { firstDate: LocalDate }) {
  const formatter = useFormatter();
  const isCompact = useIsCompact();
  const { today } = useCurrentTime();
  const { year, month } = parseDateFields(firstDate);
  const dayCount = getDaysInMonth(year, month);

  function renderCell(weekIndex: number, weekday: number) {
    const dayIndex = weekIndex * 7 + weekday - getWeekday(firstDate);
    if (dayIndex < 0 || dayIndex >= dayCount) {
      return <View key={weekday} style={styles.cell} />;
    }
    const date = addDays(firstDate, dayIndex);
    return <DayCell key={weekday} date={date} isToday={date === today} {...selection} />;
  }

  return (
    <View style={isCompact && styles.compactGrid}>
      <View aria-hidden style={styles.week}>
        {ALL_WEEKDAYS.map((weekday) => (
          <Text
            key={weekday}
            variant="caption"
            color="textSecondary"
            align="center"
            numberOfLines={1}
            adjustsFontSizeToFit
            maxFontSizeMultiplier={MAX_CELL_TEXT_SCALE}
            style={styles.weekdayName}
          >
            {formatter.getBareWeekdayName(weekday)}
          </Text>
        ))}
      </View>
      {WEEK_INDEXES.map((weekIndex) => (
        <View key={weekIndex} style={styles.week}>
          {ALL_WEEKDAYS.map((weekday) => renderCell(weekIndex, weekday))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  // Seven touch targets need the sheet's side padding too on a 320-point screen.
  compactGrid: { marginHorizontal: -SPACING.lg },
  week: { flexDirection: 'row' },
  weekdayName: { flex: 1, paddingBottom: 6 },
  cell: {
    flex: 1,
    minHeight: 50,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
  },
  disabledCell: { opacity: 0.35 },
  hijriDay: { marginTop: -3 },
});
