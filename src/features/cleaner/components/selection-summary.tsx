import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Column, RADIUS, Row, SPACING, Text, useFormatter, useTheme } from '../../../ui';
import { CATEGORIES, type Category } from '../domain/scan-result';
import type { CategorySummary } from '../hooks/use-review-selection';
import { TINT_BY_CATEGORY } from './category-tints';

interface SelectionSummaryProps {
  totalBytes: number;
  summaries: Record<Category, CategorySummary>;
}

/** The selected size, and a bar that divides it by category. */
export function SelectionSummary({ totalBytes, summaries }: SelectionSummaryProps) {
  const { t } = useTranslation('cleaner');
  const { colors, tints } = useTheme();
  const [amount, unit] = useFormatter().formatByteSize(totalBytes).split(/\s/);
  const segments = CATEGORIES.map((category) => ({
    key: category,
    flexGrow: summaries[category].selected.sizeBytes / Math.max(totalBytes, 1),
    backgroundColor: tints[TINT_BY_CATEGORY[category]].graphic,
  })).filter(({ flexGrow }) => flexGrow > 0);
  const emptySegment = { key: 'empty', flexGrow: 1, backgroundColor: colors.surfaceMuted };

  return (
    <Column style={styles.summary}>
      <Text variant="subhead" color="textSecondary">
        {t('selectedSize')}
      </Text>
      <Row accessible aria-live="polite" align="baseline" gap={6}>
        <Text variant="display">{amount}</Text>
        <Text variant="headline" weight="500" color="textSecondary">
          {unit}
        </Text>
      </Row>
      <Row aria-hidden gap={3} style={styles.bar}>
        {(segments.length > 0 ? segments : [emptySegment]).map(({ key, ...segmentStyle }) => (
          <View key={key} style={[styles.segment, segmentStyle]} />
        ))}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  summary: { paddingHorizontal: SPACING.xs, paddingBottom: SPACING.lg },
  bar: { paddingTop: SPACING.sm },
  segment: { height: 10, minWidth: 10, borderRadius: RADIUS.full },
});
