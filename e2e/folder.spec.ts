import { expect, test } from "./support/fixtures";
import { launchWithPhotos, listAssetNames } from "./support/library";

test("a renamed folder keeps its name after a relaunch", async ({ app }) => {
  await launchWithPhotos(app, 2);
  await app.pressButtons("Back", "Actions for Roof A", "Rename folder");
  await app.getField("Folder name").fill("<b>Elm</b> & {{name}}");
  await app.pressButtons("Save");
  await expect(app.getButton("Actions for <b>Elm</b> & {{name}}")).toBeVisible();

  await app.relaunchApp();

  await expect(app.getButton(/^<b>Elm/)).toContainText("2 photos · May 12, 2026");
});

test("a folder name that is in use is refused", async ({ app }) => {
  await launchWithPhotos(app, 0);
  await app.pressButtons("Back");
  await app.createFolder("roof a ");
  await expect(app.page.getByRole("alert")).toHaveText("A folder with this name already exists.");
});

test("deleting only the folder moves its photos to Unfiled", async ({ app }) => {
  await launchWithPhotos(app, 2);

  await app.pressButtons("More", "Delete folder", "Delete folder, keep photos", /^Unfiled/);

  await expect(app.getPhotoTiles()).toHaveText(["photo-1", "photo-2"]);
  expect(await listAssetNames(app)).toHaveLength(2);
});

test("deleting the folder with its photos goes through the system prompt", async ({ app }) => {
  await launchWithPhotos(app, 2);

  await app.pressButtons("More", "Delete folder", "Delete folder and photos", "Allow");

  await expect(app.getText("Create your first folder or start a session")).toBeVisible();
  expect(await listAssetNames(app)).toEqual([]);
});

test("a refused system prompt leaves the folder as it was", async ({ app }) => {
  await launchWithPhotos(app, 2);

  await app.pressButtons("More", "Delete folder", "Delete folder and photos", "Don’t allow");
  await expect(app.getHeading("Nothing was deleted.")).toBeVisible();
  await app.pressButtons("OK");

  await expect(app.getPhotoTiles()).toHaveText(["photo-1", "photo-2"]);
  expect(await listAssetNames(app)).toHaveLength(2);
});

test("selected photos move to a new folder", async ({ app }) => {
  await launchWithPhotos(app, 3);
  await app.selectPhotos("photo-1", "photo-3");

  await app.pressButtons("Move");
  await app.createFolder("Roof B");

  await expect(app.getPhotoTiles()).toHaveText(["photo-2"]);
  await app.pressButtons("Back", /^Roof B/);
  await expect(app.getPhotoTiles()).toHaveText(["photo-1", "photo-3"]);
});

test("selected photos are deleted from the library", async ({ app }) => {
  await launchWithPhotos(app, 3);
  await app.selectPhotos("photo-1", "photo-3");

  await app.pressButtons("Delete", "Delete from this device", "Allow");

  await expect(app.getPhotoTiles()).toHaveText(["photo-2"]);
  expect(await listAssetNames(app)).toEqual(["photo-2.jpg"]);
});

test("a failed save is shown, and a retry stores the change", async ({ app }) => {
  await app.launchApp();
  await app.pressButtons("New folder");
  await app.getField("Folder name").fill("Roof A");
  await app.page.evaluate(async () => {
    await shotDocket.stores.database.flushChanges();
    shotDocket.controls.setState({ keyValueWriteMode: "fail" });
  });
  await app.pressButtons("Create");
  await expect(app.getHeading(/^Your latest changes could not be saved/)).toBeVisible();
  await app.pressButtons("OK", "Back");

  await app.setControls({ keyValueWriteMode: "succeed" });
  await app.pressButtons("Try again");
  await expect(app.getText("could not be saved")).toBeHidden();

  await app.page.reload();
  await expect(app.getButton(/^Roof A/)).toBeVisible();
});

test("unreadable data is reported and the rest opens", async ({ app }) => {
  await launchWithPhotos(app, 1);
  await app.page.evaluate(() => shotDocket.device.keyValueStore.writeEntries([["db/data/sessions/0", "{"]]));

  await app.relaunchApp();

  await expect(app.getText("could not be read and were set aside")).toBeVisible();
  await expect(app.getButton(/^Roof A/)).toContainText("1 photo");
});
