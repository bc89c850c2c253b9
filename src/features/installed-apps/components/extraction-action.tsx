import Download from 'lucide-react-native/icons/download';
import Share2 from 'lucide-react-native/icons/share-2';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { InstalledApp } from '../../../lib/packages/installed-app';
import { IconButton, ProgressRing, TOUCH_TARGET_SIZE } from '../../../ui';
import { CollapsibleButton } from '../../../ui/controls/collapsible-button';
import { useExtractApp } from '../hooks/use-extract-app';
import { useInstalledAppsService } from '../hooks/use-installed-apps-service';
import type { Extraction } from '../services/extraction-queue';

/** Extract, then a progress ring that cancels, then Share. */
export function ExtractionAction(props: { app: InstalledApp; extraction?: Extraction }) {
  const { app, extraction } = props;
  const { t } = useTranslation(['installedApps', 'common']);
  const installedApps = useInstalledAppsService();
  const extractApp = useExtractApp();
  const { name } = app;

  switch (extraction?.status) {
    case undefined:
      return (
        <CollapsibleButton
          icon={Download}
          tint="installedApps"
          label={t('extractor.extract')}
          accessibilityLabel={t('extractor.extractApp', { name })}
          onPress={() => extractApp(app)}
        />
      );
    case 'running':
      return (
        <View>
          <ProgressRing
            size={TOUCH_TARGET_SIZE}
            strokeWidth={4}
            tint="installedApps"
            label={t('extractor.extractingApp', { name })}
            fraction={extraction.percent / 100}
          />
          <IconButton
            variant="plain"
            tint="installedApps"
            icon={X}
            label={t('extractor.cancelApp', { name })}
            onPress={() => installedApps.cancelExtraction(app)}
            style={StyleSheet.absoluteFill}
          />
        </View>
      );
    case 'exported':
      return (
        <CollapsibleButton
          icon={Share2}
          variant="neutral"
          label={t('common:share')}
          accessibilityLabel={t('extractor.shareApp', { name })}
          onPress={() => installedApps.shareApp(app)}
        />
      );
  }
}
