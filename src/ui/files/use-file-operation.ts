import { useEffect, useRef, useState } from 'react';

const PROGRESS_INTERVAL_MS = 100;

export interface OperationContext<Progress> {
  signal: AbortSignal;
  /** May be called at any rate; the screen re-renders at most ten times a second. */
  onProgress: (progress: Progress) => void;
}

export type OperationOutcome<Value> =
  | { status: 'completed'; value: Value }
  | { status: 'cancelled' }
  | { status: 'failed'; error: unknown };

/**
 * Runs one long operation at a time. `progress` is null while none runs. Cancelling or unmounting
 * aborts the signal; an operation that then rejects is `cancelled`, as is a second concurrent one.
 */
export function useFileOperation<Progress>() {
  const [progress, setProgress] = useState<Progress | null>(null);
  const controllerRef = useRef<AbortController | null>(null);
  useEffect(() => () => controllerRef.current?.abort(), []);

  async function runOperation<Value>(
    initialProgress: Progress,
    operation: (context: OperationContext<Progress>) => Promise<Value>,
  ): Promise<OperationOutcome<Value>> {
    if (controllerRef.current !== null) {
      return { status: 'cancelled' };
    }
    const controller = new AbortController();
    controllerRef.current = controller;
    let latestProgress = initialProgress;
    setProgress(initialProgress);
    const timer = setInterval(() => setProgress(latestProgress), PROGRESS_INTERVAL_MS);
    try {
      const value = await operation({
        signal: controller.signal,
        onProgress: (newProgress) => {
          latestProgress = newProgress;
        },
      });
      return { status: 'completed', value };
    } catch (error) {
      return controller.signal.aborted ? { status: 'cancelled' } : { status: 'failed', error };
    } finally {
      clearInterval(timer);
      controllerRef.current = null;
      setProgress(null);
    }
  }

  return { progress, runOperation, cancelOperation: () => controllerRef.current?.abort() };
}
