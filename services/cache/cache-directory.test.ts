import { describe, expect, it } from "vitest";
import { toDocumentRef } from "@/platform/file-system";
import { createAppWithCache } from "@/test/cache-files";
import { createCacheDirectory } from "./cache-directory";

describe("createCacheDirectory", () => {
  describe.each(["listDirectory", "getFileInfo", "deleteFile", "deleteEmptyDirectory"])("%s", (methodName) => {
    it.each(["..", "../files/vault", "Camera/../../files", "Camera/..", "/data/files"])("rejects %s", async (path) => {
      const { platform } = await createAppWithCache({});

      await expect(createCacheDirectory(platform)[methodName](path)).rejects.toThrow("outside the cache directory");
    });
  });

  it("accepts a file name that contains two dots", async () => {
    const { platform } = await createAppWithCache({ "Print/..Roof etc..pdf": 3 });

    expect(await createCacheDirectory(platform).getFileInfo("Print/..Roof etc..pdf")).toMatchObject({ bytes: 3 });
  });

  it("does not reach a document with the same path", async () => {
    const { platform } = await createAppWithCache({});
    await platform.fileSystem.writeFile(toDocumentRef("vault/a.jpg"), new Uint8Array(3));

    await createCacheDirectory(platform).deleteFile("vault/a.jpg");

    expect(await platform.fileSystem.getFileInfo(toDocumentRef("vault/a.jpg"))).not.toBeNull();
  });
});
