import { useEffect, useReducer } from 'react';

import { getLocalDate, type LocalDate } from '../../lib/calendar';
import { useUiPorts } from './use-ui-ports';

export interface CurrentTime {
  nowMs: number;
  timeZone: string;
  today: LocalDate;
}

/** Reads the clock on every render, and re-renders each minute and on return to the foreground. */
export function useCurrentTime(): CurrentTime {
  const { appLifecycle, clock } = useUiPorts();
  const [, rerender] = useReducer((renderCount: number) => renderCount + 1, 0);
  useEffect(() => clock.subscribe(rerender), [clock]);
  useEffect(() => appLifecycle.subscribeToForeground(rerender), [appLifecycle]);

  const nowMs = clock.getNowMs();
  const timeZone = clock.getTimeZone();
  return { nowMs, timeZone, today: getLocalDate(nowMs, timeZone) };
}
