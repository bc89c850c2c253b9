import { MS_PER_DAY } from '../time';
import { assertQuoteUsable, buildSnapshot } from './build-snapshot';
import { METALS_FEED, RATES_FEED } from './feeds';

/** Applies each day's provider values in turn, and returns the last snapshot's values. */
function applyDays(days: Record<string, number>[][], feed = RATES_FEED) {
  let previous = null;
  days.forEach((providerValues, dayIndex) => {
    const nowMs = dayIndex * MS_PER_DAY;
    const quotes = providerValues.map((values) => ({ publishedAtMs: nowMs, values }));
    previous = buildSnapshot({ feed, quotes, previous, nowMs }).snapshot;
  });
  return previous.values;
}

describe('buildSnapshot', () => {
  it('takes the second provider’s value when the first one jumps alone', () => {
    expect(applyDays([[{ EGP: 47 }], [{ EGP: 470 }, { EGP: 48 }]])).toEqual({ EGP: 48 });
  });

  it('accepts a devaluation that both providers report', () => {
    expect(applyDays([[{ EGP: 31 }], [{ EGP: 49.5 }, { EGP: 49 }]])).toEqual({ EGP: 49.5 });
  });

  it('accepts a devaluation that the only provider reports for more than a week', () => {
    const devaluedDays = Array(8).fill([{ EGP: 49.5 }]);

    expect(applyDays([[{ EGP: 31 }], ...devaluedDays])).toEqual({ EGP: 49.5 });
  });

  it('leaves out a new rate on which the providers disagree 100-fold', () => {
    expect(applyDays([[{ SYP: 122, EUR: 0.86 }, { SYP: 13_003 }]])).toEqual({ EUR: 0.86 });
  });

  it('leaves out a first Gulf rate that is far from its peg', () => {
    expect(applyDays([[{ QAR: 4, SAR: 3.75 }]])).toEqual({ SAR: 3.75 });
  });

  it('carries over a rate that the providers stop listing', () => {
    expect(applyDays([[{ EUR: 0.86, EGP: 47 }], [{ EUR: 0.87 }]])).toEqual({ EUR: 0.87, EGP: 47 });
  });

  it('drops a rate that no provider has listed for more than a week', () => {
    const laterDays = Array(8).fill([{ EUR: 0.87 }]);

    expect(applyDays([[{ EUR: 0.86, EGP: 47 }], ...laterDays])).toEqual({ EUR: 0.87 });
  });

  it('updates gold while an implausible silver price is withheld', () => {
    const days = [[{ xau: 2400, xag: 30 }], [{ xau: 2410, xag: 0.3 }]];

    expect(applyDays(days, METALS_FEED)).toEqual({ xau: 2410, xag: 30 });
  });

  it('never replaces a snapshot with older data', () => {
    const previous = { publishedAtMs: 2000, fetchedAtMs: 2000, values: {}, acceptedAtMs: {} };
    const quotes = [{ publishedAtMs: 1000, values: { EUR: 0.86 } }];

    expect(buildSnapshot({ feed: RATES_FEED, quotes, previous, nowMs: 3000 })).toBeNull();
  });

  it('passes over a preferred provider that has stopped updating', () => {
    const nowMs = 10 * MS_PER_DAY;
    const quotes = [
      { publishedAtMs: 0, values: { EUR: 0.86 } },
      { publishedAtMs: nowMs, values: { EUR: 0.9 } },
    ];

    const { snapshot } = buildSnapshot({ feed: RATES_FEED, quotes, previous: null, nowMs });

    expect(snapshot.values).toEqual({ EUR: 0.9 });
  });
});

describe('assertQuoteUsable', () => {
  it('rejects a quote from the future, which would block every later one', () => {
    const quote = { publishedAtMs: 2 * MS_PER_DAY, values: { xau: 2400, xag: 30 } };

    expect(() => assertQuoteUsable(quote, METALS_FEED, 0)).toThrow('dated 1970-01-03');
  });
});
