import { attempt, isError, pick } from "lodash-es";
import type { Photo } from "@/models/photo";
import type { Platform } from "@/platform/platform";
import { readImageMetadata } from "@/services/imaging/image-metadata";
import { runWithSkiaImage } from "@/services/imaging/skia-image";
import type { PhotoFileService } from "@/services/photos/photo-file-service";
import { type BatchResult, runBatch } from "@/services/photos/run-batch";
import type { Stores } from "@/store/stores";
import type { JobOptions } from "@/utils/job";
import { computeDifferenceHash } from "./difference-hash";

/** Android's resize samples few pixels, so the hash averages a larger image instead of resizing to 9 x 8. */
const SAMPLE_BOUNDS = { width: 192, height: 192 };
/** Decoding runs off the JavaScript thread. The image renderer bounds the memory that it takes. */
const CONCURRENCY = 3;
/** Each store update copies the map of all photos and renders its subscribers. */
const PHOTOS_PER_UPDATE = 20;

export interface PhotoScanner {
  /** Hashes the photos that have no stored hash, so a cancelled scan resumes where it stopped. */
  scanPhotos(options?: JobOptions): Promise<BatchResult>;
}

interface Dependencies extends Pick<Platform, "cryptography" | "graphics">, Pick<Stores, "photoStore"> {
  photoFileService: PhotoFileService;
}

export function isScanned(photo: Photo): boolean {
  return photo.phash !== null && photo.sha256 !== null;
}

export function createPhotoScanner({
  cryptography,
  graphics,
  photoStore,
  photoFileService,
}: Dependencies): PhotoScanner {
  /** A photo loses its hash when another app has edited it, so the size that ranks it as a keeper is read again too. */
  async function readFileFields(photo: Photo): Promise<Partial<Photo>> {
    const bytes = await photoFileService.readPhoto(photo);
    const metadata = attempt(readImageMetadata, bytes);
    const size = isError(metadata) ? {} : pick(metadata, "width", "height");
    return { ...size, bytes: bytes.length, sha256: await cryptography.computeSha256(bytes) };
  }

  async function scanPhoto(photo: Photo): Promise<Partial<Photo>> {
    const fileFields = photo.sha256 === null ? await readFileFields(photo) : {};
    const { bytes } = await photoFileService.renderPhoto(photo, { bounds: SAMPLE_BOUNDS, quality: 0.95 });
    return { ...fileFields, phash: runWithSkiaImage(await graphics.loadSkia(), bytes, computeDifferenceHash) };
  }

  return {
    async scanPhotos(options = {}) {
      const changesByPhotoId = new Map<string, Partial<Photo>>();
      function storeChanges(): void {
        const photos = photoStore.getRecords([...changesByPhotoId.keys()]);
        photoStore.putRecords(photos.map((photo) => ({ ...photo, ...changesByPhotoId.get(photo.id) })));
        changesByPhotoId.clear();
      }

      const result = await runBatch(
        photoStore.listRecords().filter((photo) => !isScanned(photo)),
        (photo) => photo.displayName,
        { ...options, concurrency: CONCURRENCY },
        async (photo) => {
          changesByPhotoId.set(photo.id, await scanPhoto(photo));
          if (changesByPhotoId.size >= PHOTOS_PER_UPDATE) {
            storeChanges();
          }
        },
      );
      storeChanges();
      return result;
    },
  };
}
