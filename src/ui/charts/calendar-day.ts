import type { LocalDate } from '../../lib/calendar';
import type { TintName } from '../theme/tints';

export interface CalendarDay {
  date: LocalDate;
  /** `streak` is done and part of the current streak; `rest` was not scheduled. */
  state: 'streak' | 'done' | 'missed' | 'pending' | 'rest';
}

export interface CalendarChartProps {
  /** Consecutive days, oldest first, ending with today. */
  days: readonly CalendarDay[];
  tint: TintName;
  /** Replaces the picture for screen readers, as the name of the control that holds the chart. */
  summary: string;
}

/** Larger labels would overlap in their narrow columns. */
export const MAX_LABEL_FONT_SCALE = 1.3;

/** The opacity of a done day before the current streak. */
export const EARLIER_DAY_OPACITY = 0.6;
