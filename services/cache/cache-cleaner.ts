import { noop, partition } from "lodash-es";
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

interface ClearOptions extends JobOptions {
  /** The measurement that the user has just seen. Its files are not measured a second time. */
  usage?: CacheUsage;
}

export interface CacheCleaner {
  measureCache(): Promise<CacheUsage>;
  /** Aborting stops the deletion and still reports what was freed. */
  clearCache(kinds: readonly CacheKind[], options?: ClearOptions): Promise<ClearResult>;
  /** Applies the age and size limits. */
  enforceLimits(): Promise<void>;
}

interface Dependencies extends Pick<Stores, "cacheStore"> {
  cacheDirectory: CacheDirectory;
  clock: Clock;
  isLeased: (path: string) => boolean;
}

export function createCacheCleaner({ cacheDirectory, cacheStore, clock, isLeased }: Dependencies): CacheCleaner {
  const runSerially = pLimit(1);

  /** Ignores rejections: the scan that follows shows what is still on disk. */
  async function deleteFiles(
    files: CacheFile[],
    { signal, onProgress }: JobOptions,
  ): Promise<{ attemptedFiles: CacheFile[]; leasedFiles: CacheFile[] }> {
    const yieldIfSliceElapsed = createTimeSlicer();
    const [thumbnails, otherFiles] = partition(files, (file) => file.kind === "thumbnails");
    const leasedFiles: CacheFile[] = [];
    let attemptedFiles: CacheFile[] = [];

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
    return { attemptedFiles, leasedFiles };
  }

  async function deleteEmptyDirectories(scan: CacheScan, kinds: CacheKind[], { signal }: JobOptions): Promise<void> {
    const yieldIfSliceElapsed = createTimeSlicer();
    for (const { path, kind } of scan.subdirectories) {
      // The image library manages its own directories.
      if (kind !== "thumbnails" && kinds.includes(kind) && !signal?.aborted && !isLeased(path)) {
        await cacheDirectory.deleteEmptyDirectory(path).catch(noop);
        await yieldIfSliceElapsed();
      }
    }
  }

  async function clearFiles(
    scan: CacheScan,
    files: CacheFile[],
    request: Pick<ClearResult, "kinds" | "isAutomatic">,
    options: JobOptions,
  ): Promise<ClearResult> {
    const { attemptedFiles, leasedFiles } = await deleteFiles(files, options);
    await deleteEmptyDirectories(scan, request.kinds, options);

    // Forgetting the attempted files makes the second scan measure those that remain.
    attemptedFiles.forEach((file) => scan.filesByPath.delete(file.path));
    const remainingFiles = (await scanCache(cacheDirectory, isLeased, scan.filesByPath)).filesByPath;
    // A file that was deleted and has already been regenerated has a new modification time.
    const [failedFiles, freedFiles] = partition(
      attemptedFiles,
      (file) => remainingFiles.get(file.path)?.modifiedAt === file.modifiedAt,
    );
    const lastResult = {
      ...request,
      freed: sumFiles(freedFiles),
      inUse: sumFiles(leasedFiles),
      failed: sumFiles(failedFiles),
      wasCancelled: attemptedFiles.length + leasedFiles.length < files.length,
      finishedAt: new Date(clock.getCurrentTime()).toISOString(),
    };
    cacheStore.updateState({ lastResult });
    return lastResult;
  }

  async function clearCache(kinds: readonly CacheKind[], options: ClearOptions): Promise<ClearResult> {
    const scan = await scanCache(cacheDirectory, isLeased, options.usage?.filesByPath);
    const files = [...scan.filesByPath.values()].filter((file) => file.kind !== "system" && kinds.includes(file.kind));
    return clearFiles(scan, files, { kinds: [...kinds], isAutomatic: false }, options);
  }

  async function enforceLimits(): Promise<void> {
    const limits = cacheStore.getState();
    if (limits.maxAgeDays === null && limits.maxBytes === null) {
      return;
    }
    const scan = await scanCache(cacheDirectory, isLeased);
    const appFiles = [...scan.filesByPath.values()].filter((file) => file.kind !== "system");
    const files = selectFilesToEvict(appFiles, limits, clock.getCurrentTime());
    if (files.length > 0) {
      const kinds = CACHE_KINDS.filter((kind) => files.some((file) => file.kind === kind));
      await clearFiles(scan, files, { kinds, isAutomatic: true }, {});
    }
  }

  return {
    measureCache: async () => summarizeCache(await scanCache(cacheDirectory, isLeased), clock.getCurrentTime()),
    clearCache: (kinds, options = {}) => runSerially(() => clearCache(kinds, options)),
    enforceLimits: () => runSerially(enforceLimits),
  };
}
