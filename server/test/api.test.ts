import { createTestBackend, type TestBackend } from './test-backend';

let backend: TestBackend;
let replica: Awaited<ReturnType<TestBackend['startReplica']>>;

beforeAll(async () => {
  backend = await createTestBackend();
  replica = await backend.startSynchronizedReplica();
});
afterAll(() => backend?.destroy());

describe('GET /rates/latest', () => {
  it('returns the base, the publication time and the preferred provider’s rates', async () => {
    expect(await replica.readJson('/rates/latest?base=USD')).toEqual({
      base: 'USD',
      time: '2027-01-10T00:00:00Z',
      // prettier-ignore
      rates: {
        USD: 1, QAR: 3.64, SAR: 3.75, AED: 3.6725, KWD: 0.307, BHD: 0.376, OMR: 0.3845,
        EUR: 0.86, EGP: 47.5,
      },
    });
  });

  it('derives the rates of another base', async () => {
    expect(await replica.readJson('/rates/latest?base=sar')).toMatchObject({
      base: 'SAR',
      rates: { SAR: 1, USD: 0.2666666667, QAR: 0.9706666667 },
    });
  });

  it.each([
    ['base=XYZ', 'XYZ'],
    ['base=', ''],
    ['base=USD&base=EUR', 'USD,EUR'],
  ])('responds 400 to ?%s and names the base', async (query, base) => {
    const response = await replica.request(`/rates/latest?${query}`);

    expect(response.status).toBe(400);
    expect((await response.json()).message).toBe(`Unknown base currency "${base}"`);
  });
});

describe('GET /metals/spot', () => {
  it('returns USD per troy ounce with the time of the price', async () => {
    expect(await replica.readJson('/metals/spot')).toEqual({
      xau: 2400.5,
      xag: 30.1,
      at: '2027-01-10T08:00:00Z',
    });
  });
});

describe('GET /metals/history', () => {
  it('has 30 backfilled days after the first start', async () => {
    const { days } = await replica.readJson('/metals/history?days=30');

    expect(days).toHaveLength(30);
    expect(days[0]).toEqual({ date: '2026-12-12', xau: 2000, xag: 25 });
  });

  it('returns only the requested days, oldest first', async () => {
    expect((await replica.readJson('/metals/history?days=2')).days).toEqual([
      { date: '2027-01-09', xau: 2000, xag: 25 },
      { date: '2027-01-10', xau: 2400.5, xag: 30.1 },
    ]);
  });

  it.each(['0', '366', '1.5', 'week'])('responds 400 to days=%s', async (days) => {
    expect(await replica.readJson(`/metals/history?days=${days}`)).toEqual({
      statusCode: 400,
      message: `days must be an integer from 1 to 365, received "${days}"`,
    });
  });
});

describe('GET /health', () => {
  it('reports the age of each feed', async () => {
    expect(await replica.readJson('/health')).toMatchObject({
      status: 'ok',
      rates: { dataAgeSeconds: 28_800, fetchAgeSeconds: 0 },
      metals: { dataAgeSeconds: 0, fetchAgeSeconds: 0 },
    });
  });
});

describe.each(['/rates/latest?base=USD', '/metals/spot', '/metals/history?days=30'])(
  'caching of %s',
  (path) => {
    it('allows a shared cache to keep the response for five minutes', async () => {
      const { headers } = await replica.request(path);

      expect(headers.get('cache-control')).toBe('public, max-age=300, stale-if-error=86400');
    });

    it('responds 304 to its ETag, also in the weak form', async () => {
      const etag = (await replica.request(path)).headers.get('etag');

      const response = await replica.request(path, { headers: { 'if-none-match': `W/${etag}` } });

      expect(response.status).toBe(304);
    });
  },
);

describe('logging', () => {
  it('writes no line for a request, so no client address is logged', async () => {
    const headers = { 'x-forwarded-for': '203.0.113.7' };
    const previousLineCount = backend.logLines.length;

    for (const path of ['/metals/spot', '/rates/latest?base=XYZ', '/unknown', '/%zz']) {
      await replica.request(path, { headers });
    }

    expect(backend.logLines.slice(previousLineCount)).toEqual([]);
  });
});
