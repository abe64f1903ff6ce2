import { expect } from "vitest";
import { MODULE_OUTPUT_DIRECTORIES } from "@/platform/file-system";
import { createJpeg } from "@/test/images";
import { test } from "./subject";

const JPEG = await createJpeg();

async function pickNewAsset({ addAsset, host, photoPicker }) {
  host.pickedAssetIds = [await addAsset("IMG_0001.JPG", JPEG)];
  const [image] = await photoPicker.pickImages({ allowMultiple: true });
  return image;
}

test("a picked image is an exact copy in the picker's cache directory", async ({ subject }) => {
  const image = await pickNewAsset(subject);
  expect(image).toMatchObject({ fileName: "IMG_0001.JPG", width: 640, height: 480 });
  expect(image.file.path).toMatch(`${MODULE_OUTPUT_DIRECTORIES.photoPicker}/`);
  expect(await subject.fileSystem.readFile(image.file)).toEqual(JPEG);
});

test("the asset id has the photo library's form", async ({ subject }) => {
  const { assetId } = await pickNewAsset(subject);
  expect(await subject.photoLibrary.readAsset(assetId)).toEqual(JPEG);
});

test("the asset id is null where the system gives none", async ({ subject }) => {
  subject.controls.setState({ pickerReturnsAssetIds: false });
  expect((await pickNewAsset(subject)).assetId).toBeNull();
});

test("cancelling gives no images", async ({ subject: { photoPicker } }) => {
  expect(await photoPicker.pickImages({ allowMultiple: true })).toEqual([]);
});
