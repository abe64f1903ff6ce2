import { expect } from "vitest";
import { toCacheRef } from "@/platform/file-system";
import { createJpeg } from "@/test/images";
import { SUBJECT_NAME, test } from "./subject";

const TAKEN_AT = "2026-05-12T09:30:00.000-06:00";
const JPEG = await createJpeg({ takenAt: TAKEN_AT });
const HAS_ICLOUD = SUBJECT_NAME !== "android";

async function saveJpeg({ fileSystem, photoLibrary }, fileName = "photo.jpg") {
  const file = toCacheRef(`staging/${fileName}`);
  await fileSystem.writeFile(file, JPEG);
  const assetId = await photoLibrary.createAsset(file);
  await fileSystem.deleteFile(file);
  return assetId;
}

test("a saved asset outlives its file with the same bytes", async ({ subject }) => {
  const assetId = await saveJpeg(subject);
  expect(await subject.photoLibrary.readAsset(assetId)).toEqual(JPEG);
  expect(await subject.photoLibrary.getAssetByteSize(assetId)).toBe(JPEG.length);
});

test.for(["Roof A_001.jpg", "Smith & Sons_001.jpg", "Unit 4+5 @ $9; done!~.jpg", "سقف_001.jpg"])(
  "an asset is saved under the name %s",
  async (fileName, { subject }) => {
    await saveJpeg(subject, fileName);
    expect(subject.listAllAssets()).toMatchObject([{ fileName }]);
  },
);

test("an asset that limited access hides is missing", async ({ subject }) => {
  const hiddenAssetId = await subject.addAsset("other.jpg", JPEG);
  const ownAssetId = await saveJpeg(subject);
  subject.controls.setState({ photoLibraryPermission: "limited" });
  expect(await subject.photoLibrary.getAssetStatus(hiddenAssetId)).toEqual({
    availability: "missing",
    modifiedAt: null,
  });
  expect(await subject.photoLibrary.getAssetStatus(ownAssetId)).toEqual({
    availability: "available",
    modifiedAt: expect.any(Number),
  });
});

test("an asset can be cloud-only except on Android", async ({ subject: { addAsset, photoLibrary } }) => {
  const assetId = await addAsset("cloud.jpg", JPEG, { isCloudOnly: true });
  expect((await photoLibrary.getAssetStatus(assetId)).availability).toBe(HAS_ICLOUD ? "cloudOnly" : "available");
});

test("an asset can be a Live Photo except on Android", async ({ subject: { addAsset, photoLibrary } }) => {
  const assetId = await addAsset("live.jpg", JPEG, { isLivePhoto: true });
  expect(await photoLibrary.isLivePhoto(assetId)).toBe(SUBJECT_NAME !== "android");
});

test("a search by capture time includes both bounds", async ({ subject: { addAsset, photoLibrary } }) => {
  const assetId = await addAsset("photo.jpg", JPEG);
  const time = Date.parse(TAKEN_AT);
  expect(await photoLibrary.findAssetsByCaptureTime(time, time)).toEqual([{ assetId, width: 640, height: 480 }]);
  expect(await photoLibrary.findAssetsByCaptureTime(time + 1, time + 5000)).toEqual([]);
});

test("deleted assets are missing after one prompt", async ({ subject: { addAsset, host, photoLibrary } }) => {
  const assetIds = [await addAsset("a.jpg", JPEG), await addAsset("b.jpg", JPEG)];
  await photoLibrary.deleteAssets(assetIds);
  expect(host.deletePromptSizes).toEqual([2]);
  expect((await photoLibrary.getAssetStatus(assetIds[0])).availability).toBe("missing");
  await expect(photoLibrary.readAsset(assetIds[1])).rejects.toThrow();
});

test("a refused prompt rejects and deletes nothing", async ({ subject: { addAsset, controls, photoLibrary } }) => {
  const assetId = await addAsset("photo.jpg", JPEG);
  controls.setState({ deletePromptMode: "refuse" });
  await expect(photoLibrary.deleteAssets([assetId])).rejects.toThrow();
  expect(await photoLibrary.readAsset(assetId)).toEqual(JPEG);
});
