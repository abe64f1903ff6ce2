import { keepPreviousData, useQuery, type UseQueryResult } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { usePlatform, useServices, useStores } from "@/lib/app-context";
import { showToast } from "@/lib/toast";
import type { CacheKind } from "@/models/cache";
import type { DiskSpace } from "@/platform/file-system";
import type { CacheUsage } from "@/services/cache/cache-usage";
import { type Action, useAction } from "./use-action";
import { useFormatters } from "./use-formatters";
import { useJobRunner } from "./use-job-runner";

export function useCacheUsage(): {
  usageQuery: UseQueryResult<CacheUsage & DiskSpace>;
  clearCache: Action<[readonly CacheKind[]]>;
} {
  const { t } = useTranslation();
  const { formatBytes } = useFormatters();
  const { fileSystem, haptics } = usePlatform();
  const { cacheCleaner } = useServices();
  const runJob = useJobRunner();
  const lastResult = useStore(useStores().cacheStore, (state) => state.lastResult);
  const usageQuery = useQuery({
    // Every result, including an automatic one, starts a new measurement.
    queryKey: ["cache-usage", lastResult],
    queryFn: async () => ({ ...(await cacheCleaner.measureCache()), ...(await fileSystem.getDiskSpace()) }),
    placeholderData: keepPreviousData,
    // Otherwise a visit would first show the previous visit's figures.
    gcTime: 0,
  });

  const clearCache = useAction(async (kinds: readonly CacheKind[]) => {
    const { freed } = await runJob(t("cache.clearing"), (options) =>
      cacheCleaner.clearCache(kinds, { ...options, usage: usageQuery.data }),
    );
    haptics.playFeedback("success");
    showToast(t("cache.freedToast", { size: formatBytes(freed.bytes) }));
  });

  return { usageQuery, clearCache };
}
