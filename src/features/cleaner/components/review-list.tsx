import { FlashList } from '@shopify/flash-list';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Column, Footnote, HasSeparatorContext, ListGroupItem, SPACING } from '../../../ui';
import { listReviewRows, type ReviewRow } from '../domain/review-rows';
import type { Category, ScanResult } from '../domain/scan-result';
import type { useReviewSelection } from '../hooks/use-review-selection';
import { CategoryRow } from './category-row';
import { TINT_BY_CATEGORY } from './category-tints';
import { CopiesCaption, FileRow } from './file-rows';
import { ScanNotes } from './scan-notes';
import { SelectionSummary } from './selection-summary';

/** A longer duplicate list starts collapsed, so that it does not hide the large files below it. */
const MAX_EXPANDED_GROUP_COUNT = 3;

interface ReviewListProps {
  result: ScanResult;
  selection: ReturnType<typeof useReviewSelection>;
}

export function ReviewList({ result, selection }: ReviewListProps) {
  const { t } = useTranslation('cleaner');
  const [expandedCategories, setExpandedCategories] = useState<Category[]>(
    result.duplicateGroups.length > MAX_EXPANDED_GROUP_COUNT ? ['large'] : ['duplicates', 'large'],
  );
  const rows = useMemo(
    () => listReviewRows(result, expandedCategories),
    [result, expandedCategories],
  );

  function renderRow(row: ReviewRow) {
    const { category } = row;
    if (row.type === 'copies') {
      return <CopiesCaption copies={row.copies} />;
    }
    if (row.type === 'file') {
      return (
        <HasSeparatorContext value={row.copies?.[0] !== row.file}>
          <FileRow
            file={row.file}
            tint={TINT_BY_CATEGORY[category]}
            isSelected={selection.selectedPaths.has(row.file.path)}
            isDuplicate={row.copies !== undefined}
            onToggle={() => selection.toggleFile(row.file, row.copies)}
          />
        </HasSeparatorContext>
      );
    }
    const isExpanded = expandedCategories.includes(category);
    const otherCategories = expandedCategories.filter((other) => other !== category);
    return (
      <CategoryRow
        category={category}
        summary={selection.summaries[category]}
        isExpanded={isExpanded}
        onToggleSelected={() => selection.toggleCategory(category)}
        onToggleExpanded={() =>
          setExpandedCategories(isExpanded ? otherCategories : [...otherCategories, category])
        }
      />
    );
  }

  return (
    <FlashList
      data={rows}
      keyExtractor={({ key }) => key}
      getItemType={({ type }) => type}
      renderItem={({ item: row }) => (
        <View style={row.isLast && styles.lastRow}>
          <ListGroupItem isFirst={row.type === 'category'} isLast={row.isLast}>
            {renderRow(row)}
          </ListGroupItem>
        </View>
      )}
      ListHeaderComponent={
        <SelectionSummary totalBytes={selection.total.sizeBytes} summaries={selection.summaries} />
      }
      ListFooterComponent={
        <Column gap={SPACING.lg}>
          <Footnote>{t('reviewHint')}</Footnote>
          <ScanNotes unreadableDirectoryCount={result.unreadableDirectoryCount} />
        </Column>
      }
      contentContainerStyle={styles.content}
      maintainVisibleContentPosition={{ disabled: true }}
      showsVerticalScrollIndicator={false}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
  lastRow: { paddingBottom: SPACING.md },
});
