import { groupBy, orderBy, sum, sumBy } from "lodash-es";
import { IMAGE_FORMATS, type Photo } from "@/models/photo";
import { type DiskSpace, toDocumentRef } from "@/platform/file-system";
import type { Platform } from "@/platform/platform";
import type { CacheCleaner } from "@/services/cache/cache-cleaner";
import { VAULT_DIRECTORY } from "@/services/vault/vault-files";
import type { Stores } from "@/store/stores";
import { createTimeSlicer } from "@/utils/time-slicing";

export interface PhotoTotals {
  /** A folder id or a format label. */
  key: string;
  photoCount: number;
  bytes: number;
}

export interface StorageReport extends DiskSpace {
  /** The parts sum to the used space. */
  usedBytes: Record<"photos" | "vault" | "reports" | "cache" | "other", number>;
  /** Each list sums to `usedBytes.photos`, largest first. */
  byFolder: PhotoTotals[];
  byFormat: PhotoTotals[];
}

export interface StorageReporter {
  measureStorage(): Promise<StorageReport>;
}

interface Dependencies extends Pick<Platform, "fileSystem">, Pick<Stores, "photoStore" | "revisionStore"> {
  cacheCleaner: CacheCleaner;
}

function sumPhotosBy(photos: Photo[], getKey: (photo: Photo) => string): PhotoTotals[] {
  const totals = Object.entries(groupBy(photos, getKey)).map(([key, group]) => ({
    key,
    photoCount: group.length,
    bytes: sumBy(group, "bytes"),
  }));
  return orderBy(totals, "bytes", "desc");
}

export function createStorageReporter({
  fileSystem,
  photoStore,
  revisionStore,
  cacheCleaner,
}: Dependencies): StorageReporter {
  async function measureVault(): Promise<number> {
    const yieldIfSliceElapsed = createTimeSlicer();
    let bytes = 0;
    for (const { name } of await fileSystem.listDirectory(toDocumentRef(VAULT_DIRECTORY))) {
      bytes += (await fileSystem.getFileInfo(toDocumentRef(`${VAULT_DIRECTORY}/${name}`)))?.bytes ?? 0;
      await yieldIfSliceElapsed();
    }
    return bytes;
  }

  return {
    async measureStorage() {
      const diskSpace = await fileSystem.getDiskSpace();
      const photos = photoStore.listRecords();
      const appBytes = {
        photos: sumBy(photos, "bytes"),
        vault: await measureVault(),
        reports: sumBy(revisionStore.listRecords(), "bytes"),
        cache: (await cacheCleaner.measureCache()).total.bytes,
      };
      const other = Math.max(0, diskSpace.totalBytes - diskSpace.freeBytes - sum(Object.values(appBytes)));
      return {
        ...diskSpace,
        usedBytes: { ...appBytes, other },
        byFolder: sumPhotosBy(photos, (photo) => photo.folderId),
        byFormat: sumPhotosBy(photos, (photo) => IMAGE_FORMATS[photo.format].label),
      };
    },
  };
}
