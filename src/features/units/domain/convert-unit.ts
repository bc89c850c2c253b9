import { UNIT_CATEGORIES, UNIT_SCALES, type UnitScale } from './units.ts';

const ABSOLUTE_ZERO_CELSIUS = -273.15;
/** A double holds 15 to 17 significant digits; the rest is rounding error. */
const SIGNIFICANT_DIGIT_COUNT = 15;
/** Subtracting a zero point leaves an absolute error, which significant digits would keep. */
const TEMPERATURE_FRACTION_DIGITS = 11;

const UNITS_BY_ID = new Map(
  UNIT_CATEGORIES.flatMap((category) =>
    Object.entries<UnitScale>(UNIT_SCALES[category]).map(([id, scale]) => [
      id,
      { category, scale },
    ]),
  ),
);

function convertToBase(amount: number, scale: UnitScale): number {
  if (typeof scale === 'number') {
    return amount * scale;
  }
  return scale.kind === 'offset'
    ? (amount - scale.zeroPoint) * scale.factor
    : scale.numerator / amount;
}

function convertFromBase(baseAmount: number, scale: UnitScale): number {
  if (typeof scale === 'number') {
    return baseAmount / scale;
  }
  return scale.kind === 'offset'
    ? baseAmount / scale.factor + scale.zeroPoint
    : scale.numerator / baseAmount;
}

/**
 * Returns null when a unit id is unknown, the units measure different quantities, or `amount` or
 * the result is not finite, as for 0 km/L in L/100 km.
 */
export function convertUnit(amount: number, fromUnitId: string, toUnitId: string): number | null {
  const fromUnit = UNITS_BY_ID.get(fromUnitId);
  const toUnit = UNITS_BY_ID.get(toUnitId);
  if (fromUnit === undefined || fromUnit.category !== toUnit?.category) {
    return null;
  }
  const result = convertFromBase(convertToBase(amount, fromUnit.scale), toUnit.scale);
  if (!Number.isFinite(amount) || !Number.isFinite(result)) {
    return null;
  }
  const roundedText =
    fromUnit.category === 'temperature'
      ? result.toFixed(TEMPERATURE_FRACTION_DIGITS)
      : result.toPrecision(SIGNIFICANT_DIGIT_COUNT);
  // Adding 0 turns -0 into 0.
  return Number(roundedText) + 0;
}

export function isBelowAbsoluteZero(amount: number, unitId: string): boolean {
  return (convertUnit(amount, unitId, 'celsius') ?? 0) < ABSOLUTE_ZERO_CELSIUS;
}
