import { findNearestIndex, getValueRange, listGridValues } from './plot-scale';

describe('plot scale', () => {
  it('lists round grid values inside the range', () => {
    expect(listGridValues({ min: 266.1, max: 282.9 })).toEqual([270, 275, 280]);
  });

  it('gives a flat series a range with height', () => {
    const range = getValueRange([
      { position: 0, value: 280 },
      { position: 1, value: 280 },
    ]);

    expect(range).toEqual({ min: 279.7, max: 280.12 });
  });

  it('finds the nearest of unevenly spaced points', () => {
    const points = [0, 0.1, 1].map((position) => ({ position, value: 1 }));

    expect(findNearestIndex(points, 0.5)).toBe(1);
  });
});
