import { chunk } from "lodash-es";
import pMap from "p-map";
import type { PhotoLibrary } from "@/platform/photo-library";

const MAX_ASSETS_PER_PROMPT = 2000;

interface AssetDeletionResult {
  wasRefused: boolean;
  /** The assets that were visible before the prompt and are gone after it. */
  deletedAssetIds: string[];
  /** The assets that were already invisible. They may still exist, hidden by the permission. */
  missingAssetIds: string[];
}

async function findMissingAssets(photoLibrary: PhotoLibrary, assetIds: readonly string[]): Promise<string[]> {
  const statuses = await pMap(assetIds, (assetId) => photoLibrary.getAssetStatus(assetId), { concurrency: 8 });
  return assetIds.filter((_, index) => statuses[index]?.availability === "missing");
}

/** Deletes through the system prompt, then checks the result, because Android can ignore a failure. */
export async function deleteAssets(
  photoLibrary: PhotoLibrary,
  assetIds: readonly string[],
): Promise<AssetDeletionResult> {
  const missingAssetIds = await findMissingAssets(photoLibrary, assetIds);
  const missingIdSet = new Set(missingAssetIds);
  const visibleAssetIds = assetIds.filter((assetId) => !missingIdSet.has(assetId));
  const deletedAssetIds: string[] = [];
  for (const batch of chunk(visibleAssetIds, MAX_ASSETS_PER_PROMPT)) {
    try {
      await photoLibrary.deleteAssets(batch);
    } catch {
      return { wasRefused: true, deletedAssetIds, missingAssetIds };
    }
    deletedAssetIds.push(...(await findMissingAssets(photoLibrary, batch)));
  }
  return { wasRefused: false, deletedAssetIds, missingAssetIds };
}
