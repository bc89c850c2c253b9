import { useTranslation } from 'react-i18next';

import { Banner, useFormatter, useObservableValue } from '../../../ui';
import { getTotalSizeBytes } from '../domain/app-list';
import { useInstalledAppsService } from '../hooks/use-installed-apps-service';

/** Shows the latest failure. Dismissing it reveals the one before. */
export function ExtractionFailureBanner() {
  const { t } = useTranslation(['installedApps', 'common']);
  const formatter = useFormatter();
  const { failures, dismissFailure } = useInstalledAppsService();
  const failure = useObservableValue(failures).at(-1);
  if (failure === undefined) {
    return null;
  }
  const { app, reason } = failure;
  const size = formatter.formatByteSize(getTotalSizeBytes(app));
  return (
    <Banner
      tint="danger"
      title={t(`failures.${reason}.title`, { name: app.name })}
      message={t(`failures.${reason}.message`, { size })}
      action={{ label: t('common:close'), onPress: () => dismissFailure(app) }}
    />
  );
}
