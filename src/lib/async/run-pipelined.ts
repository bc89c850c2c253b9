import { waitForAll } from './wait-for-all.ts';

type FinishItem = () => Promise<void>;

/**
 * Runs the functions that `prepareItem` returns in order, each one while the next item is being
 * prepared. After a failure it starts nothing more, and rejects once nothing is running.
 */
export async function runPipelined<Item>(
  items: readonly Item[],
  prepareItem: (item: Item) => Promise<FinishItem>,
): Promise<void> {
  let finishPrevious: FinishItem = async () => undefined;
  for (const item of items) {
    const finishing = finishPrevious();
    const preparing = prepareItem(item);
    await waitForAll<unknown>([finishing, preparing]);
    finishPrevious = await preparing;
  }
  await finishPrevious();
}
