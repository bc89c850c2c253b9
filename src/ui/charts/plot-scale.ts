export interface PlotPoint {
  /** 0 at the left edge, 1 at the right edge. */
  position: number;
  value: number;
}

export interface ValueRange {
  min: number;
  max: number;
}

/** Returns a range around the values of `points`, with room for the marker and the area fill. */
export function getValueRange(points: readonly PlotPoint[]): ValueRange {
  const values = points.map(({ value }) => value);
  const min = Math.min(...values);
  const max = Math.max(...values);
  const span = max - min || 1;
  return { min: min - span * 0.3, max: max + span * 0.12 };
}

/** Returns two to five round values inside `range`. */
export function listGridValues({ min, max }: ValueRange): number[] {
  const minStep = (max - min) / 5;
  const magnitude = 10 ** Math.floor(Math.log10(minStep));
  const step = magnitude * ([1, 2, 5].find((factor) => factor * magnitude >= minStep) ?? 10);
  const firstIndex = Math.ceil(min / step);
  const valueCount = Math.floor(max / step) - firstIndex + 1;
  return Array.from({ length: valueCount }, (_, index) => (firstIndex + index) * step);
}

export function getPlotY(value: number, { min, max }: ValueRange, height: number): number {
  return ((max - value) / (max - min)) * height;
}

export function findNearestIndex(points: readonly PlotPoint[], position: number): number {
  const distances = points.map((point) => Math.abs(point.position - position));
  return distances.indexOf(Math.min(...distances));
}
