import { expect } from "@playwright/test";

const ROOF_FOLDER = /^18 Alder Court roof.* · /;

/** Visits every screen in the language of `t`, and awaits `inspectScreen(name)` on each. */
export async function visitEveryScreen(app, t, inspectScreen) {
  const { page } = app;
  const pressKeys = (...keys) => app.pressButtons(...keys.map((key) => t(key)));
  const pressRow = (key) =>
    page
      .getByRole("button", { name: t(key) })
      .first()
      .click();
  const enterPin = () => app.pressButtons("2", "4", "6", "8", t("vault.submitPin"));
  async function visitRow(key, screenName, exitKey) {
    await pressRow(key);
    await inspectScreen(screenName);
    await pressKeys(exitKey);
  }

  await expect(app.getButton(t("common.continue"))).toBeVisible();
  await inspectScreen("onboarding");
  await visitRow("common.continue", "onboarding-plans", "onboarding.finish");
  await inspectScreen("folders-empty");
  await page.evaluate(() => shotDocket.loadSampleJobs());
  await pressKeys("sessions.start");
  await app.getField(t("folders.name")).fill("Roof A");
  await inspectScreen("start-session");
  await pressKeys("sessions.openCamera", "camera.shutter");
  await expect(app.getButton(t("camera.lastPhoto", { name: "Roof A_001" }))).toBeEnabled();
  await inspectScreen("camera");
  await pressKeys("common.back");
  await inspectScreen("folders-session");

  await app.pressButtons(ROOF_FOLDER);
  await inspectScreen("folder");
  await visitRow("common.more", "folder-menu", "common.close");
  await visitRow("common.select", "folder-selection", "common.close");
  await visitRow("reports.report", "paywall", "paywall.startTrial");
  await app.getField(t("builder.reference")).fill("CL-12");
  await inspectScreen("builder");
  await app.getField(t("builder.captionFor", { photoNumber: "CL-12-1" })).click();
  await visitRow("common.next", "builder-captions", "common.done");
  await app.pressButtons(
    t("builder.markUpPhoto", { photoNumber: "CL-12-2" }),
    t("markup.addShape"),
    t("common.positions.tl"),
  );
  await inspectScreen("markup");
  await pressKeys("common.done");
  await visitRow("builder.reorder", "reorder", "common.done");
  await visitRow("builder.choosePhotos", "choose-photos", "common.done");
  await visitRow("builder.options", "options", "common.done");
  await pressRow("builder.jobDetails");
  await inspectScreen("job-details");
  await visitRow("business.title", "business-profile", "common.back");
  await pressKeys("common.done", "builder.generate");
  await app.receiveFile();
  await expect(page.locator("canvas").first()).toBeVisible();
  await inspectScreen("pdf");

  await app.relaunchApp();
  await inspectScreen("folders");
  await app.pressButtons(ROOF_FOLDER, t("common.more"));
  await visitRow("features.batchRename.name", "batch-rename", "common.back");
  await pressKeys("common.more", "features.watermark.name");
  await app.getField(t("watermark.textLabel")).fill("© Alder سقف 屋根");
  await page.evaluate(() => shotDocket.platform.graphics.loadTextEngine());
  await inspectScreen("watermark");
  await app.pressButtons(t("common.back"), "North gutter");
  await inspectScreen("photo");
  await visitRow("common.edit", "edit-photo", "common.back");
  await visitRow("metadata.embed", "embed", "common.close");
  await visitRow("sharing.title", "share-optimized", "common.close");
  await visitRow("stamps.stamp", "stamp-notice", "common.cancel");
  await pressKeys("vault.moveIn");
  await inspectScreen("vault-setup");
  await enterPin();
  await enterPin();
  await inspectScreen("vault-confirmation");
  await app.pressButtons(t("vault.moveIn"), "Allow", t("common.ok"), t("common.back"), t("features.vault.name"));
  await inspectScreen("vault-locked");
  await enterPin();
  await inspectScreen("vault");
  await pressKeys("common.back");

  await app.openTab(t("search.title"));
  await page.getByRole("searchbox").fill("slope");
  await inspectScreen("search");
  await app.openTab(t("reports.title"));
  await inspectScreen("reports");
  await app.openTab(t("cleanup.title"));
  await inspectScreen("cache");
  await pressKeys("cache.clear");
  await expect(app.getButton(t("cache.clear"))).toBeDisabled();
  await inspectScreen("cache-result");
  await page.getByRole("radiogroup").last().scrollIntoViewIfNeeded();
  await inspectScreen("cache-limits");
  await app.openTab(t("cleanup.tabs.duplicates"));
  await pressKeys("cleanup.scan");
  await expect(page.getByRole("group").first()).toBeVisible();
  await inspectScreen("duplicates");
  await app.openTab(t("cleanup.tabs.bursts"));
  await inspectScreen("bursts");
  await app.openTab(t("cleanup.tabs.storage"));
  await inspectScreen("storage");
  await app.openTab(t("settings.title"));
  await inspectScreen("settings");
  await visitRow("settings.language", "language", "common.back");
  await visitRow("legal.privacy.title", "privacy", "common.back");
}
