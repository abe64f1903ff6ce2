import { expect, test } from "./support/fixtures";
import {
  changeStoreTier,
  createFixedDateControls,
  getPaywall,
  launchInFolder,
  readControl,
  returnAfterDays,
  START_TRIAL,
} from "./support/tiers";

const SUBSCRIBE = "Subscribe to Personal";

async function openVaultPaywall(app, launchOptions) {
  await app.launchApp(launchOptions);
  await app.pressButtons("Vault Personal");
  await expect(getPaywall(app)).toBeVisible();
}

async function openLoadedPaywall(app) {
  await openVaultPaywall(app);
  await expect(app.getButton(SUBSCRIBE)).toBeEnabled();
}

function getVaultSetup(app) {
  return app.getText("Choose a PIN of 4 to 8 digits");
}

test("acceptance 11 the trial unlocks Pro and ends 14 days ahead", async ({ app }) => {
  await launchInFolder(app, createFixedDateControls());
  await app.pressButtons("Back");
  await app.openTab("Settings");

  await app.pressButtons(START_TRIAL, "OK");

  await expect(app.getText("Ends on May 15, 2030")).toBeVisible();
  await app.openTab("Folders");
  await app.pressButtons(/^Roof A/, "More", "Batch rename", "Apply to 3 photos");
  await expect(app.getButton("Roof A_001")).toBeVisible();
});

test("gating the paywall shows prices, terms and the three tiers", async ({ app, page }) => {
  await openLoadedPaywall(app);

  await expect(page.getByRole("radio")).toHaveText([/Personal.*\$4\.99 a month/, /Pro.*\$9\.99 a month/]);
  await expect(app.getText(/Renews automatically.*Cancel at any time/)).toBeVisible();
  await expect(page.getByRole("group", { name: "Vault: Personal, Pro" })).toBeVisible();
  await expect(page.getByRole("group", { name: "Watermark: Pro" })).toBeVisible();
  for (const legalPage of ["Terms", "Privacy"]) {
    await app.pressButtons(legalPage);
    await expect(app.getHeading(legalPage)).toBeVisible();
    await app.pressButtons("Back");
  }
});

test("gating the price is in view with the Subscribe button on a small phone", async ({ app, page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await launchInFolder(app);

  await app.pressButtons("Report");

  await expect(app.getText("Personal · $4.99 a month")).toBeInViewport();
});

for (const [button, storeMode, expectedMessage] of [
  [SUBSCRIBE, "cancelled", "Purchase canceled. You were not charged."],
  [SUBSCRIBE, "declined", "The payment was declined."],
  [SUBSCRIBE, "unreachable", "The store could not be reached."],
  [START_TRIAL, "unreachable", "The store could not be reached."],
  ["Restore purchases", "succeed", "No purchase was found for this store account."],
  ["Restore purchases", "unreachable", "Your purchases could not be checked."],
]) {
  test(`gating "${button}" in store mode ${storeMode} unlocks nothing and says why`, async ({ app }) => {
    await openLoadedPaywall(app);
    await app.setControls({ storeMode });

    await app.pressButtons(button);

    await expect(app.getText(expectedMessage)).toBeInViewport();
    await expect(getPaywall(app)).toBeVisible();
  });
}

test("gating a restored purchase opens the feature", async ({ app }) => {
  await openVaultPaywall(app, { restorableTier: "personal" });

  await app.pressButtons("Restore purchases");

  await expect(app.getText("Your purchase was restored.")).toBeVisible();
  await expect(getVaultSetup(app)).toBeVisible();
});

test("gating a pending purchase opens the feature once it is approved", async ({ app }) => {
  await openVaultPaywall(app, { storeMode: "pending" });

  await app.pressButtons(SUBSCRIBE);
  await expect(app.getText("Your purchase is waiting for approval.")).toBeVisible();
  await expect(app.getButton(SUBSCRIBE)).toBeDisabled();
  await changeStoreTier(app, "personal");

  await expect(getVaultSetup(app)).toBeVisible();
});

test("gating a purchase that is answered after the timeout opens the feature", async ({ app, page }) => {
  await page.clock.install();
  await openLoadedPaywall(app);
  await app.setControls({ storeMode: "hang" });

  await app.pressButtons(SUBSCRIBE);
  await expect.poll(() => readControl(app, "purchaseRequestCount")).toBe(1);
  await page.clock.fastForward(120_000);
  await expect(app.getText("The store did not answer in time.")).toBeVisible();
  await app.setControls({ storeMode: "succeed" });

  await expect(getVaultSetup(app)).toBeVisible();
});

test("gating a double tap buys once", async ({ app }) => {
  await openLoadedPaywall(app);
  await app.setControls({ storeMode: "hang" });

  await app.getButton(SUBSCRIBE).dblclick();
  await app.setControls({ storeMode: "succeed" });

  await expect(getVaultSetup(app)).toBeVisible();
  expect(await readControl(app, "purchaseRequestCount")).toBe(1);
});

test("gating the paywall reports an unreachable store and recovers", async ({ app }) => {
  await openVaultPaywall(app, { storeMode: "unreachable" });
  await expect(app.getText("The store cannot be reached.")).toBeVisible();
  await expect(app.getButton(SUBSCRIBE)).toBeDisabled();

  await app.setControls({ storeMode: "succeed" });
  await app.pressButtons("Try again");

  await expect(app.getButton(SUBSCRIBE)).toBeEnabled();
});

test("gating without Billing the paywall offers no purchase", async ({ app }) => {
  await openVaultPaywall(app, { hasBilling: false });

  await expect(app.getText("Purchases are unavailable in this version of the app.")).toBeVisible();
  await expect(app.getButton(/Subscribe|Try Pro|Restore/)).toHaveCount(0);
});

test("gating a downgrade waits for the end of the period", async ({ app, page }) => {
  await app.launchApp(createFixedDateControls());
  await app.openTab("Settings");
  await app.pressButtons("See plans");
  await page.getByRole("radio", { name: "Pro" }).click();
  await app.pressButtons("Subscribe to Pro");

  await page.getByRole("radio", { name: "Personal" }).click();
  await app.pressButtons("Switch to Personal at renewal");
  await expect(app.getText("Your plan changes at the end of the period")).toBeVisible();
  await app.pressButtons("Close");
  await expect(app.getText("Changes to Personal on May 31, 2030")).toBeVisible();
  await returnAfterDays(app, 30);

  await expect(app.getText(/^Personal$/)).toBeVisible();
  await expect(app.getText("Renews on Jun 30, 2030")).toBeVisible();
});
