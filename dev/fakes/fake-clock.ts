import { MS_PER_MINUTE } from '../../src/lib/calendar';
import { createEmitter } from '../../src/lib/events';

export function createFakeClock(initial: { nowMs: number; timeZone: string }) {
  const minuteEmitter = createEmitter();
  const changeEmitter = createEmitter();
  let { nowMs, timeZone } = initial;

  function setNowMs(newNowMs: number): void {
    const isNewMinute = Math.floor(newNowMs / MS_PER_MINUTE) !== Math.floor(nowMs / MS_PER_MINUTE);
    nowMs = newNowMs;
    changeEmitter.notifyListeners();
    if (isNewMinute) {
      minuteEmitter.notifyListeners();
    }
  }

  return {
    subscribe: minuteEmitter.subscribe,
    getNowMs: () => nowMs,
    getTimeZone: () => timeZone,
    /** For fakes of the OS, which see every change of the time. */
    subscribeToChanges: changeEmitter.subscribe,
    setNowMs,
    advanceTime: (durationMs: number) => setNowMs(nowMs + durationMs),
    setTimeZone(newTimeZone: string): void {
      timeZone = newTimeZone;
      changeEmitter.notifyListeners();
    },
  };
}
