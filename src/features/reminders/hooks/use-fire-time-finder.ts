import type { FireTimeFinder } from '../../../lib/recurrence';
import { useCurrentTime, useFormatter } from '../../../ui/hooks';
import { usePrayerCalendar } from '../../prayer';
import type { AlertRule } from '../domain/alert';
import { createFireTimeFinder } from '../domain/alert-fire-times';

export function useFireTimeFinder(rule: AlertRule): FireTimeFinder {
  const { timeZone } = useCurrentTime();
  const { hijriAdjustmentDays } = useFormatter();
  return createFireTimeFinder(rule, {
    timeZone,
    hijriAdjustmentDays,
    prayerCalendar: usePrayerCalendar(),
  });
}
