import { splitIntoBatches } from './split-into-batches';

describe('splitIntoBatches', () => {
  const limits = { maxLength: 16, maxBytes: 10 };

  it('groups consecutive items up to maxBytes, and leaves a larger one alone', () => {
    const batches = splitIntoBatches([4, 6, 1, 11, 0, 2], limits, (sizeBytes) => sizeBytes);

    expect(batches).toEqual([[4, 6], [1], [11], [0, 2]]);
  });

  it('puts at most maxLength items in a batch', () => {
    const batches = splitIntoBatches(Array.from({ length: 40 }), limits, () => 0);

    expect(batches.map(({ length }) => length)).toEqual([16, 16, 8]);
  });
});
