import type { CacheKind } from "@/models/cache";
import type { FileInfo } from "@/platform/file-system";
import { getKindsByDirectory } from "@/services/temp-files/cache-layout";
import { createTimeSlicer } from "@/utils/time-slicing";
import type { CacheDirectory } from "./cache-directory";

/** The index that Android's image library keeps beside its thumbnails and recreates at once. */
const THUMBNAIL_INDEX_FILE_NAME = "journal";

export interface CacheFile extends FileInfo {
  path: string;
  /** "system" marks a file outside the allow-list, which is never deleted. */
  kind: CacheKind | "system";
  wasLeased: boolean;
}

export interface CacheScan {
  filesByPath: Map<string, CacheFile>;
  /** The directories inside the known directories, children first. */
  subdirectories: { path: string; kind: CacheKind }[];
}

/**
 * Lists the files in the cache. A temporary file grows only under a lease, so one that `knownFiles` records
 * as unleased still has that size, and its blocking getFileInfo call is skipped.
 */
export async function scanCache(
  cacheDirectory: CacheDirectory,
  isLeased: (path: string) => boolean,
  knownFiles?: ReadonlyMap<string, CacheFile>,
): Promise<CacheScan> {
  const kindsByDirectory = getKindsByDirectory(cacheDirectory.thumbnailDirectoryPath);
  const thumbnailIndexPath = `${cacheDirectory.thumbnailDirectoryPath}/${THUMBNAIL_INDEX_FILE_NAME}`;
  const yieldIfSliceElapsed = createTimeSlicer();
  const scan: CacheScan = { filesByPath: new Map(), subdirectories: [] };

  async function scanFile(path: string, kind: CacheFile["kind"]): Promise<void> {
    const knownFile = knownFiles?.get(path);
    if (knownFile && !knownFile.wasLeased) {
      scan.filesByPath.set(path, knownFile);
      return;
    }
    const wasLeased = isLeased(path);
    const fileInfo = await cacheDirectory.getFileInfo(path).catch(() => null);
    if (fileInfo) {
      scan.filesByPath.set(path, { path, kind, wasLeased, bytes: fileInfo.bytes, modifiedAt: fileInfo.modifiedAt });
    }
  }

  async function scanDirectory(directoryPath: string, parentKind: CacheFile["kind"]): Promise<void> {
    const kind = kindsByDirectory.get(directoryPath) ?? parentKind;
    // The system denies access to some of its own entries.
    const entries = await cacheDirectory.listDirectory(directoryPath).catch(() => []);
    for (const { name, isDirectory } of entries) {
      const path = directoryPath ? `${directoryPath}/${name}` : name;
      await (isDirectory ? scanDirectory(path, kind) : scanFile(path, path === thumbnailIndexPath ? "system" : kind));
      await yieldIfSliceElapsed();
    }
    if (kind !== "system" && !kindsByDirectory.has(directoryPath)) {
      scan.subdirectories.push({ path: directoryPath, kind });
    }
  }

  await scanDirectory("", "system");
  return scan;
}
