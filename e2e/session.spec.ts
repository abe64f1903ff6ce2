import { range } from "lodash-es";
import { expect, test } from "./support/fixtures";
import { listAssetNames } from "./support/library";

async function launchIntoSession(app, options) {
  await app.launchApp(options);
  await app.pressButtons("Start session");
  await app.getField("Folder name").fill("Roof A");
  await app.getField("Naming pattern").fill("{folder}_{seq}");
  await app.pressButtons("Open camera");
}

async function takePhoto(app, expectedName) {
  await app.pressButtons("Take photo");
  await expect(app.getButton(`Last photo: ${expectedName}`)).toBeEnabled();
}

test("acceptance 01 a session names and files its photos", async ({ app }) => {
  await launchIntoSession(app);

  await app.pressButtons("Take photo", "Take photo", "Take photo");
  await expect(app.getText(/^3 photos$/)).toBeVisible();
  await app.pressButtons("End session");

  await expect(app.getHeading("Roof A")).toBeVisible();
  await expect(app.getPhotoTiles()).toHaveText(["Roof A_001", "Roof A_002", "Roof A_003"]);
  await expect.poll(() => listAssetNames(app)).toEqual(["Roof A_001.jpg", "Roof A_002.jpg", "Roof A_003.jpg"]);
});

test("the pattern has a live example, and an unknown field is named", async ({ app }) => {
  await app.launchApp();
  await app.pressButtons("Start session");
  await app.getField("Folder name").fill("12/3 Elm");
  await expect(app.getText("Example: 12-3 Elm_001")).toBeVisible();

  await app.getField("Naming pattern").fill("{job}_{seq}");
  await app.pressButtons("Open camera");

  await expect(app.page.getByRole("alert")).toContainText("{job} is not a known field");
});

test("a session survives a reload", async ({ app }) => {
  await launchIntoSession(app);
  await takePhoto(app, "Roof A_001");

  await app.page.goto("/");
  await app.pressButtons(/Resume session/);

  await takePhoto(app, "Roof A_002");
});

test("a new session in the same folder continues the numbers", async ({ app }) => {
  await launchIntoSession(app);
  await takePhoto(app, "Roof A_001");

  await app.pressButtons("End session", "Camera");
  await expect(app.getText("Example: Roof A_002")).toBeVisible();
  await app.pressButtons("Open camera");

  await takePhoto(app, "Roof A_002");
});

test("quick taps give gapless numbers", async ({ app }) => {
  await launchIntoSession(app);

  await app.getButton("Take photo").click({ clickCount: 6 });
  await app.pressButtons("End session");

  await expect(app.getPhotoTiles()).toHaveText(range(1, 7).map((number) => `Roof A_00${number}`));
});

for (const librarySaveMode of ["hang", "fail"]) {
  test(`the next launch finishes a library save that was set to ${librarySaveMode}`, async ({ app }) => {
    await launchIntoSession(app, { librarySaveMode });
    await takePhoto(app, "Roof A_001");
    expect(await listAssetNames(app)).toEqual([]);

    // Changing the control in this page would let the hanging save finish before the reload.
    await app.page.addInitScript(() => {
      const controls = JSON.parse(localStorage.getItem("dev-controls"));
      localStorage.setItem("dev-controls", JSON.stringify({ ...controls, librarySaveMode: "succeed" }));
    });
    await app.relaunchApp();

    await expect.poll(() => listAssetNames(app)).toEqual(["Roof A_001.jpg"]);
  });
}

test("a photo records the position", async ({ app, context }) => {
  await context.grantPermissions(["geolocation"]);
  await context.setGeolocation({ latitude: -33.4489, longitude: -70.6693 });
  await launchIntoSession(app);

  // The shutter does not wait for a position, so the first photo can precede it.
  await expect(async () => {
    await app.pressButtons("Take photo");
    await expect(app.getButton(/^Last photo/)).toBeEnabled();
    expect(await app.page.evaluate(() => shotDocket.stores.photoStore.listRecords().at(-1).lat)).not.toBeNull();
  }).toPass();
  await app.pressButtons(/^Last photo/);

  await expect(app.getText("-33.44890, -70.66930")).toBeVisible();
});

test("the camera shows a thumbnail of the last photo", async ({ app }) => {
  await launchIntoSession(app);
  await takePhoto(app, "Roof A_001");

  const thumbnail = app
    .getButton(/^Last photo/)
    .locator("img")
    .first();

  await expect.poll(() => thumbnail.evaluate((image) => image.naturalWidth)).toBeGreaterThan(0);
});

test("the flash mode cycles and is remembered", async ({ app }) => {
  await launchIntoSession(app);
  await app.pressButtons("Flash off", "Flash auto");
  await app.relaunchApp("/camera");
  await expect(app.getButton("Flash on")).toBeVisible();
});

test("the shutter is disabled until the camera is allowed", async ({ app }) => {
  await launchIntoSession(app, { permissionResponse: "denied" });
  await expect(app.getButton("Take photo")).toBeDisabled();

  await app.pressButtons("Open Settings");

  await takePhoto(app, "Roof A_001");
});
