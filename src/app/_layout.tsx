import { Stack } from 'expo-router';

import { NotificationPermissionSheet } from '../features/scheduling/components/notification-permission-sheet';
import { useRequestedRoute } from '../features/scheduling/hooks/use-requested-route';
import { ToastProvider, useTheme } from '../ui';

export { FailureScreen as ErrorBoundary } from '../ui';

/** A deep link opens its screen above the tabs, so that Back stays in the app. */
export const unstable_settings = { anchor: '(tabs)' };

export default function RootLayout() {
  const { colors } = useTheme();
  useRequestedRoute();
  return (
    <ToastProvider>
      <Stack
        screenOptions={{ headerShown: false, contentStyle: { backgroundColor: colors.background } }}
      />
      <NotificationPermissionSheet />
    </ToastProvider>
  );
}
