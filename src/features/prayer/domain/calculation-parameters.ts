import {
  CalculationMethod as Presets,
  Coordinates,
  HighLatitudeRule,
  Madhab,
  PolarCircleResolution,
  Rounding,
  type CalculationParameters,
} from 'adhan';

import type { CalculationMethod, PrayerCalculation } from './prayer-settings.ts';

const PRESETS: Record<CalculationMethod, () => CalculationParameters> = {
  qatar: Presets.Qatar,
  ummAlQura: Presets.UmmAlQura,
  dubai: Presets.Dubai,
  kuwait: Presets.Kuwait,
  muslimWorldLeague: Presets.MuslimWorldLeague,
  egyptian: Presets.Egyptian,
  karachi: Presets.Karachi,
  turkey: Presets.Turkey,
  singapore: Presets.Singapore,
  northAmerica: Presets.NorthAmerica,
  moonsightingCommittee: Presets.MoonsightingCommittee,
  tehran: Presets.Tehran,
};

const FIXED_HIGH_LATITUDE_RULES = {
  middleOfTheNight: HighLatitudeRule.MiddleOfTheNight,
  seventhOfTheNight: HighLatitudeRule.SeventhOfTheNight,
  twilightAngle: HighLatitudeRule.TwilightAngle,
};

/** Returns adhan's preset, corrected by the minutes in which the official timetable differs. */
export function createCalculationParameters(
  { lat, lon, method, asrMethod, highLatitudeRule = 'recommended' }: PrayerCalculation,
  { isRamadan }: { isRamadan: boolean },
): CalculationParameters {
  const parameters = PRESETS[method]();
  parameters.madhab = asrMethod === 'hanafi' ? Madhab.Hanafi : Madhab.Shafi;
  parameters.polarCircleResolution = PolarCircleResolution.AqrabBalad;
  parameters.highLatitudeRule =
    highLatitudeRule === 'recommended'
      ? HighLatitudeRule.recommended(new Coordinates(Math.abs(lat), lon))
      : FIXED_HIGH_LATITUDE_RULES[highLatitudeRule];

  const { adjustments } = parameters;
  if (method === 'qatar') {
    adjustments.fajr = -1;
    adjustments.maghrib = isRamadan ? 3 : 2;
    // adhan counts the Isha interval from sunset; the timetable counts it from Maghrib.
    adjustments.isha = adjustments.maghrib;
  } else if (method === 'ummAlQura') {
    parameters.rounding = Rounding.Up;
    adjustments.sunrise = -1;
    adjustments.isha = isRamadan ? 30 : 0;
  } else if (method === 'dubai') {
    adjustments.asr = -2;
  }
  return parameters;
}
