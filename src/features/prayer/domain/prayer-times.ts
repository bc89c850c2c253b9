import { Coordinates, PrayerTimes as AdhanPrayerTimes } from 'adhan';

import {
  MS_PER_MINUTE,
  RAMADAN_MONTH,
  getDateFields,
  getHijriFields,
  getLocalEpochDay,
  getWeekdayOfEpochDay,
  toEpochDay,
  type LocalDate,
} from '../../../lib/calendar/index.ts';
import { createCalculationParameters } from './calculation-parameters.ts';
import type { PrayerCalculation } from './prayer-settings.ts';

export const PRAYERS = ['fajr', 'dhuhr', 'asr', 'maghrib', 'isha'] as const;
export type Prayer = (typeof PRAYERS)[number];
export const TIME_NAMES = ['fajr', 'sunrise', 'dhuhr', 'asr', 'maghrib', 'isha'] as const;
export type PrayerTimes = Record<(typeof TIME_NAMES)[number], Date>;

const FRIDAY = 5;

/** Friday's Dhuhr is Jumu'ah. */
export function getNameOnDay(name: keyof PrayerTimes, epochDay: number) {
  return name === 'dhuhr' && getWeekdayOfEpochDay(epochDay) === FRIDAY ? 'jumuah' : name;
}

/** Returns the prayer times of a day in `timeZone`, computing each day once. */
export interface PrayerCalendar {
  timeZone: string;
  hijriAdjustmentDays: number;
  getTimes(epochDay: number): PrayerTimes;
}

function calculateTimes(calculation: PrayerCalculation, epochDay: number): PrayerTimes {
  const isRamadan =
    getHijriFields(epochDay, calculation.hijriAdjustmentDays).month === RAMADAN_MONTH;
  const parameters = createCalculationParameters(calculation, { isRamadan });
  const coordinates = new Coordinates(calculation.lat, calculation.lon);

  function calculateSolarDay(solarDay: number) {
    const { year, month, day } = getDateFields(solarDay);
    // eslint-disable-next-line no-restricted-syntax -- adhan reads the local date fields.
    return new AdhanPrayerTimes(coordinates, new Date(year, month - 1, day, 12), parameters);
  }

  let times = calculateSolarDay(epochDay);
  // A zone across the date line from its longitude, such as Samoa's, is a day off its solar day.
  const dayShift = getLocalEpochDay(times.dhuhr.getTime(), calculation.timeZone) - epochDay;
  if (dayShift !== 0) {
    times = calculateSolarDay(epochDay - dayShift);
  }
  const { fajr, sunrise, dhuhr, maghrib, isha } = times;
  // Near the polar night the sun is too low for the shadow that defines Asr, and adhan's result
  // leaves the afternoon. The middle of the afternoon is the estimate.
  const isAsrInAfternoon = times.asr > dhuhr && times.asr < maghrib;
  const afternoonMiddleMin = Math.round((dhuhr.getTime() + maghrib.getTime()) / 2 / MS_PER_MINUTE);
  const asr = isAsrInAfternoon ? times.asr : new Date(afternoonMiddleMin * MS_PER_MINUTE);
  const adjustedTimes = { fajr, sunrise, dhuhr, asr, maghrib, isha };
  for (const prayer of PRAYERS) {
    const adjustmentMs = (calculation.adjustmentsMin?.[prayer] ?? 0) * MS_PER_MINUTE;
    adjustedTimes[prayer] = new Date(adjustedTimes[prayer].getTime() + adjustmentMs);
  }
  return adjustedTimes;
}

/** `date` is the date at the location. */
export function getPrayerTimes(calculation: PrayerCalculation, date: LocalDate): PrayerTimes {
  return calculateTimes(calculation, toEpochDay(date));
}

export function createPrayerCalendar(calculation: PrayerCalculation): PrayerCalendar {
  const timesByDay = new Map<number, PrayerTimes>();
  return {
    timeZone: calculation.timeZone,
    hijriAdjustmentDays: calculation.hijriAdjustmentDays ?? 0,
    getTimes(epochDay) {
      let times = timesByDay.get(epochDay);
      if (times === undefined) {
        times = calculateTimes(calculation, epochDay);
        timesByDay.set(epochDay, times);
      }
      return times;
    },
  };
}
