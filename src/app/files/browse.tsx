import { Redirect, useLocalSearchParams } from 'expo-router';

import { DirectoryScreen } from '../../features/files/screens/directory-screen';
import { joinPath } from '../../lib/files';

export default function BrowseRoute() {
  const { path } = useLocalSearchParams<{ path?: string }>();
  return typeof path === 'string' ? (
    <DirectoryScreen path={joinPath(path)} />
  ) : (
    <Redirect href="/files" />
  );
}
