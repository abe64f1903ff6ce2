import { describe, expect, it } from "vitest";
import { createAppWithPhotos, createTestApp } from "@/test/test-app";
import { getIds } from "@/utils/get-ids";
import { listVisibleFolders, summarizeFolder } from "./folder-queries";

function listFolders(app) {
  return listVisibleFolders(app.folderStore.getState(), app.photoStore.getState());
}

describe("validateFolderName", () => {
  it.each([
    ["names.errors.blank", "  "],
    ["names.errors.tooLong", "x".repeat(81)],
    ["folders.errors.nameInUse", " roof  a"],
  ])("returns %s", async (code, name) => {
    const app = await createTestApp();
    app.folderService.createFolder("Roof A");
    expect(app.folderService.validateFolderName(name)?.code).toBe(code);
  });

  it("lets a folder change the case of its own name", async () => {
    const app = await createTestApp();
    const folder = app.folderService.createFolder("Roof 12/3");
    expect(app.folderService.validateFolderName("ROOF 12/3", folder.id)).toBeNull();
  });
});

describe("deleteFolder", () => {
  it("moves the photos that it keeps to Unfiled", async () => {
    const { app, folder } = await createAppWithPhotos(2);

    await app.folderService.deleteFolder(folder.id, { deletePhotos: false });
    await app.database.flushChanges();

    const relaunchedApp = await app.relaunchApp();
    expect(relaunchedApp.photoStore.listRecords().map((photo) => photo.folderId)).toEqual(["unfiled", "unfiled"]);
    expect(getIds(listFolders(relaunchedApp))).toEqual(["unfiled"]);
  });

  it("deletes the photos from the library on request", async () => {
    const { app, folder } = await createAppWithPhotos(2);

    await app.folderService.deleteFolder(folder.id, { deletePhotos: true });

    expect(app.device.photoLibrary.listAllAssets()).toEqual([]);
    expect(listFolders(app)).toEqual([]);
  });

  it("keeps the folder, its photos and its session when the prompt is refused", async () => {
    const { app, folder, photos } = await createAppWithPhotos(2, { controls: { deletePromptMode: "refuse" } });
    const session = app.sessionService.startSession(folder.id, "{seq}");

    await expect(app.folderService.deleteFolder(folder.id, { deletePhotos: true })).rejects.toThrow();

    expect(listFolders(app)).toEqual([folder]);
    expect(app.photoStore.listRecords()).toEqual(photos);
    expect(app.sessionService.getActiveSession()).toEqual(session);
  });

  it("ends the folder's session", async () => {
    const { app, folder } = await createAppWithPhotos(0);
    app.sessionService.startSession(folder.id, "{seq}");

    await app.folderService.deleteFolder(folder.id, { deletePhotos: false });

    expect(app.sessionService.getActiveSession()).toBeUndefined();
  });
});

describe("recoverFolders", () => {
  it("lists the photos of an unreadable folder under their date", async () => {
    const { app, folder } = await createAppWithPhotos(2);
    const [folderKey] = await app.device.keyValueStore.listKeys("db/data/folders/");
    await app.device.keyValueStore.writeEntries([[folderKey, "{"]]);

    const relaunchedApp = await app.relaunchApp();
    relaunchedApp.folderService.recoverFolders();

    expect(listFolders(relaunchedApp)).toMatchObject([{ id: folder.id, name: "2026-05-12" }]);
  });
});

describe("summarizeFolder", () => {
  it("previews the cover, then the earliest photos", async () => {
    const { app, folder, photos } = await createAppWithPhotos(4);
    app.folderService.setCoverPhoto(folder.id, photos[3].id);

    expect(summarizeFolder(app.folderStore.getRecord(folder.id), app.photoStore.getState())).toEqual({
      photoCount: 4,
      previewPhotos: [photos[3], photos[0], photos[1]],
      lastPhotoDate: photos[3].takenAt,
    });
  });
});
