import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useTranslation } from 'react-i18next';

import { useShowToast } from '../../../ui';

/** Explains a refused Save, because the invalid field may be off screen or under the keyboard. */
export function useReportInvalidForm(): () => void {
  const { t } = useTranslation('vehicles');
  const showToast = useShowToast();
  return () => showToast({ icon: CircleAlert, message: t('invalidForm') });
}
