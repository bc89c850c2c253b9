import { CURRENCY_CODES } from '@reminders-toolbox/contract';

import {
  parseCurrencyApiMetals,
  parseCurrencyApiRates,
} from '../../server/src/providers/currency-api';
import { parseFrankfurterRates } from '../../server/src/providers/frankfurter';
import { buildSnapshot } from '../../server/src/snapshots/build-snapshot';
import { RATES_FEED } from '../../server/src/snapshots/feeds';
import { readReferenceJson } from './reference-data';

const frankfurterBody = readReferenceJson('upstreams/frankfurter-v2-rates-usd-2026-10-17.json');
const currencyApiBody = readReferenceJson('upstreams/currency-api-usd-2026-09-29.json');

describe.each([
  ['Frankfurter', parseFrankfurterRates(frankfurterBody), '2026-10-17', 0.3093],
  ['currency-api', parseCurrencyApiRates(currencyApiBody), '2026-09-29', 0.30871186],
])('the captured %s response', (_name, quote, date, dinarRate) => {
  it('gives its newest date and its rates', () => {
    expect(quote).toMatchObject({
      publishedAtMs: Date.parse(date),
      values: { QAR: 3.64, AED: 3.6725, KWD: dinarRate },
    });
  });

  it('gives every served currency, and no metal or crypto asset', () => {
    expect(Object.keys(quote.values).sort()).toEqual([...CURRENCY_CODES].sort());
  });
});

it('inverts currency-api’s ounces per USD to the price in its own XAU response', () => {
  const { xau: perOunceOfGold } = readReferenceJson('upstreams/currency-api-xau-2026-09-29.json');

  const { xau, xag } = parseCurrencyApiMetals(currencyApiBody).values;

  expect(xau).toBeCloseTo(perOunceOfGold.usd, 1);
  expect(xau / xag).toBeCloseTo(perOunceOfGold.xag, 2);
});

it('withholds only the currencies on which the captured responses disagree severalfold', () => {
  // The captures are 18 days apart; one date makes each a cross-check of the other.
  const quotes = [
    parseFrankfurterRates(frankfurterBody),
    parseCurrencyApiRates(currencyApiBody),
  ].map(({ values }) => ({ values, publishedAtMs: 0 }));

  const { rejectedKeys } = buildSnapshot({ feed: RATES_FEED, quotes, previous: null, nowMs: 0 });

  expect(rejectedKeys).toEqual(['KPW', 'SYP']);
});
