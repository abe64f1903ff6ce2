import type { CacheKind } from "@/models/cache";
import type { FileInfo } from "@/platform/file-system";
import { isJobDirectoryName, listKnownDirectories } from "@/services/temp-files/cache-layout";
import { createTimeSlicer } from "@/utils/time-slicing";
import type { CacheDirectory } from "./cache-directory";

/** Bounds the walk of the system's directories, where a link could form a cycle. */
const MAX_DEPTH = 10;
/** The index that Android's image library keeps beside its thumbnails and recreates at once. */
const THUMBNAIL_INDEX_FILE_NAME = "journal";

export interface CacheFile extends FileInfo {
  path: string;
  /** "system" marks a file outside the allow-list, which is never deleted. */
  kind: CacheKind | "system";
}

export interface CacheScan {
  files: CacheFile[];
  jobDirectoryPaths: string[];
}

/**
 * Lists the files in the cache. The phone's API does not identify symbolic links, so inside a known directory
 * the scan enters only the job directories that the app itself names.
 */
export async function scanCache(cacheDirectory: CacheDirectory): Promise<CacheScan> {
  const knownDirectories = new Map(
    listKnownDirectories(cacheDirectory.thumbnailDirectoryPath).map((directory) => [directory.path, directory]),
  );
  const yieldIfSliceElapsed = createTimeSlicer();
  const scan: CacheScan = { files: [], jobDirectoryPaths: [] };

  async function scanDirectory(directoryPath: string, inheritedKind: CacheFile["kind"], depth: number): Promise<void> {
    const knownDirectory = knownDirectories.get(directoryPath);
    const kind = knownDirectory?.kind ?? inheritedKind;
    // The system denies access to some of its own directories.
    const entries = await cacheDirectory.listDirectory(directoryPath).catch(() => []);
    for (const { name, isDirectory } of entries) {
      const path = directoryPath ? `${directoryPath}/${name}` : name;
      if (!isDirectory) {
        const fileInfo = await cacheDirectory.getFileInfo(path);
        const isIndexFile = kind === "thumbnails" && name === THUMBNAIL_INDEX_FILE_NAME;
        if (fileInfo) {
          scan.files.push({
            path,
            kind: isIndexFile ? "system" : kind,
            bytes: fileInfo.bytes,
            modifiedAt: fileInfo.modifiedAt,
          });
        }
      } else if (knownDirectory?.hasJobDirectories && isJobDirectoryName(name)) {
        scan.jobDirectoryPaths.push(path);
        await scanDirectory(path, kind, depth + 1);
      } else if (kind === "system" && depth < MAX_DEPTH) {
        await scanDirectory(path, kind, depth + 1);
      }
      await yieldIfSliceElapsed();
    }
  }

  await scanDirectory("", "system", 0);
  return scan;
}
