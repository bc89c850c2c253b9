export const MS_PER_MINUTE = 60_000;
export const MS_PER_HOUR = 3_600_000;
export const MS_PER_DAY = 86_400_000;

/** Returns the UTC date of `instantMs` as `YYYY-MM-DD`. */
export function toUtcDate(instantMs: number): string {
  return new Date(instantMs).toISOString().slice(0, 10);
}
