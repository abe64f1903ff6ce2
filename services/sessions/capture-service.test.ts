import { setImmediate } from "node:timers/promises";
import { range } from "lodash-es";
import { describe, expect, it, vi } from "vitest";
import { writeModuleOutput } from "@/dev/fakes/module-output";
import { CACHE_KINDS } from "@/models/cache";
import { toDocumentRef } from "@/platform/file-system";
import { formatCaptureTime } from "@/services/imaging/capture-time";
import { writeCaptureMetadata } from "@/services/metadata/jpeg/write-capture-metadata";
import { sortPhotosByName } from "@/services/photos/photo-queries";
import { createJpeg } from "@/test/images";
import { createTestApp } from "@/test/test-app";

const IMAGE_SIZE = { width: 40, height: 30 };

/** `imageHashes` lists the images that reached the disk. They have equal byte sizes and distinct contents. */
function createCamera({ clock, cryptography, fileSystem }, jpeg) {
  const imageHashes = [];
  let isCapturing = false;
  return {
    imageHashes,
    async captureImage(position) {
      if (isCapturing) {
        throw new Error("Another capture is in progress");
      }
      isCapturing = true;
      const metadata = { takenAt: formatCaptureTime(clock.getCurrentTime()), lat: null, lon: null, ...position };
      const bytes = Buffer.concat([writeCaptureMetadata(jpeg, metadata), Buffer.of(imageHashes.length)]);
      const file = await writeModuleOutput(fileSystem, "camera", "jpg", bytes);
      imageHashes.push(await cryptography.computeSha256(bytes));
      isCapturing = false;
      return file;
    },
  };
}

async function startTestSession() {
  // Without a real decoder, a write that began before a kill settles in the same turn of the event loop.
  const app = await createTestApp({ host: { imageCodec: { measureImage: async () => IMAGE_SIZE } } });
  const folder = app.folderService.createFolder("Roof A");
  app.sessionService.startSession(folder.id, "{folder}_{seq}");
  await app.database.flushChanges();
  const camera = createCamera(app.platform, await createJpeg(IMAGE_SIZE));
  const capturePhoto = (position = null) => app.captureService.capturePhoto(camera, position);
  return { app, folder, camera, capturePhoto };
}

function waitForLibrarySaves(app) {
  return app.photoFileService.runWithFileLock(app.database.flushChanges);
}

function listPhotoFields(app, field) {
  return sortPhotosByName(app.photoStore.listRecords()).map((photo) => photo[field]);
}

function listAssetNames(app) {
  return app.device.photoLibrary
    .listAllAssets()
    .map((asset) => asset.fileName)
    .sort();
}

describe("capturePhoto", () => {
  it("saves each photo to the library under its pattern name and keeps no private copy", async () => {
    const { app, capturePhoto } = await startTestSession();

    await capturePhoto();
    await capturePhoto();
    await waitForLibrarySaves(app);

    expect(listAssetNames(app)).toEqual(["Roof A_001.jpg", "Roof A_002.jpg"]);
    expect(listPhotoFields(app, "storage")).toEqual(["library", "library"]);
    expect(await app.device.fileSystem.listDirectory(toDocumentRef("photos"))).toEqual([]);
  });

  it("numbers simultaneous requests in their order", async () => {
    const { app, camera, capturePhoto } = await startTestSession();

    await Promise.all(range(9).map(() => capturePhoto()));

    expect(listPhotoFields(app, "displayName")).toEqual(range(1, 10).map((number) => `Roof A_00${number}`));
    expect(listPhotoFields(app, "sha256")).toEqual(camera.imageHashes);
  });

  it("takes the next image while the previous one is still being stored", async () => {
    const { app, camera, capturePhoto } = await startTestSession();
    app.platform.keyValueStore.writeEntries = () => new Promise(() => {});

    range(3).forEach(() => void capturePhoto());

    await vi.waitFor(() => expect(camera.imageHashes).toHaveLength(3), { timeout: 20_000 });
  });

  it("does not wait for the library", async () => {
    const { app, capturePhoto } = await startTestSession();
    app.controls.setState({ librarySaveMode: "hang" });

    await capturePhoto();
    await capturePhoto();

    expect(listPhotoFields(app, "storage")).toEqual(["private", "private"]);
  });

  it("uses no number for an image that the camera fails to take", async () => {
    const { app, capturePhoto } = await startTestSession();
    const failingCamera = { captureImage: () => Promise.reject(new Error("The camera is in use")) };

    await expect(app.captureService.capturePhoto(failingCamera, null)).rejects.toMatchObject({
      code: "camera.errors.captureFailed",
    });
    await capturePhoto();

    expect(listPhotoFields(app, "displayName")).toEqual(["Roof A_001"]);
  });

  it("continues the numbers in a later session in the same folder", async () => {
    const { app, folder, capturePhoto } = await startTestSession();
    await capturePhoto();

    app.sessionService.startSession(app.folderService.createFolder("Roof B").id, "{folder}_{seq}");
    await capturePhoto();
    app.sessionService.startSession(folder.id, "{folder}_{seq}");
    await capturePhoto();

    expect(listPhotoFields(app, "displayName")).toEqual(["Roof A_001", "Roof A_002", "Roof B_001"]);
    expect(app.sessionStore.listRecords().map((session) => session.status)).toEqual(["ended", "ended", "active"]);
  });

  it.each([
    [60_000, -33.5],
    [121_000, null],
  ])("with a position that is %i ms old, stores the latitude %s", async (ageMs, expected) => {
    const { app, capturePhoto } = await startTestSession();
    await capturePhoto({ lat: -33.5, lon: -70.5, measuredAt: app.platform.clock.getCurrentTime() - ageMs });
    expect(listPhotoFields(app, "lat")).toEqual([expected]);
  });

  it("takes no image when the disk is full", async () => {
    const { app, camera, capturePhoto } = await startTestSession();
    app.controls.setState({ diskCapacityBytes: 0 });

    await expect(capturePhoto()).rejects.toMatchObject({ code: "storage.errors.diskFull" });
    expect(camera.imageHashes).toEqual([]);
  });

  it("files the photo in Unfiled when its folder is deleted during the capture", async () => {
    const { app, folder, capturePhoto } = await startTestSession();
    await Promise.all([capturePhoto(), app.folderService.deleteFolder(folder.id, { deletePhotos: false })]);
    expect(listPhotoFields(app, "folderId")).toEqual(["unfiled"]);
  });
});

