import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { LargeHeader, Text, useCurrentTime, useFormatter, useIsCompact } from '../../../ui';
import { NextPrayerBanner } from '../../prayer/components/shared/next-prayer-banner';
import { TimeZoneBanner } from '../../prayer/components/shared/time-zone-banner';
import { usePreferences } from '../../preferences';
import { DeliveryBanners } from '../../scheduling/components/shared/delivery-banners';
import { PauseButton } from '../../scheduling/components/shared/pause-button';

export function RemindersHeader() {
  const { t } = useTranslation();
  const router = useRouter();
  const isCompact = useIsCompact();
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
              {(isCompact ? '\n' : t('detailSeparator')) +
                formatter.formatHijriDate(today, { hasYear: true })}
            </Text>
          </Text>
        }
        actions={<PauseButton />}
      />
      <DeliveryBanners />
      {!paused && <NextPrayerBanner onPress={() => router.push('/prayer-times')} />}
      <TimeZoneBanner />
    </>
  );
}
