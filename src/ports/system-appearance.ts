export interface SystemAppearance {
  /** Applies the app's theme to system dialogs, the keyboard and the window background. */
  applyTheme(theme: { preference: 'light' | 'dark' | 'system'; backgroundColor: string }): void;
}
