import { expect } from "vitest";
import { toCacheRef } from "@/platform/file-system";
import { test } from "./subject";

test("clearThumbnails empties directoryPath and nothing else", async ({ subject: { fileSystem, thumbnailCache } }) => {
  const otherFile = toCacheRef("Camera/photo.jpg");
  await fileSystem.writeFile(otherFile, Uint8Array.of(1));
  await fileSystem.writeFile(toCacheRef(`${thumbnailCache.directoryPath}/thumbnail`), Uint8Array.of(1));
  await thumbnailCache.clearThumbnails();
  expect(await fileSystem.listDirectory(toCacheRef(thumbnailCache.directoryPath))).toEqual([]);
  expect(await fileSystem.getFileInfo(otherFile)).not.toBeNull();
});
