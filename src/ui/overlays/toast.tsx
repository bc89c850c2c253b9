import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { createContext, useCallback, useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useRequiredContext } from '../hooks';
import { Icon, type IconComponent } from '../primitives/icon';
import { Text } from '../primitives/text';
import { Touchable } from '../primitives/touchable';
import { WriteFailureContext } from '../primitives/write-failure-context';
import { RADIUS, SPACING, TAB_BAR_HEIGHT, TOUCH_TARGET_SIZE } from '../theme/metrics';
import { useEntranceStyle } from '../theme/motion';
import { useTheme } from '../theme/theme';

const TOAST_DURATION_MS = 5000;

interface ToastContent {
  message: string;
  icon?: IconComponent;
  onUndo?: () => unknown;
}

const ToastContext = createContext<((toast: ToastContent) => void) | null>(null);

function Toast({ toast, onHide }: { toast: ToastContent; onHide: () => void }) {
  const { t } = useTranslation();
  const { colors, shadow } = useTheme();
  const bottom = Math.max(useSafeAreaInsets().bottom, SPACING.lg) + TAB_BAR_HEIGHT + SPACING.md;
  const entranceStyle = useEntranceStyle('slide');
  const { message, icon = CircleCheck, onUndo } = toast;
  return (
    <KeyboardStickyView offset={{ opened: bottom - SPACING.md }} style={[styles.frame, { bottom }]}>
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
    </KeyboardStickyView>
  );
}

export function ToastProvider({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  const [toast, setToast] = useState<ToastContent | null>(null);
  const reportWriteFailure = useCallback(
    () => setToast({ icon: CircleAlert, message: t('saveFailed') }),
    [t],
  );

  useEffect(() => {
    if (toast === null) {
      return undefined;
    }
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(() => setToast(null), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={setToast}>
      <WriteFailureContext value={reportWriteFailure}>
        {children}
        {toast && <Toast key={toast.message} toast={toast} onHide={() => setToast(null)} />}
      </WriteFailureContext>
    </ToastContext>
  );
}

/** Returns a stable function that shows a toast in place of the current one. */
export function useShowToast() {
  return useRequiredContext(ToastContext, 'ToastContext');
}

/**
 * Returns a function that runs a storage write, shows a toast if it throws, and reports success.
 * A write that `Touchable` calls directly needs it only for that result.
 */
export function useTrySave(): (writeChanges: () => unknown) => boolean {
  const reportWriteFailure = useRequiredContext(WriteFailureContext, 'WriteFailureContext');
  return (writeChanges) => {
    try {
      writeChanges();
      return true;
    } catch {
      reportWriteFailure();
      return false;
    }
  };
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
