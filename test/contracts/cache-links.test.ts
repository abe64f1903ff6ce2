import { symlinkSync } from "node:fs";
import { noop } from "lodash-es";
import { describe, expect } from "vitest";
import { CACHE_KINDS } from "@/models/cache";
import { toCacheRef, toDocumentRef } from "@/platform/file-system";
import { createCacheCleaner } from "@/services/cache/cache-cleaner";
import { createCacheDirectory } from "@/services/cache/cache-directory";
import { SUBJECT_NAME, test } from "./subject";

const PHOTO_FILE = toDocumentRef("photos/a.jpg");
const PHOTO_BYTES = Uint8Array.of(1, 2, 3);

/** The cache holds one 10-byte file and the link. Both paths are relative to the app's container. */
async function createCleanerWithLink(subject, linkPath, targetPath) {
  // Importing this module creates the phone's temporary directory.
  const { getPhonePath } = await import("@/test/expo-fakes/phone");
  await subject.fileSystem.writeFile(PHOTO_FILE, PHOTO_BYTES);
  await subject.fileSystem.writeFile(toCacheRef("report-work/job/report.pdf"), new Uint8Array(10));
  symlinkSync(getPhonePath(targetPath), getPhonePath(linkPath));
  return createCacheCleaner({
    cacheDirectory: createCacheDirectory(subject),
    cacheStore: { updateState: noop },
    clock: { getCurrentTime: Date.now },
    isLeased: () => false,
  });
}

// The fake file system has no links, and Windows needs a privilege to create one.
describe.skipIf(SUBJECT_NAME === "fake" || process.platform === "win32")("a symbolic link in the cache", () => {
  test.for([
    ["cache/Camera", "documents/photos"],
    ["cache/report-work/link", "documents/photos"],
    ["cache/report-work/job/link", "documents"],
    ["cache/report-work/job/link.jpg", "documents/photos/a.jpg"],
  ])("from %s to %s leaves the photo intact", async ([linkPath, targetPath], { subject }) => {
    const cacheCleaner = await createCleanerWithLink(subject, linkPath, targetPath);

    await cacheCleaner.clearCache(CACHE_KINDS);

    expect(await subject.fileSystem.readFile(PHOTO_FILE)).toEqual(PHOTO_BYTES);
  });

  test("that forms a cycle is not counted", async ({ subject }) => {
    const cacheCleaner = await createCleanerWithLink(subject, "cache/report-work/job/link", "cache");

    expect((await cacheCleaner.measureCache()).total).toEqual({ fileCount: 1, bytes: 10 });
  });
});