describe("recoverCaptures", () => {
  it("saves every image exactly once, with gapless numbers, after a kill at any write", async () => {
    for (let writeCount = 0, wasKilled = true; wasKilled; writeCount++) {
      const { app, camera, capturePhoto } = await startTestSession();
      wasKilled = await Promise.race([
        app.killAfterWrites(writeCount).then(() => true),
        Promise.all(range(3).map(() => capturePhoto()))
          .then(() => waitForLibrarySaves(app))
          .then(() => false),
      ]);

      await setImmediate();
      const relaunchedApp = await app.relaunchApp();

      expect(listPhotoFields(relaunchedApp, "sha256").sort(), `writeCount ${writeCount}`).toEqual(
        camera.imageHashes.sort(),
      );
      expect(listAssetNames(app)).toEqual(camera.imageHashes.map((_, index) => `Roof A_00${index + 1}.jpg`));
      expect(relaunchedApp.pendingCaptureStore.listRecords()).toEqual([]);
      expect(await app.device.fileSystem.listDirectory(toDocumentRef("photos"))).toEqual([]);
    }
  });

  it.each([{ librarySaveMode: "fail" }, { photoLibraryPermission: "denied" }])(
    "saves a photo taken with %j to the library",
    async (fault) => {
      const { app, capturePhoto } = await startTestSession();
      app.controls.setState(fault);
      await capturePhoto();
      await waitForLibrarySaves(app);
      expect(listPhotoFields(app, "storage")).toEqual(["private"]);

      app.controls.setState({ librarySaveMode: "succeed", photoLibraryPermission: "granted" });
      await app.device.fileSystem.purgeCache();

      expect(listPhotoFields(await app.relaunchApp(), "storage")).toEqual(["library"]);
      expect(listAssetNames(app)).toEqual(["Roof A_001.jpg"]);
    },
  );

  it("recovers a photo for which no record could be written", async () => {
    const { app, folder, capturePhoto } = await startTestSession();
    app.controls.setState({ keyValueWriteMode: "fail" });
    const position = { lat: -33.5, lon: -70.5, measuredAt: app.platform.clock.getCurrentTime() };
    await expect(capturePhoto(position)).rejects.toMatchObject({ code: "camera.errors.saveDeferred" });

    void app.killAfterWrites(0);
    app.controls.setState({ keyValueWriteMode: "succeed" });
    await app.device.fileSystem.purgeCache();

    expect((await app.relaunchApp()).photoStore.listRecords()).toMatchObject([
      { folderId: folder.id, displayName: "Roof A_001", storage: "library", lat: -33.5, lon: -70.5 },
    ]);
  });

  it("recovers an image that could not leave the cache, even after the cache is cleared", async () => {
    const { app, camera, capturePhoto } = await startTestSession();
    app.platform.fileSystem.moveFile = () => Promise.reject(new Error("EIO"));
    await expect(capturePhoto()).rejects.toMatchObject({ code: "camera.errors.saveDeferred" });

    await app.cacheCleaner.clearCache(CACHE_KINDS);

    expect(listPhotoFields(await app.relaunchApp(), "sha256")).toEqual(camera.imageHashes);
  });

  it("does not repeat the captures that are in progress", async () => {
    const { app, capturePhoto } = await startTestSession();

    await Promise.all([capturePhoto(), app.captureService.recoverCaptures(), capturePhoto()]);
    await waitForLibrarySaves(app);

    expect(listPhotoFields(app, "displayName")).toEqual(["Roof A_001", "Roof A_002"]);
    expect(listAssetNames(app)).toEqual(["Roof A_001.jpg", "Roof A_002.jpg"]);
  });
});
