import type { Snapshot } from '../snapshots/build-snapshot';
import { MS_PER_DAY, MS_PER_HOUR, MS_PER_MINUTE } from '../time';
import type { StoredData } from './snapshot-store';

const MAX_FETCH_AGE_MS = 6 * MS_PER_HOUR;
const MAX_PUBLICATION_AGE_MS = 4 * MS_PER_DAY;
const MAX_DATABASE_READ_AGE_MS = 10 * MS_PER_MINUTE;

const toSeconds = (durationMs: number) => Math.max(0, Math.round(durationMs / 1000));

function describeFeed(snapshot: Snapshot | null, nowMs: number) {
  if (snapshot === null) {
    return null;
  }
  const { publishedAtMs, fetchedAtMs, acceptedAtMs } = snapshot;
  return {
    isStale:
      nowMs - fetchedAtMs > MAX_FETCH_AGE_MS || nowMs - publishedAtMs > MAX_PUBLICATION_AGE_MS,
    dataAgeSeconds: toSeconds(nowMs - publishedAtMs),
    fetchAgeSeconds: toSeconds(nowMs - fetchedAtMs),
    carriedOverKeys: Object.keys(acceptedAtMs).filter((key) => acceptedAtMs[key] !== fetchedAtMs),
  };
}

/** `degraded` still serves requests; `unavailable` has nothing to serve. */
export function describeHealth(data: StoredData, nowMs: number) {
  const rates = describeFeed(data.rates, nowMs);
  const metals = describeFeed(data.metals, nowMs);
  const databaseReadAgeMs = nowMs - data.loadedAtMs;
  const isCurrent =
    [rates, metals].every((feed) => feed !== null && !feed.isStale) &&
    databaseReadAgeMs <= MAX_DATABASE_READ_AGE_MS;
  const servingStatus = isCurrent ? 'ok' : 'degraded';
  return {
    status: rates === null && metals === null ? 'unavailable' : servingStatus,
    rates,
    metals,
    databaseReadAgeSeconds: toSeconds(databaseReadAgeMs),
  };
}
