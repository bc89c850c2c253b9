import CircleAlert from 'lucide-react-native/icons/circle-alert';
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
  const { t, i18n } = useTranslation(['backup', 'common']);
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
    try {
      await backup.undoRestore();
      // `t` is fixed to the language from before the undo.
      showToast({ icon: Undo2, message: i18n.t('backup:undo.undone') });
    } catch {
      showToast({ icon: CircleAlert, message: t('common:saveFailed') });
    }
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
