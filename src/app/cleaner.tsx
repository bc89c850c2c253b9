import { Redirect } from 'expo-router';

import { CleanerScreen } from '../features/cleaner/screens/cleaner-screen';
import { useUiPorts } from '../ui';

export default function CleanerRoute() {
  return useUiPorts().platform === 'android' ? <CleanerScreen /> : <Redirect href="/tools" />;
}
