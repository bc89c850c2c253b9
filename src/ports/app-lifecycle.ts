import type { Unsubscribe } from '../lib/events';

export interface AppLifecycle {
  /** `listener` runs each time the app returns to the foreground. */
  subscribeToForeground(listener: () => void): Unsubscribe;
}
