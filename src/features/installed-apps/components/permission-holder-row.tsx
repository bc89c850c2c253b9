import ExternalLink from 'lucide-react-native/icons/external-link';
import { useTranslation } from 'react-i18next';

import type { InstalledApp } from '../../../lib/packages/installed-app';
import { Icon, RowLayout, Text, Touchable } from '../../../ui';
import { getAccessScope, type PermissionGroup } from '../domain/permission-groups';
import { useOpenAppSettings } from '../hooks/use-open-app-settings';
import { AppIcon } from './app-icon';
import { AppLabels } from './app-labels';

export function PermissionHolderRow({ app, group }: { app: InstalledApp; group: PermissionGroup }) {
  const { t } = useTranslation('installedApps');
  const openAppSettings = useOpenAppSettings();
  const scope = getAccessScope(app, group);
  return (
    <Touchable
      feedback="dim"
      accessibilityHint={t('permissions.rowHint')}
      onPress={() => openAppSettings(app)}
    >
      <RowLayout leading={<AppIcon app={app} />} minHeight={66}>
        <AppLabels app={app}>
          {scope !== null && (
            <Text
              variant="footnote"
              weight="500"
              tint={scope === 'allTheTime' ? 'warning' : 'appPermissions'}
            >
              {t(`permissions.scopes.${scope}`)}
            </Text>
          )}
        </AppLabels>
        <Icon icon={ExternalLink} size={18} color="borderStrong" isMirrored />
      </RowLayout>
    </Touchable>
  );
}
