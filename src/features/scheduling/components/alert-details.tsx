import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';

import { getDatePart, getLocalDateTime, getTimePart, getWeekday } from '../../../lib/calendar';
import type { NotificationRequest } from '../../../lib/notifications/request';
import {
  BellMark,
  Column,
  MAX_LARGE_TEXT_SCALE,
  Row,
  SPACING,
  Text,
  useCurrentTime,
  useFormatter,
  useHasLargeText,
  useTheme,
} from '../../../ui';

const PEARL_COLOR = '#F6CF82';
const COMPACT_WINDOW_HEIGHT = 700;
const MAX_LARGE_TITLE_LENGTH = 32;

/** Shows the due time, not the current one, so that a late or snoozed alert is recognizable. */
export function AlertDetails({ request }: { request: NotificationRequest }) {
  const { colors } = useTheme();
  const { formatDate, getTimeParts, getWeekdayName } = useFormatter();
  const { height } = useWindowDimensions();
  const isCompact = height < COMPACT_WINDOW_HEIGHT;
  // With large text, the bell and a full-size clock would push the title out of view.
  const hasLargeText = useHasLargeText();
  const dueDateTime = getLocalDateTime(request.dueAtMs, useCurrentTime().timeZone);
  const dueDate = getDatePart(dueDateTime);
  const { digits, dayPeriod } = getTimeParts(getTimePart(dueDateTime));
  const { title, body } = request.content;

  return (
    <ScrollView
      tabIndex={0}
      persistentScrollbar
      contentContainerStyle={[
        styles.content,
        isCompact && styles.compactContent,
        hasLargeText && styles.largeTextContent,
      ]}
    >
      <Column align="center" gap={SPACING.xs}>
        {!hasLargeText && (
          <BellMark
            size={isCompact ? 44 : 58}
            bellColor={colors.onGradient}
            checkColor={colors.gradientStart}
            pearlColor={PEARL_COLOR}
          />
        )}
        <Row align="baseline" gap={6} style={styles.time}>
          <Text
            variant={hasLargeText ? 'display' : 'clock'}
            color="onGradient"
            maxFontSizeMultiplier={1}
          >
            {digits}
          </Text>
          {dayPeriod !== null && (
            <Text
              variant="title"
              weight="500"
              color="onGradientSecondary"
              maxFontSizeMultiplier={MAX_LARGE_TEXT_SCALE}
            >
              {dayPeriod}
            </Text>
          )}
        </Row>
        <Text
          color="onGradientSecondary"
          align="center"
          maxFontSizeMultiplier={MAX_LARGE_TEXT_SCALE}
        >
          {`${getWeekdayName(getWeekday(dueDate))} ${formatDate(dueDate, { hasLongMonth: true })}`}
        </Text>
      </Column>
      <Column gap={SPACING.sm}>
        <Text
          role="heading"
          variant={title.length > MAX_LARGE_TITLE_LENGTH ? 'title' : 'largeTitle'}
          color="onGradient"
          align="center"
        >
          {title}
        </Text>
        <Text color="onGradientSecondary" align="center">
          {body}
        </Text>
      </Column>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: 48, paddingTop: 112, paddingBottom: SPACING.lg, paddingHorizontal: 36 },
  compactContent: { gap: SPACING.xxl, paddingTop: 64 },
  largeTextContent: { gap: SPACING.md, paddingTop: SPACING.lg },
  time: { marginTop: SPACING.md },
});
