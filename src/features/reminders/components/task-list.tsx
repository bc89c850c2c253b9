import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';

import { addDays } from '../../../lib/calendar';
import { GroupedList, useCurrentTime, useFormatter, type ListSection } from '../../../ui';
import { getPauseEndMs, usePreferences } from '../../preferences';
import { groupTaskList, type TaskListItem } from '../domain/task-list';
import { useCategories } from '../hooks/use-categories';
import { ReminderRow } from './reminder-row';

type TaskListProps = { items: TaskListItem[] } & Omit<
  ComponentProps<typeof GroupedList>,
  'sections' | 'getItemKey' | 'renderItem'
>;

export function TaskList({ items, ...listProps }: TaskListProps) {
  const { t } = useTranslation('reminders');
  const formatter = useFormatter();
  const currentTime = useCurrentTime();
  const pauseEndMs = getPauseEndMs(usePreferences());
  const categories = useCategories();
  const tomorrow = formatter.formatDate(addDays(currentTime.today, 1), { hasWeekday: true });
  const sections = groupTaskList(items, currentTime).map((section): ListSection<TaskListItem> => ({
    ...section,
    header: {
      title: t(`list.sections.${section.id}`),
      detail: section.id === 'tomorrow' ? tomorrow : undefined,
      color: section.id === 'overdue' ? 'danger' : 'textPrimary',
    },
  }));

  return (
    <GroupedList
      {...listProps}
      sections={sections}
      getItemKey={({ task }) => task.id}
      renderItem={(item) => (
        <ReminderRow
          item={item}
          color={categories.find(({ id }) => id === item.task.categoryId)?.color ?? 'deviceInfo'}
          today={currentTime.today}
          timeZone={currentTime.timeZone}
          isPaused={(item.occurrence?.fireAtMs ?? currentTime.nowMs) < pauseEndMs}
        />
      )}
    />
  );
}
