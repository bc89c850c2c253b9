import { setTimeout as sleep } from 'node:timers/promises';

import { FetchError, ofetch } from 'ofetch';

const MAX_ATTEMPT_COUNT = 3;

export interface RequestPolicy {
  /** For each attempt, including its body. */
  timeoutMs: number;
  retryDelayMs: number;
}

export function getHttpStatus(error: unknown): number | undefined {
  return error instanceof FetchError ? error.status : undefined;
}

async function fetchOnce(url: string, timeoutMs: number, signal: AbortSignal): Promise<unknown> {
  // On Node 20, an AbortSignal.timeout that only AbortSignal.any refers to is garbage-collected.
  const timeout = new AbortController();
  const timer = setTimeout(
    () => timeout.abort(new Error(`timeout after ${timeoutMs} ms`)),
    timeoutMs,
  );
  try {
    return await ofetch(url, { retry: false, signal: AbortSignal.any([signal, timeout.signal]) });
  } finally {
    clearTimeout(timer);
  }
}

/**
 * Retries a timeout, a network error and a 5xx status. A 4xx status is final, so a 429 waits for
 * the next refresh. ofetch's own retry can't be aborted and reuses the expired timeout.
 */
export async function fetchJson(
  url: string,
  { timeoutMs, retryDelayMs }: RequestPolicy,
  signal: AbortSignal,
): Promise<unknown> {
  for (let attemptNumber = 1; ; attemptNumber += 1) {
    try {
      return await fetchOnce(url, timeoutMs, signal);
    } catch (error) {
      const isRetryable = (getHttpStatus(error) ?? 500) >= 500;
      if (!isRetryable || attemptNumber === MAX_ATTEMPT_COUNT) {
        throw error;
      }
      await sleep(retryDelayMs, undefined, { signal });
    }
  }
}
