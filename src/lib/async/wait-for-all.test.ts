import { waitForAll } from './wait-for-all';
import { yieldToEventLoop } from './yield-to-event-loop';

describe('waitForAll', () => {
  it('rejects only after the slower task has ended', async () => {
    let hasEnded = false;
    const slowTask = yieldToEventLoop().then(() => {
      hasEnded = true;
    });

    await expect(waitForAll([Promise.reject(new Error('failed')), slowTask])).rejects.toThrow(
      'failed',
    );

    expect(hasEnded).toBe(true);
  });
});
