import { createScanFilter } from './scan-filter.ts';

/** Each detection is its content, its time in milliseconds, and whether a result is open. */
function filterDetections(...detections: [string, number, boolean?][]): string[] {
  const filter = createScanFilter();
  return detections
    .filter(([content, nowMs, isBusy = false]) =>
      filter.acceptDetection(content, { nowMs, isBusy }),
    )
    .map(([content, nowMs]) => `${content}@${nowMs}`);
}

describe('createScanFilter', () => {
  it('accepts a code that stays in view once', () => {
    expect(filterDetections(['a', 0], ['a', 1500], ['a', 3000])).toEqual(['a@0']);
  });

  it('accepts a code again after two seconds out of view', () => {
    expect(filterDetections(['a', 0], ['a', 2000])).toEqual(['a@0', 'a@2000']);
  });

  it('accepts each of two codes in view once', () => {
    expect(filterDetections(['a', 0], ['b', 100], ['a', 200], ['b', 300])).toEqual([
      'a@0',
      'b@100',
    ]);
  });

  it('accepts a code that appeared behind an open result once the result is closed', () => {
    expect(filterDetections(['b', 0, true], ['b', 100])).toEqual(['b@100']);
  });

  it('does not repeat a code that came back into view behind its open result', () => {
    expect(filterDetections(['a', 0], ['a', 60_000, true], ['a', 60_500])).toEqual(['a@0']);
  });
});
