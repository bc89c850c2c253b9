import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomSheet, Button, PasswordField, Text } from '../../../ui';

interface BackupPasswordSheetProps {
  wasRejected: boolean;
  onSubmit: (password: string) => void;
  onClose: () => void;
}

export function BackupPasswordSheet({ wasRejected, onSubmit, onClose }: BackupPasswordSheetProps) {
  const { t } = useTranslation(['backup', 'common']);
  const [password, setPassword] = useState('');
  return (
    <BottomSheet title={t('password.title')} onClose={onClose}>
      <Text color="textSecondary">{t('password.message')}</Text>
      <PasswordField
        autoFocus
        value={password}
        onChangeText={setPassword}
        onSubmitEditing={() => onSubmit(password)}
        error={wasRejected && password === '' ? t('problems.wrongPassword') : null}
      />
      <Button
        label={t('common:continue')}
        isDisabled={password === ''}
        onPress={() => onSubmit(password)}
      />
    </BottomSheet>
  );
}
