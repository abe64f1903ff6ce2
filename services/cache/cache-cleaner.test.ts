import { describe, expect, it, vi } from "vitest";
import { CACHE_KINDS } from "@/models/cache";
import { toCacheRef } from "@/platform/file-system";
import { advanceClock, createAppWithCache, listCachePaths, writeCacheFiles } from "@/test/cache-files";

const THUMBNAIL_PATH = "image_manager_disk_cache/a.0";
const FILE_OF_EACH_KIND = {
  [THUMBNAIL_PATH]: 1,
  "report-work/job/report.pdf": 20,
  "share-copies/job/a.pdf": 300,
  "Camera/a.jpg": 4000,
  "ImageManipulator/a.jpg": 50_000,
};
const CAMERA_FILES = { "Camera/a.jpg": 1, "Camera/b.jpg": 20, "Camera/c.jpg": 300 };
const NO_FILES = { fileCount: 0, bytes: 0 };

describe("clearCache", () => {
  it("deletes every kind and reports the exact bytes", async () => {
    const app = await createAppWithCache(FILE_OF_EACH_KIND);

    const result = await app.cacheCleaner.clearCache(CACHE_KINDS);

    expect(await listCachePaths(app)).toEqual([]);
    expect(result).toMatchObject({ freed: { fileCount: 5, bytes: 54_321 }, inUse: NO_FILES, failed: NO_FILES });
  });

  it("deletes only the requested kinds", async () => {
    const app = await createAppWithCache(FILE_OF_EACH_KIND);

    await app.cacheCleaner.clearCache(["reportWork", "shareCopies", "editingLeftovers"]);

    expect(await listCachePaths(app)).toEqual(["Camera/a.jpg", THUMBNAIL_PATH]);
  });

  it("leaves the files outside the known directories", async () => {
    const app = await createAppWithCache({ ...CAMERA_FILES, "ExponentAsset-1.ttf": 1, "WebView/Camera/a": 1 });

    await app.cacheCleaner.clearCache(CACHE_KINDS);

    expect(await listCachePaths(app)).toEqual(["ExponentAsset-1.ttf", "WebView/Camera/a"]);
  });

  it("removes the subdirectories that a library has created", async () => {
    const app = await createAppWithCache({ "ImagePicker/one/two/a.jpeg": 1 });

    await app.cacheCleaner.clearCache(CACHE_KINDS);

    expect(await app.device.fileSystem.listDirectory(toCacheRef("ImagePicker"))).toEqual([]);
  });

  it("continues past an undeletable file and reports it", async () => {
    const app = await createAppWithCache(CAMERA_FILES, { controls: { undeletableFileName: "b.jpg" } });

    expect(await app.cacheCleaner.clearCache(CACHE_KINDS)).toMatchObject({
      freed: { fileCount: 2, bytes: 301 },
      failed: { fileCount: 1, bytes: 20 },
    });
  });

  it("reports the thumbnails as failed when clearThumbnails resolves without effect", async () => {
    const app = await createAppWithCache({ [THUMBNAIL_PATH]: 7 });
    app.platform.thumbnailCache.clearThumbnails = async () => {};

    expect(await app.cacheCleaner.clearCache(CACHE_KINDS)).toMatchObject({ freed: NO_FILES, failed: { bytes: 7 } });
  });

  it("does not report a regenerated thumbnail as failed", async () => {
    const app = await createAppWithCache({ [THUMBNAIL_PATH]: 7 });
    advanceClock(app, { days: 1 });
    app.platform.thumbnailCache.clearThumbnails = () => writeCacheFiles(app, { [THUMBNAIL_PATH]: 7 });

    expect((await app.cacheCleaner.clearCache(CACHE_KINDS)).failed).toEqual(NO_FILES);
  });

  it("keeps a leased file and reports it as in use", async () => {
    const app = await createAppWithCache({ "Camera/a.jpg": 5, "Print/a.pdf": 1 });
    app.tempFileService.acquireLease().retainModuleOutput("camera");

    const result = await app.cacheCleaner.clearCache(CACHE_KINDS);

    expect(await listCachePaths(app)).toEqual(["Camera/a.jpg"]);
    expect(result.inUse).toEqual({ fileCount: 1, bytes: 5 });
  });

  it("honors a lease that is acquired during the deletion", async () => {
    const app = await createAppWithCache(CAMERA_FILES);
    const onProgress = () => app.tempFileService.acquireLease().retainModuleOutput("camera");

    await app.cacheCleaner.clearCache(CACHE_KINDS, { onProgress });

    expect(await listCachePaths(app)).toEqual(["Camera/b.jpg", "Camera/c.jpg"]);
  });

  it("reports progress after each file", async () => {
    const app = await createAppWithCache(CAMERA_FILES);
    const updates = [];

    await app.cacheCleaner.clearCache(CACHE_KINDS, { onProgress: (progress) => updates.push(progress) });

    expect(updates).toEqual([1, 2, 3].map((completedCount) => ({ completedCount, totalCount: 3 })));
  });

  it("stops on abort and reports what it has freed", async () => {
    const app = await createAppWithCache(CAMERA_FILES);
    const controller = new AbortController();

    const result = await app.cacheCleaner.clearCache(CACHE_KINDS, {
      signal: controller.signal,
      onProgress: () => controller.abort(),
    });

    expect(result).toMatchObject({ wasCancelled: true, freed: { fileCount: 1, bytes: 1 }, failed: NO_FILES });
    expect(await listCachePaths(app)).toHaveLength(2);
  });

  it("counts each file once when two calls overlap", async () => {
    const { cacheCleaner } = await createAppWithCache(CAMERA_FILES);

    const results = await Promise.all([cacheCleaner.clearCache(CACHE_KINDS), cacheCleaner.clearCache(CACHE_KINDS)]);

    expect(results.map((result) => result.freed.bytes)).toEqual([321, 0]);
  });

  it("keeps the last result across a relaunch", async () => {
    const app = await createAppWithCache(CAMERA_FILES);
    const result = await app.cacheCleaner.clearCache(CACHE_KINDS);
    await app.database.flushChanges();

    expect((await app.relaunchApp()).cacheStore.getState().lastResult).toEqual(result);
  });
});

