import { TIME_SLICE_MS } from './time-slicer.ts';
import { yieldToEventLoop } from './yield-to-event-loop.ts';

export interface BatchOptions {
  /** Receives the processed fraction, 0 to 1, after each batch. */
  onProgress?(fraction: number): void;
}

/** Calls `processItem` for each item, and yields to the event loop between timed batches. */
export async function runInBatches<Item>(
  items: readonly Item[],
  processItem: (item: Item, index: number) => void,
  { onProgress }: BatchOptions = {},
): Promise<void> {
  let batchEndMs = Date.now() + TIME_SLICE_MS;
  for (const [index, item] of items.entries()) {
    processItem(item, index);
    if (Date.now() >= batchEndMs) {
      onProgress?.((index + 1) / items.length);
      await yieldToEventLoop();
      batchEndMs = Date.now() + TIME_SLICE_MS;
    }
  }
  onProgress?.(1);
}
