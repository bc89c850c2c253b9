import CircleAlert from 'lucide-react-native/icons/circle-alert';
import FileX from 'lucide-react-native/icons/file-x';
import History from 'lucide-react-native/icons/history';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { PickedFile } from '../../../ports/file-picker';
import {
  BottomSheet,
  ConfirmDialog,
  ListRow,
  ProgressPanel,
  SheetRows,
  useShowToast,
} from '../../../ui';
import { InvalidBackupError, useBackupService, type BackupFile } from '../../backup';
import { useDescribeBackupError } from '../hooks/use-describe-backup-error';
import { BackupPasswordSheet } from './backup-password-sheet';
import { RestoreConfirmation } from './restore-confirmation';

type RestoreState =
  | { step: 'idle' }
  | { step: 'checking' | 'progress'; fraction: number }
  | { step: 'locked'; file: PickedFile; wasRejected: boolean }
  | { step: 'confirming'; backup: BackupFile }
  | { step: 'refused'; error: unknown }
  | { step: 'writeFailed'; backup: BackupFile };

const IDLE_STATE: RestoreState = { step: 'idle' };

export function RestoreRow({ onUndo }: { onUndo: () => void }) {
  const { t, i18n } = useTranslation(['backup', 'common']);
  const service = useBackupService();
  const showToast = useShowToast();
  const describeError = useDescribeBackupError();
  const [state, setState] = useState(IDLE_STATE);
  const returnToIdle = () => setState(IDLE_STATE);

  async function checkBackup(file: PickedFile, password?: string) {
    const onProgress = (fraction: number) => setState({ step: 'checking', fraction });
    if (password !== undefined) {
      onProgress(0);
    }
    try {
      setState({
        step: 'confirming',
        backup: await service.readBackup(file, { onProgress, password }),
      });
    } catch (error) {
      const cause = error instanceof InvalidBackupError ? error.problem.cause : null;
      const isLocked = cause === 'passwordRequired' || cause === 'wrongPassword';
      setState(
        isLocked
          ? { step: 'locked', file, wasRejected: cause === 'wrongPassword' }
          : { step: 'refused', error },
      );
    }
  }

  async function chooseBackup() {
    try {
      const file = await service.pickBackupFile();
      if (file !== null) {
        await checkBackup(file);
      }
    } catch (error) {
      setState({ step: 'refused', error });
    }
  }

  async function restoreBackup(backup: BackupFile) {
    const onProgress = (fraction: number) => setState({ step: 'progress', fraction });
    onProgress(0);
    try {
      await service.restoreBackup(backup, { onProgress });
      returnToIdle();
      // `t` is fixed to the language from before the restore.
      showToast({ message: i18n.t('backup:restore.restored'), onUndo });
    } catch {
      setState({ step: 'writeFailed', backup });
    }
  }

  return (
    <>
      <ListRow icon={History} title={t('restore.title')} hasChevron onPress={chooseBackup} />
      {'fraction' in state && (
        // Closing is ignored: an edit made while the data is being replaced would be lost.
        <BottomSheet title={t('restore.title')} onClose={() => undefined}>
          <SheetRows>
            <ProgressPanel label={t(`restore.${state.step}`)} fraction={state.fraction} />
          </SheetRows>
        </BottomSheet>
      )}
      {state.step === 'locked' && (
        <BackupPasswordSheet
          wasRejected={state.wasRejected}
          onSubmit={(password) => checkBackup(state.file, password)}
          onClose={returnToIdle}
        />
      )}
      {state.step === 'confirming' && (
        <RestoreConfirmation
          backup={state.backup}
          onConfirm={() => restoreBackup(state.backup)}
          onCancel={returnToIdle}
        />
      )}
      {state.step === 'writeFailed' && (
        <ConfirmDialog
          icon={CircleAlert}
          title={t('restore.failedTitle')}
          message={t('restore.failedMessage')}
          actions={[{ label: t('common:retry'), onPress: () => restoreBackup(state.backup) }]}
          cancelLabel={t('common:close')}
          onCancel={returnToIdle}
        />
      )}
      {state.step === 'refused' && (
        <ConfirmDialog
          icon={FileX}
          title={t('restore.refusedTitle')}
          message={t('restore.refusedMessage', { cause: describeError(state.error) })}
          actions={[{ label: t('restore.chooseAnother'), onPress: chooseBackup }]}
          cancelLabel={t('common:close')}
          onCancel={returnToIdle}
        />
      )}
    </>
  );
}
