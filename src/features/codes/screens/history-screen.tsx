import { useRouter } from 'expo-router';
import QrCode from 'lucide-react-native/icons/qr-code';
import ScanLine from 'lucide-react-native/icons/scan-line';
import Trash from 'lucide-react-native/icons/trash';
import { useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  Column,
  EmptyState,
  NavigationHeader,
  SPACING,
  Screen,
  SearchField,
  SegmentedControl,
  useCurrentTime,
  useFormatter,
} from '../../../ui';
import { CollapsibleButton } from '../../../ui/controls/collapsible-button';
import { ClearHistoryDialog } from '../components/clear-history-dialog';
import { HistoryList } from '../components/history-list';
import { ResultSheet } from '../components/result-sheet';
import type { CodeRecord } from '../domain/code-record';
import { useDeleteRecord } from '../hooks/use-delete-record';
import { useHistoryRecords } from '../hooks/use-history-records';

function RecordSheet({ record, onClose }: { record: CodeRecord; onClose: () => void }) {
  const formatter = useFormatter();
  const { today } = useCurrentTime();
  const deleteRecord = useDeleteRecord();
  return (
    <ResultSheet
      code={record}
      record={record}
      detail={formatter.formatRelativeInstant(Date.parse(record.createdAt), today)}
      showsCode
      onDelete={() => {
        onClose();
        deleteRecord(record);
      }}
      onClose={onClose}
    />
  );
}

export function HistoryScreen() {
  const { t } = useTranslation('codes');
  const router = useRouter();
  const records = useHistoryRecords();
  const [isFavoritesOnly, setIsFavoritesOnly] = useState(false);
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query);
  const [openRecord, setOpenRecord] = useState<CodeRecord | null>(null);
  const [isConfirmingClear, setIsConfirmingClear] = useState(false);

  if (records.length === 0) {
    return (
      <Screen header={<NavigationHeader title={t('history.title')} />}>
        <EmptyState
          icon={QrCode}
          tint="codes"
          title={t('history.emptyTitle')}
          message={t('history.emptyMessage')}
          action={{
            icon: ScanLine,
            label: t('scanner.title'),
            onPress: () => router.push('/codes/scan'),
          }}
        />
      </Screen>
    );
  }

  const clearButton = (
    <CollapsibleButton
      icon={Trash}
      variant="neutral"
      label={t('history.clearAll')}
      onPress={() => setIsConfirmingClear(true)}
    />
  );
  return (
    <Screen
      isScrollable={false}
      header={<NavigationHeader title={t('history.title')} actions={clearButton} />}
    >
      <Column gap={SPACING.sm} style={styles.filters}>
        <SearchField label={t('history.search')} query={query} onChangeQuery={setQuery} />
        <SegmentedControl
          label={t('history.filter')}
          options={[
            { value: false, label: t('history.all') },
            { value: true, label: t('history.favorites') },
          ]}
          value={isFavoritesOnly}
          onChange={setIsFavoritesOnly}
        />
      </Column>
      <HistoryList
        records={records}
        isFavoritesOnly={isFavoritesOnly}
        query={deferredQuery}
        onOpen={setOpenRecord}
      />
      {openRecord !== null && (
        <RecordSheet record={openRecord} onClose={() => setOpenRecord(null)} />
      )}
      {isConfirmingClear && (
        <ClearHistoryDialog records={records} onClose={() => setIsConfirmingClear(false)} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  filters: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.xs },
});