describe("clearCache with an earlier measurement", () => {
  it("does not measure the files again", async () => {
    const app = await createAppWithCache(CAMERA_FILES);
    const usage = await app.cacheCleaner.measureCache();
    const getFileInfo = vi.spyOn(app.platform.fileSystem, "getFileInfo");

    await app.cacheCleaner.clearCache(CACHE_KINDS, { usage });

    expect(getFileInfo).not.toHaveBeenCalled();
  });

  it("accounts for the files that were added and deleted since", async () => {
    const app = await createAppWithCache(CAMERA_FILES);
    const usage = await app.cacheCleaner.measureCache();
    await app.device.fileSystem.deleteFile(toCacheRef("Camera/c.jpg"));
    await writeCacheFiles(app, { "Print/a.pdf": 4000 });

    expect((await app.cacheCleaner.clearCache(CACHE_KINDS, { usage })).freed).toEqual({ fileCount: 3, bytes: 4021 });
  });

  it("measures again a file that a job was still writing", async () => {
    const app = await createAppWithCache({ "Print/a.pdf": 1 });
    const usage = await app.tempFileService.runWithLease(async (lease) => {
      lease.retainModuleOutput("printer");
      const partialUsage = await app.cacheCleaner.measureCache();
      await app.device.fileSystem.appendFile(toCacheRef("Print/a.pdf"), new Uint8Array(20));
      return partialUsage;
    });

    expect((await app.cacheCleaner.clearCache(CACHE_KINDS, { usage })).freed.bytes).toBe(21);
  });
});
