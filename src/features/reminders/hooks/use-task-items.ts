import { useObservableValue, useRevision, type CurrentTime } from '../../../ui/hooks';
import { usePrayerService } from '../../prayer';
import { useSchedulingService } from '../../scheduling';
import type { TaskListItem } from '../domain/task-list';
import { useRemindersService } from './use-reminders-service';

export function useTaskItems(currentTime: CurrentTime): TaskListItem[] {
  const reminders = useRemindersService();
  useRevision(reminders.tasks);
  useRevision(reminders.alerts);
  useRevision(useSchedulingService().occurrences);
  useObservableValue(usePrayerService().settings);
  return reminders.listTaskItems(currentTime);
}
