import { memoizeByIdentity } from './memoize-by-identity';

describe('memoizeByIdentity', () => {
  it('returns the cached value for the same key object', () => {
    const copyRecord = memoizeByIdentity((record) => ({ ...record }));
    const record = { title: 'A' };

    expect(copyRecord(record)).toBe(copyRecord(record));
  });

  it('computes a new value for an equal but distinct key object', () => {
    const copyRecord = memoizeByIdentity((record) => ({ ...record }));

    expect(copyRecord({ title: 'A' })).not.toBe(copyRecord({ title: 'A' }));
  });
});
