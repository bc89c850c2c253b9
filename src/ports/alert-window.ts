/** The window that shows a full-screen reminder over the lock screen. */
export interface AlertWindow {
  closeWindow(): Promise<void>;
}

/** The root component that the window renders. AlertActivity.kt holds the same name. */
export const ALERT_COMPONENT_NAME = 'alert';
