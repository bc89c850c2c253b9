import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  ConfirmDialog,
  ListGroup,
  ListRow,
  Section,
  useCurrentTime,
  useFormatter,
  useRevision,
  useShowToast,
} from '../../../ui';
import { useBackupService } from '../../backup';
import { BackUpRow } from './back-up-row';
import { RestoreRow } from './restore-row';

export function DataSection() {
  const { t } = useTranslation('backup');
  const backup = useBackupService();
  const formatter = useFormatter();
  const { today } = useCurrentTime();
  const showToast = useShowToast();
  const [isConfirmingUndo, setIsConfirmingUndo] = useState(false);
  // A restore or its undo changes the revision of every document.
  useRevision(backup.lastBackup);
  const restoredAtMs = backup.getRestoredAtMs();

  async function undoRestore() {
    setIsConfirmingUndo(false);
    await backup.undoRestore();
    showToast({ icon: Undo2, message: t('undo.undone') });
  }

  return (
    <Section title={t('section')}>
      <ListGroup>
        <BackUpRow />
        <RestoreRow onUndo={() => setIsConfirmingUndo(true)} />
        {restoredAtMs !== null && (
          <ListRow
            icon={Undo2}
            title={t('undo.title')}
            subtitle={t('undo.subtitle', {
              time: formatter.formatRelativeInstant(restoredAtMs, today),
            })}
            hasChevron
            onPress={() => setIsConfirmingUndo(true)}
          />
        )}
      </ListGroup>
      {isConfirmingUndo && (
        <ConfirmDialog
          icon={Undo2}
          title={t('undo.confirmTitle')}
          message={t('undo.confirmMessage')}
          actions={[{ label: t('undo.title'), variant: 'destructive', onPress: undoRestore }]}
          onCancel={() => setIsConfirmingUndo(false)}
        />
      )}
    </Section>
  );
}
