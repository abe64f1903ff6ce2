import { readAsset } from "@/dev/automation/read-asset";

export function listAssetNames({ page }) {
  return page.evaluate(() =>
    shotDocket.device.photoLibrary
      .listAllAssets()
      .map((asset) => asset.fileName)
      .sort(),
  );
}

/** Reads the newest asset that has this name. */
export async function readAssetByName({ page }, fileName) {
  const assets = await page.evaluate(() => shotDocket.device.photoLibrary.listAllAssets());
  return readAsset(page, assets.findLast((asset) => asset.fileName === fileName).assetId);
}

export async function isInLibrary(app, { name, bytes }) {
  return Buffer.compare(await readAssetByName(app, name), bytes) === 0;
}
