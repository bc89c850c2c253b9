import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { formatDecimal } from '../../../lib/numbers';
import {
  ColorDot,
  Column,
  Icon,
  Row,
  SelectionMark,
  SPACING,
  Text,
  Touchable,
  useFormatter,
} from '../../../ui';
import { getCountOptions } from '../../../ui/files/count-options';
import type { Category } from '../domain/scan-result';
import type { CategorySummary } from '../hooks/use-review-selection';
import { TINT_BY_CATEGORY } from './category-tints';

interface CategoryRowProps {
  category: Category;
  summary: CategorySummary;
  isExpanded: boolean;
  onToggleSelected: () => void;
  onToggleExpanded: () => void;
}

export function CategoryRow({ category, summary, isExpanded, ...props }: CategoryRowProps) {
  const { t } = useTranslation('cleaner');
  const { formatByteSize, joinDetails } = useFormatter();
  const { selected, removable } = summary;
  const isSelected = selected.fileCount === removable.fileCount;
  const isMixed = !isSelected && selected.fileCount > 0;
  const title = t(`categories.${category}`);
  const detail = isMixed
    ? t('partialCount', {
        selected: formatDecimal(selected.fileCount),
        total: formatDecimal(removable.fileCount),
        size: formatByteSize(selected.sizeBytes),
      })
    : joinDetails(
        t('fileCount', getCountOptions(removable.fileCount)),
        formatByteSize(removable.sizeBytes),
      );

  return (
    <Row gap={0} align="stretch">
      <Touchable
        role="checkbox"
        aria-label={title}
        aria-checked={isMixed ? 'mixed' : isSelected}
        haptic="selection"
        onPress={props.onToggleSelected}
        style={styles.checkbox}
      >
        <SelectionMark shape="checkbox" isSelected={isSelected} isMixed={isMixed} />
      </Touchable>
      <Touchable
        aria-expanded={isExpanded}
        feedback="dim"
        onPress={props.onToggleExpanded}
        style={styles.disclosure}
      >
        <Column isFlexible>
          <Row>
            <Text weight="600">{title}</Text>
            <ColorDot tint={TINT_BY_CATEGORY[category]} />
          </Row>
          <Text variant="footnote" color="textSecondary">
            {detail}
          </Text>
        </Column>
        <Icon icon={isExpanded ? ChevronUp : ChevronDown} size={18} color="borderStrong" />
      </Touchable>
    </Row>
  );
}

const styles = StyleSheet.create({
  checkbox: { justifyContent: 'center', paddingStart: SPACING.lg, paddingEnd: SPACING.md },
  disclosure: {
    flex: 1,
    minHeight: 62,
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: SPACING.sm,
    paddingEnd: SPACING.lg,
  },
});
