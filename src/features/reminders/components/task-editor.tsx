import { yupResolver } from '@hookform/resolvers/yup';
import Trash from 'lucide-react-native/icons/trash';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  ModalHeader,
  Screen,
  useDiscardGuard,
  useRevision,
  useShowToast,
  useTrySave,
} from '../../../ui';
import { useSchedulingService } from '../../scheduling';
import { findAlertDraftError } from '../domain/parse-alert-form';
import { taskDraftSchema, type TaskDraft } from '../domain/task';
import { useFireTimeContext } from '../hooks/use-fire-time-context';
import { useRemindersService } from '../hooks/use-reminders-service';
import { OccurrenceCard } from './occurrence-card';
import { SavedTaskActions } from './saved-task-actions';
import { TaskAlertsSection } from './task-alerts-section';
import { TaskOptionFields } from './task-option-fields';
import { TaskTextFields } from './task-text-fields';
import { TemplatePicker } from './template-picker';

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
  const context = useFireTimeContext();
  useRevision(useSchedulingService().occurrences);
  const occurrences = taskId === null ? [] : reminders.listTaskOccurrences(taskId, context);
  const firedOccurrence = occurrences.find(({ state }) => state !== 'upcoming');
  const { control, formState, getValues, handleSubmit, reset } = useForm<TaskDraft>({
    defaultValues: initialDraft,
    resolver: yupResolver(taskDraftSchema),
  });
  const alerts = useController({ control, name: 'alerts' }).field;
  const { closeScreen, discardDialog, isClosing } = useDiscardGuard({
    hasChanges: formState.isDirty,
  });
  const alertError = findAlertDraftError(alerts.value, initialDraft.alerts, context);

  function saveTask(draft: TaskDraft) {
    if (alertError === null && !isClosing && trySave(() => reminders.saveTask(taskId, draft))) {
      closeScreen();
    }
  }

  /** A title or notes that the user has already typed stay. */
  function applyTemplate({ title = '', notes = '', ...fields }: Partial<TaskDraft>) {
    const draft = getValues();
    reset(
      { ...draft, ...fields, title: draft.title || title, notes: draft.notes || notes },
      { keepDefaultValues: true },
    );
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
      {firedOccurrence && <OccurrenceCard occurrence={firedOccurrence} />}
      <TaskAlertsSection
        alerts={alerts.value}
        onChange={alerts.onChange}
        error={formState.isSubmitted ? alertError : null}
      />
      <TaskOptionFields control={control} />
      {taskId === null && alerts.value.length === 0 && <TemplatePicker onApply={applyTemplate} />}
      {taskId !== null && (
        <SavedTaskActions
          taskId={taskId}
          nextOccurrence={occurrences.find(({ state }) => state === 'upcoming')}
          onDelete={() => deleteTask(taskId)}
        />
      )}
      {discardDialog}
    </Screen>
  );
}
