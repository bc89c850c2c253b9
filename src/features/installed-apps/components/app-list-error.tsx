import PackageX from 'lucide-react-native/icons/package-x';
import { useTranslation } from 'react-i18next';

import { ErrorState } from '../../../ui';
import { useInstalledAppsService } from '../hooks/use-installed-apps-service';

export function AppListError() {
  const { t } = useTranslation('installedApps');
  const { refreshApps } = useInstalledAppsService();
  return (
    <ErrorState
      icon={PackageX}
      title={t('listFailed')}
      message={t('listFailedHint')}
      onRetry={refreshApps}
    />
  );
}
