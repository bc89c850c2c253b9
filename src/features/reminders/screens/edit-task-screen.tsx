import BellOff from 'lucide-react-native/icons/bell-off';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, NavigationHeader, Screen, useGoBack } from '../../../ui';
import { TaskEditor } from '../components/task-editor';
import { useRemindersService } from '../hooks/use-reminders-service';

export function EditTaskScreen({ taskId }: { taskId: string }) {
  const { t } = useTranslation(['reminders', 'common']);
  const reminders = useRemindersService();
  const goBack = useGoBack();
  const [initialDraft] = useState(() => reminders.getTaskDraft(taskId));

  if (initialDraft === null) {
    return (
      <Screen header={<NavigationHeader title={t('common:tabs.reminders')} />}>
        <EmptyState
          icon={BellOff}
          title={t('editor.missingTitle')}
          message={t('editor.missingMessage')}
          action={{ label: t('common:notFound.action'), onPress: goBack }}
        />
      </Screen>
    );
  }
  return <TaskEditor taskId={taskId} initialDraft={initialDraft} />;
}
