import Download from 'lucide-react-native/icons/download';
import Share2 from 'lucide-react-native/icons/share-2';
import X from 'lucide-react-native/icons/x';
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, useWindowDimensions } from 'react-native';

import type { InstalledApp } from '../../../lib/packages/installed-app';
import {
  Button,
  IconButton,
  ProgressRing,
  TOUCH_TARGET_SIZE,
  type IconComponent,
} from '../../../ui';
import { useExtractApp } from '../hooks/use-extract-app';
import { useInstalledAppsService } from '../hooks/use-installed-apps-service';
import type { Extraction } from '../services/extraction-queue';

const MIN_LABELLED_WIDTH = 360;

type RowButtonProps = ComponentProps<typeof Button> & {
  icon: IconComponent;
  accessibilityLabel: string;
};

/** Shrinks to its icon on a narrow screen or with large text, to leave the row's labels room. */
function RowButton({ icon, ...props }: RowButtonProps) {
  const { width, fontScale } = useWindowDimensions();
  if (width / fontScale < MIN_LABELLED_WIDTH) {
    return <IconButton {...props} icon={icon} label={props.accessibilityLabel} />;
  }
  return <Button {...props} size="small" />;
}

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
        <RowButton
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
        <RowButton
          icon={Share2}
          variant="neutral"
          label={t('common:share')}
          accessibilityLabel={t('extractor.shareApp', { name })}
          onPress={() => installedApps.shareApp(app)}
        />
      );
  }
}
