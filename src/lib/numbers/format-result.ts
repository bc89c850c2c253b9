import { clampNumber, formatDecimal } from './format-decimal.ts';

const SMALL_RESULT_DIGIT_COUNT = 4;
const PLAIN_NOTATION_RANGE = { min: 1e-9, max: 1e15 };

function getExponent(value: number): number {
  return Math.floor(Math.log10(Math.abs(value)));
}

/**
 * Formats a conversion result with `fractionDigits` decimals, or with two to four when that is
 * omitted. A magnitude below 1 keeps four significant digits, and an extreme one uses E notation.
 */
export function formatResult(value: number, fractionDigits?: number): string {
  const magnitude = Math.abs(value);
  if (magnitude === 0) {
    return formatDecimal(0, { minFractionDigits: fractionDigits });
  }
  if (magnitude < PLAIN_NOTATION_RANGE.min || magnitude >= PLAIN_NOTATION_RANGE.max) {
    return value.toExponential(SMALL_RESULT_DIGIT_COUNT - 1).replace(/\.?0*e\+?/, 'E');
  }
  const maxFractionDigits =
    magnitude < 1
      ? SMALL_RESULT_DIGIT_COUNT - 1 - getExponent(value)
      : (fractionDigits ?? clampNumber(5 - getExponent(value), 2, 4));
  return formatDecimal(value, { minFractionDigits: fractionDigits, maxFractionDigits });
}
