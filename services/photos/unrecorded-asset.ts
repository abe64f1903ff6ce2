import { maxTime } from "date-fns/constants";
import type { Photo } from "@/models/photo";
import type { Platform } from "@/platform/platform";
import { findMatchingAssets } from "@/services/import/asset-matching";
import type { Stores } from "@/store/stores";

type Dependencies = Pick<Platform, "cryptography" | "photoLibrary"> & Pick<Stores, "photoStore">;

/** Finds the asset that an interrupted save of `photo` created without recording it. */
export async function findUnrecordedAsset(
  { cryptography, photoLibrary, photoStore }: Dependencies,
  photo: Photo,
): Promise<string | null> {
  // The library dates an image without a capture time by its save, which was after `addedAt`.
  const assetIds = await (photo.takenAt
    ? findMatchingAssets(photoLibrary, photo, Date.parse(photo.takenAt))
    : findMatchingAssets(photoLibrary, photo, Date.parse(photo.addedAt), maxTime));
  for (const assetId of assetIds) {
    const isRecorded = photoStore.listRecords().some(({ assetUri }) => assetUri === assetId);
    if (!isRecorded && (await cryptography.computeSha256(await photoLibrary.readAsset(assetId))) === photo.sha256) {
      return assetId;
    }
  }
  return null;
}
