import { useEffect, useState } from 'react';

/**
 * Returns what `loadValue(key)` resolves to. It is undefined while loading, after a rejection and
 * for a null `key`, and never the value of an earlier key, so it suits recycled list rows.
 * `loadValue` must be a stable reference; a change of `revision` loads the value again.
 */
export function useAsyncValue<Value>(
  loadValue: (key: string) => Promise<Value>,
  key: string | null,
  revision?: unknown,
): Value | undefined {
  const [loaded, setLoaded] = useState<{ key: string; value: Value | undefined } | null>(null);
  useEffect(() => {
    let isCurrent = true;
    if (key !== null) {
      void loadValue(key)
        .catch(() => undefined)
        .then((value) => isCurrent && setLoaded({ key, value }));
    }
    return () => {
      isCurrent = false;
    };
  }, [loadValue, key, revision]);
  return loaded?.key === key ? loaded.value : undefined;
}
