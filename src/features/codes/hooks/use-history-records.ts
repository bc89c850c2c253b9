import { useEffect, useSyncExternalStore } from 'react';

import { runInBatches } from '../../../lib/async';
import type { CodeRecord } from '../domain/code-record';
import { getSearchText } from '../domain/history-list';
import { useCodesService } from './use-codes-service';

/** Returns the history, newest first, and prepares it for search in the background. */
export function useHistoryRecords(): readonly CodeRecord[] {
  const { history } = useCodesService();
  useEffect(() => void runInBatches(history.listRecords(), getSearchText), [history]);
  return useSyncExternalStore(history.subscribe, history.listRecords);
}
