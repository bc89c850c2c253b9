import type { Quote } from '../providers/provider';
import { MS_PER_DAY } from '../time';
import type { Feed } from './feeds';

/** A provider this far behind the newest one has stopped updating. */
const MAX_PROVIDER_LAG_MS = 3 * MS_PER_DAY;
/** How long a value is served, and used as a reference, after it was last accepted. */
const MAX_CARRY_OVER_MS = 7 * MS_PER_DAY;
/** Without a reference, two providers further apart than this are both distrusted. */
const MAX_INITIAL_DISAGREEMENT_RATIO = 2;

export interface Snapshot extends Quote {
  fetchedAtMs: number;
  /** When each value was last accepted. One from before `fetchedAtMs` is carried over. */
  acceptedAtMs: Record<string, number>;
}

export function isWithinRatio(first: number, second: number, maxRatio: number): boolean {
  return Math.max(first / second, second / first) <= maxRatio;
}

/** Throws when no value of `quote` should be trusted. */
export function assertQuoteUsable(quote: Quote, feed: Feed, nowMs: number): void {
  const missingKeys = feed.requiredKeys.filter((key) => quote.values[key] === undefined);
  if (missingKeys.length > 0) {
    throw new Error(`the response has no valid value for ${missingKeys.join(', ')}`);
  }
  if (quote.publishedAtMs > nowMs + MS_PER_DAY) {
    throw new Error(`the response is dated ${new Date(quote.publishedAtMs).toISOString()}`);
  }
}

/** Returns the first of `candidates` that is plausible, or undefined. */
function selectValue(candidates: number[], reference: number | undefined, maxRatio: number) {
  const [first, second] = candidates;
  if (first === undefined) {
    return undefined;
  }
  if (reference === undefined) {
    const isDisputed =
      second !== undefined && !isWithinRatio(first, second, MAX_INITIAL_DISAGREEMENT_RATIO);
    return isDisputed ? undefined : first;
  }
  if (second !== undefined && isWithinRatio(first, second, maxRatio)) {
    return first;
  }
  return candidates.find((candidate) => isWithinRatio(candidate, reference, maxRatio));
}

interface SnapshotInputs {
  feed: Feed;
  /** In order of preference. */
  quotes: Quote[];
  previous: Snapshot | null;
  nowMs: number;
}

/**
 * Decides each value separately, so that an implausible one blocks no other. `rejectedKeys` keep
 * their previous value, or are left out. Returns null when no quote is as new as `previous`.
 */
export function buildSnapshot({ feed, quotes, previous, nowMs }: SnapshotInputs) {
  const newestMs = Math.max(...quotes.map(({ publishedAtMs }) => publishedAtMs));
  const currentQuotes = quotes.filter(
    ({ publishedAtMs }) => newestMs - publishedAtMs <= MAX_PROVIDER_LAG_MS,
  );
  const leadingQuote = currentQuotes.find(
    ({ publishedAtMs }) => publishedAtMs >= (previous?.publishedAtMs ?? 0),
  );
  if (leadingQuote === undefined) {
    return null;
  }

  const orderedQuotes = [...new Set([leadingQuote, ...currentQuotes])];
  const keys = [...orderedQuotes, previous].flatMap((quote) => Object.keys(quote?.values ?? {}));
  const { publishedAtMs } = leadingQuote;
  const snapshot: Snapshot = { publishedAtMs, fetchedAtMs: nowMs, values: {}, acceptedAtMs: {} };
  const rejectedKeys: string[] = [];
  for (const key of new Set(keys)) {
    const previousAcceptedAtMs = previous?.acceptedAtMs[key] ?? -Infinity;
    const recentValue =
      nowMs - previousAcceptedAtMs <= MAX_CARRY_OVER_MS ? previous?.values[key] : undefined;
    const acceptedValue = selectValue(
      orderedQuotes.flatMap(({ values }) => values[key] ?? []),
      recentValue ?? feed.defaultReferences[key],
      feed.getMaxChangeRatio(key),
    );
    if (acceptedValue === undefined) {
      rejectedKeys.push(key);
    }
    const value = acceptedValue ?? recentValue;
    if (value !== undefined) {
      snapshot.values[key] = value;
      snapshot.acceptedAtMs[key] = acceptedValue === undefined ? previousAcceptedAtMs : nowMs;
    }
  }
  return { snapshot, rejectedKeys };
}
