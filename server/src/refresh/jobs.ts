import type { FastifyBaseLogger } from 'fastify';

import type { Repository } from '../database/repository';
import type { Providers, Quote } from '../providers/provider';
import { assertQuoteUsable, buildSnapshot, isWithinRatio } from '../snapshots/build-snapshot';
import { METALS_FEED, RATES_FEED, type Feed } from '../snapshots/feeds';
import { MS_PER_DAY, MS_PER_HOUR, MS_PER_MINUTE, toUtcDate } from '../time';

const BACKFILL_DAY_COUNT = 30;
/** A past price further than this from the current one is a provider's error. */
const MAX_HISTORY_RATIO = 2;

export interface JobContext {
  repository: Repository;
  providers: Providers;
  logger: FastifyBaseLogger;
  getNowMs(): number;
  signal: AbortSignal;
}

export interface Job {
  name: string;
  intervalMs: number;
  run(context: JobContext): Promise<void>;
}

export function describeError(error: unknown): string {
  return error instanceof Error ? error.message || error.name : String(error);
}

/** Asks every provider of `feed`: the later ones are both fallbacks and cross-checks. */
async function fetchQuotes(feed: Feed, context: JobContext): Promise<Quote[]> {
  const { providers, logger, getNowMs, signal } = context;
  const quotes = await Promise.all(
    providers[feed.name].map(async (provider) => {
      try {
        const quote = await provider.fetchQuote(signal);
        assertQuoteUsable(quote, feed, getNowMs());
        return [quote];
      } catch (error) {
        const details = { feed: feed.name, provider: provider.name, reason: describeError(error) };
        logger.warn(details, 'provider failed');
        return [];
      }
    }),
  );
  signal.throwIfAborted();
  return quotes.flat();
}

async function fetchSnapshot(feed: Feed, context: JobContext) {
  const quotes = await fetchQuotes(feed, context);
  const previous = await context.repository.readSnapshot(feed.name);
  const result = buildSnapshot({ feed, quotes, previous, nowMs: context.getNowMs() });
  if (result === null) {
    throw new Error(`no provider returned current ${feed.name}`);
  }
  if (result.rejectedKeys.length > 0) {
    context.logger.warn({ feed: feed.name, keys: result.rejectedKeys }, 'values rejected');
  }
  return result.snapshot;
}

async function refreshRates(context: JobContext): Promise<void> {
  await context.repository.writeSnapshot('rates', await fetchSnapshot(RATES_FEED, context));
}

async function refreshMetals(context: JobContext): Promise<void> {
  const snapshot = await fetchSnapshot(METALS_FEED, context);
  const { xau, xag } = snapshot.values;
  if (xau === undefined || xag === undefined) {
    throw new Error('the providers disagree on xau or xag, and there is no recent price');
  }
  await context.repository.writeSnapshot('metals', snapshot);
  await context.repository.writeMetalDay({ date: toUtcDate(snapshot.publishedAtMs), xau, xag });
}

/** Fetches the recent days that have no price: all of them on first start, later only gaps. */
async function backfillMetalHistory(context: JobContext): Promise<void> {
  const { repository, providers, getNowMs, signal } = context;
  const spot = (await repository.readSnapshot('metals'))?.values;
  if (spot === undefined) {
    throw new Error('there is no metals snapshot to validate past prices against');
  }
  const isPlausible = (price: number | undefined, metal: string): price is number =>
    price !== undefined && isWithinRatio(price, spot[metal] ?? NaN, MAX_HISTORY_RATIO);

  const nowMs = getNowMs();
  const getPastDate = (ageDays: number) => toUtcDate(nowMs - ageDays * MS_PER_DAY);
  const storedDays = await repository.listMetalDays(getPastDate(BACKFILL_DAY_COUNT));
  for (let ageDays = 1; ageDays < BACKFILL_DAY_COUNT; ageDays += 1) {
    const date = getPastDate(ageDays);
    if (storedDays.some((day) => day.date === date)) {
      continue;
    }
    const { xau, xag } =
      (await providers.metalHistory.fetchQuoteOfDate(date, signal))?.values ?? {};
    if (isPlausible(xau, 'xau') && isPlausible(xag, 'xag')) {
      await repository.writeMetalDay({ date, xau, xag });
    }
  }
}

export const JOBS: readonly Job[] = [
  { name: 'rates', intervalMs: MS_PER_HOUR, run: refreshRates },
  { name: 'metals', intervalMs: 15 * MS_PER_MINUTE, run: refreshMetals },
  { name: 'metalHistory', intervalMs: 12 * MS_PER_HOUR, run: backfillMetalHistory },
];
