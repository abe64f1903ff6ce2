import pMap from "p-map";
import type { SkippedItem } from "@/models/app-error";
import type { JobOptions } from "@/utils/job";
import { createTimeSlicer } from "@/utils/time-slicing";

export interface BatchResult {
  succeededCount: number;
  skippedItems: SkippedItem[];
}

/** Processes `concurrency` items at a time. A failure skips its item, and aborting keeps what is finished. */
export async function runBatch<Item>(
  items: readonly Item[],
  getName: (item: Item) => string,
  { signal, onProgress, concurrency = 1 }: JobOptions & { concurrency?: number },
  processItem: (item: Item) => Promise<void>,
): Promise<BatchResult> {
  const yieldIfSliceElapsed = createTimeSlicer();
  const result: BatchResult = { succeededCount: 0, skippedItems: [] };

  async function runItem(item: Item): Promise<void> {
    onProgress?.({ completedCount: result.succeededCount + result.skippedItems.length, totalCount: items.length });
    await yieldIfSliceElapsed();
    if (signal?.aborted) {
      return;
    }
    try {
      await processItem(item);
      result.succeededCount++;
    } catch (error) {
      result.skippedItems.push({ name: getName(item), error });
    }
  }

  await pMap(items, runItem, { concurrency });
  return result;
}
