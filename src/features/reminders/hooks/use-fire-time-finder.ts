import type { FireTimeFinder } from '../../../lib/recurrence';
import { useCurrentTime } from '../../../ui/hooks';
import { usePrayerCalendar } from '../../prayer';
import type { AlertRule } from '../domain/alert';
import { createFireTimeFinder } from '../domain/alert-fire-times';

export function useFireTimeFinder(rule: AlertRule): FireTimeFinder {
  const { timeZone } = useCurrentTime();
  return createFireTimeFinder(rule, { timeZone, prayerCalendar: usePrayerCalendar() });
}
