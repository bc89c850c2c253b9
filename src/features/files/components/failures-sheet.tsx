import { useTranslation } from 'react-i18next';

import type { OperationReport } from '../../../lib/files';
import { BottomSheet, Button, SheetRows, Text } from '../../../ui';
import { FailureRow } from '../../../ui/files/failure-row';

const MAX_ROW_COUNT = 50;

interface FailuresSheetProps {
  action: 'copy' | 'move' | 'delete';
  report: OperationReport;
  onClose: () => void;
}

export function FailuresSheet({ action, report, onClose }: FailuresSheetProps) {
  const { t } = useTranslation(['files', 'common']);
  const { failures } = report;
  const hasStopped = report.isCancelled || failures.some(({ reason }) => reason === 'diskFull');
  return (
    <BottomSheet title={t(`failures.${action}`)} onClose={onClose}>
      <Text color="textSecondary">{t(hasStopped ? 'failures.stopped' : 'failures.continued')}</Text>
      <SheetRows>
        {failures.slice(0, MAX_ROW_COUNT).map((failure) => (
          <FailureRow key={failure.path} failure={failure} />
        ))}
      </SheetRows>
      {failures.length > MAX_ROW_COUNT && (
        <Text variant="footnote" color="textSecondary">
          {t('failures.more', { number: failures.length - MAX_ROW_COUNT })}
        </Text>
      )}
      <Button variant="neutral" label={t('common:done')} onPress={onClose} />
    </BottomSheet>
  );
}
