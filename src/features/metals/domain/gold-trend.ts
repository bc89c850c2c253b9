import {
  addDays,
  countDaysBetween,
  getLocalDate,
  type LocalDate,
} from '../../../lib/calendar/index.ts';
import { calculateKaratPrices, type Karat, type MetalPrice } from './metal-price.ts';

export const HISTORY_DAY_COUNT = 30;

export interface GoldTrend {
  /** `position` runs from 0 on `firstDate` to 1 on `lastDate`; `value` is QAR per gram. */
  points: { date: LocalDate; position: number; value: number }[];
  firstDate: LocalDate;
  lastDate: LocalDate;
  /** Counts both `firstDate` and `lastDate`. */
  dayCount: number;
  changeFraction: number;
}

/** Returns up to 30 days that end at the current price, or null with fewer than two prices. */
export function getGoldTrend(price: MetalPrice, karat: Karat, timeZone: string): GoldTrend | null {
  const lastDate = getLocalDate(Date.parse(price.publishedAt), timeZone);
  const earliestDate = addDays(lastDate, 1 - HISTORY_DAY_COUNT);
  const pastDays = price.goldHistory.filter(({ date }) => date >= earliestDate && date < lastDate);
  const [firstDay] = pastDays;
  if (firstDay === undefined) {
    return null;
  }
  const days = [...pastDays, { date: lastDate, k24QarPerGram: price.goldQarPerGram.k24 }];
  const spanDays = countDaysBetween(firstDay.date, lastDate);
  return {
    points: days.map(({ date, k24QarPerGram }) => ({
      date,
      position: countDaysBetween(firstDay.date, date) / spanDays,
      value: calculateKaratPrices(k24QarPerGram)[karat],
    })),
    firstDate: firstDay.date,
    lastDate,
    dayCount: spanDays + 1,
    changeFraction: price.goldQarPerGram.k24 / firstDay.k24QarPerGram - 1,
  };
}
