import { countDaysBetween, type LocalDate } from '../../../lib/calendar/index.ts';
import type { ServiceRecord } from './service-record.ts';

export const DUE_MARGIN_KM = 500;

export interface UpcomingService {
  /** The latest service of its type, which set the next due date or distance. */
  record: ServiceRecord;
  isDue: boolean;
  /** What is left until the limit that comes first; negative once it has passed. */
  remaining: { unit: 'km' | 'days'; amount: number };
  /** The elapsed share of the interval up to that limit; above 1 once it has passed. */
  elapsedFraction: number;
}

type Limit = Omit<UpcomingService, 'record'>;

interface VehicleState {
  odometerKm: number;
  today: LocalDate;
}

function listLimits(record: ServiceRecord, { odometerKm, today }: VehicleState): Limit[] {
  const limits: Limit[] = [];
  if (record.nextDueKm !== null) {
    const remainingKm = record.nextDueKm - odometerKm;
    limits.push({
      isDue: remainingKm <= DUE_MARGIN_KM,
      remaining: { unit: 'km', amount: remainingKm },
      elapsedFraction: 1 - remainingKm / Math.max(1, record.nextDueKm - record.odometerKm),
    });
  }
  if (record.nextDueDate !== null) {
    const remainingDays = countDaysBetween(today, record.nextDueDate);
    const intervalDays = countDaysBetween(record.date, record.nextDueDate);
    limits.push({
      isDue: remainingDays <= 0,
      remaining: { unit: 'days', amount: remainingDays },
      elapsedFraction: 1 - remainingDays / Math.max(1, intervalDays),
    });
  }
  return limits;
}

function compareMostUrgentFirst(first: Limit, second: Limit): number {
  return (
    Number(second.isDue) - Number(first.isDue) || second.elapsedFraction - first.elapsedFraction
  );
}

/** Returns the records that have a next due date or distance, the most urgent first. */
export function listUpcomingServices(
  latestRecords: readonly ServiceRecord[],
  state: VehicleState,
): UpcomingService[] {
  return latestRecords
    .flatMap((record) => {
      const [limit] = listLimits(record, state).sort(compareMostUrgentFirst);
      return limit === undefined ? [] : [{ record, ...limit }];
    })
    .sort(compareMostUrgentFirst);
}
