import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Download from 'lucide-react-native/icons/download';
import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getLocalDate } from '../../../lib/calendar';
import {
  Banner,
  BottomSheet,
  Button,
  Column,
  ListRow,
  ProgressPanel,
  SPACING,
  Text,
  useCurrentTime,
  useFormatter,
  useObservableValue,
  useShowToast,
} from '../../../ui';
import { useFileOperation } from '../../../ui/files/use-file-operation';
import { useBackupService } from '../../backup';
import { useDescribeBackupError } from '../hooks/use-describe-backup-error';

function BackUpSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation(['backup', 'common']);
  const backup = useBackupService();
  const showToast = useShowToast();
  const describeError = useDescribeBackupError();
  const { progress, runOperation } = useFileOperation<number>();
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  async function createBackup(destination: 'file' | 'share') {
    setErrorMessage(null);
    const outcome = await runOperation(0, ({ onProgress }) =>
      backup.createBackup({ destination, onProgress }),
    );
    if (outcome.status === 'failed') {
      setErrorMessage(describeError(outcome.error));
    } else if (outcome.status === 'completed' && outcome.value !== null) {
      onClose();
      const count = outcome.value.omittedRowCount;
      if (count > 0) {
        showToast({ icon: CircleAlert, message: t('backUp.omitted', { count }) });
      } else if (destination === 'file') {
        showToast({ message: t('backUp.saved') });
      }
    }
  }

  return (
    <BottomSheet title={t('backUp.title')} onClose={onClose}>
      <Text color="textSecondary">{t('backUp.message')}</Text>
      {errorMessage !== null && (
        <Banner tint="danger" title={t('backUp.failed')} message={errorMessage} />
      )}
      {progress === null ? (
        <Column gap={SPACING.sm}>
          <Button icon={Download} label={t('backUp.save')} onPress={() => createBackup('file')} />
          <Button
            variant="neutral"
            icon={Share}
            label={t('common:share')}
            onPress={() => createBackup('share')}
          />
        </Column>
      ) : (
        <ProgressPanel label={t('backUp.progress')} fraction={progress} />
      )}
    </BottomSheet>
  );
}

export function BackUpRow() {
  const { t } = useTranslation('backup');
  const formatter = useFormatter();
  const { today, timeZone } = useCurrentTime();
  const lastBackup = useObservableValue(useBackupService().lastBackup);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function describeLastBackup(): string {
    if (lastBackup === null) {
      return t('backUp.never');
    }
    const date = formatter.formatRelativeDate(
      getLocalDate(Date.parse(lastBackup.at), timeZone),
      today,
    );
    return lastBackup.destination === 'share' ? t('backUp.sharedOn', { date }) : date;
  }

  return (
    <>
      <ListRow
        icon={Download}
        title={t('backUp.title')}
        value={describeLastBackup()}
        hasChevron
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <BackUpSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
