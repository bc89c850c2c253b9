import BellOff from 'lucide-react-native/icons/bell-off';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MissingRecordScreen } from '../../../ui';
import { TaskEditor } from '../components/task-editor';
import { useRemindersService } from '../hooks/use-reminders-service';

export function EditTaskScreen({ taskId }: { taskId: string }) {
  const { t } = useTranslation(['reminders', 'common']);
  const reminders = useRemindersService();
  const [initialDraft] = useState(() => reminders.getTaskDraft(taskId));

  if (initialDraft === null) {
    return (
      <MissingRecordScreen
        headerTitle={t('common:tabs.reminders')}
        icon={BellOff}
        tint="accent"
        title={t('editor.missingTitle')}
        message={t('editor.missingMessage')}
        action={{ label: t('common:notFound.action'), route: '/' }}
      />
    );
  }
  return <TaskEditor taskId={taskId} initialDraft={initialDraft} />;
}
