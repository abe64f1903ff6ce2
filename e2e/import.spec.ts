import sharp from "sharp";
import { createJpeg, createJpegFiles } from "@/test/images";
import { expect, test } from "./support/fixtures";
import { launchWithPhotos } from "./support/library";

test("an imported photo shows the time, position, size and description of its file", async ({ app }) => {
  const jpeg = await createJpeg({ takenAt: "2024-12-31T23:30:00-03:00", lat: -33.4489, lon: -70.6693 });
  const bytes = await sharp(jpeg)
    .withExifMerge({ IFD0: { ImageDescription: "<hail> & wind" } })
    .withMetadata({ orientation: 6 })
    .toBuffer();
  await app.launchApp();

  await app.createFolder("Roof A", [{ name: "IMG_0001.JPG", bytes }]);
  await app.pressButtons("IMG_0001");

  for (const text of [/Dec 31, 2024.*11:30/, "-33.44890, -70.66930", "480 × 640", "<hail> & wind"]) {
    await expect(app.getText(text)).toBeVisible();
  }
});

test("invalid files are named and the rest are imported", async ({ app }) => {
  const [file] = await createJpegFiles(1);
  await launchWithPhotos(app, 0);

  await app.pressButtons("Import");
  await app.pickFiles([
    { name: "notes.jpg", bytes: Buffer.from("Call the roofer") },
    { name: "truncated.jpg", bytes: file.bytes.subarray(0, 2000) },
    file,
  ]);

  const dialog = app.page.getByRole("dialog", { name: "2 files were skipped" });
  await expect(dialog).toContainText(/notes\.jpg\s*This is not a JPEG/);
  await expect(dialog).toContainText(/truncated\.jpg\s*This file is damaged/);
  await app.pressButtons("OK");
  await expect(app.getPhotoTiles()).toHaveText(["photo-1"]);
});

test("an asset is not imported twice, even without its id", async ({ app }) => {
  await launchWithPhotos(app, 1, { pickerReturnsAssetIds: false });

  await app.pressButtons("Import", "Pick all");

  await expect(app.getText("This photo is already in ShotDocket.")).toBeVisible();
  await app.pressButtons("OK");
  await expect(app.getPhotoTiles()).toHaveText(["photo-1"]);
});

test("closing the picker imports nothing and shows no message", async ({ app }) => {
  await launchWithPhotos(app, 0);

  await app.pressButtons("Import", "Close");

  await expect(app.page.getByRole("dialog")).toHaveCount(0);
  await expect(app.getText("No photos yet")).toBeVisible();
});
