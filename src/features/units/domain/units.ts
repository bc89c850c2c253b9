// Ids are CLDR unit identifiers where CLDR has one. Every factor is exact by definition.
const INCH_METERS = 0.0254;
const FOOT_METERS = 0.3048;
const YARD_METERS = 0.9144;
const MILE_METERS = 1609.344;
const NAUTICAL_MILE_METERS = 1852;
const US_GALLON_LITERS = 3.785411784;
const IMPERIAL_GALLON_LITERS = 4.54609;
const POUND_GRAMS = 453.59237;
const GRAIN_GRAMS = 0.06479891;
const STANDARD_GRAVITY = 9.80665;
const POUND_FORCE_NEWTONS = (POUND_GRAMS / 1000) * STANDARD_GRAVITY;
const MILLIMETER_OF_MERCURY_PASCALS = 133.322387415;
const INTERNATIONAL_BTU_JOULES = 1055.05585262;
const HOUR_SECONDS = 3600;
const DAY_SECONDS = 86_400;
const GREGORIAN_YEAR_SECONDS = 365.2425 * DAY_SECONDS;

/** How an amount maps to its category's base unit, whose scale is 1. */
export type UnitScale =
  /** base = amount × scale */
  | number
  /** base = (amount − zeroPoint) × factor */
  | { kind: 'offset'; zeroPoint: number; factor: number }
  /** base = numerator ÷ amount */
  | { kind: 'reciprocal'; numerator: number };

