import type { Platform } from "@/platform/platform";
import type { CoreServices } from "@/services/core-services";
import { writeCaptureMetadata } from "@/services/metadata/jpeg/write-capture-metadata";
import { createFileName } from "@/services/naming/file-names";
import { requirePhoto } from "@/services/photos/photo-queries";
import { assertFreeSpace } from "@/services/storage/disk-space";
import type { Stores } from "@/store/stores";

export const SHARE_RENDER_OPTIONS = { bounds: { width: 2048, height: 2048 }, quality: 0.8 };

export interface ShareOptimizer {
  shareOptimizedPhoto(photoId: string, options: { keepLocation: boolean }): Promise<void>;
}

type Dependencies = Pick<Platform, "fileSharer" | "fileSystem"> &
  Pick<Stores, "photoStore"> &
  Pick<CoreServices, "entitlementService" | "photoFileService" | "tempFileService">;

export function createShareOptimizer({
  fileSharer,
  fileSystem,
  photoStore,
  entitlementService,
  photoFileService,
  tempFileService,
}: Dependencies): ShareOptimizer {
  return {
    async shareOptimizedPhoto(photoId, { keepLocation }) {
      entitlementService.assertFeatureAccess("shareOptimizer");
      const photo = requirePhoto(photoStore.getState(), photoId);
      const image = await photoFileService.renderPhoto(photo, SHARE_RENDER_OPTIONS);
      const bytes = writeCaptureMetadata(
        image.bytes,
        keepLocation ? photo : { takenAt: photo.takenAt, lat: null, lon: null },
      );
      await assertFreeSpace(fileSystem, bytes.length);
      const file = tempFileService.createSharedFile(photoId, createFileName(photo.displayName, "jpg"));
      await fileSystem.writeFile(file, bytes);
      await fileSharer.shareFile(file, "image/jpeg");
    },
  };
}
