import type { Photo } from "@/models/photo";
import type { Platform } from "@/platform/platform";
import { runWithSkiaImage } from "@/services/imaging/skia-image";
import type { PhotoFileService } from "@/services/photos/photo-file-service";
import { type BatchResult, runBatch } from "@/services/photos/run-batch";
import type { Stores } from "@/store/stores";
import type { JobOptions } from "@/utils/job";
import { computeDifferenceHash } from "./difference-hash";

/** Android's resize samples few pixels, so the hash averages a larger image instead of resizing to 9 x 8. */
const SAMPLE_BOUNDS = { width: 192, height: 192 };

export interface PhotoScanner {
  /** Hashes the photos that have no stored hash, so a cancelled scan resumes where it stopped. */
  scanPhotos(options?: JobOptions): Promise<BatchResult>;
}

interface Dependencies extends Pick<Platform, "graphics">, Pick<Stores, "photoStore"> {
  photoFileService: PhotoFileService;
}

export function isScanned(photo: Photo): boolean {
  return photo.phash !== null && photo.sha256 !== null;
}

export function createPhotoScanner({ graphics, photoStore, photoFileService }: Dependencies): PhotoScanner {
  async function scanPhoto(photo: Photo): Promise<void> {
    await photoFileService.getSha256(photo);
    const { bytes } = await photoFileService.renderPhoto(photo, { bounds: SAMPLE_BOUNDS, quality: 0.95 });
    photoStore.updateRecord(photo.id, {
      phash: runWithSkiaImage(await graphics.loadSkia(), bytes, computeDifferenceHash),
    });
  }

  return {
    scanPhotos(options = {}) {
      const photos = photoStore.listRecords().filter((photo) => !isScanned(photo));
      return runBatch(photos, (photo) => photo.displayName, options, scanPhoto);
    },
  };
}
