import { range } from "lodash-es";
import { describe, expect, it } from "vitest";
import { MODULE_OUTPUT_DIRECTORIES, toCacheRef } from "@/platform/file-system";
import { sortPhotosByTime } from "@/services/photos/photo-queries";
import { createJpeg, createJpegFiles } from "@/test/images";
import { createTestApp } from "@/test/test-app";

const FILES = await createJpegFiles(12, { width: 40, height: 30 });
const [FILE, OTHER_FILE] = FILES;
const UNDATED_FILE = { name: "screenshot.jpg", bytes: await createJpeg({ width: 40, height: 30 }) };

async function createImportApp(controls = {}) {
  const app = await createTestApp({ controls });
  const folderId = app.folderService.createFolder("Roof A").id;
  await app.database.flushChanges();
  return { app, folderId, importFiles: (...files) => app.importFiles(folderId, files) };
}

function listSkippedCodes({ skippedItems }) {
  return skippedItems.map(({ name, error }) => [name, error.code]);
}

describe("storage", () => {
  it.each([true, false])("links the asset when pickerReturnsAssetIds is %s", async (pickerReturnsAssetIds) => {
    const { app, importFiles } = await createImportApp({ pickerReturnsAssetIds });
    const { photos } = await importFiles(FILE);
    expect(photos).toMatchObject([{ storage: "library", assetUri: app.host.pickedAssetIds[0] }]);
  });

  it.each([
    ["limited access hides the asset", { photoLibraryPermission: "limited" }, FILE],
    ["access is denied", { photoLibraryPermission: "denied", pickerReturnsAssetIds: false }, FILE],
    ["there is no asset id or capture time", { pickerReturnsAssetIds: false }, UNDATED_FILE],
  ])("keeps a private copy outside the cache when %s", async (_, controls, file) => {
    const { app, importFiles } = await createImportApp(controls);
    const { photos } = await importFiles(file);
    await app.device.fileSystem.purgeCache();

    expect(photos[0].storage).toBe("private");
    expect(await app.photoFileService.readPhoto(photos[0])).toEqual(Uint8Array.from(file.bytes));
  });

  it("keeps a private copy when two assets match", async () => {
    const { app, importFiles } = await createImportApp({ pickerReturnsAssetIds: false });
    await app.device.photoLibrary.addAsset("copy.jpg", FILE.bytes);
    expect((await importFiles(FILE)).photos[0].storage).toBe("private");
  });

  it("deletes the picker's copies", async () => {
    const { app, importFiles } = await createImportApp();
    await importFiles(FILE, { name: "empty.jpg", bytes: new Uint8Array() });
    expect(await app.device.fileSystem.listDirectory(toCacheRef(MODULE_OUTPUT_DIRECTORIES.photoPicker))).toEqual([]);
  });
});

describe("repeats", () => {
  it.each([
    ["granted", "granted"],
    ["granted", "denied"],
    ["denied", "granted"],
    ["denied", "denied"],
  ])("skips an asset imported with %s access and again with %s access", async (firstPermission, secondPermission) => {
    const { app, importFiles } = await createImportApp({ photoLibraryPermission: firstPermission });
    const { photos } = await importFiles(FILE);
    app.photoService.renamePhoto(photos[0].id, "kitchen");
    app.controls.setState({ photoLibraryPermission: secondPermission });

    const result = await app.importService.importPhotos("unfiled");

    expect(listSkippedCodes(result)).toEqual([[FILE.name, "import.errors.alreadyImported"]]);
    expect(app.photoStore.listRecords()).toHaveLength(1);
  });

  it("imports two assets with equal contents and names", async () => {
    const { importFiles } = await createImportApp();
    const { photos } = await importFiles(FILE, FILE);
    expect(photos.map((photo) => photo.displayName)).toEqual(["photo-1", "photo-1_2"]);
  });
});

describe("names", () => {
  it.each([
    ["IMG_0001.JPG", "IMG_0001"],
    ["Photo 2026-05-12 at 09.41.07.jpeg", "Photo 2026-05-12 at 09.41.07"],
    ["wall.east", "wall.east"],
    ["Cafe\u0301 9:41.png", "Café 9-41"],
    [".jpg", ".jpg"],
    [`${"x".repeat(200)}.jpg`, "x".repeat(120)],
  ])("derives a valid name from file name %#", async (name, displayName) => {
    const { importFiles } = await createImportApp();
    const { photos } = await importFiles({ name, bytes: FILE.bytes });
    expect(photos).toMatchObject([{ displayName, originalName: name, format: "jpeg" }]);
  });
});

