import { yieldToEventLoop } from '../../../../lib/async';
import { splitIntoBatches, waitForAll } from './batches';

describe('splitIntoBatches', () => {
  it('groups consecutive items up to maxBytes, and leaves a larger one alone', () => {
    const batches = splitIntoBatches([4, 6, 1, 11, 0, 2], 10, (sizeBytes) => sizeBytes);

    expect(batches).toEqual([[4, 6], [1], [11], [0, 2]]);
  });

  it('puts at most 16 items in a batch', () => {
    const batches = splitIntoBatches(Array.from({ length: 40 }), 10, () => 0);

    expect(batches.map(({ length }) => length)).toEqual([16, 16, 8]);
  });
});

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
