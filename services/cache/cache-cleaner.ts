import { noop, partition, uniq } from "lodash-es";
import pLimit from "p-limit";
import { CACHE_KINDS, type CacheKind, type ClearResult } from "@/models/cache";
import type { Clock } from "@/platform/clock";
import type { Stores } from "@/store/stores";
import type { JobOptions } from "@/utils/job";
import { createTimeSlicer } from "@/utils/time-slicing";
import type { CacheDirectory } from "./cache-directory";
import { type CacheUsage, sumFiles, summarizeCache } from "./cache-usage";
import { selectFilesToEvict } from "./eviction-policy";
import { type CacheFile, type CacheScan, scanCache } from "./scan-cache";

export interface CacheCleaner {
  measureCache(): Promise<CacheUsage>;
  /** Aborting stops the deletion and still reports what was freed. */
  clearCache(kinds: readonly CacheKind[], options?: JobOptions): Promise<ClearResult>;
  /** Applies the age and size limits. */
  enforceLimits(): Promise<void>;
}

interface Dependencies extends Pick<Stores, "cacheStore"> {
  cacheDirectory: CacheDirectory;
  clock: Clock;
  isLeased: (path: string) => boolean;
}

type DeletionOutcome = Pick<ClearResult, "freed" | "inUse" | "failed" | "wasCancelled">;

export function createCacheCleaner({ cacheDirectory, cacheStore, clock, isLeased }: Dependencies): CacheCleaner {
  const runSerially = pLimit(1);

  async function deleteFiles(
    scan: CacheScan,
    files: CacheFile[],
    { signal, onProgress }: JobOptions,
  ): Promise<DeletionOutcome> {
    const yieldIfSliceElapsed = createTimeSlicer();
    const [thumbnails, otherFiles] = partition(files, (file) => file.kind === "thumbnails");
    const leasedFiles: CacheFile[] = [];
    let attemptedFiles: CacheFile[] = [];

    // Rejections are ignored throughout: the second scan shows what is still on disk.
    if (thumbnails.length > 0 && !signal?.aborted) {
      await cacheDirectory.clearThumbnails().catch(noop);
      attemptedFiles = thumbnails;
    }
    for (const file of otherFiles) {
      if (signal?.aborted) {
        break;
      }
      // Checked immediately before each deletion, because a job can start during the loop.
      if (isLeased(file.path)) {
        leasedFiles.push(file);
      } else {
        await cacheDirectory.deleteFile(file.path).catch(noop);
        attemptedFiles.push(file);
      }
      onProgress?.({ completedCount: attemptedFiles.length + leasedFiles.length, totalCount: files.length });
      await yieldIfSliceElapsed();
    }
    for (const path of scan.jobDirectoryPaths) {
      if (!signal?.aborted && !isLeased(path)) {
        await cacheDirectory.deleteEmptyDirectory(path).catch(noop);
        await yieldIfSliceElapsed();
      }
    }

    // A file that was deleted and has already been regenerated has a new modification time.
    const remainingTimes = new Map((await scanCache(cacheDirectory)).files.map((file) => [file.path, file.modifiedAt]));
    const [failedFiles, freedFiles] = partition(
      attemptedFiles,
      (file) => remainingTimes.get(file.path) === file.modifiedAt,
    );
    return {
      freed: sumFiles(freedFiles),
      inUse: sumFiles(leasedFiles),
      failed: sumFiles(failedFiles),
      wasCancelled: attemptedFiles.length + leasedFiles.length < files.length,
    };
  }

  function recordResult(result: Omit<ClearResult, "finishedAt">): ClearResult {
    const lastResult = { ...result, finishedAt: new Date(clock.getCurrentTime()).toISOString() };
    cacheStore.updateState({ lastResult });
    return lastResult;
  }

  async function clearCache(kinds: readonly CacheKind[], options: JobOptions): Promise<ClearResult> {
    const scan = await scanCache(cacheDirectory);
    const files = scan.files.filter((file) => file.kind !== "system" && kinds.includes(file.kind));
    return recordResult({ ...(await deleteFiles(scan, files, options)), kinds: [...kinds], isAutomatic: false });
  }

  async function enforceLimits(): Promise<void> {
    const limits = cacheStore.getState();
    if (limits.maxAgeDays === null && limits.maxBytes === null) {
      return;
    }
    const scan = await scanCache(cacheDirectory);
    const knownFiles = scan.files.filter((file) => file.kind !== "system");
    const files = selectFilesToEvict(knownFiles, limits, clock.getCurrentTime(), isLeased);
    if (files.length > 0) {
      const evictedKinds = uniq(files.map((file) => file.kind));
      const kinds = CACHE_KINDS.filter((kind) => evictedKinds.includes(kind));
      recordResult({ ...(await deleteFiles(scan, files, {})), kinds, isAutomatic: true });
    }
  }

  return {
    measureCache: async () => summarizeCache((await scanCache(cacheDirectory)).files, clock.getCurrentTime()),
    clearCache: (kinds, options = {}) => runSerially(() => clearCache(kinds, options)),
    enforceLimits: () => runSerially(enforceLimits),
  };
}
