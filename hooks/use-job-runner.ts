import { type Job, runWithProgress } from "@/lib/run-with-progress";
import { useSpaceRecovery } from "./use-space-recovery";

/** Returns a function that runs a job with progress, and offers to clear the cache if the disk is full. */
export function useJobRunner(): <Result>(title: string, job: Job<Result>) => Promise<Result> {
  const runWithSpaceRecovery = useSpaceRecovery();
  return (title, job) => runWithSpaceRecovery(() => runWithProgress(title, job));
}
