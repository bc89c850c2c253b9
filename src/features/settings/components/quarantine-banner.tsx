import { useTranslation } from 'react-i18next';

import { Banner } from '../../../ui';
import { useQuarantinedCount } from '../hooks/use-quarantined-count';

export function QuarantineBanner() {
  const { t } = useTranslation('settings');
  const count = useQuarantinedCount();
  return count === 0 ? null : (
    <Banner title={t('quarantine.title', { count })} message={t('quarantine.message')} />
  );
}
