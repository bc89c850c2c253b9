import { useCurrentTime, useRevision } from '../../../ui/hooks';
import { useRemindersService } from '../../reminders';
import { useZakatService } from './use-zakat-service';

/** Follows the date, and edits to the hawl's task. */
export function useHawl() {
  const zakat = useZakatService();
  const reminders = useRemindersService();
  useCurrentTime();
  useRevision(zakat.hawlSetting);
  useRevision(reminders.tasks);
  useRevision(reminders.alerts);
  return zakat.getHawl();
}
