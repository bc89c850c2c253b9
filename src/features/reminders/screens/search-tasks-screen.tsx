import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Column,
  EmptyState,
  NavigationHeader,
  SPACING,
  Screen,
  SearchField,
  useCurrentTime,
} from '../../../ui';
import { TaskList } from '../components/task-list';
import { searchTaskItems } from '../domain/search-tasks';
import { useCategories } from '../hooks/use-categories';
import { useTaskItems } from '../hooks/use-task-items';

export function SearchTasksScreen() {
  const { t } = useTranslation(['reminders', 'common']);
  const [query, setQuery] = useState('');
  const items = searchTaskItems(useTaskItems(useCurrentTime()), useCategories(), query);
  return (
    <Screen isScrollable={false} header={<NavigationHeader title={t('search.title')} />}>
      <Column style={{ paddingHorizontal: SPACING.lg, paddingBottom: SPACING.xs }}>
        <SearchField
          autoFocus
          label={t('search.placeholder')}
          query={query}
          onChangeQuery={setQuery}
        />
      </Column>
      <TaskList
        items={items}
        ListEmptyComponent={
          <EmptyState
            icon={SearchX}
            title={t('common:noSearchResults', { query })}
            message={t('search.hint')}
          />
        }
      />
    </Screen>
  );
}
