/** Receives a fraction from 0 to 1. */
export type ProgressHandler = (fraction: number) => void;

/** A handler that maps 0 to 1 onto the range `start` to `end` of `onProgress`. */
export function scaleProgress(
  onProgress: ProgressHandler,
  start: number,
  end: number,
): ProgressHandler {
  return fraction => onProgress(start + fraction * (end - start));
}

/** Processes `items` in order. Each gets a share of `onProgress` that grows with its `eventCount`. */
export async function forEachWithProgress<Item extends { eventCount: number }>(
  items: Item[],
  onProgress: ProgressHandler,
  processItem: (item: Item, onItemProgress: ProgressHandler) => Promise<void>,
): Promise<void> {
  const totalWeight = items.reduce((sum, item) => sum + item.eventCount + 1, 0);
  let processedWeight = 0;
  for (const item of items) {
    const start = processedWeight / totalWeight;
    processedWeight += item.eventCount + 1;
    onProgress(start);
    await processItem(
      item,
      scaleProgress(onProgress, start, processedWeight / totalWeight),
    );
  }
}
