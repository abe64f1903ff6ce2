import { sum, sumBy } from "lodash-es";
import sharp from "sharp";
import { describe, expect, it } from "vitest";
import { writeCacheFiles } from "@/test/cache-files";
import { createJpeg } from "@/test/images";
import { createAppWithPhotos } from "@/test/test-app";

/** Two JPEGs in one folder, and a PNG that is larger than both in another. */
async function createAppWithTwoFolders() {
  const { app, folder, photos } = await createAppWithPhotos(2, { tier: "personal" });
  const pngFolder = app.folderService.createFolder("Plans");
  const png = await sharp(await createJpeg({ seed: 9 }))
    .png()
    .toBuffer();
  await app.importFiles(pngFolder.id, [{ name: "plan.png", bytes: png }]);
  return { app, folder, photos, pngFolder, jpegBytes: sumBy(photos, "bytes"), pngBytes: png.length };
}

describe("measureStorage", () => {
  it("totals the photos by folder, largest first", async () => {
    const { app, folder, pngFolder, jpegBytes, pngBytes } = await createAppWithTwoFolders();

    expect((await app.storageReporter.measureStorage()).byFolder).toEqual([
      { key: pngFolder.id, photoCount: 1, bytes: pngBytes },
      { key: folder.id, photoCount: 2, bytes: jpegBytes },
    ]);
  });

  it("totals the photos by format, largest first", async () => {
    const { app, jpegBytes, pngBytes } = await createAppWithTwoFolders();

    expect((await app.storageReporter.measureStorage()).byFormat).toEqual([
      { key: "PNG", photoCount: 1, bytes: pngBytes },
      { key: "JPEG", photoCount: 2, bytes: jpegBytes },
    ]);
  });

  it("divides the capacity into its parts and the free space", async () => {
    const { app, jpegBytes, pngBytes } = await createAppWithTwoFolders();
    await writeCacheFiles(app, { "Print/a.pdf": 500, "WebView/a": 30 });

    const { usedBytes, freeBytes, totalBytes } = await app.storageReporter.measureStorage();

    expect(usedBytes).toMatchObject({ photos: jpegBytes + pngBytes, cache: 500 });
    expect(sum(Object.values(usedBytes)) + freeBytes).toBe(totalBytes);
  });

  it("counts a vaulted photo under the vault only", async () => {
    const { app, photos, pngBytes } = await createAppWithTwoFolders();
    await app.vaultLock.createPin("2468");
    await app.vaultMoveIn.movePhotosIn([photos[0].id]);

    const { usedBytes } = await app.storageReporter.measureStorage();

    expect(usedBytes.photos).toBe(photos[1].bytes + pngBytes);
    expect(usedBytes.vault).toBeGreaterThanOrEqual(photos[0].bytes);
  });
});
