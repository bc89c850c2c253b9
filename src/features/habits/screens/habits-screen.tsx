import { useRouter } from 'expo-router';
import Flame from 'lucide-react-native/icons/flame';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { addDays } from '../../../lib/calendar';
import {
  EmptyState,
  Footnote,
  IconButton,
  NavigationHeader,
  Screen,
  SegmentedControl,
  useCurrentTime,
  useRevision,
} from '../../../ui';
import { DeliveryBanners } from '../../scheduling/components/shared/delivery-banners';
import { HabitCard } from '../components/habit-card';
import { HABITS_ROUTE } from '../domain/habit';
import { useHabitsService } from '../hooks/use-habits-service';

export function HabitsScreen() {
  const { t } = useTranslation(['habits', 'common']);
  const router = useRouter();
  const habits = useHabitsService();
  const { today } = useCurrentTime();
  // Stores the day on which Yesterday was chosen, so that the selection resets at midnight.
  const [yesterdayChosenOn, setYesterdayChosenOn] = useState<string | null>(null);
  useRevision(habits.habits);
  const habitList = habits.listHabits();
  const addAction = {
    label: t('addHabit'),
    icon: Plus,
    onPress: () => router.push(`${HABITS_ROUTE}/new`),
  };

  if (habitList.length === 0) {
    return (
      <Screen header={<NavigationHeader title={t('title')} />}>
        <EmptyState
          icon={Flame}
          tint="habits"
          title={t('empty.title')}
          message={t('empty.message')}
          action={addAction}
        />
      </Screen>
    );
  }

  const isYesterday = yesterdayChosenOn === today;
  const selectedDate = isYesterday ? addDays(today, -1) : today;
  const { doneCount: done, dueCount: due } = habits.getProgress(selectedDate);
  const progress = t(isYesterday ? 'list.doneYesterday' : 'list.doneToday', { done, due });
  return (
    <Screen
      header={
        <NavigationHeader
          title={t('title')}
          subtitle={due === 0 ? t('list.restDay') : progress}
          actions={<IconButton variant="primary" {...addAction} />}
        />
      }
    >
      {habitList.some(({ reminderTime }) => reminderTime !== null) && <DeliveryBanners />}
      <SegmentedControl
        label={t('list.day')}
        options={[
          { value: true, label: t('common:date.yesterday') },
          { value: false, label: t('common:date.today') },
        ]}
        value={isYesterday}
        onChange={(isChosen) => setYesterdayChosenOn(isChosen ? today : null)}
      />
      {habitList.map((habit, index) => (
        <HabitCard
          key={habit.id}
          habit={habit}
          today={today}
          selectedDate={selectedDate}
          isInitiallyExpanded={index === 0}
        />
      ))}
      <Footnote>{t('list.hint')}</Footnote>
    </Screen>
  );
}
