import { LocaleProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useMemo, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { usePreferences } from '../features/preferences';
import type { SystemAppearance } from '../ports/system-appearance';
import { ThemeContext, createTheme } from '../ui';

interface AppearanceProviderProps {
  systemAppearance: SystemAppearance;
  children: ReactNode;
}

/** Applies the theme and the layout direction, both of which change without a restart. */
export function AppearanceProvider({ systemAppearance, children }: AppearanceProviderProps) {
  const { language, theme: preference } = usePreferences();
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = preference === 'system' ? systemScheme : preference;
  const direction = language === 'ar' ? 'rtl' : 'ltr';
  const theme = useMemo(() => createTheme(scheme, direction), [scheme, direction]);
  const backgroundColor = theme.colors.background;

  useEffect(
    () => systemAppearance.applyTheme({ preference, backgroundColor }),
    [systemAppearance, preference, backgroundColor],
  );

  return (
    <ThemeContext value={theme}>
      <LocaleProvider direction={direction}>
        <GestureHandlerRootView style={{ flex: 1, direction, backgroundColor }}>
          <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
          {children}
        </GestureHandlerRootView>
      </LocaleProvider>
    </ThemeContext>
  );
}
