import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { InstalledApp } from '../../../lib/packages/installed-app';
import { Button, IconButton, ProgressRing, TOUCH_TARGET_SIZE } from '../../../ui';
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
        <Button
          size="small"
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
        <Button
          size="small"
          variant="neutral"
          label={t('common:share')}
          accessibilityLabel={t('extractor.shareApp', { name })}
          onPress={() => installedApps.shareApp(app)}
        />
      );
  }
}
