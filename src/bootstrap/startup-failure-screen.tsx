import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { View, useColorScheme } from 'react-native';

import { getDefaultPreferences } from '../features/preferences';
import { commonMessages } from '../i18n';
import type { DeviceLocale } from '../ports/device-locale';
import { NewerSchemaError } from '../storage';
import { EmptyState, ThemeContext, createTheme } from '../ui';

/** Shown when storage cannot be opened, so it follows the device's language and theme. */
export function StartupFailureScreen({
  error,
  deviceLocale,
}: {
  error: unknown;
  deviceLocale: DeviceLocale;
}) {
  const { language } = getDefaultPreferences(deviceLocale.listLanguageCodes());
  const theme = createTheme(
    useColorScheme() === 'dark' ? 'dark' : 'light',
    language === 'ar' ? 'rtl' : 'ltr',
  );
  const { failure } = commonMessages[language];
  return (
    <ThemeContext value={theme}>
      <View style={{ flex: 1, backgroundColor: theme.colors.background }}>
        <EmptyState
          icon={TriangleAlert}
          tint="danger"
          title={failure.startupTitle}
          message={error instanceof NewerSchemaError ? failure.newerData : failure.startupMessage}
        />
      </View>
    </ThemeContext>
  );
}
