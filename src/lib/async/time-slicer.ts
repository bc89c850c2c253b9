import { yieldToEventLoop } from './yield-to-event-loop.ts';

/** Short enough for a touch to feel immediate, and long enough that yielding costs little. */
export const TIME_SLICE_MS = 40;

/**
 * Returns a function for a long loop to await. It yields to the event loop once per time slice,
 * because a React Native timer waits for the next frame, which is too slow for every iteration.
 */
export function createTimeSlicer(): () => Promise<void> {
  let sliceStartMs = performance.now();
  return async () => {
    if (performance.now() - sliceStartMs >= TIME_SLICE_MS) {
      await yieldToEventLoop();
      sliceStartMs = performance.now();
    }
  };
}
