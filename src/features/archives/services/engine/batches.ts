/** Bounds the file handles and codec sessions that are open together. */
export const MAX_BATCH_LENGTH = 16;

/**
 * Groups consecutive `items` whose sizes sum to at most `maxBytes`; a larger item stays alone. A
 * small file spends most of its time waiting for native calls, which overlap within a batch.
 */
export function splitIntoBatches<Item>(
  items: readonly Item[],
  maxBytes: number,
  getSizeBytes: (item: Item) => number,
): Item[][] {
  const batches: Item[][] = [];
  let batchBytes = 0;
  for (const item of items) {
    const batch = batches.at(-1);
    const sizeBytes = getSizeBytes(item);
    if (batch && batch.length < MAX_BATCH_LENGTH && batchBytes + sizeBytes <= maxBytes) {
      batch.push(item);
      batchBytes += sizeBytes;
    } else {
      batches.push([item]);
      batchBytes = sizeBytes;
    }
  }
  return batches;
}

/** Like `Promise.all`, but rejects only after every task has ended, so that cleanup races none. */
export async function waitForAll<Result>(tasks: Promise<Result>[]): Promise<Result[]> {
  await Promise.allSettled(tasks);
  return Promise.all(tasks);
}
