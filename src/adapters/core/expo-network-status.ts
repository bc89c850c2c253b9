import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';

import { createMutableValue } from '../../lib/events';
import type { NetworkStatusProvider } from '../../ports/network-status-provider';

/** Reads as online until the OS reports otherwise, and watches the OS only while subscribed. */
export function createExpoNetworkStatus(): NetworkStatusProvider {
  const isOnline = createMutableValue(true);
  const applyState = ({ isConnected }: NetworkState) => isOnline.setValue(isConnected !== false);
  return {
    getValue: isOnline.getValue,
    subscribe(listener) {
      const unsubscribe = isOnline.subscribe(listener);
      const subscription = addNetworkStateListener(applyState);
      void getNetworkStateAsync().then(applyState);
      return () => {
        subscription.remove();
        unsubscribe();
      };
    },
  };
}
