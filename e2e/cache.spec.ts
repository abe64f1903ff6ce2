import { millisecondsInDay } from "date-fns/constants";
import { createJpegFiles } from "@/test/images";
import {
  clearCache,
  expectFileCount,
  expectLoadedTiles,
  getUsageTotal,
  getRow,
  readFileSizes,
  readFileTotals,
  suspendFileCalls,
  writeCacheFiles,
} from "./support/cache-steps";
import { expect, test } from "./support/fixtures";

const THUMBNAIL_PREFIX = "cache/image_manager_disk_cache/";
const CACHE_FILES = { "Print/a.pdf": 1000, "ImagePicker/b.jpeg": 20_000, "ImageManipulator/c.jpg": 300_000 };

function getKindCheckbox(app, name) {
  return app.page.getByRole("checkbox", { name });
}

function getLimit(app, groupName, name) {
  return app.page.getByRole("radiogroup", { name: groupName }).getByRole("radio", { name });
}

test.beforeEach(({ app }) => app.launchApp());

test("acceptance 07 Clear cache empties the cache, keeps the photos, and the grid fills again", async ({
  app,
  page,
}) => {
  await app.createFolder("Roof A", await createJpegFiles(6));
  await expectFileCount(app, THUMBNAIL_PREFIX, 6);
  await app.pressButtons("Back");
  await app.openTab("Cleanup");
  await expect(getKindCheckbox(app, "Thumbnails")).toContainText("6 files");

  await app.pressButtons("Clear cache");

  await expect(getUsageTotal(app)).toHaveText("0 B");
  expect(await readFileSizes(app, "cache/")).toEqual({});
  expect(await page.evaluate(() => shotDocket.device.photoLibrary.listAllAssets())).toHaveLength(6);
  await app.openTab("Folders");
  await app.pressButtons(/^Roof A.*6 photos/);
  await expectLoadedTiles(app, 6);
  await expectFileCount(app, THUMBNAIL_PREFIX, 6);
});

test("cache totals equal an independent walk, to the byte", async ({ app, page }) => {
  await app.createFolder("Roof A", await createJpegFiles(3));
  await expectFileCount(app, THUMBNAIL_PREFIX, 3);
  await writeCacheFiles(app, { ...CACHE_FILES, "ImagePicker/nested/d.jpeg": 4321, "Camera/empty.jpg": 0 });
  const appTotals = await readFileTotals(app, "cache/");
  await writeCacheFiles(app, { "ExponentAsset-1.ttf": 700, "WebView/Default/index": 77 });

  const usage = await page.evaluate(() => shotDocket.services.cacheCleaner.measureCache());
  await app.pressButtons("Back");
  await clearCache(app);

  expect(usage.total).toEqual(appTotals);
  expect(await page.evaluate(() => shotDocket.stores.cacheStore.getState().lastResult.freed)).toEqual(appTotals);
  expect(await readFileTotals(app, "cache/")).toEqual({ fileCount: 2, bytes: 777 });
  await expect(app.getText("Kept by the system: 777 B · 2 files")).toBeVisible();
});

test("cache kind opens to show its largest files with their ages", async ({ app }) => {
  await writeCacheFiles(app, CACHE_FILES);
  await app.setControls({ elapsedMs: 3 * millisecondsInDay });
  await app.openTab("Cleanup");

  await app.pressButtons("Largest files: Camera and import leftovers");

  await expect(getRow(app, "b.jpeg", "20 KB · 3 days")).toBeVisible();
});

test("cache Clear takes only the ticked kinds", async ({ app }) => {
  await writeCacheFiles(app, CACHE_FILES);
  await app.openTab("Cleanup");

  await getKindCheckbox(app, "Image-editing leftovers").click();
  await app.pressButtons("Clear selected (21 KB)");

  await expect(getUsageTotal(app)).toHaveText("300 KB");
  expect(await readFileSizes(app, "cache/")).toEqual({ "cache/ImageManipulator/c.jpg": 300_000 });
});

test("cache Cancel stops the deletion and shows what was freed", async ({ app }) => {
  await writeCacheFiles(app, CACHE_FILES);
  const resumeDeletion = await suspendFileCalls(app, "deleteFile");
  await app.openTab("Cleanup");

  await app.pressButtons("Clear cache", "Cancel");
  await resumeDeletion();

  await expect(app.getText("Stopped early")).toBeVisible();
  await expect(getRow(app, "Freed", "1 KB · 1 file")).toBeVisible();
  await expect(getUsageTotal(app)).toHaveText("320 KB");
});

test("cache Clear continues past an undeletable file and offers a retry", async ({ app }) => {
  await writeCacheFiles(app, CACHE_FILES);
  await app.setControls({ undeletableFileName: "b.jpeg" });

  await clearCache(app);
  await expect(getRow(app, "Freed", "301 KB · 2 files")).toBeVisible();
  await expect(getRow(app, "Could not be removed", "20 KB · 1 file")).toBeVisible();

  await app.setControls({ undeletableFileName: null });
  await app.pressButtons("Try again");
  await expect(getUsageTotal(app)).toHaveText("0 B");
  await expect(app.getText("Could not be removed")).toBeHidden();
});

test("cache result and its date stay after a relaunch", async ({ app }) => {
  await writeCacheFiles(app, CACHE_FILES);
  await app.setControls({ elapsedMs: Date.parse("2040-03-05T12:00-07:00") - Date.now() });
  await clearCache(app);

  await app.relaunchApp("/cleanup");

  await expect(getRow(app, "Freed", "321 KB · 3 files")).toBeVisible();
  await expect(app.getText("Mar 5, 2040")).toBeVisible();
});

test("cache automatic cleaning removes old files after launch and updates the open tab", async ({ app }) => {
  await app.setControls({ clockSkewMs: -8 * millisecondsInDay });
  await writeCacheFiles(app, { "Print/old.pdf": 5000 });
  await app.setControls({ clockSkewMs: 0 });
  await writeCacheFiles(app, { "Print/new.pdf": 1000 });

  await app.relaunchApp("/cleanup");

  await expect(getRow(app, "Freed", "5 KB · 1 file")).toBeVisible({ timeout: 60_000 });
  await expect(app.getText("· Automatic cleaning")).toBeVisible();
  await expect(getUsageTotal(app)).toHaveText("1 KB");
});

test("cache limits can be changed and turned off", async ({ app }) => {
  await app.openTab("Cleanup");

  await getLimit(app, "Remove files older than", "Off").click();
  await getLimit(app, "Keep the cache under", "100 MB").click();
  await app.relaunchApp("/cleanup");

  await expect(getLimit(app, "Remove files older than", "Off")).toBeChecked();
  await expect(getLimit(app, "Keep the cache under", "100 MB")).toBeChecked();
});
