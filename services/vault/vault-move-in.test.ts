import { describe, expect, it } from "vitest";
import { summarizeFolder } from "@/services/folders/folder-queries";
import { getPhotoSource } from "@/services/photos/photo-source";
import { getReportPhotos } from "@/services/reports/report-queries";
import { abortAfter, getSortedHashes, killAfterEachWrite, listLibraryHashes } from "@/test/library-fixtures";
import { createAppWithVault, listFilePaths, listVaultEntries, moveFolderIn } from "@/test/vault-fixtures";
import { getIds } from "@/utils/get-ids";
import { AbortError } from "@/utils/job";

/** Without library access, an import keeps a private copy. */
const CONTROLS_BY_STORAGE = { library: {}, private: { photoLibraryPermission: "denied" } };

async function readState({ app, folder }) {
  return {
    photoCount: app.photoStore.listRecords().length,
    assetCount: app.device.photoLibrary.listAllAssets().length,
    entryCount: (await listVaultEntries(app)).length,
    vaultFileCount: (await listFilePaths(app, "documents", "vault")).length,
    inVault: app.folderStore.getRecord(folder.id).inVault,
  };
}

const UNCHANGED_STATE = { photoCount: 2, assetCount: 2, entryCount: 0, vaultFileCount: 0, inVault: false };
const MOVED_STATE = { photoCount: 0, assetCount: 0, entryCount: 2, vaultFileCount: 4, inVault: true };

function interceptImageWrite(app, photo, writeImage) {
  const { writeFile } = app.platform.fileSystem;
  app.platform.fileSystem.writeFile = (file, bytes) =>
    file.path === `vault/${photo.id}.jpg` ? writeImage(writeFile, file, bytes) : writeFile(file, bytes);
}

describe("moving a folder in", () => {
  it("hides the folder and its photos through one prompt", async () => {
    const context = await createAppWithVault(2);
    expect(await moveFolderIn(context)).toEqual({ succeededCount: 2, skippedItems: [], hasPrivateCopies: false });
    expect(await readState(context)).toEqual(MOVED_STATE);
    expect(context.app.host.deletePromptSizes).toEqual([2]);
  });

  it("hides an empty folder", async () => {
    const context = await createAppWithVault(0);
    await moveFolderIn(context);
    expect(await readState(context)).toMatchObject({ inVault: true });
  });

  it.each(["library", "private"])(
    "completes or rolls back after a kill at any write, for %s photos",
    async (storage) => {
      const movedCounts = new Set();
      await killAfterEachWrite({
        arrange: () => createAppWithVault(2, CONTROLS_BY_STORAGE[storage]),
        act: moveFolderIn,
        async verify(context) {
          const { app, photos } = context;
          const entries = await listVaultEntries(app);
          movedCounts.add(entries.length);
          expect(await readState(context)).toMatchObject({
            photoCount: 2 - entries.length,
            assetCount: storage === "library" ? 2 - entries.length : 2,
            vaultFileCount: 2 * entries.length,
            inVault: entries.length === 2,
          });
          await app.vaultMoveOut.moveEntriesOut(entries);
          for (const photo of photos) {
            expect(await app.photoFileService.readPhoto(app.photoStore.getRecord(photo.id))).toHaveLength(photo.bytes);
          }
          expect(await listLibraryHashes(app)).toEqual(getSortedHashes(photos));
        },
      });
      expect([...movedCounts]).toEqual(storage === "library" ? [0, 2] : [0, 1, 2]);
    },
  );

  it("rolls back when the prompt is refused", async () => {
    const context = await createAppWithVault(2, { deletePromptMode: "refuse" });
    const { skippedItems } = await moveFolderIn(context);
    expect(skippedItems.map(({ error }) => error.code)).toEqual(Array(2).fill("vault.errors.notHidden"));
    expect(await readState(context)).toEqual(UNCHANGED_STATE);
  });

  it("rolls back when the system reports success without deleting", async () => {
    const context = await createAppWithVault(2);
    context.app.platform.photoLibrary.deleteAssets = async () => {};
    await moveFolderIn(context);
    expect(await readState(context)).toEqual(UNCHANGED_STATE);
  });

  it("commits when the system reports a failure after deleting", async () => {
    const context = await createAppWithVault(2);
    context.app.platform.photoLibrary.deleteAssets = async (assetIds) => {
      await context.app.device.photoLibrary.deleteAssets(assetIds);
      throw new Error("The activity was destroyed");
    };
    await moveFolderIn(context);
    expect(await readState(context)).toEqual(MOVED_STATE);
  });

  it("rolls back when it is cancelled", async () => {
    const context = await createAppWithVault(2);
    await expect(moveFolderIn(context, abortAfter(1))).rejects.toThrow(AbortError);
    expect(await readState(context)).toEqual(UNCHANGED_STATE);
  });

  it("rolls back when the disk fills up", async () => {
    const context = await createAppWithVault(2);
    const onProgress = () => context.app.controls.setState({ diskCapacityBytes: 0 });
    await expect(moveFolderIn(context, { onProgress })).rejects.toMatchObject({ code: "storage.errors.diskFull" });
    expect(await readState(context)).toEqual(UNCHANGED_STATE);
  });

  it.each([
    ["fails", () => Promise.reject(new Error("EIO"))],
    ["is truncated", (writeFile, file, bytes) => writeFile(file, bytes.subarray(0, 100))],
  ])("keeps the source and the folder when one copy %s", async (_, writeImage) => {
    const context = await createAppWithVault(2);
    interceptImageWrite(context.app, context.photos[0], writeImage);
    expect(await moveFolderIn(context)).toMatchObject({ succeededCount: 1, skippedItems: [{ name: "photo-1" }] });
    expect(await listLibraryHashes(context.app)).toEqual([context.photos[0].sha256]);
    expect(await readState(context)).toMatchObject({ photoCount: 1, vaultFileCount: 2, inVault: false });
  });

  it("keeps the photos reachable when the database cannot be written", async () => {
    const context = await createAppWithVault(2);
    context.app.controls.setState({ keyValueWriteMode: "fail" });
    await expect(moveFolderIn(context)).rejects.toMatchObject({ code: "storage.errors.writeFailed" });
    expect(await listVaultEntries(context.app)).toHaveLength(2);
  });

  it("rolls back when the permission is revoked before the prompt", async () => {
    const context = await createAppWithVault(2);
    const onProgress = () => context.app.controls.setState({ photoLibraryPermission: "denied" });
    expect(await moveFolderIn(context, { onProgress })).toMatchObject({ succeededCount: 0 });
    expect(await readState(context)).toEqual(UNCHANGED_STATE);
  });

  it("neither loses nor duplicates a photo when the permission is revoked at any write", async () => {
    await killAfterEachWrite({
      arrange: () => createAppWithVault(2),
      act: moveFolderIn,
      relaunchControls: { photoLibraryPermission: "limited" },
      async verify({ app, photos }) {
        const recordedAssetIds = app.photoStore.listRecords().map((photo) => photo.assetUri);
        const assetIds = app.device.photoLibrary.listAllAssets().map((asset) => asset.assetId);
        expect(recordedAssetIds).toEqual(expect.arrayContaining(assetIds));

        app.controls.setState({ photoLibraryPermission: "granted" });
        await app.vaultMoveOut.moveEntriesOut(await listVaultEntries(app));
        expect(await listLibraryHashes(app)).toEqual(getSortedHashes(photos));
      },
    });
  });
});

