import { useCurrentTime, useFormatter } from '../../../ui/hooks';
import { usePreferences } from '../../preferences';

/** Returns the formatted end of a timed pause, or null without one. */
export function usePauseEndText(): string | null {
  const { pausedUntil } = usePreferences();
  const { formatRelativeInstant } = useFormatter();
  const { today } = useCurrentTime();
  return pausedUntil === undefined ? null : formatRelativeInstant(Date.parse(pausedUntil), today);
}
