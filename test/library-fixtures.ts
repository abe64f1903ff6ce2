import { nodeCryptography } from "./node-platform";
import { createAppWithPhotos } from "./test-app";

export const { computeSha256 } = nodeCryptography;

/** A Pro app whose folder holds one photo for each byte array in `contents`. */
export async function createAppWithFiles(contents, controls = {}) {
  const { app, folder } = await createAppWithPhotos(0, { tier: "pro", controls });
  const files = contents.map((bytes, index) => ({ name: `photo-${index + 1}`, bytes }));
  return { app, folder, photos: (await app.importFiles(folder.id, files)).photos };
}

/** The sorted hashes of everything in the system library, whatever the app's permission. */
export async function listLibraryHashes({ device: { photoLibrary } }) {
  const contents = await Promise.all(
    photoLibrary.listAllAssets().map(({ assetId }) => photoLibrary.readContent(assetId)),
  );
  return (await Promise.all(contents.map(computeSha256))).sort();
}

export function getSortedHashes(photos) {
  return photos.map((photo) => photo.sha256).sort();
}

/** Replaces an asset's content, as a photo editor would. */
export function editAsset(app, photo, bytes) {
  return app.device.photoLibrary.addAsset(photo.originalName, bytes, { assetId: photo.assetUri });
}

/** Job options that abort once `itemCount` items are complete. */
export function abortAfter(itemCount) {
  const controller = new AbortController();
  return {
    signal: controller.signal,
    onProgress: ({ completedCount }) => completedCount >= itemCount && controller.abort(),
  };
}

/** Kills `act` after 0, 1, 2... writes until it completes, and calls `verify` with the relaunched app each time. */
export async function killAfterEachWrite({ arrange, act, relaunchControls = {}, verify }) {
  for (let writeCount = 0, wasKilled = true; wasKilled; writeCount++) {
    const context = await arrange();
    await context.app.database.flushChanges();
    const kill = context.app.killAfterWrites(writeCount);
    wasKilled = await Promise.race([kill.then(() => true), act(context).then(() => false)]);
    context.app.controls.setState(relaunchControls);
    await verify({ ...context, app: await context.app.relaunchApp(), wasKilled });
  }
}
