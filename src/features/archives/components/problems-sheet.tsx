import { useTranslation } from 'react-i18next';

import { isolateLeftToRight } from '../../../lib/text';
import { Column, SPACING, Text } from '../../../ui';
import type { EntryProblem } from '../domain/archive-listing';
import { ListSheet } from './list-sheet';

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
  return (
    <ListSheet
      title={t('problems.title')}
      items={props.problems}
      renderItem={(problem) => <ProblemRow problem={problem} />}
      onClose={props.onClose}
    />
  );
}
