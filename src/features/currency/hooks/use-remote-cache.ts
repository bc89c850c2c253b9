import { useEffect } from 'react';

import { useCurrentTime, useObservableValue, useUiPorts } from '../../../ui/hooks';
import { isCacheExpired, wasOutdatedWhenFetched, type CacheTimes } from '../domain/cache-age';
import type { RemoteCache } from '../services/remote-cache';

/** Refreshes an expired cache on mount, on return to the foreground, and on reconnection. */
export function useRemoteCache<Value extends CacheTimes>(cache: RemoteCache<Value>) {
  const { appLifecycle } = useUiPorts();
  const { nowMs } = useCurrentTime();
  const value = useObservableValue(cache);
  const status = useObservableValue(cache.refreshStatus);
  const isOnline = useObservableValue(cache.networkStatus);

  useEffect(() => {
    const refreshIfExpired = () => void cache.refreshIfExpired();
    refreshIfExpired();
    return appLifecycle.subscribeToForeground(refreshIfExpired);
  }, [appLifecycle, cache, isOnline]);

  const hasFailed = status === 'failed';
  const isOutdated =
    value !== null && (isCacheExpired(value, nowMs) || wasOutdatedWhenFetched(value));
  return {
    value,
    hasFailed,
    /** Also true on the first render without a value, before the effect starts the download. */
    isRefreshing: status === 'refreshing' || (value === null && isOnline && !hasFailed),
    isStale: !isOnline || hasFailed || isOutdated,
  };
}
