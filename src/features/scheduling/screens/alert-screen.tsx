import { StatusBar } from 'expo-status-bar';
import { StyleSheet, View } from 'react-native';
import { SafeAreaProvider, useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '../../../ui';
import { AlertBackdrop } from '../components/alert-backdrop';
import { AlertButtons } from '../components/alert-buttons';
import { AlertDetails } from '../components/alert-details';
import { useFullScreenAlert } from '../hooks/use-full-screen-alert';

function AlertContent() {
  const request = useFullScreenAlert();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <View style={styles.fill}>
      <AlertBackdrop archTop={top + SPACING.xxl} />
      {request !== null && (
        <View
          key={request.id}
          style={[styles.fill, { paddingTop: top, paddingBottom: bottom + SPACING.xxl }]}
        >
          <AlertDetails request={request} />
          <AlertButtons request={request} />
        </View>
      )}
    </View>
  );
}

/**
 * The root of the lock-screen window. It renders outside the router, so nothing leads from it to
 * the rest of the app. The notification itself loops the tone, until it is dismissed.
 */
export function AlertScreen() {
  return (
    <SafeAreaProvider>
      <StatusBar style="light" />
      <AlertContent />
    </SafeAreaProvider>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
