import { useEffect, useState } from "react";
import type { JobRequest } from "@/lib/overlays";

/** Cached items complete at once, so the rate is measured from after them. */
const WARM_UP_MS = 500;
const MIN_SAMPLE_MS = 1500;

/** Returns 0 until there is an estimate. */
export function useRemainingSeconds(progressStore: JobRequest["progressStore"]): number {
  const [remainingSeconds, setRemainingSeconds] = useState(0);
  useEffect(() => {
    const startTime = performance.now();
    let baseline: { time: number; completedCount: number } | undefined;
    return progressStore.subscribe(({ completedCount, totalCount }) => {
      const time = performance.now();
      if (!baseline || time - startTime < WARM_UP_MS) {
        baseline = { time, completedCount };
      } else if (time - baseline.time > MIN_SAMPLE_MS && completedCount > baseline.completedCount) {
        const msPerItem = (time - baseline.time) / (completedCount - baseline.completedCount);
        setRemainingSeconds(Math.ceil(((totalCount - completedCount) * msPerItem) / 1000));
      }
    });
  }, [progressStore]);
  return remainingSeconds;
}
