import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { formatDecimal } from '../../../lib/numbers';
import { Banner, useFormatter } from '../../../ui';
import { getCountOptions } from '../../../ui/files/count-options';
import type { EntryProblem } from '../domain/archive-listing';
import type { ActionOutcome } from '../hooks/use-archive-actions';
import { useArchiveLabels } from '../hooks/use-archive-labels';
import { useDescribeArchiveError } from '../hooks/use-describe-archive-error';
import { ProblemsSheet } from './problems-sheet';

/** A warning whose action lists `problems`. */
export function ProblemsBanner(props: {
  title: string;
  message: string;
  problems: EntryProblem[];
}) {
  const { t } = useTranslation('archives');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <Banner
        title={props.title}
        message={props.message}
        action={{ label: t('problems.view'), onPress: () => setIsSheetOpen(true) }}
      />
      {isSheetOpen && (
        <ProblemsSheet problems={props.problems} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}

interface OutcomeBannerProps {
  outcome: Exclude<ActionOutcome, { kind: 'previewed' }>;
  onDismiss: () => void;
}

export function OutcomeBanner({ outcome, onDismiss }: OutcomeBannerProps) {
  const { t } = useTranslation(['archives', 'common']);
  const { joinDetails } = useFormatter();
  const { getDirectoryName } = useArchiveLabels();
  const describeError = useDescribeArchiveError();

  if (outcome.kind === 'failed') {
    return (
      <Banner
        tint="danger"
        title={t(`failed.${outcome.action}`)}
        message={describeError(outcome.error)}
        action={{ label: t('common:close'), onPress: onDismiss }}
      />
    );
  }

  const { extractedCount, skippedCount, problems } = outcome.result;
  const title = t('result.extracted', getCountOptions(extractedCount));
  const message = joinDetails(
    extractedCount > 0 ? t('savedIn', { name: getDirectoryName(outcome.outputDirectory) }) : null,
    skippedCount > 0 ? t('result.skipped', { amount: formatDecimal(skippedCount) }) : null,
    problems.length > 0 ? t('result.leftOut', { amount: formatDecimal(problems.length) }) : null,
  );
  if (problems.length > 0) {
    return <ProblemsBanner title={title} message={message} problems={problems} />;
  }
  return (
    <Banner
      tint="success"
      icon={CircleCheck}
      title={title}
      message={message || undefined}
      action={{ label: t('common:done'), onPress: onDismiss }}
    />
  );
}
