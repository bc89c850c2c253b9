import { addDays, getLocalDate, type LocalDate } from '../../../lib/calendar';
import type { Clock } from '../../../ports/clock';
import type { IdGenerator } from '../../../ports/id-generator';
import type { Database } from '../../../storage';
import {
  AMOUNT_ML_RANGE,
  DEFAULT_WATER_SETTINGS,
  HISTORY_DAY_COUNT,
  sumAmountsMl,
  type WaterLog,
} from '../domain/water';
import { waterLogsDefinition, waterSettingsDefinition } from './water-storage';

export interface WaterLogDependencies {
  clock: Clock;
  database: Database;
  idGenerator: IdGenerator;
}

export type WaterLogService = ReturnType<typeof createWaterLogService>;

export function createWaterLogService({ clock, database, idGenerator }: WaterLogDependencies) {
  const settings = database.getDocument(waterSettingsDefinition, DEFAULT_WATER_SETTINGS);
  const logs = database.getLog(waterLogsDefinition);

  const getTotalMl = (date: LocalDate) => sumAmountsMl(logs.getEntries(date));

  /** Keeps each day's entries in the order of `at`. */
  function insertLog(log: WaterLog): void {
    const entries = [...logs.getEntries(log.date), log];
    entries.sort((first, second) => Date.parse(first.at) - Date.parse(second.at));
    logs.setEntries(log.date, entries);
  }

  return {
    settings,
    logs,
    getTotalMl,
    isGoalMet: (date: LocalDate) => getTotalMl(date) >= settings.getValue().goalMl,

    logWater(amountMl: number, atMs = clock.getNowMs()): WaterLog {
      const { min, max } = AMOUNT_ML_RANGE;
      if (!Number.isInteger(amountMl) || amountMl < min || amountMl > max) {
        throw new RangeError(
          `amountMl must be an integer from ${min} to ${max}, received ${amountMl}`,
        );
      }
      const date = getLocalDate(atMs, clock.getTimeZone());
      const at = new Date(atMs).toISOString();
      const log = { id: idGenerator.createId(), date, at, ml: amountMl };
      insertLog(log);
      return log;
    },

    /** Returns a function that undoes the deletion. */
    deleteLog(log: WaterLog): () => void {
      const otherLogs = logs.getEntries(log.date).filter(({ id }) => id !== log.id);
      logs.setEntries(log.date, otherLogs);
      return () => insertLog(log);
    },

    /** Returns the totals of the last `HISTORY_DAY_COUNT` days, ending with `today`. */
    listDailyTotals(today: LocalDate): { date: LocalDate; totalMl: number }[] {
      return Array.from({ length: HISTORY_DAY_COUNT }, (_, index) => {
        const date = addDays(today, index + 1 - HISTORY_DAY_COUNT);
        return { date, totalMl: getTotalMl(date) };
      });
    },
  };
}
