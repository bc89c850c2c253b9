import { useCurrentTime, useFormatter } from '../../../ui/hooks';
import { usePrayerCalendar } from '../../prayer';

/** Returns the current time and everything else that the fire times of a rule depend on. */
export function useFireTimeContext() {
  const { hijriAdjustmentDays } = useFormatter();
  return { ...useCurrentTime(), hijriAdjustmentDays, prayerCalendar: usePrayerCalendar() };
}
