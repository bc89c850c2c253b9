import { useTranslation } from 'react-i18next';

import { useCurrentTime } from '../../../ui';
import { TaskEditor } from '../components/task-editor';
import { EMPTY_TASK_DRAFT } from '../domain/task';
import { TEMPLATE_IDS, createTemplate } from '../domain/templates';

export function NewTaskScreen({ template }: { template: string | undefined }) {
  const { t } = useTranslation('reminders');
  const { today } = useCurrentTime();
  const templateId = TEMPLATE_IDS.find((id) => id === template);
  if (templateId === undefined) {
    return <TaskEditor taskId={null} initialDraft={EMPTY_TASK_DRAFT} />;
  }
  const { categoryId, rule } = createTemplate(templateId, today);
  const title = t(`templates.${templateId}`);
  return (
    <TaskEditor
      taskId={null}
      initialDraft={{ ...EMPTY_TASK_DRAFT, title, categoryId, alerts: [{ id: null, rule }] }}
    />
  );
}