describe("moving a photo in", () => {
  it("removes it from its folder's cover and count", async () => {
    const { app, folder, photos } = await createAppWithVault(2);
    app.folderService.setCoverPhoto(folder.id, photos[1].id);
    await app.vaultMoveIn.movePhotosIn([photos[1].id]);
    expect(summarizeFolder(app.folderStore.getRecord(folder.id), app.photoStore.getState())).toMatchObject({
      photoCount: 1,
      previewPhotos: [photos[0]],
    });
  });

  it("removes it from report drafts", async () => {
    const { app, folder, photos } = await createAppWithVault(2);
    const report = app.reportDraftService.createDraft(folder.id);
    await app.vaultMoveIn.movePhotosIn([photos[0].id]);
    expect(getReportPhotos(app.reportStore.getRecord(report.id), app.photoStore.getState())).toEqual([photos[1]]);
  });

  it("deletes its thumbnail and its shared copy", async () => {
    const { app, photos } = await createAppWithVault(1);
    await app.device.thumbnailCache.resolveImageUri(getPhotoSource(photos[0]), "thumbnail");
    await app.shareOptimizer.shareOptimizedPhoto(photos[0].id, { keepLocation: false });
    expect(await listFilePaths(app, "cache", "")).toHaveLength(2);
    await app.vaultMoveIn.movePhotosIn(getIds(photos));
    expect(await listFilePaths(app, "cache", "")).toEqual([]);
  });

  it("takes its copies and their copies along", async () => {
    const { app, photos } = await createAppWithVault(4);
    app.photoStore.updateRecord(photos[1].id, { sourcePhotoId: photos[0].id });
    app.photoStore.updateRecord(photos[2].id, { sourcePhotoId: photos[1].id });
    await app.vaultMoveIn.movePhotosIn([photos[0].id]);
    expect(await listLibraryHashes(app)).toEqual([photos[3].sha256]);
  });

  it("announces its copies, Live Photos and finished PDFs first", async () => {
    const { app, photos } = await createAppWithVault(3);
    app.photoStore.updateRecord(photos[1].id, { sourcePhotoId: photos[0].id });
    await app.device.photoLibrary.updateAsset(photos[1].assetUri, { isLivePhoto: true });
    app.revisionStore.putRecords([
      { id: "first", name: "CL-12", photoNumbers: { [photos[1].id]: "CL-12-1" } },
      { id: "second", name: "CL-13", photoNumbers: { [photos[2].id]: "CL-13-1" } },
    ]);
    expect(await app.vaultMoveIn.previewMove([photos[0].id])).toEqual({
      photoCount: 2,
      hasRelatedPhotos: true,
      hasLivePhotos: true,
      pdfNames: ["CL-12"],
    });
  });
});
