import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';

import { createMutableValue } from '../../lib/events';
import type { NetworkStatusProvider } from '../../ports/network-status-provider';

/** Watches the OS only while subscribed, and reads as online unless the OS reports otherwise. */
export function createExpoNetworkStatus(): NetworkStatusProvider {
  const isOnline = createMutableValue(true);
  let subscriberCount = 0;
  let nativeSubscription: { remove(): void } | undefined;

  function applyState({ isConnected }: NetworkState): void {
    isOnline.setValue(subscriberCount === 0 || isConnected !== false);
  }

  return {
    getValue: isOnline.getValue,
    subscribe(listener) {
      const unsubscribe = isOnline.subscribe(listener);
      subscriberCount += 1;
      if (subscriberCount === 1) {
        nativeSubscription = addNetworkStateListener(applyState);
        getNetworkStateAsync().then(applyState, () => applyState({}));
      }
      return () => {
        unsubscribe();
        subscriberCount -= 1;
        if (subscriberCount === 0) {
          nativeSubscription?.remove();
          isOnline.setValue(true);
        }
      };
    },
  };
}
