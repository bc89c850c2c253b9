import MoonStar from 'lucide-react-native/icons/moon-star';
import { useTranslation } from 'react-i18next';

import { toHijriDate } from '../../../lib/calendar';
import { OptionRow, useCurrentTime, useFormatter } from '../../../ui';
import { HIJRI_ADJUSTMENTS_DAYS, usePreferences, usePreferencesService } from '../../preferences';

export function HijriAdjustmentRow() {
  const { t } = useTranslation('settings');
  const formatter = useFormatter();
  const { today } = useCurrentTime();
  const { updatePreferences } = usePreferencesService();

  function createOption(value: number) {
    const { month, day } = toHijriDate(today, value);
    const direction = value > 0 ? 'ahead' : 'behind';
    return {
      value,
      label:
        value === 0 ? t('hijri.unadjusted') : t(`hijri.${direction}`, { count: Math.abs(value) }),
      subtitle: t('hijri.today', { date: `${day} ${formatter.getHijriMonthName(month)}` }),
    };
  }

  return (
    <OptionRow
      icon={MoonStar}
      title={t('hijri.title')}
      options={HIJRI_ADJUSTMENTS_DAYS.map(createOption)}
      value={usePreferences().hijriAdjustmentDays}
      onSelect={(hijriAdjustmentDays) => updatePreferences({ hijriAdjustmentDays })}
    />
  );
}
