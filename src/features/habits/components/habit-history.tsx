import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { addDays, getWeekday, type LocalDate } from '../../../lib/calendar';
import { TOUCH_TARGET_SIZE, Touchable, useFormatter } from '../../../ui';
import { HeatMap } from '../../../ui/charts/heat-map';
import { WeekDots } from '../../../ui/charts/week-dots';
import type { Habit } from '../domain/habit';
import { useHabitsService } from '../hooks/use-habits-service';

const HEAT_MAP_FULL_WEEK_COUNT = 19;

interface HabitHistoryProps {
  habit: Habit;
  today: LocalDate;
  isInitiallyExpanded: boolean;
}

/** The last seven days, or a heat map when expanded. A press switches between them. */
export function HabitHistory({ habit, today, isInitiallyExpanded }: HabitHistoryProps) {
  const { t } = useTranslation('habits');
  const formatter = useFormatter();
  const habits = useHabitsService();
  const [isExpanded, setIsExpanded] = useState(isInitiallyExpanded);
  const dayCount = isExpanded ? HEAT_MAP_FULL_WEEK_COUNT * 7 + getWeekday(today) + 1 : 7;
  const days = habits.listDays(habit, { today, dayCount });
  const summary = t('list.historySummary', {
    date: formatter.formatDate(addDays(today, 1 - dayCount), { hasLongMonth: true }),
    done: days.filter(({ state }) => state === 'streak' || state === 'done').length,
    missed: days.filter(({ state }) => state === 'missed').length,
  });
  const Chart = isExpanded ? HeatMap : WeekDots;

  return (
    <Touchable
      aria-expanded={isExpanded}
      accessibilityHint={isExpanded ? t('list.hideHistory') : t('list.showHistory')}
      feedback="dim"
      haptic="selection"
      onPress={() => setIsExpanded(!isExpanded)}
      style={styles.history}
    >
      <Chart days={days} tint="habits" summary={summary} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  history: { minHeight: TOUCH_TARGET_SIZE, justifyContent: 'center' },
});
