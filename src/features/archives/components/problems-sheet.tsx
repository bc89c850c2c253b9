import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';

import { isolateLeftToRight } from '../../../lib/text';
import { BottomSheet, Column, SPACING, Text, useContentPadding } from '../../../ui';
import type { EntryProblem } from '../domain/archive-listing';

/** More rows than this fill the sheet, and are virtualized. */
const MAX_STATIC_ROW_COUNT = 8;

function ProblemRow({ problem }: { problem: EntryProblem }) {
  const { t } = useTranslation('archives');
  const feature = problem.reason === 'unsupported' ? isolateLeftToRight(problem.feature) : '';
  return (
    <Column style={{ paddingVertical: SPACING.sm }}>
      <Text weight="500" numberOfLines={2}>
        {isolateLeftToRight(problem.path)}
      </Text>
      <Text variant="footnote" color="textSecondary">
        {t(`problems.reasons.${problem.reason}`, { feature })}
      </Text>
    </Column>
  );
}

export function ProblemsSheet(props: { problems: EntryProblem[]; onClose: () => void }) {
  const { t } = useTranslation('archives');
  const { paddingBottom } = useContentPadding({ hasTabBar: false });
  const isShort = props.problems.length <= MAX_STATIC_ROW_COUNT;
  return (
    <BottomSheet title={t('problems.title')} isScrollable={isShort} onClose={props.onClose}>
      {isShort ? (
        <Column>
          {props.problems.map((problem, index) => (
            <ProblemRow key={index} problem={problem} />
          ))}
        </Column>
      ) : (
        <FlashList
          data={props.problems}
          renderItem={({ item }) => <ProblemRow problem={item} />}
          contentContainerStyle={{ paddingHorizontal: SPACING.xl, paddingBottom }}
        />
      )}
    </BottomSheet>
  );
}
