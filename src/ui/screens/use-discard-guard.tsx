import { usePreventRemove } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '../overlays/confirm-dialog';
import { useGoBack } from './use-go-back';

/**
 * Asks before any navigation removes a screen that has unsaved changes. Render `discardDialog` in
 * the screen, and call `closeScreen` to leave without the question after a save or delete.
 */
export function useDiscardGuard({ hasChanges }: { hasChanges: boolean }) {
  const { t } = useTranslation();
  const goBack = useEffectEvent(useGoBack());
  const [state, setState] = useState<'editing' | 'confirming' | 'closing'>('editing');
  usePreventRemove(hasChanges && state !== 'closing', () => setState('confirming'));

  useEffect(() => {
    if (state === 'closing') {
      goBack();
    }
  }, [state]);

  const closeScreen = () => setState('closing');
  const discardDialog = state === 'confirming' && (
    <ConfirmDialog
      title={t('discard.title')}
      message={t('discard.message')}
      actions={[{ label: t('discard.confirm'), variant: 'destructive', onPress: closeScreen }]}
      cancelLabel={t('discard.cancel')}
      onCancel={() => setState('editing')}
    />
  );
  return { closeScreen, discardDialog, isClosing: state === 'closing' };
}
