import History from 'lucide-react-native/icons/history';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getLocalDate } from '../../../lib/calendar';
import {
  BottomSheet,
  Button,
  EmptyState,
  GroupedList,
  ListRow,
  NavigationHeader,
  Screen,
  SheetRows,
  Text,
  useCurrentTime,
  useFormatter,
  useGoBack,
  useIsCompact,
  useRecords,
  useUndoableSave,
} from '../../../ui';
import type { ZakatEntry } from '../domain/records';
import { useTotalsRows } from '../hooks/use-totals-rows';
import { useZakatLabels } from '../hooks/use-zakat-labels';
import { useZakatService } from '../hooks/use-zakat-service';

function useEntryDates(entry: ZakatEntry) {
  const formatter = useFormatter();
  const date = getLocalDate(Date.parse(entry.date), useCurrentTime().timeZone);
  return {
    hijri: formatter.formatHijriDate(date, { hasYear: true }),
    gregorian: formatter.formatDate(date, { hasLongMonth: true, hasYear: true }),
  };
}

function EntryRow({ entry, onPress }: { entry: ZakatEntry; onPress: () => void }) {
  const { t } = useTranslation('zakat');
  const { formatQar } = useZakatLabels();
  const dates = useEntryDates(entry);
  const isCompact = useIsCompact();
  const isDue = entry.dueQar > 0;
  const amountText = isDue ? formatQar(entry.dueQar) : t('belowNisab');
  const tint = isDue ? 'zakat' : 'neutral';
  if (isCompact) {
    const subtitle = `${dates.hijri}\n${dates.gregorian}`;
    return (
      <ListRow title={amountText} tint={tint} subtitle={subtitle} hasChevron onPress={onPress} />
    );
  }
  return (
    <ListRow
      title={dates.hijri}
      subtitle={dates.gregorian}
      trailing={
        <Text weight={isDue ? '600' : '400'} tint={tint}>
          {amountText}
        </Text>
      }
      hasChevron
      onPress={onPress}
    />
  );
}

function EntrySheet({ entry, onClose }: { entry: ZakatEntry; onClose: () => void }) {
  const { t } = useTranslation(['zakat', 'common']);
  const zakat = useZakatService();
  const saveUndoably = useUndoableSave();
  const dates = useEntryDates(entry);
  const totalsRows = useTotalsRows(entry);

  function deleteEntry(): void {
    onClose();
    const writeChanges = () => zakat.deleteEntry(entry.id);
    saveUndoably({ icon: Trash, message: t('history.deleted'), writeChanges });
  }

  return (
    <BottomSheet title={dates.hijri} onClose={onClose}>
      <SheetRows>{totalsRows}</SheetRows>
      <Button tint="danger" icon={Trash} label={t('common:delete')} onPress={deleteEntry} />
    </BottomSheet>
  );
}

export function ZakatHistoryScreen() {
  const { t } = useTranslation('zakat');
  const goBack = useGoBack();
  const [openEntry, setOpenEntry] = useState<ZakatEntry | null>(null);
  const entries = [...useRecords(useZakatService().entries)].sort(
    (first, second) => Date.parse(second.date) - Date.parse(first.date),
  );
  const header = <NavigationHeader title={t('history.title')} />;

  if (entries.length === 0) {
    return (
      <Screen header={header}>
        <EmptyState
          icon={History}
          tint="zakat"
          title={t('history.emptyTitle')}
          message={t('history.emptyMessage')}
          action={{ label: t('history.emptyAction'), onPress: goBack }}
        />
      </Screen>
    );
  }
  return (
    <Screen isScrollable={false} header={header}>
      <GroupedList
        sections={[{ id: 'entries', items: entries }]}
        getItemKey={({ id }) => id}
        renderItem={(entry) => <EntryRow entry={entry} onPress={() => setOpenEntry(entry)} />}
      />
      {openEntry && <EntrySheet entry={openEntry} onClose={() => setOpenEntry(null)} />}
    </Screen>
  );
}
