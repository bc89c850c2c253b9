import type { ObservableValue } from '../lib/events';

/** The value is true while the device has a network connection. */
export type NetworkStatusProvider = ObservableValue<boolean>;
