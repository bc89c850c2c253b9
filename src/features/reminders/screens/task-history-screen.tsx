import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import Check from 'lucide-react-native/icons/check';
import History from 'lucide-react-native/icons/history';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import { useTranslation } from 'react-i18next';

import { addDays, getLocalDate } from '../../../lib/calendar';
import {
  EmptyState,
  GroupedList,
  IconTile,
  ListRow,
  NavigationHeader,
  Screen,
  useCurrentTime,
  useFormatter,
  useRecord,
  useRevision,
} from '../../../ui';
import { useSchedulingService } from '../../scheduling';
import { useRemindersService } from '../hooks/use-reminders-service';

const MAX_HISTORY_COUNT = 200;
const STATE_TILES = {
  done: { icon: Check, tint: 'success' },
  fired: { icon: Bell, tint: 'accent' },
  missed: { icon: BellOff, tint: 'danger' },
  skipped: { icon: SkipForward, tint: 'neutral' },
  snoozed: { icon: AlarmClock, tint: 'warning' },
} as const;

export function TaskHistoryScreen({ taskId }: { taskId: string }) {
  const { t } = useTranslation('reminders');
  const formatter = useFormatter();
  const { today, timeZone } = useCurrentTime();
  const reminders = useRemindersService();
  const scheduling = useSchedulingService();
  const task = useRecord(reminders.tasks, taskId);
  useRevision(scheduling.occurrences);

  const occurrences = task
    ? scheduling.listOccurrenceHistory({
        scheduleIds: reminders.listAlerts(taskId).map(({ id }) => id),
        // An occurrence is filed under its own local date, which can be a day behind the device's.
        firstDate: addDays(getLocalDate(Date.parse(task.createdAt), timeZone), -1),
        maxCount: MAX_HISTORY_COUNT,
      })
    : [];
  const doneCount = occurrences.filter(({ state }) => state === 'done').length;
  const header = { title: t('history.summary', { doneCount, totalCount: occurrences.length }) };

  return (
    <Screen
      isScrollable={false}
      header={<NavigationHeader title={t('history.title')} subtitle={task?.title} />}
    >
      <GroupedList
        sections={occurrences.length === 0 ? [] : [{ id: 'history', header, items: occurrences }]}
        getItemKey={({ id }) => id}
        renderItem={({ dueAt, state }) => (
          <ListRow
            leading={<IconTile {...STATE_TILES[state]} size={28} />}
            title={formatter.formatRelativeInstant(Date.parse(dueAt), today, { hasWeekday: true })}
            value={t(`history.states.${state}`)}
          />
        )}
        ListEmptyComponent={
          <EmptyState
            icon={History}
            title={t('history.emptyTitle')}
            message={t('history.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
