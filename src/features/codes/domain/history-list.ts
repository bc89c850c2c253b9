import { memoizeByIdentity } from '../../../lib/cache/memoize-by-identity.ts';
import { addDays, type LocalDate } from '../../../lib/calendar/index.ts';
import { createSearchIndex, normalizeSearchText } from '../../../lib/text/index.ts';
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
  records: readonly CodeRecord[];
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

const getSearchIndex = memoizeByIdentity((records: readonly CodeRecord[]) =>
  createSearchIndex(records, getSearchText),
);

export function filterRecords(
  records: readonly CodeRecord[],
  { isFavoritesOnly, query }: HistoryFilter,
): readonly CodeRecord[] {
  const matches = query.trim() === '' ? records : getSearchIndex(records).findItems(query);
  return isFavoritesOnly ? matches.filter(({ favorite }) => favorite) : matches;
}

/** A binary search from `startIndex`. Returns `records.length` when no record is before `date`. */
function findFirstIndexBefore(records: readonly CodeRecord[], date: LocalDate, startIndex: number) {
  let lowIndex = startIndex;
  let highIndex = records.length;
  while (lowIndex < highIndex) {
    const middleIndex = (lowIndex + highIndex) >> 1;
    if ((records[middleIndex]?.date ?? '') < date) {
      highIndex = middleIndex;
    } else {
      lowIndex = middleIndex + 1;
    }
  }
  return lowIndex;
}

/** Groups `records`, which are in descending date order, by how long ago they were made. */
export function groupRecords(records: readonly CodeRecord[], today: LocalDate): HistoryGroup[] {
  const yesterday = addDays(today, -1);
  const weekStart = addDays(today, -7);
  function getPeriod(date: LocalDate): { period: string; firstDate: LocalDate } {
    if (date >= today) {
      return { period: 'today', firstDate: today };
    }
    if (date === yesterday) {
      return { period: 'yesterday', firstDate: yesterday };
    }
    if (date >= weekStart) {
      return { period: 'lastWeek', firstDate: weekStart };
    }
    const month = date.slice(0, 7);
    return { period: month, firstDate: `${month}-01` };
  }

  const groups: HistoryGroup[] = [];
  let startIndex = 0;
  for (let first = records[0]; first !== undefined; first = records[startIndex]) {
    const { period, firstDate } = getPeriod(first.date);
    const endIndex = findFirstIndexBefore(records, firstDate, startIndex + 1);
    groups.push({ period, records: records.slice(startIndex, endIndex) });
    startIndex = endIndex;
  }
  return groups;
}
