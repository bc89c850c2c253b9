import Search from 'lucide-react-native/icons/search';
import Star from 'lucide-react-native/icons/star';
import { memo, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { parseDateFields } from '../../../lib/calendar';
import { EmptyState, GroupedList, useCurrentTime, useFormatter } from '../../../ui';
import type { CodeRecord } from '../domain/code-record';
import { filterRecords, groupRecords, type HistoryFilter } from '../domain/history-list';
import { HistoryRow } from './history-row';

interface HistoryListProps extends HistoryFilter {
  records: readonly CodeRecord[];
  onOpen: (record: CodeRecord) => void;
}

/** With an empty `query`, the filter that leaves no records is Favourites. */
function NoRecordsState({ query }: { query: string }) {
  const { t } = useTranslation(['codes', 'common']);
  return (
    <ScrollView keyboardDismissMode="on-drag" contentContainerStyle={styles.emptyContent}>
      {query === '' ? (
        <EmptyState
          icon={Star}
          tint="codes"
          title={t('history.noFavoritesTitle')}
          message={t('history.noFavoritesMessage')}
        />
      ) : (
        <EmptyState
          icon={Search}
          tint="codes"
          title={t('common:noSearchResults', { query })}
          message={t('history.noMatchesMessage')}
        />
      )}
    </ScrollView>
  );
}

/** Memoized, so that with a deferred `query` a keystroke does not wait for the search. */
export const HistoryList = memo(function HistoryList(props: HistoryListProps) {
  const { records, isFavoritesOnly, query, onOpen } = props;
  const { t } = useTranslation(['codes', 'common']);
  const formatter = useFormatter();
  const { today } = useCurrentTime();
  const [swipedRecordId, setSwipedRecordId] = useState<string | null>(null);
  const groups = useMemo(
    () => groupRecords(filterRecords(records, { isFavoritesOnly, query }), today),
    [records, isFavoritesOnly, query, today],
  );

  function getPeriodTitle(period: string): string {
    if (period === 'today' || period === 'yesterday') {
      return t(`common:date.${period}`);
    }
    if (period === 'lastWeek') {
      return t('history.lastWeek');
    }
    const { year, month } = parseDateFields(`${period}-01`);
    return `${formatter.getMonthName(month)} ${year}`;
  }

  if (groups.length === 0) {
    return <NoRecordsState query={query.trim()} />;
  }
  return (
    <GroupedList
      // A new filter starts at the top of the list.
      key={`${isFavoritesOnly}:${query.trim() === ''}`}
      sections={groups.map((group) => ({
        id: group.period,
        header: { title: getPeriodTitle(group.period) },
        items: group.records,
      }))}
      getItemKey={({ id }) => id}
      renderItem={(record) => (
        <HistoryRow
          record={record}
          today={today}
          isSwipedOpen={record.id === swipedRecordId}
          onSwipe={setSwipedRecordId}
          onOpen={onOpen}
        />
      )}
    />
  );
});

const styles = StyleSheet.create({ emptyContent: { flexGrow: 1 } });
