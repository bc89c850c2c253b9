import { useRouter } from 'expo-router';
import MapPin from 'lucide-react-native/icons/map-pin';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getLocalDate, getUtcOffsetMs } from '../../../lib/calendar';
import {
  EmptyState,
  Footnote,
  IconButton,
  NavigationHeader,
  Screen,
  Section,
  useCurrentTime,
  useFormatter,
} from '../../../ui';
import { AdjustmentsSheet } from '../components/adjustments-sheet';
import { DayTimes } from '../components/day-times';
import { MonthTable } from '../components/month-table';
import { NextPrayerBanner } from '../components/shared/next-prayer-banner';
import { TimeZoneBanner } from '../components/shared/time-zone-banner';
import { isHighLatitude } from '../domain/prayer-settings';
import {
  usePrayerCalendar,
  usePrayerLocationName,
  usePrayerService,
} from '../hooks/use-prayer-service';

export function PrayerTimesScreen({ footer }: { footer: ReactNode }) {
  const { t } = useTranslation('prayer');
  const router = useRouter();
  const formatter = useFormatter();
  const { nowMs, timeZone } = useCurrentTime();
  const calendar = usePrayerCalendar();
  const city = usePrayerLocationName();
  const settings = usePrayerService().settings.getValue();
  const [isAdjusting, setIsAdjusting] = useState(false);
  const openLocation = () => router.push('/prayer-location');

  if (calendar === null || settings === null || city === null) {
    return (
      <Screen header={<NavigationHeader title={t('times.title')} />}>
        <EmptyState
          icon={MapPin}
          title={t('times.noLocationTitle')}
          message={t('times.noLocationMessage')}
          action={{ label: t('times.chooseCity'), onPress: openLocation }}
        />
      </Screen>
    );
  }

  const today = getLocalDate(nowMs, calendar.timeZone);
  const isInOtherZone =
    getUtcOffsetMs(nowMs, timeZone) !== getUtcOffsetMs(nowMs, calendar.timeZone);
  const actions = (
    <>
      <IconButton
        icon={SlidersHorizontal}
        label={t('adjustments.title')}
        onPress={() => setIsAdjusting(true)}
      />
      <IconButton icon={MapPin} label={t('locationTitle')} onPress={openLocation} />
    </>
  );
  return (
    <Screen
      header={<NavigationHeader title={t('times.title')} subtitle={city} actions={actions} />}
      footer={footer}
    >
      <TimeZoneBanner />
      <NextPrayerBanner />
      <Section
        title={formatter.formatDate(today, { hasWeekday: true, hasLongMonth: true })}
        detail={
          isInOtherZone
            ? t('times.localTime', { city })
            : formatter.formatHijriDate(today, { hasYear: true })
        }
      >
        <DayTimes calendar={calendar} />
      </Section>
      {isHighLatitude(settings.lat) && <Footnote>{t('estimateNote')}</Footnote>}
      <MonthTable calendar={calendar} />
      <Footnote>{t('times.method', { method: t(`methods.${settings.method}`) })}</Footnote>
      {isAdjusting && <AdjustmentsSheet onClose={() => setIsAdjusting(false)} />}
    </Screen>
  );
}
