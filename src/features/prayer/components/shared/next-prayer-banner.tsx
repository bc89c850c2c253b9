import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { MS_PER_MINUTE } from '../../../../lib/calendar';
import {
  Column,
  GradientBackground,
  RADIUS,
  Row,
  SPACING,
  Text,
  Touchable,
  useCurrentTime,
  useFormatter,
  useIsCompact,
} from '../../../../ui';
import { findNextPrayer } from '../../domain/prayer-rule';
import { isHighLatitude } from '../../domain/prayer-settings';
import { usePrayerName } from '../../hooks/use-prayer-name';
import {
  usePrayerCalendar,
  usePrayerLocationName,
  usePrayerService,
} from '../../hooks/use-prayer-service';
import { SunPath } from '../sun-path';

/** Shows the time on the device's clock. Renders nothing until a prayer location is set. */
export function NextPrayerBanner({ onPress }: { onPress?: () => void }) {
  const { t } = useTranslation('prayer');
  const getPrayerName = usePrayerName();
  const formatter = useFormatter();
  const { nowMs } = useCurrentTime();
  const isCompact = useIsCompact();
  const calendar = usePrayerCalendar();
  const locationName = usePrayerLocationName();
  const isEstimate = isHighLatitude(usePrayerService().settings.getValue()?.lat ?? 0);
  const next = calendar && findNextPrayer(calendar, nowMs);
  if (calendar === null || next === null) {
    return null;
  }

  const duration = formatter.formatDuration(Math.ceil((next.instantMs - nowMs) / MS_PER_MINUTE));
  const banner = (
    <Row accessible={!onPress} style={styles.banner}>
      <GradientBackground axis="horizontal" />
      <Column isFlexible style={styles.labels}>
        <Text variant="headline" color="onGradient">
          {getPrayerName(next.prayer, next.epochDay)}
          <Text variant="headline" weight="400" color="onGradient">
            {` ${formatter.formatInstantTime(next.instantMs)}`}
          </Text>
        </Text>
        <Text variant="footnote" color="onGradientSecondary">
          {formatter.joinDetails(
            t('countdown', { duration }),
            locationName,
            isEstimate ? t('estimate') : null,
          )}
        </Text>
      </Column>
      {!isCompact && (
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
  return onPress ? (
    <Touchable accessibilityHint={t('times.title')} onPress={onPress}>
      {banner}
    </Touchable>
  ) : (
    banner
  );
}

const styles = StyleSheet.create({
  banner: { minHeight: 64, borderRadius: RADIUS.group, overflow: 'hidden' },
  labels: { paddingStart: SPACING.lg, paddingVertical: SPACING.sm },
  sunPath: { paddingEnd: SPACING.sm },
});
