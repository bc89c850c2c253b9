import { useRouter } from 'expo-router';
import Search from 'lucide-react-native/icons/search';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Chip,
  ChipGroup,
  Column,
  IconButton,
  SPACING,
  Screen,
  useCollapsingHeader,
  useCurrentTime,
} from '../../../ui';
import { FirstRunContent } from '../components/first-run-content';
import { RemindersHeader } from '../components/reminders-header';
import { TaskList } from '../components/task-list';
import { useCategories } from '../hooks/use-categories';
import { useTaskItems } from '../hooks/use-task-items';

export function RemindersScreen() {
  const { t } = useTranslation(['reminders', 'common']);
  const router = useRouter();
  const items = useTaskItems(useCurrentTime());
  const usedCategories = useCategories().filter(({ id }) =>
    items.some(({ task }) => task.categoryId === id),
  );
  const [filterId, setFilterId] = useState<string | null>(null);
  const filter = usedCategories.find(({ id }) => id === filterId);
  const { header, onScroll } = useCollapsingHeader(t('common:tabs.reminders'));

  return (
    <Screen isScrollable={false} header={header}>
      <TaskList
        hasTabBar
        onScroll={onScroll}
        items={filter ? items.filter(({ task }) => task.categoryId === filter.id) : items}
        ListHeaderComponent={
          <Column gap={SPACING.md}>
            <RemindersHeader />
            {items.length > 0 && (
              <ChipGroup label={t('categories.title')} layout="scroll">
                <IconButton
                  icon={Search}
                  label={t('search.title')}
                  onPress={() => router.push('/reminder/search')}
                />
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
