import { formatDecimal, parseDecimal, parseIntegerInRange } from './index';

describe('parseDecimal', () => {
  it.each([
    ['١٢٣٫٥', 123.5],
    ['١٬٢٣٤٫٥٠', 1234.5],
    ['۱۲۳.۵', 123.5],
    ['\u200f-٦٥\u200e', -65],
    ['1 250 000', 1250000],
  ])('reads the digits and separators of %s', (text, expectedValue) => {
    expect(parseDecimal(text)).toBe(expectedValue);
  });

  it.each([
    ['1,250', 1250],
    ['1,250,000.75', 1250000.75],
    ['1000,000', 1000000],
    ['١،٢٥٠', 1250],
  ])('treats the commas of %s as grouping', (text, expectedValue) => {
    expect(parseDecimal(text)).toBe(expectedValue);
  });

  it.each([
    ['12,5', 12.5],
    ['0,125', 0.125],
    ['1,2500', 1.25],
    ['1 234,567', 1234.567],
  ])('treats the comma of %s as the decimal separator', (text, expectedValue) => {
    expect(parseDecimal(text)).toBe(expectedValue);
  });

  it.each([
    '',
    '.',
    '-',
    '1.2.3',
    '1,25,0',
    '1.250,5',
    '1e5',
    '0x10',
    'NaN',
    'Infinity',
    '12 QAR',
    '9'.repeat(400),
  ])('returns null for "%s"', (text) => {
    expect(parseDecimal(text)).toBeNull();
  });
});

describe('parseIntegerInRange', () => {
  it.each([
    ['١', 1],
    ['60', 60],
    ['0', null],
    ['61', null],
    ['1.5', null],
  ])('reads "%s" as %s in the range 1 to 60', (text, expectedValue) => {
    expect(parseIntegerInRange(text, { min: 1, max: 60 })).toBe(expectedValue);
  });
});

describe('formatDecimal', () => {
  it('groups thousands and pads the fraction', () => {
    expect(formatDecimal(23878.8, { minFractionDigits: 2 })).toBe('23,878.80');
  });

  it('drops the sign of a value that rounds to zero', () => {
    expect(formatDecimal(-0.001, { minFractionDigits: 2 })).toBe('0.00');
  });
});
