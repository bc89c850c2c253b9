import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getWeekday } from '../../lib/calendar';
import { useFormatter } from '../hooks';
import { Column, Row } from '../primitives/layout';
import { Text } from '../primitives/text';
import { SPACING } from '../theme/metrics';
import { useTheme } from '../theme/theme';
import { EARLIER_DAY_OPACITY, MAX_LABEL_FONT_SCALE, type CalendarChartProps } from './calendar-day';

/** One dot per day: filled when done, hollow when open or missed, small on a rest day. */
export function WeekDots({ days, tint, summary }: CalendarChartProps) {
  const { t } = useTranslation();
  const { colors, tints } = useTheme();
  const formatter = useFormatter();
  const { graphic } = tints[tint];
  const dotStyles = {
    streak: { backgroundColor: graphic },
    done: { backgroundColor: graphic, opacity: EARLIER_DAY_OPACITY },
    pending: { borderWidth: 2, borderColor: graphic },
    missed: { borderWidth: 1, borderColor: colors.borderStrong },
    rest: { backgroundColor: colors.borderStrong, transform: [{ scale: 0.35 }] },
  };

  return (
    <Row role="img" aria-label={summary} gap={0}>
      {days.map(({ date, state }, index) => {
        const isToday = index === days.length - 1;
        return (
          <Column key={date} isFlexible align="center" gap={SPACING.xs}>
            <View style={[styles.dot, dotStyles[state]]} />
            <Text
              variant="caption"
              weight={isToday ? '600' : '400'}
              color={isToday ? 'textPrimary' : 'textSecondary'}
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
              adjustsFontSizeToFit
            >
              {isToday ? t('date.today') : formatter.getBareWeekdayName(getWeekday(date))}
            </Text>
          </Column>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({ dot: { width: 14, height: 14, borderRadius: 7 } });
