import { MS_PER_DAY, MS_PER_HOUR, MS_PER_MINUTE } from '../src/time';
import { FAILURES, respondWithJson } from './local-http-server';
import { createTestBackend, type TestBackend } from './test-backend';

const RATES_PATH = '/rates/latest?base=USD';
const SHORT_TIMEOUT = { providerTimeoutMs: 400 };

let backend: TestBackend;
let providers: TestBackend['providers'];

beforeEach(async () => {
  backend = await createTestBackend();
  ({ providers } = backend);
});
afterEach(() => backend?.destroy());

function failAllProviders(failure = FAILURES['status 500']): void {
  providers.frankfurter.failure = failure;
  providers.currencyApi.failure = failure;
  providers.goldApi.failure = failure;
}

/** Resolves to the response of Frankfurter's next request, which the test then controls. */
function interceptFrankfurterRequest() {
  return new Promise((resolve) => providers.frankfurter.nextResponders.push(resolve));
}

describe('provider failures', () => {
  it.each(Object.entries(FAILURES))('uses the fallbacks after %s', async (_name, failure) => {
    providers.frankfurter.failure = failure;
    providers.goldApi.failure = failure;

    const replica = await backend.startSynchronizedReplica(SHORT_TIMEOUT);

    expect((await replica.readJson(RATES_PATH)).rates.EUR).toBe(0.87);
    expect(await replica.readJson('/metals/spot')).toMatchObject({ xau: 2500, xag: 31.25 });
  });

  it('retries a 500 within the same refresh', async () => {
    providers.frankfurter.nextResponders.push(FAILURES['status 500'], FAILURES['status 500']);

    const replica = await backend.startSynchronizedReplica();

    expect((await replica.readJson(RATES_PATH)).rates.EUR).toBe(0.86);
  });

  it('does not retry a 429', async () => {
    providers.goldApi.failure = FAILURES['status 429'];

    await backend.startSynchronizedReplica();

    expect(providers.goldApi.requestPaths).toEqual(['/gold-api/price/XAU']);
  });

  it.each([RATES_PATH, '/metals/spot', '/metals/history?days=30', '/health'])(
    'responds to %s with an uncacheable 503 before any data exists',
    async (path) => {
      failAllProviders();
      const replica = await backend.startSynchronizedReplica();

      const response = await replica.request(path);

      expect(response.status).toBe(503);
      expect(response.headers.get('cache-control')).toBe('no-store');
    },
  );

  it('serves the last snapshot, and reports its age, while every provider is down', async () => {
    const replica = await backend.startSynchronizedReplica();
    failAllProviders(FAILURES['an HTML body']);

    await replica.synchronizeAfter(MS_PER_DAY);

    expect((await replica.readJson(RATES_PATH)).time).toBe('2027-01-10T00:00:00Z');
    expect(await replica.readJson('/health')).toMatchObject({
      status: 'degraded',
      rates: { fetchAgeSeconds: 86_400 },
    });
  });

  it('tries a failed refresh again after five minutes', async () => {
    failAllProviders(FAILURES['status 429']);
    const replica = await backend.startSynchronizedReplica();
    providers.frankfurter.failure = null;

    await replica.synchronizeAfter(5 * MS_PER_MINUTE);

    expect((await replica.request(RATES_PATH)).status).toBe(200);
  });

  it('responds without waiting for a provider that hangs', async () => {
    const replica = await backend.startSynchronizedReplica();
    const providerRequest = interceptFrankfurterRequest();
    void replica.synchronizeAfter(MS_PER_HOUR);
    await providerRequest;

    expect((await replica.request(RATES_PATH)).status).toBe(200);
  });
});

describe('validation', () => {
  it('keeps the previous rates when every response lacks a Gulf currency', async () => {
    const replica = await backend.startSynchronizedReplica();
    Object.assign(providers.frankfurter.values, { OMR: undefined, EUR: 0.9 });
    Object.assign(providers.currencyApi.values, { QAR: undefined, EUR: 0.9 });

    await replica.synchronizeAfter(MS_PER_DAY);

    expect((await replica.readJson(RATES_PATH)).rates).toMatchObject({ OMR: 0.3845, EUR: 0.86 });
  });

  it('withholds one implausible rate and updates the others', async () => {
    const replica = await backend.startSynchronizedReplica();
    Object.assign(providers.frankfurter.values, { EGP: 4750, EUR: 0.9 });
    providers.currencyApi.failure = FAILURES['status 429'];

    await replica.synchronizeAfter(MS_PER_DAY);

    expect((await replica.readJson(RATES_PATH)).rates).toMatchObject({ EGP: 47.5, EUR: 0.9 });
  });

  it('changes the ETag when a rate changes', async () => {
    const replica = await backend.startSynchronizedReplica();
    const etag = (await replica.request(RATES_PATH)).headers.get('etag');
    providers.frankfurter.values.EUR = 0.9;

    await replica.synchronizeAfter(MS_PER_HOUR);

    const response = await replica.request(RATES_PATH, { headers: { 'if-none-match': etag } });
    expect(response.status).toBe(200);
  });
});

