import { yupResolver } from '@hookform/resolvers/yup';
import Trash from 'lucide-react-native/icons/trash';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ModalHeader, Screen, useDiscardGuard, useTrySave, useUndoableSave } from '../../../ui';
import { DeleteGroup } from '../../../ui/lists/delete-group';
import { habitDraftSchema, type HabitDraft } from '../domain/habit';
import { useHabitsService } from '../hooks/use-habits-service';
import { HabitIdentityFields } from './habit-identity-fields';
import { HabitScheduleFields } from './habit-schedule-fields';

interface HabitEditorProps {
  /** Null for a new habit. */
  habitId: string | null;
  initialDraft: HabitDraft;
}

export function HabitEditor({ habitId, initialDraft }: HabitEditorProps) {
  const { t } = useTranslation('habits');
  const habits = useHabitsService();
  const trySave = useTrySave();
  const saveUndoably = useUndoableSave();
  const { control, formState, handleSubmit } = useForm<HabitDraft>({
    defaultValues: initialDraft,
    resolver: yupResolver(habitDraftSchema),
  });
  const guard = useDiscardGuard({ hasChanges: formState.isDirty });

  function saveHabit(draft: HabitDraft) {
    if (!guard.isClosing && trySave(() => habits.saveHabit(habitId, draft))) {
      guard.closeScreen();
    }
  }

  function deleteHabit(deletedHabitId: string) {
    const writeChanges = () => habits.deleteHabit(deletedHabitId);
    if (
      !guard.isClosing &&
      saveUndoably({ icon: Trash, message: t('editor.deleted'), writeChanges })
    ) {
      guard.closeScreen();
    }
  }

  const title = habitId === null ? t('editor.newTitle') : t('editor.editTitle');
  return (
    <Screen header={<ModalHeader title={title} onSave={handleSubmit(saveHabit)} />}>
      <HabitIdentityFields control={control} />
      <HabitScheduleFields control={control} />
      {habitId !== null && (
        <DeleteGroup label={t('editor.delete')} onPress={() => deleteHabit(habitId)} />
      )}
      {guard.discardDialog}
    </Screen>
  );
}
