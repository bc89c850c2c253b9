import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Download from 'lucide-react-native/icons/download';
import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Banner,
  BottomSheet,
  Button,
  Column,
  PasswordField,
  ProgressPanel,
  SPACING,
  SheetRows,
  SwitchRow,
  Text,
  useShowToast,
} from '../../../ui';
import { useFileOperation } from '../../../ui/files/use-file-operation';
import { useBackupService } from '../../backup';
import { useDescribeBackupError } from '../hooks/use-describe-backup-error';

/** The password is typed twice, because a typing error would lock the user out of the backup. */
function usePasswordFields() {
  const { t } = useTranslation('backup');
  const [isProtected, setIsProtected] = useState(false);
  const [password, setPassword] = useState('');
  const [confirmation, setConfirmation] = useState('');
  const [isSubmitted, setIsSubmitted] = useState(false);
  const passwordError = password === '' ? t('password.required') : null;
  const confirmationError = confirmation === password ? null : t('password.mismatch');

  const passwordFields = (
    <>
      <SheetRows>
        <SwitchRow title={t('password.protect')} isOn={isProtected} onChange={setIsProtected} />
      </SheetRows>
      {isProtected && (
        <>
          <PasswordField
            value={password}
            onChangeText={setPassword}
            error={isSubmitted ? passwordError : null}
          />
          <PasswordField
            label={t('password.confirm')}
            value={confirmation}
            onChangeText={setConfirmation}
            hint={t('password.warning')}
            error={isSubmitted ? confirmationError : null}
          />
        </>
      )}
    </>
  );

  /** Returns null, and shows why, when the fields are invalid. */
  function submitPassword(): { password?: string } | null {
    if (!isProtected) {
      return {};
    }
    setIsSubmitted(true);
    return passwordError === null && confirmationError === null ? { password } : null;
  }
  return { passwordFields, submitPassword };
}

export function BackUpSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation(['backup', 'common']);
  const backup = useBackupService();
  const showToast = useShowToast();
  const describeError = useDescribeBackupError();
  const { passwordFields, submitPassword } = usePasswordFields();
  const { progress, runOperation } = useFileOperation<number>();
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  async function createBackup(destination: 'file' | 'share') {
    const protection = submitPassword();
    if (protection === null) {
      return;
    }
    setErrorMessage(null);
    const outcome = await runOperation(0, ({ onProgress }) =>
      backup.createBackup({ destination, onProgress, ...protection }),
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
      {progress === null && passwordFields}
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
        <SheetRows>
          <ProgressPanel label={t('backUp.progress')} fraction={progress} />
        </SheetRows>
      )}
    </BottomSheet>
  );
}
