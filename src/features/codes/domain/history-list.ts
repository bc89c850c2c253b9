import { memoizeByIdentity } from '../../../lib/cache/memoize-by-identity.ts';
import { addDays, type LocalDate } from '../../../lib/calendar/index.ts';
import { createSearchMatcher, normalizeSearchText } from '../../../lib/text/index.ts';
import type { CodeRecord } from './code-record.ts';
import { getPayloadTitle, getReadableText } from './describe-payload.ts';
import { parsePayload } from './parse-payload.ts';

export interface HistoryFilter {
  isFavoritesOnly: boolean;
  query: string;
}

export interface HistoryGroup {
  /** `today`, `yesterday`, `lastWeek`, or a month as `YYYY-MM`. */
  period: string;
  records: CodeRecord[];
}

/** A Wi-Fi password and the syntax of a format are not searchable. */
function getSearchableText({ kind, content, format }: CodeRecord): string {
  if (kind === 'url' || kind === 'text' || kind === 'product') {
    return content;
  }
  const payload = parsePayload(content, format);
  return kind === 'wifi' ? getPayloadTitle(payload).text : getReadableText(payload);
}

/** Returns the normalized text that a query is matched against, and caches it. */
export const getSearchText = memoizeByIdentity((record: CodeRecord) =>
  normalizeSearchText(getSearchableText(record)),
);

export function filterRecords(
  records: readonly CodeRecord[],
  { isFavoritesOnly, query }: HistoryFilter,
): readonly CodeRecord[] {
  const candidates = isFavoritesOnly ? records.filter(({ favorite }) => favorite) : records;
  if (query.trim() === '') {
    return candidates;
  }
  const isMatch = createSearchMatcher(query);
  return candidates.filter((record) => isMatch(getSearchText(record)));
}

/** Groups `records`, which are in descending date order, by how long ago they were made. */
export function groupRecords(records: readonly CodeRecord[], today: LocalDate): HistoryGroup[] {
  const yesterday = addDays(today, -1);
  const weekStart = addDays(today, -7);
  function getPeriod(date: LocalDate): string {
    if (date >= today) {
      return 'today';
    }
    if (date === yesterday) {
      return 'yesterday';
    }
    return date >= weekStart ? 'lastWeek' : date.slice(0, 7);
  }

  const groups: HistoryGroup[] = [];
  let group: HistoryGroup | undefined;
  for (const record of records) {
    const period = getPeriod(record.date);
    if (group?.period !== period) {
      group = { period, records: [] };
      groups.push(group);
    }
    group.records.push(record);
  }
  return groups;
}
