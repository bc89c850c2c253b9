import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useTranslation } from 'react-i18next';

import type { OperationReport } from '../../../lib/files';
import { formatDecimal } from '../../../lib/numbers';
import {
  Button,
  EmptyState,
  GroupedList,
  NavigationHeader,
  Screen,
  useFormatter,
  useGoBack,
} from '../../../ui';
import { getCountOptions } from '../../../ui/files/count-options';
import { FailureRow } from '../../../ui/files/failure-row';

export function ResultStep({ report, onScan }: { report: OperationReport; onScan: () => void }) {
  const { t } = useTranslation(['cleaner', 'common']);
  const { formatByteSize } = useFormatter();
  const goBack = useGoBack();
  const { completed, failures, isCancelled } = report;
  const hasDeleted = completed.fileCount > 0;
  const sentences = [
    hasDeleted && t('result.deleted', getCountOptions(completed.fileCount)),
    isCancelled && t('result.cancelled'),
  ].filter(Boolean);

  const summary = (
    <EmptyState
      icon={hasDeleted ? Sparkles : CircleAlert}
      tint={hasDeleted ? 'cleaner' : 'warning'}
      title={
        hasDeleted
          ? t('result.freed', { size: formatByteSize(completed.sizeBytes) })
          : t('result.nothing')
      }
      message={sentences.length > 0 ? sentences.join(' ') : undefined}
    />
  );
  const footer = (
    <>
      <Button label={t('common:done')} onPress={goBack} />
      <Button variant="neutral" label={t('scanAgain')} onPress={onScan} />
    </>
  );
  const failuresHeader = { title: t('result.failures'), detail: formatDecimal(failures.length) };
  return (
    <Screen
      isScrollable={failures.length === 0}
      header={<NavigationHeader title={t('title')} />}
      footer={footer}
    >
      {failures.length === 0 ? (
        summary
      ) : (
        <GroupedList
          ListHeaderComponent={summary}
          sections={[{ id: 'failures', header: failuresHeader, items: failures }]}
          getItemKey={({ path }) => path}
          renderItem={(failure) => <FailureRow failure={failure} />}
        />
      )}
    </Screen>
  );
}
