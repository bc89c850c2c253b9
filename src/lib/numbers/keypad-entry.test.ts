import * as fc from 'fast-check';

import { applyKeypadKey, formatKeypadEntry, type KeypadKey } from './keypad-entry';

const typeKeys = (keys: KeypadKey[]) => keys.reduce(applyKeypadKey, '');

describe('applyKeypadKey', () => {
  it.each<[string, KeypadKey[], string]>([
    ['drops a leading zero', ['0', '0', '7'], '7'],
    ['puts a zero before a leading point', ['decimalPoint', '5'], '0.5'],
    ['ignores a second point', ['1', 'decimalPoint', '2', 'decimalPoint', '3'], '1.23'],
    ['accepts the sign before the digits', ['toggleSign', '6'], '-6'],
    ['accepts the sign after the digits', ['6', '5', 'toggleSign'], '-65'],
    ['removes the last character', ['1', '2', 'backspace'], '1'],
    ['stops at twelve digits', Array(14).fill('9'), '999999999999'],
  ])('%s', (_behavior, keys, expected) => {
    expect(typeKeys(keys)).toBe(expected);
  });

  it('always leaves a prefix of a plain decimal', () => {
    const keyArbitrary = fc.constantFrom<KeypadKey>(
      '0',
      '7',
      'decimalPoint',
      'toggleSign',
      'backspace',
    );

    fc.assert(
      fc.property(fc.array(keyArbitrary, { maxLength: 30 }), (keys) => {
        expect(typeKeys(keys)).toMatch(/^-?((0|[1-9]\d*)(\.\d*)?)?$/);
      }),
      { seed: 1 },
    );
  });
});

describe('formatKeypadEntry', () => {
  it('groups the integer digits and keeps the fraction as typed', () => {
    expect(formatKeypadEntry('-1234567.12500')).toBe('-1,234,567.12500');
  });
});
