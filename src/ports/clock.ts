import type { Subscribable } from '../lib/events';

/** Listeners run at the start of every minute while the app is in the foreground. */
export interface Clock extends Subscribable {
  getNowMs(): number;
  /** The device's current IANA time zone. */
  getTimeZone(): string;
}
