import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { MS_PER_MINUTE } from '../../../lib/calendar';
import {
  Column,
  GradientBackground,
  RADIUS,
  Row,
  SPACING,
  Text,
  useCurrentTime,
  useFormatter,
} from '../../../ui';
import {
  findNextPrayer,
  isHighLatitude,
  usePrayerCalendar,
  usePrayerLocationName,
  usePrayerService,
} from '../../prayer';
import { SunPath } from './sun-path';

const MIN_SUN_PATH_SCREEN_WIDTH = 350;

export function NextPrayerBanner() {
  const { t } = useTranslation(['reminders', 'prayer']);
  const formatter = useFormatter();
  const { nowMs } = useCurrentTime();
  const { width, fontScale } = useWindowDimensions();
  const calendar = usePrayerCalendar();
  const locationName = usePrayerLocationName();
  const isEstimate = isHighLatitude(usePrayerService().settings.getValue()?.lat ?? 0);
  const next = calendar && findNextPrayer(calendar, nowMs);
  if (calendar === null || next === null) {
    return null;
  }

  const duration = formatter.formatDuration(Math.ceil((next.instantMs - nowMs) / MS_PER_MINUTE));
  return (
    <Row accessible style={styles.banner}>
      <GradientBackground axis="horizontal" />
      <Column isFlexible style={styles.labels}>
        <Text variant="headline" color="onGradient">
          {t(`prayer:names.${next.prayer}`)}
          <Text variant="headline" weight="400" color="onGradient">
            {` ${formatter.formatInstantTime(next.instantMs)}`}
          </Text>
        </Text>
        <Text variant="footnote" color="onGradientSecondary">
          {formatter.joinDetails(
            t('list.countdown', { duration }),
            locationName,
            isEstimate ? t('prayer:estimate') : null,
          )}
        </Text>
      </Column>
      {width / fontScale >= MIN_SUN_PATH_SCREEN_WIDTH && (
        <Column style={styles.sunPath}>
          <SunPath
            times={calendar.getTimes(next.epochDay)}
            nextPrayer={next.prayer}
            nowMs={nowMs}
          />
        </Column>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { minHeight: 64, borderRadius: RADIUS.group, overflow: 'hidden' },
  labels: { paddingStart: SPACING.lg, paddingVertical: SPACING.sm },
  sunPath: { paddingEnd: SPACING.sm },
});
