import CircleCheck from 'lucide-react-native/icons/circle-check';
import { createContext, use } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon, type IconComponent } from '../primitives/icon';
import { Text } from '../primitives/text';
import { Touchable } from '../primitives/touchable';
import { RADIUS, SPACING, TAB_BAR_HEIGHT, TOUCH_TARGET_SIZE } from '../theme/metrics';
import { useEntranceStyle } from '../theme/motion';
import { useTheme } from '../theme/theme';
import { useHasPresentedModal } from './use-can-present-modal';

export interface ToastContent {
  message: string;
  icon?: IconComponent;
  onUndo?: () => unknown;
}

type VisibleToast = ToastContent & { onHide: () => void };

export const VisibleToastContext = createContext<VisibleToast | null>(null);

function Toast({ message, icon = CircleCheck, onUndo, onHide }: VisibleToast) {
  const { t } = useTranslation();
  const { colors, shadow } = useTheme();
  const entranceStyle = useEntranceStyle('slide');
  return (
    <Animated.View
      role="status"
      style={[
        styles.toast,
        entranceStyle,
        { backgroundColor: colors.surfaceInverse, boxShadow: shadow },
      ]}
    >
      <Icon icon={icon} color="onInverse" />
      <Text variant="subhead" color="onInverse" style={styles.message}>
        {message}
      </Text>
      {onUndo && (
        <Touchable
          style={styles.undoButton}
          onPress={() => {
            onHide();
            onUndo();
          }}
        >
          <Text variant="subhead" weight="600" color="accentOnInverse">
            {t('undo')}
          </Text>
        </Touchable>
      )}
    </Animated.View>
  );
}

/** Shows the current toast above the tab bar or the keyboard, unless a modal would cover it. */
export function ScreenToastOutlet() {
  const toast = use(VisibleToastContext);
  const hasPresentedModal = useHasPresentedModal();
  const bottom = Math.max(useSafeAreaInsets().bottom, SPACING.lg) + TAB_BAR_HEIGHT + SPACING.md;
  if (toast === null || hasPresentedModal) {
    return null;
  }
  return (
    <KeyboardStickyView offset={{ opened: bottom - SPACING.md }} style={[styles.frame, { bottom }]}>
      <Toast key={toast.message} {...toast} />
    </KeyboardStickyView>
  );
}

/** Shows the current toast at the top of a modal's window, clear of the buttons of a sheet. */
export function ModalToastOutlet() {
  const toast = use(VisibleToastContext);
  const top = useSafeAreaInsets().top + SPACING.sm;
  if (toast === null) {
    return null;
  }
  return (
    <View style={[styles.frame, { top }]}>
      <Toast key={toast.message} {...toast} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { position: 'absolute', start: SPACING.lg, end: SPACING.lg },
  toast: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.banner,
  },
  message: { flex: 1, paddingVertical: SPACING.sm },
  undoButton: {
    minHeight: TOUCH_TARGET_SIZE,
    minWidth: TOUCH_TARGET_SIZE,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
});
