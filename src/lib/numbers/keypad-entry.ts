export type Digit = '0' | '1' | '2' | '3' | '4' | '5' | '6' | '7' | '8' | '9';
export type KeypadKey = Digit | 'decimalPoint' | 'toggleSign' | 'backspace' | 'clear';

const MAX_DIGIT_COUNT = 12;

/** Returns the entry after `key`. An entry is a prefix of a plain decimal, such as `-0.`. */
export function applyKeypadKey(entry: string, key: KeypadKey): string {
  const sign = entry.startsWith('-') ? '-' : '';
  const unsignedEntry = entry.slice(sign.length);
  switch (key) {
    case 'clear':
      return '';
    case 'backspace':
      return entry.slice(0, -1);
    case 'toggleSign':
      return sign === '' ? `-${entry}` : unsignedEntry;
    case 'decimalPoint':
      return entry.includes('.') ? entry : `${sign}${unsignedEntry || '0'}.`;
    default:
      if (unsignedEntry === '0') {
        return `${sign}${key}`;
      }
      return unsignedEntry.replace('.', '').length < MAX_DIGIT_COUNT ? `${entry}${key}` : entry;
  }
}

/** Groups the integer digits of `entry`, and keeps its fraction as typed. */
export function formatKeypadEntry(entry: string): string {
  return entry.replace(/\d+/, (digits) => digits.replace(/\B(?=(\d{3})+$)/g, ','));
}