it("orders the undated photos of one import by name", async () => {
  const { importFiles } = await createImportApp();
  const files = range(12, 0).map((number) => ({ ...UNDATED_FILE, name: `${number}.jpg` }));

  const { photos } = await importFiles(...files);

  expect(sortPhotosByTime(photos).map((photo) => photo.displayName)).toEqual(range(1, 13).map(String));
});

describe("invalid files", () => {
  it("names each one and imports the rest", async () => {
    const { importFiles } = await createImportApp();

    const result = await importFiles(
      { name: "notes.jpg", bytes: Buffer.from("Call the roofer") },
      FILE,
      { name: "empty.jpg", bytes: new Uint8Array() },
      { name: "truncated.jpg", bytes: OTHER_FILE.bytes.subarray(0, -50) },
    );

    expect(result.photos).toMatchObject([{ originalName: FILE.name }]);
    expect(listSkippedCodes(result)).toEqual([
      ["notes.jpg", "photos.errors.notAnImage"],
      ["empty.jpg", "photos.errors.notAnImage"],
      ["truncated.jpg", "photos.errors.damaged"],
    ]);
  });

  it("skips a file over 200 MB", async () => {
    const { app, importFiles } = await createImportApp();
    app.platform.fileSystem.getFileInfo = async () => ({ bytes: 200_000_001, modifiedAt: 0 });
    expect(listSkippedCodes(await importFiles(FILE))).toEqual([[FILE.name, "import.errors.tooLarge"]]);
  });

  it("imports a photo over 110 megapixels but does not decode it", async () => {
    const { app, importFiles } = await createImportApp();
    const bytes = Buffer.from(FILE.bytes);
    const frameOffset = bytes.indexOf(Buffer.of(0xff, 0xc0));
    bytes.writeUInt16BE(10_000, frameOffset + 5);
    bytes.writeUInt16BE(12_000, frameOffset + 7);

    const { photos } = await importFiles({ name: "panorama.jpg", bytes });

    await expect(app.photoFileService.renderPhoto(photos[0], { bounds: null, quality: 1 })).rejects.toMatchObject({
      code: "photos.errors.tooManyPixels",
    });
  });
});

describe("interruptions", () => {
  it("keeps the finished photos when the job is aborted", async () => {
    const { app, folderId } = await createImportApp();
    app.host.pickedAssetIds = await Promise.all(
      FILES.map(({ name, bytes }) => app.device.photoLibrary.addAsset(name, bytes)),
    );
    const abortController = new AbortController();
    const onProgress = ({ completedCount }) => completedCount === 3 && abortController.abort();

    await app.importService.importPhotos(folderId, { signal: abortController.signal, onProgress });

    expect((await app.relaunchApp()).photoStore.listRecords()).toHaveLength(3);
  });

  it.each(["granted", "denied"])(
    "with %s access, can be repeated after a kill at any write",
    async (photoLibraryPermission) => {
      for (let writeCount = 0, wasKilled = true; wasKilled; writeCount++) {
        const { app, folderId, importFiles } = await createImportApp({ photoLibraryPermission });
        wasKilled = await Promise.race([
          app.killAfterWrites(writeCount).then(() => true),
          importFiles(FILE, OTHER_FILE).then(() => false),
        ]);

        const { importService, photoFileService, photoStore } = await app.relaunchApp();
        await importService.importPhotos(folderId);

        const statuses = await Promise.all(photoStore.listRecords().map(photoFileService.getPhotoStatus));
        expect(statuses.map((status) => status.availability)).toEqual(["available", "available"]);
      }
    },
  );

  it("reports a full disk", async () => {
    const { importFiles } = await createImportApp({ diskCapacityBytes: 0 });
    await expect(importFiles(FILE)).rejects.toMatchObject({ code: "storage.errors.diskFull" });
  });

  it("reports a picker that cannot download an asset", async () => {
    const { app, folderId } = await createImportApp({ isOnline: false });
    app.host.pickedAssetIds = [await app.device.photoLibrary.addAsset(FILE.name, FILE.bytes, { isCloudOnly: true })];
    await expect(app.importService.importPhotos(folderId)).rejects.toMatchObject({
      code: "import.errors.pickerFailed",
    });
  });
});
