import type { TempFileService } from "@/services/temp-files/temp-file-service";
import { runInBackground } from "@/utils/run-in-background";
import type { CacheCleaner } from "./cache-cleaner";

export const IDLE_CHECK_INTERVAL_MS = 8000;

/** Applies the cache limits once, at the first check that finds no running job. Returns the function that cancels it. */
export function scheduleAutomaticCleaning(
  cacheCleaner: Pick<CacheCleaner, "enforceLimits">,
  tempFileService: Pick<TempFileService, "hasActiveLease">,
): () => void {
  const timer = setInterval(() => {
    if (!tempFileService.hasActiveLease()) {
      clearInterval(timer);
      runInBackground("enforceLimits", cacheCleaner.enforceLimits());
    }
  }, IDLE_CHECK_INTERVAL_MS);
  return () => clearInterval(timer);
}
