import Download from 'lucide-react-native/icons/download';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Share2 from 'lucide-react-native/icons/share-2';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { getLocalDate } from '../../../lib/calendar';
import { isolateLeftToRight } from '../../../lib/text';
import {
  BottomSheet,
  Button,
  Column,
  Icon,
  ListRow,
  Row,
  SPACING,
  SheetRows,
  Text,
  useCurrentTime,
  useFormatter,
} from '../../../ui';
import { hasSplitApks } from '../domain/apk-file-name';
import type { ListedApp } from '../domain/app-list';
import { listHeldGroups } from '../domain/permission-groups';
import { useExtractApp } from '../hooks/use-extract-app';
import { useExtraction } from '../hooks/use-extraction';
import { useInstalledAppsService } from '../hooks/use-installed-apps-service';
import { useOpenAppSettings } from '../hooks/use-open-app-settings';
import { AppIcon } from './app-icon';

/** Android stamps the files of its system image with 1970 or 1 January 2009. */
const MIN_REAL_TIMESTAMP_MS = Date.parse('2009-01-03T00:00Z');

function DateRow({ title, instantMs }: { title: string; instantMs: number }) {
  const formatter = useFormatter();
  const date = getLocalDate(instantMs, useCurrentTime().timeZone);
  if (instantMs < MIN_REAL_TIMESTAMP_MS) {
    return null;
  }
  return <ListRow title={title} value={formatter.formatDate(date, { hasYear: true })} />;
}

function DetailRows({ app, onOpenSettings }: { app: ListedApp; onOpenSettings: () => void }) {
  const { t } = useTranslation(['installedApps', 'common']);
  const formatter = useFormatter();
  const { versionName, versionCode, minApiLevel, targetApiLevel } = app;
  const version = versionName === null ? String(versionCode) : `${versionName} (${versionCode})`;
  const partCount = hasSplitApks(app) ? t('details.parts', { count: app.apkFiles.length }) : null;
  const groupNames = listHeldGroups(app).map((group) => t(`permissions.groups.${group}`));
  return (
    <SheetRows>
      <ListRow title={t('details.version')} value={isolateLeftToRight(version)} />
      <ListRow
        title={t('details.size')}
        value={formatter.joinDetails(formatter.formatByteSize(app.sizeBytes), partCount)}
      />
      <DateRow title={t('details.installed')} instantMs={app.installedAtMs} />
      <DateRow title={t('details.updated')} instantMs={app.updatedAtMs} />
      <ListRow
        title={t('details.apiLevel')}
        value={t('details.apiLevels', { minApiLevel, targetApiLevel })}
      />
      <ListRow
        title={t('details.settings')}
        subtitle={groupNames.join(t('common:listSeparator')) || t('details.noPermissions')}
        trailing={<Icon icon={ExternalLink} size={18} color="borderStrong" isMirrored />}
        onPress={onOpenSettings}
      />
    </SheetRows>
  );
}

/** Each action closes the sheet, so that the row's progress and any message are visible. */
export function AppDetailsSheet({ app, onClose }: { app: ListedApp; onClose: () => void }) {
  const { t } = useTranslation(['installedApps', 'common']);
  const { shareApp } = useInstalledAppsService();
  const extractApp = useExtractApp();
  const openAppSettings = useOpenAppSettings();
  const isRunning = useExtraction(app)?.status === 'running';

  function closeAndRun(action: (app: ListedApp) => Promise<void>) {
    onClose();
    void action(app);
  }

  return (
    <BottomSheet accessibilityLabel={app.name} onClose={onClose}>
      <Row gap={SPACING.md}>
        <AppIcon app={app} size={48} />
        <Column isFlexible>
          <Text role="heading" variant="title">
            {app.name}
          </Text>
          <Text variant="footnote" color="textSecondary" selectable>
            {isolateLeftToRight(app.packageName)}
          </Text>
        </Column>
      </Row>
      <DetailRows app={app} onOpenSettings={() => closeAndRun(openAppSettings)} />
      {hasSplitApks(app) && (
        <Text variant="footnote" color="textSecondary">
          {t('details.splitNote', { extension: isolateLeftToRight('.apks') })}
        </Text>
      )}
      <Row>
        <Button
          variant="neutral"
          icon={Share2}
          label={t('common:share')}
          isDisabled={isRunning}
          onPress={() => closeAndRun(shareApp)}
          style={styles.button}
        />
        <Button
          icon={Download}
          label={t('extractor.extract')}
          isDisabled={isRunning}
          onPress={() => closeAndRun(extractApp)}
          style={styles.button}
        />
      </Row>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({ button: { flex: 1, paddingHorizontal: SPACING.md } });
