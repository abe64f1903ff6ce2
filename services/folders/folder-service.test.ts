import { describe, expect, it } from "vitest";
import { createAppWithPhotos } from "@/test/test-app";

describe("deleteFolder", () => {
  it("moves the photos that it keeps to Unfiled", async () => {
    const { app, folder } = await createAppWithPhotos(2);

    await app.folderService.deleteFolder(folder.id, { deletePhotos: false });
    await app.database.flushChanges();

    const relaunchedApp = await app.relaunchApp();
    expect(relaunchedApp.photoStore.listRecords().map((photo) => photo.folderId)).toEqual(["unfiled", "unfiled"]);
  });
});
