import type { Photo } from "@/models/photo";
import type { PhotoLibrary } from "@/platform/photo-library";
import { getLongEdge, getPixelCount } from "@/utils/size";

const CAPTURE_TIME_TOLERANCE_MS = 5000;

/** Returns the ids of the assets with the image's dimensions and byte size that the library dates in the range. */
export async function findMatchingAssets(
  photoLibrary: PhotoLibrary,
  image: Pick<Photo, "width" | "height" | "bytes">,
  fromTime: number,
  toTime = fromTime,
): Promise<string[]> {
  const candidates = await photoLibrary.findAssetsByCaptureTime(
    fromTime - CAPTURE_TIME_TOLERANCE_MS,
    toTime + CAPTURE_TIME_TOLERANCE_MS,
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
  return matchingIds;
}
