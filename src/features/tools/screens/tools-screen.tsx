import { useTranslation } from 'react-i18next';

import { LargeHeader, Screen, useCollapsingHeader } from '../../../ui';

export function ToolsScreen() {
  const { t } = useTranslation();
  const title = t('tabs.tools');
  return (
    <Screen hasTabBar {...useCollapsingHeader(title)}>
      <LargeHeader title={title} />
    </Screen>
  );
}
