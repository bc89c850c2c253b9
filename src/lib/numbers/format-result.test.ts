import { formatResult } from './format-result';

describe('formatResult', () => {
  it.each([
    [100 / 18, '5.5556'],
    [-53.888888, '-53.8889'],
    [4843.759688, '4,843.76'],
    [1_000_000, '1,000,000'],
    [0, '0'],
  ])('shows %d with at most four decimals as %s', (value, expected) => {
    expect(formatResult(value)).toBe(expected);
  });

  it.each([
    [0.11119742, undefined, '0.1112'],
    [1 / 42_000, 2, '0.00002381'],
    [0.5, 2, '0.50'],
    [0.25, 0, '0.25'],
  ])('keeps four significant digits of the small result %d', (value, fractionDigits, expected) => {
    expect(formatResult(value, fractionDigits)).toBe(expected);
  });

  it.each([
    [1.25e-13, '1.25E-13'],
    [1e20, '1E20'],
    [-8.796093e24, '-8.796E24'],
  ])('uses E notation for the extreme value %d', (value, expected) => {
    expect(formatResult(value)).toBe(expected);
  });
});
