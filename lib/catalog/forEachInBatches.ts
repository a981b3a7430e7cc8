/** Leaves part of a 16 ms frame for touches and rendering. */
const BATCH_DURATION_MS = 10;

/** Calls `processItem` for each item, and yields to the event loop between batches that are sized by time. */
export async function forEachInBatches<Item>(
  items: Item[],
  processItem: (item: Item, index: number) => void,
): Promise<void> {
  let batchStartTime = performance.now();
  for (const [index, item] of items.entries()) {
    if (performance.now() - batchStartTime >= BATCH_DURATION_MS) {
      await new Promise((resolve) => setTimeout(resolve, 0));
      batchStartTime = performance.now();
    }
    processItem(item, index);
  }
}
