import type { Photo } from "@/models/photo";
import type { Platform } from "@/platform/platform";
import { findMatchingAsset } from "@/services/import/asset-matching";
import type { Stores } from "@/store/stores";

type Dependencies = Pick<Platform, "cryptography" | "photoLibrary"> & Pick<Stores, "photoStore">;

/** Finds the asset that an interrupted save of `photo` created without recording it. */
export async function findUnrecordedAsset(
  { cryptography, photoLibrary, photoStore }: Dependencies,
  photo: Photo,
): Promise<string | null> {
  const assetId = await findMatchingAsset(photoLibrary, photo);
  if (!assetId || photoStore.listRecords().some(({ assetUri }) => assetUri === assetId)) {
    return null;
  }
  const sha256 = await cryptography.computeSha256(await photoLibrary.readAsset(assetId));
  return sha256 === photo.sha256 ? assetId : null;
}
