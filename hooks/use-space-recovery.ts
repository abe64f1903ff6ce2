import { useRef } from "react";
import { useTranslation } from "react-i18next";
import { useServices } from "@/lib/app-context";
import { confirmAction } from "@/lib/overlays";
import { runWithProgress } from "@/lib/run-with-progress";
import { hasErrorCode } from "@/models/app-error";
import { CACHE_KINDS } from "@/models/cache";
import { AbortError } from "@/utils/job";
import { useFormatters } from "./use-formatters";

/** Returns a function that runs a task and, if the disk is full, offers to clear the cache and run it again. */
export function useSpaceRecovery(): <Result>(task: () => Promise<Result>) => Promise<Result> {
  const { t } = useTranslation();
  const { formatBytes } = useFormatters();
  const { cacheCleaner } = useServices();
  const pendingOfferRef = useRef<Promise<void> | null>(null);

  async function offerToClearCache(diskFullError: unknown): Promise<void> {
    const usage = await cacheCleaner.measureCache();
    if (usage.total.bytes === 0) {
      throw diskFullError;
    }
    const isConfirmed = await confirmAction({
      title: t("cache.lowSpaceTitle"),
      message: t("cache.lowSpaceMessage", { size: formatBytes(usage.total.bytes) }),
      confirmLabel: t("cache.clearAndContinue"),
    });
    if (!isConfirmed) {
      throw new AbortError();
    }
    const { wasCancelled } = await runWithProgress(t("cache.clearing"), (options) =>
      cacheCleaner.clearCache(CACHE_KINDS, { ...options, usage }),
    );
    if (wasCancelled) {
      throw new AbortError();
    }
  }

  async function freeSpaceOrRethrow(error: unknown): Promise<void> {
    if (!hasErrorCode(error, "storage.errors.diskFull")) {
      throw error;
    }
    // Queued shutter presses fail together and share one dialog.
    if (!pendingOfferRef.current) {
      pendingOfferRef.current = offerToClearCache(error).finally(() => {
        pendingOfferRef.current = null;
      });
    }
    await pendingOfferRef.current;
  }

  return (task) => task().catch((error: unknown) => freeSpaceOrRethrow(error).then(task));
}
