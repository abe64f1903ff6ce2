import { createCodedImage } from "@/test/report-photos";
import { expectFileCount, getUsageTotal, getRow, writeCacheFiles } from "./support/cache-steps";
import { expect, test } from "./support/fixtures";

/** Trailing zeros give the file a round size, so that the rounded figures on the screen are exact. */
async function createPaddedFile(serialNumber, format, byteCount) {
  const image = await createCodedImage(serialNumber).toFormat(format).toBuffer();
  return { name: `photo-${serialNumber}.${format}`, bytes: Buffer.concat([image], byteCount) };
}

test("storage parts add up by folder, by file type and for the device", async ({ app, page }) => {
  await app.launchApp();
  await app.createFolder("Roof A", [
    await createPaddedFile(1, "jpeg", 10_000),
    await createPaddedFile(2, "png", 20_000),
  ]);
  await app.pressButtons("Back");
  await app.createFolder("Porch", [await createPaddedFile(3, "jpeg", 40_000)]);
  await app.pressButtons("Back");
  await expectFileCount(app, "cache/image_manager_disk_cache/", 3);
  await page.evaluate(() => shotDocket.device.fileSystem.purgeCache());
  await writeCacheFiles(app, { "Print/a.pdf": 80_000 });
  await page.evaluate(() => {
    shotDocket.device.fileSystem.getDiskSpace = async () => ({ totalBytes: 900_000, freeBytes: 300_000 });
  });

  await app.openTab("Cleanup");
  await app.openTab("Storage");

  await expect(getUsageTotal(app)).toHaveText("600 KB");
  await expect(app.getText("About 300 KB free")).toBeVisible();
  for (const [title, value] of [
    ["Photos in your folders", "70 KB"],
    ["Reports", "0 B"],
    ["Vault", "0 B"],
    ["Cache", "80 KB"],
    ["Everything else", "450 KB"],
    ["Porch", "40 KB · 1 photo"],
    ["Roof A", "30 KB · 2 photos"],
    ["JPEG", "50 KB · 2 photos"],
    ["PNG", "20 KB · 1 photo"],
  ]) {
    await expect(getRow(app, title, value)).toBeVisible();
  }
});
