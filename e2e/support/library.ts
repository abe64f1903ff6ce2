import { createJpegFiles } from "@/test/images";

/** Ends in the folder "Roof A", which holds photo-1, photo-2 and so on. */
export async function launchWithPhotos(app, photoCount, options) {
  await app.launchApp(options);
  await app.createFolder("Roof A", await createJpegFiles(photoCount));
}

/** The file names in the system's photo library. */
export function listAssetNames(app) {
  return app.page.evaluate(() => shotDocket.device.photoLibrary.listAllAssets().map((asset) => asset.fileName));
}
