import { range } from "lodash-es";
import { CACHE_KINDS } from "@/models/cache";
import { readPdf } from "@/test/pdf-reader";
import { createCodedFiles, readSerialNumber } from "@/test/report-photos";
import {
  clearCache,
  expectFileCount,
  expectLoadedTiles,
  getUsageTotal,
  openCamera,
  readFileSizes,
  suspendFileCalls,
  writeCacheFiles,
} from "./support/cache-steps";
import { expect, test } from "./support/fixtures";

const PREPARED_IMAGE_PREFIX = "cache/report-work/derived/";

async function openReportBuilder(app, photoCount) {
  await app.createFolder("Roof A", await createCodedFiles(photoCount));
  await app.pressButtons("Report");
}

async function expectSharedPdf(app, photoCount) {
  const { pages } = await readPdf((await app.receiveFile()).bytes);
  expect(pages.flatMap((page) => page.images).map(readSerialNumber)).toEqual(range(1, photoCount + 1));
}

/** For the moments when a dialog or the camera covers the Cleanup tab. */
function clearThroughService(app) {
  return app.page.evaluate((kinds) => shotDocket.services.cacheCleaner.clearCache(kinds), [...CACHE_KINDS]);
}

async function fillDiskWithCache(app) {
  await writeCacheFiles(app, { "ImageManipulator/large.png": 30_000_000 });
  const { totalBytes, freeBytes } = await app.page.evaluate(() => shotDocket.device.fileSystem.getDiskSpace());
  await app.setControls({ diskCapacityBytes: totalBytes - freeBytes });
}

test.beforeEach(({ app }) => app.launchApp({ tier: "personal" }));

test("cache Clear in the middle of a 120-photo report leaves all 120 in the PDF", async ({ app }) => {
  test.slow();
  await openReportBuilder(app, 120);
  await app.setControls({ printMode: "hang" });
  await app.pressButtons("Generate");
  await expectFileCount(app, PREPARED_IMAGE_PREFIX, 120);

  const { inUse } = await clearThroughService(app);
  await app.setControls({ printMode: "succeed" });

  expect(inUse.fileCount).toBe(120);
  await expectSharedPdf(app, 120);
});

test("cache Clear keeps a shot that is not yet saved", async ({ app, page }) => {
  await openCamera(app);
  const resumeMove = await suspendFileCalls(app, "moveFile");
  await app.pressButtons("Take photo");
  await expectFileCount(app, "cache/Camera/", 1);

  const { inUse } = await clearThroughService(app);
  await resumeMove();

  await expect
    .poll(() => page.evaluate(() => shotDocket.device.photoLibrary.listAllAssets()))
    .toMatchObject([{ fileName: "Roof A_001.jpg", bytes: inUse.bytes }]);
});

test("cache Clear after a reload in the middle of a report restores the disk use", async ({ app }) => {
  const initialSizes = await readFileSizes(app);
  await openReportBuilder(app, 4);
  await expectFileCount(app, PREPARED_IMAGE_PREFIX, 4);
  await suspendFileCalls(app, "moveFile");
  await app.pressButtons("Generate");
  await expectFileCount(app, "cache/report-work/", 5);

  await app.relaunchApp("/cleanup");
  await clearCache(app);

  expect(await readFileSizes(app)).toEqual(initialSizes);
});

test("cache Clear keeps a file that was just shared", async ({ app }) => {
  await openReportBuilder(app, 1);
  await app.pressButtons("Generate");
  await app.receiveFile();
  await app.pressButtons("Back", "Back", "Back");

  await clearCache(app);

  await expect(app.getText("Kept because in use")).toBeVisible();
  await expectFileCount(app, "cache/share-copies/", 1);
});

test("cache directory gone: the report, the grid and the Cache tab still work", async ({ app, page }) => {
  const purgeCache = () => page.evaluate(() => shotDocket.device.fileSystem.purgeCache());
  await openReportBuilder(app, 4);
  await app.setControls({ printMode: "hang" });
  await app.pressButtons("Generate");
  await expectFileCount(app, PREPARED_IMAGE_PREFIX, 4);

  await purgeCache();
  await app.setControls({ printMode: "succeed" });
  await expectSharedPdf(app, 4);

  await purgeCache();
  await app.pressButtons("Back", "Back");
  await expectLoadedTiles(app, 4);
  await app.pressButtons("Back");
  await app.openTab("Cleanup");
  await expect(getUsageTotal(app)).toHaveText("0 B");
});

test("cache tab points to old report revisions and deletes only those", async ({ app }) => {
  await openReportBuilder(app, 1);
  for (const title of ["First visit", "Second visit"]) {
    await app.getField("Title").fill(title);
    await app.pressButtons("Generate");
    await app.receiveFile();
    await app.pressButtons("Back");
  }
  await app.relaunchApp("/cleanup");

  await app.pressButtons(/Old report revisions.*KB/, "Delete");

  await expect(app.getButton(/Old report revisions/)).toBeHidden();
  await expectFileCount(app, "documents/reports/", 1);
});

test("cache short of space: a capture offers to clear and continues", async ({ app }) => {
  await openCamera(app);
  await fillDiskWithCache(app);

  await app.pressButtons("Take photo", "Clear cache and continue");

  await expect(app.getButton("Last photo: Roof A_001")).toBeVisible();
});

test("cache short of space: an import offers to clear and continues", async ({ app }) => {
  await app.createFolder("Roof A");
  await fillDiskWithCache(app);

  await app.pressButtons("Import", "Clear cache and continue");
  await app.pickFiles(await createCodedFiles(2));

  await expectLoadedTiles(app, 2);
});

test("cache short of space: a report offers to clear and continues", async ({ app }) => {
  await openReportBuilder(app, 2);
  await expectFileCount(app, PREPARED_IMAGE_PREFIX, 2);
  await fillDiskWithCache(app);

  await app.pressButtons("Generate", "Clear cache and continue");

  await expectSharedPdf(app, 2);
});

test("cache short of space: declining the offer deletes nothing", async ({ app, page }) => {
  await app.createFolder("Roof A");
  await fillDiskWithCache(app);
  const offer = page.getByRole("dialog", { name: "Not enough space" });

  await app.pressButtons("Import");
  await expect(offer).toContainText("frees up to 30 MB");
  await offer.getByRole("button", { name: "Cancel" }).click();

  await expect(page.getByRole("dialog")).toHaveCount(0);
  await expectFileCount(app, "cache/", 1);
});
