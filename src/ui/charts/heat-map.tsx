import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import { CALENDAR_NAMES } from '../../i18n/calendar-names';
import { getWeekday, parseDateFields } from '../../lib/calendar';
import { useFormatter } from '../hooks';
import { Column, Row } from '../primitives/layout';
import { Text } from '../primitives/text';
import { useTheme } from '../theme/theme';
import { EARLIER_DAY_OPACITY, type CalendarChartProps, type CalendarDay } from './calendar-day';

const CELL = { width: 13, height: 11, gap: 3, radius: 3.5 };
const REST_DAY_OPACITY = 0.4;

/** One column per week, from Sunday down. `days` must start on a Sunday. Mirrors in Arabic. */
export function HeatMap({ days, tint, summary }: CalendarChartProps) {
  const { colors, tints, isRtl } = useTheme();
  const shortMonthNames = CALENDAR_NAMES[useFormatter().language].shortMonth;
  const weekCount = Math.ceil(days.length / 7);
  const width = weekCount * (CELL.width + CELL.gap) - CELL.gap;
  const height = 7 * (CELL.height + CELL.gap) - CELL.gap;
  const months = [...new Set(days.map(({ date }) => parseDateFields(date).month))];

  function getCellPaint({ state }: CalendarDay) {
    switch (state) {
      case 'streak':
        return { fill: tints[tint].graphic };
      case 'done':
        return { fill: tints[tint].graphic, opacity: EARLIER_DAY_OPACITY };
      case 'pending':
        return { fill: tints[tint].subtle, stroke: tints[tint].graphic };
      case 'missed':
        return { fill: colors.surfaceMuted };
      case 'rest':
        return { fill: colors.surfaceMuted, opacity: REST_DAY_OPACITY };
    }
  }

  return (
    <Column accessible role="img" aria-label={summary} gap={6}>
      <View style={{ aspectRatio: (width + 2) / (height + 2) }}>
        <Svg
          width="100%"
          height="100%"
          viewBox={`-1 -1 ${width + 2} ${height + 2}`}
          style={StyleSheet.absoluteFill}
        >
          {days.map((day, index) => {
            const weekIndex = Math.floor(index / 7);
            const columnIndex = isRtl ? weekCount - 1 - weekIndex : weekIndex;
            return (
              <Rect
                key={day.date}
                x={columnIndex * (CELL.width + CELL.gap)}
                y={getWeekday(day.date) * (CELL.height + CELL.gap)}
                width={CELL.width}
                height={CELL.height}
                rx={CELL.radius}
                {...getCellPaint(day)}
              />
            );
          })}
        </Svg>
      </View>
      <Row justify="space-between" gap={0}>
        {months.map((month) => (
          <Text
            key={month}
            variant="caption"
            weight="400"
            color="textSecondary"
            numberOfLines={1}
            style={styles.month}
          >
            {shortMonthNames[month - 1]}
          </Text>
        ))}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({ month: { flexShrink: 1 } });
