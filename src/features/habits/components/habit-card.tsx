import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { LocalDate } from '../../../lib/calendar';
import {
  Card,
  Column,
  IconTile,
  Row,
  SPACING,
  Text,
  Touchable,
  useHasLargeText,
} from '../../../ui';
import { getHabitEditorRoute, isScheduledOn, type Habit } from '../domain/habit';
import { useHabitsService } from '../hooks/use-habits-service';
import { CheckInButton } from './check-in-button';
import { HabitHistory } from './habit-history';
import { HABIT_ICONS } from './habit-icons';

interface HabitCardProps {
  habit: Habit;
  today: LocalDate;
  /** The day that the check-in button changes. */
  selectedDate: LocalDate;
  isInitiallyExpanded: boolean;
}

function StreakSummary({ habit, today, selectedDate }: HabitCardProps) {
  const { t } = useTranslation(['habits', 'common']);
  const { currentDayCount, bestDayCount } = useHabitsService().getStreak(habit, today);
  const separator = t('common:detailSeparator');
  return (
    <Text variant="footnote" color="textSecondary">
      {currentDayCount === 0 ? (
        t('list.noStreak')
      ) : (
        <Text variant="footnote" weight="600" tint="habits">
          {t('list.streak', { count: currentDayCount })}
        </Text>
      )}
      {bestDayCount > 0 && separator + t('list.best', { best: bestDayCount })}
      {!isScheduledOn(habit, selectedDate) && separator + t('list.restDay')}
    </Text>
  );
}

export function HabitCard(props: HabitCardProps) {
  const { habit, today, selectedDate, isInitiallyExpanded } = props;
  const { t } = useTranslation('habits');
  const router = useRouter();
  // With large text, the name takes the icon's width and as many lines as it needs.
  const hasLargeText = useHasLargeText();
  return (
    <Card gap={SPACING.sm} style={styles.card}>
      <Row gap={SPACING.md}>
        <Touchable
          accessibilityHint={t('editor.editTitle')}
          feedback="dim"
          onPress={() => router.push(getHabitEditorRoute(habit.id))}
          style={styles.summary}
        >
          {!hasLargeText && <IconTile icon={HABIT_ICONS[habit.icon]} tint="habits" size={44} />}
          <Column isFlexible>
            <Text variant="headline" numberOfLines={hasLargeText ? undefined : 2}>
              {habit.name}
            </Text>
            <StreakSummary {...props} />
          </Column>
        </Touchable>
        <CheckInButton habit={habit} date={selectedDate} />
      </Row>
      <HabitHistory habit={habit} today={today} isInitiallyExpanded={isInitiallyExpanded} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: 14, paddingBottom: SPACING.sm },
  summary: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
});
