import { yupResolver } from '@hookform/resolvers/yup';
import Trash from 'lucide-react-native/icons/trash';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  ListGroup,
  ListRow,
  ModalHeader,
  Screen,
  useCurrentTime,
  useDiscardGuard,
  useShowToast,
  useTrySave,
} from '../../../ui';
import { usePrayerCalendar } from '../../prayer';
import { findAlertDraftError } from '../domain/alert-form';
import { taskDraftSchema, type TaskDraft } from '../domain/task';
import { useRemindersService } from '../hooks/use-reminders-service';
import { TaskAlertsSection } from './task-alerts-section';
import { TaskOptionFields } from './task-option-fields';
import { TaskTextFields } from './task-text-fields';

interface TaskEditorProps {
  /** Null for a new task. */
  taskId: string | null;
  initialDraft: TaskDraft;
}

export function TaskEditor({ taskId, initialDraft }: TaskEditorProps) {
  const { t } = useTranslation('reminders');
  const reminders = useRemindersService();
  const showToast = useShowToast();
  const trySave = useTrySave();
  const currentTime = useCurrentTime();
  const hasPrayerLocation = usePrayerCalendar() !== null;
  const { control, formState, handleSubmit } = useForm<TaskDraft>({
    defaultValues: initialDraft,
    resolver: yupResolver(taskDraftSchema),
  });
  const alerts = useController({ control, name: 'alerts' }).field;
  const { closeScreen, discardDialog, isClosing } = useDiscardGuard({
    hasChanges: formState.isDirty,
  });
  const alertError = findAlertDraftError(alerts.value, {
    ...currentTime,
    hasPrayerLocation,
    savedAlerts: initialDraft.alerts,
  });

  function saveTask(draft: TaskDraft) {
    if (alertError === null && !isClosing && trySave(() => reminders.saveTask(taskId, draft))) {
      closeScreen();
    }
  }

  function deleteTask(deletedTaskId: string) {
    showToast({
      icon: Trash,
      message: t('editor.deleted'),
      onUndo: reminders.deleteTask(deletedTaskId),
    });
    closeScreen();
  }

  const title = taskId === null ? t('editor.newTitle') : t('editor.editTitle');
  return (
    <Screen header={<ModalHeader title={title} onSave={handleSubmit(saveTask)} />}>
      <TaskTextFields control={control} />
      <TaskAlertsSection
        alerts={alerts.value}
        onChange={alerts.onChange}
        error={formState.isSubmitted ? alertError : null}
      />
      <TaskOptionFields control={control} />
      {taskId !== null && (
        <ListGroup>
          <ListRow
            tint="danger"
            icon={Trash}
            title={t('editor.delete')}
            onPress={() => deleteTask(taskId)}
          />
        </ListGroup>
      )}
      {discardDialog}
    </Screen>
  );
}
