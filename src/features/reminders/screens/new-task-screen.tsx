import { TaskEditor } from '../components/task-editor';
import { EMPTY_TASK_DRAFT } from '../domain/task';
import { TEMPLATE_IDS } from '../domain/templates';
import { useTemplateFields } from '../hooks/use-template-fields';

export function NewTaskScreen({ template }: { template: string | undefined }) {
  const { getTemplateFields } = useTemplateFields();
  const templateId = TEMPLATE_IDS.find((id) => id === template);
  return (
    <TaskEditor
      taskId={null}
      initialDraft={{ ...EMPTY_TASK_DRAFT, ...(templateId && getTemplateFields(templateId)) }}
    />
  );
}
