import { createJpeg, createJpegFiles } from "@/test/images";
import { findChangedRegion } from "@/test/pixel-comparison";
import { expect, test } from "./support/fixtures";
import { isInLibrary, listAssetNames, readAssetByName } from "./support/photo-library";

async function findMark(app, { name, bytes }) {
  return findChangedRegion(bytes, await readAssetByName(app, name.replace(".jpg", "_watermarked.jpg")));
}

test("acceptance 10 a text watermark makes ten marked copies and leaves the originals intact", async ({ app }) => {
  const files = await createJpegFiles(10);
  await app.launchApp({ tier: "pro" });
  await app.createFolder("Roof A", files);
  await app.pressButtons("More", "Watermark");
  await app.getField("Watermark text").fill("© Alder");
  await app.page.getByRole("radio", { name: "Bottom right" }).click();
  await app.pressButtons("Apply to 10 photos");

  await expect(app.getButton("photo-1_watermarked")).toBeVisible({ timeout: 60_000 });
  expect(await listAssetNames(app)).toHaveLength(20);
  for (const file of files) {
    expect(await isInLibrary(app, file)).toBe(true);
    const { left, top } = await findMark(app, file);
    expect(Math.min(left, top)).toBeGreaterThan(0.7);
  }
});

test("a logo marks only the selected photo", async ({ app }) => {
  const files = await createJpegFiles(2);
  await app.launchApp({ tier: "pro" });
  await app.createFolder("Roof A", files);
  await app.selectPhotos("photo-2");
  await app.pressButtons("More", "Watermark");
  await app.page.getByRole("radio", { name: "Logo" }).click();
  await app.pressButtons("Choose a logo");
  await app.pickFiles([{ name: "logo.jpg", bytes: await createJpeg({ seed: 9 }) }]);
  await app.page.getByRole("radio", { name: "Top left" }).click();
  await app.pressButtons("Apply to 1 photo");

  await expect(app.getText("photo-2_watermarked")).toBeVisible({ timeout: 60_000 });
  expect(await listAssetNames(app)).not.toContain("photo-1_watermarked.jpg");
  const { right, bottom } = await findMark(app, files[1]);
  expect(Math.max(right, bottom)).toBeLessThan(0.33);
});

test("a second run on a folder leaves out the first run's copies", async ({ app }) => {
  await app.launchApp({ tier: "pro" });
  await app.createFolder("Roof A", await createJpegFiles(2));
  await app.pressButtons("More", "Watermark");
  await app.getField("Watermark text").fill("© Alder");
  await app.pressButtons("Apply to 2 photos");
  await expect(app.getPhotoTiles()).toHaveCount(4, { timeout: 60_000 });

  await app.pressButtons("More", "Watermark");
  await expect(app.getButton("Apply to 2 photos")).toBeVisible();
});
