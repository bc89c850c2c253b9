import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getLocalDate } from '../../../lib/calendar';
import { listFireTimes } from '../../../lib/recurrence';
import {
  Card,
  Icon,
  Row,
  SPACING,
  Section,
  Text,
  useCurrentTime,
  useFormatter,
  useHasLargeText,
  useLocalizer,
  useTheme,
} from '../../../ui';
import type { AlertRule } from '../domain/alert';
import { createFireTimeFinder } from '../domain/alert-fire-times';
import { useFireTimeContext } from '../hooks/use-fire-time-context';
import { describeRepetition } from '../services/describe-alert';

const PREVIEW_COUNT = 5;

function PreviewRow({ instantMs, isNext }: { instantMs: number; isNext: boolean }) {
  const { colors } = useTheme();
  const formatter = useFormatter();
  const { today, timeZone } = useCurrentTime();
  const hasLargeText = useHasLargeText();
  const date = getLocalDate(instantMs, timeZone);
  const emphasis = isNext ? ({ color: 'accentText', weight: '600' } as const) : {};
  const markerStyle = isNext
    ? { backgroundColor: colors.accentText, borderColor: colors.accentText }
    : { borderColor: colors.borderStrong };
  const hijriDate = (
    <Text variant="footnote" color="textSecondary" style={!hasLargeText && styles.hijriDate}>
      {formatter.formatHijriDate(date)}
    </Text>
  );
  return (
    <Row accessible role="listitem" style={styles.row}>
      <View style={[styles.marker, markerStyle]} />
      <View style={styles.date}>
        <Text variant="subhead" {...emphasis}>
          {formatter.formatRelativeDate(date, today, { hasWeekday: true })}
        </Text>
        {hasLargeText && hijriDate}
      </View>
      {!hasLargeText && hijriDate}
      <Text variant="subhead" align="end" {...emphasis} style={styles.time}>
        {formatter.formatInstantTime(instantMs)}
      </Text>
    </Row>
  );
}

function FireTimesSection({ rule }: { rule: AlertRule }) {
  const { t } = useTranslation('reminders');
  const localizer = useLocalizer();
  const context = useFireTimeContext();
  const fireTimes = listFireTimes(
    createFireTimeFinder(rule, context),
    context.nowMs,
    PREVIEW_COUNT,
  );
  const title = fireTimes.length < PREVIEW_COUNT ? t('alert.previewOne') : t('alert.preview');
  return (
    <Section title={title} detail={describeRepetition(rule, localizer)}>
      <Card role="list" gap={0} style={styles.card}>
        {fireTimes.map(({ instantMs }, index) => (
          <PreviewRow key={instantMs} instantMs={instantMs} isNext={index === 0} />
        ))}
      </Card>
    </Section>
  );
}

interface OccurrencePreviewProps {
  /** Null while the form is invalid, which shows `placeholder`. */
  rule: AlertRule | null;
  placeholder: string;
}

export function OccurrencePreview({ rule, placeholder }: OccurrencePreviewProps) {
  const { t } = useTranslation('reminders');
  if (rule !== null) {
    return <FireTimesSection rule={rule} />;
  }
  return (
    <Section title={t('alert.preview')}>
      <Card align="center" gap={SPACING.sm} style={styles.placeholder}>
        <Icon icon={CalendarClock} size={28} />
        <Text variant="subhead" color="textSecondary" align="center">
          {placeholder}
        </Text>
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: SPACING.xs },
  row: { minHeight: 44 },
  marker: { width: 9, height: 9, borderRadius: 5, borderWidth: 1, marginEnd: SPACING.xs },
  date: { flex: 5 },
  hijriDate: { flex: 4 },
  time: { minWidth: 62 },
  placeholder: { paddingVertical: SPACING.xxxl },
});
