import type { WifiNetwork } from '../lib/codes';

export interface WifiConnector {
  /** False for a security type that the platform does not let an app configure. */
  canJoinNetwork(network: WifiNetwork): boolean;
  /** Asks the user, in a system dialog, to add `network`. Rejects when the system refuses it. */
  joinNetwork(network: WifiNetwork): Promise<'added' | 'cancelled'>;
}
