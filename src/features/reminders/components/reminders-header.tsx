import { useTranslation } from 'react-i18next';

import { LargeHeader, Text, useCurrentTime, useFormatter } from '../../../ui';
import { usePreferences } from '../../preferences';
import { DeliveryBanners } from './delivery-banners';
import { NextPrayerBanner } from './next-prayer-banner';
import { PauseButton } from './pause-button';

export function RemindersHeader() {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { today } = useCurrentTime();
  const { paused } = usePreferences();
  return (
    <>
      <LargeHeader
        title={t('tabs.reminders')}
        subtitle={
          <Text variant="subhead" weight="500">
            {formatter.formatDate(today, { hasWeekday: true, hasLongMonth: true })}
            <Text variant="subhead" color="textSecondary">
              {t('detailSeparator') + formatter.formatHijriDate(today, { hasYear: true })}
            </Text>
          </Text>
        }
        actions={<PauseButton />}
      />
      <DeliveryBanners />
      {!paused && <NextPrayerBanner />}
    </>
  );
}
