import { MS_PER_MINUTE, addDays, getLocalDate, toInstantMs } from '../../src/lib/calendar';
import type { SampleContext } from './sample-context';

const SAMPLE_DAY_COUNT = 30;
const LARGE_DAY_COUNT = 3650;
const MAX_ENTRY_ML = 750;
const PAST_ENTRY_INTERVAL_MINUTES = 180;

/** From yesterday backwards, repeated for as many days as are loaded. */
const PAST_TOTALS_ML = [
  2600, 2500, 2800, 2500, 1800, 2600, 2500, 2200, 2700, 2500, 2600, 1900, 2300, 2500, 2900, 2600,
  2000, 2500, 2600, 1600, 2500, 2800, 2200, 2500, 2700, 1800, 2500, 2600, 2100,
];

const TODAY_ENTRIES = [
  { minutesAgo: 490, amountMl: 500 },
  { minutesAgo: 340, amountMl: 250 },
  { minutesAgo: 185, amountMl: 500 },
  { minutesAgo: 30, amountMl: 250 },
];

export function addSampleWater({ ports: { clock }, services }: SampleContext, dayCount: number) {
  const { database, water } = services;
  const today = getLocalDate(clock.getNowMs(), clock.getTimeZone());
  database.runTransaction(() => {
    for (let daysAgo = dayCount - 1; daysAgo > 0; daysAgo -= 1) {
      let remainingMl = PAST_TOTALS_ML[(daysAgo - 1) % PAST_TOTALS_ML.length] ?? 0;
      let atMs = toInstantMs(`${addDays(today, -daysAgo)}T08:00`, clock.getTimeZone());
      while (remainingMl > 0) {
        remainingMl -= water.logWater(Math.min(remainingMl, MAX_ENTRY_ML), atMs).ml;
        atMs += PAST_ENTRY_INTERVAL_MINUTES * MS_PER_MINUTE;
      }
    }
    for (const { minutesAgo, amountMl } of TODAY_ENTRIES) {
      water.logWater(amountMl, clock.getNowMs() - minutesAgo * MS_PER_MINUTE);
    }
    water.settings.setValue({ ...water.settings.getValue(), remindersEnabled: true });
  });
}

export async function loadSampleWater(context: SampleContext): Promise<void> {
  addSampleWater(context, context.size === 'large' ? LARGE_DAY_COUNT : SAMPLE_DAY_COUNT);
}
