import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import Check from 'lucide-react-native/icons/check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, Card, Row, Text, useCurrentTime, useFormatter, useShowToast } from '../../../ui';
import { useSchedulingService } from '../../scheduling';
import { SnoozeSheet } from '../../scheduling/components/shared/snooze-sheet';
import type { DueOccurrence } from '../domain/task-list';

/** Done and Snooze for an occurrence that has fired. */
export function OccurrenceCard({ occurrence }: { occurrence: DueOccurrence }) {
  const { t } = useTranslation(['reminders', 'scheduling']);
  const scheduling = useSchedulingService();
  const showToast = useShowToast();
  const time = useFormatter().formatRelativeInstant(occurrence.fireAtMs, useCurrentTime().today);
  const [isSnoozeOpen, setIsSnoozeOpen] = useState(false);
  const isOverdue = occurrence.state === 'overdue';

  const completeOccurrence = () =>
    showToast({
      message: t('list.markedDone'),
      onUndo: scheduling.completeOccurrence(occurrence),
    });

  return (
    <Card>
      <Text weight="500" color={isOverdue ? 'danger' : 'textPrimary'}>
        {isOverdue ? t('occurrence.overdue', { time }) : t('list.snoozedUntil', { time })}
      </Text>
      <Row>
        <Button
          size="small"
          variant="secondary"
          icon={Check}
          label={t('scheduling:doneAction')}
          onPress={completeOccurrence}
          style={styles.button}
        />
        <Button
          size="small"
          variant="neutral"
          icon={AlarmClock}
          label={t('scheduling:snooze.title')}
          onPress={() => setIsSnoozeOpen(true)}
          style={styles.button}
        />
      </Row>
      {isSnoozeOpen && (
        <SnoozeSheet
          onSelect={(untilMs) => scheduling.snoozeOccurrence(occurrence, { untilMs })}
          onClose={() => setIsSnoozeOpen(false)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ button: { flex: 1 } });
