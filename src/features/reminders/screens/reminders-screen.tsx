import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { addDays } from '../../../lib/calendar';
import {
  Chip,
  ChipGroup,
  Column,
  GroupedList,
  SPACING,
  Screen,
  useCollapsingHeader,
  useCurrentTime,
  useFormatter,
  type ListSection,
} from '../../../ui';
import { usePreferences } from '../../preferences';
import { FirstRunContent } from '../components/first-run-content';
import { ReminderRow } from '../components/reminder-row';
import { RemindersHeader } from '../components/reminders-header';
import { groupTaskList, type TaskListItem } from '../domain/task-list';
import { useCategories } from '../hooks/use-categories';
import { useTaskItems } from '../hooks/use-task-items';

export function RemindersScreen() {
  const { t } = useTranslation(['reminders', 'common']);
  const formatter = useFormatter();
  const currentTime = useCurrentTime();
  const { paused } = usePreferences();
  const items = useTaskItems(currentTime);
  const categories = useCategories();
  const [filterId, setFilterId] = useState<string | null>(null);
  const { header, onScroll } = useCollapsingHeader(t('common:tabs.reminders'));

  const usedCategories = categories.filter(({ id }) =>
    items.some(({ task }) => task.categoryId === id),
  );
  const filter = usedCategories.find(({ id }) => id === filterId);
  const visibleItems = filter ? items.filter(({ task }) => task.categoryId === filter.id) : items;
  const tomorrow = formatter.formatDate(addDays(currentTime.today, 1), { hasWeekday: true });
  const sections = groupTaskList(visibleItems, currentTime).map(
    (section): ListSection<TaskListItem> => ({
      ...section,
      header: {
        title: t(`list.sections.${section.id}`),
        detail: section.id === 'tomorrow' ? tomorrow : undefined,
        color: section.id === 'overdue' ? 'danger' : 'textPrimary',
      },
    }),
  );

  return (
    <Screen isScrollable={false} header={header}>
      <GroupedList
        hasTabBar
        onScroll={onScroll}
        sections={sections}
        getItemKey={({ task }) => task.id}
        renderItem={(item) => (
          <ReminderRow
            item={item}
            color={categories.find(({ id }) => id === item.task.categoryId)?.color ?? 'deviceInfo'}
            today={currentTime.today}
            timeZone={currentTime.timeZone}
            isPaused={paused}
          />
        )}
        ListHeaderComponent={
          <Column gap={SPACING.md}>
            <RemindersHeader />
            {usedCategories.length > 0 && (
              <ChipGroup label={t('categories.title')} layout="scroll">
                <Chip
                  label={t('list.all')}
                  isSelected={!filter}
                  onPress={() => setFilterId(null)}
                />
                {usedCategories.map(({ id, name, color }) => (
                  <Chip
                    key={id}
                    label={name}
                    dotTint={color}
                    isSelected={id === filter?.id}
                    onPress={() => setFilterId(id)}
                  />
                ))}
              </ChipGroup>
            )}
          </Column>
        }
        ListEmptyComponent={<FirstRunContent />}
      />
    </Screen>
  );
}
