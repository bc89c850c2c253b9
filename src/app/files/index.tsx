import { Redirect } from 'expo-router';

import { VolumesScreen } from '../../features/files/screens/volumes-screen';
import { useUiPorts } from '../../ui';

export default function FilesRoute() {
  return useUiPorts().platform === 'android' ? <VolumesScreen /> : <Redirect href="/tools" />;
}
