import type { Photo } from "@/models/photo";
import type { PhotoLibrary } from "@/platform/photo-library";
import { getLongEdge, getPixelCount } from "@/utils/size";

const CAPTURE_TIME_TOLERANCE_MS = 5000;

/** Returns the asset with the image's capture time, dimensions and byte size, provided that there is exactly one. */
export async function findMatchingAsset(
  photoLibrary: PhotoLibrary,
  image: Pick<Photo, "takenAt" | "width" | "height" | "bytes">,
): Promise<string | null> {
  if (!image.takenAt) {
    return null;
  }
  const captureTime = Date.parse(image.takenAt);
  const candidates = await photoLibrary.findAssetsByCaptureTime(
    captureTime - CAPTURE_TIME_TOLERANCE_MS,
    captureTime + CAPTURE_TIME_TOLERANCE_MS,
  );
  const matchingIds: string[] = [];
  for (const { assetId, ...size } of candidates) {
    // The library may report the dimensions before rotation.
    const isMatch =
      getPixelCount(size) === getPixelCount(image) &&
      getLongEdge(size) === getLongEdge(image) &&
      (await photoLibrary.getAssetStatus(assetId)).availability === "available" &&
      (await photoLibrary.getAssetByteSize(assetId)) === image.bytes;
    if (isMatch) {
      matchingIds.push(assetId);
    }
  }
  return matchingIds.length === 1 ? (matchingIds[0] ?? null) : null;
}
