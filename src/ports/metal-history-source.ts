import type { LocalDate } from '../lib/calendar';

/** Gold (`xau`) and silver (`xag`) in USD per troy ounce. */
export interface MetalDay {
  date: LocalDate;
  xau: number;
  xag: number;
}

export interface MetalHistorySource {
  /** Resolves to the prices of the last `dayCount` days, oldest first. Days may be missing. */
  getHistory(dayCount: number): Promise<MetalDay[]>;
}
