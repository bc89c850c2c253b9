import {
  BarcodeFormat,
  NotFoundException,
  OneDReader,
  Result,
  type BitArray,
} from '@zxing/library';

/** The module widths of the digits 0 to 9 in odd parity. Even parity reverses them. */
const DIGIT_WIDTHS = [
  '3211',
  '2221',
  '2122',
  '1411',
  '1132',
  '1231',
  '1114',
  '1312',
  '1213',
  '3112',
];
/** The parity of the six digits, E for even, encodes the check digit: its index here. */
const PARITY_PATTERNS = [
  'EEEOOO',
  'EEOEOO',
  'EEOOEO',
  'EEOOOE',
  'EOEEOO',
  'EOOEEO',
  'EOOOEE',
  'EOEOEO',
  'EOEOOE',
  'EOOEOE',
];
/** Three guard elements, six digits of four elements, and six guard elements. */
const ELEMENT_COUNT = 33;
const MODULE_COUNT = 51;
const MIN_QUIET_ZONE_MODULES = 6;

const sumWidths = (widths: number[]) => widths.reduce((total, width) => total + width, 0);

/** Returns the widths of the alternating spaces and bars of `row`, starting with a space. */
function measureElements(row: BitArray): number[] {
  const widths: number[] = [];
  for (let start = 0; start < row.getSize();) {
    const end = widths.length % 2 === 0 ? row.getNextSet(start) : row.getNextUnset(start);
    widths.push(end - start);
    start = end;
  }
  return widths;
}

/** Returns the check digit of the UPC-A number that the six `digits` abbreviate. */
function calculateCheckDigit(digits: string): number {
  const lastDigit = digits.charAt(5);
  const prefixLength = Math.min(Math.max(Number(lastDigit), 2), 5);
  const prefix = digits.slice(0, prefixLength) + (lastDigit <= '2' ? lastDigit : '');
  const suffix = digits.slice(prefixLength, 5) + (lastDigit >= '5' ? lastDigit : '');
  const upcA = `0${prefix.padEnd(10 - suffix.length, '0')}${suffix}`;
  const total = sumWidths(
    [...upcA].map((digit, index) => Number(digit) * (index % 2 === 0 ? 3 : 1)),
  );
  return (10 - (total % 10)) % 10;
}

function decodeElements(widths: number[]): string | null {
  const moduleWidth = sumWidths(widths) / MODULE_COUNT;
  const guardWidths = [...widths.slice(0, 3), ...widths.slice(-6)];
  if (guardWidths.some((width) => Math.round(width / moduleWidth) !== 1)) {
    return null;
  }
  let digits = '';
  let parityPattern = '';
  for (let start = 3; start < 27; start += 4) {
    const digitWidths = widths.slice(start, start + 4);
    const modules = digitWidths.map((width) => Math.round((7 * width) / sumWidths(digitWidths)));
    const oddDigit = DIGIT_WIDTHS.indexOf(modules.join(''));
    const evenDigit = DIGIT_WIDTHS.indexOf(modules.reverse().join(''));
    if (oddDigit === -1 && evenDigit === -1) {
      return null;
    }
    digits += String(Math.max(oddDigit, evenDigit));
    parityPattern += oddDigit === -1 ? 'E' : 'O';
  }
  const checkDigit = PARITY_PATTERNS.indexOf(parityPattern);
  return checkDigit === calculateCheckDigit(digits) ? `0${digits}${checkDigit}` : null;
}

/** Replaces the UPC-E reader of @zxing/library 0.23, which rejects every code. */
export class UpcEReader extends OneDReader {
  decodeRow(_rowNumber: number, row: BitArray): Result {
    const widths = measureElements(row);
    for (let start = 1; start + ELEMENT_COUNT < widths.length; start += 2) {
      const codeWidths = widths.slice(start, start + ELEMENT_COUNT);
      const marginWidth = Math.min(widths[start - 1] ?? 0, widths[start + ELEMENT_COUNT] ?? 0);
      const minMarginWidth = (MIN_QUIET_ZONE_MODULES * sumWidths(codeWidths)) / MODULE_COUNT;
      const text = marginWidth >= minMarginWidth ? decodeElements(codeWidths) : null;
      if (text !== null) {
        return new Result(text, new Uint8Array(), 0, [], BarcodeFormat.UPC_E);
      }
    }
    throw new NotFoundException();
  }
}
