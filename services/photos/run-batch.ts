import type { SkippedItem } from "@/models/app-error";
import type { JobOptions } from "@/utils/job";
import { createTimeSlicer } from "@/utils/time-slicing";

export interface BatchResult {
  succeededCount: number;
  skippedItems: SkippedItem[];
}

/** Processes the items one at a time. A failure skips its item, and aborting keeps what is finished. */
export async function runBatch<Item>(
  items: readonly Item[],
  getName: (item: Item) => string,
  { signal, onProgress }: JobOptions,
  processItem: (item: Item) => Promise<void>,
): Promise<BatchResult> {
  const yieldIfSliceElapsed = createTimeSlicer();
  const result: BatchResult = { succeededCount: 0, skippedItems: [] };
  for (const [index, item] of items.entries()) {
    onProgress?.({ completedCount: index, totalCount: items.length });
    await yieldIfSliceElapsed();
    if (signal?.aborted) {
      break;
    }
    try {
      await processItem(item);
      result.succeededCount++;
    } catch (error) {
      result.skippedItems.push({ name: getName(item), error });
    }
  }
  return result;
}
