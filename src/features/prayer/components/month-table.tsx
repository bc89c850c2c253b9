import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  addDays,
  addMonths,
  getDaysInMonth,
  getLocalDate,
  getLocalDateTime,
  getTimePart,
  getWeekday,
  parseDateFields,
  toEpochDay,
  type LocalDate,
} from '../../../lib/calendar';
import {
  Card,
  IconButton,
  RADIUS,
  Row,
  SPACING,
  Text,
  useCurrentTime,
  useFormatter,
  useTheme,
} from '../../../ui';
import { TIME_NAMES, type PrayerCalendar } from '../domain/prayer-times';
import { usePrayerName } from '../hooks/use-prayer-name';

/** The longer names need wider columns on a small phone. */
const COLUMN_WEIGHTS = { fajr: 0.9, sunrise: 1.1, dhuhr: 1, asr: 0.9, maghrib: 1.2, isha: 0.9 };

const CELL_TEXT_PROPS = {
  variant: 'caption',
  numberOfLines: 1,
  adjustsFontSizeToFit: true,
  // Seven columns leave no room to grow; the list of today's times above does.
  maxFontSizeMultiplier: 1,
} as const;

function DayRow({
  calendar,
  date,
  isToday,
}: {
  calendar: PrayerCalendar;
  date: LocalDate;
  isToday: boolean;
}) {
  const { colors } = useTheme();
  const formatter = useFormatter();
  const getPrayerName = usePrayerName();
  const epochDay = toEpochDay(date);
  const cells = TIME_NAMES.map((name) => {
    const time = getTimePart(
      getLocalDateTime(calendar.getTimes(epochDay)[name].getTime(), calendar.timeZone),
    );
    return { name, digits: formatter.getTimeParts(time).digits };
  });
  const label = formatter.joinDetails(
    formatter.formatDate(date, { hasWeekday: true }),
    ...cells.map(({ name, digits }) => `${getPrayerName(name, epochDay)} ${digits}`),
  );
  const emphasis = isToday
    ? ({ color: 'accentText', weight: '600' } as const)
    : ({ weight: '400' } as const);
  return (
    <Row
      accessible
      role="group"
      aria-label={label}
      gap={0}
      style={[styles.row, isToday && { backgroundColor: colors.accentSubtle }]}
    >
      <Text {...CELL_TEXT_PROPS} color="textSecondary" {...emphasis} style={styles.dayCell}>
        {`${parseDateFields(date).day} ${formatter.getBareWeekdayName(getWeekday(date))}`}
      </Text>
      {cells.map(({ name, digits }) => (
        <Text
          key={name}
          {...CELL_TEXT_PROPS}
          align="center"
          {...emphasis}
          style={{ flex: COLUMN_WEIGHTS[name] }}
        >
          {digits}
        </Text>
      ))}
    </Row>
  );
}

export function MonthTable({ calendar }: { calendar: PrayerCalendar }) {
  const { t } = useTranslation(['prayer', 'common']);
  const formatter = useFormatter();
  const today = getLocalDate(useCurrentTime().nowMs, calendar.timeZone);
  const [firstDate, setFirstDate] = useState(`${today.slice(0, 8)}01`);
  const { year, month } = parseDateFields(firstDate);
  const dates = Array.from({ length: getDaysInMonth(year, month) }, (_, index) =>
    addDays(firstDate, index),
  );

  return (
    <Card gap={0} style={styles.card}>
      <Row justify="space-between">
        <IconButton
          variant="plain"
          icon={ChevronLeft}
          isIconMirrored
          label={t('common:calendar.previousMonth')}
          onPress={() => setFirstDate(addMonths(firstDate, -1))}
        />
        <Text role="heading" variant="headline">{`${formatter.getMonthName(month)} ${year}`}</Text>
        <IconButton
          variant="plain"
          icon={ChevronRight}
          isIconMirrored
          label={t('common:calendar.nextMonth')}
          onPress={() => setFirstDate(addMonths(firstDate, 1))}
        />
      </Row>
      <Row aria-hidden gap={0} style={styles.row}>
        <Text style={styles.dayCell} />
        {TIME_NAMES.map((name) => (
          <Text
            key={name}
            {...CELL_TEXT_PROPS}
            color="textSecondary"
            align="center"
            style={[styles.columnTitle, { flex: COLUMN_WEIGHTS[name] }]}
          >
            {t(`names.${name}`)}
          </Text>
        ))}
      </Row>
      {dates.map((date) => (
        <DayRow key={date} calendar={calendar} date={date} isToday={date === today} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.xs, paddingBottom: SPACING.sm },
  row: { minHeight: 32, paddingStart: SPACING.sm, borderRadius: RADIUS.inlineField },
  dayCell: { flex: 1.25 },
  columnTitle: { fontSize: 11 },
});
