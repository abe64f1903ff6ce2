import { describe, expect, it } from "vitest";
import { getPhotoSource } from "@/services/photos/photo-source";
import { advanceClock, listCachePaths } from "@/test/cache-files";
import { createAppWithPhotos, createTestApp } from "@/test/test-app";
import { SHARED_FILE_LEASE_MS } from "./temp-file-service";

function writeFile(app, file) {
  return app.device.fileSystem.writeFile(file, new Uint8Array(10));
}

describe("runWithLease", () => {
  it("deletes the job's temporary files when it ends", async () => {
    const app = await createTestApp();

    await app.tempFileService.runWithLease((lease) => writeFile(app, lease.createTempFile("reportWork", "a.pdf")));

    expect(await listCachePaths(app)).toEqual([]);
  });

  it("ends the lease when the job rejects", async () => {
    const { tempFileService } = await createTestApp();

    await expect(tempFileService.runWithLease(() => Promise.reject(new Error("EIO")))).rejects.toThrow("EIO");

    expect(tempFileService.hasActiveLease()).toBe(false);
  });

  it("resolves although a temporary file is undeletable", async () => {
    const app = await createTestApp({ controls: { undeletableFileName: "a.pdf" } });

    const job = app.tempFileService.runWithLease((lease) =>
      writeFile(app, lease.createTempFile("reportWork", "a.pdf")),
    );

    await expect(job).resolves.toBeUndefined();
  });

  it("keeps a derived file for the next job", async () => {
    const app = await createTestApp();
    const getFile = (lease) => lease.getDerivedFile("reportWork", "photo-1", "small.jpg");

    await app.tempFileService.runWithLease((lease) => writeFile(app, getFile(lease)));

    expect(await listCachePaths(app)).toEqual([getFile(app.tempFileService.acquireLease()).path]);
  });
});

describe("isLeased", () => {
  it.each([
    ["Camera/a.jpg", true],
    ["Camera/nested/a.jpg", true],
    ["Camera2/a.jpg", false],
    ["Print/a.pdf", false],
  ])("with the camera's output retained, %s is %s", async (path, expected) => {
    const { tempFileService } = await createTestApp();
    tempFileService.acquireLease().retainModuleOutput("camera");

    expect(tempFileService.isLeased(path)).toBe(expected);
  });

  it("stays true until the last lease on a file ends", async () => {
    const { tempFileService } = await createTestApp();
    const leases = [tempFileService.acquireLease(), tempFileService.acquireLease()];
    const [file] = leases.map((lease) => lease.getDerivedFile("reportWork", "photo-1", "small.jpg"));

    await leases[0].releaseFiles();
    expect(tempFileService.isLeased(file.path)).toBe(true);
    await leases[1].releaseFiles();
    expect(tempFileService.isLeased(file.path)).toBe(false);
  });

  it("is true for a shared file until its lease expires", async () => {
    const app = await createTestApp();
    const file = app.tempFileService.createSharedFile("photo-1", "a.jpg");

    advanceClock(app, { milliseconds: 0.9 * SHARED_FILE_LEASE_MS });
    expect(app.tempFileService.isLeased(file.path)).toBe(true);
    advanceClock(app, { milliseconds: 0.1 * SHARED_FILE_LEASE_MS });
    expect(app.tempFileService.isLeased(file.path)).toBe(false);
  });

  it("is false for the files of a killed process", async () => {
    const app = await createTestApp();
    const file = app.tempFileService.acquireLease().createTempFile("reportWork", "a.pdf");

    expect((await app.relaunchApp()).tempFileService.isLeased(file.path)).toBe(false);
  });
});

describe("deleting a photo", () => {
  it("removes its thumbnail, derived files and shared copies, and keeps another photo's copies", async () => {
    const { app, photos } = await createAppWithPhotos(2);
    await app.device.thumbnailCache.resolveImageUri(getPhotoSource(photos[0]), "thumbnail");
    for (const { id } of photos) {
      await writeFile(app, app.tempFileService.acquireLease().getDerivedFile("reportWork", id, "small.jpg"));
      await writeFile(app, app.tempFileService.createSharedFile(id, "a.jpg"));
    }

    await app.photoDeletionService.deletePhotos([photos[0].id]);

    const keptCopy = expect.stringContaining(photos[1].id);
    expect(await listCachePaths(app)).toEqual([keptCopy, keptCopy]);
  });
});
