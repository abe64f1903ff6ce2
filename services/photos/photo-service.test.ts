import { describe, expect, it } from "vitest";
import { createAppWithPhotos } from "@/test/test-app";
import { appendTags } from "./photo-details";

describe("renamePhoto", () => {
  it("adds a suffix to a name that another photo in the folder has", async () => {
    const { app, photos } = await createAppWithPhotos(3);
    expect(photos.map(({ id }) => app.photoService.renamePhoto(id, "kitchen"))).toEqual([
      "kitchen",
      "kitchen_2",
      "kitchen_3",
    ]);
  });

  it("lets a photo change the case of its own name", async () => {
    const { app, photos } = await createAppWithPhotos(1);
    expect(app.photoService.renamePhoto(photos[0].id, "PHOTO-1")).toBe("PHOTO-1");
  });

  it("keeps the name when the new one is invalid", async () => {
    const { app, photos } = await createAppWithPhotos(1);
    expect(() => app.photoService.renamePhoto(photos[0].id, "a/b")).toThrow("forbidden character");
    expect(app.photoStore.listRecords()).toEqual(photos);
  });
});

describe("movePhotos", () => {
  it("adds a suffix to a name that the destination has", async () => {
    const { app, photos } = await createAppWithPhotos(2);
    const destination = app.folderService.createFolder("Roof B");
    app.photoService.movePhotos([photos[0].id], destination.id);
    app.photoService.renamePhoto(photos[1].id, "photo-1");

    app.photoService.movePhotos([photos[1].id], destination.id);

    expect(app.photoStore.getRecord(photos[1].id)).toMatchObject({
      folderId: destination.id,
      displayName: "photo-1_2",
    });
  });

  it("uses Unfiled when the destination no longer exists", async () => {
    const { app, photos } = await createAppWithPhotos(1);
    app.photoService.movePhotos([photos[0].id], "deleted-folder");
    expect(app.photoStore.getRecord(photos[0].id).folderId).toBe("unfiled");
  });
});

describe("updateDetails", () => {
  it("normalizes pasted text", async () => {
    const { app, photos } = await createAppWithPhotos(1);
    app.photoService.updateDetails(photos[0].id, { ...photos[0], notes: " Cafe\u0301\r\n<b>roof</b> " });
    expect(app.photoStore.getRecord(photos[0].id).notes).toBe("Café\n<b>roof</b>");
  });

  it("changes no field when one is invalid", async () => {
    const { app, photos } = await createAppWithPhotos(1);
    const details = { ...photos[0], displayName: "kitchen", notes: "x".repeat(2001) };

    expect(() => app.photoService.updateDetails(photos[0].id, details)).toThrow("more than 2000");
    expect(app.photoStore.listRecords()).toEqual(photos);
  });

  it.each([
    ["description", false],
    ["notes", false],
    ["caption", true],
    ["displayName", true],
  ])("after a change of %s, sets metadataEmbedded to %s", async (field, expected) => {
    const { app, photos } = await createAppWithPhotos(1);
    app.photoStore.updateRecord(photos[0].id, { metadataEmbedded: true });

    app.photoService.updateDetails(photos[0].id, { ...photos[0], [field]: "changed" });

    expect(app.photoStore.getRecord(photos[0].id).metadataEmbedded).toBe(expected);
  });
});

describe("appendTags", () => {
  it("splits at the separators of each script", () => {
    expect(appendTags([], "north slope, a;b،c؛d，e；f、g\r\n")).toEqual(["north slope", ..."abcdefg"]);
  });

  it("drops blanks and repeats", () => {
    expect(appendTags(["Hail"], " hail ,, HAIL, ")).toEqual(["Hail"]);
  });
});
