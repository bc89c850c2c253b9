import { useLocalSearchParams } from 'expo-router';

import { parseArchiveSource } from '../../features/archives/domain/route-parameters';
import { ArchiveViewerScreen } from '../../features/archives/screens/archive-viewer-screen';

export default function ArchiveViewerRoute() {
  const { path, files } = useLocalSearchParams<{ path?: string; files?: string }>();
  return <ArchiveViewerScreen key={path} source={parseArchiveSource(path, files)} />;
}
