import Package from 'lucide-react-native/icons/package';
import { useEffect, useState } from 'react';
import { Image, View } from 'react-native';

import type { InstalledApp } from '../../../lib/packages/installed-app';
import { IconTile, Skeleton } from '../../../ui';
import { useInstalledAppsService } from '../hooks/use-installed-apps-service';

/** Loads the icon when its row is rendered. */
export function AppIcon({ app, size = 44 }: { app: InstalledApp; size?: number }) {
  const { loadIconUri } = useInstalledAppsService();
  const [icon, setIcon] = useState<{ packageName: string; uri: string | null }>();

  useEffect(() => {
    let isCurrent = true;
    void loadIconUri(app).then(
      (uri) => isCurrent && setIcon({ packageName: app.packageName, uri }),
    );
    return () => {
      isCurrent = false;
    };
  }, [app, loadIconUri]);

  // FlashList recycles rows, so the state can still hold the icon of another app.
  const uri = icon?.packageName === app.packageName ? icon.uri : undefined;
  const dimensions = { width: size, height: size };
  return (
    <View aria-hidden style={dimensions}>
      {uri === undefined && <Skeleton {...dimensions} />}
      {uri === null && <IconTile icon={Package} tint="neutral" size={size} />}
      {!!uri && <Image source={{ uri }} fadeDuration={0} style={dimensions} />}
    </View>
  );
}
