import Flame from 'lucide-react-native/icons/flame';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MissingRecordScreen } from '../../../ui';
import { HabitEditor } from '../components/habit-editor';
import { EMPTY_HABIT_DRAFT, HABITS_ROUTE } from '../domain/habit';
import { useHabitsService } from '../hooks/use-habits-service';

export function NewHabitScreen() {
  return <HabitEditor habitId={null} initialDraft={EMPTY_HABIT_DRAFT} />;
}

export function EditHabitScreen({ habitId }: { habitId: string }) {
  const { t } = useTranslation('habits');
  const habits = useHabitsService();
  const [initialDraft] = useState(() => habits.getHabitDraft(habitId));

  if (initialDraft === null) {
    return (
      <MissingRecordScreen
        headerTitle={t('title')}
        icon={Flame}
        tint="habits"
        title={t('editor.missingTitle')}
        message={t('editor.missingMessage')}
        action={{ label: t('editor.missingAction'), route: HABITS_ROUTE }}
      />
    );
  }
  return <HabitEditor habitId={habitId} initialDraft={initialDraft} />;
}
