import { expect, it } from "vitest";
import { createJpeg } from "@/test/images";
import { computeSha256, getSortedHashes, killAfterEachWrite, listLibraryHashes } from "@/test/library-fixtures";
import { createFilledVault, listFilePaths, listVaultEntries } from "@/test/vault-fixtures";
import { getVaultImageFile } from "./vault-files";

it("restores the bytes, the record and the folder", async () => {
  const { app, folder, photos, entries } = await createFilledVault(1);
  await app.vaultMoveOut.moveEntriesOut(entries);
  const [asset] = app.device.photoLibrary.listAllAssets();
  expect(asset.fileName).toBe("photo-1.jpg");
  expect(await listLibraryHashes(app)).toEqual(getSortedHashes(photos));
  expect(app.photoStore.listRecords()).toEqual([{ ...photos[0], assetUri: asset.assetId }]);
  expect(app.folderStore.listRecords()).toEqual([folder]);
});

it.each([
  ["distinct photos", {}],
  ["photos without a capture time", { takenAt: null }],
  ["exact copies", { seed: 1, takenAt: "2026-05-12T09:00:00-06:00" }],
])("leaves one copy of each of two %s after a kill at any write", async (_, imageOptions) => {
  await killAfterEachWrite({
    arrange: () => createFilledVault(2, imageOptions),
    act: ({ app, entries }) => app.vaultMoveOut.moveEntriesOut(entries),
    async verify({ app, folder, photos }) {
      const entries = await listVaultEntries(app);
      const restoredPhotos = app.photoStore.listRecords();
      expect(getSortedHashes([...entries, ...restoredPhotos])).toEqual(getSortedHashes(photos));
      expect(await listLibraryHashes(app)).toEqual(getSortedHashes(restoredPhotos));
      expect(await listFilePaths(app, "documents", "vault")).toHaveLength(2 * entries.length);
      expect(await listFilePaths(app, "documents", "photos")).toEqual([]);
      expect(app.folderStore.getRecord(folder.id).inVault).toBe(restoredPhotos.length === 0);
    },
  });
});

it("requires an unlocked vault", async () => {
  const { app, entries } = await createFilledVault(1);
  app.vaultLock.lockVault();
  await expect(app.vaultMoveOut.moveEntriesOut(entries)).rejects.toMatchObject({ code: "vault.errors.locked" });
});

it("restores to private storage when the library refuses the photo", async () => {
  const { app, photos, entries } = await createFilledVault(1);
  app.controls.setState({ photoLibraryPermission: "denied" });
  await app.vaultMoveOut.moveEntriesOut(entries);
  const photo = app.photoStore.getRecord(photos[0].id);
  expect(photo.storage).toBe("private");
  expect(await computeSha256(await app.photoFileService.readPhoto(photo))).toBe(photos[0].sha256);
});

it("keeps the entry when the disk is full", async () => {
  const { app, entries } = await createFilledVault(1);
  app.controls.setState({ diskCapacityBytes: 0 });
  const { skippedItems } = await app.vaultMoveOut.moveEntriesOut(entries);
  expect(skippedItems).toMatchObject([{ name: "photo-1", error: { code: "storage.errors.diskFull" } }]);
  expect(await listVaultEntries(app)).toEqual(entries);
});

it("keeps an entry whose file has been altered", async () => {
  const { app, photos, entries } = await createFilledVault(1);
  await app.device.fileSystem.writeFile(getVaultImageFile(photos[0]), await createJpeg({ seed: 9 }));
  const { skippedItems } = await app.vaultMoveOut.moveEntriesOut(entries);
  expect(skippedItems).toMatchObject([{ error: { code: "photos.errors.damaged" } }]);
  expect(await listVaultEntries(app)).toEqual(entries);
});

it("finishes at the next launch when the database cannot be written", async () => {
  const { app, photos, entries } = await createFilledVault(1);
  app.controls.setState({ keyValueWriteMode: "fail" });
  await app.vaultMoveOut.moveEntriesOut(entries);
  app.controls.setState({ keyValueWriteMode: "succeed" });
  const relaunchedApp = await app.relaunchApp();
  expect(getSortedHashes(relaunchedApp.photoStore.listRecords())).toEqual(getSortedHashes(photos));
  expect(await listLibraryHashes(relaunchedApp)).toEqual(getSortedHashes(photos));
});

it("restores a photo whose old record points to the deleted asset", async () => {
  const { app, photos, entries } = await createFilledVault(1);
  app.photoStore.putRecords(photos);
  await app.vaultMoveOut.moveEntriesOut(entries);
  expect(await computeSha256(await app.photoFileService.readPhoto(photos[0]))).toBe(photos[0].sha256);
});

it("does not replay an unfinished move after the photo has moved in again", async () => {
  const { app, photos, entries } = await createFilledVault(1);
  app.controls.setState({ undeletableFileName: `${photos[0].id}.jpg` });
  await app.vaultMoveOut.moveEntriesOut(entries);
  app.controls.setState({ undeletableFileName: null });
  await app.vaultMoveIn.movePhotosIn([photos[0].id]);
  const relaunchedApp = await app.relaunchApp();
  expect(await listLibraryHashes(relaunchedApp)).toEqual([]);
  expect(await listVaultEntries(relaunchedApp)).toHaveLength(1);
});

it("recreates a folder whose record is gone", async () => {
  const { app, folder, entries } = await createFilledVault(1);
  app.folderStore.deleteRecords([folder.id]);
  await app.vaultMoveOut.moveEntriesOut(entries);
  expect(app.folderStore.listRecords()).toEqual([folder]);
});

it("adds a suffix to a folder name that has been taken", async () => {
  const { app, folder, entries } = await createFilledVault(1);
  app.folderService.createFolder(folder.name);
  await app.vaultMoveOut.moveEntriesOut(entries);
  expect(app.folderStore.getRecord(folder.id).name).toBe("Roof A_2");
});
