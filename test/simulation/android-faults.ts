import { MS_PER_HOUR } from '../../src/lib/calendar';
import { getDayStartMs } from './delivery-profile';
import type { SimulatedPhone } from './simulated-phone';

/** Returns the Park-Miller generator, scaled to the range from 0 to 1. */
function createRandom(seed: number): () => number {
  let state = seed;
  return () => {
    state = (state * 48_271) % 2_147_483_647;
    return state / 2_147_483_647;
  };
}

export function delayAlarms({ ports, scheduler }: SimulatedPhone) {
  const getRandom = createRandom(1);
  ports.exactAlarmAccess.status = 'denied';
  scheduler.conditions.getInexactDelayMs = () => Math.floor(getRandom() * MS_PER_HOUR);
}

export function dropThirdOfRuns({ scheduler }: SimulatedPhone) {
  const getRandom = createRandom(2);
  scheduler.background.isRunDropped = () => getRandom() < 1 / 3;
}

/** Keeps the phone off from 11:00 to 16:00 Doha time, across several reminders. */
export async function rebootOnDay(phone: SimulatedPhone, dayIndex: number) {
  await phone.runUntil(getDayStartMs(dayIndex) + 11 * MS_PER_HOUR);
  phone.scheduler.rebootPhone(5 * MS_PER_HOUR);
}

/** Changes the zone at 14:40 Doha time, between two daily reminders. */
export async function travelOnDay(phone: SimulatedPhone, dayIndex: number, timeZone: string) {
  await phone.runUntil(getDayStartMs(dayIndex) + (14 + 2 / 3) * MS_PER_HOUR);
  phone.ports.clock.setTimeZone(timeZone);
}
