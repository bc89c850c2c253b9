import { Redirect, useLocalSearchParams } from 'expo-router';

import { DirectoryScreen } from '../../features/files/screens/directory-screen';
import { joinPath } from '../../lib/files';
import { useUiPorts } from '../../ui';

export default function BrowseRoute() {
  const { path } = useLocalSearchParams<{ path?: string }>();
  if (useUiPorts().platform !== 'android' || typeof path !== 'string') {
    return <Redirect href="/files" />;
  }
  return <DirectoryScreen path={joinPath(path)} />;
}
