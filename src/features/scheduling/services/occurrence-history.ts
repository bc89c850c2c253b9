import type { LocalDate } from '../../../lib/calendar';
import type { Database } from '../../../storage';
import type { Occurrence } from '../domain/occurrence';
import { occurrencesDefinition } from './scheduling-storage';

export interface HistoryQuery {
  scheduleIds: readonly string[];
  /** Earlier days are not read. */
  firstDate: LocalDate;
  maxCount: number;
}

/** Returns the recorded occurrences of the schedules, newest first. */
export function listOccurrenceHistory(database: Database, query: HistoryQuery): Occurrence[] {
  const log = database.getLog(occurrencesDefinition);
  const history: Occurrence[] = [];
  for (const date of [...log.listDates()].reverse()) {
    if (date < query.firstDate || history.length >= query.maxCount) {
      break;
    }
    history.push(
      ...log.getEntries(date).filter(({ alertId }) => query.scheduleIds.includes(alertId)),
    );
  }
  return history
    .sort((first, second) => Date.parse(second.dueAt) - Date.parse(first.dueAt))
    .slice(0, query.maxCount);
}
