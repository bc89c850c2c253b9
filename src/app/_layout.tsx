import { Stack } from 'expo-router';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { useHasRestrictedTools } from '../features/installed-apps';
import { NotificationPermissionSheet } from '../features/scheduling/components/notification-permission-sheet';
import { useRequestedRoute } from '../features/scheduling/hooks/use-requested-route';
import { ToastProvider, useTheme } from '../ui';

export { FailureScreen as ErrorBoundary } from '../ui';

/** A deep link opens its screen above the tabs, so that Back stays in the app. */
export const unstable_settings = { anchor: '(tabs)' };

/** These need Android permissions that iOS lacks and that the store build omits. */
const RESTRICTED_ROUTE_NAMES = [
  'apk-extractor',
  'app-permissions',
  'cleaner',
  'files/browse',
  'files/index',
];

export default function RootLayout() {
  const { colors } = useTheme();
  const hasRestrictedTools = useHasRestrictedTools();
  useRequestedRoute();
  return (
    <SafeAreaProvider>
      <ToastProvider>
        <Stack
          screenOptions={{
            headerShown: false,
            contentStyle: { backgroundColor: colors.background },
          }}
        >
          <Stack.Screen name="(tabs)" />
          <Stack.Protected guard={hasRestrictedTools}>
            {RESTRICTED_ROUTE_NAMES.map((name) => (
              <Stack.Screen key={name} name={name} />
            ))}
          </Stack.Protected>
        </Stack>
        <NotificationPermissionSheet />
      </ToastProvider>
    </SafeAreaProvider>
  );
}
