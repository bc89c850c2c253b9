import { createTestApp } from '../../../../test/builders/create-test-app';
import { MS_PER_DAY } from '../../../lib/calendar';
import { getGoldTrend } from '../domain/gold-trend';

const rejectRequest = () => Promise.reject(new Error('request refused'));

async function downloadPrice(app = createTestApp()) {
  await app.services.metals.priceCache.refresh();
  return app.services.metals.priceCache.getValue();
}

describe('metal prices', () => {
  it('converts USD per ounce to QAR per gram for each karat and for silver', async () => {
    expect(await downloadPrice()).toMatchObject({
      goldQarPerGram: {
        k24: expect.closeTo(280.93),
        k22: expect.closeTo(257.52),
        k21: expect.closeTo(245.81),
        k18: expect.closeTo(210.7),
      },
      silverQarPerGram: expect.closeTo(3.52),
    });
  });

  it('uses the downloaded QAR rate', async () => {
    const app = createTestApp();
    app.ports.ratesBackend.rates.QAR = 3.11035;

    expect((await downloadPrice(app)).goldQarPerGram.k24).toBeCloseTo(240.05, 6);
  });

  it('uses the peg when rates have never been downloaded', async () => {
    const app = createTestApp();
    app.ports.ratesSource.getLatest = rejectRequest;

    expect((await downloadPrice(app)).goldQarPerGram.k24).toBeCloseTo(280.93);
  });

  it('updates the price and keeps the history when only the history request fails', async () => {
    const app = createTestApp();
    await downloadPrice(app);
    app.ports.metalHistorySource.getHistory = rejectRequest;
    app.ports.ratesBackend.spot.xau = 3110.35;

    const price = await downloadPrice(app);

    expect(price.goldQarPerGram.k24).toBeCloseTo(364);
    expect(price.goldHistory).toHaveLength(30);
  });
});

describe('getGoldTrend', () => {
  it('spans 30 days and ends at the current price of the karat', async () => {
    const trend = getGoldTrend(await downloadPrice(), 'k18', 'Asia/Qatar');

    expect(trend).toMatchObject({
      firstDate: '2026-12-12',
      dayCount: 30,
      changeFraction: expect.closeTo(0.035, 3),
    });
    expect(trend.points.at(-1)).toEqual({
      date: '2027-01-10',
      position: 1,
      value: expect.closeTo(210.7),
    });
  });

  it('spaces the points by date when days are missing', async () => {
    const goldHistory = ['2027-01-06', '2027-01-07'].map((date) => ({ date, k24QarPerGram: 280 }));

    const trend = getGoldTrend({ ...(await downloadPrice()), goldHistory }, 'k24', 'Asia/Qatar');

    expect(trend.points.map(({ position }) => position)).toEqual([0, 0.25, 1]);
  });

  it('is null when the only history is older than 30 days', async () => {
    const app = createTestApp();
    await downloadPrice(app);
    app.ports.metalHistorySource.getHistory = rejectRequest;
    app.ports.clock.advanceTime(40 * MS_PER_DAY);

    expect(getGoldTrend(await downloadPrice(app), 'k24', 'Asia/Qatar')).toBeNull();
  });
});
