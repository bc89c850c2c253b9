/** Resolves in a later macrotask, so that pending touches and frames are handled first. */
export function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}
