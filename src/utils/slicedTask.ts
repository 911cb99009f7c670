import { yieldToEventLoop } from './yieldToEventLoop';

/** Long work that can be suspended. It yields the number of items processed since the last yield. */
export type SlicedTask<Result = void> = Generator<number, Result, undefined>;

/** Receives the completed fraction, from 0 to 1. */
export type ProgressListener = (fraction: number) => void;

const BATCH_SIZE = 100;
const TIME_SLICE_MS = 30;

export function* forEachBatch<Item>(
  items: readonly Item[],
  processBatch: (batch: Item[], startIndex: number) => void
): SlicedTask {
  for (let startIndex = 0; startIndex < items.length; startIndex += BATCH_SIZE) {
    const batch = items.slice(startIndex, startIndex + BATCH_SIZE);
    processBatch(batch, startIndex);
    yield batch.length;
  }
}

export function forEachItem<Item>(
  items: readonly Item[],
  processItem: (item: Item) => void
): SlicedTask {
  return forEachBatch(items, batch => batch.forEach(processItem));
}

export function* mapItems<Item, Result>(
  items: readonly Item[],
  mapItem: (item: Item, index: number) => Result
): SlicedTask<Result[]> {
  const results: Result[] = [];
  yield* forEachItem(items, item => results.push(mapItem(item, results.length)));
  return results;
}

export function runTaskSync<Result>(task: SlicedTask<Result>): Result {
  let step = task.next();
  while (!step.done) step = task.next();
  return step.value;
}

/** Runs `task` in time slices, and reports the number of items processed so far after each. */
export async function runTask<Result>(
  task: SlicedTask<Result>,
  onSliceEnd?: (processedCount: number) => void
): Promise<Result> {
  let processedCount = 0;
  let sliceStartMs = Date.now();
  let step = task.next();
  while (!step.done) {
    processedCount += step.value;
    if (Date.now() - sliceStartMs >= TIME_SLICE_MS) {
      onSliceEnd?.(processedCount);
      await yieldToEventLoop();
      sliceStartMs = Date.now();
    }
    step = task.next();
  }
  return step.value;
}
