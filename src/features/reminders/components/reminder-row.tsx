import { useRouter } from 'expo-router';
import BellRing from 'lucide-react-native/icons/bell-ring';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { countDaysBetween, getLocalDate, type LocalDate } from '../../../lib/calendar';
import {
  Icon,
  Row,
  RowLayout,
  SPACING,
  Switch,
  Text,
  Touchable,
  useHasLargeText,
  useLocalizer,
} from '../../../ui';
import type { CategoryColor } from '../domain/category';
import { getTaskRoute } from '../domain/task';
import { isFinished, type TaskListItem } from '../domain/task-list';
import { useRemindersService } from '../hooks/use-reminders-service';
import { describeRepetition } from '../services/describe-alert';
import { DoneCheck } from './done-check';

interface ReminderRowProps {
  item: TaskListItem;
  color: CategoryColor;
  today: LocalDate;
  timeZone: string;
  isPaused: boolean;
}

function useRowDetails({ item, today, timeZone }: ReminderRowProps) {
  const { t } = useTranslation('reminders');
  const localizer = useLocalizer();
  const formatter = localizer.getFormatter();
  const { task, alert, alertCount, occurrence } = item;

  function getStatus(): string | null {
    if (!task.enabled) {
      return t('list.off');
    }
    if (occurrence === null) {
      return alert?.mode === 'prayer' ? t('alert.errors.noLocation') : null;
    }
    const dayCount = countDaysBetween(today, getLocalDate(occurrence.fireAtMs, timeZone));
    // The Today and Tomorrow sections already name the day.
    const time =
      dayCount === 0 || dayCount === 1
        ? formatter.formatInstantTime(occurrence.fireAtMs)
        : formatter.formatRelativeInstant(occurrence.fireAtMs, today);
    return occurrence.state === 'snoozed' ? t('list.snoozedUntil', { time }) : time;
  }

  function getSummary(): string {
    if (alert === undefined) {
      return task.notes.trim() || t('list.addAlertHint');
    }
    const repetition = describeRepetition(alert, localizer);
    return alertCount > 1
      ? t('list.moreAlerts', { repetition, count: alertCount - 1 })
      : repetition;
  }

  return { status: getStatus(), summary: getSummary() };
}

function ReminderRowContent(props: ReminderRowProps) {
  const { t } = useTranslation(['reminders', 'common']);
  const router = useRouter();
  const { setTaskEnabled } = useRemindersService();
  const { status, summary } = useRowDetails(props);
  const { task, occurrence } = props.item;
  const maxLineCount = useHasLargeText() ? 4 : 2;
  const hasFinished = isFinished(props.item);
  const titleColor = task.enabled && !hasFinished ? 'textPrimary' : 'textSecondary';
  const statusColor =
    occurrence?.state === 'overdue' ? 'danger' : props.isPaused ? 'textSecondary' : titleColor;

  return (
    <RowLayout
      minHeight={56}
      leading={
        <DoneCheck
          taskTitle={task.title}
          tint={props.color}
          occurrence={occurrence}
          isFinished={hasFinished}
        />
      }
    >
      <Touchable
        feedback="dim"
        accessibilityHint={task.important ? t('editor.fullScreen') : undefined}
        onPress={() => router.push(getTaskRoute(task.id))}
        style={styles.labels}
      >
        <Row gap={6}>
          <Text weight="500" color={titleColor} numberOfLines={maxLineCount} style={styles.title}>
            {task.title}
          </Text>
          {task.important && <Icon icon={BellRing} size={15} color="accentText" />}
        </Row>
        <Text variant="footnote" color="textSecondary" numberOfLines={maxLineCount}>
          {status !== null && (
            <Text variant="footnote" weight="500" color={statusColor}>
              {status}
            </Text>
          )}
          {status === null ? summary : t('common:detailSeparator') + summary}
        </Text>
      </Touchable>
      <Switch
        label={task.title}
        isOn={task.enabled}
        isMuted={props.isPaused}
        onChange={(enabled) => setTaskEnabled(task.id, { enabled })}
      />
    </RowLayout>
  );
}

function listRenderedValues({ item, color, today, timeZone, isPaused }: ReminderRowProps) {
  const { task, alert, alertCount, occurrence } = item;
  const occurrenceValues = [occurrence?.key, occurrence?.state, occurrence?.fireAtMs];
  return [task, alert, alertCount, ...occurrenceValues, color, today, timeZone, isPaused];
}

/** The list rebuilds every item on each change, so rows compare the values that they render. */
export const ReminderRow = memo(ReminderRowContent, (previousProps, nextProps) => {
  const previousValues = listRenderedValues(previousProps);
  return listRenderedValues(nextProps).every((value, index) => value === previousValues[index]);
});

const styles = StyleSheet.create({
  labels: { flex: 1, alignSelf: 'stretch', justifyContent: 'center', paddingVertical: SPACING.sm },
  title: { flexShrink: 1 },
});
