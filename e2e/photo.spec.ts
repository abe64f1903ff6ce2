import { expect, test } from "./support/fixtures";
import { launchWithPhotos, listAssetNames } from "./support/library";

async function renamePhoto(app, currentName, name) {
  await app.pressButtons(currentName, "Rename");
  await app.getField("Name").fill(name);
  await app.pressButtons("Save");
}

function getImageBounds(app, name) {
  return app.page.getByRole("img", { name, exact: true }).boundingBox();
}

async function swipeImage(app, name, [startX, endX]) {
  // The pager ignores a swipe until the previous one has settled.
  await expect
    .poll(async () => {
      const { x, width } = await getImageBounds(app, name);
      return Math.round(x + width / 2);
    })
    .toBe(app.page.viewportSize().width / 2);
  const { y, height } = await getImageBounds(app, name);
  await app.page.mouse.move(startX, y + height / 2);
  await app.page.mouse.down();
  await app.page.mouse.move(endX, y + height / 2, { steps: 12 });
  await app.page.mouse.up();
}

test("acceptance 02 a name that is in use gets a suffix", async ({ app }) => {
  await launchWithPhotos(app, 2);
  await renamePhoto(app, "photo-1", "kitchen");
  await app.pressButtons("Back");

  await renamePhoto(app, "photo-2", "kitchen");

  await expect(app.getHeading("kitchen_2")).toBeVisible();
  await app.pressButtons("Back");
  await expect(app.getPhotoTiles()).toHaveText(["kitchen", "kitchen_2"]);
});

test("acceptance 03 an invalid name is refused", async ({ app }) => {
  await launchWithPhotos(app, 1);

  await renamePhoto(app, "photo-1", "a/b");

  await expect(app.page.getByRole("alert").filter({ hasText: "A name cannot contain" })).toBeVisible();
  await app.relaunchApp(app.page.url());
  await expect(app.getHeading("photo-1")).toBeVisible();
});

test("a swipe shows the next photo and its details", async ({ app }) => {
  await launchWithPhotos(app, 3);
  await app.pressButtons("photo-2");

  await swipeImage(app, "photo-2", [370, 20]);

  await expect(app.getHeading("photo-3")).toBeVisible();
  await expect(app.getText("9:02")).toBeVisible();
});

test("a pinch zooms the photo", async ({ app, context, page }) => {
  await launchWithPhotos(app, 1);
  await app.pressButtons("photo-1");
  const { x, y, width, height } = await getImageBounds(app, "photo-1");
  const devTools = await context.newCDPSession(page);

  for (const [index, distance] of [20, 40, 60, 90, 120, 160].entries()) {
    await devTools.send("Input.dispatchTouchEvent", {
      type: index === 0 ? "touchStart" : "touchMove",
      touchPoints: [-distance, distance].map((offset, id) => ({ id, x: x + width / 2 + offset, y: y + height / 2 })),
    });
  }
  await devTools.send("Input.dispatchTouchEvent", { type: "touchEnd", touchPoints: [] });

  await expect.poll(async () => (await getImageBounds(app, "photo-1")).width).toBeGreaterThan(1.5 * width);
});

test("edited details are shown and survive a relaunch", async ({ app }) => {
  await launchWithPhotos(app, 1, { tier: "personal" });
  await app.pressButtons("photo-1", "Edit");
  await app.getField("Description").fill("North slope");
  await app.getField("Notes").fill("Ladder needed");
  await app.getField("Add tags").fill("hail, gutter");
  await app.pressButtons("Save");
  await expect(app.getHeading("photo-1")).toBeVisible();

  await app.relaunchApp();
  await app.pressButtons(/^Roof A/, "photo-1");

  for (const text of ["North slope", "Ladder needed", /^hail$/, /^gutter$/]) {
    await expect(app.getText(text)).toBeVisible();
  }
});

test("leaving an edit asks before it discards the text", async ({ app }) => {
  await launchWithPhotos(app, 1);
  await app.pressButtons("photo-1", "Edit");
  await app.getField("Name").fill("kitchen");

  await app.pressButtons("Back", "Cancel");
  await expect(app.getField("Name")).toHaveValue("kitchen");
  await app.pressButtons("Back", "Discard");

  await expect(app.getHeading("photo-1")).toBeVisible();
});

test("a missing photo and an iCloud photo are labelled and keep their records", async ({ app }) => {
  await launchWithPhotos(app, 2);
  await app.page.evaluate(async () => {
    const { photoLibrary } = shotDocket.device;
    const [first, second] = photoLibrary.listAllAssets();
    await photoLibrary.removeAsset(first.assetId);
    await photoLibrary.updateAsset(second.assetId, { isCloudOnly: true });
  });

  await app.relaunchApp(app.page.url());

  await expect(app.getPhotoTiles()).toHaveText([/Not in library\s*photo-1/, /In iCloud\s*photo-2/]);
  await app.pressButtons(/photo-2/);
  await expect(app.getText("This photo is only in iCloud.")).toBeVisible();
});

test("removing a photo from the app returns to its folder and keeps the asset", async ({ app }) => {
  await launchWithPhotos(app, 2);

  await app.pressButtons("photo-1", "Delete", "Remove from ShotDocket only");

  await expect(app.getPhotoTiles()).toHaveText(["photo-2"]);
  expect(await listAssetNames(app)).toHaveLength(2);
});
