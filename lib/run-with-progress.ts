import { throttle } from "lodash-es";
import { createStore } from "zustand/vanilla";
import type { JobOptions, JobProgress } from "@/utils/job";
import { sleep } from "@/utils/time-slicing";
import { addOverlay } from "./overlays";

const PROGRESS_INTERVAL_MS = 200;

export type Job<Result> = (options: Required<JobOptions>) => Promise<Result>;

/** Runs `job` behind a progress dialog with Cancel. */
export async function runWithProgress<Result>(title: string, job: Job<Result>): Promise<Result> {
  const abortController = new AbortController();
  const progressStore = createStore<JobProgress>(() => ({ completedCount: 0, totalCount: 0 }));
  const onProgress = throttle((progress: JobProgress) => progressStore.setState(progress), PROGRESS_INTERVAL_MS);
  const removeOverlay = addOverlay({
    kind: "job",
    request: { title, progressStore, onCancel: () => abortController.abort() },
  });
  try {
    // Lets the dialog appear before the job's first blocking call.
    await sleep(0);
    return await job({ signal: abortController.signal, onProgress });
  } finally {
    removeOverlay();
  }
}
