import { countDaysBetween, getLocalDate } from '../../../lib/calendar';
import { useCurrentTime, useFormatter } from '../../../ui/hooks';

/** Returns a function that formats an instant for the middle of a sentence: "today, 9:00 AM". */
export function useFormatAsOfTime(): (instantMs: number) => string {
  const formatter = useFormatter();
  const { timeZone, today } = useCurrentTime();
  return (instantMs) => {
    const text = formatter.formatRelativeInstant(instantMs, today, { hasWeekday: true });
    const isNamedDay = Math.abs(countDaysBetween(getLocalDate(instantMs, timeZone), today)) <= 1;
    return isNamedDay ? `${text.charAt(0).toLowerCase()}${text.slice(1)}` : text;
  };
}
