const ARABIC_INDIC_ZERO = 0x0660;
const PERSIAN_ZERO = 0x06f0;
const DIRECTION_MARKS = /[\u061c\u200e\u200f\u202a-\u202e\u2066-\u2069]/g;
const COMMA_GROUPED_NUMBER = /^[+-]?[1-9]\d{0,2}(,\d{3})+(\.\d*)?$/;
const PLAIN_DECIMAL = /^[+-]?(\d+\.?\d*|\.\d+)$/;

/** Replaces Arabic-Indic and Persian digits with Western ones, and removes direction marks. */
export function normalizeDigits(text: string): string {
  return text.replace(DIRECTION_MARKS, '').replace(/[٠-٩۰-۹]/g, (digit) => {
    const codePoint = digit.charCodeAt(0);
    return String(codePoint - (codePoint >= PERSIAN_ZERO ? PERSIAN_ZERO : ARABIC_INDIC_ZERO));
  });
}

/**
 * Returns the finite number that `text` spells, or null. Commas before groups of exactly three
 * digits are grouping (`1,250`); a single comma otherwise is the decimal separator (`12,5`).
 */
export function parseDecimal(text: string): number | null {
  const compactText = normalizeDigits(text)
    .replace(/[\s٬]/g, '')
    .replace(/٫/g, '.')
    .replace(/،/g, ',')
    .replace(/−/g, '-');
  const decimalText = COMMA_GROUPED_NUMBER.test(compactText)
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
