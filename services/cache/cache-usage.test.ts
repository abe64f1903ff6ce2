import { describe, expect, it } from "vitest";
import { createAppWithCache } from "@/test/cache-files";

describe("measureCache", () => {
  it.each([
    ["image_manager_disk_cache/a.0", "thumbnails"],
    ["Print/a.pdf", "reportWork"],
    ["report-work/job/report.pdf", "reportWork"],
    ["report-work/derived/photo_a.jpg", "reportWork"],
    ["share-copies/job/Roof A.pdf", "shareCopies"],
    ["Camera/a.jpg", "captureLeftovers"],
    ["ImagePicker/nested/by/library/a.jpeg", "captureLeftovers"],
    ["library-staging/job/a.jpg", "captureLeftovers"],
    ["ImageManipulator/a.png", "editingLeftovers"],
  ])("counts %s as %s", async (path, kind) => {
    const app = await createAppWithCache({ [path]: 123 });

    const { kinds } = await app.cacheCleaner.measureCache();

    expect(kinds.filter((usage) => usage.fileCount > 0)).toMatchObject([{ kind, fileCount: 1, bytes: 123 }]);
  });

  it.each([
    "ExponentAsset-1.ttf",
    "WebView/Default/HTTP Cache/index",
    "WebView/Camera/a.jpg",
    "Camera2/a.jpg",
    "image_manager_disk_cache/journal",
  ])("counts %s as kept by the system", async (path) => {
    const app = await createAppWithCache({ [path]: 123 });

    expect(await app.cacheCleaner.measureCache()).toMatchObject({
      total: { fileCount: 0, bytes: 0 },
      system: { fileCount: 1, bytes: 123 },
    });
  });

  it("finds the thumbnails in iOS's nested directory", async () => {
    const thumbnailCache = { directoryPath: "com.hackemist.SDImageCache/default" };
    const app = await createAppWithCache(
      { [`${thumbnailCache.directoryPath}/a`]: 5 },
      { platform: { thumbnailCache } },
    );

    expect((await app.cacheCleaner.measureCache()).kinds[0]).toMatchObject({ kind: "thumbnails", bytes: 5 });
  });

  it("lists a kind's five largest files, largest first", async () => {
    const app = await createAppWithCache(
      Object.fromEntries([3, 0, 7, 1, 9, 4, 8].map((bytes) => [`Camera/${bytes}.jpg`, bytes])),
    );

    const { kinds } = await app.cacheCleaner.measureCache();

    expect(kinds.flatMap((usage) => usage.largestFiles).map((file) => file.bytes)).toEqual([9, 8, 7, 4, 3]);
  });

  it.each(["listDirectory", "getFileInfo"])("skips an entry for which %s rejects", async (methodName) => {
    const app = await createAppWithCache({ "WebView/denied": 1, "Camera/a.jpg": 20 });
    const method = app.platform.fileSystem[methodName];
    app.platform.fileSystem[methodName] = (entry) =>
      entry.path.startsWith("WebView") ? Promise.reject(new Error("EACCES")) : method(entry);

    expect((await app.cacheCleaner.measureCache()).total).toEqual({ fileCount: 1, bytes: 20 });
  });

  it("measures zero when the cache directory is gone", async () => {
    const app = await createAppWithCache({ "Camera/a.jpg": 20 });
    await app.device.fileSystem.purgeCache();

    expect((await app.cacheCleaner.measureCache()).total).toEqual({ fileCount: 0, bytes: 0 });
  });
});