describe('history backfill', () => {
  it.each([
    ['a day that the provider lacks', respondWithJson({}, 404)],
    ['an implausible price', respondWithJson({ date: '2027-01-09', usd: { xau: 1, xag: 0.04 } })],
    ['a malformed response', FAILURES['an HTML body']],
  ])('skips %s and stores the other days', async (_name, responder) => {
    providers.currencyApiHistory.nextResponders.push(responder);

    const replica = await backend.startSynchronizedReplica();

    const { days } = await replica.readJson('/metals/history?days=3');
    expect(days.map(({ date }) => date)).toEqual(['2027-01-08', '2027-01-10']);
  });

  it('builds the history from its own snapshots while the provider is down', async () => {
    providers.currencyApiHistory.failure = FAILURES['status 500'];
    const replica = await backend.startSynchronizedReplica();
    providers.goldApi.values.XAU = 2450;

    await replica.synchronizeAfter(MS_PER_DAY);

    const { days } = await replica.readJson('/metals/history?days=30');
    expect(days.map(({ xau }) => xau)).toEqual([2400.5, 2450]);
  });

  it('requests no stored day again', async () => {
    const replica = await backend.startSynchronizedReplica();

    await replica.synchronizeAfter(MS_PER_DAY);

    expect(providers.currencyApiHistory.requestPaths).toHaveLength(29);
  });
});

describe('database outage', () => {
  it('serves the last snapshot', async () => {
    const replica = await backend.startSynchronizedReplica();
    await backend.database.startOutage();

    await replica.synchronizeAfter(MS_PER_HOUR);

    expect((await replica.readJson(RATES_PATH)).rates.QAR).toBe(3.64);
    expect(await replica.readJson('/health')).toMatchObject({ status: 'degraded' });
  });

  it('refreshes again after an outage that began during a refresh', async () => {
    const replica = await backend.startSynchronizedReplica();
    const providerRequest = interceptFrankfurterRequest();
    const interruptedRun = replica.synchronizeAfter(MS_PER_HOUR);
    const providerResponse = await providerRequest;
    await backend.database.startOutage();
    FAILURES['status 429'](providerResponse);
    await interruptedRun;
    await backend.database.endOutage();
    providers.frankfurter.values.EUR = 0.9;

    await replica.synchronizeAfter(MS_PER_HOUR);

    expect((await replica.readJson(RATES_PATH)).rates.EUR).toBe(0.9);
  });
});

describe('restarts and replicas', () => {
  it('serves the stored snapshot from the first request after a restart', async () => {
    await (await backend.startSynchronizedReplica()).stop();
    failAllProviders();

    const replica = await backend.startReplica();

    expect((await replica.readJson('/metals/spot')).xau).toBe(2400.5);
  });

  it('makes no provider request on a restart within the refresh interval', async () => {
    await (await backend.startSynchronizedReplica()).stop();

    await backend.startSynchronizedReplica();

    expect(providers.frankfurter.requestPaths).toHaveLength(1);
  });

  it('makes one provider request for two replicas that start together', async () => {
    await Promise.all([backend.startSynchronizedReplica(), backend.startSynchronizedReplica()]);

    expect(providers.frankfurter.requestPaths).toEqual(['/frankfurter/v2/rates?base=USD']);
    expect(providers.goldApi.requestPaths).toEqual(['/gold-api/price/XAU', '/gold-api/price/XAG']);
  });

  it('serves what another replica fetched', async () => {
    const fetchingReplica = await backend.startSynchronizedReplica();
    const otherReplica = await backend.startSynchronizedReplica();
    providers.frankfurter.values.EUR = 0.9;
    await fetchingReplica.synchronizeAfter(MS_PER_HOUR);

    await otherReplica.synchronize();

    expect((await otherReplica.readJson(RATES_PATH)).rates.EUR).toBe(0.9);
  });

  it('cancels a hanging provider request when it stops', async () => {
    const providerRequest = interceptFrankfurterRequest();
    const replica = await backend.startReplica({ providerTimeoutMs: MS_PER_HOUR });
    await providerRequest;

    await replica.stop();

    await expect(replica.request('/health')).rejects.toThrow('fetch failed');
  });
});
