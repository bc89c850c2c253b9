import { usePreventRemove } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ZERO_TOTALS, type FileProgress, type OperationReport } from '../../../lib/files';
import {
  Button,
  Column,
  ConfirmDialog,
  NavigationHeader,
  Screen,
  useFormatter,
  useShowToast,
} from '../../../ui';
import { getCountOptions } from '../../../ui/files/count-options';
import { FileProgressPanel } from '../../../ui/files/file-progress-panel';
import { useDescribeFileError } from '../../../ui/files/use-describe-file-error';
import { useFileOperation } from '../../../ui/files/use-file-operation';
import type { ScanResult } from '../domain/scan-result';
import { useCleanerService } from '../hooks/use-cleaner-service';
import { useReviewSelection } from '../hooks/use-review-selection';
import { ReviewList } from './review-list';

interface ReviewStepProps {
  result: ScanResult;
  onDeleted: (report: OperationReport) => void;
}

export function ReviewStep({ result, onDeleted }: ReviewStepProps) {
  const { t } = useTranslation(['cleaner', 'files']);
  const { formatByteSize } = useFormatter();
  const cleaner = useCleanerService();
  const showToast = useShowToast();
  const describeError = useDescribeFileError();
  const selection = useReviewSelection(result);
  const { progress, runOperation, cancelOperation } = useFileOperation<FileProgress>();
  const [isConfirming, setIsConfirming] = useState(false);
  const { selectedPaths, total } = selection;
  const count = total.fileCount;
  // Back cancels the deletion and stays, so that the user still gets its result.
  usePreventRemove(progress !== null, cancelOperation);

  async function deleteSelection() {
    setIsConfirming(false);
    const outcome = await runOperation({ processed: ZERO_TOTALS, total }, (context) =>
      cleaner.deleteSelection({ result, selectedPaths, ...context }),
    );
    if (outcome.status === 'completed') {
      onDeleted(outcome.value);
    } else if (outcome.status === 'failed') {
      showToast({ icon: CircleAlert, message: describeError(outcome.error) });
    }
  }

  const footer = progress ? (
    <FileProgressPanel
      action="delete"
      progress={progress}
      tint="cleaner"
      onCancel={cancelOperation}
    />
  ) : (
    <Button
      variant="destructive"
      icon={Trash}
      label={count === 0 ? t('nothingSelected') : t('deleteButton', getCountOptions(count))}
      isDisabled={count === 0}
      onPress={() => setIsConfirming(true)}
    />
  );
  return (
    <Screen isScrollable={false} header={<NavigationHeader title={t('title')} />} footer={footer}>
      <Column
        isFlexible
        aria-disabled={progress !== null}
        style={progress !== null && styles.inert}
      >
        <ReviewList result={result} selection={selection} />
      </Column>
      {isConfirming && (
        <ConfirmDialog
          icon={Trash}
          title={t('confirm.title', getCountOptions(count))}
          message={t('confirm.message', { size: formatByteSize(total.sizeBytes) })}
          actions={[
            { label: t('files:delete.confirm'), variant: 'destructive', onPress: deleteSelection },
          ]}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ inert: { pointerEvents: 'none', opacity: 0.6 } });
