import { CURRENCY_CODES } from '@reminders-toolbox/contract';

import { formatCurrencyAmount, getCurrency, searchCurrencies } from './currencies';
import { convertCurrency } from './rates';

const listMatchingCodes = (query: string) =>
  searchCurrencies(CURRENCY_CODES, query).flatMap(({ currencies }) =>
    currencies.map(({ code }) => code),
  );

describe('convertCurrency', () => {
  const rates = { USD: 1, QAR: 3.64, SAR: 3.75, IRR: 42_000 };

  it('converts between two currencies through the base', () => {
    expect(convertCurrency(375, { fromCode: 'SAR', toCode: 'QAR', rates })).toBeCloseTo(364, 9);
  });

  it('has no result for a currency without a rate', () => {
    expect(convertCurrency(1, { fromCode: 'USD', toCode: 'SYP', rates })).toBeNull();
  });

  it('shows 1 IRR in USD with four significant digits', () => {
    const amount = convertCurrency(1, { fromCode: 'IRR', toCode: 'USD', rates });

    expect(formatCurrencyAmount(amount, 'USD')).toBe('0.00002381');
  });
});

describe('formatCurrencyAmount', () => {
  it.each([
    ['QAR', '1,234.57'],
    ['KWD', '1,234.568'],
    ['BHD', '1,234.568'],
    ['OMR', '1,234.568'],
    ['JPY', '1,235'],
  ])('uses the decimals of %s', (code, expected) => {
    expect(formatCurrencyAmount(1234.5678, code)).toBe(expected);
  });
});

describe('currency names', () => {
  it('has an Arabic name for every currency that the backend serves', () => {
    const unnamedCodes = CURRENCY_CODES.filter((code) => !/[ا-ي]/.test(getCurrency(code).name.ar));

    expect(unnamedCodes).toEqual([]);
  });

  it('names a currency that a newer backend added by its code', () => {
    expect(getCurrency('ZZZ').name.en).toBe('ZZZ');
  });
});

describe('searchCurrencies', () => {
  it('lists the Gulf currencies first', () => {
    expect(listMatchingCodes('').slice(0, 6)).toEqual(['QAR', 'SAR', 'AED', 'KWD', 'BHD', 'OMR']);
  });

  it.each([
    ['kwd', 'KWD'],
    ['indian rupee', 'INR'],
    ['اماراتي', 'AED'],
    ['الريال السعودي', 'SAR'],
    ['روبيه هنديه', 'INR'],
    ['السعودية', 'SAR'],
    ['تركيا', 'TRY'],
    ['philippines', 'PHP'],
    ['sterling', 'GBP'],
  ])('finds “%s”', (query, code) => {
    expect(listMatchingCodes(query)).toEqual([code]);
  });
});
