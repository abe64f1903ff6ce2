import { millisecondsInDay } from "date-fns/constants";
import { expect, test } from "./support/fixtures";
import { changeStoreTier, getAd, launchInFolder, readControl } from "./support/tiers";

test("gating Free shows the ad on Folders and in a folder only", async ({ app }) => {
  await launchInFolder(app);
  await expect(getAd(app)).toBeVisible();

  await app.pressButtons("photo-1");
  await expect(app.getHeading("photo-1")).toBeVisible();
  await expect(getAd(app)).toHaveCount(0);
  await app.relaunchApp();
  await expect(getAd(app)).toBeVisible();
  for (const tab of ["Search", "Reports", "Cleanup", "Settings"]) {
    await app.openTab(tab);
    await expect(app.getHeading(tab)).toBeVisible();
    await expect(getAd(app)).toHaveCount(0);
  }
});

test("gating the ad covers neither the header nor the photos", async ({ app }) => {
  await launchInFolder(app);

  const button = await app.getButton("Select").boundingBox();
  const ad = await getAd(app).boundingBox();
  const tile = await app.getPhotoTiles().first().boundingBox();

  expect(ad.y).toBeGreaterThanOrEqual(button.y + button.height);
  expect(tile.y).toBeGreaterThanOrEqual(ad.y + ad.height);
});

test("gating an ad that does not load takes no space", async ({ app, page }) => {
  await app.launchApp({ adMode: "fail" });

  await expect.poll(() => readControl(app, "adRequestCount")).toBe(1);

  await expect(page.getByTestId("ad-banner")).toHaveCSS("height", "0px");
});

test("gating the ad goes when the tier changes", async ({ app }) => {
  await app.launchApp();
  await expect(getAd(app)).toBeVisible();

  await changeStoreTier(app, "personal");

  await expect(getAd(app)).toHaveCount(0);
});

for (const [launch, controls] of [
  ["an offline launch", { isOnline: false }],
  ["a launch after two renewals", { elapsedMs: 65 * millisecondsInDay }],
]) {
  test(`gating ${launch} never shows a subscriber a lock, a notice or an ad`, async ({ app, page }) => {
    await launchInFolder(app, { tier: "personal" });
    await app.setControls(controls);
    await page.addInitScript(() => {
      globalThis.renderedText = "";
      const observer = new MutationObserver(() => (globalThis.renderedText += document.body?.innerText));
      observer.observe(document, { subtree: true, childList: true });
    });

    await app.relaunchApp();
    await app.pressButtons(/^Roof A/, "Report");

    await expect(app.getHeading("Report builder")).toBeVisible();
    const renderedText = await page.evaluate(() => globalThis.renderedText);
    expect(renderedText).toContain("Vault");
    expect(renderedText).not.toMatch(/Personal|Choose a plan/);
    expect(await readControl(app, "adRequestCount")).toBe(0);
  });
}
