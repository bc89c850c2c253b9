import { useFocusEffect } from 'expo-router';
import { useCallback, useRef, useState } from 'react';

import { useUiPorts } from '../../../ui/hooks';

export type LoadState<Value> =
  { status: 'loading' } | { status: 'loaded'; value: Value } | { status: 'failed'; error: unknown };

const LOADING = { status: 'loading' } as const;

/**
 * Calls the memoized `loadValue` when the screen gains focus and when the app returns to the
 * foreground, because other screens and apps change files. The old value stays while it reloads.
 */
export function useRefreshedValue<Value>(loadValue: () => Promise<Value>) {
  const { appLifecycle } = useUiPorts();
  const [result, setResult] = useState<{ source: unknown; state: LoadState<Value> } | null>(null);
  const requestCountRef = useRef(0);

  const refresh = useCallback(() => {
    requestCountRef.current += 1;
    const requestIndex = requestCountRef.current;
    function applyState(state: LoadState<Value>) {
      if (requestIndex === requestCountRef.current) {
        setResult({ source: loadValue, state });
      }
    }
    loadValue().then(
      (value) => applyState({ status: 'loaded', value }),
      (error: unknown) => applyState({ status: 'failed', error }),
    );
  }, [loadValue]);

  useFocusEffect(
    useCallback(() => {
      refresh();
      return appLifecycle.subscribeToForeground(refresh);
    }, [appLifecycle, refresh]),
  );
  const state: LoadState<Value> = result?.source === loadValue ? result.state : LOADING;
  return { state, refresh };
}
