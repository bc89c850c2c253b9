import { MS_PER_DAY } from '../../../lib/calendar/index.ts';

/** The soonest requests; a repeating trigger or a snooze counts as one. */
export const REQUEST_BUDGET = 50;
/** Requests beyond the budget, for the next occurrence of infrequent schedules. */
export const EXTRA_REQUEST_COUNT = 10;
/** An inexact alarm may be late, so a request that became due this recently stays pending. */
export const LATE_DELIVERY_WINDOW_MS = MS_PER_DAY;

const IOS_MAX_PENDING_COUNT = 64;
const IOS_NATIVE_SNOOZE_COUNT = 3;
const IOS_NOTICE_COUNT = 1;

export interface DeliveryLimits {
  /** Bounds the requests for occurrences, which excludes the notice. */
  maxRequestCount: number;
  /** Bounds the follow-ups within the budget, so that they leave room for other occurrences. */
  maxFollowUpCount: number;
  /** Whatever is due this soon is scheduled even beyond the budget. */
  extensionMs: number;
  hasRepeatingTriggers: boolean;
  /** False when only opening the app extends the plan, which a final notice then asks for. */
  isRunOnDelivery: boolean;
  /** Null when the OS keeps every delivered notification. */
  maxDisplayedCount: number | null;
}

export const DELIVERY_LIMITS: Record<'android' | 'ios', DeliveryLimits> = {
  android: {
    maxRequestCount: 200,
    maxFollowUpCount: 100,
    extensionMs: MS_PER_DAY,
    hasRepeatingTriggers: false,
    isRunOnDelivery: true,
    // Android drops an app's new notifications while 50 are displayed.
    maxDisplayedCount: 24,
  },
  ios: {
    maxRequestCount: IOS_MAX_PENDING_COUNT - IOS_NATIVE_SNOOZE_COUNT - IOS_NOTICE_COUNT,
    maxFollowUpCount: 20,
    extensionMs: 0,
    hasRepeatingTriggers: true,
    isRunOnDelivery: false,
    maxDisplayedCount: null,
  },
};
