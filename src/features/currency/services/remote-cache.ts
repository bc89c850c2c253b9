import { createMutableValue, type ObservableValue } from '../../../lib/events';
import type { Clock } from '../../../ports/clock';
import type { NetworkStatusProvider } from '../../../ports/network-status-provider';
import type { StoredDocument } from '../../../storage';
import { isCacheExpired, type CacheTimes } from '../domain/cache-age';

type RefreshStatus = 'idle' | 'refreshing' | 'failed';

/** A stored copy of backend data. Its value is null until the first successful download. */
export interface RemoteCache<Value extends CacheTimes> extends ObservableValue<Value | null> {
  refreshStatus: ObservableValue<RefreshStatus>;
  networkStatus: NetworkStatusProvider;
  /** Never rejects: a failure keeps the value and sets `refreshStatus`. */
  refresh(): Promise<void>;
  /** Refreshes a missing or expired value, unless the device is offline. */
  refreshIfExpired(): Promise<void>;
}

interface RemoteCacheOptions<Value extends CacheTimes> {
  clock: Clock;
  networkStatus: NetworkStatusProvider;
  document: StoredDocument<Value | null>;
  downloadValue(): Promise<Value>;
}

export function createRemoteCache<Value extends CacheTimes>(
  options: RemoteCacheOptions<Value>,
): RemoteCache<Value> {
  const { clock, networkStatus, document, downloadValue } = options;
  const refreshStatus = createMutableValue<RefreshStatus>('idle');
  let pendingRefresh = Promise.resolve();

  async function replaceValue(): Promise<void> {
    refreshStatus.setValue('refreshing');
    try {
      document.setValue(await downloadValue());
      refreshStatus.setValue('idle');
    } catch {
      refreshStatus.setValue('failed');
    }
  }

  function refresh(): Promise<void> {
    if (refreshStatus.getValue() !== 'refreshing') {
      pendingRefresh = replaceValue();
    }
    return pendingRefresh;
  }

  async function refreshIfExpired(): Promise<void> {
    const value = document.getValue();
    const isExpired = value === null || isCacheExpired(value, clock.getNowMs());
    if ((isExpired || refreshStatus.getValue() === 'failed') && networkStatus.getValue()) {
      await refresh();
    }
  }

  const { subscribe, getValue } = document;
  return { subscribe, getValue, refreshStatus, networkStatus, refresh, refreshIfExpired };
}
