import { expect, test } from "./support/fixtures";
import { changeStoreTier, getPaywall, launchInFolder, PIN_BUTTONS, START_TRIAL } from "./support/tiers";

/** Expects the paywall to lead with `featureName` and to recommend `tierName`, and buys that tier. */
async function buyRecommendedTier(app, featureName, tierName) {
  await expect(getPaywall(app)).toBeVisible();
  await expect(app.getHeading(featureName)).toBeVisible();
  await expect(app.page.getByRole("radio", { name: `${tierName} Recommended` })).toBeChecked();
  await app.pressButtons(`Subscribe to ${tierName}`);
  await expect(getPaywall(app)).toBeHidden();
}

function getCaptionFields(app) {
  return app.getField(/^Caption for photo/);
}

test("acceptance 05 Report opens the paywall on the Free tier", async ({ app, page }) => {
  await launchInFolder(app);

  await app.pressButtons("Report");

  await expect(getPaywall(app)).toBeVisible();
  await expect(page.getByRole("img", { name: "Sample report page for Roof A" })).toContainText("photo-1");
  expect(await page.evaluate(() => shotDocket.stores.reportStore.listRecords())).toEqual([]);
});

test("gating closing the paywall keeps the selection and forgets the action", async ({ app }) => {
  await launchInFolder(app);
  await app.selectPhotos("photo-1", "photo-3");

  await app.pressButtons("Report");
  await expect(getPaywall(app)).toBeVisible();
  await app.pressButtons("Close");
  await expect(app.getHeading("2 selected")).toBeVisible();
  await changeStoreTier(app, "pro");
  await app.pressButtons("More", "Batch rename", "Back");

  await expect(app.getHeading("2 selected")).toBeVisible();
});

test("gating reports by the folder's button", async ({ app }) => {
  await launchInFolder(app);

  await app.pressButtons("Report");
  await buyRecommendedTier(app, "PDF reports", "Personal");

  await expect(getCaptionFields(app)).toHaveCount(3);
});

test("gating reports by a selection, which a trial start keeps", async ({ app }) => {
  await launchInFolder(app);
  await app.selectPhotos("photo-1", "photo-3");

  await app.pressButtons("Report", START_TRIAL);

  await expect(getCaptionFields(app)).toHaveCount(2);
});

test("gating reports by the Reports tab", async ({ app }) => {
  await launchInFolder(app);
  await app.pressButtons("Back");
  await app.openTab("Reports");

  await app.pressButtons("New report");
  await buyRecommendedTier(app, "PDF reports", "Personal");

  await expect(app.getHeading("Choose a folder")).toBeVisible();
});

test("gating reports by a deep link to each screen of a draft", async ({ app, page }) => {
  await launchInFolder(app, { tier: "personal" });
  await app.pressButtons("Report");
  await page.waitForURL(/\/report\//);
  const draftRoute = new URL(page.url()).pathname;
  await changeStoreTier(app, "free");

  for (const screen of ["/details", "/options", "/photos", "/reorder", "/markup", ""]) {
    await app.relaunchApp(`${draftRoute}${screen}`);
    await expect(getPaywall(app)).toBeVisible();
  }
  await buyRecommendedTier(app, "PDF reports", "Personal");

  await expect(getCaptionFields(app)).toHaveCount(3);
});

for (const [featureName, screen] of [
  ["Batch rename", "batch-rename"],
  ["Watermark", "watermark"],
]) {
  test(`gating ${screen} by the folder's menu`, async ({ app }) => {
    await launchInFolder(app, { tier: "personal" });

    await app.pressButtons("More", `${featureName} Pro`);
    await buyRecommendedTier(app, featureName, "Pro");

    await expect(app.getButton("Apply to 3 photos")).toBeVisible();
  });

  test(`gating ${screen} by a selection`, async ({ app }) => {
    await launchInFolder(app);
    await app.selectPhotos("photo-1", "photo-3");

    await app.pressButtons("More", `${featureName} Pro`);
    await buyRecommendedTier(app, featureName, "Pro");

    await expect(app.getButton("Apply to 2 photos")).toBeVisible();
  });

  test(`gating ${screen} by a deep link`, async ({ app }) => {
    const folderRoute = await launchInFolder(app, { tier: "personal" });

    await app.relaunchApp(`${folderRoute}/${screen}`);
    await buyRecommendedTier(app, featureName, "Pro");

    await expect(app.getButton("Apply to 3 photos")).toBeVisible();
  });
}

for (const [entryPoint, openEntryPoint, expectedTitle] of [
  ["a photo", (app) => app.pressButtons("photo-2"), "Move 1 photo to the vault?"],
  ["the folder's menu", (app) => app.pressButtons("More"), "Move 3 photos to the vault?"],
  [
    "a selection",
    (app) => app.selectPhotos("photo-1", "photo-3").then(() => app.pressButtons("More")),
    "Move 2 photos to the vault?",
  ],
]) {
  test(`gating vault by ${entryPoint}`, async ({ app }) => {
    await launchInFolder(app);
    await openEntryPoint(app);

    await app.pressButtons(/to vault Personal$/);
    await buyRecommendedTier(app, "Vault", "Personal");
    await app.pressButtons(...PIN_BUTTONS, ...PIN_BUTTONS);

    await expect(app.getHeading(expectedTitle)).toBeVisible();
  });
}

for (const [entryPoint, openEntryPoint] of [
  ["its row on Folders", (app) => app.pressButtons("Vault Personal")],
  ["a deep link", (app) => app.relaunchApp("/vault")],
]) {
  test(`gating vault by ${entryPoint}`, async ({ app }) => {
    await app.launchApp();

    await openEntryPoint(app);
    await buyRecommendedTier(app, "Vault", "Personal");

    await expect(app.getText("Choose a PIN of 4 to 8 digits")).toBeVisible();
  });
}

test("gating tags by the editor that a deep link opens, which keeps typed text", async ({ app, page }) => {
  await launchInFolder(app);
  const [photo] = await page.evaluate(() => shotDocket.stores.photoStore.listRecords());
  await app.relaunchApp(`/photo/${photo.id}/edit`);
  await app.getField("Notes").fill("North slope");

  await app.pressButtons("Add tags Personal");
  await buyRecommendedTier(app, "Image tags", "Personal");

  await expect(app.getField("Add tags")).toBeEditable();
  await expect(app.getField("Notes")).toHaveValue("North slope");
});

test("gating share optimizer by the photo's button", async ({ app }) => {
  await launchInFolder(app, { tier: "personal" });

  await app.pressButtons("photo-2", "Share optimized Pro");
  await buyRecommendedTier(app, "Share optimizer", "Pro");
  await app.pressButtons("Share");

  expect((await app.receiveFile()).name).toBe("photo-2.jpg");
  await expect(app.getHeading("photo-2")).toBeVisible();
});

test("gating Personal does not open a Pro feature", async ({ app, page }) => {
  await launchInFolder(app);
  await app.pressButtons("More", "Watermark Pro");

  await page.getByRole("radio", { name: "Personal" }).click();
  await expect(app.getText("Personal does not include this feature.")).toBeVisible();
  await app.pressButtons("Subscribe to Personal");
  await expect(app.getText("Purchase complete.")).toBeVisible();
  await app.pressButtons("Close");

  await expect(app.getHeading("Roof A")).toBeVisible();
});
