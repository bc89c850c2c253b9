import { GULF_CURRENCY_CODES } from '@reminders-toolbox/contract';

export type FeedName = 'rates' | 'metals';

/** What a plausible quote of one kind looks like. */
export interface Feed {
  name: FeedName;
  /** A response without one of these is discarded whole. */
  requiredKeys: readonly string[];
  /** Values to compare with when there is no recent snapshot. */
  defaultReferences: Record<string, number>;
  /** The largest ratio to the reference that needs no second provider's confirmation. */
  getMaxChangeRatio(key: string): number;
}

/** Units per USD. Five are official pegs; the dinar follows a basket and stays near this value. */
const GULF_PEGS: Record<string, number> = {
  QAR: 3.64,
  SAR: 3.75,
  AED: 3.6725,
  KWD: 0.307,
  BHD: 0.376,
  OMR: 0.3845,
};

export const RATES_FEED: Feed = {
  name: 'rates',
  requiredKeys: GULF_CURRENCY_CODES,
  defaultReferences: GULF_PEGS,
  getMaxChangeRatio: (code) => (code in GULF_PEGS ? 1.03 : 1.25),
};

export const METALS_FEED: Feed = {
  name: 'metals',
  requiredKeys: ['xau', 'xag'],
  defaultReferences: {},
  getMaxChangeRatio: (metal) => (metal === 'xau' ? 1.15 : 1.25),
};
