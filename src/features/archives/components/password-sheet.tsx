import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { isolateLeftToRight } from '../../../lib/text';
import {
  BottomSheet,
  Button,
  Column,
  IconTile,
  PasswordField,
  Row,
  SPACING,
  Text,
} from '../../../ui';

interface PasswordSheetProps {
  archiveName: string;
  isRetry: boolean;
  onSubmit: (password: string) => Promise<void>;
  onCancel: () => void;
}

export function PasswordSheet({ archiveName, isRetry, onSubmit, onCancel }: PasswordSheetProps) {
  const { t } = useTranslation(['archives', 'common']);
  const [password, setPassword] = useState('');
  const [submittedPassword, setSubmittedPassword] = useState('');
  const [isChecking, setIsChecking] = useState(false);
  const canSubmit = password !== '' && !isChecking;
  // Hiding the error during a check remounts it, so that every wrong attempt shakes.
  const isRejected = isRetry && !isChecking && password === submittedPassword;

  async function submitPassword() {
    if (canSubmit) {
      setIsChecking(true);
      await onSubmit(password);
      setSubmittedPassword(password);
      setIsChecking(false);
    }
  }

  return (
    <BottomSheet accessibilityLabel={t('password.title')} onClose={onCancel}>
      <IconTile icon={LockKeyhole} tint="archives" size={52} />
      <Column gap={SPACING.xs}>
        <Text role="heading" variant="title">
          {t('password.title')}
        </Text>
        <Text color="textSecondary">
          {t('password.message', { name: isolateLeftToRight(archiveName) })}
        </Text>
      </Column>
      <PasswordField
        value={password}
        onChangeText={setPassword}
        onSubmitEditing={submitPassword}
        submitBehavior="submit"
        autoFocus
        error={isRejected ? t('password.wrong') : null}
      />
      <Row align="stretch">
        <Button
          variant="neutral"
          label={t('common:cancel')}
          onPress={onCancel}
          style={styles.button}
        />
        <Button
          label={t('password.unlock')}
          isDisabled={!canSubmit}
          onPress={submitPassword}
          style={styles.button}
        />
      </Row>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1 },
});
