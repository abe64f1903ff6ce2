import { expect, test } from "./support/fixtures";
import { launchWithPhotos } from "./support/library";

test("onboarding shows the tiers, leads to Folders and does not return", async ({ app }) => {
  await app.installApp();
  await app.pressButtons("Continue");
  for (const tierName of [/^Free$/, /^Personal$/, /^Pro$/]) {
    await expect(app.getText(tierName)).toBeVisible();
  }
  await app.pressButtons("Get started");

  await app.relaunchApp();

  await expect(app.getText("Create your first folder or start a session")).toBeVisible();
});

test("denied access is explained until Settings grants it", async ({ app }) => {
  await app.launchApp({ permissionResponse: "denied" });
  await expect(app.getText("Without camera access")).toBeVisible();
  await expect(app.getText("Without photo access")).toBeVisible();

  await app.getButton("Open Settings").first().click();

  await expect(app.getButton("Open Settings")).toHaveCount(0);
});

test("limited access offers to choose more photos", async ({ app }) => {
  await app.launchApp({ permissionResponse: "limited" });
  await expect(app.getText("only the photos you chose")).toBeVisible();

  await app.pressButtons("Choose photos");

  await expect(app.getText("only the photos you chose")).toBeHidden();
});

test("limited access imports a hidden photo as a private copy", async ({ app }) => {
  await launchWithPhotos(app, 1, { permissionResponse: "limited" });
  await app.pressButtons("photo-1");
  await expect(app.getText("This copy is stored inside ShotDocket")).toBeVisible();
});
