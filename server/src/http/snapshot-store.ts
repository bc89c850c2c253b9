import { createHash } from 'node:crypto';

import type { LatestRates, MetalDay } from '@reminders-toolbox/contract';

import type { Snapshot } from '../snapshots/build-snapshot';
import { MS_PER_DAY, toUtcDate } from '../time';

export const MAX_HISTORY_DAY_COUNT = 365;
const CROSS_RATE_DIGIT_COUNT = 10;

export interface StoredData {
  loadedAtMs: number;
  rates: Snapshot | null;
  metals: Snapshot | null;
  metalDays: MetalDay[];
}

export interface SerializedResponse {
  body: string;
  etag: string;
}

function formatInstant(instantMs: number): string {
  return new Date(instantMs).toISOString().replace('.000Z', 'Z');
}

function buildLatestRates({ rates: snapshot }: StoredData, base: string): LatestRates | null {
  const usdRates: Record<string, number> = { ...snapshot?.values, USD: 1 };
  const baseRate = usdRates[base];
  if (snapshot === null || baseRate === undefined) {
    return null;
  }
  const rates = Object.entries(usdRates).map(([code, rate]) => [
    code,
    Number((rate / baseRate).toPrecision(CROSS_RATE_DIGIT_COUNT)),
  ]);
  return { base, time: formatInstant(snapshot.publishedAtMs), rates: Object.fromEntries(rates) };
}

function buildMetalSpot({ metals }: StoredData) {
  return (
    metals && {
      xau: metals.values.xau,
      xag: metals.values.xag,
      at: formatInstant(metals.publishedAtMs),
    }
  );
}

function buildMetalHistory({ metalDays, loadedAtMs }: StoredData, dayCount: number) {
  const firstDate = toUtcDate(loadedAtMs - (dayCount - 1) * MS_PER_DAY);
  return metalDays.length === 0
    ? null
    : { days: metalDays.filter(({ date }) => date >= firstDate) };
}

export type SnapshotStore = ReturnType<typeof createSnapshotStore>;

/** Holds the served data in memory, and serializes each response once. Null means no data yet. */
export function createSnapshotStore() {
  let data: StoredData = { loadedAtMs: 0, rates: null, metals: null, metalDays: [] };
  const responses = new Map<string, SerializedResponse | null>();

  function getResponse(key: string, buildPayload: () => object | null): SerializedResponse | null {
    let response = responses.get(key);
    if (response === undefined) {
      const payload = buildPayload();
      const body = JSON.stringify(payload);
      const etag = `"${createHash('sha256').update(body).digest('base64url').slice(0, 22)}"`;
      response = payload && { body, etag };
      responses.set(key, response);
    }
    return response;
  }

  return {
    getData: () => data,
    setData(newData: StoredData): void {
      data = newData;
      responses.clear();
    },
    getLatestRates: (base: string) => getResponse(base, () => buildLatestRates(data, base)),
    getMetalSpot: () => getResponse('spot', () => buildMetalSpot(data)),
    getMetalHistory: (dayCount: number) =>
      getResponse(`history:${dayCount}`, () => buildMetalHistory(data, dayCount)),
  };
}
