import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { getLocalDateTime, getLocalEpochDay, getTimePart } from '../../../lib/calendar';
import {
  Icon,
  RADIUS,
  Row,
  SPACING,
  Text,
  Touchable,
  useCurrentTime,
  useFormatter,
  useIsCompact,
  useTheme,
} from '../../../ui';
import { PRAYERS, usePrayerCalendar, type Prayer } from '../../prayer';
import { PRAYER_ICONS } from '../../prayer/components/shared/prayer-icons';

export function PrayerPicker(props: { prayer: Prayer; onChange: (prayer: Prayer) => void }) {
  const { t } = useTranslation(['reminders', 'prayer']);
  const { colors } = useTheme();
  const formatter = useFormatter();
  const { nowMs, timeZone } = useCurrentTime();
  const calendar = usePrayerCalendar();
  const times = calendar?.getTimes(getLocalEpochDay(nowMs, calendar.timeZone));
  const isCompact = useIsCompact();
  const formatDigits = (instant: Date) =>
    formatter.getTimeParts(getTimePart(getLocalDateTime(instant.getTime(), timeZone))).digits;

  return (
    <Row
      role="radiogroup"
      aria-label={t('alert.prayerMode')}
      gap={6}
      align="stretch"
      style={styles.picker}
    >
      {PRAYERS.map((prayer) => {
        const isSelected = prayer === props.prayer;
        const detailColor = isSelected ? 'onAccent' : 'textSecondary';
        return (
          <Touchable
            key={prayer}
            role="radio"
            aria-checked={isSelected}
            haptic="selection"
            onPress={() => props.onChange(prayer)}
            style={[
              styles.cell,
              !isCompact && styles.equalCell,
              { backgroundColor: isSelected ? colors.accent : colors.surface },
            ]}
          >
            <Icon icon={PRAYER_ICONS[prayer]} color={detailColor} />
            <Text
              variant="subhead"
              weight="600"
              color={isSelected ? 'onAccent' : 'textPrimary'}
              numberOfLines={1}
              adjustsFontSizeToFit
            >
              {t(`prayer:names.${prayer}`)}
            </Text>
            {times && (
              <Text
                variant="caption"
                weight="400"
                color={detailColor}
                numberOfLines={1}
                adjustsFontSizeToFit
              >
                {formatDigits(times[prayer])}
              </Text>
            )}
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  picker: { flexWrap: 'wrap' },
  equalCell: { flexBasis: 0 },
  cell: {
    flexGrow: 1,
    minWidth: 48,
    minHeight: 76,
    paddingVertical: SPACING.sm,
    paddingHorizontal: 2,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderRadius: RADIUS.banner,
  },
});
