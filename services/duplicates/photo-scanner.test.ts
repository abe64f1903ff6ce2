import sharp from "sharp";
import { expect, it } from "vitest";
import { createJpeg } from "@/test/images";
import { abortAfter, computeSha256, createAppWithFiles, editAsset } from "@/test/library-fixtures";
import { createAppWithPhotos } from "@/test/test-app";
import { getHammingDistance, MAX_DUPLICATE_DISTANCE, parseHash } from "./hash-index";
import { isScanned } from "./photo-scanner";

async function scanFiles(...files) {
  const { app } = await createAppWithFiles(files);
  await app.photoScanner.scanPhotos();
  return app.photoStore.listRecords().map((photo) => photo.phash);
}

async function measureDistance(...files) {
  return getHammingDistance(...(await scanFiles(...files)).map(parseHash));
}

it("sets a bit for each cell that is brighter than its right neighbor", async () => {
  const pixels = Uint8Array.from({ length: 72 }, (_, index) =>
    index < 36 ? 240 - 20 * (index % 9) : 20 * (index % 9),
  );
  const image = sharp(pixels, { raw: { width: 9, height: 8, channels: 1 } }).resize(360, 320, { kernel: "nearest" });
  expect(await scanFiles(await image.jpeg().toBuffer())).toEqual(["ffffffff00000000"]);
});

it.each([
  ["resized", (image) => image.resize(200).jpeg({ quality: 60 })],
  ["PNG", (image) => image.png()],
  ["rotated", (image) => image.rotate(270).withMetadata({ orientation: 6 })],
  ["mirrored", (image) => image.flop().withMetadata({ orientation: 2 })],
])("hashes a %s encoding of a photo alike", async (_, convertImage) => {
  const jpeg = await createJpeg();
  expect(await measureDistance(jpeg, await convertImage(sharp(jpeg)).toBuffer())).toBeLessThanOrEqual(2);
});

it("hashes different photos apart", async () => {
  const distance = await measureDistance(await createJpeg({ seed: 1 }), await createJpeg({ seed: 2 }));
  expect(distance).toBeGreaterThan(2 * MAX_DUPLICATE_DISTANCE);
});

it("resumes where a cancelled scan stopped, also after a relaunch", async () => {
  const { app } = await createAppWithPhotos(5);
  const { succeededCount } = await app.photoScanner.scanPhotos(abortAfter(1));
  expect(succeededCount).toBeOneOf([1, 2, 3]);
  await app.database.flushChanges();
  const { photoScanner, photoStore } = await app.relaunchApp();
  expect(await photoScanner.scanPhotos()).toEqual({ succeededCount: 5 - succeededCount, skippedItems: [] });
  expect(photoStore.listRecords().every(isScanned)).toBe(true);
});

it("skips and names the photos that it cannot read", async () => {
  const { app, photos } = await createAppWithPhotos(4);
  await app.device.photoLibrary.removeAsset(photos[0].assetUri);
  await app.device.photoLibrary.updateAsset(photos[1].assetUri, { isCloudOnly: true });
  await editAsset(app, photos[2], new Uint8Array(100));
  const { succeededCount, skippedItems } = await app.photoScanner.scanPhotos();
  expect(succeededCount).toBe(1);
  expect(skippedItems.map(({ name, error }) => [name, error.code])).toEqual([
    ["photo-1", "photos.errors.missing"],
    ["photo-2", "photos.errors.cloudOnly"],
    ["photo-3", "photos.errors.damaged"],
  ]);
});

it("reads the hash and the size again for a photo that has lost its hash", async () => {
  const { app, photos } = await createAppWithPhotos(1);
  const bytes = await createJpeg({ width: 320, height: 240 });
  await editAsset(app, photos[0], bytes);
  app.photoStore.updateRecord(photos[0].id, { sha256: null });
  await app.photoScanner.scanPhotos();
  expect(app.photoStore.listRecords()).toMatchObject([
    { width: 320, height: 240, bytes: bytes.length, sha256: await computeSha256(bytes) },
  ]);
});
