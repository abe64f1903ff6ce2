import { type DirectoryEntry, type FileInfo, type FileRef, toCacheRef } from "@/platform/file-system";
import type { Platform } from "@/platform/platform";

/** The cleaner's only access to the disk. Its paths are relative to the cache and cannot leave it. */
export interface CacheDirectory {
  thumbnailDirectoryPath: string;
  listDirectory(path: string): Promise<DirectoryEntry[]>;
  getFileInfo(path: string): Promise<FileInfo | null>;
  deleteFile(path: string): Promise<void>;
  deleteEmptyDirectory(path: string): Promise<void>;
  clearThumbnails(): Promise<void>;
}

function resolveCachePath(path: string): FileRef {
  if (/^\/|(^|\/)\.\.(\/|$)/.test(path)) {
    throw new Error(`path "${path}" is outside the cache directory`);
  }
  return toCacheRef(path);
}

export function createCacheDirectory({
  fileSystem,
  thumbnailCache,
}: Pick<Platform, "fileSystem" | "thumbnailCache">): CacheDirectory {
  return {
    thumbnailDirectoryPath: thumbnailCache.directoryPath,
    listDirectory: async (path) => fileSystem.listDirectory(resolveCachePath(path)),
    getFileInfo: async (path) => fileSystem.getFileInfo(resolveCachePath(path)),
    deleteFile: async (path) => fileSystem.deleteFile(resolveCachePath(path)),
    deleteEmptyDirectory: async (path) => fileSystem.deleteEmptyDirectory(resolveCachePath(path)),
    clearThumbnails: () => thumbnailCache.clearThumbnails(),
  };
}
