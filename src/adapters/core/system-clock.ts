import { setLocalTimeZone } from '@internationalized/date';
import { getTimeZone } from 'react-native-localize';

import { MS_PER_MINUTE } from '../../lib/calendar';
import { createEmitter } from '../../lib/events';
import type { Clock } from '../../ports/clock';

export function createSystemClock(): Clock {
  // Hermes keeps the old offset in local Date fields after a zone change. Overriding the zone once
  // makes @internationalized/date use Intl for every zone.
  setLocalTimeZone(getTimeZone());

  const emitter = createEmitter();
  function scheduleNextTick(): void {
    setTimeout(
      () => {
        scheduleNextTick();
        emitter.notifyListeners();
      },
      MS_PER_MINUTE - (Date.now() % MS_PER_MINUTE),
    );
  }
  scheduleNextTick();

  return { subscribe: emitter.subscribe, getNowMs: () => Date.now(), getTimeZone };
}
