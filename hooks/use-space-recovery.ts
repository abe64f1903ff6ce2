import { useTranslation } from "react-i18next";
import { useServices } from "@/lib/app-context";
import { confirmAction } from "@/lib/overlays";
import { hasErrorCode } from "@/models/app-error";
import { CACHE_KINDS } from "@/models/cache";
import { AbortError } from "@/utils/job";
import { useFormatters } from "./use-formatters";

/** Returns a function that runs a task and, if the disk is full, offers to clear the cache and run it again. */
export function useSpaceRecovery(): <Result>(task: () => Promise<Result>) => Promise<Result> {
  const { t } = useTranslation();
  const { formatBytes } = useFormatters();
  const { cacheCleaner } = useServices();

  async function freeSpaceOrRethrow(error: unknown): Promise<void> {
    const cacheBytes = hasErrorCode(error, "storage.errors.diskFull")
      ? (await cacheCleaner.measureCache()).total.bytes
      : 0;
    if (cacheBytes === 0) {
      throw error;
    }
    const isConfirmed = await confirmAction({
      title: t("cache.lowSpaceTitle"),
      message: t("cache.lowSpaceMessage", { size: formatBytes(cacheBytes) }),
      confirmLabel: t("cache.clearAndContinue"),
    });
    if (!isConfirmed) {
      throw new AbortError();
    }
    await cacheCleaner.clearCache(CACHE_KINDS);
  }

  return (task) => task().catch((error: unknown) => freeSpaceOrRethrow(error).then(task));
}
