import { useCurrentTime, useRevision } from '../../../ui/hooks';
import { usePreferences } from '../../preferences';
import { useRemindersService } from '../../reminders';
import { useZakatService } from './use-zakat-service';

/** Follows the date, the Hijri adjustment, and edits to the hawl's task. */
export function useHawl() {
  const zakat = useZakatService();
  const reminders = useRemindersService();
  useCurrentTime();
  usePreferences();
  useRevision(zakat.hawlSetting);
  useRevision(reminders.tasks);
  useRevision(reminders.alerts);
  return zakat.getHawl();
}
