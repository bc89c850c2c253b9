export interface BatchLimits {
  maxLength: number;
  maxBytes: number;
}

/** Groups consecutive `items` within the limits. An item larger than `maxBytes` stays alone. */
export function splitIntoBatches<Item>(
  items: readonly Item[],
  { maxLength, maxBytes }: BatchLimits,
  getSizeBytes: (item: Item) => number,
): Item[][] {
  const batches: Item[][] = [];
  let batchBytes = 0;
  for (const item of items) {
    const batch = batches.at(-1);
    const sizeBytes = getSizeBytes(item);
    if (batch && batch.length < maxLength && batchBytes + sizeBytes <= maxBytes) {
      batch.push(item);
      batchBytes += sizeBytes;
    } else {
      batches.push([item]);
      batchBytes = sizeBytes;
    }
  }
  return batches;
}
