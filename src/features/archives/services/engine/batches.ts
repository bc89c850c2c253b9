import { splitIntoBatches } from '../../../../lib/async';

/** Bounds the file handles and codec sessions that are open together. */
export const MAX_BATCH_LENGTH = 16;

/** A small file spends most of its time waiting for native calls, which overlap within a batch. */
export function batchFiles<Item>(
  items: readonly Item[],
  maxBytes: number,
  getSizeBytes: (item: Item) => number,
): Item[][] {
  return splitIntoBatches(items, { maxLength: MAX_BATCH_LENGTH, maxBytes }, getSizeBytes);
}
