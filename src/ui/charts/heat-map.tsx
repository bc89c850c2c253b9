import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import { CALENDAR_NAMES } from '../../i18n/calendar-names';
import { getWeekday, parseDateFields } from '../../lib/calendar';
import { useFormatter } from '../hooks';
import { Column, Row } from '../primitives/layout';
import { Text } from '../primitives/text';
import { useTheme } from '../theme/theme';
import {
  EARLIER_DAY_OPACITY,
  MAX_LABEL_FONT_SCALE,
  type CalendarChartProps,
  type CalendarDay,
} from './calendar-day';

const CELL = { width: 13, height: 11, gap: 3, radius: 3.5 };
const REST_DAY_OPACITY = 0.4;
/** A partial month needs this many days above it to fit its label. */
const MIN_LABELED_DAY_COUNT = 21;

/** Centres each month's name beneath its weeks. */
function MonthLabels({ days }: Pick<CalendarChartProps, 'days'>) {
  const shortMonthNames = CALENDAR_NAMES[useFormatter().language].shortMonth;
  const dayCountsByMonth = new Map<number, number>();
  for (const { date } of days) {
    const { month } = parseDateFields(date);
    dayCountsByMonth.set(month, (dayCountsByMonth.get(month) ?? 0) + 1);
  }
  return (
    <Row gap={0}>
      {[...dayCountsByMonth].map(([month, dayCount], index) => {
        const isCurrentMonth = index === dayCountsByMonth.size - 1;
        // The current month is always named, so it may take some width from the others.
        const flex = isCurrentMonth ? Math.max(dayCount, MIN_LABELED_DAY_COUNT) : dayCount;
        const align = isCurrentMonth && dayCount < MIN_LABELED_DAY_COUNT ? 'end' : 'center';
        return (
          <View key={month} style={{ flex }}>
            {(isCurrentMonth || dayCount >= MIN_LABELED_DAY_COUNT) && (
              <Text
                variant="caption"
                weight="400"
                color="textSecondary"
                align={align}
                numberOfLines={1}
                maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
              >
                {shortMonthNames[month - 1]}
              </Text>
            )}
          </View>
        );
      })}
    </Row>
  );
}

/** One column per week, from Sunday down. `days` must start on a Sunday. Mirrors in Arabic. */
export function HeatMap({ days, tint, summary }: CalendarChartProps) {
  const { colors, tints, isRtl } = useTheme();
  const weekCount = Math.ceil(days.length / 7);
  const width = weekCount * (CELL.width + CELL.gap) - CELL.gap;
  const height = 7 * (CELL.height + CELL.gap) - CELL.gap;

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
    <Column role="img" aria-label={summary} gap={6}>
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
      <MonthLabels days={days} />
    </Column>
  );
}
