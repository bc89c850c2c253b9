import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { createContext, useCallback, useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { useRequiredContext } from '../hooks';
import { WriteFailureContext } from '../primitives/write-failure-context';
import { ScreenToastOutlet, VisibleToastContext, type ToastContent } from './toast-outlets';

const TOAST_DURATION_MS = 5000;

const ToastContext = createContext<((toast: ToastContent) => void) | null>(null);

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
        <VisibleToastContext value={toast && { ...toast, onHide: () => setToast(null) }}>
          {children}
          <ScreenToastOutlet />
        </VisibleToastContext>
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
