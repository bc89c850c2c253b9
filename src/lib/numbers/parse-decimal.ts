import { removeDirectionMarks } from '../text/direction.ts';

const ARABIC_INDIC_ZERO = 0x0660;
const PERSIAN_ZERO = 0x06f0;
const COMMA_GROUPED_NUMBER = /^[+-]?[1-9]\d*(,\d{3})+(\.\d*)?$/;
const OTHER_GROUPING_BEFORE_ONLY_COMMA = /\d[\s٬]\d{3}[,،]\d+\s*$/;
const PLAIN_DECIMAL = /^[+-]?(\d+\.?\d*|\.\d+)$/;

/** Replaces Arabic-Indic and Persian digits with Western ones, and removes direction marks. */
export function normalizeDigits(text: string): string {
  return removeDirectionMarks(text).replace(/[٠-٩۰-۹]/g, (digit) => {
    const codePoint = digit.charCodeAt(0);
    return String(codePoint - (codePoint >= PERSIAN_ZERO ? PERSIAN_ZERO : ARABIC_INDIC_ZERO));
  });
}

/**
 * Returns the finite number that `text` spells, or null. Commas before groups of exactly three
 * digits are grouping (`1,250`, `1000,000`). A single comma otherwise, or after another kind of
 * grouping, is the decimal separator (`12,5`, `1 234,567`).
 */
export function parseDecimal(text: string): number | null {
  const westernText = normalizeDigits(text);
  const compactText = westernText
    .replace(/[\s٬]/g, '')
    .replace(/٫/g, '.')
    .replace(/،/g, ',')
    .replace(/−/g, '-');
  const isCommaGrouped =
    COMMA_GROUPED_NUMBER.test(compactText) && !OTHER_GROUPING_BEFORE_ONLY_COMMA.test(westernText);
  const decimalText = isCommaGrouped
    ? compactText.replace(/,/g, '')
    : compactText.replace(',', '.');
  if (!PLAIN_DECIMAL.test(decimalText)) {
    return null;
  }
  const value = Number(decimalText);
  // Adding 0 turns -0 into 0.
  return Number.isFinite(value) ? value + 0 : null;
}

/** Returns the integer that `text` spells when it lies in `min` to `max` inclusive, or null. */
export function parseIntegerInRange(
  text: string,
  { min, max }: { min: number; max: number },
): number | null {
  const value = parseDecimal(text);
  return value !== null && Number.isInteger(value) && value >= min && value <= max ? value : null;
}
