import { expect } from "vitest";
import { MODULE_OUTPUT_DIRECTORIES, toDocumentRef } from "@/platform/file-system";
import { readImageMetadata } from "@/services/imaging/image-metadata";
import { createJpeg } from "@/test/images";
import { SUBJECT_NAME, test } from "./subject";

const JPEG = await createJpeg({ width: 640, height: 480, lat: 51.5, lon: -0.12 });

async function resizeFile({ fileSystem, imageResizer }, target, bytes = JPEG) {
  const file = toDocumentRef("photos/Roof A.jpg");
  await fileSystem.writeFile(file, bytes);
  return imageResizer.resizeImage(file, { target, format: "jpeg", quality: 0.8 });
}

test.for([
  { target: { width: 101 }, size: { width: 101, height: 76 } },
  { target: { height: 960 }, size: { width: 1280, height: 960 } },
  { target: null, size: { width: 640, height: 480 } },
])("the target $target gives $size", async ({ target, size }, { subject }) => {
  expect(await resizeFile(subject, target)).toMatchObject(size);
});

test("the result is in the resizer's cache directory and has no position", async ({ subject }) => {
  const { file } = await resizeFile(subject, null);
  expect(file.path).toMatch(`${MODULE_OUTPUT_DIRECTORIES.imageResizer}/`);
  expect(readImageMetadata(await subject.fileSystem.readFile(file))).toMatchObject({ format: "jpeg", lat: null });
});

test("a library asset converts to PNG", async ({ subject: { addAsset, fileSystem, imageResizer } }) => {
  const source = { root: "library", assetId: await addAsset("photo.jpg", JPEG) };
  const { file } = await imageResizer.resizeImage(source, { target: null, format: "png", quality: 1 });
  expect(readImageMetadata(await fileSystem.readFile(file)).format).toBe("png");
});

test("a file that is not an image rejects", async ({ subject }) => {
  await expect(resizeFile(subject, null, Uint8Array.of(1, 2, 3))).rejects.toThrow();
});

test.runIf(SUBJECT_NAME !== "fake")("native bitmaps are released after success and failure", async ({ subject }) => {
  await resizeFile(subject, { width: 100 });
  await expect(resizeFile(subject, null, Uint8Array.of(1, 2, 3))).rejects.toThrow();
  expect(subject.phone.unreleasedObjectCount).toBe(0);
});

test.runIf(SUBJECT_NAME === "android")("no step shrinks by more than half on Android", async ({ subject }) => {
  await resizeFile(subject, { width: 100 });
  expect(subject.phone.resizeSteps.map((size) => size.width)).toEqual([320, 160, 100]);
});
