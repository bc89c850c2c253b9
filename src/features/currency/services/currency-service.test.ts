import { createTestApp } from '../../../../test/builders/create-test-app';
import { createServices } from '../../../bootstrap/create-services';
import { MS_PER_DAY, MS_PER_HOUR } from '../../../lib/calendar';
import { getAsOfMs } from '../domain/cache-age';

async function createAppWithRates() {
  const { ports, services } = createTestApp({ now: '2027-01-10T12:00:00Z' });
  await services.currency.rateCache.refresh();
  return { ports, rateCache: services.currency.rateCache };
}

describe('rate cache', () => {
  it('makes no request at startup', () => {
    expect(createTestApp().ports.ratesBackend.requests).toEqual([]);
  });

  it.each([
    ['exactly 6 hours later', 6 * MS_PER_HOUR, 1],
    ['more than 6 hours later', 6 * MS_PER_HOUR + 1, 2],
    ['after the clock was set back', -MS_PER_DAY, 2],
  ])('opened %s (%d ms) has made %d requests', async (_name, durationMs, requestCount) => {
    const { ports, rateCache } = await createAppWithRates();
    ports.clock.advanceTime(durationMs);

    await rateCache.refreshIfExpired();

    expect(ports.ratesBackend.requests).toHaveLength(requestCount);
  });

  it('keeps the rates when a refresh fails', async () => {
    const { ports, rateCache } = await createAppWithRates();
    ports.ratesBackend.state = 'failing';
    ports.clock.advanceTime(MS_PER_DAY);

    await rateCache.refreshIfExpired();

    expect(rateCache.getValue()).toMatchObject({ fetchedAt: '2027-01-10T12:00:00.000Z' });
    expect(rateCache.refreshStatus.getValue()).toBe('failed');
  });

  it('keeps the rates across a restart', async () => {
    const { ports } = await createAppWithRates();

    expect(createServices(ports).currency.rateCache.getValue().rates.QAR).toBe(3.64);
  });

  it('shares one request, always with base USD, between concurrent refreshes', async () => {
    const { ports, services } = createTestApp();
    services.currency.selectCurrency('from', 'EUR');

    await Promise.all([
      services.currency.rateCache.refresh(),
      services.currency.rateCache.refresh(),
    ]);

    expect(ports.ratesBackend.requests).toEqual(['rates USD']);
  });

  it('dates rates by their publication when the backend is days behind', async () => {
    const { ports, rateCache } = await createAppWithRates();
    ports.ratesBackend.dataAgeMs = 9 * MS_PER_DAY;

    await rateCache.refresh();

    expect(getAsOfMs(rateCache.getValue())).toBe(Date.parse('2027-01-01T12:00:00Z'));
  });
});