/** Categories and units in display order. The first two units of a category are its default pair. */
export const UNIT_SCALES = {
  length: {
    meter: 1,
    foot: FOOT_METERS,
    centimeter: 0.01,
    inch: INCH_METERS,
    kilometer: 1000,
    mile: MILE_METERS,
    yard: YARD_METERS,
    millimeter: 0.001,
    micrometer: 1e-6,
    'nautical-mile': NAUTICAL_MILE_METERS,
    decimeter: 0.1,
    nanometer: 1e-9,
  },
  area: {
    'square-meter': 1,
    'square-foot': FOOT_METERS ** 2,
    'square-yard': YARD_METERS ** 2,
    acre: 43_560 * FOOT_METERS ** 2,
    hectare: 10_000,
    dunam: 1000,
    feddan: 4200,
    'square-kilometer': 1e6,
    'square-mile': MILE_METERS ** 2,
    'square-centimeter': 1e-4,
    'square-inch': INCH_METERS ** 2,
    'square-millimeter': 1e-6,
  },
  volume: {
    liter: 1,
    gallon: US_GALLON_LITERS,
    'gallon-imperial': IMPERIAL_GALLON_LITERS,
    milliliter: 0.001,
    'cubic-meter': 1000,
    cup: US_GALLON_LITERS / 16,
    tablespoon: US_GALLON_LITERS / 256,
    teaspoon: US_GALLON_LITERS / 768,
    'fluid-ounce': US_GALLON_LITERS / 128,
    'fluid-ounce-imperial': IMPERIAL_GALLON_LITERS / 160,
    pint: US_GALLON_LITERS / 8,
    'pint-imperial': IMPERIAL_GALLON_LITERS / 8,
    quart: US_GALLON_LITERS / 4,
    'cubic-foot': 1000 * FOOT_METERS ** 3,
    'cubic-inch': 1000 * INCH_METERS ** 3,
    barrel: 42 * US_GALLON_LITERS,
    'cubic-centimeter': 0.001,
    'cubic-yard': 1000 * YARD_METERS ** 3,
    'cup-metric': 0.25,
  },
  weight: {
    kilogram: 1000,
    pound: POUND_GRAMS,
    gram: 1,
    ounce: POUND_GRAMS / 16,
    tola: 180 * GRAIN_GRAMS,
    mithqal: 4.25,
    'ounce-troy': 480 * GRAIN_GRAMS,
    carat: 0.2,
    milligram: 0.001,
    stone: 14 * POUND_GRAMS,
    tonne: 1e6,
    ton: 2000 * POUND_GRAMS,
    microgram: 1e-6,
    grain: GRAIN_GRAMS,
  },
  temperature: {
    celsius: 1,
    fahrenheit: { kind: 'offset', zeroPoint: 32, factor: 5 / 9 },
    kelvin: { kind: 'offset', zeroPoint: 273.15, factor: 1 },
  },
  speed: {
    'kilometer-per-hour': 1000 / HOUR_SECONDS,
    'mile-per-hour': MILE_METERS / HOUR_SECONDS,
    'meter-per-second': 1,
    knot: NAUTICAL_MILE_METERS / HOUR_SECONDS,
    'foot-per-second': FOOT_METERS,
  },
  time: {
    hour: HOUR_SECONDS,
    minute: 60,
    second: 1,
    day: DAY_SECONDS,
    week: 7 * DAY_SECONDS,
    month: GREGORIAN_YEAR_SECONDS / 12,
    year: GREGORIAN_YEAR_SECONDS,
    millisecond: 0.001,
    microsecond: 1e-6,
  },
  data: {
    gigabyte: 1e9,
    megabyte: 1e6,
    kilobyte: 1e3,
    terabyte: 1e12,
    byte: 1,
    kibibyte: 2 ** 10,
    mebibyte: 2 ** 20,
    gibibyte: 2 ** 30,
    tebibyte: 2 ** 40,
    bit: 1 / 8,
    kilobit: 1e3 / 8,
    megabit: 1e6 / 8,
    gigabit: 1e9 / 8,
    petabyte: 1e15,
    terabit: 1e12 / 8,
  },
  energy: {
    kilocalorie: 4184,
    kilojoule: 1000,
    joule: 1,
    calorie: 4.184,
    'kilowatt-hour': 1000 * HOUR_SECONDS,
    'watt-hour': HOUR_SECONDS,
    'british-thermal-unit-it': INTERNATIONAL_BTU_JOULES,
    'british-thermal-unit': (4.184 * POUND_GRAMS * 5) / 9,
    megajoule: 1e6,
    'megawatt-hour': 1e6 * HOUR_SECONDS,
  },
  pressure: {
    'pound-force-per-square-inch': POUND_FORCE_NEWTONS / INCH_METERS ** 2,
    bar: 100_000,
    kilopascal: 1000,
    atmosphere: 101_325,
    'millimeter-ofhg': MILLIMETER_OF_MERCURY_PASCALS,
    'inch-ofhg': 25.4 * MILLIMETER_OF_MERCURY_PASCALS,
    hectopascal: 100,
    millibar: 100,
    pascal: 1,
    megapascal: 1e6,
  },
  fuelEconomy: {
    'kilometer-per-liter': 1,
    'liter-per-100-kilometer': { kind: 'reciprocal', numerator: 100 },
    'mile-per-gallon': MILE_METERS / 1000 / US_GALLON_LITERS,
    'mile-per-gallon-imperial': MILE_METERS / 1000 / IMPERIAL_GALLON_LITERS,
  },
  angle: {
    degree: 1,
    radian: 180 / Math.PI,
    gradian: 0.9,
    revolution: 360,
    'arc-minute': 1 / 60,
    'arc-second': 1 / 3600,
  },
  power: {
    kilowatt: 1000,
    horsepower: 550 * FOOT_METERS * POUND_FORCE_NEWTONS,
    'horsepower-metric': 75 * STANDARD_GRAVITY,
    watt: 1,
    megawatt: 1e6,
    'british-thermal-unit-it-per-hour': INTERNATIONAL_BTU_JOULES / HOUR_SECONDS,
    'ton-of-refrigeration': (12_000 * INTERNATIONAL_BTU_JOULES) / HOUR_SECONDS,
    milliwatt: 0.001,
    gigawatt: 1e9,
  },
} as const satisfies Record<string, Record<string, UnitScale>>;

export type UnitCategory = keyof typeof UNIT_SCALES;
export type UnitId = { [Name in UnitCategory]: keyof (typeof UNIT_SCALES)[Name] }[UnitCategory];

export const UNIT_CATEGORIES = Object.keys(UNIT_SCALES) as UnitCategory[];

export function listUnitIds(category: UnitCategory): UnitId[] {
  return Object.keys(UNIT_SCALES[category]) as UnitId[];
}
