/** Hides the latency of a native call, and stays far below a device's limit on open files. */
const BATCH_SIZE = 32;

export async function forEachConcurrently<Item>(
  items: readonly Item[],
  task: (item: Item) => Promise<void>,
): Promise<void> {
  for (let startIndex = 0; startIndex < items.length; startIndex += BATCH_SIZE) {
    await Promise.all(items.slice(startIndex, startIndex + BATCH_SIZE).map(task));
  }
}
