import { range } from "lodash-es";
import { expect, it } from "vitest";
import { toDocumentRef } from "@/platform/file-system";
import { createJpeg } from "@/test/images";
import { createAppWithPhotos } from "@/test/test-app";
import { getIds } from "@/utils/get-ids";
import { deleteAssets } from "./delete-assets";

/** Two library photos, then one private copy. */
async function createMixedApp() {
  const { app, folder } = await createAppWithPhotos(2);
  app.controls.setState({ pickerReturnsAssetIds: false });
  await app.importFiles(folder.id, [{ name: "undated.jpg", bytes: await createJpeg({ seed: 9 }) }]);
  const photos = app.photoStore.listRecords();
  return { app, photos, privateFile: toDocumentRef(photos[2].assetUri) };
}

function listAssetNames(app) {
  return app.device.photoLibrary.listAllAssets().map((asset) => asset.fileName);
}

it("deletes assets with one prompt, and a private copy but not its original", async () => {
  const { app, photos, privateFile } = await createMixedApp();

  await app.photoDeletionService.deletePhotos(getIds(photos));

  expect(app.host.deletePromptSizes).toEqual([2]);
  expect(listAssetNames(app)).toEqual(["undated.jpg"]);
  expect(await app.device.fileSystem.getFileInfo(privateFile)).toBeNull();
  expect((await app.relaunchApp()).photoStore.listRecords()).toEqual([]);
});

it("changes nothing when the prompt is refused", async () => {
  const { app, photos, privateFile } = await createMixedApp();
  await app.device.photoLibrary.removeAsset(photos[0].assetUri);
  app.controls.setState({ deletePromptMode: "refuse" });

  await expect(app.photoDeletionService.deletePhotos(getIds(photos))).rejects.toMatchObject({
    code: "photos.errors.nothingDeleted",
  });

  expect(app.photoStore.listRecords()).toEqual(photos);
  expect(await app.device.fileSystem.getFileInfo(privateFile)).not.toBeNull();
});

it("removes the record of an asset that is already deleted", async () => {
  const { app, photos } = await createAppWithPhotos(1);
  await app.device.photoLibrary.removeAsset(photos[0].assetUri);

  await app.photoDeletionService.deletePhotos(getIds(photos));

  expect(app.photoStore.listRecords()).toEqual([]);
});

it.each(["limited", "denied"])("keeps the record of an asset that %s access hides", async (photoLibraryPermission) => {
  const { app, photos } = await createAppWithPhotos(1);
  app.controls.setState({ photoLibraryPermission });

  await expect(app.photoDeletionService.deletePhotos(getIds(photos))).rejects.toMatchObject({
    code: "photos.errors.missing",
  });

  expect(app.photoStore.listRecords()).toEqual(photos);
});

it("keeps the record of an asset that the library silently fails to delete", async () => {
  const { app, photos } = await createAppWithPhotos(2);
  app.platform.photoLibrary.deleteAssets = ([firstAssetId]) => app.device.photoLibrary.removeAsset(firstAssetId);

  await expect(app.photoDeletionService.deletePhotos(getIds(photos))).rejects.toMatchObject({
    code: "photos.errors.partlyDeleted",
  });

  expect(app.photoStore.listRecords()).toEqual([photos[1]]);
});

it("leaves the assets when only the records are removed", async () => {
  const { app, photos } = await createAppWithPhotos(1);

  await app.photoDeletionService.removePhotoRecords(getIds(photos));

  expect(app.photoStore.listRecords()).toEqual([]);
  expect(listAssetNames(app)).toEqual(["photo-1.jpg"]);
});

it("can be repeated to completion after a kill at any write", async () => {
  for (let writeCount = 0, wasKilled = true; wasKilled; writeCount++) {
    const { app, photos, privateFile } = await createMixedApp();
    wasKilled = await Promise.race([
      app.killAfterWrites(writeCount).then(() => true),
      app.photoDeletionService.deletePhotos(getIds(photos)).then(() => false),
    ]);

    const relaunchedApp = await app.relaunchApp();
    await relaunchedApp.photoDeletionService.deletePhotos(getIds(relaunchedApp.photoStore.listRecords()));

    expect(listAssetNames(app)).toEqual(["undated.jpg"]);
    expect(await app.device.fileSystem.getFileInfo(privateFile)).toBeNull();
  }
});

it("sends at most 2,000 assets to one prompt", async () => {
  const assetIds = new Set(range(2001).map(String));
  const promptSizes = [];
  const photoLibrary = {
    getAssetStatus: async (assetId) => ({ availability: assetIds.has(assetId) ? "available" : "missing" }),
    async deleteAssets(batch) {
      promptSizes.push(batch.length);
      batch.forEach((assetId) => assetIds.delete(assetId));
    },
  };

  await deleteAssets(photoLibrary, [...assetIds]);

  expect(promptSizes).toEqual([2000, 1]);
});
