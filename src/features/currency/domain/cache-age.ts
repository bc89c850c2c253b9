import { MS_PER_DAY, MS_PER_HOUR } from '../../../lib/calendar/index.ts';

const MAX_CACHE_AGE_MS = 6 * MS_PER_HOUR;
/** Markets close for a weekend and a holiday. Older data means that the backend is behind. */
const MAX_PUBLICATION_AGE_MS = 4 * MS_PER_DAY;

export interface CacheTimes {
  fetchedAt: string;
  publishedAt: string;
}

/** A fetch time in the future, after the clock was set back, also counts as expired. */
export function isCacheExpired({ fetchedAt }: CacheTimes, nowMs: number): boolean {
  const ageMs = nowMs - Date.parse(fetchedAt);
  return ageMs < 0 || ageMs > MAX_CACHE_AGE_MS;
}

export function wasOutdatedWhenFetched({ fetchedAt, publishedAt }: CacheTimes): boolean {
  return Date.parse(fetchedAt) - Date.parse(publishedAt) > MAX_PUBLICATION_AGE_MS;
}

/** Returns the last instant at which the data is known to have been current. */
export function getAsOfMs(cache: CacheTimes): number {
  return Date.parse(wasOutdatedWhenFetched(cache) ? cache.publishedAt : cache.fetchedAt);
}
