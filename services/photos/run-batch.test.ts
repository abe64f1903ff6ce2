import { expect, it } from "vitest";
import { sleep } from "@/utils/time-slicing";
import { runBatch } from "./run-batch";

it.each([
  [{}, 1],
  [{ concurrency: 2 }, 2],
])("with the options %j, processes %i items at a time", async (options, expected) => {
  let activeCount = 0;
  let maxActiveCount = 0;

  await runBatch([1, 2, 3, 4], String, options, async () => {
    maxActiveCount = Math.max(maxActiveCount, ++activeCount);
    await sleep(5);
    activeCount--;
  });

  expect(maxActiveCount).toBe(expected);
});
