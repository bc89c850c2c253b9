export interface DecimalFormat {
  minFractionDigits?: number;
  /** Defaults to `minFractionDigits`. */
  maxFractionDigits?: number;
}

const numberFormats = new Map<string, Intl.NumberFormat>();

/** Formats with Western digits and comma grouping, the convention of both app languages. */
export function formatDecimal(value: number, format: DecimalFormat = {}): string {
  if (!Number.isFinite(value)) {
    throw new RangeError(`value must be finite, received ${value}`);
  }
  const { minFractionDigits = 0, maxFractionDigits = minFractionDigits } = format;
  const formatKey = `${minFractionDigits}-${maxFractionDigits}`;
  let numberFormat = numberFormats.get(formatKey);
  if (numberFormat === undefined) {
    numberFormat = new Intl.NumberFormat('en-US', {
      minimumFractionDigits: minFractionDigits,
      maximumFractionDigits: maxFractionDigits,
    });
    numberFormats.set(formatKey, numberFormat);
  }
  // A negative value that rounds to zero loses its sign.
  return numberFormat.format(value).replace(/^-(?=0\.?0*$)/, '');
}

export function clampNumber(value: number, min: number, max: number): number {
  return Math.min(max, Math.max(min, value));
}
