import Camera from 'lucide-react-native/icons/camera';
import CameraOff from 'lucide-react-native/icons/camera-off';
import ImageOff from 'lucide-react-native/icons/image-off';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import {
  Banner,
  Card,
  PermissionPrompt,
  RADIUS,
  Row,
  SPACING,
  Text,
  useTheme,
  type usePermission,
} from '../../../ui';
import type { ScannerState } from '../hooks/use-scanner';

function StatusPill({ text, isLoading }: { text: string; isLoading?: boolean }) {
  const { colors } = useTheme();
  return (
    <Row role="status" style={[styles.pill, { backgroundColor: colors.surface }]}>
      {isLoading && <ActivityIndicator aria-label={text} color={colors.textPrimary} />}
      <Text variant="subhead" weight="500" align="center" style={styles.pillText}>
        {text}
      </Text>
    </Row>
  );
}

/** The hint while scanning, and the progress and failures of reading an image. */
export function ScanStatus({ state, isCameraOn }: { state: ScannerState; isCameraOn: boolean }) {
  const { t } = useTranslation('codes');
  switch (state.name) {
    case 'reading':
      return <StatusPill isLoading text={t('scanner.reading')} />;
    case 'noCode':
    case 'unreadable':
      return (
        <Banner
          icon={ImageOff}
          title={t(`scanner.${state.name}Title`)}
          message={t(`scanner.${state.name}Message`)}
        />
      );
    case 'result':
      return null;
    default:
      return isCameraOn && <StatusPill text={t('scanner.hint')} />;
  }
}

interface CameraOffNoticeProps {
  permission: ReturnType<typeof usePermission>;
  onRetry: () => void;
}

/** Says why the camera is off, and offers the way to turn it on. */
export function CameraOffNotice({ permission, onRetry }: CameraOffNoticeProps) {
  const { t } = useTranslation(['codes', 'common']);
  const [isPromptAnswered, setIsPromptAnswered] = useState(false);

  if (permission.status === 'granted') {
    return (
      <Banner
        icon={CameraOff}
        title={t('scanner.failedTitle')}
        message={t('scanner.failedMessage')}
        action={{ label: t('common:retry'), onPress: onRetry }}
      />
    );
  }
  if (permission.status === 'undetermined' && !isPromptAnswered) {
    return (
      <Card>
        <PermissionPrompt
          icon={Camera}
          tint="codes"
          title={t('scanner.promptTitle')}
          message={t('scanner.promptMessage')}
          onContinue={() => permission.requestPermission().finally(() => setIsPromptAnswered(true))}
          onDismiss={() => setIsPromptAnswered(true)}
        />
      </Card>
    );
  }
  return (
    <Banner
      icon={CameraOff}
      title={t('scanner.deniedTitle')}
      message={t('scanner.deniedMessage')}
      action={
        permission.status === 'denied'
          ? { label: t('common:openSettings'), onPress: permission.openSettings }
          : { label: t('common:allow'), onPress: permission.requestPermission }
      }
    />
  );
}

const styles = StyleSheet.create({
  pill: {
    alignSelf: 'center',
    minHeight: 40,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.full,
  },
  pillText: { flexShrink: 1 },
});
