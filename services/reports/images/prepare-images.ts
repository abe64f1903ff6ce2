import pMap from "p-map";
import { AppError } from "@/models/app-error";
import type { Photo } from "@/models/photo";
import type { TempFileLease } from "@/services/temp-files/temp-file-service";
import { type JobOptions, throwIfAborted } from "@/utils/job";
import { findByteLimit, type ImagePlan } from "./image-plan";
import type { PreparedImage, PreparedImageCache } from "./prepared-image-cache";

/** Enough to keep the decoder busy. The image renderer bounds the decoded pixels. */
const CONCURRENCY = 4;
/** Rounding the limit lets the reduced images be reused after a small edit. */
const BYTE_LIMIT_STEP = 2000;

export interface PhotoFailure {
  photo: Photo;
  error: AppError;
}

/** The caller can name these photos and offer to go on without them. */
export class UnusablePhotosError extends Error {
  readonly failures: PhotoFailure[];

  constructor(failures: PhotoFailure[]) {
    super(`${failures.length} photos are missing or unreadable`);
    this.failures = failures;
  }
}

/** Returns the images in the order of `photos`. It tries every photo before it throws UnusablePhotosError. */
export async function prepareImages(
  imageCache: PreparedImageCache,
  photos: readonly Photo[],
  plan: ImagePlan,
  lease: TempFileLease,
  { signal, onProgress }: JobOptions,
): Promise<PreparedImage[]> {
  let completedCount = 0;

  async function prepareImage(photo: Photo): Promise<PreparedImage | PhotoFailure> {
    throwIfAborted(signal);
    try {
      return await imageCache.prepareImage(photo, plan, lease);
    } catch (error) {
      if (error instanceof AppError && error.code.startsWith("photos.")) {
        return { photo, error };
      }
      throw error;
    } finally {
      onProgress?.({ completedCount: ++completedCount, totalCount: photos.length });
    }
  }

  const results = await pMap(photos, prepareImage, { concurrency: CONCURRENCY });
  const failures = results.filter((result) => "error" in result);
  if (failures.length > 0) {
    throw new UnusablePhotosError(failures);
  }
  return results.filter((result) => "byteSize" in result);
}

/** Reduces only the largest images, and only as far as `budgetBytes` requires. */
export function fitImagesToBudget(
  images: readonly PreparedImage[],
  budgetBytes: number,
  signal: AbortSignal | undefined,
): Promise<PreparedImage[]> {
  const exactLimit = findByteLimit(
    images.map((image) => image.byteSize),
    budgetBytes,
  );
  const byteLimit = Math.floor(exactLimit / BYTE_LIMIT_STEP) * BYTE_LIMIT_STEP;
  return pMap(
    images,
    (image) => {
      throwIfAborted(signal);
      return image.byteSize <= exactLimit ? image : image.reduceToLimit(byteLimit);
    },
    { concurrency: CONCURRENCY },
  );
}
