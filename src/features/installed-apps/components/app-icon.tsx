import Package from 'lucide-react-native/icons/package';
import { useCallback } from 'react';
import { Image, View } from 'react-native';

import type { InstalledApp } from '../../../lib/packages/installed-app';
import { IconTile, Skeleton } from '../../../ui';
import { useAsyncValue } from '../../../ui/hooks/use-async-value';
import { useInstalledAppsService } from '../hooks/use-installed-apps-service';

/** Loads the icon when its row is rendered. */
export function AppIcon({ app, size = 44 }: { app: InstalledApp; size?: number }) {
  const { loadIconUri } = useInstalledAppsService();
  const loadUri = useCallback(() => loadIconUri(app), [app, loadIconUri]);
  const uri = useAsyncValue(loadUri, app.packageName);
  const dimensions = { width: size, height: size };
  return (
    <View aria-hidden style={dimensions}>
      {uri === undefined && <Skeleton {...dimensions} />}
      {uri === null && <IconTile icon={Package} tint="neutral" size={size} />}
      {!!uri && <Image source={{ uri }} fadeDuration={0} style={dimensions} />}
    </View>
  );
}
