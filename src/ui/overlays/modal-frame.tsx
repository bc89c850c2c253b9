import type { ReactNode } from 'react';
import { Modal, Pressable, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '../theme/metrics';
import { useEntranceStyle } from '../theme/motion';
import { useTheme } from '../theme/theme';
import { ModalToastOutlet } from './toast-outlets';
import { IsInsideModalContext, useCanPresentModal } from './use-can-present-modal';

interface ModalFrameProps {
  label: string;
  position: 'center' | 'flex-end';
  onClose: () => void;
  children: ReactNode;
}

/**
 * A scrim over the whole window, with `children` kept above the keyboard. Never unmount it together
 * with a modal inside it: iOS then dismisses only the inner one, and the outer one blocks all input.
 */
export function ModalFrame({ label, position, onClose, children }: ModalFrameProps) {
  const { colors, direction } = useTheme();
  const paddingTop = useSafeAreaInsets().top + SPACING.lg;
  const entranceStyle = useEntranceStyle('fade');
  const canPresent = useCanPresentModal();
  if (!canPresent) {
    return null;
  }
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onClose}
    >
      <Animated.View
        style={[StyleSheet.absoluteFill, entranceStyle, { backgroundColor: colors.scrim }]}
      />
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <View
          style={[styles.fill, { direction, justifyContent: position, paddingTop }]}
          onAccessibilityEscape={onClose}
        >
          <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
          <IsInsideModalContext value>{children}</IsInsideModalContext>
          <ModalToastOutlet />
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
