import { EventEmitter, once } from 'node:events';

import { createBackendSources } from '../../src/adapters/rates/backend-sources';
import { FAILURES, respondWithJson, startLocalServer, type Responder } from './local-http-server';
import { createTestBackend, type TestBackend } from './test-backend';

describe('the app’s sources against the server', () => {
  let backend: TestBackend;
  let sources: ReturnType<typeof createBackendSources>;

  beforeAll(async () => {
    backend = await createTestBackend();
    sources = createBackendSources({ backendUrl: (await backend.startSynchronizedReplica()).url });
  });
  afterAll(() => backend?.destroy());

  it('reads the latest rates', async () => {
    expect(await sources.ratesSource.getLatest('USD')).toMatchObject({
      base: 'USD',
      time: '2027-01-10T00:00:00Z',
      rates: { QAR: 3.64, SAR: 3.75 },
    });
  });

  it('reads the spot prices', async () => {
    expect(await sources.metalSource.getSpot()).toEqual({
      xau: 2400.5,
      xag: 30.1,
      at: '2027-01-10T08:00:00Z',
    });
  });

  it('reads the price history', async () => {
    expect(await sources.metalHistorySource.getHistory(2)).toEqual([
      { date: '2027-01-09', xau: 2000, xag: 25 },
      { date: '2027-01-10', xau: 2400.5, xag: 30.1 },
    ]);
  });

  it('rejects when the server refuses the request', async () => {
    await expect(sources.ratesSource.getLatest('XYZ')).rejects.toThrow('400');
  });
});

describe('the app’s sources against a faulty server', () => {
  const RATES = { base: 'USD', time: '2026-10-23T00:00:00Z', rates: { QAR: 3.64, SAR: 3.75 } };
  let server: Awaited<ReturnType<typeof startLocalServer>>;

  /** The last of `responders` repeats. */
  async function createRatesSource(...responders: Responder[]) {
    server = await startLocalServer((_request, response) =>
      (responders.length > 1 ? responders.shift() : responders[0])(response),
    );
    return createBackendSources({ backendUrl: server.origin }).ratesSource;
  }

  afterEach(() => {
    jest.useRealTimers();
    return server.stop();
  });

  it('retries once after a 500', async () => {
    const source = await createRatesSource(FAILURES['status 500'], respondWithJson(RATES));

    expect(await source.getLatest('USD')).toEqual(RATES);
  });

  it.each([
    ['a captive portal’s page', FAILURES['an HTML body']],
    ['no rates', respondWithJson({ ...RATES, rates: {} })],
    ['a rate of zero', respondWithJson({ ...RATES, rates: { QAR: 0 } })],
    ['a rate as text', respondWithJson({ ...RATES, rates: { QAR: '3.64' } })],
    ['an invalid time', respondWithJson({ ...RATES, time: 'yesterday' })],
  ])('rejects %s', async (_name, responder) => {
    const source = await createRatesSource(responder);

    await expect(source.getLatest('USD')).rejects.toMatchObject({ name: 'ValidationError' });
  });

  it.each(['a timeout', 'a body that stalls'])('aborts after 8 seconds on %s', async (name) => {
    const requests = new EventEmitter();
    const source = await createRatesSource((response) => {
      FAILURES[name](response);
      requests.emit('arrival');
    });
    jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] });
    const request = source.getLatest('USD');
    await once(requests, 'arrival');

    jest.advanceTimersByTime(8000);

    await expect(request).rejects.toThrow(/abort/i);
  });
});

it('names the missing build setting when there is no backend address', async () => {
  const { metalSource } = createBackendSources({});

  await expect(metalSource.getSpot()).rejects.toThrow('EXPO_PUBLIC_BACKEND_URL');
});
