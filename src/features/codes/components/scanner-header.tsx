import Flashlight from 'lucide-react-native/icons/flashlight';
import Image from 'lucide-react-native/icons/image';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { IconButton, Row, SPACING, TOUCH_TARGET_SIZE, Text, useGoBack } from '../../../ui';

interface ScannerHeaderProps {
  /** Null while the camera is off, when the screen shows its own Pick image button. */
  cameraControls: {
    isTorchOn: boolean;
    onToggleTorch: () => void;
    onPickImage: () => unknown;
  } | null;
}

export function ScannerHeader({ cameraControls: controls }: ScannerHeaderProps) {
  const { t } = useTranslation(['codes', 'common']);
  const goBack = useGoBack();
  return (
    <Row gap={SPACING.xs} style={styles.header}>
      <Row style={styles.side}>
        <IconButton icon={X} label={t('common:close')} onPress={goBack} />
      </Row>
      <Text role="heading" variant="headline" align="center" numberOfLines={2} style={styles.title}>
        {t('scanner.title')}
      </Text>
      <Row justify="flex-end" style={styles.side}>
        {controls !== null && (
          <>
            <IconButton
              icon={Image}
              label={t('scanner.pickImage')}
              onPress={controls.onPickImage}
            />
            <IconButton
              icon={Flashlight}
              variant={controls.isTorchOn ? 'primary' : 'surface'}
              label={controls.isTorchOn ? t('scanner.torchOff') : t('scanner.torchOn')}
              onPress={controls.onToggleTorch}
            />
          </>
        )}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 68 },
  side: { width: 2 * TOUCH_TARGET_SIZE + SPACING.sm },
  // The shadow keeps the title legible over a bright camera picture.
  title: { flex: 1, textShadowColor: '#000000', textShadowRadius: 6 },
});
