import ArrowDownWideNarrow from 'lucide-react-native/icons/arrow-down-wide-narrow';
import Package from 'lucide-react-native/icons/package';
import SearchX from 'lucide-react-native/icons/search-x';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';

import { formatDecimal } from '../../../lib/numbers';
import { isolateLeftToRight } from '../../../lib/text';
import {
  Column,
  EmptyState,
  Footnote,
  GroupedList,
  IconButton,
  NavigationHeader,
  OptionSheet,
  SPACING,
  Screen,
  SearchField,
  SegmentedControl,
  SkeletonRows,
} from '../../../ui';
import { ApkRow } from '../components/apk-row';
import { AppDetailsSheet } from '../components/app-details-sheet';
import { AppListError } from '../components/app-list-error';
import { ExtractionFailureBanner } from '../components/extraction-failure-banner';
import {
  SORT_ORDERS,
  searchApps,
  sortApps,
  splitByOrigin,
  type SortOrder,
} from '../domain/app-list';
import { useAppList } from '../hooks/use-app-list';
import { OUTPUT_DIRECTORY_LABEL } from '../services/export-apk';

const ORIGINS = ['user', 'system'] as const;
type Origin = (typeof ORIGINS)[number];

interface NoAppsProps {
  query: string;
  /** The other segment, when it has apps to show. */
  alternativeOrigin: Origin | undefined;
  onSelectOrigin: (origin: Origin) => void;
}

function NoApps({ query, alternativeOrigin, onSelectOrigin }: NoAppsProps) {
  const { t } = useTranslation(['installedApps', 'common']);
  const isSearching = query.trim() !== '';
  const searchHint = alternativeOrigin === undefined ? 'searchHint' : 'otherOriginHint';
  const hint = isSearching ? searchHint : 'noAppsHint';
  return (
    <EmptyState
      tint="installedApps"
      icon={isSearching ? SearchX : Package}
      title={isSearching ? t('common:noSearchResults', { query }) : t('extractor.noApps')}
      message={t(`extractor.${hint}`)}
      action={
        alternativeOrigin && {
          label: t(`extractor.showOrigin.${alternativeOrigin}`),
          onPress: () => onSelectOrigin(alternativeOrigin),
        }
      }
    />
  );
}

export function ApkExtractorScreen() {
  const { t } = useTranslation('installedApps');
  const { apps, hasFailed } = useAppList();
  const [query, setQuery] = useState('');
  const [origin, setOrigin] = useState<Origin>('user');
  const [sortOrder, setSortOrder] = useState<SortOrder>('name');
  const [isSortSheetOpen, setIsSortSheetOpen] = useState(false);
  const [selectedPackageName, setSelectedPackageName] = useState<string | null>(null);

  const sortedApps = useMemo(() => sortApps(apps ?? [], sortOrder), [apps, sortOrder]);
  const matches = splitByOrigin(searchApps(sortedApps, query));
  const selectedApp = apps?.find(({ packageName }) => packageName === selectedPackageName);

  function getOriginLabel(value: Origin): string {
    const label = t(`origins.${value}`);
    return apps === null ? label : `${label} (${formatDecimal(matches[value].length)})`;
  }

  const sortButton = (
    <IconButton
      icon={ArrowDownWideNarrow}
      label={t('extractor.sortBy')}
      onPress={() => setIsSortSheetOpen(true)}
    />
  );
  return (
    <Screen
      isScrollable={false}
      header={<NavigationHeader title={t('extractor.title')} actions={sortButton} />}
    >
      <Column gap={SPACING.md} style={styles.controls}>
        <SearchField label={t('extractor.search')} query={query} onChangeQuery={setQuery} />
        <SegmentedControl
          label={t('extractor.appType')}
          options={ORIGINS.map((value) => ({ value, label: getOriginLabel(value) }))}
          value={origin}
          onChange={setOrigin}
        />
        <ExtractionFailureBanner />
        {hasFailed && <AppListError />}
        {apps === null && !hasFailed && <SkeletonRows rowCount={6} />}
      </Column>
      {apps !== null && (
        <GroupedList
          // A new list starts at its top.
          key={`${origin}:${sortOrder}:${query === ''}`}
          sections={[{ id: origin, items: matches[origin] }]}
          getItemKey={(app) => app.packageName}
          renderItem={(app) => (
            <ApkRow
              app={app}
              onPress={() => {
                Keyboard.dismiss();
                setSelectedPackageName(app.packageName);
              }}
            />
          )}
          ListEmptyComponent={
            <NoApps
              query={query}
              alternativeOrigin={ORIGINS.find((value) => matches[value].length > 0)}
              onSelectOrigin={setOrigin}
            />
          }
          ListFooterComponent={
            matches[origin].length === 0 ? null : (
              <Column style={styles.footer}>
                <Footnote>
                  {t('extractor.outputNote', {
                    directory: isolateLeftToRight(OUTPUT_DIRECTORY_LABEL),
                  })}
                </Footnote>
              </Column>
            )
          }
        />
      )}
      {selectedApp && (
        <AppDetailsSheet app={selectedApp} onClose={() => setSelectedPackageName(null)} />
      )}
      {isSortSheetOpen && (
        <OptionSheet
          title={t('extractor.sortBy')}
          options={SORT_ORDERS.map((value) => ({
            value,
            label: t(`extractor.sortOrders.${value}`),
          }))}
          value={sortOrder}
          onSelect={setSortOrder}
          onClose={() => setIsSortSheetOpen(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
  footer: { paddingTop: SPACING.sm },
});
